import { clamp } from 'es-toolkit';

import { addDays, type LocalDate } from '@/domain/dates/local-date';
import { sliceSessions } from '@/domain/sessions/session';
import type { Absence, TrainingSession } from '@/types/records';

import { sumLoad } from './session-load';

const ACUTE_DAY_COUNT = 7;
const CHRONIC_DAY_COUNT = 28;
const CHRONIC_WEEK_COUNT = 4;

export interface LoadSummary {
  acute: number;
  chronic: number;
  /** null when the chronic window holds no load. */
  ratio: number | null;
  /** True until 28 days, absences aside, have passed since the first session. */
  isCalibrating: boolean;
  isAbsenceDay: boolean;
  /** The load of the last 7 calendar days, absence days included. */
  calendarWeekLoad: number;
}

export function findAbsence(absences: readonly Absence[], date: LocalDate): Absence | undefined {
  return absences.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** The last 28 dates up to `endDate` that are not absence days, newest first. */
function listWindowDates(absences: readonly Absence[], endDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = endDate;
  while (dates.length < CHRONIC_DAY_COUNT) {
    const absence = findAbsence(absences, date);
    if (!absence) dates.push(date);
    date = addDays(absence?.startDate ?? date, -1);
  }
  return dates;
}

/** `sessions` must be in date order. */
export function computeLoadSummary(
  sessions: readonly TrainingSession[],
  absences: readonly Absence[],
  date: LocalDate,
): LoadSummary {
  const windowDates = listWindowDates(absences, date);
  const chronicSessions = sliceSessions(sessions, windowDates[CHRONIC_DAY_COUNT - 1], date).filter(
    (session) => windowDates.includes(session.localDate),
  );
  const acute = sumLoad(sliceSessions(chronicSessions, windowDates[ACUTE_DAY_COUNT - 1], date));
  const chronicSum = sumLoad(chronicSessions);
  const firstDate = sessions.at(0)?.localDate ?? date;
  const observedDayCount = windowDates.filter((windowDate) => windowDate >= firstDate).length;
  const observedWeeks = clamp(observedDayCount / ACUTE_DAY_COUNT, 1, CHRONIC_WEEK_COUNT);
  return {
    acute,
    chronic: chronicSum / CHRONIC_WEEK_COUNT,
    ratio: chronicSum === 0 ? null : acute / (chronicSum / observedWeeks),
    isCalibrating: observedDayCount < CHRONIC_DAY_COUNT,
    isAbsenceDay: windowDates[0] !== date,
    calendarWeekLoad: sumLoad(sliceSessions(sessions, addDays(date, 1 - ACUTE_DAY_COUNT), date)),
  };
}
