import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { LoadingState } from '@/components/feedback/loading-state';

import type { GymRefresh } from './use-gym-refresh';

interface UnloadedStateProps {
  /** What has no cached copy, such as "the feed". */
  subject: string;
  status: GymRefresh;
}

export function UnloadedState({ subject, status }: UnloadedStateProps): ReactElement {
  if (!status.isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title="Gyms need a connection"
        message={`Reconnect to load ${subject}.`}
      />
    );
  }
  if (!status.errorMessage) return <LoadingState title={`Loading ${subject}`} />;
  return (
    <EmptyState
      icon={WifiOff}
      title={`Couldn't load ${subject}`}
      message={status.errorMessage}
      action={{ label: 'Try again', onPress: status.refresh }}
    />
  );
}
