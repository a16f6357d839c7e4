import type { ComponentType } from 'react';

import type { Coordinate } from '@/domain/routes/bounds';

export interface RouteMapProps {
  /** At least two. */
  coordinates: Coordinate[];
}

/** Draws a route for viewing only, and fills its parent. */
export type RouteMapComponent = ComponentType<RouteMapProps>;
