import { createSelector } from '@reduxjs/toolkit';

import { addDays, getWeekStart, listDates } from '@/domain/dates/local-date';
import { findAbsence } from '@/domain/load/load-summary';
import { sliceSessions } from '@/domain/sessions/session';

import { selectSessions, selectToday } from './selectors';
import type { RootState } from './state';

/** Monday to Sunday. */
export const selectCurrentWeek = createSelector(
  [selectSessions, (state: RootState) => state.records.absence, selectToday],
  (sessions, absences, today) => {
    const weekStart = getWeekStart(today);
    return listDates(weekStart, addDays(weekStart, 6)).map((date) => ({
      date,
      isToday: date === today,
      isAway: findAbsence(absences, date) !== undefined,
      sessionCount: sliceSessions(sessions, date, date).length,
    }));
  },
);
