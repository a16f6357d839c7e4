import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel } from '@/components/charts/chart-panel';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { BARBELLS, computeBarLoading } from '@/domain/strength/plates';
import { formatNumber } from '@/domain/text/numbers';
import { convertFromKg, type WeightUnit } from '@/domain/units/weight';
import { colors, radii, spacing } from '@/theme';

const MAX_PLATE_HEIGHT = 72;
const MIN_PLATE_HEIGHT = 24;
const PLATE_WIDTH = 14;

interface PlatesPanelProps {
  weightKg: number;
  unit: WeightUnit;
}

/** One side of a loaded barbell. */
export function PlatesPanel({ weightKg, unit }: PlatesPanelProps): ReactElement | null {
  const loading = computeBarLoading(convertFromKg(weightKg, unit), unit);
  if (!loading) return null;
  const { plateWeights, remainder } = loading;
  const barbell = BARBELLS[unit];
  const getPlateHeight = (plateWeight: number): number =>
    MIN_PLATE_HEIGHT +
    ((MAX_PLATE_HEIGHT - MIN_PLATE_HEIGHT) * plateWeight) / barbell.plateWeights[0];
  return (
    <ChartPanel title="Each side" detail={`${barbell.barWeight} ${unit} bar`}>
      <View aria-hidden style={styles.barbell}>
        <View style={styles.bar} />
        <View style={styles.collar} />
        {plateWeights.map((plateWeight, index) => (
          <View key={index} style={[styles.plate, { height: getPlateHeight(plateWeight) }]} />
        ))}
      </View>
      <DisplayText size="heading">{plateWeights.join(' + ') || 'Empty bar'}</DisplayText>
      {remainder > 0 ? (
        <Text variant="caption" color="muted">
          These plates are {formatNumber(remainder, 2)} {unit} short of the set.
        </Text>
      ) : null}
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  barbell: {
    height: MAX_PLATE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  bar: {
    position: 'absolute',
    top: (MAX_PLATE_HEIGHT - spacing.sm) / 2,
    left: 0,
    right: 0,
    height: spacing.sm,
    borderRadius: radii.segment,
    backgroundColor: colors.inactive,
  },
  collar: {
    marginLeft: spacing.xl,
    width: spacing.sm,
    height: MIN_PLATE_HEIGHT,
    borderRadius: radii.segment,
    backgroundColor: colors.muted,
  },
  plate: { width: PLATE_WIDTH, borderRadius: radii.segment, backgroundColor: colors.gold },
});
