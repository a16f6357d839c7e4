import { ingestSessions } from '@/store/ingestion';
import { selectSessions } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

import type { AccountTask } from '../account';

/** Merges duplicates that two phones ingested separately, after each completed sync run. */
export const startDuplicateMatching: AccountTask = ({ store }) => {
  let previousSync = store.getState().sync;
  let matchedSessions: readonly TrainingSession[] | null = null;

  return store.subscribe(() => {
    const { sync } = store.getState();
    // During a pull, a session may be present before its route or its tombstone.
    const hasRunCompleted = previousSync.isSyncing && !sync.isSyncing && sync.lastError === null;
    previousSync = sync;
    const sessions = selectSessions(store.getState());
    if (!hasRunCompleted || sessions === matchedSessions) return;
    matchedSessions = sessions;
    store.dispatch(ingestSessions([])).catch(() => {
      // The next sync run retries.
      matchedSessions = null;
    });
  });
};
