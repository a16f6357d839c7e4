import { clamp, range } from 'es-toolkit';

import { countDaysBetween } from '@/domain/dates/local-date';
import { type Category, getCategory } from '@/domain/sessions/disciplines';
import type { TrainingSession } from '@/types/records';

/** Counts `sessions`, which are in date order, in `bucketCount` equal spans of their date range. */
export function countSessionsOverTime(
  sessions: readonly TrainingSession[],
  bucketCount: number,
): Partial<Record<Category, number>>[] {
  const buckets = range(bucketCount).map((): Partial<Record<Category, number>> => ({}));
  if (sessions.length === 0) return buckets;
  const firstDate = sessions[0].localDate;
  const dayCount = countDaysBetween(firstDate, sessions[sessions.length - 1].localDate) || 1;
  for (const { localDate, discipline } of sessions) {
    const fraction = countDaysBetween(firstDate, localDate) / dayCount;
    const bucket = buckets[clamp(Math.floor(fraction * bucketCount), 0, bucketCount - 1)];
    const category = getCategory(discipline);
    bucket[category] = (bucket[category] ?? 0) + 1;
  }
  return buckets;
}
