import { uniqBy } from 'es-toolkit';

import { findExercise } from '@/domain/exercises/catalog';
import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { type SessionLogger, useSessionLogger } from '@/screens/logger/use-session-logger';
import { useServices } from '@/services/services-context';
import { useAppStore } from '@/store/hooks';
import { selectCustomExercises, selectExerciseHistories } from '@/store/personal-records';
import { selectUnitSystem } from '@/store/selectors';
import type { RootState } from '@/store/state';
import type { SessionExercise } from '@/types/records';

import {
  getWorkoutValues,
  parseExercises,
  resolveTiming,
  workoutSchema,
  type WorkoutValues,
} from './workout-form';

/** A dictated workout can name exercises that have no record yet. */
function buildMissingExercises(exercises: SessionExercise[], state: RootState): RecordChange[] {
  return uniqBy(exercises, ({ exerciseId }) => exerciseId).flatMap(({ exerciseId, name, kind }) => {
    const isKnown =
      findExercise(exerciseId, selectCustomExercises(state)) ??
      selectExerciseHistories(state).get(exerciseId);
    if (isKnown) return [];
    const exercise = buildCustomExercise(name, { kind });
    return exercise.id === exerciseId ? [buildUpsert('exercise', exercise)] : [];
  });
}

export function useWorkoutLogger(): SessionLogger<WorkoutValues, WorkoutValues> {
  const store = useAppStore();
  const { clock } = useServices();
  return useSessionLogger({
    category: 'strength',
    schema: workoutSchema,
    getFormValues: (session, isEdit) =>
      getWorkoutValues(session, isEdit, selectUnitSystem(store.getState())),
    getResult: (values) => {
      const exercises = parseExercises(values.exercises, values.unitSystem);
      const { start, durationMin } = resolveTiming(values, clock.now().getTime());
      return {
        fields: { ...start, durationMin, exercises },
        relatedChanges: buildMissingExercises(exercises, store.getState()),
      };
    },
  });
}
