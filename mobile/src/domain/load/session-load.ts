import { clamp, sum, sumBy } from 'es-toolkit';

import type { TrainingSession } from '@/types/records';

const DEFAULT_SET_RPE = 7;
const REFERENCE_SET_COUNT = 15;
const ZONE_INTENSITIES = [2, 4, 6, 8, 10];

type LoadFields = Pick<
  TrainingSession,
  'discipline' | 'durationMin' | 'intensity' | 'exercises' | 'hrZoneSec'
>;

function estimateIntensity({ discipline, exercises, hrZoneSec }: LoadFields): number {
  const workingSets = exercises.flatMap(({ sets }) => sets).filter((set) => !set.isWarmup);
  if (discipline === 'strength' && workingSets.length > 0) {
    return sumBy(workingSets, (set) => set.rpe ?? DEFAULT_SET_RPE) / REFERENCE_SET_COUNT;
  }
  if (hrZoneSec && sum(hrZoneSec) > 0) {
    return (
      sum(hrZoneSec.map((seconds, index) => seconds * ZONE_INTENSITIES[index])) / sum(hrZoneSec)
    );
  }
  return discipline === 'mobility' || discipline === 'other' ? 3 : 5;
}

/** The athlete's rating, or else an unrounded estimate. */
export function getEffectiveIntensity(session: LoadFields): number {
  return session.intensity ?? clamp(estimateIntensity(session), 1, 10);
}

export function computeSessionLoad(session: LoadFields): number {
  return session.durationMin * getEffectiveIntensity(session);
}

export function sumLoad(sessions: readonly Pick<TrainingSession, 'load'>[]): number {
  return sumBy(sessions, (session) => session.load);
}
