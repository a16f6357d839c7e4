// What a file says, before the athlete's answers settle its units, durations and activity types.
import type { WeightUnit } from '@/domain/units/weight';
import type { DistanceUnit, ImportSource } from '@/types/records';

export interface SkippedRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  reason: string;
}

/** A measure that the row leaves empty is 0. A unit that it does not state is null. */
export interface ParsedSet {
  rowNumber: number;
  reps: number;
  weight: number;
  weightUnit: WeightUnit | null;
  distance: number;
  distanceUnit: DistanceUnit | null;
  durationSec: number;
  rpe: number;
  isWarmup: boolean;
  /** A translated set tag, which may or may not mean warmup. */
  unknownTag: string | null;
}

export interface ParsedExercise {
  name: string;
  notes: string;
  sets: ParsedSet[];
}

export interface ParsedActivity {
  /** The activity type as written, such as "Hardloopsessie". */
  type: string;
  distance: number;
  /** `pool` is metres or yards, and null is any unit. */
  distanceUnit: DistanceUnit | 'pool' | null;
  movingSec: number;
  rpe: number;
  avgHr: number;
  routeFileName: string;
}

/** The rows of one session. Dates are parsed later, since only the whole file shows their order. */
export interface RowGroup {
  rowNumber: number;
  startText: string;
  endText: string;
  name: string;
  notes: string;
  durationSec: number;
  exercises: ParsedExercise[];
  activity: ParsedActivity | null;
}

export interface ParsedSession extends RowGroup {
  /** A hash of the source, the written start time and the name. Also the `externalId`. */
  id: string;
  /** A local time is read in the phone's time zone. */
  start: Date;
  /** The written start in the UTC fields, when it is a local time without an offset. */
  localWallClock: Date | null;
}

export interface ParsedFile {
  source: ImportSource;
  /** Rows below the header that are not empty. */
  rowCount: number;
  /** Oldest first. */
  sessions: ParsedSession[];
  skippedRows: SkippedRow[];
  /** What the figures suggest for distances without a unit, if anything. */
  likelyDistanceUnit: DistanceUnit | null;
}

export function listSets(session: RowGroup): ParsedSet[] {
  return session.exercises.flatMap(({ sets }) => sets);
}

export function skipGroup(group: RowGroup, reason: string): SkippedRow[] {
  const sets = listSets(group);
  return (sets.length > 0 ? sets : [group]).map(({ rowNumber }) => ({ rowNumber, reason }));
}
