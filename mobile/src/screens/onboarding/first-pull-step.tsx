import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useAccountManager } from '@/account/account-manager-context';
import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { EmptyState } from '@/components/feedback/empty-state';
import { LoadingState } from '@/components/feedback/loading-state';
import { formatCount } from '@/domain/text/numbers';
import { StandaloneSheet } from '@/screens/shell/standalone-sheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';
import { syncNow } from '@/store/sync';

const OFFLINE_MESSAGE = 'This phone needs a connection once, to fetch your log.';

export function FirstPullStep(): ReactElement {
  const manager = useAccountManager();
  const dispatch = useAppDispatch();
  const { isOnline, isSyncing, lastError } = useAppSelector((state) => state.sync);
  const sessionCount = useAppSelector((state) => selectSessions(state).length);
  const error = isOnline ? lastError : OFFLINE_MESSAGE;
  const footer = (
    <ButtonRow>
      <Button label="Sign out" variant="secondary" onPress={() => manager.signOut()} />
      <Button label="Try again" isBusy={isSyncing} onPress={() => dispatch(syncNow())} />
    </ButtonRow>
  );
  return (
    <StandaloneSheet title="Roundbook" testID="first-pull" footer={error ? footer : undefined}>
      {error ? (
        <EmptyState icon={CloudOff} title="Couldn't fetch your log" message={error} />
      ) : (
        <LoadingState
          title="Fetching your log"
          message={sessionCount > 0 ? `${formatCount(sessionCount, 'session')} so far` : undefined}
        />
      )}
    </StandaloneSheet>
  );
}
