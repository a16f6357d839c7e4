import { noop } from 'es-toolkit';

import type { WatchLink } from '@/services/watch-link';

/** There is no Wear OS app. */
export const watchLink: WatchLink = {
  subscribeToStatus(listener) {
    listener('unsupported');
    return noop;
  },
  subscribeToSessions: () => noop,
  sendContext: noop,
  acknowledgeSession: noop,
  clear: () => Promise.resolve(),
};
