import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { ScrubArea } from '../controls/scrub-area';
import { Touchable } from '../controls/touchable';
import { useFillAnimation } from '../hooks/use-fill-animation';

const SEGMENT_HEIGHT = 5;
const SEGMENT_PITCH = 7;
const MARKER_HEIGHT = 2;

export interface Column {
  key: string;
  /** Read by screen readers. */
  label: string;
  /** Stacked from the bottom. */
  parts: { value: number; color: ColorName }[];
  /** A reference value, drawn as a light line across the column. */
  marker?: number;
  /** Greyed, for a day or week away. */
  isSkipped?: boolean;
}

interface ColumnChartProps {
  summary: string;
  columns: Column[];
  maxValue?: number;
  height?: number;
  selectedKey?: string;
  onSelect?: (key: string) => void;
}

export function ColumnChart({
  summary,
  columns,
  maxValue,
  height = 98,
  selectedKey,
  onSelect,
}: ColumnChartProps): ReactElement {
  const peaks = columns.map(({ parts, marker = 0 }) =>
    Math.max(
      marker,
      sumBy(parts, (part) => part.value),
    ),
  );
  const scale = (useFillAnimation(1) * height) / ((maxValue ?? Math.max(0, ...peaks)) || 1);
  return (
    <ScrubArea
      cellCount={columns.length}
      selectedIndex={columns.findIndex(({ key }) => key === selectedKey)}
      onSelectIndex={onSelect && ((index) => onSelect(columns[index].key))}
      accessible={!onSelect}
      role={onSelect ? 'group' : 'img'}
      aria-label={summary}
      style={styles.chart}
    >
      {columns.map(({ key, label, parts, marker, isSkipped }) => {
        const content = (
          <>
            <View style={[styles.track, { height }, isSkipped && styles.skipped]}>
              {parts.map(({ value, color }, index) => (
                <View
                  key={index}
                  style={{ height: value * scale, backgroundColor: colors[color] }}
                />
              ))}
              <SegmentGaps height={height} />
              {marker ? (
                <View style={[styles.marker, { bottom: marker * scale - MARKER_HEIGHT }]} />
              ) : null}
            </View>
            <View style={[styles.indicator, key === selectedKey && styles.selectedIndicator]} />
          </>
        );
        return onSelect ? (
          <Touchable
            key={key}
            aria-label={label}
            onPress={() => onSelect(key)}
            style={styles.column}
          >
            {content}
          </Touchable>
        ) : (
          <View key={key} style={styles.column}>
            {content}
          </View>
        );
      })}
    </ScrubArea>
  );
}

/** Cuts a solid column into segments. */
function SegmentGaps({ height }: { height: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 1 ${height}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Line
        y1={height - SEGMENT_HEIGHT}
        y2={0}
        stroke={colors.panel}
        strokeWidth={2}
        strokeDasharray={[SEGMENT_PITCH - SEGMENT_HEIGHT, SEGMENT_HEIGHT]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -1.5 },
  column: { flex: 1, paddingHorizontal: 1.5, gap: spacing.xs },
  track: { flexDirection: 'column-reverse', backgroundColor: colors.sheet, overflow: 'hidden' },
  skipped: { backgroundColor: colors.inactive },
  marker: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MARKER_HEIGHT,
    backgroundColor: colors.white,
  },
  indicator: { height: 3, borderRadius: radii.segment },
  selectedIndicator: { backgroundColor: colors.text },
});
