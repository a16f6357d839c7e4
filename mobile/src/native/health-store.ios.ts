import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  currentAppSource,
  type FilterForSamples,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type WorkoutRouteLocation,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthSample, TimeRange } from '@/domain/health/readings';
import type { WorkoutDetails } from '@/domain/health/workouts';
import type { TrackPoint } from '@/domain/routes/route';
import { type HealthStore, HealthStoreError } from '@/services/health-store';

import { subscribeToBackgroundRuns, unregisterHealthTask } from './health-task';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const AUTHORIZATION = {
  toRead: [
    SLEEP,
    HRV,
    RESTING_HEART_RATE,
    HEART_RATE,
    'HKWorkoutTypeIdentifier',
    'HKWorkoutRouteTypeIdentifier',
    'HKQuantityTypeIdentifierDistanceWalkingRunning',
    'HKQuantityTypeIdentifierDistanceCycling',
    'HKQuantityTypeIdentifierDistanceSwimming',
  ],
} as const;
const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];
const NO_LIMIT = 0;

async function assertReadable(): Promise<void> {
  if (!isHealthDataAvailable()) throw new HealthStoreError('unavailable');
  // The store is encrypted while the phone is locked.
  if (!(await isProtectedDataAvailableAsync())) throw new HealthStoreError('deferred');
  // A query before the prompt can crash. A phone restored from a backup has not shown it.
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  if (status === AuthorizationRequestStatus.shouldRequest) throw new HealthStoreError('denied');
}

function buildQuery({ startMs, endMs }: TimeRange): { limit: number; filter: FilterForSamples } {
  return {
    limit: NO_LIMIT,
    filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } },
  };
}

async function readQuantities(
  identifier: typeof HRV | typeof RESTING_HEART_RATE | typeof HEART_RATE,
  range: TimeRange,
): Promise<HealthSample[]> {
  const unit = identifier === HRV ? 'ms' : 'count/min';
  const samples = await queryQuantitySamples(identifier, { ...buildQuery(range), unit });
  // A resting heart rate sample spans most of a day, and may begin on the evening before.
  return samples.map(({ startDate, endDate, quantity }) => ({
    timestampMs: (startDate.getTime() + endDate.getTime()) / 2,
    value: quantity,
  }));
}

function convertLocation(location: WorkoutRouteLocation): TrackPoint {
  return {
    latitude: location.latitude,
    longitude: location.longitude,
    // Core Location marks an invalid altitude with a negative accuracy.
    elevationM: location.verticalAccuracy < 0 ? null : location.altitude,
    timestampMs: location.date.getTime(),
  };
}

async function readDistanceAndTrack(
  uuid: string,
): Promise<Pick<WorkoutDetails, 'distanceM' | 'track'>> {
  const proxy = (await queryWorkoutSamples({ limit: 1, filter: { uuid } })).at(0);
  if (!proxy) return { distanceM: null, track: [] };
  try {
    const routes = await proxy.getWorkoutRoutes();
    const track = routes
      .flatMap((route) => route.locations)
      .sort((first, second) => first.date.getTime() - second.date.getTime())
      .map(convertLocation);
    return { distanceM: proxy.totalDistance?.quantity ?? null, track };
  } finally {
    proxy.dispose();
  }
}

export const healthStore: HealthStore = {
  name: 'Apple Health',
  source: 'healthkit',
  subscribeToBackgroundRuns,
  // An app cannot withdraw its own HealthKit authorization.
  disconnect: unregisterHealthTask,
  openSettings: () => Linking.openURL('x-apple-health://'),
  requestAccess: async () => isHealthDataAvailable() && requestAuthorization(AUTHORIZATION),
  requestRoute: async (workoutId) => (await readDistanceAndTrack(workoutId)).track,

  async readSamples(range) {
    await assertReadable();
    const [sleepSamples, hrvMs, restingHr] = await Promise.all([
      queryCategorySamples(SLEEP, buildQuery(range)),
      readQuantities(HRV, range),
      readQuantities(RESTING_HEART_RATE, range),
    ]);
    const sleep = sleepSamples
      .filter(({ value }) => ASLEEP_VALUES.includes(value))
      .map(({ startDate, endDate }) => ({
        startMs: startDate.getTime(),
        endMs: endDate.getTime(),
      }));
    return { sleep, hrvMs, restingHr };
  },

  async readWorkouts(range) {
    await assertReadable();
    const ownBundleId = currentAppSource().bundleIdentifier;
    const samples = (await queryWorkoutSamples(buildQuery(range))).map((proxy) => {
      const { uuid, startDate, endDate, workoutActivityType, duration, sourceRevision } =
        proxy.toJSON();
      const { bundleIdentifier } = sourceRevision.source;
      proxy.dispose();
      const workout = {
        id: uuid,
        startMs: startDate.getTime(),
        endMs: endDate.getTime(),
        activityType: WorkoutActivityType[workoutActivityType] ?? 'other',
        activeSec: duration.quantity,
      };
      // The watch app's bundle id extends the phone's. Its sessions arrive through the watch link.
      return { workout, isOwn: `${bundleIdentifier}.`.startsWith(`${ownBundleId}.`) };
    });
    return samples.filter(({ isOwn }) => !isOwn).map(({ workout }) => workout);
  },

  async readWorkoutDetails(workout) {
    const heartRates = await readQuantities(HEART_RATE, workout);
    return {
      ...(await readDistanceAndTrack(workout.id)),
      heartRates: heartRates.map(({ timestampMs, value }) => ({ timestampMs, bpm: value })),
      requiresRouteConsent: false,
    };
  },
};
