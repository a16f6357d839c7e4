import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { formatSetName } from '@/domain/strength/format';
import { measureWorkout, type WorkoutClock } from '@/domain/strength/workout-clock';
import { sessionFormSchema, type SessionFormValues } from '@/screens/logger/session-form';
import type { SessionExercise, TrainingSession, UnitSystem } from '@/types/records';

import { buildExerciseValues, type ExerciseValues, parseExerciseValues } from './exercise-values';
import { isSetIncluded, parseSetValues } from './set-values';

export interface RestPeriod {
  endMs: number;
  durationSec: number;
  /** The `key` of the set that started it. */
  setKey: string;
}

export const workoutSchema = sessionFormSchema
  .extend({
    exercises: z.custom<ExerciseValues[]>(),
    /** The units of the typed text, which a change in Settings must not reinterpret. */
    unitSystem: z.custom<UnitSystem>(),
    /** Whether the first ticked set may start `clock`. */
    canStartClock: z.boolean(),
    clock: z.custom<WorkoutClock | null>(),
    rest: z.custom<RestPeriod | null>(),
  })
  .superRefine(({ exercises, unitSystem }, context) => {
    for (const { name, kind, sets } of exercises) {
      const index = sets.findIndex(
        (set) => isSetIncluded(set) && parseSetValues(set, { kind, unitSystem }).error,
      );
      if (index === -1) continue;
      const message = `Check ${formatSetName(sets, index)} of ${name}.`;
      context.addIssue({ code: 'custom', path: ['exercises'], message });
    }
  });

export type WorkoutValues = z.input<typeof workoutSchema>;

/** A stored or dictated session has already happened, so its sets open ticked. */
export function getWorkoutValues(
  session: TrainingSession,
  isEdit: boolean,
  unitSystem: UnitSystem,
): Omit<WorkoutValues, keyof SessionFormValues> {
  const isPast = isEdit || session.source !== 'manual';
  const exercises = session.exercises.map((exercise) =>
    buildExerciseValues(exercise, isPast ? 'done' : 'proposed', unitSystem),
  );
  return { exercises, unitSystem, canStartClock: !isPast, clock: null, rest: null };
}

/** Leaves out an exercise whose sets were all skipped, unless it has a note. */
export function parseExercises(
  exercises: ExerciseValues[],
  unitSystem: UnitSystem,
): SessionExercise[] {
  return exercises
    .filter(({ sets, notes }) => sets.length === 0 || sets.some(isSetIncluded) || notes.trim())
    .map((exercise) => parseExerciseValues(exercise, unitSystem));
}

/** The clock's times where they are plausible, and otherwise those of the form. */
export function resolveTiming(
  { clock, exercises, start, durationMin }: WorkoutValues,
  nowMs: number,
): Pick<WorkoutValues, 'start' | 'durationMin'> {
  const setCount = sumBy(exercises, ({ sets }) => sets.filter(isSetIncluded).length);
  return (clock && measureWorkout(clock, setCount, nowMs)) ?? { start, durationMin };
}

/** Where "last time" is counted from. null, for the latest session, while the start is a proposal. */
export function getComparisonStart(
  startAt: string,
  { session, isEdit }: { session: TrainingSession; isEdit: boolean },
): string | null {
  return isEdit || startAt !== session.startAt ? startAt : null;
}
