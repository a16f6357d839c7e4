import * as SecureStore from 'expo-secure-store';

import type { CredentialStore } from '@/services/credential-store';

const KEY = 'credentials';
// The health task runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialStore: CredentialStore = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null'),
  write: (credentials) => SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
