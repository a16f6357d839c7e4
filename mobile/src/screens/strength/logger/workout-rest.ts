// What ticking a set does to the workout clock and the rest.
import type { UseFormReturn } from 'react-hook-form';

import type { Toast } from '@/components/feedback/toast-context';
import type { Services } from '@/services/services';
import { selectToday } from '@/store/selectors';
import type { AppStore } from '@/store/store';
import { selectRestDurationSec } from '@/store/strength';
import type { TrainingSession } from '@/types/records';

import type { RestPeriod, WorkoutValues } from './workout-form';

export interface WorkoutDependencies {
  form: UseFormReturn<WorkoutValues, unknown, WorkoutValues>;
  session: TrainingSession;
  isEdit: boolean;
  store: AppStore;
  services: Services;
  showToast: (toast: Toast) => void;
}

/** The notification outlives the screen, so the athlete may lock the phone or leave the logger. */
export function setRest(
  { form, services, showToast }: WorkoutDependencies,
  rest: RestPeriod | null,
): void {
  if (rest === null && form.getValues('rest') === null) return;
  form.setValue('rest', rest);
  const { timerAlerts } = services;
  // The permission prompt may outlast the rest, so the form is read again after it.
  (rest ? timerAlerts.requestPermission() : Promise.resolve())
    .then(() => timerAlerts.setRestNotification(form.getValues('rest')?.endMs ?? null))
    .catch(() => showToast({ message: "Couldn't update the rest alert.", isError: true }));
}

/** Starts or extends the workout clock and starts the rest, unless the workout is in the past. */
export function recordSetTime(
  dependencies: WorkoutDependencies,
  exerciseId: string,
  setKey: string,
): void {
  const { form, session, isEdit, store, services } = dependencies;
  const values = form.getValues();
  const nowMs = services.clock.now().getTime();
  const isTimingProposed =
    values.start.startAt === session.startAt && values.durationMin === session.durationMin;
  const isLive = values.clock !== null || (values.canStartClock && isTimingProposed);
  if (isLive) form.setValue('clock', { startMs: values.clock?.startMs ?? nowMs, lastSetMs: nowMs });

  const isToday = !isEdit && values.start.localDate === selectToday(store.getState());
  if (!isLive && !isToday) return;
  const durationSec = selectRestDurationSec(store.getState(), exerciseId);
  const rest = { endMs: nowMs + durationSec * 1000, durationSec, setKey };
  setRest(dependencies, durationSec > 0 ? rest : null);
}
