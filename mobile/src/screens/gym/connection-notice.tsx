import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';

import type { GymRefresh } from './use-gym-refresh';

export function ConnectionNotice({ status }: { status: GymRefresh }): ReactElement | null {
  if (!status.isOnline) {
    return (
      <Notice
        tone="info"
        icon={WifiOff}
        title="You're offline"
        message="This is what was last loaded. It updates when you reconnect."
      />
    );
  }
  if (!status.errorMessage) return null;
  return (
    <Notice
      title="This may be out of date"
      message={status.errorMessage}
      action={{ label: 'Try again', onPress: status.refresh }}
    />
  );
}
