import { TIME_ZONE_PLACES } from './time-zone-catalog';
import { convertWallClock, getZoneOffsetMin, searchTimeZones } from './time-zones';

test.each([
  ['2026-01-15T05:10:59Z', 'America/New_York', -300],
  ['2026-07-15T04:10:00Z', 'America/New_York', -240],
  ['2026-12-31T23:00:00Z', 'Asia/Kathmandu', 345],
])('at %s the offset of %s is %d minutes', (timestamp, timeZone, expected) => {
  expect(getZoneOffsetMin(new Date(timestamp), timeZone)).toBe(expected);
});

test.each([
  ['2026-03-08T01:30', 'America/Los_Angeles', '2026-03-08T09:30'],
  ['2026-03-08T07:00', 'America/Los_Angeles', '2026-03-08T14:00'],
  ['2026-04-04T20:00', 'Australia/Sydney', '2026-04-04T09:00'],
])('%s in %s, near a daylight saving change, is %s UTC', (wallClock, timeZone, expected) => {
  expect(convertWallClock(new Date(`${wallClock}Z`), timeZone)).toEqual(new Date(`${expected}Z`));
});

test('every catalogue entry is a valid time zone', () => {
  expect(searchTimeZones('')).toEqual(Object.keys(TIME_ZONE_PLACES));
});

test.each([
  ['são paulo', 'America/Sao_Paulo'],
  ['thai', 'Asia/Bangkok'],
])('searching for %s finds %s', (query, expected) => {
  expect(searchTimeZones(query)).toEqual([expected]);
});
