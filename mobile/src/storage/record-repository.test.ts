import { buildDeletion, buildUpsert } from '@/domain/records/changes';

import { createSqlJsFiles } from '../../dev/in-memory/sql-js-files';
import { buildTestSession } from '../../testing/builders';
import { migrateDatabase } from './migrations';
import { RecordRepository } from './record-repository';

const session = buildTestSession('2027-01-07', { notes: `'); DROP TABLE records; -- "🥋"` });
const upsert = buildUpsert('session', session);
let database;
let repository;

beforeEach(async () => {
  database = await createSqlJsFiles().open('test');
  repository = await RecordRepository.open(database);
});

const readPending = () => repository.readPendingVersions(500, Infinity);

test('a write is stored with its queue entry, and survives reopening', async () => {
  await repository.writeChanges([upsert], 100);
  const reopened = await RecordRepository.open(database);
  expect((await reopened.readCollections()).session).toEqual([session]);
  expect(await reopened.readQueue()).toEqual([{ type: 'session', id: session.id, error: null }]);
});

test('a failure while queueing stores nothing and notifies nobody', async () => {
  repository.onCommit = jest.fn();
  await database.execAsync(
    "CREATE TRIGGER fail BEFORE INSERT ON write_queue BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await expect(repository.writeChanges([upsert], 100)).rejects.toThrow('disk full');
  expect((await repository.readCollections()).session).toEqual([]);
  expect(repository.onCommit).not.toHaveBeenCalled();
});

test('an edit is stamped after its previous version when the clock is behind', async () => {
  await repository.applyPulledPage([{ ...upsert, updatedAt: 5_000 }], 1, true);
  await repository.writeChanges([buildDeletion('session', session.id)], 100);
  expect(await readPending()).toMatchObject([{ updatedAt: 5_001, entity: null }]);
});

test('an ingested record is stamped with its own time', async () => {
  await repository.writeChanges([buildUpsert('session', session, 42)], 100);
  expect(await readPending()).toMatchObject([{ updatedAt: 42 }]);
});

test('an edit made during a push stays queued', async () => {
  await repository.writeChanges([upsert], 100);
  const sent = await readPending();
  await repository.writeChanges([upsert], 200);
  await repository.acknowledgeWrites(sent, []);
  expect(await readPending()).toMatchObject([{ updatedAt: 200 }]);
});

test('a pulled change does not replace a newer failed write', async () => {
  await repository.writeChanges([upsert], 200);
  await repository.recordFailedWrites([{ key: (await readPending())[0], error: 'Invalid' }]);
  await repository.applyPulledPage([{ ...upsert, entity: null, updatedAt: 100 }], 1, true);
  expect(await repository.readEntity('session', session.id)).toEqual(session);
});

test('a newer pulled change replaces the record and its queued write', async () => {
  await repository.writeChanges([upsert], 100);
  await repository.applyPulledPage([{ ...upsert, entity: null, updatedAt: 200 }], 1, true);
  expect(await repository.readDeletedIds('session')).toEqual([session.id]);
  expect(await repository.readQueue()).toEqual([]);
});

test('a batch stops at the byte limit but always holds one write', async () => {
  await repository.writeChanges([upsert, buildUpsert('session', buildTestSession())], 100);
  expect(await repository.readPendingVersions(500, 10)).toMatchObject([{ id: session.id }]);
});

test('a route is listed by id and read on demand', async () => {
  const route = { id: session.id, startAt: session.startAt, points: [[1, 2, null, 0]] };
  await repository.writeChanges([buildUpsert('route', route)], 100);
  expect((await repository.readCollections()).route).toEqual([{ id: session.id }]);
  expect(await repository.readEntity('route', session.id)).toEqual(route);
});

describe('migrations', () => {
  const FIRST = 'CREATE TABLE items (name TEXT); INSERT INTO items VALUES (1);';
  const SECOND = 'ALTER TABLE items ADD size INTEGER DEFAULT 2;';

  beforeEach(async () => {
    database = await createSqlJsFiles().open('test');
    await migrateDatabase(database, [FIRST]);
  });

  test('only the missing ones run, and data is kept', async () => {
    await migrateDatabase(database, [FIRST, SECOND]);
    expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([{ name: '1', size: 2 }]);
  });

  test('a failed one leaves the database at its version', async () => {
    await expect(migrateDatabase(database, [FIRST, SECOND, 'INVALID;'])).rejects.toThrow();
    expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([{ name: '1' }]);
  });

  test('a database from a newer app is refused', async () => {
    await expect(migrateDatabase(database, [])).rejects.toThrow('exceeds supported version');
  });
});
