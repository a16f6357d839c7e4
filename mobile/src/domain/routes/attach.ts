import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { buildSession } from '@/domain/sessions/session';
import { LIMITS } from '@/types/limits.generated';
import type { Route, TrainingSession } from '@/types/records';

import { measureRoute } from './measure';

/** Stores `route`, and gives a session without a distance that of the route, with its time. */
export function planRouteAttachment(session: TrainingSession, route: Route): RecordChange[] {
  const changes = [buildUpsert('route', route)];
  const end = measureRoute(route.points)[route.points.length - 1];
  const distanceM = Math.round(end.distanceM);
  const isValidDistance = distanceM > 0 && distanceM <= LIMITS.TrainingSession.distanceM.max;
  if (session.distanceM !== null || !isValidDistance) return changes;

  const routeSec = Math.round(end.movingSec);
  const isValidTime = routeSec > 0 && routeSec <= LIMITS.TrainingSession.movingSec.max;
  const movingSec = session.movingSec ?? (isValidTime ? routeSec : null);
  const durationMin = Math.max(session.durationMin, Math.round((movingSec ?? 0) / 60));
  return [
    ...changes,
    buildUpsert('session', buildSession({ ...session, distanceM, movingSec, durationMin })),
  ];
}
