import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildHealthReading } from '@/domain/readiness/health-day';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { HealthStoreError } from '@/services/health-store';
import { healthAccess } from '@/store/health-access';
import { requestHealthAccess, selectHealthStatus, syncHealth } from '@/store/health-sync';
import { saveRecords } from '@/store/records';

import { createFakeHealthStore } from '../../../dev/fakes/health-store';
import { buildProfile, NOW, TODAY } from '../../../testing/builders';
import { createSignedInServices } from '../../../testing/render-app';
import { AccountManager } from '../account-manager';

const RUN = {
  activityType: 'running',
  startMs: NOW.getTime() - 7_200_000,
  endMs: NOW.getTime() - 5_400_000,
  distanceM: 5000,
};

let healthStore;
let manager;

beforeEach(() => {
  healthStore = createFakeHealthStore();
});

afterEach(() => manager.signOut());

/** Resolves after the first health run. */
async function openStore(options = {}) {
  const localValues = { healthAccess: 'granted' };
  manager = new AccountManager(
    await createSignedInServices({ healthStore, localValues, ...options }),
  );
  await manager.restore();
  const { store } = manager.getState().account;
  await store.dispatch(syncHealth());
  return store;
}

test('the first run backfills 28 days, and the next reads only the last days', async () => {
  const readWorkouts = jest.spyOn(healthStore, 'readWorkouts');
  const store = await openStore();
  expect(store.getState().records.healthReading[0].date).toBe('2026-12-11');
  expect(readWorkouts.mock.lastCall[0].startMs).toBe(Date.parse('2027-01-05'));
});

test('nothing is read until access has been requested', async () => {
  const readSamples = jest.spyOn(healthStore, 'readSamples');
  await openStore({ localValues: { healthAccess: 'skipped' } });
  expect(readSamples).not.toHaveBeenCalled();
});

test('returning to the foreground starts a run', async () => {
  AppState.addEventListener.mockClear();
  const store = await openStore();
  healthStore.addWorkout(RUN);
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  await waitFor(() => expect(store.getState().records.session).toHaveLength(1), {
    timeout: 30_000,
  });
});

test('a missing reading does not erase the stored one', async () => {
  const reading = buildHealthReading({
    date: TODAY,
    metric: 'sleep_min',
    source: 'healthkit',
    value: 1,
  });
  const restingHr = [{ timestampMs: NOW.getTime(), value: 50 }];
  healthStore.readSamples = async () => ({ sleep: [], hrvMs: [], restingHr });
  const store = await openStore({ changes: [buildUpsert('healthReading', reading)] });
  expect(store.getState().records.healthReading).toContainEqual(reading);
});

test.each([
  ['denied', new HealthStoreError('denied'), /Check access/, 'denied'],
  ['deferred', new HealthStoreError('deferred'), /when you open Roundbook/, 'granted'],
  ['unavailable', new HealthStoreError('unavailable'), /isn't available/, 'granted'],
  ['unknown', new Error('Native failure'), /Couldn't finish/, 'granted'],
])(
  'a read error (%s) is stored in the status',
  async (_name, error, expectedMessage, expectedAccess) => {
    healthStore.readSamples = () => Promise.reject(error);
    const state = (await openStore()).getState();
    expect(selectHealthStatus(state).lastError).toMatch(expectedMessage);
    expect(healthAccess.select(state)).toBe(expectedAccess);
  },
);

test('readings that become readable after a partial denial are backfilled', async () => {
  healthStore.addWorkout(RUN);
  const readSamples = jest
    .spyOn(healthStore, 'readSamples')
    .mockResolvedValue({ sleep: [], hrvMs: [], restingHr: [] });
  const store = await openStore();
  readSamples.mockRestore();
  await healthStore.runBackgroundTask();
  expect(store.getState().records.healthReading[0].date).toBe('2026-12-11');
});

test('an empty Health Connect is not a denial', async () => {
  healthStore.source = 'health_connect';
  healthStore.setAllowed(false);
  expect(selectHealthStatus((await openStore()).getState()).lastError).toBeNull();
});

test('a failed permission prompt counts as denied', async () => {
  const store = await openStore({ localValues: {} });
  healthStore.requestAccess = () => Promise.reject(new HealthStoreError('unavailable'));
  healthStore.readSamples = healthStore.requestAccess;
  await store.dispatch(requestHealthAccess());
  expect(healthAccess.select(store.getState())).toBe('denied');
});

test('a deleted workout does not return', async () => {
  healthStore.addWorkout(RUN);
  const store = await openStore();
  await store.dispatch(
    saveRecords([buildDeletion('session', store.getState().records.session[0].id)]),
  );
  await healthStore.runBackgroundTask();
  expect(store.getState().records.session).toEqual([]);
});

test('a removed route does not return', async () => {
  healthStore.addWorkout(RUN);
  const store = await openStore();
  await store.dispatch(saveRecords([buildDeletion('route', store.getState().records.route[0].id)]));
  await healthStore.runBackgroundTask();
  expect(store.getState().records.route).toEqual([]);
});

test('a workout whose details fail is stored, and completed by the next run', async () => {
  healthStore.addWorkout(RUN);
  const details = jest.spyOn(healthStore, 'readWorkoutDetails').mockRejectedValue(new Error());
  const store = await openStore();
  expect(store.getState().records.session).toMatchObject([{ distanceM: null }]);
  details.mockRestore();
  await healthStore.runBackgroundTask();
  expect(store.getState().records).toMatchObject({ session: [{ distanceM: 5000 }], route: [{}] });
});

test('setting a max heart rate gives an earlier workout its zones', async () => {
  const offsetMs = 20 * 86_400_000;
  healthStore.addWorkout({ ...RUN, startMs: RUN.startMs - offsetMs, endMs: RUN.endMs - offsetMs });
  const store = await openStore();
  await store.dispatch(saveRecords([buildUpsert('profile', buildProfile({ maxHr: 190 }))]));
  await store.dispatch(syncHealth());
  expect(store.getState().records.session[0].hrZoneSec).toHaveLength(5);
});

test('a run that is reading at sign-out stores nothing', async () => {
  const store = await openStore();
  const stateBefore = store.getState();
  healthStore.readWorkouts = async () => {
    await manager.signOut();
    return [{ ...RUN, id: 'late' }];
  };
  await healthStore.runBackgroundTask();
  expect(store.getState().records).toBe(stateBefore.records);
});
