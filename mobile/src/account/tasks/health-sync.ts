import { subscribeToForeground } from '@/services/foreground';
import { selectCanSyncHealth, stopHealthSync, syncHealth } from '@/store/health-sync';
import { selectMaxHr } from '@/store/heart-rate';

import type { AccountTask } from '../account';

/**
 * Reads the health store as soon as it may, on foreground and in the background, and again when
 * the max heart rate changes, which gives recent workouts their missing zones.
 */
export const startHealthSync: AccountTask = ({ services, store, requestSync }) => {
  let unsubscribeBackground: (() => void) | undefined;
  let previousMaxHr: number | null | undefined;

  async function runInBackground(): Promise<void> {
    await store.dispatch(syncHealth());
    await requestSync();
  }

  function handleStateChange(): void {
    const maxHr = selectMaxHr(store.getState());
    if (maxHr === previousMaxHr || !selectCanSyncHealth(store.getState())) return;
    previousMaxHr = maxHr;
    unsubscribeBackground ??= services.healthStore.subscribeToBackgroundRuns(runInBackground);
    void store.dispatch(syncHealth());
  }

  const unsubscribeStore = store.subscribe(handleStateChange);
  const unsubscribeForeground = subscribeToForeground(() => store.dispatch(syncHealth()));
  handleStateChange();
  return () => {
    unsubscribeStore();
    unsubscribeForeground();
    unsubscribeBackground?.();
    store.dispatch(stopHealthSync());
  };
};
