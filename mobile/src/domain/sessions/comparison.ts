import { normalizeText } from '@/domain/text/search';
import type { TrainingSession } from '@/types/records';

import { getSessionTitle } from './labels';

/** The last earlier session with the same routine name, or without one, the same title. */
export function findPreviousSession(
  sessions: readonly TrainingSession[],
  session: TrainingSession,
): TrainingSession | undefined {
  const title = normalizeText(getSessionTitle(session));
  return sessions.findLast(
    (candidate) =>
      candidate.startAt < session.startAt &&
      candidate.discipline === session.discipline &&
      normalizeText(getSessionTitle(candidate)) === title,
  );
}
