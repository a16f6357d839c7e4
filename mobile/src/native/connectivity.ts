import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/connectivity';

// The default reachability check polls a third-party address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
