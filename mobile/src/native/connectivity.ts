import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/connectivity';
import { subscribeToForeground } from '@/services/foreground';

// The default reachability check polls a third-party address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    const unsubscribeState = NetInfo.addEventListener((state) =>
      listener(state.isConnected !== false),
    );
    // iOS reports no change in the background, and a stale offline state would block sync.
    const unsubscribeForeground = subscribeToForeground(() => void NetInfo.refresh());
    return () => {
      unsubscribeState();
      unsubscribeForeground();
    };
  },
};
