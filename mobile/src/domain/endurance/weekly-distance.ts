import { daysInWeek } from 'date-fns/constants';
import { rangeRight, sumBy } from 'es-toolkit';

import { addDays, getWeekStart, type LocalDate } from '@/domain/dates/local-date';
import { sliceSessions } from '@/domain/sessions/session';
import type { TrainingSession } from '@/types/records';

import { isSameSport } from './comparison';

export interface WeekDistance {
  startDate: LocalDate;
  distanceM: number;
}

/** The distance in the sport of `session`, for `weekCount` weeks that end with its own. */
export function listWeeklyDistances(
  sessions: readonly TrainingSession[],
  session: TrainingSession,
  weekCount: number,
): WeekDistance[] {
  return rangeRight(weekCount).map((weekOffset) => {
    const startDate = addDays(getWeekStart(session.localDate), -weekOffset * daysInWeek);
    const weekSessions = sliceSessions(sessions, startDate, addDays(startDate, daysInWeek - 1));
    const distanceM = sumBy(weekSessions, (other) =>
      isSameSport(other, session) ? (other.distanceM ?? 0) : 0,
    );
    return { startDate, distanceM };
  });
}
