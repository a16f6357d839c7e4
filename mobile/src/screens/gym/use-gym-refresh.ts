import { useCallback, useEffect, useState } from 'react';

import { describeApiError } from '@/api/describe-error';
import { gymCache } from '@/store/gym-cache';
import { refreshGym } from '@/store/gym-refresh';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectIsOnline } from '@/store/selectors';

export interface GymRefresh {
  isOnline: boolean;
  /** Why the last refresh failed, in the athlete's words. */
  errorMessage: string | null;
  refresh: () => Promise<void>;
}

/** Refreshes the gym when the screen opens and when the phone comes back online. */
export function useGymRefresh(): GymRefresh {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);
  const cachedResponse = useAppSelector(gymCache.select);
  const [failure, setFailure] = useState<{ message: string; cachedResponse: unknown }>();

  const refresh = useCallback(
    () =>
      dispatch(refreshGym()).then(
        () => setFailure(undefined),
        (error) =>
          setFailure({
            message: describeApiError(error),
            cachedResponse: gymCache.select(store.getState()),
          }),
      ),
    [dispatch, store],
  );
  useEffect(() => {
    if (isOnline) void refresh();
  }, [isOnline, refresh]);

  // A newer response, such as one from a background retry, supersedes the failure.
  const isFailureCurrent = failure !== undefined && failure.cachedResponse === cachedResponse;
  return { isOnline, errorMessage: isFailureCurrent ? failure.message : null, refresh };
}
