import type { WatchLink } from '@/services/watch-link';

import type { Fake } from './fake';

export function createFakeWatchLink(): Fake<WatchLink> {
  return { panelActions: [] };
}
