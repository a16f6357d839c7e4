import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { type Coordinate, getBoundingRegion, getLongitudeOffset } from '@/domain/routes/bounds';
import type { RouteMapProps } from '@/services/route-map';
import { colors, spacing } from '@/theme';

import { useLayoutSize } from '../hooks/use-layout-size';

const STROKE_WIDTH = 3.5;
const MARKER_RADIUS = 6;
/** About 10 m, so a route that never moves does not divide by zero. */
const MIN_EXTENT_DEGREES = 0.0001;

/** An equirectangular projection, with one scale for both axes, centred in the given size. */
function projectRoute(
  coordinates: Coordinate[],
  width: number,
  height: number,
): [number, number][] {
  const region = getBoundingRegion(coordinates);
  const longitudeRatio = Math.cos((region.latitude * Math.PI) / 180);
  const scale = Math.min(
    (width - spacing.xl * 2) / Math.max(region.longitudeDelta * longitudeRatio, MIN_EXTENT_DEGREES),
    (height - spacing.xl * 2) / Math.max(region.latitudeDelta, MIN_EXTENT_DEGREES),
  );
  return coordinates.map(({ latitude, longitude }) => [
    width / 2 + getLongitudeOffset(longitude, region.longitude) * longitudeRatio * scale,
    height / 2 - (latitude - region.latitude) * scale,
  ]);
}

/** A route without map tiles. The start is green and the finish white. */
export function RouteOutline({ coordinates }: RouteMapProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const points = projectRoute(coordinates, width, height);
  const markers = [
    { point: points[points.length - 1], color: colors.text },
    { point: points[0], color: colors.green },
  ];
  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {width > 0 ? (
        <Svg width={width} height={height}>
          <Path
            d={line()(points) ?? ''}
            fill="none"
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {markers.map(({ point: [x, y], color }) => (
            <Circle
              key={color}
              cx={x}
              cy={y}
              r={MARKER_RADIUS}
              fill={color}
              stroke={colors.panel}
              strokeWidth={2}
            />
          ))}
        </Svg>
      ) : null}
    </View>
  );
}
