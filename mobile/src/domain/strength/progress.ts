import { groupBy, maxBy, uniqBy } from 'es-toolkit';

import { addDays, type LocalDate } from '@/domain/dates/local-date';

import { type ExerciseHistories, type ExerciseHistory, sortByRecency } from './exercise-history';
import { measureSet, type PersonalRecord } from './personal-records';
import { buildTrend, findMainMetric, type Metric, type TrendPoint } from './trend';

const NEW_RECORD_DAY_COUNT = 14;

export interface ExerciseProgress {
  history: ExerciseHistory;
  metric: Metric;
  points: TrendPoint[];
  best: TrendPoint;
  maxWeightRecord?: PersonalRecord;
  hasNewRecord: boolean;
}

/** The exercises with a record in the last 14 days. */
export function listNewRecordExerciseIds(
  records: readonly PersonalRecord[],
  today: LocalDate,
): Set<string> {
  const startDate = addDays(today, 1 - NEW_RECORD_DAY_COUNT);
  return new Set(
    records.filter((record) => record.localDate >= startDate).map((record) => record.exerciseId),
  );
}

/** Each exercise with a working set, by its main metric, most recently done first. */
export function buildProgressList(
  histories: ExerciseHistories,
  records: readonly PersonalRecord[],
  today: LocalDate,
): ExerciseProgress[] {
  const recordsByExerciseId = groupBy(records, (record) => record.exerciseId);
  const newRecordIds = listNewRecordExerciseIds(records, today);
  return sortByRecency(histories).flatMap((history) => {
    const metric = findMainMetric(history);
    if (!metric) return [];
    const points = buildTrend(history, metric);
    const best = maxBy(points, (point) => point.value) ?? points[0];
    const maxWeightRecord = (recordsByExerciseId[history.exerciseId] ?? []).findLast(
      (record) => record.kind === 'max_weight',
    );
    const hasNewRecord = newRecordIds.has(history.exerciseId);
    return [{ history, metric, points, best, maxWeightRecord, hasNewRecord }];
  });
}

/** One record for each exercise, for tickets: improvements before first lifts, then the heaviest. */
export function listTicketRecords(records: readonly PersonalRecord[]): PersonalRecord[] {
  const sorted = [...records].sort(
    (first, second) =>
      Number(second.previousSet !== null) - Number(first.previousSet !== null) ||
      measureSet(second.set, second.kind) - measureSet(first.set, first.kind),
  );
  return uniqBy(sorted, (record) => record.exerciseId);
}
