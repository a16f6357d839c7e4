import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { useIsCompact } from '@/components/hooks/use-is-compact';
import { DisplayText } from '@/components/text/display-text';
import { getCampPhase } from '@/domain/camps/camp';
import { formatCountdown } from '@/domain/competitions/labels';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { colors, radii, sizes, spacing } from '@/theme';

import { useActiveCamp } from './camp-hooks';

const HEIGHT = 46;
const COMPACT_HEIGHT = 36;

/** The row on the dashboard's display. It is tinted in fight week. */
export function CampCountdown(): ReactElement | null {
  const today = useAppSelector(selectToday);
  const camp = useActiveCamp();
  const height = useIsCompact() ? COMPACT_HEIGHT : HEIGHT;
  if (!camp) return null;

  const isFightWeek = getCampPhase(camp, today) === 'fightWeek';
  const daysLeft = formatCountdown(camp.eventDate, today);
  return (
    <Touchable
      aria-label={`${camp.name}, ${isFightWeek ? 'fight week, ' : ''}${daysLeft}`}
      haptic="selection"
      hitSlop={(sizes.touchTarget - COMPACT_HEIGHT) / 2}
      onPress={() => router.push(`/camps/${camp.id}`)}
      style={[styles.row, { height }, isFightWeek && styles.fightWeek]}
    >
      <DisplayText size="row" color="amber" numberOfLines={1} style={styles.name}>
        {camp.name}
      </DisplayText>
      <DisplayText size="row" color="amber">
        {daysLeft}
      </DisplayText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.field + spacing.xxs,
    borderWidth: 2,
    borderColor: colors.amber,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fightWeek: { backgroundColor: colors.amberDim },
  name: { flex: 1 },
});
