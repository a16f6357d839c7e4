import { Settings } from 'react-native';

import type { Shortcuts } from '@/services/shortcuts';

import { subscribeToNotificationLinks } from './notification-links';

/** The UserDefaults key that modules/app-intents writes. An intent may run before JavaScript. */
const PENDING_LINK_KEY = 'pendingShortcutLink';

export const shortcuts: Shortcuts = {
  subscribe(listener) {
    function consumePendingLink(): void {
      const link: unknown = Settings.get(PENDING_LINK_KEY);
      if (typeof link !== 'string' || link === '') return;
      Settings.set({ [PENDING_LINK_KEY]: '' });
      listener(link);
    }
    const watchId = Settings.watchKeys(PENDING_LINK_KEY, consumePendingLink);
    const unsubscribeNotifications = subscribeToNotificationLinks(listener);
    consumePendingLink();
    return () => {
      Settings.clearWatch(watchId);
      unsubscribeNotifications();
    };
  },
};
