import { WARNING_SEC } from './cues';
import { getRemainingSec, type TimerPosition, type TimerRun } from './timer-run';

export type TimerStatus = 'idle' | 'leadIn' | 'work' | 'warning' | 'rest' | 'paused' | 'finished';

export function getTimerStatus(run: TimerRun, position: TimerPosition): TimerStatus {
  if (position.isFinished) return 'finished';
  if (run.pausedAtMs !== null) return 'paused';
  const { kind } = position.phase;
  const isEnding = run.settings.hasWarning && getRemainingSec(position) <= WARNING_SEC;
  return kind === 'work' && isEnding ? 'warning' : kind;
}
