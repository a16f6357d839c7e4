import { uniq } from 'es-toolkit';

import type { TrainingSession } from '@/types/records';

const RECENT_SESSION_COUNT = 300;

/** The distinct values of recent sessions, newest first, for suggestion chips. */
export function listRecentValues(
  sessions: readonly TrainingSession[],
  getValues: (session: TrainingSession) => string[] | string | null,
  limit: number,
): string[] {
  const recentSessions = sessions.slice(-RECENT_SESSION_COUNT).reverse();
  return uniq(recentSessions.flatMap((session) => getValues(session) ?? [])).slice(0, limit);
}
