import { range } from 'es-toolkit';

import { ApiError } from '@/api/api-error';
import { buildUpsert } from '@/domain/records/changes';
import { RecordRepository } from '@/storage/record-repository';

import { createSqlJsFiles } from '../../dev/in-memory/sql-js-files';
import { createMemorySyncServer } from '../../testing/memory-sync-server';
import { SyncEngine } from './sync-engine';

let server;
let repository;

beforeEach(async () => {
  server = createMemorySyncServer();
  repository = await RecordRepository.open(await createSqlJsFiles().open('test'));
  await repository.writeChanges(
    range(8).map((index) => buildUpsert('partner', { id: String(index), name: 'Ana' })),
    100,
  );
});

/** An engine whose server fails every batch that holds record "2". */
function createFailingEngine(buildError) {
  return new SyncEngine(repository, {
    ...server,
    async push(batch) {
      const index = batch.findIndex(({ id }) => id === '2');
      if (index >= 0) throw buildError(index);
      return server.push(batch);
    },
  });
}

function buildValidationError(index) {
  const path = ['writes', index, 'partner', 'data', 'rankSystem'];
  return new ApiError(422, { issues: [{ path, message: 'Too long' }] });
}

test('a 422 marks the named write as failed and sends the rest', async () => {
  await createFailingEngine(buildValidationError).run();
  expect(await repository.readQueue()).toEqual([
    { type: 'partner', id: '2', error: 'Rank system: Too long' },
  ]);
  expect(server.listVersions()).toHaveLength(7);
});

test('a failed write is sent again only after a retry', async () => {
  await createFailingEngine(buildValidationError).run();
  await new SyncEngine(repository, server).run();
  expect(server.listVersions()).toHaveLength(7);
  await repository.retryWrite({ type: 'partner', id: '2' });
  await new SyncEngine(repository, server).run();
  expect(server.listVersions()).toHaveLength(8);
});

test('a 413 halves the batch until the oversized write is isolated', async () => {
  await createFailingEngine(() => new ApiError(413, {})).run();
  expect(await repository.readQueue()).toEqual([
    { type: 'partner', id: '2', error: 'Too large to upload' },
  ]);
});

test.each([
  ['a timeout', new ApiError(null, { code: 'timeout' })],
  ['a repeated 500', new ApiError(500, {})],
])('a write that causes %s stays pending and does not block the queue', async (_name, error) => {
  const engine = createFailingEngine(() => error);
  for (let attempt = 0; attempt < 15; attempt++) await expect(engine.run()).rejects.toBe(error);
  expect(await repository.readQueue()).toEqual([{ type: 'partner', id: '2', error: null }]);
});

test.each([401, 429, 503])('a %i leaves the whole queue pending', async (status) => {
  await expect(createFailingEngine(() => new ApiError(status, {})).run()).rejects.toMatchObject({
    status,
  });
  expect((await repository.readQueue()).map(({ error }) => error)).toEqual(Array(8).fill(null));
});

test('a pull that times out is retried with smaller pages until it completes', async () => {
  const engine = new SyncEngine(repository, {
    ...server,
    async pull(cursor, limit) {
      if (limit > 50) throw new ApiError(null, { code: 'timeout' });
      return server.pull(cursor);
    },
  });
  await expect(engine.run()).rejects.toMatchObject({ code: 'timeout' });
  await expect(engine.run()).rejects.toMatchObject({ code: 'timeout' });
  await engine.run();
  expect(await repository.readSyncState()).toEqual({ cursor: 8, hasCompletedPull: true });
});
