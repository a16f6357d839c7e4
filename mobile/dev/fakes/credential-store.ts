import type { CredentialStore } from '@/services/credential-store';
import type { KeyValueBackend } from '@/storage/key-value-store';

export const CREDENTIALS_KEY = 'dev:credentials';

/** A browser has no keychain. */
export function createKeyValueCredentialStore(backend: KeyValueBackend): CredentialStore {
  return {
    read: async () => JSON.parse((await backend.multiGet([CREDENTIALS_KEY]))[0][1] ?? 'null'),
    write: (credentials) => backend.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    clear: () => backend.multiRemove([CREDENTIALS_KEY]),
  };
}
