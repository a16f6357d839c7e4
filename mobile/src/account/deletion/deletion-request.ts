import { ApiError, getErrorCode } from '@/api/api-error';

import type { Account } from '../account';
import type { LocalAccounts } from '../local-accounts';

/** How long the server may still be working on a request that timed out on the phone. */
const REQUEST_SETTLE_MS = 120_000;

/** Resolves once the server has confirmed the deletion. Clears nothing on the phone. */
export async function requestDeletion(
  account: Account,
  localAccounts: LocalAccounts,
): Promise<void> {
  if (!account.store.getState().sync.isOnline) {
    throw new ApiError(null, { code: 'network', message: 'sync.isOnline is false' });
  }
  await localAccounts.setStatus(account.credentials, 'deletionRequested');
  try {
    await account.api.send((client) => client.DELETE('/account'));
  } catch (error) {
    if (getErrorCode(error) === 'account_deleted') return;
    // If only the response was lost, this run gets `account_deleted`.
    void account.requestSync();
    throw error;
  }
}

/**
 * Withdraws a request once a later sync proves that it failed. Otherwise a deletion on another
 * phone, months later, would count as its confirmation and erase this phone without asking.
 */
export function startDeletionRequestExpiry(
  { credentials, store }: Account,
  localAccounts: LocalAccounts,
): () => void {
  let previousSyncedAt = store.getState().sync.lastSyncedAt;

  async function withdrawFailedRequest(syncedAtMs: number): Promise<void> {
    const entry = await localAccounts.findById(credentials.userId);
    if (entry?.status !== 'deletionRequested') return;
    if (syncedAtMs - entry.updatedAtMs < REQUEST_SETTLE_MS) return;
    await localAccounts.setStatus(credentials, 'active');
  }

  return store.subscribe(() => {
    const { lastSyncedAt } = store.getState().sync;
    if (lastSyncedAt === null || lastSyncedAt === previousSyncedAt) return;
    previousSyncedAt = lastSyncedAt;
    // The next sync tries again.
    withdrawFailedRequest(Date.parse(lastSyncedAt)).catch(() => undefined);
  });
}
