import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from './state';

const selectQueue = (state: RootState): RootState['queue'] => state.queue;

export const selectFailedWrites = createSelector([selectQueue], (queue) =>
  queue.filter(({ error }) => error !== null),
);

export const selectPendingWrites = createSelector([selectQueue], (queue) =>
  queue.filter(({ error }) => error === null),
);

export const selectUnsyncedSessionIds = createSelector(
  [selectQueue],
  (queue) => new Set(queue.filter(({ type }) => type === 'session').map(({ id }) => id)),
);
