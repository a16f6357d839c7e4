import { sortBy } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import { createId } from '@/domain/records/ids';
import type { Belt } from '@/types/records';

import type { Rank } from './rank-catalog';
import {
  DEFAULT_CUSTOM_COLOR,
  formatStripeCount,
  getDefaultRankSystem,
  listRanks,
  resolveRank,
} from './ranks';

export type PromotionKind = 'rank' | 'stripe';

function getRankIndex(belt: Belt): number {
  return listRanks(belt.rankSystem).findIndex(({ key }) => key === belt.rank);
}

/** Oldest first. Promotions on one date are ordered by rank, then by stripes. */
export function listPromotions(belts: readonly Belt[], art: string): Belt[] {
  const artBelts = belts.filter((belt) => belt.art === art);
  return sortBy(artBelts, ['awardedAt', getRankIndex, 'stripeCount']);
}

/** `promotions` must be in the order of `listPromotions`. */
export function findRankHeld(promotions: readonly Belt[], date: LocalDate): Rank | undefined {
  const belt = promotions.findLast(({ awardedAt }) => awardedAt <= date);
  return belt && resolveRank(belt);
}

export function canAddStripe(belt: Belt): boolean {
  return belt.stripeCount < resolveRank(belt).maxStripeCount;
}

/** The award itself: "Stripe 3", "2nd degree", or the rank's title without stripes. */
export function formatAward(belt: Belt): string {
  const rank = resolveRank(belt);
  if (rank.stripeKind === 'stripe' && belt.stripeCount > 0) return `Stripe ${belt.stripeCount}`;
  return formatStripeCount(rank, belt.stripeCount) ?? rank.title;
}

/** The likely promotion after `current`, from the same instructor and academy. */
export function proposePromotion(
  art: string,
  current: Belt | undefined,
  kind: PromotionKind,
  today: LocalDate,
): Belt {
  const fields = { id: createId(), awardedAt: today, note: '' };
  if (current && kind === 'stripe') {
    return { ...current, ...fields, stripeCount: current.stripeCount + 1 };
  }
  const rankSystem = current?.rankSystem ?? getDefaultRankSystem(art);
  const ranks = listRanks(rankSystem);
  const nextRank = ranks.at(current ? getRankIndex(current) + 1 : 0) ?? ranks.at(-1);
  return {
    ...fields,
    art,
    rankSystem,
    rank: nextRank?.key ?? '',
    customColor: nextRank ? null : DEFAULT_CUSTOM_COLOR,
    stripeCount: nextRank?.minStripeCount ?? 0,
    instructor: current?.instructor ?? '',
    academy: current?.academy ?? '',
  };
}
