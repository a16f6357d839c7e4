import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { RouteOutline } from '@/components/charts/route-outline';
import type { RouteMapProps } from '@/services/route-map';
import { MAP_STYLE } from '@/theme/map-style';

import { RouteMapView } from './route-map-view';

export function RouteMap(props: RouteMapProps): ReactElement {
  // Google Maps crashes when it mounts without a key. plugins/with-maps.js sets this flag.
  if (!Constants.expoConfig?.extra?.hasGoogleMapsApiKey) return <RouteOutline {...props} />;
  return (
    <RouteMapView
      {...props}
      customMapStyle={MAP_STYLE}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
    />
  );
}
