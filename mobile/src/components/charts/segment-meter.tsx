import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

interface SegmentMeterProps {
  label: string;
  litCount: number;
  segmentCount: number;
  color?: ColorName;
  /** Without it the segments share the parent's width. */
  segmentWidth?: number;
  segmentHeight?: number;
}

/** A row of small segments: a level, or progress toward a total. */
export function SegmentMeter({
  label,
  litCount,
  segmentCount,
  color = 'text',
  segmentWidth,
  segmentHeight = 8,
}: SegmentMeterProps): ReactElement {
  const size = { height: segmentHeight, ...(segmentWidth ? { width: segmentWidth } : { flex: 1 }) };
  return (
    <View accessible role="img" aria-label={label} style={styles.meter}>
      {range(segmentCount).map((index) => (
        <View
          key={index}
          style={[
            styles.segment,
            size,
            { backgroundColor: colors[index < litCount ? color : 'inactive'] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: spacing.xxs + 1 },
  segment: { borderRadius: radii.segment * 2 },
});
