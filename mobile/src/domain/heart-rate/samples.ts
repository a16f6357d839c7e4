import { meanBy, sortBy, sum } from 'es-toolkit';

import { LIMITS } from '@/types/limits.generated';
import type { TrainingSession } from '@/types/records';

import { getZoneLowerBounds } from './zones';

/** A longer gap between samples is a sensor dropout, and the rest of it is not counted. */
const MAX_SAMPLE_DURATION_SEC = 60;
const { min: MIN_BPM, max: MAX_BPM } = LIMITS.TrainingSession.avgHr;

export interface HeartRateSample {
  timestampMs: number;
  bpm: number;
}

export type HeartRateSummary = Pick<TrainingSession, 'avgHr' | 'hrZoneSec'>;

/** Each sample lasts until the next one, and the last until `endMs`. Zones need `maxHr`. */
export function summarizeHeartRate(
  samples: readonly HeartRateSample[],
  endMs: number,
  maxHr: number | null,
): HeartRateSummary {
  const validSamples = sortBy(
    samples.filter(
      ({ bpm, timestampMs }) => bpm >= MIN_BPM && bpm <= MAX_BPM && timestampMs <= endMs,
    ),
    ['timestampMs'],
  );
  if (validSamples.length === 0) return { avgHr: null, hrZoneSec: null };
  const avgHr = Math.round(meanBy(validSamples, ({ bpm }) => bpm));
  if (maxHr === null) return { avgHr, hrZoneSec: null };

  const lowerBounds = getZoneLowerBounds(maxHr);
  const zoneSec = lowerBounds.map(() => 0);
  validSamples.forEach(({ bpm, timestampMs }, index) => {
    const zoneIndex = lowerBounds.findLastIndex((lowerBound) => bpm >= lowerBound);
    const durationSec = ((validSamples.at(index + 1)?.timestampMs ?? endMs) - timestampMs) / 1000;
    if (zoneIndex >= 0) zoneSec[zoneIndex] += Math.min(durationSec, MAX_SAMPLE_DURATION_SEC);
  });
  return { avgHr, hrZoneSec: sum(zoneSec) > 0 ? zoneSec.map(Math.round) : null };
}
