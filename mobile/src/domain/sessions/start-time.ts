import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import {
  getLocalDate,
  getUtcOffsetMin,
  type LocalDate,
  toCalendarDate,
} from '@/domain/dates/local-date';
import type { TrainingSession } from '@/types/records';

export type SessionStart = Pick<TrainingSession, 'startAt' | 'utcOffsetMin' | 'localDate'>;

export function buildSessionStart(
  instant: Date,
  utcOffsetMin = getUtcOffsetMin(instant),
): SessionStart {
  return {
    startAt: instant.toISOString(),
    utcOffsetMin,
    localDate: getLocalDate(instant, utcOffsetMin),
  };
}

/** The time on the clock where the session took place. */
export function getStartMinuteOfDay({ startAt, utcOffsetMin }: SessionStart): number {
  return (Math.floor(Date.parse(startAt) / millisecondsInMinute) + utcOffsetMin) % minutesInDay;
}

/** A start at a wall-clock time in the phone's time zone. */
export function buildLocalStart(date: LocalDate, minuteOfDay: number): SessionStart {
  const instant = toCalendarDate(date);
  instant.setHours(0, minuteOfDay);
  return buildSessionStart(instant);
}

/** A session from another time zone keeps its offset when its start is edited. */
export function moveStart(start: SessionStart, date: LocalDate, minuteOfDay: number): SessionStart {
  if (start.utcOffsetMin === getUtcOffsetMin(new Date(start.startAt))) {
    return buildLocalStart(date, minuteOfDay);
  }
  const utcMinute = minuteOfDay - start.utcOffsetMin;
  const instant = new Date(Date.parse(date) + utcMinute * millisecondsInMinute);
  return buildSessionStart(instant, start.utcOffsetMin);
}
