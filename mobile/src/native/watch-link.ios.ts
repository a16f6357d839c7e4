import { Settings } from 'react-native';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { WatchLink, WatchStatus } from '@/services/watch-link';

/** In UserDefaults, because an interrupted deletion is finished after a relaunch. */
const LINKED_ACCOUNT_KEY = 'watchAccountId';

async function readStatus(): Promise<WatchStatus> {
  if (!(await getIsPaired())) return 'notPaired';
  if (!(await getIsWatchAppInstalled())) return 'notInstalled';
  return (await getReachability()) ? 'reachable' : 'installed';
}

// Messages hold JSON strings, because a property list cannot hold null.
export const watchLink: WatchLink = {
  subscribeToStatus(listener) {
    let isSubscribed = true;
    async function reportStatus(): Promise<void> {
      const status = await readStatus();
      if (isSubscribed) listener(status);
    }
    const unsubscribeFunctions = [
      watchEvents.addListener('paired', reportStatus),
      watchEvents.addListener('installed', reportStatus),
      watchEvents.addListener('reachability', reportStatus),
    ];
    void reportStatus();
    return () => {
      isSubscribed = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  },

  subscribeToSessions: (listener) =>
    watchEvents.addListener('user-info', (transfers) => {
      for (const { session } of transfers) if (typeof session === 'string') listener(session);
    }),

  sendContext(context) {
    Settings.set({ [LINKED_ACCOUNT_KEY]: context.accountId });
    // The system delivers only a changed context, and each delivery makes the watch resend.
    updateApplicationContext({ context: JSON.stringify(context), sentAtMs: Date.now() });
  },

  acknowledgeSession: (sessionId) => transferUserInfo({ acknowledgedSessionId: sessionId }),

  async clear() {
    const linkedAccountId: unknown = Settings.get(LINKED_ACCOUNT_KEY);
    if (!linkedAccountId) return;
    // A transfer is queued until the watch receives it. The next account would replace a context.
    transferUserInfo({ deletedAccountId: linkedAccountId });
    updateApplicationContext({ sentAtMs: Date.now() });
    Settings.set({ [LINKED_ACCOUNT_KEY]: '' });
  },
};
