import type { ApiClient } from '@/api/api-client';
import type { Services } from '@/services/services';
import type { KeyValueStore } from '@/storage/key-value-store';
import type { RecordRepository } from '@/storage/record-repository';
import type { Credentials } from '@/types/records';

/** The dependencies of one signed-in account. Thunks receive it as their third argument. */
export interface AccountContext {
  credentials: Credentials;
  services: Services;
  api: ApiClient;
  repository: RecordRepository;
  keyValueStore: KeyValueStore;
  /** Resolves when the sync run has ended, successfully or not. */
  requestSync: () => Promise<void>;
}
