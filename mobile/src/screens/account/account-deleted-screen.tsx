import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useAccountManager } from '@/account/account-manager-context';
import type { ErasureStatus } from '@/account/account-state';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { LoadingState } from '@/components/feedback/loading-state';
import { Notice } from '@/components/feedback/notice';
import { StandaloneSheet } from '@/screens/shell/standalone-sheet';

const TITLE = 'Delete account';

export function AccountDeletedScreen({ erasure }: { erasure: ErasureStatus }): ReactElement {
  const manager = useAccountManager();
  const returnToSignIn = (): void => manager.acknowledgeDeletion();

  if (erasure === 'running') {
    return (
      <StandaloneSheet title={TITLE}>
        <LoadingState title="Clearing this phone" message="The server has erased your account." />
      </StandaloneSheet>
    );
  }
  if (erasure === 'failed') {
    const footer = (
      <>
        <Button label="Try again" onPress={() => manager.retryErasure()} />
        <Button label="Finish later" variant="secondary" onPress={returnToSignIn} />
      </>
    );
    return (
      <StandaloneSheet title={TITLE} footer={footer}>
        <EmptyState
          icon={TriangleAlert}
          title="Couldn't finish clearing this phone"
          message="The server has erased your account. Try again now, or Roundbook will finish the next time it opens."
        />
      </StandaloneSheet>
    );
  }
  return (
    <StandaloneSheet title={TITLE} footer={<Button label="Done" onPress={returnToSignIn} />}>
      <EmptyState
        icon={Check}
        title="Your account is deleted"
        message="Your log is gone from the server and from this phone. Health and your watch are unlinked."
      />
      {/* An iOS app cannot withdraw its own Health permission. */}
      {manager.services.healthStore.source === 'healthkit' ? (
        <Notice
          tone="info"
          icon={HeartPulse}
          title="Withdraw Health access"
          message="In iPhone Settings, open Privacy & Security, Health, Roundbook, and tap Turn Off All."
        />
      ) : null}
    </StandaloneSheet>
  );
}
