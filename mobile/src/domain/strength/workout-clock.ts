import { millisecondsInMinute } from 'date-fns/constants';

import { buildSessionStart, type SessionStart } from '@/domain/sessions/start-time';
import { LIMITS } from '@/types/limits.generated';

const MIN_DURATION_MIN = 5;
const MIN_MINUTES_PER_SET = 0.5;
const IDLE_TIMEOUT_MS = 30 * millisecondsInMinute;

/** Runs from the first confirmed set. */
export interface WorkoutClock {
  startMs: number;
  lastSetMs: number;
}

/** A workout that was left open ends at its last set. */
export function getElapsedMs({ startMs, lastSetMs }: WorkoutClock, nowMs: number): number {
  return Math.max(0, (nowMs - lastSetMs > IDLE_TIMEOUT_MS ? lastSetMs : nowMs) - startMs);
}

/** null when the sets were entered faster than they can be lifted, or over more than a day. */
export function measureWorkout(
  clock: WorkoutClock,
  setCount: number,
  nowMs: number,
): { start: SessionStart; durationMin: number } | null {
  const elapsedMin = getElapsedMs(clock, nowMs) / millisecondsInMinute;
  const isTooShort = elapsedMin < Math.max(MIN_DURATION_MIN, setCount * MIN_MINUTES_PER_SET);
  if (isTooShort || elapsedMin > LIMITS.TrainingSession.durationMin.max) return null;
  return { start: buildSessionStart(new Date(clock.startMs)), durationMin: Math.round(elapsedMin) };
}
