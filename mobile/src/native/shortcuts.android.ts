import type { Shortcuts } from '@/services/shortcuts';

import { subscribeToNotificationLinks } from './notification-links';

/** Android's shortcuts are VIEW intents, which the router receives as URLs. */
export const shortcuts: Shortcuts = { subscribe: subscribeToNotificationLinks };
