import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapViewProps, Marker, Polyline } from 'react-native-maps';

import { getBoundingRegion } from '@/domain/routes/bounds';
import type { RouteMapProps } from '@/services/route-map';
import { colors } from '@/theme';

const STROKE_WIDTH = 4;
const MARGIN_RATIO = 1.4;
const MIN_EXTENT_DEGREES = 0.003;
const MAX_EXTENT_DEGREES = 180;

function addMargin(extentDegrees: number): number {
  return Math.min(MAX_EXTENT_DEGREES, Math.max(MIN_EXTENT_DEGREES, extentDegrees * MARGIN_RATIO));
}

/** Ignores gestures, so a drag that starts on the map scrolls the sheet. */
export function RouteMapView({
  coordinates,
  ...platformProps
}: RouteMapProps & MapViewProps): ReactElement {
  const region = getBoundingRegion(coordinates);
  return (
    <MapView
      region={{
        ...region,
        latitudeDelta: addMargin(region.latitudeDelta),
        longitudeDelta: addMargin(region.longitudeDelta),
      }}
      userInterfaceStyle="dark"
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      style={StyleSheet.absoluteFill}
      {...platformProps}
    >
      <Polyline coordinates={coordinates} strokeColor={colors.accent} strokeWidth={STROKE_WIDTH} />
      <Marker coordinate={coordinates[0]} pinColor={colors.green} />
    </MapView>
  );
}
