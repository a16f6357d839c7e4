import type { Services } from '@/services/services';
import { KeyValueStore } from '@/storage/key-value-store';

import { getDatabaseName } from '../account';
import type { AccountIdentity, LocalAccounts } from '../local-accounts';

/** The token and the device links belong to the signed-in account, which may be another one. */
async function unlinkDevice(services: Services, userId: string): Promise<void> {
  const credentials = await services.credentialStore.read();
  if (credentials && credentials.userId !== userId) return;
  await awaitAll([
    services.credentialStore.clear(),
    services.healthStore.disconnect(),
    services.watchLink.clear(),
    services.timerAlerts.cancelAll(),
  ]);
}

/** Unlike `Promise.all`, rejects only after every promise has settled. */
async function awaitAll(promises: Promise<void>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/**
 * Clears a closed account from the phone, and resolves to whether every step succeeded.
 * Each step is idempotent, and the `erasing` status stays until the last one has finished.
 */
export async function eraseAccountData(
  services: Services,
  localAccounts: LocalAccounts,
  identity: AccountIdentity,
): Promise<boolean> {
  const { userId } = identity;
  // A full disk rejects this write, and must not prevent the steps that free space.
  await localAccounts.setStatus(identity, 'erasing').catch(() => undefined);
  try {
    await awaitAll([
      unlinkDevice(services, userId),
      services.databaseFiles.delete(getDatabaseName(userId)),
      new KeyValueStore(services.keyValueBackend, userId).clear(),
      services.fileSharing.deleteSharedFiles(userId),
    ]);
    await localAccounts.remove(userId);
    return true;
  } catch {
    return false;
  }
}
