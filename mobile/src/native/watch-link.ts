import type { WatchLink } from '@/services/watch-link';

export const watchLink: WatchLink = {};
