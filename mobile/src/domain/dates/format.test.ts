import { formatDateRange, formatShortDay } from './format';

test.each([
  ['2027-01-03', '2027-01-03', '3 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec to 3 Jan'],
  ['2026-03-02', '2026-03-08', '2 to 8 Mar 2026'],
  ['2025-01-01', '2026-02-21', '1 Jan 2025 to 21 Feb 2026'],
])('the range from %s to %s reads "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-01-08')).toBe(expected);
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-02', 'Sat'],
  ['2027-01-01', '1 Jan'],
  ['2027-01-09', '9 Jan'],
  ['2026-01-07', 'Jan 2026'],
])('the short form of %s on 8 Jan 2027 is %s', (date, expected) => {
  expect(formatShortDay(date, '2027-01-08')).toBe(expected);
});
