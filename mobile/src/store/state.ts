import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import type { Collections } from '@/domain/records/collections';
import type { QueueEntry } from '@/storage/queue-table';

import type { AccountContext } from './account-context';

export interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Onboarding and ingestion wait for this, so they never overwrite another phone's records. */
  hasCompletedPull: boolean;
  lastSyncedAt: string | null;
  /** Why the last run failed, in the athlete's words. */
  lastError: string | null;
}

export interface RootState {
  records: Collections;
  queue: QueueEntry[];
  sync: SyncState;
  localValues: Record<string, unknown>;
  today: LocalDate;
}

export type AppDispatch = ThunkDispatch<RootState, AccountContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AccountContext,
  UnknownAction
>;
