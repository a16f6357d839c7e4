import { range } from 'es-toolkit';

import { addDays } from '@/domain/dates/local-date';
import { buildHealthReading } from '@/domain/readiness/health-day';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { RECORD_TYPES } from '@/domain/records/registry';
import { saveRecords } from '@/store/records';

import { createMemoryServices } from '../../../dev/in-memory/services';
import {
  buildSessionExercise,
  buildSet,
  buildTestSession,
  CREDENTIALS,
  NOW,
  TODAY,
} from '../../../testing/builders';
import { openAccount } from '../account';
import { exportData, exportDeletedCopy } from './export-data';

const ROUTE = {
  id: 'route-1',
  startAt: NOW.toISOString(),
  points: [
    [51.5, -0.12, 11, 0],
    [51.6, -0.13, null, 60],
  ],
};
const accounts = [];

const addUpdateTime = (entity) => ({ ...entity, updatedAt: NOW.toISOString() });

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(accounts.splice(0).map((account) => account.close()));
});

/** An account on a phone that cannot reach the server, so `changes` stay unsynced. */
async function createAccount(changes = []) {
  const services = createMemoryServices({ clock: { now: () => NOW } });
  const parts = [];
  services.fileSharing.shareFile = (_userId, file) => file.writeContent((text) => parts.push(text));
  const account = await openAccount(services, CREDENTIALS, () => undefined);
  accounts.push(account);
  await account.store.dispatch(saveRecords(changes));
  return { ...account, readFile: () => parts.join('') };
}

async function exportChanges(changes, onProgress = () => undefined) {
  const account = await createAccount(changes);
  await account.store.dispatch(exportData(onProgress));
  return JSON.parse(account.readFile());
}

test('an empty account gives a versioned file with an array for every record type', async () => {
  expect(await exportChanges([])).toEqual({
    format: 'roundbook-export',
    version: 1,
    exportedAt: NOW.toISOString(),
    appVersion: '1.0.0',
    account: { userId: CREDENTIALS.userId, email: CREDENTIALS.email },
    unsyncedWrites: [],
    gym: null,
    records: Object.fromEntries(RECORD_TYPES.map((type) => [type, []])),
    derived: { personalRecords: [], readiness: [] },
  });
});

test('sessions of several batches are all written, unchanged and in date order', async () => {
  const sessions = range(250).map((index) =>
    buildTestSession(addDays(TODAY, index - 249), { notes: '"Oss" \\ 柔術 🥋\n]}' }),
  );
  const file = await exportChanges(sessions.map((session) => buildUpsert('session', session)));
  expect(file.records.session).toEqual(sessions.map(addUpdateTime));
});

test('updatedAt is the time of the last change', async () => {
  const session = buildTestSession();
  const account = await createAccount([buildUpsert('session', session)]);
  account.services.clock.now = () => new Date('2027-01-09T08:30:00Z');
  await account.store.dispatch(
    saveRecords([buildUpsert('session', { ...session, notes: 'Edit' })]),
  );
  await account.store.dispatch(exportData(() => undefined));
  expect(JSON.parse(account.readFile()).records.session).toMatchObject([
    { updatedAt: '2027-01-09T08:30:00.000Z' },
  ]);
});

test('a route is written with its points', async () => {
  expect((await exportChanges([buildUpsert('route', ROUTE)])).records.route).toEqual([
    addUpdateTime(ROUTE),
  ]);
});

test('a route that is deleted during the export leaves valid JSON', async () => {
  const otherRoute = { ...ROUTE, id: 'route-2' };
  const account = await createAccount([
    buildUpsert('route', ROUTE),
    buildUpsert('route', otherRoute),
  ]);
  jest.spyOn(account.repository, 'readEntity').mockResolvedValueOnce(null);
  await account.store.dispatch(exportData(() => undefined));
  expect(JSON.parse(account.readFile()).records.route).toEqual([addUpdateTime(otherRoute)]);
});

test('unsynced writes are listed, deletions included', async () => {
  const session = buildTestSession();
  const file = await exportChanges([
    buildUpsert('session', session),
    buildDeletion('camp', 'camp-1'),
  ]);
  expect(file.unsyncedWrites).toEqual([
    { type: 'session', id: session.id, error: null },
    { type: 'camp', id: 'camp-1', error: null },
  ]);
});

test('personal records are derived from the sets', async () => {
  const exercises = [buildSessionExercise([buildSet()])];
  const session = buildTestSession(TODAY, { discipline: 'strength', exercises });
  const { derived } = await exportChanges([buildUpsert('session', session)]);
  expect(derived.personalRecords).toContainEqual({
    exerciseId: exercises[0].exerciseId,
    exerciseName: exercises[0].name,
    kind: 'e1rm',
    valueKg: 116.7,
    set: exercises[0].sets[0],
    previousSet: null,
    sessionId: session.id,
    achievedAt: session.startAt,
    localDate: TODAY,
  });
});

test('a readiness item has the documented fields', async () => {
  const reading = buildHealthReading({
    date: TODAY,
    metric: 'resting_hr',
    source: 'manual',
    value: 50,
  });
  const { derived } = await exportChanges([
    buildUpsert('session', buildTestSession(TODAY, { durationMin: 60, intensity: 5 })),
    buildUpsert('healthReading', reading),
    buildUpsert(
      'healthReading',
      buildHealthReading({ ...reading, metric: 'sleep_min', value: 240 }),
    ),
  ]);
  expect(derived.readiness).toEqual([
    {
      date: TODAY,
      score: 70,
      band: 'easy',
      isLoadOnly: false,
      components: [
        { name: 'sleep', points: 30, maxPoints: 60 },
        { name: 'load', points: 40, maxPoints: 40 },
      ],
      injuryPenalty: 0,
      cautions: ['shortSleep'],
      health: { sleepMin: 240, hrv: null, restingHr: { value: 50, baseline: null } },
      load: {
        acute: 300,
        chronic: 75,
        ratio: 1,
        calendarWeekLoad: 300,
        isCalibrating: true,
        isAbsenceDay: false,
      },
    },
  ]);
});

test('readiness covers each day since the first session', async () => {
  const { derived } = await exportChanges([buildUpsert('session', buildTestSession('2027-01-06'))]);
  expect(derived.readiness.map(({ date }) => date)).toEqual(['2027-01-06', '2027-01-07', TODAY]);
});

test('a slow export reports increasing progress up to 1', async () => {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
  const fractions = [];
  await exportChanges([buildUpsert('session', buildTestSession())], (fraction) =>
    fractions.push(fraction),
  );
  expect(fractions).toEqual([0.5, 1, 1]);
});

test('the copy of a deleted account is exported without a request', async () => {
  const account = await createAccount([buildUpsert('route', ROUTE)]);
  await account.close();
  const fetch = jest.spyOn(account.services, 'fetch');
  await exportDeletedCopy(account.services, CREDENTIALS, () => undefined);
  expect(JSON.parse(account.readFile()).records.route).toEqual([addUpdateTime(ROUTE)]);
  expect(fetch).not.toHaveBeenCalled();
});
