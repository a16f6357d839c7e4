import { groupBy, orderBy, range, sumBy } from 'es-toolkit';

import { countAbsenceDays, type DateRange } from '@/domain/absences/absence';
import { addDays, countDaysBetween, getWeekStart, type LocalDate } from '@/domain/dates/local-date';
import { sumLoad } from '@/domain/load/session-load';
import { sliceSessions } from '@/domain/sessions/session';
import type { Absence, Camp, Discipline, TrainingSession } from '@/types/records';

export interface TrainingTotals {
  load: number;
  sessionCount: number;
  sparringRoundCount: number;
}

export interface TrainingPeriod extends DateRange, TrainingTotals {
  absenceDayCount: number;
  /** Highest load first. */
  disciplines: (TrainingTotals & { discipline: Discipline })[];
}

/** Every round of a sparring session or open mat, and otherwise the rounds noted with partners. */
function countSparringRounds({ sessionType, rounds, sparringNotes }: TrainingSession): number {
  const isSparring = sessionType === 'sparring' || sessionType === 'open_mat';
  const notedRoundCount = sumBy(sparringNotes, ({ roundCount }) => roundCount);
  return Math.max(isSparring ? rounds.length : 0, notedRoundCount);
}

function computeTotals(sessions: TrainingSession[]): TrainingTotals {
  return {
    load: sumLoad(sessions),
    sessionCount: sessions.length,
    sparringRoundCount: sumBy(sessions, countSparringRounds),
  };
}

/** `sessions` must be in date order. */
export function summarizePeriod(
  sessions: readonly TrainingSession[],
  absences: readonly Absence[],
  period: DateRange,
): TrainingPeriod {
  const periodSessions = sliceSessions(sessions, period.startDate, period.endDate);
  const disciplines = Object.values(groupBy(periodSessions, ({ discipline }) => discipline)).map(
    (group) => ({ discipline: group[0].discipline, ...computeTotals(group) }),
  );
  return {
    ...period,
    ...computeTotals(periodSessions),
    absenceDayCount: countAbsenceDays(absences, period),
    disciplines: orderBy(disciplines, ['load'], ['desc']),
  };
}

/** Counts Monday-to-Sunday weeks from 0. */
export function getWeekIndex({ startDate }: Camp, date: LocalDate): number {
  return Math.floor(countDaysBetween(getWeekStart(startDate), date) / 7);
}

/** Every week of the camp, the first and last cut to its dates. */
export function listCampWeeks(
  camp: Camp,
  sessions: readonly TrainingSession[],
  absences: readonly Absence[],
): TrainingPeriod[] {
  const lastIndex = getWeekIndex(camp, camp.eventDate);
  return range(lastIndex + 1).map((index) => {
    const monday = addDays(getWeekStart(camp.startDate), index * 7);
    return summarizePeriod(sessions, absences, {
      startDate: index === 0 ? camp.startDate : monday,
      endDate: index === lastIndex ? camp.eventDate : addDays(monday, 6),
    });
  });
}
