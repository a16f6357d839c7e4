import { round } from 'es-toolkit';

import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { deriveId } from '@/domain/records/ids';
import { formatWeight, type WeightUnit } from '@/domain/units/weight';
import type { Camp, WeighIn } from '@/types/records';

import { getWeighInDate } from './camp';

export const MAX_WEEKLY_LOSS_PERCENT = 1.5;

export interface WeightProgress {
  /** 0 at or under the target. */
  remainingKg: number;
  /** The loss still needed. null from the weigh-in date, when no time is left. */
  weeklyRate: { weightKg: number; percent: number } | null;
  /** True when making the target takes more than `MAX_WEEKLY_LOSS_PERCENT` a week. */
  isUnsafe: boolean;
}

/** A camp has one weigh-in for each date, on every phone. */
export function buildWeighIn(campId: string, date: LocalDate, weightKg: number): WeighIn {
  return { id: deriveId('weighIn', campId, date), campId, date, weightKg };
}

export function listCampWeighIns(weighIns: readonly WeighIn[], camp: Camp): WeighIn[] {
  return weighIns.filter(({ campId, date }) => campId === camp.id && date <= camp.eventDate);
}

/** The last weigh-in that counts against the target. An athlete rehydrates after the official one. */
export function findLastCountedWeighIn(
  weighIns: readonly WeighIn[],
  camp: Camp,
): WeighIn | undefined {
  const weighInDate = getWeighInDate(camp);
  return weighIns.findLast(({ date }) => date <= weighInDate);
}

/** null without a target or a weigh-in. */
export function computeWeightProgress(
  camp: Camp,
  latestWeighIn: WeighIn | undefined,
  today: LocalDate,
): WeightProgress | null {
  const { targetWeightKg } = camp;
  if (targetWeightKg === null || !latestWeighIn) return null;
  const differenceKg = latestWeighIn.weightKg - targetWeightKg;
  // Converting between pounds and kilograms leaves differences of a few grams.
  const remainingKg = round(differenceKg, 2) > 0 ? differenceKg : 0;
  const dayCount = countDaysBetween(today, getWeighInDate(camp));
  if (dayCount <= 0) {
    return { remainingKg, weeklyRate: null, isUnsafe: dayCount === 0 && remainingKg > 0 };
  }
  const weightKg = (remainingKg * 7) / dayCount;
  const percent = round((100 * weightKg) / latestWeighIn.weightKg, 2);
  return {
    remainingKg,
    weeklyRate: { weightKg, percent },
    isUnsafe: percent > MAX_WEEKLY_LOSS_PERCENT,
  };
}

/** One decimal, or two for a gap that would otherwise read as 0. */
export function formatWeightGap(gapKg: number, unit: WeightUnit): string {
  return formatWeight(gapKg, unit, gapKg < 0.1 ? 2 : 1);
}

/** Scales read to 0.05 kg or 0.1 lb. */
export function formatBodyWeight(weightKg: number, unit: WeightUnit): string {
  return formatWeight(weightKg, unit, unit === 'kg' ? 2 : 1);
}
