import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout/row';
import { formatInstant } from '@/domain/dates/format';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectFailedWrites, selectPendingWrites } from '@/store/queue';
import type { RootState } from '@/store/state';

function selectSyncSummary(state: RootState): string {
  const { isOnline, lastError, lastSyncedAt } = state.sync;
  const failedCount = selectFailedWrites(state).length;
  const pendingCount = selectPendingWrites(state).length;
  if (failedCount > 0) return `${formatCount(failedCount, 'change')} couldn't be uploaded`;
  if (pendingCount > 0) return `${formatCount(pendingCount, 'change')} waiting to upload`;
  if (!isOnline) return 'Offline, with nothing waiting to upload';
  if (lastError) return 'The last sync failed';
  return lastSyncedAt ? `Last synced: ${formatInstant(lastSyncedAt, state.today)}` : 'Syncing';
}

function selectHasSyncProblem(state: RootState): boolean {
  const { isOnline, lastError } = state.sync;
  return selectFailedWrites(state).length > 0 || (isOnline && lastError !== null);
}

export function SyncRow(): ReactElement {
  const summary = useAppSelector(selectSyncSummary);
  const hasProblem = useAppSelector(selectHasSyncProblem);
  return (
    <Row
      title="Sync"
      subtitle={summary}
      subtitleColor={hasProblem ? 'amber' : 'muted'}
      onPress={() => router.push('/sync')}
    />
  );
}
