import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk, SyncState } from './state';

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  hasCompletedPull: false,
  lastSyncedAt: null,
  lastError: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncState: (state, action: PayloadAction<Partial<SyncState>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSyncState } = syncSlice.actions;

export function syncNow(): AppThunk {
  return (_dispatch, _getState, { requestSync }) => requestSync();
}
