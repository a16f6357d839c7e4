import { millisecondsInMinute } from 'date-fns/constants';

import { forEachInBatches } from '@/domain/collections/batches';
import type { TrainingSession } from '@/types/records';

const MAX_START_DIFFERENCE_MS = 5 * millisecondsInMinute;
const MAX_DURATION_DIFFERENCE_PERCENT = 10;

/** Of two duplicates, the session whose source comes first is kept. */
const SOURCE_PRIORITY: TrainingSession['source'][] = [
  'watch',
  'csv_hevy',
  'csv_strong',
  'csv_fitbod',
  'csv_garmin',
  'csv_strava',
  'health',
];

export function isAutomatic({ source }: TrainingSession): boolean {
  return SOURCE_PRIORITY.includes(source);
}

function isDuplicate(first: TrainingSession, second: TrainingSession): boolean {
  const startDifferenceMs = Math.abs(Date.parse(first.startAt) - Date.parse(second.startAt));
  const durationDifferenceMin = Math.abs(first.durationMin - second.durationMin);
  const longerDurationMin = Math.max(first.durationMin, second.durationMin);
  return (
    startDifferenceMs <= MAX_START_DIFFERENCE_MS &&
    durationDifferenceMin * 100 <= longerDurationMin * MAX_DURATION_DIFFERENCE_PERCENT
  );
}

/** The automatic sessions, by source and then by id. Each source is sorted when it is reached. */
function* iterateByPriority(sessions: readonly TrainingSession[]): Generator<TrainingSession> {
  for (const source of SOURCE_PRIORITY) {
    yield* sessions
      .filter((session) => session.source === source)
      .sort((first, second) => (first.id < second.id ? -1 : 1));
  }
}

/**
 * Partitions the automatic sessions into groups of duplicates, each with the session to keep at
 * index 0. The result does not depend on the order of `sessions`.
 */
export async function groupDuplicates(
  sessions: readonly TrainingSession[],
): Promise<TrainingSession[][]> {
  // A duplicate starts in the same or an adjacent time bucket, which keeps the search linear.
  const groupsByBucket = new Map<string, TrainingSession[][]>();
  await forEachInBatches(iterateByPriority(sessions), (session) => {
    const bucketIndex = Math.floor(Date.parse(session.startAt) / MAX_START_DIFFERENCE_MS);
    const keys = [0, -1, 1].map((offset) => `${session.discipline}:${bucketIndex + offset}`);
    const group = keys
      .flatMap((key) => groupsByBucket.get(key) ?? [])
      .find(([kept]) => isDuplicate(kept, session));
    if (group) group.push(session);
    else groupsByBucket.set(keys[0], [...(groupsByBucket.get(keys[0]) ?? []), [session]]);
  });
  return [...groupsByBucket.values()].flat();
}
