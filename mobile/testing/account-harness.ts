import { getDatabaseName } from '@/account/account';
import { AccountManager } from '@/account/account-manager';
import { buildUpsert } from '@/domain/records/changes';
import { saveRecords } from '@/store/records';

import { createMemoryServices } from '../dev/in-memory/services';
import { buildTestSession, CREDENTIALS, NOW } from './builders';

const managers = [];

afterEach(async () => {
  jest.useRealTimers();
  await Promise.all(managers.splice(0).map((manager) => manager.signOut()));
});

export function buildErrorResponse(status, code) {
  return Response.json({ code, message: code }, { status });
}

/** Follows the server's contract for sync, sign-out and deletion. `handleDelete` is replaceable. */
function createFakeServer() {
  const server = {
    isDeleted: false,
    isReachable: true,
    async handleDelete() {
      server.isDeleted = true;
      return new Response(null, { status: 204 });
    },
    async fetch(request) {
      if (!server.isReachable) throw new TypeError('Network request failed');
      const isDefaultToken = request.headers.get('Authorization') === `Bearer ${CREDENTIALS.token}`;
      if (server.isDeleted && isDefaultToken) return buildErrorResponse(401, 'account_deleted');
      if (request.method === 'DELETE') return server.handleDelete(request);
      return Response.json({ results: [], changes: [], cursor: 0, hasMore: false });
    },
  };
  return server;
}

/** Starts the app on `services`. Reusing them is a restart. */
export async function launchManager(services) {
  const manager = new AccountManager(services);
  managers.push(manager);
  await manager.restore();
  return manager;
}

/** A signed-in phone with one synced session and one draft. */
export async function createSignedInPhone({ isOnline = true } = {}) {
  const server = createFakeServer();
  const services = createMemoryServices({
    fetch: server.fetch,
    clock: { now: () => NOW },
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return () => undefined;
      },
    },
  });
  const manager = await launchManager(services);
  await manager.signIn(CREDENTIALS);
  const { account } = manager.getState();
  await account.store.dispatch(saveRecords([buildUpsert('session', buildTestSession())]));
  await account.keyValueStore.write('draft:injury:new', { notes: 'Left knee' });
  await account.requestSync();
  return { server, services, manager, account };
}

export async function inspectStorage(services, userId = CREDENTIALS.userId) {
  const keys = await services.keyValueBackend.getAllKeys();
  return {
    hasDatabase: services.databaseFiles.databases.has(getDatabaseName(userId)),
    hasKeys: keys.some((key) => key.includes(userId)),
    hasToken: (await services.credentialStore.read())?.userId === userId,
  };
}

export function waitForState(manager, predicate) {
  return new Promise((resolve) => {
    const checkState = () => predicate(manager.getState()) && resolve(manager.getState());
    manager.subscribe(checkState);
    checkState();
  });
}
