import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { CardSegment } from '@/components/layout/card';
import { SectionHeader } from '@/components/layout/section';
import { Sheet } from '@/components/sheet/sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { formatInstant } from '@/domain/dates/format';
import { formatRecordKey } from '@/domain/records/changes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectFailedWrites, selectPendingWrites } from '@/store/queue';
import { selectToday } from '@/store/selectors';
import { syncNow } from '@/store/sync';

import { QueuedWrite } from './queued-write';

export function SyncScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isOnline, isSyncing, lastSyncedAt, lastError } = useAppSelector((state) => state.sync);
  const today = useAppSelector(selectToday);
  const failed = useAppSelector(selectFailedWrites);
  const pending = useAppSelector(selectPendingWrites);
  const entries = [...failed, ...pending];
  return (
    <Sheet
      title="Sync"
      layout="fill"
      footer={
        <Button
          label="Sync now"
          isBusy={isSyncing}
          isDisabled={!isOnline}
          onPress={() => dispatch(syncNow())}
        />
      }
    >
      {isOnline ? null : (
        <Notice
          tone="info"
          icon={CloudOff}
          title="You're offline"
          message="Keep logging. Changes are saved on this phone and upload when you reconnect."
        />
      )}
      {isOnline && lastError ? <Notice title="The last sync failed" message={lastError} /> : null}
      {entries.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title="Nothing waiting to upload"
          message={lastSyncedAt ? `Last synced: ${formatInstant(lastSyncedAt, today)}` : undefined}
        />
      ) : (
        <>
          <SectionHeader
            title={pending.length > 0 ? `${pending.length} pending` : 'Not uploaded'}
            detail={failed.length > 0 ? `${failed.length} failed` : undefined}
            detailColor="amber"
          />
          <SheetList
            // FlashList throws when its data shrinks while a row is being measured.
            key={entries.length}
            data={entries}
            keyExtractor={formatRecordKey}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
                <QueuedWrite entry={item} />
              </CardSegment>
            )}
          />
        </>
      )}
    </Sheet>
  );
}
