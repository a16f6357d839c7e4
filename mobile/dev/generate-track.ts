import { range } from 'es-toolkit';

import type { TimeRange } from '@/domain/health/readings';
import { measureRoute } from '@/domain/routes/measure';
import type { TrackPoint } from '@/domain/routes/route';

const CENTRE = { latitude: 51.4425, longitude: -0.2735 };
const REFERENCE_RADIUS_DEGREES = 0.01;

/** A closed loop of `distanceM` over rolling ground. `variant` changes its shape. */
export function generateTrack(
  { startMs, endMs }: TimeRange,
  distanceM: number,
  variant = 0,
  pointCount = 200,
): TrackPoint[] {
  const buildLoop = (radiusDegrees: number): TrackPoint[] =>
    range(pointCount).map((index) => {
      const fraction = index / (pointCount - 1);
      const angle = fraction * 2 * Math.PI;
      const radius =
        radiusDegrees *
        (1 +
          0.2 * Math.sin(3 * angle + variant) +
          0.09 * Math.sin(7 * angle + 2 * variant) +
          0.02 * Math.sin(19 * angle));
      return {
        latitude: CENTRE.latitude + radius * Math.sin(angle),
        longitude: CENTRE.longitude + 2.4 * radius * Math.cos(angle),
        elevationM: 36 + 17 * Math.sin(2 * angle + variant) + 6 * Math.sin(5 * angle),
        timestampMs: null,
      };
    });
  const measureLoop = (loop: TrackPoint[]): number[] =>
    measureRoute(loop.map(({ latitude, longitude }) => [latitude, longitude, null, null])).map(
      (point) => point.distanceM,
    );

  const referenceDistancesM = measureLoop(buildLoop(REFERENCE_RADIUS_DEGREES));
  const referenceLengthM = referenceDistancesM[pointCount - 1];
  return buildLoop((REFERENCE_RADIUS_DEGREES * distanceM) / referenceLengthM).map(
    (point, index) => {
      const fraction = referenceDistancesM[index] / referenceLengthM;
      const timeFraction = fraction + 0.005 * Math.sin(fraction * 4 * Math.PI);
      return { ...point, timestampMs: Math.round(startMs + timeFraction * (endMs - startMs)) };
    },
  );
}
