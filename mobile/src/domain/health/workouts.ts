import { clamp } from 'es-toolkit';

import type { IncomingSession } from '@/domain/duplicates/plan-ingestion';
import { type HeartRateSample, summarizeHeartRate } from '@/domain/heart-rate/samples';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { deriveId } from '@/domain/records/ids';
import { buildRoute, canHaveRoute, type TrackPoint } from '@/domain/routes/route';
import { buildSession } from '@/domain/sessions/session';
import { buildSessionStart } from '@/domain/sessions/start-time';
import { sanitizeText } from '@/domain/text/sanitize';
import { LIMITS } from '@/types/limits.generated';
import type { TrainingSession } from '@/types/records';

import { classifyActivity } from './activity-types';
import type { TimeRange } from './readings';

const limits = LIMITS.TrainingSession;
const MEASURED_FIELDS = ['avgHr', 'hrZoneSec', 'distanceM'] as const;

export interface HealthWorkout extends TimeRange {
  id: string;
  /** The platform's constant name. */
  activityType: string;
  /** Defaults to the phone's offset at `startMs`. */
  utcOffsetMin?: number;
  /** The duration without pauses. */
  activeSec?: number;
  title?: string;
  notes?: string;
}

/** What takes further queries, and is therefore read only when it is needed. */
export interface WorkoutDetails {
  distanceM: number | null;
  heartRates: HeartRateSample[];
  track: TrackPoint[];
  /** Health Connect has a route that it releases only through `requestRoute`. */
  requiresRouteConsent: boolean;
}

export function deriveWorkoutSessionId(workout: HealthWorkout): string {
  return deriveId('session', 'health', workout.id);
}

function getDurationMin({ startMs, endMs, activeSec }: HealthWorkout): number {
  const elapsedSec = (endMs - startMs) / 1000;
  // A workout that was paused for most of its time was left running.
  const durationSec = activeSec && activeSec * 2 < elapsedSec ? activeSec : elapsedSec;
  return clamp(Math.round(durationSec / 60), limits.durationMin.min, limits.durationMin.max);
}

export function buildWorkoutSession(
  workout: HealthWorkout,
  details: WorkoutDetails,
  athlete: { maxHr: number | null; mainArt: string },
): IncomingSession {
  const activity = classifyActivity(workout.activityType, athlete.mainArt);
  const distanceM = Math.round(details.distanceM ?? 0);
  // Steps on the mat or in the gym are also reported as distance.
  const hasDistance =
    canHaveRoute(activity.discipline) && distanceM > 0 && distanceM <= limits.distanceM.max;
  const session = buildSession({
    ...buildSessionStart(new Date(workout.startMs), workout.utcOffsetMin),
    ...activity,
    ...summarizeHeartRate(details.heartRates, workout.endMs, athlete.maxHr),
    id: deriveWorkoutSessionId(workout),
    source: 'health',
    externalId: workout.id,
    durationMin: getDurationMin(workout),
    distanceM: hasDistance ? distanceM : null,
    movingSec:
      hasDistance && workout.activeSec
        ? clamp(Math.round(workout.activeSec), limits.movingSec.min, limits.movingSec.max)
        : null,
    routineName: sanitizeText(workout.title?.slice(0, limits.routineName.maxLength) ?? '') || null,
    notes: sanitizeText(workout.notes?.slice(0, limits.notes.maxLength) ?? ''),
  });
  return { session, route: buildRoute(session, details.track) };
}

/** Adds to `stored` the heart rate, distance and route that reached the health store later. */
export function planLateDetails(
  stored: TrainingSession,
  { session, route }: IncomingSession,
  acceptsRoute: boolean,
): RecordChange[] {
  const timestampMs = Date.parse(stored.startAt);
  const lateFields = MEASURED_FIELDS.filter(
    (field) => stored[field] === null && session[field] !== null,
  ).map((field) => [field, session[field]]);
  const changes: RecordChange[] = [];
  if (lateFields.length > 0) {
    const updated = buildSession({ ...stored, ...Object.fromEntries(lateFields) });
    changes.push(buildUpsert('session', updated, timestampMs));
  }
  if (route && acceptsRoute) {
    changes.push(buildUpsert('route', { ...route, id: stored.id }, timestampMs));
  }
  return changes;
}
