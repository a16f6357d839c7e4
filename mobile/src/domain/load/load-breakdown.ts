import { groupBy, range } from 'es-toolkit';

import { addDays, getWeekStart, listDates, type LocalDate } from '@/domain/dates/local-date';
import { getSessionCategory } from '@/domain/ranks/arts';
import { ALL_DISCIPLINES, CATEGORIES, type Category } from '@/domain/sessions/disciplines';
import { sliceSessions } from '@/domain/sessions/session';
import type { Absence, Discipline, TrainingSession } from '@/types/records';

import { computeLoadSummary, findAbsence } from './load-summary';
import { sumLoad } from './session-load';

export interface WeekLoad {
  weekStart: LocalDate;
  load: number;
  loadByCategory: { category: Category; load: number }[];
  /** The chronic load on the week's last day, or on `today` in the current week. */
  chronic: number;
  awayDayCount: number;
}

export interface DisciplineLoad {
  discipline: Discipline;
  acute: number;
  chronic: number;
}

/** The last `weekCount` weeks, oldest first. */
export function listWeekLoads(
  sessions: readonly TrainingSession[],
  absences: readonly Absence[],
  today: LocalDate,
  weekCount: number,
): WeekLoad[] {
  return range(1 - weekCount, 1).map((weekOffset) => {
    const weekStart = addDays(getWeekStart(today), 7 * weekOffset);
    const lastDate = weekOffset === 0 ? today : addDays(weekStart, 6);
    const weekSessions = sliceSessions(sessions, weekStart, lastDate);
    return {
      weekStart,
      load: sumLoad(weekSessions),
      loadByCategory: CATEGORIES.map((category) => ({
        category,
        load: sumLoad(weekSessions.filter((session) => getSessionCategory(session) === category)),
      })),
      chronic: computeLoadSummary(sessions, absences, lastDate).chronic,
      awayDayCount: listDates(weekStart, lastDate).filter((date) => findAbsence(absences, date))
        .length,
    };
  });
}

/** The disciplines with load in the chronic window of `date`, largest acute load first. */
export function listDisciplineLoads(
  sessions: readonly TrainingSession[],
  absences: readonly Absence[],
  date: LocalDate,
): DisciplineLoad[] {
  const sessionsByDiscipline = groupBy(sessions, (session) => session.discipline);
  return ALL_DISCIPLINES.map((discipline) => {
    const { acute, chronic } = computeLoadSummary(
      sessionsByDiscipline[discipline] ?? [],
      absences,
      date,
    );
    return { discipline, acute, chronic };
  })
    .filter(({ chronic }) => chronic > 0)
    .sort((first, second) => second.acute - first.acute);
}
