import { millisecondsInMinute } from 'date-fns/constants';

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

function comparePriority(first: TrainingSession, second: TrainingSession): number {
  const difference = SOURCE_PRIORITY.indexOf(first.source) - SOURCE_PRIORITY.indexOf(second.source);
  return difference || (first.id < second.id ? -1 : 1);
}

/**
 * Partitions the automatic sessions into groups of duplicates, each with the session to keep at
 * index 0. The result does not depend on the order of `sessions`.
 */
export function groupDuplicates(sessions: readonly TrainingSession[]): TrainingSession[][] {
  // A duplicate starts in the same or an adjacent time bucket, which keeps the search linear.
  const groupsByBucket = new Map<string, TrainingSession[][]>();
  for (const session of sessions.filter(isAutomatic).sort(comparePriority)) {
    const bucketIndex = Math.floor(Date.parse(session.startAt) / MAX_START_DIFFERENCE_MS);
    const keys = [0, -1, 1].map((offset) => `${session.discipline}:${bucketIndex + offset}`);
    const group = keys
      .flatMap((key) => groupsByBucket.get(key) ?? [])
      .find(([kept]) => isDuplicate(kept, session));
    if (group) group.push(session);
    else groupsByBucket.set(keys[0], [...(groupsByBucket.get(keys[0]) ?? []), [session]]);
  }
  return [...groupsByBucket.values()].flat();
}
