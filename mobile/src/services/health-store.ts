import type { HealthSamples, HealthSource, TimeRange } from '@/domain/health/readings';
import type { HealthWorkout, WorkoutDetails } from '@/domain/health/workouts';
import type { TrackPoint } from '@/domain/routes/route';

/** `deferred`: the store cannot be read until the app is in the foreground. */
export type HealthErrorCode = 'denied' | 'deferred' | 'unavailable';

export class HealthStoreError extends Error {
  constructor(readonly code: HealthErrorCode) {
    super(`Health store read failed with code "${code}"`);
  }
}

/** Read-only. Reads reject with HealthStoreError, except that HealthKit hides a denial as no data. */
export interface HealthStore {
  /** What the athlete calls it. */
  name: string;
  source: HealthSource;
  /** Shows the system prompt. Resolves to false when the platform reports a refusal. */
  requestAccess(): Promise<boolean>;
  /** Opens the screen where the athlete changes an earlier answer. */
  openSettings(): Promise<void>;
  readSamples(range: TimeRange): Promise<HealthSamples>;
  /** Excludes the workouts that Roundbook's watch app saved. */
  readWorkouts(range: TimeRange): Promise<HealthWorkout[]>;
  readWorkoutDetails(workout: HealthWorkout): Promise<WorkoutDetails>;
  /** May show a consent dialog, so it needs the foreground. Rejects when consent is refused. */
  requestRoute(workoutId: string): Promise<TrackPoint[]>;
  /** Schedules `listener` as the background task. Returns the unsubscribe function. */
  subscribeToBackgroundRuns(listener: () => Promise<void>): () => void;
  /** Stops the background task and unlinks the health store, as far as the platform allows. */
  disconnect(): Promise<void>;
}
