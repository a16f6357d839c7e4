import { formatElapsed } from './elapsed';

test.each([
  ['2027-01-08', '0 days'],
  ['2026-12-09', '30 days'],
  ['2026-12-08', '1 month'],
  ['2026-01-08', '1 year'],
  ['2025-05-03', '1 year 8 months'],
  ['2027-01-09', '0 days'],
])('from %s to 2027-01-08 is %s', (startDate, expected) => {
  expect(formatElapsed(startDate, '2027-01-08')).toBe(expected);
});
