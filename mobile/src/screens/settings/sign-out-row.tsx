import { type ReactElement, useState } from 'react';

import { useAccountManager } from '@/account/account-manager-context';
import { Dialog } from '@/components/feedback/dialog';
import { useShowToast } from '@/components/feedback/toast-context';
import { Row } from '@/components/layout/row';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectUnsyncedWrites } from '@/store/queue';

const SIGN_OUT_ERROR = "Couldn't finish signing out. Reopen the app and sign out again.";

function describeKeptData(unsyncedCount: number): string {
  if (unsyncedCount === 0) return 'Your log stays on this phone for your next sign-in.';
  const changes = formatCount(unsyncedCount, 'unsynced change');
  return `This phone keeps your log and ${changes}, to upload at your next sign-in.`;
}

export function SignOutRow(): ReactElement {
  const manager = useAccountManager();
  const showToast = useShowToast();
  const unsyncedCount = useAppSelector(selectUnsyncedWrites).length;
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    setIsConfirming(false);
    manager.signOut().catch(() => showToast({ message: SIGN_OUT_ERROR, isError: true }));
  }

  return (
    <>
      <Row
        title="Sign out"
        subtitle="Unsynced changes are kept for your next sign-in."
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title="Sign out?"
        message={describeKeptData(unsyncedCount)}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
