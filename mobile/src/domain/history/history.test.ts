import { buildTestSession, TODAY } from '../../../testing/builders';
import { EMPTY_FILTER, filterAbsences, filterSessions } from './filter';
import { buildHistoryItems } from './items';

const run = buildTestSession('2027-01-03', {
  discipline: 'running',
  intensity: 2,
  tags: ['Tired'],
});
const boxing = buildTestSession('2027-01-04', { discipline: 'boxing', intensity: 5 });
const bjj = buildTestSession(TODAY, { intensity: 5, notes: 'Finished a mata leão from the back' });
const absence = { id: 'away', startDate: '2027-01-05', endDate: '2027-01-06', reason: 'other' };

test.each([
  [{ category: 'combat' }, [boxing, bjj]],
  [{ discipline: 'boxing' }, [boxing]],
  [{ tag: 'Tired' }, [run]],
  [{ query: 'BACK leao' }, [bjj]],
  [{ query: '.*' }, []],
  [{ lastDate: '2027-01-04' }, [run, boxing]],
])('filter %j', (filter, expected) => {
  expect(filterSessions([run, boxing, bjj], { ...EMPTY_FILTER, ...filter })).toEqual(expected);
});

test.each([
  [{}, [absence]],
  [{ lastDate: '2027-01-05' }, [absence]],
  [{ lastDate: '2027-01-04' }, []],
  [{ tag: 'Tired' }, []],
])('absence filter %j', (filter, expected) => {
  expect(filterAbsences([absence], { ...EMPTY_FILTER, ...filter }, TODAY)).toEqual(expected);
});

test('items are newest first under weekly headings, with absences in date order', () => {
  expect(buildHistoryItems([run, boxing, bjj], [absence], new Set([run.id]))).toMatchObject([
    { kind: 'week', weekStart: '2027-01-04', load: 600 },
    { kind: 'session', session: bjj },
    { kind: 'absence' },
    { kind: 'session', session: boxing },
    { kind: 'week', weekStart: '2026-12-28', load: 120 },
    { kind: 'record', session: run },
  ]);
});
