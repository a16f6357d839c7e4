import { isAutomatic } from '@/domain/duplicates/match';
import { ingestSessions } from '@/store/ingestion';
import { selectSessions } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

import type { AccountTask } from '../account';

/** Merges duplicates that two phones ingested separately, after each completed sync run. */
export const startDuplicateMatching: AccountTask = ({ store }) => {
  let previousSync = store.getState().sync;
  // An edit or a pull replaces the session's object, which makes it unmatched again.
  let matchedSessions = new Set<TrainingSession>();

  return store.subscribe(() => {
    const { sync } = store.getState();
    // During a pull, a session may be present before its route or its tombstone.
    const hasRunCompleted = previousSync.isSyncing && !sync.isSyncing && sync.lastError === null;
    previousSync = sync;
    if (!hasRunCompleted) return;
    const sessions = selectSessions(store.getState()).filter(isAutomatic);
    if (sessions.every((session) => matchedSessions.has(session))) return;
    matchedSessions = new Set(sessions);
    store.dispatch(ingestSessions([])).catch(() => {
      // The next sync run retries.
      matchedSessions.clear();
    });
  });
};
