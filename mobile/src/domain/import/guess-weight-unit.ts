import { median } from 'es-toolkit';

import { convertToKg, type WeightUnit } from '@/domain/units/weight';

const KG_PER_LB = convertToKg(1, 'lb');
const MIN_CONVERTED_SHARE = 0.05;
/** Pound plates and dumbbells come in fives, and kilogram ones also in twos and halves. */
const MIN_POUND_FIVES_SHARE = 0.75;
const MIN_POUND_MEDIAN = 90;

function isMultiple(value: number, step: number): boolean {
  return Math.abs(value / step - Math.round(value / step)) < 0.001;
}

/** The unit that `weights` were probably written in, or null when they fit both. */
export function guessWeightUnit(weights: number[]): WeightUnit | null {
  const getShare = (predicate: (weight: number) => boolean): number =>
    weights.filter(predicate).length / weights.length;
  // A weight such as 44.0925 is exactly 20 kg, converted for an export in pounds.
  const getConvertedShare = (factor: number): number =>
    getShare((weight) => !isMultiple(weight, 0.05) && isMultiple(weight * factor, 0.25));

  if (getConvertedShare(KG_PER_LB) > MIN_CONVERTED_SHARE) return 'lb';
  if (getConvertedShare(1 / KG_PER_LB) > MIN_CONVERTED_SHARE) return 'kg';
  const isHeavy = median(weights) >= MIN_POUND_MEDIAN;
  const fivesShare = getShare((weight) => isMultiple(weight, 5));
  if (fivesShare >= MIN_POUND_FIVES_SHARE) return isHeavy ? 'lb' : null;
  return isHeavy || weights.length === 0 ? null : 'kg';
}
