import { buildLocalStart } from '@/domain/sessions/start-time';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { listCombinableSessions, planCombination } from './combine';

const manual = buildTestSession(TODAY, { intensity: 7 });

function buildRecorded(minuteOfDay, overrides = {}) {
  const start = buildLocalStart(TODAY, minuteOfDay);
  return buildTestSession(TODAY, { source: 'health', ...start, ...overrides });
}

test('only an automatic session that overlaps is offered, the same discipline first', () => {
  const walk = buildRecorded(17 * 60 + 30, { discipline: 'other' });
  const overlapping = buildRecorded(18 * 60 + 59);
  const adjacent = buildRecorded(19 * 60);
  const sessions = [walk, manual, buildTestSession(TODAY), overlapping, adjacent];
  expect(listCombinableSessions(sessions, manual)).toEqual([overlapping, walk]);
});

test('combining keeps the manual values and title, and deletes the automatic session', () => {
  const automatic = buildRecorded(18 * 60, {
    discipline: 'other',
    activityName: 'Mixed cardio',
    durationMin: 75,
    avgHr: 150,
  });
  expect(planCombination(manual, automatic, null)).toMatchObject([
    { entity: { ...manual, avgHr: 150, mergedIds: [automatic.id] } },
    { id: automatic.id, entity: null },
  ]);
});

test('combining adds the recorded heart rate to matching manual rounds', () => {
  const round = { workSec: 300, restSec: 60, avgHr: null };
  const automatic = buildRecorded(18 * 60, { rounds: [{ ...round, workSec: 290, avgHr: 161 }] });
  const [{ entity }] = planCombination({ ...manual, rounds: [round] }, automatic, null);
  expect(entity.rounds).toEqual([{ ...round, avgHr: 161 }]);
});
