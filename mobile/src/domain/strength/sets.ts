import { sumBy } from 'es-toolkit';

import type { SessionExercise, StrengthSet } from '@/types/records';

const MAX_ESTIMATE_REP_COUNT = 12;

export function buildStrengthSet(fields: Partial<StrengthSet> = {}): StrengthSet {
  return {
    reps: null,
    weightKg: 0,
    rpe: null,
    isWarmup: false,
    durationSec: null,
    distanceM: null,
    ...fields,
  };
}

export function listWorkingSets(sets: readonly StrengthSet[]): StrengthSet[] {
  return sets.filter((set) => !set.isWarmup);
}

/** The Epley estimate in kg. 0 for a warmup, and for a set without 1 to 12 reps. */
export function estimateOneRepMax({ weightKg, reps, isWarmup }: StrengthSet): number {
  if (isWarmup || reps === null || reps > MAX_ESTIMATE_REP_COUNT) return 0;
  return weightKg * (1 + reps / 30);
}

/** Weight times reps over the working sets. Assistance is not lifted, so it counts as 0. */
export function sumVolumeKg(exercises: readonly Pick<SessionExercise, 'kind' | 'sets'>[]): number {
  return sumBy(exercises, ({ kind, sets }) =>
    kind === 'assisted' ? 0 : sumBy(listWorkingSets(sets), (set) => set.weightKg * (set.reps ?? 0)),
  );
}

export function countWorkingSets(exercises: readonly SessionExercise[]): number {
  return sumBy(exercises, ({ sets }) => listWorkingSets(sets).length);
}

/** The index of `sets[index]` among the warmups or among the working sets, whichever it is. */
export function getIndexInGroup(sets: readonly { isWarmup: boolean }[], index: number): number {
  return sets.slice(0, index).filter((set) => set.isWarmup === sets[index].isWarmup).length;
}

/** Pairs warmups with warmups and working sets with working sets, in order. */
export function findPreviousSet(
  previousSets: readonly StrengthSet[],
  sets: readonly { isWarmup: boolean }[],
  index: number,
): StrengthSet | undefined {
  const group = previousSets.filter((set) => set.isWarmup === sets[index].isWarmup);
  return group.at(getIndexInGroup(sets, index));
}
