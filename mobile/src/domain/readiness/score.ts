import { clamp, sumBy } from 'es-toolkit';

import type { LoadSummary } from '@/domain/load/load-summary';

import type { HealthDay } from './health-day';

export const FULL_SLEEP_MIN = 480;
export const INJURY_PENALTY = 10;
export const PENALTY_PAIN_THRESHOLD = 6;
const SHORT_SLEEP_MIN = 300;
const ELEVATED_RESTING_HR_PERCENT = 115;
export const LIGHT_WEEK_LOAD = 300;
const WEIGHTS = { sleep: 30, hrv: 30, restingHr: 20, load: 20 };

export type ComponentName = keyof typeof WEIGHTS;
export type Band = 'ready' | 'easy' | 'recover';
export type Caution = 'painfulInjury' | 'headInjury' | 'shortSleep' | 'elevatedRestingHr';

export const BAND_LABELS: Record<Band, string> = {
  ready: 'Ready',
  easy: 'Go easy',
  recover: 'Recover',
};

export interface ScoreInputs {
  health: HealthDay;
  load: Pick<LoadSummary, 'ratio' | 'isAbsenceDay' | 'calendarWeekLoad'>;
  activeInjuries: { pain: number; isHeadInjury: boolean }[];
  isHealthAccessMissing: boolean;
}

export interface ReadinessScore {
  /** null means insufficient data. */
  score: number | null;
  band: Band | null;
  isLoadOnly: boolean;
  /** The components present, with the weights of the missing ones spread over them. */
  components: { name: ComponentName; points: number; maxPoints: number }[];
  injuryPenalty: number;
  /** Each of these holds the band at "Go easy" or lower. */
  cautions: Caution[];
}

function scoreLoad({ ratio, isAbsenceDay, calendarWeekLoad }: ScoreInputs['load']): number | null {
  if (ratio === null) return null;
  if (isAbsenceDay || calendarWeekLoad < LIGHT_WEEK_LOAD) return 1;
  return clamp((2 - ratio) / 0.7, 0, 1);
}

function listComponents({ health, load }: ScoreInputs): ReadinessScore['components'] {
  const { sleepMin, hrv, restingHr } = health;
  const fractions: [ComponentName, number | null][] = [
    ['sleep', sleepMin === null ? null : Math.min(1, sleepMin / FULL_SLEEP_MIN)],
    ['hrv', hrv?.baseline ? (clamp(hrv.value / hrv.baseline, 0.7, 1.3) - 0.7) / 0.6 : null],
    ['restingHr', restingHr?.baseline ? Math.min(1, restingHr.baseline / restingHr.value) : null],
    ['load', scoreLoad(load)],
  ];
  const present = fractions.flatMap(([name, fraction]) =>
    fraction === null ? [] : { name, fraction },
  );
  const totalWeight = sumBy(present, ({ name }) => WEIGHTS[name]);
  return present.map(({ name, fraction }) => {
    const maxPoints = (100 * WEIGHTS[name]) / totalWeight;
    return { name, points: fraction * maxPoints, maxPoints };
  });
}

function listCautions({ health: { sleepMin, restingHr }, activeInjuries }: ScoreInputs): Caution[] {
  const conditions: [Caution, boolean][] = [
    ['headInjury', activeInjuries.some((injury) => injury.isHeadInjury)],
    ['painfulInjury', activeInjuries.some(({ pain }) => pain >= PENALTY_PAIN_THRESHOLD)],
    ['shortSleep', sleepMin !== null && sleepMin < SHORT_SLEEP_MIN],
    [
      'elevatedRestingHr',
      restingHr?.baseline != null &&
        restingHr.value * 100 >= restingHr.baseline * ELEVATED_RESTING_HR_PERCENT,
    ],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([caution]) => caution);
}

function getBand(score: number, cautions: Caution[]): Band {
  if (score < 50) return 'recover';
  return score < 70 || cautions.length > 0 ? 'easy' : 'ready';
}

export function scoreReadiness(inputs: ScoreInputs): ReadinessScore {
  const components = listComponents(inputs);
  const cautions = listCautions(inputs);
  const injuryPenalty =
    INJURY_PENALTY *
    inputs.activeInjuries.filter(({ pain }) => pain >= PENALTY_PAIN_THRESHOLD).length;
  const isLoadOnly =
    inputs.isHealthAccessMissing && components.length === 1 && components[0].name === 'load';
  const details = { isLoadOnly, components, injuryPenalty, cautions };
  if (components.length < 2 && !isLoadOnly) return { ...details, score: null, band: null };

  const score = Math.max(0, Math.round(sumBy(components, ({ points }) => points)) - injuryPenalty);
  return { ...details, score, band: getBand(score, cautions) };
}
