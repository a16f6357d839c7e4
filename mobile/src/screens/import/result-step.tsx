import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/empty-state';
import { ProgressRing } from '@/components/hardware/progress-ring';
import { Icon } from '@/components/icons/icon';
import { PaddedCard } from '@/components/layout/card';
import { SectionHeader } from '@/components/layout/section';
import { StatGroup } from '@/components/layout/stat-group';
import { countSkippedRows } from '@/domain/import/skipped-rows';
import { IMPORT_SOURCE_LABELS } from '@/domain/profile/import-sources';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/selectors';
import { sizes, spacing } from '@/theme';

import { SkippedList } from './skipped-list';
import type { ImportResult } from './use-import-flow';

const RING_SIZE = 120;

function getTitle(sessionCount: number, routeCount: number): string {
  if (sessionCount > 0) return `${formatCount(sessionCount, 'session')} imported`;
  return routeCount > 0 ? `${formatCount(routeCount, 'route')} added` : 'Nothing was added';
}

export function ResultStep({ result }: { result: ImportResult }): ReactElement {
  const { source, addedCount, mergedCount, routeCount, skippedRanges, skippedFiles } = result;
  const isOnline = useAppSelector(selectIsOnline);
  const sessionCount = addedCount + mergedCount;
  const hasSaved = sessionCount + routeCount > 0;
  const skippedCount = countSkippedRows(skippedRanges) + skippedFiles.length;
  const stats = [
    ...(sessionCount > 0 ? [{ label: 'Imported', count: addedCount }] : []),
    ...(mergedCount > 0 ? [{ label: 'Combined', count: mergedCount }] : []),
    ...(source === 'strava' ? [{ label: 'Routes', count: routeCount }] : []),
    { label: 'Skipped', count: skippedCount },
  ].map(({ label, count }) => ({ label, value: formatNumber(count) }));
  const message = isOnline
    ? `Your ${IMPORT_SOURCE_LABELS[source]} history is in your log.`
    : "Saved on this phone. It syncs when you're back online.";
  const ring = (
    <ProgressRing size={RING_SIZE} fraction={1}>
      <Icon icon={Check} color="green" size={sizes.iconBadge} />
    </ProgressRing>
  );

  const header = (
    <View style={styles.header}>
      <EmptyState
        title={getTitle(sessionCount, routeCount)}
        {...(hasSaved ? { message, illustration: ring } : { icon: MapPinOff })}
      />
      <PaddedCard>
        <StatGroup stats={stats} />
      </PaddedCard>
      {skippedCount > 0 ? <SectionHeader title="Skipped" /> : null}
    </View>
  );
  return <SkippedList skippedRanges={skippedRanges} skippedFiles={skippedFiles} header={header} />;
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
