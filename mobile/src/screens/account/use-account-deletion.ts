import { useState } from 'react';

import { useAccountManager } from '@/account/account-manager-context';
import { ApiError } from '@/api/api-error';
import { useShowToast } from '@/components/feedback/toast-context';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/selectors';

import { type DeletionErrorText, describeDeletionError } from './describe-deletion-error';

const EXPIRED_MESSAGE = 'Nothing was deleted. Sign in again to delete your account.';

interface AccountDeletion {
  isDeleting: boolean;
  /** A request was sent and failed, so the server may have deleted the account. */
  isUnconfirmed: boolean;
  error: DeletionErrorText | null;
  deleteAccount: () => Promise<void>;
}

/** On success the account gate replaces the screen, so only a failure is reported. */
export function useAccountDeletion(): AccountDeletion {
  const manager = useAccountManager();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const isOnline = useAppSelector(selectIsOnline);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  async function deleteAccount(): Promise<void> {
    setIsDeleting(true);
    setFailure(null);
    try {
      await manager.deleteAccount();
    } catch (cause) {
      manager.services.haptics.play('error');
      // A 401 returns to sign-in, where only a toast is still visible.
      const isExpired = cause instanceof ApiError && cause.status === 401;
      if (isExpired) showToast({ message: EXPIRED_MESSAGE, isError: true });
      else setFailure({ cause });
      if (isOnline && cause instanceof ApiError) setIsUnconfirmed(true);
      setIsDeleting(false);
    }
  }

  const error = failure && describeDeletionError(failure.cause, isUnconfirmed);
  return { isDeleting, isUnconfirmed, error, deleteAccount };
}
