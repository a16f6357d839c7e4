import { useEffect, useRef, useState } from 'react';

import { describeApiError } from '@/api/describe-error';
import { selectGym } from '@/store/gym-cache';
import { refreshGym } from '@/store/gym-refresh';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/selectors';
import { SyncScheduler } from '@/sync/sync-scheduler';

export interface GymRefresh {
  isOnline: boolean;
  /** Why the last refresh failed, in the athlete's words. */
  errorMessage: string | null;
  refresh: () => Promise<void>;
}

/** Refreshes the gym on opening, on reconnecting and for a new membership. Retries a failure. */
export function useGymRefresh(): GymRefresh {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const membershipId = useAppSelector((state) => selectGym(state)?.membership.id);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const schedulerRef = useRef<SyncScheduler>(null);

  useEffect(() => {
    if (!isOnline) return;
    const scheduler = new SyncScheduler(async () => {
      try {
        await dispatch(refreshGym());
        setErrorMessage(null);
      } catch (error) {
        setErrorMessage(describeApiError(error));
        throw error;
      }
    });
    schedulerRef.current = scheduler;
    void scheduler.requestRun();
    return () => scheduler.stop();
  }, [dispatch, isOnline, membershipId]);

  return { isOnline, errorMessage, refresh: async () => schedulerRef.current?.requestRun() };
}
