import { normalizeText } from '@/domain/text/search';
import type { TrainingSession } from '@/types/records';

const MAX_DISTANCE_DIFFERENCE_RATIO = 0.2;
/** Strava names an activity after its time of day, and Garmin after its place and sport. */
const GENERATED_NAME =
  /^(Morning|Lunch|Afternoon|Evening|Night) \w+$|\b(Running|Cycling|Swimming)$/;

function isSameName(first: string | null, second: string | null): boolean {
  return first === second || normalizeText(first ?? '') === normalizeText(second ?? '');
}

export function isSameSport(first: TrainingSession, second: TrainingSession): boolean {
  return (
    first.discipline === second.discipline && isSameName(first.activityName, second.activityName)
  );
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
      other.startAt < session.startAt && other.distanceM !== null && isSameSport(other, session),
  );
  const isRoutine = routineName !== null && !GENERATED_NAME.test(routineName);
  const sameRoutine = isRoutine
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
