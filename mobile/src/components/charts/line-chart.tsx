import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { type ColorName, colors, textStyles } from '@/theme';

import { useLayoutSize } from '../hooks/use-layout-size';
import { Text } from '../text/text';

const DOT_RADIUS = 4.5;
const INSET = DOT_RADIUS + 1;

export interface ChartPoint {
  x: number;
  y: number;
}

interface LineChartProps {
  summary: string;
  /** In ascending `x` order. The last one gets a dot. */
  points: ChartPoint[];
  color?: ColorName;
  height?: number;
  /** Each defaults to the extent of the data. */
  xDomain?: [number, number];
  yDomain?: [number, number];
  /** A dashed line, such as a target. */
  reference?: { y: number; label: string; color: ColorName };
}

function getExtent(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}

/** Fills its parent's width. With a small `height` it is a sparkline. */
export function LineChart({
  summary,
  points,
  color = 'text',
  height = 120,
  xDomain,
  yDomain,
  reference,
}: LineChartProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const yValues = [...points, ...(reference ? [reference] : [])].map(({ y }) => y);
  const topInset = reference ? textStyles.monoBold.lineHeight : INSET;
  const scaleX = scaleLinear(xDomain ?? getExtent(points.map(({ x }) => x)), [
    INSET,
    width - INSET,
  ]);
  const scaleY = scaleLinear(yDomain ?? getExtent(yValues), [height - INSET, topInset]);
  const path = line<ChartPoint>(
    ({ x }) => scaleX(x),
    ({ y }) => scaleY(y),
  )(points);
  const lastPoint = points.at(-1);
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      {width > 0 ? (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {reference ? (
            <Line
              x2={width}
              y1={scaleY(reference.y)}
              y2={scaleY(reference.y)}
              stroke={colors[reference.color]}
              strokeWidth={1.5}
              strokeDasharray={[4, 4]}
            />
          ) : null}
          {path ? (
            <Path
              d={path}
              fill="none"
              stroke={colors[color]}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ) : null}
          {lastPoint ? (
            <Circle
              cx={scaleX(lastPoint.x)}
              cy={scaleY(lastPoint.y)}
              r={DOT_RADIUS}
              fill={colors[color]}
            />
          ) : null}
        </Svg>
      ) : null}
      {reference ? (
        <Text
          variant="monoBold"
          color={reference.color}
          allowFontScaling={false}
          style={[styles.referenceLabel, { bottom: height - scaleY(reference.y) }]}
        >
          {reference.label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  referenceLabel: { position: 'absolute', textTransform: 'uppercase' },
});
