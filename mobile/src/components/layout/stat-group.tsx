import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Text } from '../text/text';

/** Columns are equal, except that one with wider text takes up to this much from the others. */
const WIDTH_TOLERANCE_PERCENT = 6;

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

/** Figures side by side, usually inside a `PaddedCard`. */
export function StatGroup({ stats }: { stats: Stat[] }): ReactElement {
  const widthPercent = 100 / stats.length;
  const widthRange: ViewStyle = {
    minWidth: `${widthPercent - WIDTH_TOLERANCE_PERCENT}%`,
    maxWidth: `${widthPercent + WIDTH_TOLERANCE_PERCENT}%`,
  };
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, widthRange]}
        >
          <Text variant="stat" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stat: { flexGrow: 1, flexShrink: 1 },
});
