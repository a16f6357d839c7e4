import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { healthStore } from './health-store';
import { unregisterHealthTask } from './health-task';

jest.mock('./health-task', () => ({ unregisterHealthTask: jest.fn() }));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  aggregateRecord: async () => ({ DISTANCE: { inMeters: 5000 } }),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(async () => 3),
  initialize: async () => true,
  openHealthConnectSettings: jest.fn(),
  readRecord: jest.fn(),
  readRecords: jest.fn(),
  requestExerciseRoute: jest.fn(),
  requestPermission: jest.fn(),
  revokeAllPermissions: jest.fn(),
}));

const RANGE = { startMs: 0, endMs: 3_600_000 };
const formatTime = (timestampMs) => new Date(timestampMs).toISOString();
const TIMES = { startTime: formatTime(RANGE.startMs), endTime: formatTime(RANGE.endMs) };

function grantTypes(...recordTypes) {
  HealthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

beforeEach(() => jest.clearAllMocks());

test('sleep is the asleep stages, or a whole session without stages', async () => {
  grantTypes('SleepSession');
  const stages = [1, 2, 3, 4, 5, 6, 7].map((stage) => ({
    ...TIMES,
    startTime: formatTime(stage),
    stage,
  }));
  const records = [
    { ...TIMES, stages },
    { ...TIMES, stages: [] },
  ];
  HealthConnect.readRecords.mockResolvedValue({ records });
  const { sleep } = await healthStore.readSamples(RANGE);
  expect(sleep.map(({ startMs }) => startMs)).toEqual([2, 4, 5, 6, 0]);
});

test('all pages of a granted type are read, and no other type', async () => {
  grantTypes('RestingHeartRate');
  HealthConnect.readRecords.mockImplementation(async (_type, { pageToken }) => ({
    records: [{ time: TIMES.startTime, beatsPerMinute: pageToken ? 52 : 50 }],
    pageToken: pageToken ? '' : 'next',
  }));
  expect(await healthStore.readSamples(RANGE)).toMatchObject({
    sleep: [],
    restingHr: [{ value: 50 }, { value: 52 }],
  });
});

test('a read with every permission revoked rejects as denied', async () => {
  grantTypes('BackgroundAccessPermission');
  await expect(healthStore.readSamples(RANGE)).rejects.toMatchObject({ code: 'denied' });
});

test('a permission error for a granted type rejects as deferred', async () => {
  grantTypes('SleepSession');
  HealthConnect.readRecords.mockRejectedValue({ code: 'PERMISSION_ERROR' });
  await expect(healthStore.readSamples(RANGE)).rejects.toMatchObject({ code: 'deferred' });
});

test('a read without Health Connect rejects as unavailable', async () => {
  HealthConnect.getSdkStatus.mockResolvedValueOnce(1);
  await expect(healthStore.readSamples(RANGE)).rejects.toMatchObject({ code: 'unavailable' });
});

test('the settings open in Health Connect', async () => {
  await healthStore.openSettings();
  expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalled();
});

test('the settings of a missing Health Connect open its store page instead', async () => {
  HealthConnect.getSdkStatus.mockResolvedValueOnce(2);
  await healthStore.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('market://'));
  expect(HealthConnect.openHealthConnectSettings).not.toHaveBeenCalled();
});

test('the settings reject as unavailable on a phone that cannot run Health Connect', async () => {
  HealthConnect.getSdkStatus.mockResolvedValueOnce(1);
  await expect(healthStore.openSettings()).rejects.toMatchObject({ code: 'unavailable' });
});

test('a refused prompt resolves to false', async () => {
  grantTypes();
  expect(await healthStore.requestAccess()).toBe(false);
});

test('a workout has its type name and time zone offset', async () => {
  grantTypes('ExerciseSession');
  const record = {
    exerciseType: 44,
    metadata: { id: 'id' },
    startZoneOffset: { totalSeconds: -10_800 },
  };
  HealthConnect.readRecords.mockResolvedValue({ records: [{ ...TIMES, ...record }] });
  expect(await healthStore.readWorkouts(RANGE)).toMatchObject([
    { ...RANGE, id: 'id', activityType: 'MARTIAL_ARTS', utcOffsetMin: -180 },
  ]);
});

test('details report a route that needs consent', async () => {
  grantTypes('ExerciseSession', 'Distance', 'HeartRate');
  const samples = [{ time: TIMES.startTime, beatsPerMinute: 150 }];
  HealthConnect.readRecords.mockResolvedValue({ records: [{ ...TIMES, samples }] });
  HealthConnect.readRecord.mockResolvedValue({
    exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] },
  });
  expect(await healthStore.readWorkoutDetails({ ...RANGE, id: 'id' })).toEqual({
    distanceM: 5000,
    heartRates: [{ timestampMs: 0, bpm: 150 }],
    track: [],
    requiresRouteConsent: true,
  });
});

test('heart rate includes a series that began before the workout', async () => {
  grantTypes('HeartRate');
  const startTime = formatTime(-600_000);
  const samples = [startTime, TIMES.startTime].map((time) => ({ time, beatsPerMinute: 150 }));
  HealthConnect.readRecords.mockImplementation(async (_type, { timeRangeFilter }) => ({
    records: timeRangeFilter.startTime <= startTime ? [{ startTime, samples }] : [],
  }));
  HealthConnect.readRecord.mockResolvedValue({});
  const { heartRates } = await healthStore.readWorkoutDetails({ ...RANGE, id: 'id' });
  expect(heartRates).toEqual([{ timestampMs: 0, bpm: 150 }]);
});

test('a requested route takes its altitude from inMeters, where 0 means none', async () => {
  HealthConnect.requestExerciseRoute.mockResolvedValue(
    [31, 0].map((inMeters) => ({ time: TIMES.startTime, altitude: { inMeters } })),
  );
  const track = await healthStore.requestRoute('id');
  expect(track.map(({ elevationM }) => elevationM)).toEqual([31, null]);
});

test('disconnecting stops the task and revokes the permissions', async () => {
  await healthStore.disconnect();
  expect(unregisterHealthTask).toHaveBeenCalled();
  expect(HealthConnect.revokeAllPermissions).toHaveBeenCalled();
});
