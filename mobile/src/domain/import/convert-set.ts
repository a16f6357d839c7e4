import { convertToMetres } from '@/domain/units/distance';
import { convertToKg } from '@/domain/units/weight';
import { LIMITS } from '@/types/limits.generated';
import type { StrengthSet } from '@/types/records';

import type { ImportAnswers } from './answers';
import type { ParsedSet } from './parsed-file';

const SET_LIMITS = LIMITS.StrengthSet;

export function convertSet(set: ParsedSet, answers: ImportAnswers): StrengthSet {
  const { unknownTag } = set;
  return {
    reps: set.reps || null,
    weightKg: convertToKg(set.weight, set.weightUnit ?? answers.weightUnit),
    rpe: Math.round(set.rpe * 2) / 2 || null,
    isWarmup: set.isWarmup || (unknownTag !== null && answers.warmupTags.includes(unknownTag)),
    durationSec: Math.round(set.durationSec) || null,
    distanceM: convertToMetres(set.distance, set.distanceUnit ?? answers.distanceUnit) || null,
  };
}

function isOutside(value: number | null, { min = 0, max }: { min?: number; max: number }): boolean {
  return value !== null && (value < min || value > max);
}

/** Why `distanceM` cannot be stored, in the athlete's words, or null. */
export function findDistanceProblem(distanceM: number | null): string | null {
  const limits = SET_LIMITS.distanceM;
  return isOutside(distanceM, limits) ? `Distance is outside 0 to ${limits.max / 1000} km` : null;
}

/** Why `set` cannot be stored, in the athlete's words, or null. */
export function findSetProblem(set: StrengthSet): string | null {
  const { reps, weightKg, rpe, durationSec } = SET_LIMITS;
  if (set.reps === null && set.durationSec === null && set.distanceM === null) {
    return 'No reps, time or distance';
  }
  if (isOutside(set.reps, reps)) return `Reps are outside ${reps.min} to ${reps.max}`;
  if (!Number.isInteger(set.reps ?? 0)) return "Reps aren't a whole number";
  if (isOutside(set.weightKg, weightKg)) {
    return `Weight is outside ${weightKg.min} to ${weightKg.max} kg`;
  }
  if (isOutside(set.rpe, rpe)) return `RPE is outside ${rpe.min} to ${rpe.max}`;
  if (isOutside(set.durationSec, durationSec)) return 'Time is outside 0 to 24 hours';
  return findDistanceProblem(set.distanceM);
}
