import type { ReactElement } from 'react';

import type { RouteMapProps } from '@/services/route-map';

import { RouteMapView } from './route-map-view';

export function RouteMap(props: RouteMapProps): ReactElement {
  return <RouteMapView {...props} mapType="mutedStandard" showsPointsOfInterests={false} />;
}
