import { format } from 'date-fns/format';

import { countDaysBetween, getLocalDate, type LocalDate, toCalendarDate } from './local-date';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `pattern` is a date-fns format. */
export function formatDate(date: LocalDate, pattern = 'd MMM yyyy'): string {
  return format(toCalendarDate(date), pattern);
}

/** "Thu 7 Jan", with the year when it is not the year of `today`. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow", or else as `formatDay`. */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDay(date, today);
}

/** "Today", "Thu" within the past week, "7 Jan" within a year, or else "Jan 2025". */
export function formatShortDay(date: LocalDate, today: LocalDate): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === 0) return 'Today';
  if (daysAgo > 0 && daysAgo < 7) return formatDate(date, 'EEE');
  return formatDate(date, Math.abs(daysAgo) < 365 ? 'd MMM' : 'MMM yyyy');
}

/** "28 Dec to 3 Jan" or "4 to 10 Jan", with the year outside `today`'s year or across a year. */
export function formatDateRange(
  startDate: LocalDate,
  endDate: LocalDate,
  today: LocalDate,
): string {
  const end = formatDate(endDate, endDate.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : undefined);
  if (startDate === endDate) return end;
  const spansYear = countDaysBetween(startDate, endDate) >= 365;
  if (spansYear) return `${formatDate(startDate)} to ${formatDate(endDate)}`;
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${formatDate(startDate, isOneMonth ? 'd' : 'd MMM')} to ${end}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** 1110 gives "18:30". */
export function formatTimeOfDay(minuteOfDay: number): string {
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

/** "5:00", or "1:05:00" from one hour. */
export function formatClock(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : String(minutes);
  return `${prefix}:${padTwoDigits(totalSec % 60)}`;
}

/** "7 h 12 min", "8 h" or "45 min". */
export function formatHoursAndMinutes(durationMin: number): string {
  const hours = Math.floor(Math.round(durationMin) / 60);
  const minutes = Math.round(durationMin) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "Today, 18:30" for an ISO timestamp, in the phone's time zone. */
export function formatInstant(timestamp: string, today: LocalDate): string {
  const instant = new Date(timestamp);
  return `${formatRelativeDay(getLocalDate(instant), today)}, ${format(instant, 'HH:mm')}`;
}
