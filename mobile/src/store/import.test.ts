import { gzipSync, strToU8 } from 'fflate';

import { openAccount } from '@/account/account';
import { deriveExerciseId } from '@/domain/exercises/custom-exercise';
import { suggestAnswers } from '@/domain/import/answers';
import { loadCsvFile } from '@/domain/import/import-file';
import { buildDeletion } from '@/domain/records/changes';

import { createMemoryServices } from '../../dev/in-memory/services';
import { CREDENTIALS, NOW } from '../../testing/builders';
import { buildGpx, buildPickedFile, EXPORTS } from '../../testing/import-files';
import { importedExerciseMatches, loadRoutes, saveImport, saveRoutes } from './import';
import { saveRecords } from './records';
import { updateSyncState } from './sync';

const ROUTE_FILES = [
  buildPickedFile(gzipSync(strToU8(buildGpx())), '71.gpx.gz'),
  buildPickedFile(buildGpx(), '73.gpx'),
];

let account;

beforeEach(async () => {
  account = await openAccount(
    createMemoryServices({ clock: { now: () => NOW } }),
    CREDENTIALS,
    jest.fn(),
  );
  account.store.dispatch(updateSyncState({ hasCompletedPull: true, isOnline: false }));
});

afterEach(() => account.close());

function getRecords() {
  return account.store.getState().records;
}

async function importLines(lines, { routeFiles = [], onProgress = jest.fn(), ...answers } = {}) {
  const file = await loadCsvFile(buildPickedFile(lines));
  const { routes } = await account.store.dispatch(loadRoutes(routeFiles, file, [], jest.fn()));
  const allAnswers = { ...suggestAnswers(file, file.facts, 'metric'), ...answers };
  return account.store.dispatch(saveImport(file, allAnswers, routes, onProgress));
}

function listRoutedSessionNames() {
  const { session, route } = getRecords();
  return session
    .filter(({ id }) => route.some((candidate) => candidate.id === id))
    .map(({ routineName }) => routineName);
}

test('stores sessions with their custom exercises', async () => {
  await importLines(EXPORTS.strong);
  expect(getRecords()).toMatchObject({
    session: { length: 2 },
    exercise: [{ name: 'Sandbag Toss' }],
  });
});

test('remembers a matched exercise name, and creates no custom exercise for it', async () => {
  const exerciseMatches = { [deriveExerciseId('Sandbag Toss')]: 'sandbag-shouldering' };
  await importLines(EXPORTS.strong, { exerciseMatches });
  expect(getRecords().exercise).toEqual([]);
  expect(getRecords().session[1].exercises[1].exerciseId).toBe('sandbag-shouldering');
  expect(importedExerciseMatches.select(account.store.getState())).toEqual(exerciseMatches);
});

test('stores nothing when the write fails midway', async () => {
  function failWrite() {
    throw new Error('disk full');
  }
  await expect(importLines(EXPORTS.strong, { onProgress: failWrite })).rejects.toThrow('disk full');
  expect(getRecords()).toMatchObject({ session: [], exercise: [] });
});

test('adds only the new sessions of a longer export', async () => {
  await importLines(EXPORTS.strava.slice(0, 3));
  expect(await importLines(EXPORTS.strava)).toMatchObject({
    addedCount: 1,
    skippedRanges: [{ firstRowNumber: 2, lastRowNumber: 3, reason: 'Already in your log' }],
  });
});

test.each([
  [false, 0],
  [true, 1],
])(
  'with restoresDeleted %s, a deleted session is added %d times',
  async (restoresDeleted, count) => {
    await importLines(EXPORTS.hevy);
    await account.store.dispatch(
      saveRecords([buildDeletion('session', getRecords().session[0].id)]),
    );
    await importLines(EXPORTS.hevy, { restoresDeleted });
    expect(getRecords().session).toHaveLength(count);
  },
);

describe('routes', () => {
  test('attach by Filename when picked with the CSV', async () => {
    await importLines(EXPORTS.strava, { routeFiles: ROUTE_FILES });
    expect(listRoutedSessionNames()).toEqual(['Night run', 'Ridge']);
  });

  test('attach to sessions that an earlier import stored', async () => {
    await importLines(EXPORTS.strava);
    await importLines(EXPORTS.strava, { routeFiles: ROUTE_FILES });
    expect(listRoutedSessionNames()).toEqual(['Night run', 'Ridge']);
  });

  test('attach when picked later without the CSV', async () => {
    await importLines(EXPORTS.strava);
    const { routes } = await account.store.dispatch(loadRoutes(ROUTE_FILES, null, [], jest.fn()));
    await account.store.dispatch(saveRoutes(routes, jest.fn()));
    expect(listRoutedSessionNames()).toEqual(['Night run', 'Ridge']);
  });

  test.each([
    ['71.gpx.gz', gzipSync(strToU8(buildGpx())).subarray(0, 30), /damaged/],
    ['73.gpx', 'broken', /isn't a complete GPX file/],
    ['72.fit.gz', 'FIT', /Only \.gpx/],
    ['99.gpx', buildGpx(), /No Strava session/],
  ])('report why %s gives no route', async (name, content, reason) => {
    await importLines(EXPORTS.strava);
    const files = [buildPickedFile(content, name)];
    expect(await account.store.dispatch(loadRoutes(files, null, [], jest.fn()))).toEqual({
      routes: [],
      skippedFiles: [{ fileName: name, reason: expect.stringMatching(reason) }],
    });
  });
});
