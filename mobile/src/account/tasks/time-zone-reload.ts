import { reloadAppAsync } from 'expo';

import { getUtcOffsetMin } from '@/domain/dates/local-date';
import { getPhoneTimeZone, getZoneOffsetMin } from '@/domain/dates/time-zones';
import { subscribeToForeground } from '@/services/foreground';

import type { AccountTask } from '../account';

/**
 * Hermes caches the UTC offset of `Date` and React Native never resets it, so after a flight new
 * sessions would get the old zone's date and time. `Intl` follows the system, and a reload gives
 * `Date` a new cache. Drafts and the write queue survive it as they do a restart.
 */
export const startTimeZoneReload: AccountTask = ({ services }) => {
  const initialTimeZone = getPhoneTimeZone();
  return subscribeToForeground(() => {
    const timeZone = getPhoneTimeZone();
    // Offsets that disagree within one zone would still disagree after a reload.
    if (timeZone === initialTimeZone) return;
    const now = services.clock.now();
    if (getZoneOffsetMin(now, timeZone) !== getUtcOffsetMin(now)) {
      void reloadAppAsync('The time zone changed');
    }
  });
};
