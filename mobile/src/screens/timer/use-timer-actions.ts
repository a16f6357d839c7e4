import { router } from 'expo-router';
import { useState } from 'react';

import { useShowToast } from '@/components/feedback/toast-context';
import { TIMER_LIMITS } from '@/domain/timer/settings';
import { changeSettings, startRun } from '@/domain/timer/timer-run';
import { buildTimerSession } from '@/domain/timer/timer-session';
import { useProposeSession } from '@/screens/logger/logger-links';
import { useServices } from '@/services/services-context';
import { useAppStore } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';
import { timerDraftId } from '@/store/timed-session';
import { saveTimerSettings, selectTimerSettings, timerRun, updateTimerRun } from '@/store/timer';

const SAVE_ERROR = "Couldn't keep the rounds. Free up some space and try again.";

export interface TimerActions {
  /** True once a start has found that notifications are not allowed. */
  areNotificationsDenied: boolean;
  start(): Promise<void>;
  /** Opens the combat logger with the worked rounds. Without any, it resets. */
  end(): Promise<void>;
  reset(): void;
  changeRoundCount(difference: 1 | -1): void;
}

export function useTimerActions(): TimerActions {
  const store = useAppStore();
  const { clock, timerAlerts } = useServices();
  const proposeSession = useProposeSession();
  const showToast = useShowToast();
  const [areNotificationsDenied, setAreNotificationsDenied] = useState(false);

  async function start(): Promise<void> {
    // Asked first, so that the system's dialog does not use up the lead-in.
    setAreNotificationsDenied(!(await timerAlerts.requestPermission().catch(() => false)));
    const settings = selectTimerSettings(store.getState());
    showToast(null);
    await store.dispatch(timerRun.save(startRun(settings, clock.now().getTime())));
  }

  function reset(): void {
    const run = timerRun.select(store.getState());
    void store.dispatch(timerRun.save(null));
    const restoreRun = (): Promise<void> => store.dispatch(timerRun.save(run));
    showToast({ message: 'Timer reset', action: { label: 'Undo', onPress: restoreRun } });
  }

  async function end(): Promise<void> {
    const state = store.getState();
    const run = timerRun.select(state);
    if (!run) return;
    const session = buildTimerSession(run, clock.now().getTime(), selectSessions(state));
    if (!session) return reset();
    // Both update the store at once, so a second tap finds no run and makes no second draft.
    const draftLink = proposeSession(session);
    void store.dispatch(timerRun.save(null));
    void store.dispatch(timerDraftId.save(session.id));
    try {
      router.replace(await draftLink);
    } catch {
      void store.dispatch(timerRun.save(run));
      showToast({ message: SAVE_ERROR, isError: true });
    }
  }

  function changeRoundCount(difference: 1 | -1): void {
    const state = store.getState();
    const current = selectTimerSettings(state);
    const settings = { ...current, roundCount: current.roundCount + difference };
    const { min, max } = TIMER_LIMITS.roundCount;
    if (settings.roundCount < min || settings.roundCount > max) {
      return showToast({ message: `The timer runs ${min} to ${max} rounds` });
    }
    // An extra round after the last bell does not change the next session's rounds.
    void store.dispatch(
      timerRun.select(state)
        ? updateTimerRun((run, nowMs) => changeSettings(run, settings, nowMs))
        : saveTimerSettings(settings),
    );
  }

  return { areNotificationsDenied, start, end, reset, changeRoundCount };
}
