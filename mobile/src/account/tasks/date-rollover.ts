import { endOfDay } from 'date-fns/endOfDay';

import { getLocalDate } from '@/domain/dates/local-date';
import { subscribeToForeground } from '@/services/foreground';
import { setToday } from '@/store/today';

import type { AccountTask } from '../account';

/** Keeps `today` current at midnight, and on foreground because timers stop in the background. */
export const startDateRollover: AccountTask = ({ services, store }) => {
  let timeout: ReturnType<typeof setTimeout>;

  function updateToday(): void {
    const now = services.clock.now();
    store.dispatch(setToday(getLocalDate(now)));
    clearTimeout(timeout);
    timeout = setTimeout(updateToday, endOfDay(now).getTime() + 1 - now.getTime());
  }

  updateToday();
  const unsubscribe = subscribeToForeground(updateToday);
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
};
