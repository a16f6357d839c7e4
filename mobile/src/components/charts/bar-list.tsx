import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { type ColorName, colors, spacing } from '@/theme';

import { useFillAnimation } from '../hooks/use-fill-animation';
import { useLayoutSize } from '../hooks/use-layout-size';
import { DisplayText } from '../text/display-text';

const BAR_HEIGHT = 12;
const SEGMENT_WIDTH = 4;
const SEGMENT_PITCH = 6;
// Doto is monospaced, so a column's width follows from its longest text.
const CHARACTER_WIDTH = 10.1;
const DEFAULT_MAX_LABEL_LENGTH = 16;

export interface Bar {
  label: string;
  value: number;
  valueLabel: string;
  color: ColorName;
  /** The colour of both labels. */
  textColor?: ColorName;
}

function SegmentedBar({ fraction, color }: { fraction: number; color: ColorName }): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const segmentCount = Math.ceil(useFillAnimation(fraction) * Math.floor(width / SEGMENT_PITCH));
  return (
    <View onLayout={onLayout} style={styles.bar}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Line
          x2={segmentCount * SEGMENT_PITCH}
          y1={BAR_HEIGHT / 2}
          y2={BAR_HEIGHT / 2}
          stroke={colors[color]}
          strokeWidth={BAR_HEIGHT}
          strokeDasharray={[SEGMENT_WIDTH, SEGMENT_PITCH - SEGMENT_WIDTH]}
        />
      </Svg>
    </View>
  );
}

interface BarListProps {
  bars: Bar[];
  /** The bars of every list in the panel, which then share their columns and their scale. */
  panelBars?: Bar[];
  maxValue?: number;
  /** In characters. A longer label wraps. */
  maxLabelLength?: number;
}

/** Horizontal bars, scaled to `maxValue` or to the largest one. */
export function BarList({
  bars,
  panelBars = bars,
  maxValue = 0,
  maxLabelLength = DEFAULT_MAX_LABEL_LENGTH,
}: BarListProps): ReactElement {
  const scaleMax = Math.max(maxValue, ...panelBars.map(({ value }) => value)) || 1;
  const labelLength = Math.min(
    maxLabelLength,
    Math.max(0, ...panelBars.map(({ label }) => label.length)),
  );
  const valueLength = Math.max(0, ...panelBars.map(({ valueLabel }) => valueLabel.length));
  const summary = bars.map(({ label, valueLabel }) => `${label}: ${valueLabel}`).join(', ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.list}>
      {bars.map(({ label, value, valueLabel, color, textColor }, index) => (
        <View key={index} style={styles.row}>
          <DisplayText
            allowFontScaling={false}
            color={textColor}
            numberOfLines={2}
            style={{ width: labelLength * CHARACTER_WIDTH }}
          >
            {label}
          </DisplayText>
          <SegmentedBar fraction={value / scaleMax} color={color} />
          <DisplayText
            allowFontScaling={false}
            color={textColor}
            align="right"
            style={{ minWidth: valueLength * CHARACTER_WIDTH }}
          >
            {valueLabel}
          </DisplayText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
