import { millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { getLocalDate, listDates } from '@/domain/dates/local-date';
import type { HealthSamples, TimeRange } from '@/domain/health/readings';
import type { HealthWorkout, WorkoutDetails } from '@/domain/health/workouts';
import { createId } from '@/domain/records/ids';
import { buildLocalStart } from '@/domain/sessions/start-time';
import type { HealthStore } from '@/services/health-store';

import { generateTrack } from '../generate-track';
import { createRandom } from '../random';
import type { Fake } from './fake';

const STORAGE_KEY = 'dev:healthStore';
const WAKE_MINUTE_OF_DAY = 7 * 60;
const HEART_RATE_INTERVAL_MS = 15_000;

interface FakeWorkout extends HealthWorkout {
  distanceM?: number;
  requiresRouteConsent?: boolean;
}

interface FakeState {
  isAllowed: boolean;
  workouts: FakeWorkout[];
}

interface FakeHealthControls {
  /** As in HealthKit, reads without permission return no data. */
  setAllowed(isAllowed: boolean): void;
  /** By default, a 40-minute workout that has just ended. With `distanceM` it has a route. */
  addWorkout(workout: Partial<FakeWorkout> & Pick<FakeWorkout, 'activityType'>): void;
  runBackgroundTask(): Promise<void>;
}

/** In a browser the state survives a reload. Elsewhere there is no `localStorage`. */
function getStorage(): Storage | undefined {
  return typeof window === 'undefined' ? undefined : window.localStorage;
}

/** The same night for the same date, up to `endMs`, which is the app's current time. */
function generateSamples({ startMs, endMs }: TimeRange): HealthSamples {
  const samples: HealthSamples = { sleep: [], hrvMs: [], restingHr: [] };
  for (const date of listDates(getLocalDate(new Date(startMs)), getLocalDate(new Date(endMs)))) {
    const wakeMs = Date.parse(buildLocalStart(date, WAKE_MINUTE_OF_DAY).startAt);
    if (wakeMs > endMs) break;
    const random = createRandom(Number(date.replaceAll('-', '')) ** 2 % 1_000_003);
    const sleepMs = random.getInteger(400, 490) * millisecondsInMinute;
    samples.sleep.push({ startMs: wakeMs - sleepMs, endMs: wakeMs });
    samples.hrvMs.push({ timestampMs: wakeMs, value: random.getInteger(57, 70) });
    samples.restingHr.push({ timestampMs: wakeMs, value: random.getInteger(50, 54) });
  }
  return samples;
}

function generateDetails(workout: FakeWorkout): WorkoutDetails {
  const { startMs, endMs, distanceM = null, requiresRouteConsent = false } = workout;
  const heartRates = range(startMs, endMs, HEART_RATE_INTERVAL_MS).map((timestampMs, index) => ({
    timestampMs,
    bpm: Math.min(100 + index * 3, 146 + 30 * Math.sin(index / 6)),
  }));
  const track = distanceM && !requiresRouteConsent ? generateTrack(workout, distanceM) : [];
  return { distanceM, heartRates, track, requiresRouteConsent };
}

export function createFakeHealthStore(): Fake<HealthStore & FakeHealthControls> {
  const listeners = new Set<() => Promise<void>>();
  let state: FakeState = JSON.parse(getStorage()?.getItem(STORAGE_KEY) ?? 'null') ?? {
    isAllowed: true,
    workouts: [],
  };

  function updateState(update: Partial<FakeState>): void {
    state = { ...state, ...update };
    getStorage()?.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  const controls: FakeHealthControls = {
    setAllowed: (isAllowed) => updateState({ isAllowed }),
    addWorkout(fields) {
      const endMs = Date.now();
      const workout = { id: createId(), startMs: endMs - 40 * millisecondsInMinute, endMs };
      updateState({ workouts: [...state.workouts, { ...workout, ...fields }] });
    },
    async runBackgroundTask() {
      await Promise.all([...listeners].map((listener) => listener()));
    },
  };

  function deliverWorkout(workout: Parameters<typeof controls.addWorkout>[0]): Promise<void> {
    controls.addWorkout(workout);
    return controls.runBackgroundTask();
  }

  return {
    ...controls,
    name: 'Apple Health',
    source: 'healthkit',
    requestAccess: async () => true,
    // Stands in for the athlete turning access on there.
    openSettings: async () => controls.setAllowed(true),
    readSamples: async (timeRange) =>
      state.isAllowed ? generateSamples(timeRange) : { sleep: [], hrvMs: [], restingHr: [] },
    readWorkouts: async ({ startMs, endMs }) =>
      state.workouts.filter(
        (workout) => state.isAllowed && workout.startMs >= startMs && workout.startMs <= endMs,
      ),
    readWorkoutDetails: async (workout) => generateDetails(workout),
    requestRoute: async (workoutId) =>
      state.workouts
        .filter(({ id }) => id === workoutId)
        .flatMap((workout) => generateDetails({ ...workout, requiresRouteConsent: false }).track),
    subscribeToBackgroundRuns(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    disconnect: async () => listeners.clear(),
    panelActions: [
      { label: 'Health: revoke permission', run: () => controls.setAllowed(false) },
      { label: 'Health: restore permission', run: () => controls.setAllowed(true) },
      { label: 'Health: run the background task', run: controls.runBackgroundTask },
      {
        label: 'Health: a run with a route arrives',
        run: () => deliverWorkout({ activityType: 'running', distanceM: 7_400 }),
      },
      {
        label: 'Health: a martial arts workout arrives',
        run: () => deliverWorkout({ activityType: 'martialArts' }),
      },
    ],
  };
}
