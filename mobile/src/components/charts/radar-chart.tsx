import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { formatNumber } from '@/domain/text/numbers';
import { colors, spacing } from '@/theme';

import { useFillAnimation } from '../hooks/use-fill-animation';
import { useLayoutSize } from '../hooks/use-layout-size';
import { DisplayText } from '../text/display-text';

const RADIUS = 72;
const LABEL_WIDTH = 84;
const LABEL_HEIGHT = 17;
const HEIGHT = 2 * (RADIUS + spacing.sm + LABEL_HEIGHT);
const FILL_OPACITY = 0.22;

interface RadarChartProps {
  /** Names the values for screen readers. */
  title: string;
  /** Clockwise from the top. At least three. */
  axes: { label: string; value: number }[];
  /** A whole number. One ring is drawn for each step. */
  maxValue: number;
}

export function RadarChart({ title, axes, maxValue }: RadarChartProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const fill = useFillAnimation(1);
  const summary = axes.map(({ label, value }) => `${label} ${formatNumber(value, 1)}`).join(', ');

  function getOffset(axisIndex: number, distance: number): { x: number; y: number } {
    const angle = (2 * Math.PI * axisIndex) / axes.length;
    return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
  }

  function formatPoints(values: number[]): string {
    return values
      .map((value, index) => getOffset(index, (value / maxValue) * RADIUS))
      .map(({ x, y }) => `${width / 2 + x},${HEIGHT / 2 + y}`)
      .join(' ');
  }

  function renderLabel(label: string, axisIndex: number): ReactElement {
    const { x, y } = getOffset(axisIndex, RADIUS + spacing.sm);
    // -1 left of the centre, 0 on the vertical axis, 1 right of it.
    const side = Math.sign(Math.round(x));
    const left = width / 2 + x + ((side - 1) * LABEL_WIDTH) / 2;
    const top = HEIGHT / 2 + y + ((y / RADIUS - 1) * LABEL_HEIGHT) / 2;
    return (
      <DisplayText
        key={label}
        size="label"
        allowFontScaling={false}
        numberOfLines={1}
        align={(['right', 'center', undefined] as const)[side + 1]}
        style={[styles.label, { left, top }]}
      >
        {label}
      </DisplayText>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${summary}`}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 ? (
        <>
          <Svg width={width} height={HEIGHT}>
            {range(1, maxValue + 1).map((step) => (
              <Polygon
                key={step}
                points={formatPoints(axes.map(() => step))}
                fill="none"
                stroke={colors.inactive}
              />
            ))}
            <Polygon
              points={formatPoints(axes.map(({ value }) => value * fill))}
              fill={colors.accent}
              fillOpacity={FILL_OPACITY}
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
          {axes.map(({ label }, index) => renderLabel(label, index))}
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
