import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar date as `yyyy-MM-dd`. Such strings compare in date order. */
export type LocalDate = string;

// Arithmetic runs in UTC, where every day has 24 hours.
function formatUtcDate(timestampMs: number): LocalDate {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Includes both ends. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** The Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

export function getUtcOffsetMin(instant: Date): number {
  return 0 - instant.getTimezoneOffset();
}

/** The date of `instant` at `utcOffsetMin`, by default in the phone's time zone. */
export function getLocalDate(instant: Date, utcOffsetMin = getUtcOffsetMin(instant)): LocalDate {
  return formatUtcDate(instant.getTime() + utcOffsetMin * millisecondsInMinute);
}

/** Noon of `date` in the phone's time zone, for date-fns functions. */
export function toCalendarDate(date: LocalDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}
