import type { RouteMapComponent } from '@/services/route-map';

export const RouteOutline: RouteMapComponent = () => null;
