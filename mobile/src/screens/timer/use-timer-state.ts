import { noop } from 'es-toolkit';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { getTimerStatus, type TimerStatus } from '@/domain/timer/status';
import {
  getPosition,
  getPositionAtOffset,
  getRemainingSec,
  pauseRun,
  startRun,
  type TimerPosition,
  type TimerRun,
} from '@/domain/timer/timer-run';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectTimerSettings, timerRun } from '@/store/timer';

const POLL_INTERVAL_MS = 100;

export interface TimerState {
  /** While idle, a run that is paused at the start of its first round. */
  run: TimerRun;
  position: TimerPosition;
  status: TimerStatus;
}

/** The running time at which the displayed second began. It changes once a second. */
function getDisplayedOffsetMs(run: TimerRun, nowMs: number): number {
  const position = getPosition(run, nowMs);
  const { startMs, endMs } = position.phase;
  return Math.max(startMs, endMs - getRemainingSec(position) * 1000);
}

export function useTimerState(): TimerState {
  const { clock } = useServices();
  const storedRun = useAppSelector(timerRun.select);
  const settings = useAppSelector(selectTimerSettings);
  const run = useMemo(
    () => storedRun ?? pauseRun(startRun({ ...settings, leadInSec: 0 }, 0), 0),
    [storedRun, settings],
  );
  const isPaused = run.pausedAtMs !== null;
  const subscribe = useCallback(
    (listener: () => void) => {
      if (isPaused) return noop;
      const interval = setInterval(listener, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    [isPaused],
  );
  const offsetMs = useSyncExternalStore(subscribe, () =>
    getDisplayedOffsetMs(run, clock.now().getTime()),
  );
  const position = getPositionAtOffset(run, offsetMs);
  return { run, position, status: storedRun ? getTimerStatus(run, position) : 'idle' };
}
