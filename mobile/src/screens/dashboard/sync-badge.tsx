import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { EngravedLabel } from '@/components/hardware/engraved-label';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { selectCurrentWeek } from '@/store/current-week';
import { useAppSelector } from '@/store/hooks';
import { selectFailedWrites, selectPendingWrites } from '@/store/queue';
import { selectIsOnline } from '@/store/selectors';
import { spacing } from '@/theme';

/** Shows what needs attention, and otherwise the week's session count. */
export function SyncBadge(): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const pendingCount = useAppSelector(selectPendingWrites).length;
  const failedCount = useAppSelector(selectFailedWrites).length;
  const sessionCount = sumBy(useAppSelector(selectCurrentWeek), (day) => day.sessionCount);
  const status = [
    !isOnline && 'Offline',
    pendingCount > 0 && `${formatNumber(pendingCount)} pending`,
    failedCount > 0 && `${formatNumber(failedCount)} failed`,
  ]
    .filter(Boolean)
    .join(', ');
  const text = status || `${formatCount(sessionCount, 'session')} this week`;
  return (
    <Touchable
      aria-label={`Sync status: ${status || `synced, ${text}`}`}
      hitSlop={spacing.lg}
      onPress={() => router.navigate('/sync')}
      style={styles.badge}
    >
      <EngravedLabel color={pendingCount + failedCount > 0 ? 'housingAlert' : undefined}>
        {text}
      </EngravedLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', marginVertical: -spacing.xs - spacing.xxs },
});
