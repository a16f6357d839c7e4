import type { ComponentType } from 'react';

export type RouteMapComponent = ComponentType<object>;
