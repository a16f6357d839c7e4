import type { Services } from '@/services/services';

import { createKeyValueCredentialStore } from '../fakes/credential-store';
import { createDeviceFakes } from '../fakes/device-fakes';
import { createMemoryKeyValueBackend } from './key-value-backend';
import { createSqlJsFiles } from './sql-js-files';

/** An offline phone in memory, for Jest and the benchmarks. */
export function createMemoryServices(overrides: Partial<Services> = {}): Services {
  const keyValueBackend = createMemoryKeyValueBackend();
  return {
    apiUrl: 'http://localhost',
    appVersion: '1.0.0',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    clock: { now: () => new Date() },
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => undefined;
      },
    },
    credentialStore: createKeyValueCredentialStore(keyValueBackend),
    databaseFiles: createSqlJsFiles(),
    keyValueBackend,
    filePicker: { pickFiles: async () => [] },
    fileSharing: {
      shareFile: async (_userId, file) => file.writeContent(() => undefined),
      deleteSharedFiles: async () => undefined,
    },
    haptics: { play: () => undefined },
    RouteMap: () => null,
    ...createDeviceFakes(),
    ...overrides,
  };
}
