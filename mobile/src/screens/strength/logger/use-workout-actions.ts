import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { type Toast, useShowToast } from '@/components/feedback/toast-context';
import { findPreviousEntry } from '@/domain/strength/exercise-history';
import { buildStrengthSet } from '@/domain/strength/sets';
import { buildTemplateExercises } from '@/domain/strength/templates';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { useAppStore } from '@/store/hooks';
import { selectCustomExercises, selectExerciseHistories } from '@/store/personal-records';
import { selectToday } from '@/store/selectors';
import type { AppStore } from '@/store/store';
import { restDurationSec } from '@/store/strength';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise, SessionExercise, Template, TrainingSession } from '@/types/records';

import { buildExerciseValues, completeSet, type ExerciseValues } from './exercise-values';
import { getComparisonStart, type RestPeriod, type WorkoutValues } from './workout-form';

const MAX_EXERCISE_COUNT = LIMITS.TrainingSession.exercises.maxItems;

export interface WorkoutActions {
  addExercise(exercise: Exercise): void;
  addTemplate(template: Template): void;
  updateExercise(key: string, update: (exercise: ExerciseValues) => ExerciseValues): void;
  moveExercise(fromIndex: number, toIndex: number): void;
  removeExercise(index: number): void;
  tickSet(exerciseKey: string, setKey: string): void;
  removeSet(exerciseKey: string, setKey: string): void;
  /** null ends the rest. */
  setRest(rest: RestPeriod | null): void;
}

interface Dependencies {
  form: UseFormReturn<WorkoutValues, unknown, WorkoutValues>;
  session: TrainingSession;
  isEdit: boolean;
  store: AppStore;
  services: Services;
  showToast: (toast: Toast) => void;
}

function insertAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** The notification outlives the screen, so the athlete may lock the phone or leave the logger. */
function setRest({ form, services, showToast }: Dependencies, rest: RestPeriod | null): void {
  if (rest === null && form.getValues('rest') === null) return;
  form.setValue('rest', rest);
  const { timerAlerts } = services;
  // The permission prompt may outlast the rest, so the form is read again after it.
  (rest ? timerAlerts.requestPermission() : Promise.resolve())
    .then(() => timerAlerts.setRestNotification(form.getValues('rest')?.endMs ?? null))
    .catch(() => showToast({ message: "Couldn't update the rest alert.", isError: true }));
}

/** Starts or extends the workout clock and starts the rest, unless the workout is in the past. */
function recordSetTime(dependencies: Dependencies): void {
  const { form, session, isEdit, store, services } = dependencies;
  const values = form.getValues();
  const nowMs = services.clock.now().getTime();
  const isTimingProposed =
    values.start.startAt === session.startAt && values.durationMin === session.durationMin;
  const isLive = values.clock !== null || (values.canStartClock && isTimingProposed);
  if (isLive) form.setValue('clock', { startMs: values.clock?.startMs ?? nowMs, lastSetMs: nowMs });

  const isToday = !isEdit && values.start.localDate === selectToday(store.getState());
  const durationSec = restDurationSec.select(store.getState());
  if ((isLive || isToday) && durationSec > 0) {
    setRest(dependencies, { endMs: nowMs + durationSec * 1000, durationSec });
  }
}

function createWorkoutActions(dependencies: Dependencies): WorkoutActions {
  const { form, session, store, showToast } = dependencies;
  const getExercises = (): ExerciseValues[] => form.getValues('exercises');

  function setExercises(exercises: ExerciseValues[]): void {
    const shouldValidate = form.getFieldState('exercises').invalid;
    form.setValue('exercises', exercises, { shouldValidate });
  }

  function appendExercises(exercises: SessionExercise[]): void {
    if (getExercises().length + exercises.length > MAX_EXERCISE_COUNT) {
      showToast({
        message: `A workout holds up to ${MAX_EXERCISE_COUNT} exercises.`,
        isError: true,
      });
      return;
    }
    const unitSystem = form.getValues('unitSystem');
    const additions = exercises.map((item) => buildExerciseValues(item, 'proposed', unitSystem));
    setExercises([...getExercises(), ...additions]);
  }

  const updateExercise: WorkoutActions['updateExercise'] = (key, update) =>
    setExercises(getExercises().map((item) => (item.key === key ? update(item) : item)));

  return {
    updateExercise,
    setRest: (rest) => setRest(dependencies, rest),
    addExercise({ id, name, kind }) {
      const history = selectExerciseHistories(store.getState()).get(id);
      const startAt = getComparisonStart(form.getValues('start').startAt, dependencies);
      const previous = findPreviousEntry(history, { id: session.id, startAt });
      const sets = previous?.sets.slice(0, LIMITS.SessionExercise.sets.maxItems);
      appendExercises([
        { exerciseId: id, name, kind, notes: '', sets: sets ?? [buildStrengthSet()] },
      ]);
    },
    addTemplate(template) {
      const state = store.getState();
      if (!form.getValues('routineName')) form.setValue('routineName', template.name);
      appendExercises(
        buildTemplateExercises(
          template,
          selectCustomExercises(state),
          selectExerciseHistories(state),
        ),
      );
    },
    moveExercise(fromIndex, toIndex) {
      const others = getExercises().filter((_, index) => index !== fromIndex);
      setExercises(insertAt(others, toIndex, getExercises()[fromIndex]));
    },
    removeExercise(index) {
      const removed = getExercises()[index];
      setExercises(getExercises().filter(({ key }) => key !== removed.key));
      const restore = (): void => setExercises(insertAt(getExercises(), index, removed));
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
      recordSetTime(dependencies);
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
          sets: insertAt(item.sets, index, sets[index]),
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
}: Pick<Dependencies, 'form' | 'session' | 'isEdit'>): WorkoutActions {
  const store = useAppStore();
  const services = useServices();
  const showToast = useShowToast();
  return useMemo(
    () => createWorkoutActions({ form, session, isEdit, store, services, showToast }),
    [form, session, isEdit, store, services, showToast],
  );
}
