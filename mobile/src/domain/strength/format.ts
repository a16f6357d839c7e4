import { formatClock } from '@/domain/dates/format';
import type { ExerciseKind } from '@/domain/exercises/attributes';
import { formatChange, formatCount, formatNumber } from '@/domain/text/numbers';
import { formatDistance } from '@/domain/units/distance';
import { convertFromKg, getWeightUnit } from '@/domain/units/weight';
import type { DistanceUnit, StrengthSet, UnitSystem } from '@/types/records';

import { getIndexInGroup, listWorkingSets } from './sets';

/** Weight is added to the body, or taken off it by the machine. */
export const WEIGHT_SIGNS: Record<ExerciseKind, string> = {
  weighted: '',
  bodyweight: '+',
  assisted: '−',
  timed: '+',
  distance: '',
};

export function getSetDistanceUnit(unitSystem: UnitSystem): DistanceUnit {
  return unitSystem === 'metric' ? 'm' : 'yd';
}

/** "W" for a warmup, and otherwise the number of the working set. */
export function formatSetNumber(sets: readonly { isWarmup: boolean }[], index: number): string {
  return sets[index].isWarmup ? 'W' : String(getIndexInGroup(sets, index) + 1);
}

/** "set 2" or "warmup 1". */
export function formatSetName(sets: readonly { isWarmup: boolean }[], index: number): string {
  return `${sets[index].isWarmup ? 'warmup' : 'set'} ${getIndexInGroup(sets, index) + 1}`;
}

/** "100 kg × 5", "12 reps", "1:30" or "32 kg × 40 m". */
export function formatSet(
  { weightKg, reps, durationSec, distanceM }: StrengthSet,
  kind: ExerciseKind,
  unitSystem: UnitSystem,
  { hasWeightUnit = true } = {},
): string {
  const amount = [
    reps !== null && (weightKg > 0 ? String(reps) : formatCount(reps, 'rep')),
    distanceM !== null && formatDistance(distanceM, getSetDistanceUnit(unitSystem)),
    durationSec !== null && formatClock(durationSec),
  ]
    .filter(Boolean)
    .join(' in ');
  if (weightKg === 0) return amount;
  const unit = getWeightUnit(unitSystem);
  const weight = WEIGHT_SIGNS[kind] + formatNumber(convertFromKg(weightKg, unit), 2);
  return `${hasWeightUnit ? `${weight} ${unit}` : weight} × ${amount}`;
}

interface SetChange {
  text: string;
  isImprovement: boolean;
}

/** The first of weight, reps, distance and time that differs from `previous`. */
export function describeSetChange(
  set: StrengthSet,
  previous: StrengthSet,
  kind: ExerciseKind,
  unitSystem: UnitSystem,
): SetChange | null {
  const unit = getWeightUnit(unitSystem);
  const weightDifference = convertFromKg(set.weightKg - previous.weightKg, unit);
  const weightChange = formatChange(weightDifference, 2);
  if (weightChange) {
    const isImprovement = kind === 'assisted' ? weightDifference < 0 : weightDifference > 0;
    return { text: `${weightChange} ${unit}`, isImprovement };
  }
  const formatters = {
    reps: (count: number) => formatCount(count, 'rep'),
    distanceM: (distanceM: number) => formatDistance(distanceM, getSetDistanceUnit(unitSystem)),
    durationSec: formatClock,
  };
  for (const field of ['reps', 'distanceM', 'durationSec'] as const) {
    const [value, previousValue] = [set[field], previous[field]];
    if (value === null || previousValue === null || value === previousValue) continue;
    const isImprovement = value > previousValue;
    const difference = formatters[field](Math.abs(value - previousValue));
    return { text: `${isImprovement ? '↑' : '↓'} ${difference}`, isImprovement };
  }
  return null;
}

/** "110×5", or the weight with its unit for a set without reps. */
export function formatTicketSet({ weightKg, reps }: StrengthSet, unitSystem: UnitSystem): string {
  const unit = getWeightUnit(unitSystem);
  const weight = formatNumber(convertFromKg(weightKg, unit), 2);
  return reps === null ? `${weight} ${unit}` : `${weight}×${reps}`;
}

/** The working sets, with equal neighbours joined: "3 sets of 100 kg × 5, 90 kg × 8". */
export function summarizeSets(
  sets: StrengthSet[],
  kind: ExerciseKind,
  unitSystem: UnitSystem,
): string {
  const runs: { text: string; count: number }[] = [];
  for (const set of listWorkingSets(sets)) {
    const text = formatSet(set, kind, unitSystem);
    const lastRun = runs.at(-1);
    if (lastRun?.text === text) lastRun.count += 1;
    else runs.push({ text, count: 1 });
  }
  const parts = runs.map(({ text, count }) => (count > 1 ? `${count} sets of ${text}` : text));
  return parts.join(', ') || 'Warmup only';
}
