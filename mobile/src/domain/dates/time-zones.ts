import { millisecondsInMinute } from 'date-fns/constants';
import { attempt, memoize } from 'es-toolkit';

import { createSearchMatcher, normalizeText } from '@/domain/text/search';

import { TIME_ZONE_PLACES } from './time-zone-catalog';

/** Throws a RangeError for a `timeZone` that the operating system lacks. */
const getDateTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "America/New_York" gives "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** The catalogue's zones that match `query` and that the operating system knows. */
export function searchTimeZones(query: string): string[] {
  const isMatch = createSearchMatcher(query);
  return Object.keys(TIME_ZONE_PLACES).filter((timeZone) => {
    const [error] = attempt(() => getDateTimeFormat(timeZone));
    const text = `${formatTimeZone(timeZone)} ${TIME_ZONE_PLACES[timeZone]}`;
    return error === null && isMatch(normalizeText(text));
  });
}

/** Derived from the formatted clock time, because Hermes formats zone names unreliably. */
export function getZoneOffsetMin(instant: Date, timeZone: string): number {
  const fields = getDateTimeFormat(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = fields.map(Number);
  // With `hour12: false`, some engines write the hour after midnight as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / millisecondsInMinute - Math.floor(instant.getTime() / millisecondsInMinute);
}

/** The instant at which clocks in `timeZone` show the UTC fields of `wallClock`. */
export function convertWallClock(wallClock: Date, timeZone: string): Date {
  const subtractOffsetAt = (instant: Date): Date =>
    new Date(wallClock.getTime() - getZoneOffsetMin(instant, timeZone) * millisecondsInMinute);
  // The first result is an hour off when a daylight saving change lies in between.
  return subtractOffsetAt(subtractOffsetAt(wallClock));
}
