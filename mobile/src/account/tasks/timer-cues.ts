import { noop } from 'es-toolkit';

import { listCues, listNotifications } from '@/domain/timer/cues';
import { getRunningTimeMs } from '@/domain/timer/timer-run';
import { subscribeToForeground } from '@/services/foreground';
import { timerRun } from '@/store/timer';

import type { AccountTask } from '../account';

/** An older cue fell into a suspension, and a notification has rung it. */
const MAX_CUE_DELAY_MS = 1500;

/**
 * Rings the round timer on any screen, and keeps its notifications scheduled. A failed sound or
 * notification is ignored, because the timer itself stays correct.
 */
export const startTimerCues: AccountTask = ({ services: { clock, timerAlerts }, store }) => {
  let run = timerRun.select(store.getState());
  let lastCueKey: string | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function playDueCue(): void {
    clearTimeout(timeout);
    if (!run || run.pausedAtMs !== null) return;
    const runningTimeMs = getRunningTimeMs(run, clock.now().getTime());
    const cues = listCues(run);
    const dueCue = cues.findLast(({ offsetMs }) => offsetMs <= runningTimeMs);
    const nextCue = cues.find(({ offsetMs }) => offsetMs > runningTimeMs);
    if (nextCue) timeout = setTimeout(playDueCue, nextCue.offsetMs - runningTimeMs);
    if (!dueCue || runningTimeMs - dueCue.offsetMs > MAX_CUE_DELAY_MS) return;
    const cueKey = `${run.startedAtMs}:${dueCue.phase.index}:${dueCue.kind}`;
    if (cueKey !== lastCueKey) timerAlerts.playCue(dueCue.kind).catch(noop);
    lastCueKey = cueKey;
  }

  function rescheduleCues(): void {
    playDueCue();
    const notifications = run ? listNotifications(run, clock.now().getTime()) : [];
    timerAlerts.scheduleNotifications(notifications).catch(noop);
  }

  const unsubscribeStore = store.subscribe(() => {
    const storedRun = timerRun.select(store.getState());
    if (storedRun === run) return;
    run = storedRun;
    rescheduleCues();
  });
  const unsubscribeForeground = subscribeToForeground(() => {
    if (run) rescheduleCues();
  });
  if (run) rescheduleCues();

  return () => {
    unsubscribeStore();
    unsubscribeForeground();
    clearTimeout(timeout);
    timerAlerts.cancelAll().catch(noop);
  };
};
