import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthStore } from './health-store';

jest.mock('./health-task', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual(
    '../../../node_modules/@kingstinct/react-native-healthkit/lib/commonjs/generated/healthkit.generated',
  ),
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  currentAppSource: () => ({ bundleIdentifier: 'app.roundbook' }),
  getRequestStatusForAuthorization: jest.fn(async () => 2),
  isHealthDataAvailable: jest.fn(() => true),
  isProtectedDataAvailableAsync: jest.fn(async () => true),
  queryCategorySamples: jest.fn(async () => []),
  queryQuantitySamples: jest.fn(async () => []),
  queryWorkoutSamples: jest.fn(async () => []),
}));

const RANGE = { startMs: 0, endMs: 3_600_000 };
const DATES = { startDate: new Date(RANGE.startMs), endDate: new Date(RANGE.endMs) };

function buildProxy(bundleIdentifier, overrides = {}) {
  const sample = {
    ...DATES,
    uuid: bundleIdentifier,
    workoutActivityType: 28,
    duration: { unit: 's', quantity: 3000 },
    sourceRevision: { source: { bundleIdentifier } },
  };
  return { ...sample, toJSON: () => sample, dispose: jest.fn(), ...overrides };
}

beforeEach(() => jest.clearAllMocks());

test('time in bed and awake is not sleep', async () => {
  HealthKit.queryCategorySamples.mockResolvedValueOnce(
    [0, 1, 2, 3, 4, 5].map((value) => ({ ...DATES, startDate: new Date(value), value })),
  );
  const { sleep } = await healthStore.readSamples(RANGE);
  expect(sleep.map(({ startMs }) => startMs)).toEqual([1, 3, 4, 5]);
});

test('quantities are queried in explicit units and without a limit', async () => {
  await healthStore.readSamples(RANGE);
  expect(HealthKit.queryQuantitySamples.mock.calls).toMatchObject([
    ['HKQuantityTypeIdentifierHeartRateVariabilitySDNN', { unit: 'ms', limit: 0 }],
    ['HKQuantityTypeIdentifierRestingHeartRate', { unit: 'count/min', filter: { date: DATES } }],
  ]);
});

test.each([
  ['isHealthDataAvailable', false, 'unavailable'],
  ['isProtectedDataAvailableAsync', false, 'deferred'],
  ['getRequestStatusForAuthorization', 1, 'denied'],
])('when %s gives %s, the read rejects as %s without a query', async (name, value, code) => {
  HealthKit[name].mockReturnValueOnce(value);
  await expect(healthStore.readSamples(RANGE)).rejects.toMatchObject({ code });
  expect(HealthKit.queryCategorySamples).not.toHaveBeenCalled();
});

test("the watch app's workouts are excluded, and every proxy is disposed", async () => {
  const proxies = ['com.apple.health', 'app.roundbook.watch'].map((id) => buildProxy(id));
  HealthKit.queryWorkoutSamples.mockResolvedValueOnce(proxies);
  expect(await healthStore.readWorkouts(RANGE)).toEqual([
    { ...RANGE, id: 'com.apple.health', activityType: 'martialArts', activeSec: 3000 },
  ]);
  expect(proxies.map(({ dispose }) => dispose.mock.calls.length)).toEqual([1, 1]);
});

test('details join the routes in time order and drop an invalid altitude', async () => {
  const buildLocation = (timestampMs, verticalAccuracy) => ({
    latitude: 51,
    longitude: 0,
    altitude: 20,
    verticalAccuracy,
    date: new Date(timestampMs),
  });
  const routes = [{ locations: [buildLocation(2, -1)] }, { locations: [buildLocation(1, 3)] }];
  HealthKit.queryWorkoutSamples.mockResolvedValueOnce([
    buildProxy('id', { totalDistance: { quantity: 5000 }, getWorkoutRoutes: async () => routes }),
  ]);
  HealthKit.queryQuantitySamples.mockResolvedValueOnce([{ ...DATES, quantity: 150 }]);
  expect(await healthStore.readWorkoutDetails({ ...RANGE, id: 'id' })).toMatchObject({
    distanceM: 5000,
    heartRates: [{ bpm: 150 }],
    track: [
      { timestampMs: 1, elevationM: 20 },
      { timestampMs: 2, elevationM: null },
    ],
  });
});
