import { RECORD_TYPES } from '@/domain/records/registry';

import { summarizeData } from './data-summary';

const EMPTY_RECORDS = Object.fromEntries(RECORD_TYPES.map((type) => [type, []]));

test('an empty log lists only its sessions', () => {
  expect(summarizeData(EMPTY_RECORDS)).toEqual([{ label: 'Sessions', count: 0 }]);
});

test('a group sums its record types', () => {
  const groups = summarizeData({ ...EMPTY_RECORDS, belt: [{}], skill: [{}, {}] });
  expect(groups).toContainEqual({ label: 'Belts, skills and competitions', count: 3 });
});

test('readings of one date count as one health day', () => {
  const healthReading = ['2027-01-07', '2027-01-07', '2027-01-08'].map((date) => ({ date }));
  const groups = summarizeData({ ...EMPTY_RECORDS, healthReading });
  expect(groups).toContainEqual({ label: 'Health days', count: 2 });
});
