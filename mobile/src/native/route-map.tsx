import type { RouteMapComponent } from '@/services/route-map';

export const RouteMap: RouteMapComponent = () => null;
