import { findExercise } from '@/domain/exercises/catalog';
import type { Exercise, SessionExercise, TrainingSession } from '@/types/records';

/** One exercise in one session. */
export interface HistoryEntry extends Pick<SessionExercise, 'kind' | 'sets' | 'notes'> {
  session: TrainingSession;
}

export interface ExerciseHistory extends Pick<SessionExercise, 'exerciseId' | 'name' | 'kind'> {
  /** Oldest first, and never empty. */
  entries: HistoryEntry[];
}

export type ExerciseHistories = ReadonlyMap<string, ExerciseHistory>;

/** Keyed by exercise id. An exercise that appears twice in a session gets one entry. */
export function groupByExercise(
  sessions: readonly TrainingSession[],
  customExercises: readonly Exercise[] = [],
): ExerciseHistories {
  const histories = new Map<string, ExerciseHistory>();
  for (const session of sessions) {
    for (const { exerciseId, name, kind, sets, notes } of session.exercises) {
      if (sets.length === 0) continue;
      let history = histories.get(exerciseId);
      if (!history) {
        const definition = findExercise(exerciseId, customExercises) ?? { name, kind };
        history = { exerciseId, name: definition.name, kind: definition.kind, entries: [] };
        histories.set(exerciseId, history);
      }
      const lastEntry = history.entries.at(-1);
      if (lastEntry?.session === session) lastEntry.sets = [...lastEntry.sets, ...sets];
      else history.entries.push({ session, kind, sets, notes });
    }
  }
  return histories;
}

/** The last time that the exercise was done outside session `id`, by `startAt` if it is given. */
export function findPreviousEntry(
  history: ExerciseHistory | undefined,
  { id, startAt }: { id: string; startAt: string | null },
): HistoryEntry | undefined {
  const startMs = startAt === null ? Infinity : Date.parse(startAt);
  return history?.entries.findLast(
    ({ session }) => session.id !== id && Date.parse(session.startAt) <= startMs,
  );
}

/** Most recently done first. */
export function sortByRecency(histories: ExerciseHistories): ExerciseHistory[] {
  const getLastStartMs = ({ entries }: ExerciseHistory): number =>
    Date.parse(entries[entries.length - 1].session.startAt);
  return [...histories.values()].sort(
    (first, second) => getLastStartMs(second) - getLastStartMs(first),
  );
}
