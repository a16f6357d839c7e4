import { convertFromKg, convertToKg, type WeightUnit } from '@/domain/units/weight';
import type { StrengthSet } from '@/types/records';

import { buildStrengthSet } from './sets';

const WARMUP_STEPS = [
  { weightRatio: 0.5, reps: 8 },
  { weightRatio: 0.7, reps: 5 },
  { weightRatio: 0.85, reps: 2 },
];
/** The lightest pair of plates. */
const WEIGHT_INCREMENTS: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

/** The first step towards `workingWeightKg` that is heavier than `previousWeightKg`, or the last. */
export function proposeWarmup(
  workingWeightKg: number,
  previousWeightKg: number,
  unit: WeightUnit,
): StrengthSet {
  if (workingWeightKg === 0) return buildStrengthSet({ isWarmup: true });
  const increment = WEIGHT_INCREMENTS[unit];
  const warmups = WARMUP_STEPS.map(({ weightRatio, reps }) => {
    const incrementCount = Math.round(
      convertFromKg(workingWeightKg * weightRatio, unit) / increment,
    );
    const weightKg = convertToKg(incrementCount * increment, unit);
    return buildStrengthSet({ weightKg, reps, isWarmup: true });
  });
  return warmups.find(({ weightKg }) => weightKg > previousWeightKg) ?? warmups[warmups.length - 1];
}
