import { createApiClient } from '@/api/api-client';
import type { ApiError } from '@/api/api-error';
import { describeApiError } from '@/api/describe-error';
import { getLocalDate } from '@/domain/dates/local-date';
import type { Services } from '@/services/services';
import { type KeyValueBackend, KeyValueStore } from '@/storage/key-value-store';
import { RecordRepository } from '@/storage/record-repository';
import type { AccountContext } from '@/store/account-context';
import { applyCommit } from '@/store/records';
import type { RootState } from '@/store/state';
import { type AppStore, createAccountStore } from '@/store/store';
import { syncSlice, updateSyncState } from '@/store/sync';
import { SyncEngine } from '@/sync/sync-engine';
import { SyncScheduler } from '@/sync/sync-scheduler';
import { createSyncTransport } from '@/sync/sync-transport';
import type { Credentials } from '@/types/records';

export interface Account extends AccountContext {
  store: AppStore;
  /** Stops sync and closes the database. Stored data stays. */
  close(): Promise<void>;
}

/** Work that runs while an account is open. Returns the function that stops it. */
export type AccountTask = (account: Account) => () => void;

export function getDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}

async function readInitialState(context: AccountContext): Promise<RootState> {
  const { repository, keyValueStore, services } = context;
  const [records, queue, { hasCompletedPull }, localValues] = await Promise.all([
    repository.readCollections(),
    repository.readQueue(),
    repository.readSyncState(),
    keyValueStore.readAll(),
  ]);
  const sync = { ...syncSlice.getInitialState(), hasCompletedPull };
  return { records, queue, sync, localValues, today: getLocalDate(services.clock.now()) };
}

async function runSync(engine: SyncEngine, store: AppStore, services: Services): Promise<void> {
  if (!store.getState().sync.isOnline) return;
  store.dispatch(updateSyncState({ isSyncing: true }));
  try {
    await engine.run();
    const lastSyncedAt = services.clock.now().toISOString();
    store.dispatch(
      updateSyncState({ isSyncing: false, hasCompletedPull: true, lastSyncedAt, lastError: null }),
    );
  } catch (error) {
    store.dispatch(updateSyncState({ isSyncing: false, lastError: describeApiError(error) }));
    throw error;
  }
}

/** Drops writes once `isClosed`, so work still in flight cannot recreate an erased key. */
function guardBackend(backend: KeyValueBackend, isClosed: () => boolean): KeyValueBackend {
  return {
    getAllKeys: () => backend.getAllKeys(),
    multiGet: (keys) => backend.multiGet(keys),
    multiRemove: (keys) => backend.multiRemove(keys),
    setItem: async (key, value) => (isClosed() ? undefined : backend.setItem(key, value)),
  };
}

export async function openAccount(
  services: Services,
  credentials: Credentials,
  onUnauthorized: (error: ApiError) => void,
): Promise<Account> {
  const { userId, token } = credentials;
  const database = await services.databaseFiles.open(getDatabaseName(userId));
  const repository = await RecordRepository.open(database);
  const { apiUrl: baseUrl, fetch } = services;
  const api = createApiClient({ baseUrl, fetch, token, onUnauthorized });
  const engine = new SyncEngine(repository, createSyncTransport(api));
  const scheduler = new SyncScheduler(() => runSync(engine, store, services));
  let isClosed = false;
  const keyValueBackend = guardBackend(services.keyValueBackend, () => isClosed);
  const context: AccountContext = {
    credentials,
    services,
    api,
    repository,
    keyValueStore: new KeyValueStore(keyValueBackend, userId),
    requestSync: () => scheduler.requestRun(),
  };
  const store = createAccountStore(context, await readInitialState(context));
  repository.onCommit = (commit) => {
    store.dispatch(applyCommit(commit));
    if (commit.origin === 'local') void scheduler.requestRun();
  };
  return {
    ...context,
    store,
    close() {
      scheduler.stop();
      return repository.close().finally(() => (isClosed = true));
    },
  };
}
