import { subscribeToForeground } from '@/services/foreground';
import { updateSyncState } from '@/store/sync';

import type { AccountTask } from '../account';

/** Syncs at the start, on reconnect and on foreground. */
export const startSyncTriggers: AccountTask = ({ services, store, requestSync }) => {
  const unsubscribeConnectivity = services.connectivity.subscribe((isOnline) => {
    store.dispatch(updateSyncState({ isOnline }));
    void requestSync();
  });
  const unsubscribeForeground = subscribeToForeground(requestSync);
  return () => {
    unsubscribeConnectivity();
    unsubscribeForeground();
  };
};
