import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from './state';

const selectQueue = (state: RootState): RootState['queue'] => state.queue;

/** Every health run queues its SyncStatus, which the athlete does not count as a change. */
export const selectUnsyncedWrites = createSelector([selectQueue], (queue) =>
  queue.filter(({ type }) => type !== 'syncStatus'),
);

export const selectFailedWrites = createSelector([selectUnsyncedWrites], (queue) =>
  queue.filter(({ error }) => error !== null),
);

export const selectPendingWrites = createSelector([selectUnsyncedWrites], (queue) =>
  queue.filter(({ error }) => error === null),
);

export const selectUnsyncedSessionIds = createSelector(
  [selectQueue],
  (queue) => new Set(queue.filter(({ type }) => type === 'session').map(({ id }) => id)),
);
