import { addDays, type LocalDate } from '@/domain/dates/local-date';
import { sliceSessions } from '@/domain/sessions/session';
import { normalizeText } from '@/domain/text/search';
import type { Belt, TrainingSession } from '@/types/records';

import type { Rank } from './rank-catalog';
import { resolveRank } from './ranks';
import { sumTraining, type TrainingTotals } from './training-totals';

const MAX_UNLOGGED_DAY_COUNT = 60;

interface StripeAward {
  belt: Belt;
  /** Since the promotion before it. */
  training: TrainingTotals;
}

/** The time at one rank, which stripes do not interrupt. */
export interface RankPeriod {
  rank: Rank;
  /** The promotion to this rank. */
  firstBelt: Belt;
  latestBelt: Belt;
  /** Oldest first. */
  stripes: StripeAward[];
  /** The date of the next rank, or today. */
  endDate: LocalDate;
  training: TrainingTotals;
  trainingSinceLatest: TrainingTotals;
  /** The art's first session, when the rank began so long before it that the hours are partial. */
  lateLogStartDate: LocalDate | null;
}

function isSameRank(first: Belt, second: Belt): boolean {
  return (
    first.rankSystem === second.rankSystem &&
    normalizeText(first.rank) === normalizeText(second.rank)
  );
}

function groupByRank(promotions: readonly Belt[]): Belt[][] {
  const groups: Belt[][] = [];
  for (const belt of promotions) {
    const group = groups.at(-1);
    if (group && isSameRank(group[0], belt)) group.push(belt);
    else groups.push([belt]);
  }
  return groups;
}

/**
 * Oldest first. `promotions` and `sessions` belong to one art and are in date order.
 * A session on the date of a promotion counts toward the new rank.
 */
export function computeRankHistory(
  promotions: readonly Belt[],
  sessions: readonly TrainingSession[],
  today: LocalDate,
): RankPeriod[] {
  function sumTrainingBetween(start: Belt, end: Belt | undefined): TrainingTotals {
    const lastDate = end ? addDays(end.awardedAt, -1) : today;
    return sumTraining(sliceSessions(sessions, start.awardedAt, lastDate));
  }

  return groupByRank(promotions).map((belts, index, groups) => {
    const nextBelt = groups.at(index + 1)?.[0];
    const latestBelt = belts[belts.length - 1];
    const logStartDate = sessions.at(0)?.localDate;
    const isLogLate =
      logStartDate && logStartDate > addDays(belts[0].awardedAt, MAX_UNLOGGED_DAY_COUNT);
    return {
      rank: resolveRank(latestBelt),
      firstBelt: belts[0],
      latestBelt,
      stripes: belts.slice(1).map((belt, previousIndex) => ({
        belt,
        training: sumTrainingBetween(belts[previousIndex], belt),
      })),
      endDate: nextBelt?.awardedAt ?? today,
      training: sumTrainingBetween(belts[0], nextBelt),
      trainingSinceLatest: sumTrainingBetween(latestBelt, nextBelt),
      lateLogStartDate: isLogLate ? logStartDate : null,
    };
  });
}
