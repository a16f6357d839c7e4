import { maxBy } from 'es-toolkit';

import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import type { Competition } from '@/types/records';

import { listMatches } from './competition';

/** The minimum days without sparring after a loss to head strikes. */
const REST_DAY_COUNTS = new Map([
  ['TKO', 30],
  ['KO', 60],
]);

interface SparringRest {
  competition: Competition;
  method: string;
  /** The first day after the rest. */
  endDate: LocalDate;
}

/** The longest rest after a loss by KO or TKO that is still running on `today`. */
export function findSparringRest(
  competitions: readonly Competition[],
  today: LocalDate,
): SparringRest | undefined {
  const rests = competitions.flatMap((competition) =>
    listMatches(competition).flatMap(({ outcome, method }) => {
      const dayCount = outcome === 'loss' && method && REST_DAY_COUNTS.get(method);
      return dayCount ? { competition, method, endDate: addDays(competition.date, dayCount) } : [];
    }),
  );
  return maxBy(
    rests.filter(({ competition, endDate }) => competition.date <= today && today < endDate),
    ({ endDate }) => countDaysBetween(today, endDate),
  );
}
