// An exercise as it is typed, and the edits that the logger makes to it.
import { takeWhile } from 'es-toolkit';

import { createId } from '@/domain/records/ids';
import { buildStrengthSet } from '@/domain/strength/sets';
import { proposeWarmup } from '@/domain/strength/warmups';
import { sanitizeText } from '@/domain/text/sanitize';
import { getWeightUnit } from '@/domain/units/weight';
import type { SessionExercise, UnitSystem } from '@/types/records';

import {
  buildSetValues,
  isSetIncluded,
  isSetUnconfirmed,
  parseSetValues,
  type SetStatus,
  type SetValues,
} from './set-values';

export interface ExerciseValues extends Omit<SessionExercise, 'sets'> {
  key: string;
  sets: SetValues[];
}

export function buildExerciseValues(
  exercise: SessionExercise,
  status: SetStatus,
  unitSystem: UnitSystem,
): ExerciseValues {
  const format = { kind: exercise.kind, unitSystem };
  const sets = exercise.sets.map((set) => buildSetValues(set, status, format));
  return { ...exercise, key: createId(), sets };
}

/** The exercise with its ticked and typed sets that are valid. */
export function parseExerciseValues(
  values: ExerciseValues,
  unitSystem: UnitSystem,
): SessionExercise {
  const { exerciseId, name, kind } = values;
  const sets = values.sets
    .filter(isSetIncluded)
    .flatMap((set) => parseSetValues(set, { kind, unitSystem }).set ?? []);
  return { exerciseId, name, kind, notes: sanitizeText(values.notes), sets };
}

export function patchSet(
  exercise: ExerciseValues,
  key: string,
  patch: Partial<SetValues>,
): ExerciseValues {
  const sets = exercise.sets.map((set) => (set.key === key ? { ...set, ...patch } : set));
  return { ...exercise, sets };
}

/** Proposes a working set like the last set. */
export function appendSet(exercise: ExerciseValues, unitSystem: UnitSystem): ExerciseValues {
  const format = { kind: exercise.kind, unitSystem };
  const lastValues = exercise.sets.at(-1);
  const lastSet = lastValues && (parseSetValues(lastValues, format).set ?? lastValues.source);
  const set = buildSetValues(buildStrengthSet({ ...lastSet, isWarmup: false }), 'proposed', format);
  return { ...exercise, sets: [...exercise.sets, set] };
}

/** Proposes a warmup before the first working set. Only a weighted lift gets values. */
export function insertWarmup(exercise: ExerciseValues, unitSystem: UnitSystem): ExerciseValues {
  const { kind, sets } = getPlannedExercise(exercise, unitSystem);
  const leadingWarmups = takeWhile(sets, (set) => set.isWarmup);
  const index = leadingWarmups.length;
  const warmup = proposeWarmup(
    kind === 'weighted' ? (sets.at(index)?.weightKg ?? 0) : 0,
    leadingWarmups.at(-1)?.weightKg ?? 0,
    getWeightUnit(unitSystem),
  );
  const values = buildSetValues(warmup, 'proposed', { kind, unitSystem });
  return { ...exercise, sets: exercise.sets.toSpliced(index, 0, values) };
}

/** `replacement` takes the place of what is left of `exercise`. Its sets and note so far stay. */
export function replaceRemainingSets(
  exercise: ExerciseValues,
  replacement: ExerciseValues,
): ExerciseValues[] {
  const sets = exercise.sets.filter(isSetIncluded);
  const isStarted = sets.length > 0 || exercise.notes.trim() !== '';
  return isStarted ? [{ ...exercise, sets }, replacement] : [replacement];
}

/** Ticks a set. Later proposals that shared its former weight take its new one. */
export function completeSet(
  exercise: ExerciseValues,
  key: string,
  unitSystem: UnitSystem,
): ExerciseValues {
  const format = { kind: exercise.kind, unitSystem };
  const index = exercise.sets.findIndex((set) => set.key === key);
  const completed = exercise.sets[index];
  const { set: completedSet } = parseSetValues(completed, format);
  if (!completedSet) return exercise;
  const sets = exercise.sets.map((set, setIndex): SetValues => {
    if (setIndex === index) return { ...set, status: 'done' };
    const proposedSet = parseSetValues(set, format).set ?? set.source;
    const isFollower =
      setIndex > index &&
      set.status === 'proposed' &&
      set.rpe === '' &&
      set.isWarmup === completed.isWarmup &&
      proposedSet.weightKg === completed.source.weightKg;
    if (!isFollower) return set;
    const proposal =
      set.amount === '' ? completedSet : { ...proposedSet, weightKg: completedSet.weightKg };
    return { ...buildSetValues(proposal, 'proposed', format), key: set.key };
  });
  return { ...exercise, sets };
}

export function confirmProposedSets(exercise: ExerciseValues): ExerciseValues {
  const sets = exercise.sets.map((set): SetValues =>
    isSetUnconfirmed(set) ? { ...set, status: 'done' } : set,
  );
  return { ...exercise, sets };
}

/** The exercise with every row, ticked or not. */
export function getPlannedExercise(
  values: ExerciseValues,
  unitSystem: UnitSystem,
): SessionExercise {
  const { exerciseId, name, kind } = values;
  const sets = values.sets.map(
    (set) =>
      parseSetValues(set, { kind, unitSystem }).set ?? buildStrengthSet({ isWarmup: set.isWarmup }),
  );
  return { exerciseId, name, kind, notes: '', sets };
}
