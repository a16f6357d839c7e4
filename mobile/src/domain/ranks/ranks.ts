import { formatCount } from '@/domain/text/numbers';
import { formatOrdinal } from '@/domain/text/ordinal';
import type { Belt } from '@/types/records';

import {
  BELT_COLOR_NAMES,
  buildRank,
  type Rank,
  RANK_SYSTEMS,
  type RankSystem,
} from './rank-catalog';

export const CUSTOM_RANK_SYSTEM = 'custom';
export const DEFAULT_CUSTOM_COLOR = 'white';
const CUSTOM_MAX_STRIPE_COUNT = 4;

/** Empty for an art without ranks. The first one is the default. */
export function listRankSystems(art: string): RankSystem[] {
  return RANK_SYSTEMS.filter((system) => system.art === art);
}

export function getDefaultRankSystem(art: string): string {
  return listRankSystems(art).at(0)?.key ?? CUSTOM_RANK_SYSTEM;
}

export function listRanks(rankSystem: string | null): Rank[] {
  return RANK_SYSTEMS.find(({ key }) => key === rankSystem)?.ranks ?? [];
}

export function findRank(rankSystem: string | null, rankKey: string | null): Rank | undefined {
  return listRanks(rankSystem).find(({ key }) => key === rankKey);
}

/** A rank that is not in the catalogue is custom: `belt.rank` is its name. */
export function resolveRank(belt: Pick<Belt, 'rankSystem' | 'rank' | 'customColor'>): Rank {
  return (
    findRank(belt.rankSystem, belt.rank) ??
    buildRank(BELT_COLOR_NAMES.find((name) => name === belt.customColor) ?? DEFAULT_CUSTOM_COLOR, {
      key: belt.rank,
      name: belt.rank,
      title: belt.rank,
      maxStripeCount: CUSTOM_MAX_STRIPE_COUNT,
    })
  );
}

/** What is held: "3 stripes", "2nd degree" or "1st dan". null without stripes. */
export function formatStripeCount({ stripeKind }: Rank, stripeCount: number): string | null {
  if (stripeCount === 0) return null;
  return stripeKind === 'stripe'
    ? formatCount(stripeCount, 'stripe')
    : `${formatOrdinal(stripeCount)} ${stripeKind}`;
}

/** "Blue belt, 3 stripes". */
export function describeRank(rank: Rank, stripeCount: number): string {
  return [rank.title, formatStripeCount(rank, stripeCount)].filter(Boolean).join(', ');
}

/** For use inside a sentence. A custom name keeps its capitals. */
export function formatRankInline(rank: Rank): string {
  return rank.name === rank.title ? rank.name : rank.name.toLowerCase();
}
