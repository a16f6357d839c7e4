import { getLongitudeOffset } from './bounds';
import type { RoutePoint } from './route';

const EARTH_RADIUS_M = 6_371_008.8;
/** Slower than this is standing still. */
const MIN_MOVING_SPEED_MPS = 0.25;
/** A shorter remainder after the last full split has no meaningful pace. */
const MIN_SPLIT_FRACTION = 0.05;

/** `distanceM` and `movingSec` are cumulative from the start. */
export interface MeasuredPoint {
  distanceM: number;
  movingSec: number;
  elevationM: number | null;
}

export interface Split {
  distanceM: number;
  durationSec: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine formula. */
function computeDistanceM(from: RoutePoint, to: RoutePoint): number {
  const [fromLatitude, toLatitude] = [convertToRadians(from[0]), convertToRadians(to[0])];
  const longitudeDelta = convertToRadians(getLongitudeOffset(to[1], from[1]));
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function measureRoute(points: readonly RoutePoint[]): MeasuredPoint[] {
  let distanceM = 0;
  let movingSec = 0;
  let lastTimed: { offsetSec: number; distanceM: number } | undefined;
  return points.map((point, index) => {
    const [, , elevationM, offsetSec] = point;
    if (index > 0) distanceM += computeDistanceM(points[index - 1], point);
    if (offsetSec !== null) {
      const elapsedSec = offsetSec - (lastTimed?.offsetSec ?? offsetSec);
      const speedMps = (distanceM - (lastTimed?.distanceM ?? 0)) / elapsedSec;
      if (elapsedSec > 0 && speedMps >= MIN_MOVING_SPEED_MPS) movingSec += elapsedSec;
      lastTimed = { offsetSec, distanceM };
    }
    return { distanceM, movingSec, elevationM };
  });
}

/** The moving time of each `splitLengthM`, then of the remainder. Empty without timestamps. */
export function computeSplits(points: readonly MeasuredPoint[], splitLengthM: number): Split[] {
  const splits: Split[] = [];
  let splitStartSec = 0;
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    while ((splits.length + 1) * splitLengthM <= to.distanceM) {
      const fraction =
        ((splits.length + 1) * splitLengthM - from.distanceM) / (to.distanceM - from.distanceM);
      const splitEndSec = from.movingSec + fraction * (to.movingSec - from.movingSec);
      splits.push({ distanceM: splitLengthM, durationSec: splitEndSec - splitStartSec });
      splitStartSec = splitEndSec;
    }
  }
  const end = points[points.length - 1];
  const remainderM = end.distanceM - splits.length * splitLengthM;
  if (remainderM >= splitLengthM * MIN_SPLIT_FRACTION) {
    splits.push({ distanceM: remainderM, durationSec: end.movingSec - splitStartSec });
  }
  return splits.every(({ durationSec }) => durationSec > 0) ? splits : [];
}
