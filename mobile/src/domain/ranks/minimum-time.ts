import { monthsInYear } from 'date-fns/constants';

import { countMonthsBetween } from '@/domain/dates/elapsed';
import { formatOrdinal } from '@/domain/text/ordinal';

import type { RankPeriod } from './rank-history';

const MINIMUM_MONTHS: Partial<Record<string, number>> = { blue: 24, purple: 18, brown: 12 };
/** Indexed by the degree held. */
const YEARS_TO_NEXT_DEGREE = [3, 3, 3, 5, 5, 5, 7, 7, 10];

export interface MinimumTime {
  /** "IBJJF minimum at blue". */
  label: string;
  unit: 'month' | 'year';
  elapsedCount: number;
  requiredCount: number;
}

/** Progress toward the IBJJF minimum, for the adult BJJ ranks that have one. */
export function computeMinimumTime(period: RankPeriod): MinimumTime | null {
  const { rank, firstBelt, latestBelt, endDate } = period;
  if (latestBelt.rankSystem !== 'bjj_adult') return null;

  if (rank.stripeKind === 'degree') {
    const requiredCount = YEARS_TO_NEXT_DEGREE.at(latestBelt.stripeCount);
    if (!requiredCount) return null;
    return {
      label: `IBJJF minimum for ${formatOrdinal(latestBelt.stripeCount + 1)} degree`,
      unit: 'year',
      elapsedCount: Math.floor(countMonthsBetween(latestBelt.awardedAt, endDate) / monthsInYear),
      requiredCount,
    };
  }

  const requiredCount = MINIMUM_MONTHS[rank.key];
  if (!requiredCount) return null;
  return {
    label: `IBJJF minimum at ${rank.name.toLowerCase()}`,
    unit: 'month',
    elapsedCount: countMonthsBetween(firstBelt.awardedAt, endDate),
    requiredCount,
  };
}
