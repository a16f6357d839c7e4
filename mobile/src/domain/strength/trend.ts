import { formatClock } from '@/domain/dates/format';
import { addDays, type LocalDate } from '@/domain/dates/local-date';
import type { ExerciseKind } from '@/domain/exercises/attributes';
import { formatCount } from '@/domain/text/numbers';
import { formatDistance } from '@/domain/units/distance';
import { formatWeight, getWeightUnit } from '@/domain/units/weight';
import type { StrengthSet, UnitSystem } from '@/types/records';

import type { ExerciseHistory, HistoryEntry } from './exercise-history';
import { getSetDistanceUnit } from './format';
import { measureSet, type PersonalRecord } from './personal-records';
import { estimateOneRepMax, sumVolumeKg } from './sets';

export type Metric = 'e1rm' | 'max_weight' | 'volume' | 'reps' | 'duration' | 'distance';

interface MetricDefinition {
  label: string;
  /** 0 when the entry has no such value. */
  measure: (entry: HistoryEntry) => number;
  format: (value: number, unitSystem: UnitSystem) => string;
}

function measureBest(getValue: (set: StrengthSet) => number | null): MetricDefinition['measure'] {
  return ({ sets }) =>
    sets.reduce((best, set) => (set.isWarmup ? best : Math.max(best, getValue(set) ?? 0)), 0);
}

function formatKg(weightKg: number, unitSystem: UnitSystem): string {
  return formatWeight(weightKg, getWeightUnit(unitSystem));
}

export const METRICS: Record<Metric, MetricDefinition> = {
  e1rm: { label: 'Est. 1RM', measure: measureBest(estimateOneRepMax), format: formatKg },
  max_weight: {
    label: 'Max weight',
    measure: measureBest((set) => set.weightKg),
    format: (weightKg, unitSystem) => formatWeight(weightKg, getWeightUnit(unitSystem), 2),
  },
  volume: { label: 'Volume', measure: (entry) => sumVolumeKg([entry]), format: formatKg },
  reps: {
    label: 'Most reps',
    measure: measureBest((set) => set.reps),
    format: (count) => formatCount(count, 'rep'),
  },
  duration: {
    label: 'Longest time',
    measure: measureBest((set) => set.durationSec),
    format: formatClock,
  },
  distance: {
    label: 'Longest distance',
    measure: measureBest((set) => set.distanceM),
    format: (distanceM, unitSystem) => formatDistance(distanceM, getSetDistanceUnit(unitSystem)),
  },
};

const METRICS_BY_KIND: Record<ExerciseKind, Metric[]> = {
  weighted: ['e1rm', 'max_weight', 'volume', 'reps', 'duration', 'distance'],
  bodyweight: ['reps', 'max_weight', 'e1rm', 'duration'],
  assisted: ['reps'],
  timed: ['duration', 'max_weight', 'distance', 'reps'],
  distance: ['max_weight', 'distance', 'duration', 'reps'],
};

export const TREND_RANGES = {
  month: { label: 'Month', dayCount: 30 },
  quarter: { label: '3 months', dayCount: 91 },
  year: { label: 'Year', dayCount: 365 },
  all: { label: 'All time', dayCount: null },
};

export type TrendRange = keyof typeof TREND_RANGES;

export interface TrendPoint {
  date: LocalDate;
  value: number;
}

function hasMetric({ entries }: ExerciseHistory, metric: Metric): boolean {
  return entries.some((entry) => METRICS[metric].measure(entry) > 0);
}

/** The metrics that `history` has values for, the main one first. */
export function listMetrics(history: ExerciseHistory): Metric[] {
  return METRICS_BY_KIND[history.kind].filter((metric) => hasMetric(history, metric));
}

/** The first of `listMetrics`, without scanning the whole history for each absent metric. */
export function findMainMetric(history: ExerciseHistory): Metric | undefined {
  return METRICS_BY_KIND[history.kind].find((metric) => hasMetric(history, metric));
}

/** One point for each session with a value, oldest first. */
export function buildTrend({ entries }: ExerciseHistory, metric: Metric): TrendPoint[] {
  return entries
    .map((entry) => ({ date: entry.session.localDate, value: METRICS[metric].measure(entry) }))
    .filter(({ value }) => value > 0);
}

export function sliceTrend(
  points: TrendPoint[],
  range: TrendRange,
  today: LocalDate,
): TrendPoint[] {
  const { dayCount } = TREND_RANGES[range];
  if (dayCount === null) return points;
  const startDate = addDays(today, 1 - dayCount);
  return points.filter(({ date }) => date >= startDate);
}

/** Three months when that draws a line for one of `trends`, and otherwise all time. */
export function chooseDefaultRange(trends: TrendPoint[][], today: LocalDate): TrendRange {
  return trends.some((points) => sliceTrend(points, 'quarter', today).length > 1)
    ? 'quarter'
    : 'all';
}

/** From the first point to the last: "↑ 7.5 kg" or "No change". null with fewer than 2 points. */
export function formatTrendChange(
  points: TrendPoint[],
  metric: Metric,
  unitSystem: UnitSystem,
): string | null {
  if (points.length < 2) return null;
  const difference = points[points.length - 1].value - points[0].value;
  const { format } = METRICS[metric];
  const amount = format(Math.abs(difference), unitSystem);
  if (amount === format(0, unitSystem)) return 'No change';
  return `${difference > 0 ? '↑' : '↓'} ${amount}`;
}

/** From the set, because the rounded `valueKg` would not read back as typed in pounds. */
export function formatRecordValue({ set, kind }: PersonalRecord, unitSystem: UnitSystem): string {
  return METRICS[kind].format(measureSet(set, kind), unitSystem);
}

/** "Est. 1RM 116.7 kg". */
export function describeRecord(record: PersonalRecord, unitSystem: UnitSystem): string {
  return `${METRICS[record.kind].label} ${formatRecordValue(record, unitSystem)}`;
}
