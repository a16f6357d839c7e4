import { minBy, round } from 'es-toolkit';

import { getCategory } from '@/domain/sessions/disciplines';
import { LIMITS } from '@/types/limits.generated';
import type { Discipline, Route, TrainingSession } from '@/types/records';

const MAX_POINT_COUNT = LIMITS.Route.points.maxItems;
// The server's bounds for the items of a point, which LIMITS does not list.
const MIN_ELEVATION_M = -1_000;
const MAX_ELEVATION_M = 20_000;
const MAX_OFFSET_SEC = 31_536_000;
const COORDINATE_PRECISION = 6;

export type RoutePoint = Route['points'][number];

/** A position as a file or a health store reports it. Any value may be out of range or NaN. */
export interface TrackPoint {
  latitude: number;
  longitude: number;
  elevationM: number | null;
  timestampMs: number | null;
}

/** Whether sessions of `discipline` cover ground, and so can have a distance and a route. */
export function canHaveRoute(discipline: Discipline): boolean {
  return ['endurance', 'team'].includes(getCategory(discipline));
}

/** At most `maxCount` evenly spaced items, including the first and the last. */
export function downsample<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  const stride = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * stride)]);
}

function roundInRange(
  value: number | null,
  min: number,
  max: number,
  precision: number,
): number | null {
  return value !== null && value >= min && value <= max ? round(value, precision) : null;
}

/** The route of `session`, or null when `track` has fewer than two valid positions. */
export function buildRoute(
  session: Pick<TrainingSession, 'id' | 'startAt'>,
  track: readonly TrackPoint[],
): Route | null {
  const validPoints = track.filter(
    ({ latitude, longitude }) => Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180,
  );
  if (validPoints.length < 2) return null;
  // A receiver without a fix reports the epoch.
  const timestampsMs = validPoints.map((point) => point.timestampMs ?? 0).filter((ms) => ms > 0);
  const startMs = minBy(timestampsMs, (ms) => ms) ?? Date.parse(session.startAt);
  const points = downsample(validPoints, MAX_POINT_COUNT).map(
    ({ latitude, longitude, elevationM, timestampMs }): RoutePoint => [
      round(latitude, COORDINATE_PRECISION),
      round(longitude, COORDINATE_PRECISION),
      roundInRange(elevationM, MIN_ELEVATION_M, MAX_ELEVATION_M, 1),
      timestampMs === null
        ? null
        : roundInRange((timestampMs - startMs) / 1000, 0, MAX_OFFSET_SEC, 3),
    ],
  );
  return { id: session.id, startAt: new Date(startMs).toISOString(), points };
}
