import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text/text';
import { getSetDistanceUnit, WEIGHT_SIGNS } from '@/domain/strength/format';
import { getWeightUnit } from '@/domain/units/weight';
import { MAX_DISPLAY_FONT_SCALE, sizes, spacing } from '@/theme';

import { AMOUNT_FIELDS, type SetFormat } from './set-values';

export const columnStyles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: 28 },
  previous: { flex: 1 },
  weight: { width: 66 },
  amount: { width: 48 },
  rpe: { width: 44 },
  tick: { width: sizes.touchTarget },
});

/** The heading above an exercise's sets. Each input has its own label for screen readers. */
export function SetColumnHeadings({ kind, unitSystem }: SetFormat): ReactElement {
  const amountHeadings = {
    reps: 'Reps',
    durationSec: 'Sec',
    distanceM: getSetDistanceUnit(unitSystem),
  };
  const headings = [
    ['weight', WEIGHT_SIGNS[kind] + getWeightUnit(unitSystem)],
    ['amount', amountHeadings[AMOUNT_FIELDS[kind]]],
    ['rpe', 'RPE'],
  ] as const;
  const textProps = {
    variant: 'small',
    color: 'muted',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_DISPLAY_FONT_SCALE,
  } as const;
  return (
    <View aria-hidden style={columnStyles.row}>
      <View style={columnStyles.summary}>
        <Text {...textProps} style={columnStyles.number}>
          Set
        </Text>
        <Text {...textProps} style={columnStyles.previous}>
          Last time
        </Text>
      </View>
      {headings.map(([field, heading]) => (
        <Text key={field} {...textProps} align="center" style={columnStyles[field]}>
          {heading}
        </Text>
      ))}
      <View style={columnStyles.tick} />
    </View>
  );
}
