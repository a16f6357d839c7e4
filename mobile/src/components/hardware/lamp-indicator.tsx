import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { RaisedSurface } from './raised-surface';

const LAMP_SIZE = 12;

export type LampState = 'off' | 'done' | 'current' | 'skipped';

interface LampIndicatorProps {
  /** Says in words what the lamps show. */
  label: string;
  lamps: LampState[];
  onPress?: () => void;
}

/** A row of lamps: the days of the week, or the rounds of the timer. */
export function LampIndicator({ label, lamps, onPress }: LampIndicatorProps): ReactElement {
  return (
    <View style={styles.container}>
      <RaisedSurface
        label={label}
        onPress={onPress}
        shape={{ height: sizes.raisedButton, borderRadius: radii.pill }}
      >
        <View style={[styles.recess, lamps.length > 7 && styles.dense]}>
          {lamps.map((state, index) => (
            <View key={index} style={[styles.lamp, styles[state]]} />
          ))}
        </View>
      </RaisedSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  recess: {
    maxWidth: '90%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.recess,
    boxShadow: shadows.recess,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
  },
  dense: { gap: spacing.xs },
  lamp: { width: LAMP_SIZE, flexShrink: 1, aspectRatio: 1, borderRadius: radii.pill },
  off: { backgroundColor: colors.lampOff, boxShadow: shadows.lampOff },
  done: { backgroundColor: colors.lampGreen, boxShadow: shadows.lampGreen },
  current: { backgroundColor: colors.lampRed, boxShadow: shadows.lampRed },
  skipped: { borderWidth: 2, borderColor: colors.lampOff },
});
