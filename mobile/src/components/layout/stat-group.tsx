import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Text } from '../text/text';

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

/** Figures side by side, usually inside a `PaddedCard`. */
export function StatGroup({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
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
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flex: 1 },
});
