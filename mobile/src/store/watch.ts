import { createSelector } from '@reduxjs/toolkit';

import { convertWatchSession, parseWatchSession } from '@/domain/watch/messages';

import { ingestSessions } from './ingestion';
import { defineLocalValue } from './local-values';
import { selectSessions } from './selectors';
import type { AppThunk } from './state';

export type WatchProblem = 'unreadable' | 'notStored';

/** Why the latest failed delivery was not acknowledged. It is reset when the watch resends. */
export const watchProblem = defineLocalValue<WatchProblem | null>('watchProblem', null);

export const selectLastWatchSession = createSelector([selectSessions], (sessions) =>
  sessions.findLast(({ source }) => source === 'watch'),
);

/** Acknowledges only a stored session, so the watch keeps every other one. */
export function receiveWatchSession(json: string): AppThunk {
  return async (dispatch, _getState, { credentials, services }) => {
    const watchSession = parseWatchSession(json);
    if (!watchSession) return dispatch(watchProblem.save('unreadable'));
    if (watchSession.accountId !== credentials.userId) return;
    try {
      await dispatch(ingestSessions([{ session: convertWatchSession(watchSession) }]));
    } catch {
      return dispatch(watchProblem.save('notStored'));
    }
    services.watchLink.acknowledgeSession(watchSession.id);
  };
}
