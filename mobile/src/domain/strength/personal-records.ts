import { round } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import type { StrengthSet, TrainingSession } from '@/types/records';

import { type ExerciseHistory, groupByExercise } from './exercise-history';
import { estimateOneRepMax } from './sets';

type RecordKind = 'max_weight' | 'e1rm';

export interface PersonalRecord {
  exerciseId: string;
  exerciseName: string;
  kind: RecordKind;
  /** Rounded to 0.1 kg. */
  valueKg: number;
  /** The set of the record that this one beat. null for a first lift. */
  previousSet: StrengthSet | null;
  set: StrengthSet;
  sessionId: string;
  achievedAt: string;
  localDate: LocalDate;
}

const RECORD_KINDS: RecordKind[] = ['max_weight', 'e1rm'];

/** Unrounded, in kg. 0 when `set` does not count for `kind`. */
export function measureSet(set: StrengthSet, kind: RecordKind): number {
  if (kind === 'e1rm') return estimateOneRepMax(set);
  return set.isWarmup ? 0 : set.weightKg;
}

/** The best set above `thresholdKg`. Of two sets with one value, the one with more reps. */
function findBestSet(
  sets: readonly StrengthSet[],
  kind: RecordKind,
  thresholdKg: number,
): StrengthSet | undefined {
  let bestSet: StrengthSet | undefined;
  let bestValueKg = thresholdKg;
  for (const set of sets) {
    const valueKg = measureSet(set, kind);
    const hasMoreReps = bestSet !== undefined && (set.reps ?? 0) > (bestSet.reps ?? 0);
    if (valueKg > bestValueKg || (valueKg === bestValueKg && hasMoreReps)) {
      bestSet = set;
      bestValueKg = valueKg;
    }
  }
  return bestSet;
}

/** The best of `sets`, when it beats `recordKg` at 0.1 kg. */
function findRecordSet(
  sets: readonly StrengthSet[],
  kind: RecordKind,
  recordKg: number,
): StrengthSet | undefined {
  const set = findBestSet(sets, kind, recordKg);
  return set && round(measureSet(set, kind), 1) > recordKg ? set : undefined;
}

/** Those of `sets` that beat a standing record. `earlierRecords` are one exercise's, oldest first. */
export function listRecordSets(
  sets: readonly StrengthSet[],
  earlierRecords: readonly PersonalRecord[],
): StrengthSet[] {
  return listCurrentRecords(earlierRecords).flatMap(
    ({ kind, valueKg }) => findRecordSet(sets, kind, valueKg) ?? [],
  );
}

/** Every record of one exercise, oldest first. A tie at 0.1 kg is not a record. */
export function deriveExerciseRecords(history: ExerciseHistory): PersonalRecord[] {
  const records: PersonalRecord[] = [];
  const currentRecords: Partial<Record<RecordKind, PersonalRecord>> = {};
  for (const entry of history.entries) {
    if (entry.kind === 'assisted') continue;
    for (const kind of RECORD_KINDS) {
      const current = currentRecords[kind];
      const set = findRecordSet(entry.sets, kind, current?.valueKg ?? 0);
      if (!set) continue;
      const record = {
        exerciseId: history.exerciseId,
        exerciseName: history.name,
        kind,
        valueKg: round(measureSet(set, kind), 1),
        previousSet: current?.set ?? null,
        set,
        sessionId: entry.session.id,
        achievedAt: entry.session.startAt,
        localDate: entry.session.localDate,
      };
      currentRecords[kind] = record;
      records.push(record);
    }
  }
  return records;
}

/** Every record ever set, by exercise and then oldest first. `sessions` must be in date order. */
export function derivePersonalRecords(sessions: readonly TrainingSession[]): PersonalRecord[] {
  return [...groupByExercise(sessions).values()].flatMap(deriveExerciseRecords);
}

/** The standing record of each exercise and kind. */
export function listCurrentRecords(records: readonly PersonalRecord[]): PersonalRecord[] {
  return [
    ...new Map(records.map((record) => [`${record.exerciseId}:${record.kind}`, record])).values(),
  ];
}
