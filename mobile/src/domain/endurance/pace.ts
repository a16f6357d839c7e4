import { round } from 'es-toolkit';

import { formatClock } from '@/domain/dates/format';
import { convertToMetres, getDefaultDistanceUnit } from '@/domain/units/distance';
import type { TrainingSession, UnitSystem } from '@/types/records';

const SECONDS_PER_HOUR = 3600;
const ROWING_ACTIVITY = /\brow|\berg\b/i;
const ON_FOOT_ACTIVITY = /walk|hik|ruck|run|trek/i;

/** How a sport states its rate: time per `distanceM`, or `distanceM` units per hour. */
export interface PaceConvention {
  kind: 'pace' | 'speed';
  distanceM: number;
  /** Such as "/km" or "mph". */
  unit: string;
}

export function getPaceConvention(
  { discipline, activityName }: Pick<TrainingSession, 'discipline' | 'activityName'>,
  unitSystem: UnitSystem,
): PaceConvention {
  const unit = getDefaultDistanceUnit(discipline, unitSystem);
  const otherActivity = discipline === 'other' ? (activityName ?? '') : '';
  if (discipline === 'swimming') {
    return { kind: 'pace', distanceM: convertToMetres(100, unit), unit: `/100 ${unit}` };
  }
  if (ROWING_ACTIVITY.test(otherActivity)) return { kind: 'pace', distanceM: 500, unit: '/500 m' };
  const distanceM = convertToMetres(1, unit);
  return discipline === 'running' || ON_FOOT_ACTIVITY.test(otherActivity)
    ? { kind: 'pace', distanceM, unit: `/${unit}` }
    : { kind: 'speed', distanceM, unit: unit === 'km' ? 'km/h' : 'mph' };
}

/** From the moving time where there is one. */
export function getSpeedMps({
  distanceM,
  movingSec,
  durationMin,
}: Pick<TrainingSession, 'movingSec' | 'durationMin'> & { distanceM: number }): number {
  return distanceM / (movingSec ?? durationMin * 60);
}

function convertSpeed(speedMps: number, { kind, distanceM }: PaceConvention): number {
  return kind === 'pace'
    ? Math.round(distanceM / speedMps)
    : round((speedMps * SECONDS_PER_HOUR) / distanceM, 1);
}

function formatRate(rate: number, { kind }: PaceConvention): string {
  return kind === 'pace' ? formatClock(rate) : rate.toFixed(1);
}

/** "5:12" or "28.4", without the unit. */
export function formatPace(speedMps: number, convention: PaceConvention): string {
  return formatRate(convertSpeed(speedMps, convention), convention);
}

/** "0:08 /km faster" or "1.2 km/h slower". null when nothing changed. */
export function formatPaceChange(
  speedMps: number,
  previousSpeedMps: number,
  convention: PaceConvention,
): string | null {
  const difference =
    convertSpeed(speedMps, convention) - convertSpeed(previousSpeedMps, convention);
  if (difference === 0) return null;
  const direction = speedMps > previousSpeedMps ? 'faster' : 'slower';
  return `${formatRate(Math.abs(difference), convention)} ${convention.unit} ${direction}`;
}
