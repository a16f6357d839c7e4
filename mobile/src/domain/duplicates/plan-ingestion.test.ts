import fc from 'fast-check';

import { buildSessionStart } from '@/domain/sessions/start-time';

import { buildSessionExercise, buildSet, buildTestSession, TODAY } from '../../../testing/builders';
import { planIngestion } from './plan-ingestion';

const START_MS = Date.parse(`${TODAY}T07:00:00Z`);
const ROUTE = { id: 'incoming', startAt: '', points: [] };

function buildRecorded(id, source, { offsetSec = 0, ...overrides } = {}) {
  const start = buildSessionStart(new Date(START_MS + offsetSec * 1000));
  return buildTestSession(TODAY, { id, source, ...start, ...overrides });
}

function buildLog(sessions = [], { deletedIds = [], routeIds = [], sharedIds = [] } = {}) {
  return {
    sessions,
    deletedIds: new Set(deletedIds),
    routeIds: new Set(routeIds),
    sharedIds: new Set(sharedIds),
  };
}

function planSessions(sessions, log = buildLog(), options = {}) {
  return planIngestion(
    sessions.map((session) => ({ session })),
    log,
    options,
  );
}

function listUpserts(plan, type = 'session') {
  return plan.changes.filter((change) => change.type === type && change.entity);
}

test('a new session and its route are stamped with the start time', async () => {
  const session = buildRecorded('incoming', 'health');
  const plan = await planIngestion([{ session, route: ROUTE }], buildLog());
  expect(plan.added).toEqual([session]);
  expect(plan.changes).toMatchObject([
    { type: 'session', timestampMs: START_MS },
    { type: 'route', timestampMs: START_MS },
  ]);
});

test.each([
  ['starts 5 minutes later', { offsetSec: 300 }, 1],
  ['starts 5 minutes earlier', { offsetSec: -300 }, 1],
  ['starts 301 seconds later', { offsetSec: 301 }, 0],
  ['is shorter by 10% of the longer duration', { durationMin: 54 }, 1],
  ['is shorter by more than 10%', { durationMin: 53 }, 0],
  ['has another discipline', { discipline: 'boxing' }, 0],
])('a session that %s', async (_name, overrides, expectedMergedCount) => {
  const log = buildLog([buildRecorded('stored', 'watch')]);
  const plan = await planSessions([buildRecorded('incoming', 'health', overrides)], log);
  expect(plan.merged).toHaveLength(expectedMergedCount);
  expect(plan.added).toHaveLength(1 - expectedMergedCount);
});

test('manual and voice sessions are never matched', async () => {
  const stored = ['manual', 'manual', 'voice'].map((source, index) =>
    buildRecorded(`stored-${index}`, source),
  );
  const plan = await planSessions([buildRecorded('incoming', 'watch')], buildLog(stored));
  expect(plan.changes).toMatchObject([{ id: 'incoming', entity: { mergedIds: [] } }]);
});

test.each([
  ['watch', 'csv_hevy'],
  ['csv_hevy', 'csv_strong'],
  ['csv_strong', 'csv_fitbod'],
  ['csv_fitbod', 'csv_garmin'],
  ['csv_garmin', 'csv_strava'],
  ['csv_strava', 'health'],
])('%s is kept over %s', async (keptSource, otherSource) => {
  const plan = await planSessions([
    buildRecorded('a', otherSource),
    buildRecorded('b', keptSource),
  ]);
  expect(plan.added).toMatchObject([{ id: 'b', mergedIds: ['a'] }]);
});

test('within one source the lowest id is kept', async () => {
  const plan = await planSessions([buildRecorded('b', 'health'), buildRecorded('a', 'health')]);
  expect(plan.added).toMatchObject([{ id: 'a' }]);
});

test('the kept session takes the empty fields and the notes of the other, with a new load', async () => {
  const exercises = [buildSessionExercise([buildSet()])];
  const hrZoneSec = [0, 0, 0, 600, 0];
  const plan = await planSessions([
    buildRecorded('a', 'watch', { notes: 'First', avgHr: 140 }),
    buildRecorded('b', 'health', { notes: 'Second', avgHr: 120, exercises, hrZoneSec }),
  ]);
  expect(plan.added).toMatchObject([
    { notes: 'First\n\nSecond', avgHr: 140, exercises, hrZoneSec, load: 480 },
  ]);
});

test('a replaced session passes on its route and loses its gym share', async () => {
  const log = buildLog([buildRecorded('stored', 'health')], {
    routeIds: ['stored'],
    sharedIds: ['stored'],
  });
  const plan = await planSessions([buildRecorded('incoming', 'csv_strava')], log);
  expect(plan.routeCopies).toMatchObject([{ sourceId: 'stored', targetId: 'incoming' }]);
  expect(plan.changes.filter(({ entity }) => !entity)).toMatchObject(
    ['session', 'route', 'sessionShare'].map((type) => ({ type, id: 'stored' })),
  );
});

test('the route of an incoming duplicate is stored under the kept id', async () => {
  const incoming = [{ session: buildRecorded('incoming', 'health'), route: ROUTE }];
  const plan = await planIngestion(incoming, buildLog([buildRecorded('stored', 'watch')]));
  expect(listUpserts(plan, 'route')).toMatchObject([{ id: 'stored' }]);
});

test('a duplicate that was never stored gets a tombstone', async () => {
  const log = buildLog([buildRecorded('stored', 'watch')]);
  const { changes } = await planSessions([buildRecorded('incoming', 'health')], log);
  expect(changes).toContainEqual(expect.objectContaining({ id: 'incoming', entity: null }));
});

test('a session that was merged before is already present, despite its tombstone', async () => {
  const stored = buildRecorded('stored', 'watch', { mergedIds: ['incoming'] });
  const log = buildLog([stored], { deletedIds: ['incoming'] });
  const plan = await planSessions([buildRecorded('incoming', 'health')], log, {
    restoresDeleted: true,
  });
  expect(plan).toMatchObject({ alreadyPresent: [{ id: 'incoming' }], changes: [] });
});

test('a deleted session stays deleted', async () => {
  const log = buildLog([], { deletedIds: ['incoming'] });
  const plan = await planSessions([buildRecorded('incoming', 'csv_hevy')], log);
  expect(plan).toMatchObject({ deletedBefore: [{ id: 'incoming' }], changes: [] });
});

test('a restored session is stamped with the current time', async () => {
  const log = buildLog([], { deletedIds: ['incoming'] });
  const plan = await planSessions([buildRecorded('incoming', 'csv_hevy')], log, {
    restoresDeleted: true,
  });
  expect(plan.changes).toMatchObject([{ id: 'incoming', timestampMs: undefined }]);
});

test('the kept sessions do not depend on input order, and a second run changes nothing', async () => {
  const fields = fc.record({
    source: fc.constantFrom('watch', 'csv_strava', 'health'),
    offsetSec: fc.integer({ min: 0, max: 1200 }),
    durationMin: fc.integer({ min: 50, max: 70 }),
  });
  const property = fc.asyncProperty(fc.array(fields, { maxLength: 12 }), async (items) => {
    const sessions = items.map(({ source, ...rest }, index) =>
      buildRecorded(`id-${index}`, source, rest),
    );
    const { added } = await planSessions(sessions);
    expect((await planSessions(sessions.toReversed())).added).toEqual(added);
    expect((await planSessions(sessions, buildLog(added))).changes).toEqual([]);
  });
  await fc.assert(property, { seed: 1 });
});
