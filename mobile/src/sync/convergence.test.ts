import { groupBy, maxBy, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { ApiError } from '@/api/api-error';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { applyChanges } from '@/domain/records/collections';
import { RecordRepository } from '@/storage/record-repository';

import { createSqlJsFiles } from '../../dev/in-memory/sql-js-files';
import { createMemorySyncServer } from '../../testing/memory-sync-server';
import { SyncEngine } from './sync-engine';

const CLIENT_COUNT = 3;
const PAGE_SIZE = 2;

const editArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  name: fc.option(fc.string({ maxLength: 4 }), { freq: 4 }),
});
const operationArbitrary = fc.record({
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  kind: fc.constantFrom(
    'edit',
    'edit',
    'sync',
    'loseRequest',
    'losePushResponse',
    'loseSecondPage',
    'editDuringPush',
    'restart',
  ),
  edit: editArbitrary,
  // Zero gives equal timestamps on different clients.
  elapsedMs: fc.nat(2),
});
const clockSkewsArbitrary = fc.array(fc.constantFrom(0, 0, 3, -500, 86_400_000), {
  minLength: CLIENT_COUNT,
  maxLength: CLIENT_COUNT,
});

function failRequest() {
  throw new ApiError(null, { code: 'network' });
}

async function createClient(server) {
  const files = createSqlJsFiles();
  const client = {
    dispose: () => files.delete('client'),

    async restart() {
      client.repository = await RecordRepository.open(await files.open('client'));
      client.collections = await client.repository.readCollections();
      client.repository.onCommit = ({ changes }) => {
        client.collections = applyChanges(client.collections, changes);
      };
    },

    edit({ id, name }, nowMs) {
      const change =
        name === null ? buildDeletion('partner', id) : buildUpsert('partner', { id, name });
      return client.repository.writeChanges([change], nowMs);
    },

    sync: (faults = {}) =>
      new SyncEngine(client.repository, { ...server, ...faults }).run().catch((error) => {
        if (!(error instanceof ApiError)) throw error;
      }),
  };
  await client.restart();
  return client;
}

function runOperation(client, server, { kind, edit }, nowMs) {
  let requestCount = 0;
  const operations = {
    edit: () => client.edit(edit, nowMs),
    restart: client.restart,
    sync: client.sync,
    loseRequest: () => client.sync({ push: failRequest, pull: failRequest }),
    losePushResponse: () => client.sync({ push: (batch) => server.push(batch).then(failRequest) }),
    loseSecondPage: () =>
      client.sync({ pull: (cursor) => (requestCount++ ? failRequest() : server.pull(cursor)) }),
    editDuringPush: () =>
      client.sync({
        async push(batch) {
          if (requestCount++ === 0) await client.edit(edit, nowMs);
          return server.push(batch);
        },
      }),
  };
  return operations[kind]();
}

test('three clients converge on the accepted write with the latest updatedAt', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 10, maxLength: 60 }),
    clockSkewsArbitrary,
    async (operations, clockSkewsMs) => {
      const server = createMemorySyncServer(PAGE_SIZE);
      const clients = await Promise.all(range(CLIENT_COUNT).map(() => createClient(server)));
      let nowMs = 1_000;
      for (const operation of operations) {
        const { clientIndex, elapsedMs } = operation;
        nowMs += elapsedMs;
        await runOperation(
          clients[clientIndex],
          server,
          operation,
          nowMs + clockSkewsMs[clientIndex],
        );
      }
      for (const client of [...clients, ...clients]) await client.sync();

      const expected = Object.values(groupBy(server.acceptedWrites, (write) => write.id))
        .map((writes) => maxBy(writes, (write) => write.updatedAt).entity)
        .filter((entity) => entity !== null);
      for (const { repository, collections, dispose } of clients) {
        expect(sortBy(collections.partner, ['id'])).toEqual(sortBy(expected, ['id']));
        expect(await repository.readCollections()).toEqual(collections);
        expect(await repository.readQueue()).toEqual([]);
        await dispose();
      }
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 150 });
});
