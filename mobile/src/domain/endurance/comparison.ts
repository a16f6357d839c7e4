import { normalizeText } from '@/domain/text/search';
import type { TrainingSession } from '@/types/records';

const MAX_DISTANCE_DIFFERENCE_RATIO = 0.2;

function isSameName(first: string | null, second: string | null): boolean {
  return first === second || normalizeText(first ?? '') === normalizeText(second ?? '');
}

/**
 * The latest earlier session of the same sport that has a distance: one with the same routine
 * name, or else one within 20% of the distance. `sessions` must be in date order.
 */
export function findComparableSession(
  sessions: readonly TrainingSession[],
  session: TrainingSession,
): TrainingSession | undefined {
  const { distanceM, routineName } = session;
  if (distanceM === null) return undefined;
  const candidates = sessions.filter(
    (other) =>
      other.discipline === session.discipline &&
      other.startAt < session.startAt &&
      other.distanceM !== null &&
      isSameName(other.activityName, session.activityName),
  );
  const sameRoutine = routineName
    ? candidates.findLast((other) => isSameName(other.routineName, routineName))
    : undefined;
  return (
    sameRoutine ??
    candidates.findLast(
      (other) =>
        Math.abs((other.distanceM ?? 0) - distanceM) <= distanceM * MAX_DISTANCE_DIFFERENCE_RATIO,
    )
  );
}
