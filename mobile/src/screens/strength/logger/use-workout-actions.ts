import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useShowToast } from '@/components/feedback/toast-context';
import { findPreviousEntry } from '@/domain/strength/exercise-history';
import { buildStrengthSet } from '@/domain/strength/sets';
import { buildTemplateExercises } from '@/domain/strength/templates';
import { useServices } from '@/services/services-context';
import { useAppStore } from '@/store/hooks';
import { selectCustomExercises, selectExerciseHistories } from '@/store/personal-records';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise, SessionExercise, Template, TrainingSession } from '@/types/records';

import {
  buildExerciseValues,
  completeSet,
  type ExerciseValues,
  insertWarmup,
  replaceRemainingSets,
} from './exercise-values';
import { getComparisonStart, type RestPeriod } from './workout-form';
import { recordSetTime, setRest, type WorkoutDependencies } from './workout-rest';

const MAX_EXERCISE_COUNT = LIMITS.TrainingSession.exercises.maxItems;

export interface WorkoutActions {
  addExercise(exercise: Exercise): void;
  addTemplate(template: Template): void;
  /** Adds the exercises of an earlier workout, with its sets as proposals. */
  addWorkout(workout: TrainingSession): void;
  addWarmup(exerciseIndex: number): void;
  replaceExercise(index: number, exercise: Exercise): void;
  updateExercise(key: string, update: (exercise: ExerciseValues) => ExerciseValues): void;
  moveExercise(fromIndex: number, toIndex: number): void;
  removeExercise(index: number): void;
  tickSet(exerciseKey: string, setKey: string): void;
  removeSet(exerciseKey: string, setKey: string): void;
  /** Ends the rest if the set with `setKey` started it. */
  cancelRest(setKey: string): void;
  /** null ends the rest. */
  setRest(rest: RestPeriod | null): void;
}

function createWorkoutActions(dependencies: WorkoutDependencies): WorkoutActions {
  const { form, session, store, showToast } = dependencies;
  const getExercises = (): ExerciseValues[] => form.getValues('exercises');

  function setExercises(exercises: ExerciseValues[]): void {
    if (exercises.length > MAX_EXERCISE_COUNT) {
      const message = `A workout holds up to ${MAX_EXERCISE_COUNT} exercises.`;
      showToast({ message, isError: true });
      return;
    }
    const shouldValidate = form.getFieldState('exercises').invalid;
    form.setValue('exercises', exercises, { shouldValidate });
  }

  function buildProposal(exercise: SessionExercise): ExerciseValues {
    return buildExerciseValues(
      { ...exercise, notes: '' },
      'proposed',
      form.getValues('unitSystem'),
    );
  }

  /** With last time's sets, or else one empty set. */
  function proposeExercise({ id, name, kind }: Exercise): ExerciseValues {
    const history = selectExerciseHistories(store.getState()).get(id);
    const startAt = getComparisonStart(form.getValues('start').startAt, dependencies);
    const previous = findPreviousEntry(history, { id: session.id, startAt });
    const sets = previous?.sets.slice(0, LIMITS.SessionExercise.sets.maxItems) ?? [
      buildStrengthSet(),
    ];
    return buildProposal({ exerciseId: id, name, kind, notes: '', sets });
  }

  function addRoutine(name: string | null, exercises: SessionExercise[]): void {
    if (!form.getValues('routineName')) form.setValue('routineName', name);
    setExercises([...getExercises(), ...exercises.map(buildProposal)]);
  }

  const updateExercise: WorkoutActions['updateExercise'] = (key, update) =>
    setExercises(getExercises().map((item) => (item.key === key ? update(item) : item)));

  return {
    updateExercise,
    setRest: (rest) => setRest(dependencies, rest),
    cancelRest(setKey) {
      if (form.getValues('rest')?.setKey === setKey) setRest(dependencies, null);
    },
    addExercise: (exercise) => setExercises([...getExercises(), proposeExercise(exercise)]),
    addWorkout: ({ routineName, exercises }) => addRoutine(routineName, exercises),
    addTemplate(template) {
      const state = store.getState();
      const histories = selectExerciseHistories(state);
      addRoutine(
        template.name,
        buildTemplateExercises(template, selectCustomExercises(state), histories),
      );
    },
    addWarmup(exerciseIndex) {
      const exercise = insertWarmup(getExercises()[exerciseIndex], form.getValues('unitSystem'));
      setExercises(getExercises().with(exerciseIndex, exercise));
    },
    replaceExercise(index, exercise) {
      const replacements = replaceRemainingSets(getExercises()[index], proposeExercise(exercise));
      setExercises(getExercises().toSpliced(index, 1, ...replacements));
    },
    moveExercise(fromIndex, toIndex) {
      const others = getExercises().filter((_, index) => index !== fromIndex);
      setExercises(others.toSpliced(toIndex, 0, getExercises()[fromIndex]));
    },
    removeExercise(index) {
      const removed = getExercises()[index];
      setExercises(getExercises().filter(({ key }) => key !== removed.key));
      const restore = (): void => setExercises(getExercises().toSpliced(index, 0, removed));
      showToast({
        message: `${removed.name} removed`,
        action: { label: 'Undo', onPress: restore },
      });
    },
    tickSet(exerciseKey, setKey) {
      Keyboard.dismiss();
      updateExercise(exerciseKey, (item) =>
        completeSet(item, setKey, form.getValues('unitSystem')),
      );
      const exercise = getExercises().find(({ key }) => key === exerciseKey);
      if (exercise) recordSetTime(dependencies, exercise.exerciseId, setKey);
    },
    removeSet(exerciseKey, setKey) {
      const sets = getExercises().find(({ key }) => key === exerciseKey)?.sets ?? [];
      const index = sets.findIndex(({ key }) => key === setKey);
      updateExercise(exerciseKey, (item) => ({
        ...item,
        sets: sets.filter(({ key }) => key !== setKey),
      }));
      const restore = (): void =>
        updateExercise(exerciseKey, (item) => ({
          ...item,
          sets: item.sets.toSpliced(index, 0, sets[index]),
        }));
      showToast({ message: 'Set removed', action: { label: 'Undo', onPress: restore } });
    },
  };
}

/** The result keeps its identity, so memoized rows skip edits to other rows. */
export function useWorkoutActions({
  form,
  session,
  isEdit,
}: Pick<WorkoutDependencies, 'form' | 'session' | 'isEdit'>): WorkoutActions {
  const store = useAppStore();
  const services = useServices();
  const showToast = useShowToast();
  return useMemo(
    () => createWorkoutActions({ form, session, isEdit, store, services, showToast }),
    [form, session, isEdit, store, services, showToast],
  );
}
