import type { MeasuredPoint } from './measure';
import { downsample } from './route';

/** Smaller changes of elevation are GPS noise. */
const NOISE_THRESHOLD_M = 3;
const MAX_SAMPLE_COUNT = 200;

interface ElevationProfile {
  gainM: number;
  lowestM: number;
  highestM: number;
  samples: { distanceM: number; elevationM: number }[];
}

/** null when the route has no elevations, or only one constant value in their place. */
export function computeElevationProfile(points: readonly MeasuredPoint[]): ElevationProfile | null {
  const samples = points.flatMap(({ distanceM, elevationM }) =>
    elevationM === null ? [] : { distanceM, elevationM },
  );
  if (samples.length === 0) return null;
  let gainM = 0;
  let referenceM = samples[0].elevationM;
  let lowestM = referenceM;
  let highestM = referenceM;
  for (const { elevationM } of samples) {
    lowestM = Math.min(lowestM, elevationM);
    highestM = Math.max(highestM, elevationM);
    if (Math.abs(elevationM - referenceM) < NOISE_THRESHOLD_M) continue;
    gainM += Math.max(0, elevationM - referenceM);
    referenceM = elevationM;
  }
  if (lowestM === highestM) return null;
  return { gainM, lowestM, highestM, samples: downsample(samples, MAX_SAMPLE_COUNT) };
}
