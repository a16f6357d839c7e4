import { indexByKnownIds } from '@/domain/duplicates/merge';
import type { IncomingSession } from '@/domain/duplicates/plan-ingestion';
import { getMainArt } from '@/domain/health/activity-types';
import {
  buildWorkoutSession,
  deriveWorkoutSessionId,
  type HealthWorkout,
  planLateDetails,
  type WorkoutDetails,
} from '@/domain/health/workouts';
import { canHaveRoute } from '@/domain/routes/route';

import { selectMaxHr } from './heart-rate';
import { ingestSessions } from './ingestion';
import { defineLocalValue } from './local-values';
import { saveRecords } from './records';
import { selectDisciplines, selectRecordById, selectSessions } from './selectors';
import type { AppThunk } from './state';

const EMPTY_DETAILS: WorkoutDetails = {
  distanceM: null,
  heartRates: [],
  track: [],
  requiresRouteConsent: false,
};

/** The ids of workouts whose route needs the athlete's consent, keyed by session id. */
export const routeConsentWorkoutIds = defineLocalValue<Record<string, string>>(
  'routeConsentWorkoutIds',
  {},
);

/** The workouts that are new, or whose session still lacks heart rate data or a route. */
function filterIncompleteWorkouts(workouts: HealthWorkout[]): AppThunk<Promise<HealthWorkout[]>> {
  return async (_dispatch, getState, { repository }) => {
    const deletedIds = new Set(await repository.readDeletedIds('session'));
    const knownSessions = indexByKnownIds(selectSessions(getState()));
    return workouts.filter((workout) => {
      const sessionId = deriveWorkoutSessionId(workout);
      const session = knownSessions.get(sessionId);
      if (!session) return !deletedIds.has(sessionId);
      const lacksRoute =
        canHaveRoute(session.discipline) && !selectRecordById(getState(), 'route', session.id);
      const lacksZones = session.hrZoneSec === null && selectMaxHr(getState()) !== null;
      return lacksRoute || lacksZones || session.avgHr === null;
    });
  };
}

function saveLateDetails(incoming: IncomingSession[]): AppThunk {
  return async (dispatch, getState, { repository }) => {
    const deletedRouteIds = new Set(await repository.readDeletedIds('route'));
    const knownSessions = indexByKnownIds(selectSessions(getState()));
    const changes = incoming.flatMap((item) => {
      const stored = knownSessions.get(item.session.id);
      if (!stored) return [];
      const acceptsRoute =
        !deletedRouteIds.has(stored.id) && !selectRecordById(getState(), 'route', stored.id);
      return planLateDetails(stored, item, acceptsRoute);
    });
    if (changes.length > 0) await dispatch(saveRecords(changes));
  };
}

/** Stores every workout, then rejects if the details of any could not be read. */
export function ingestWorkouts(workouts: HealthWorkout[], signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { services: { healthStore } }) => {
    const athlete = {
      maxHr: selectMaxHr(getState()),
      mainArt: getMainArt(selectSessions(getState()), selectDisciplines(getState())),
    };
    const incoming: IncomingSession[] = [];
    const consentWorkoutIds = { ...routeConsentWorkoutIds.select(getState()) };
    const errors: unknown[] = [];
    for (const workout of await dispatch(filterIncompleteWorkouts(workouts))) {
      const details = await healthStore.readWorkoutDetails(workout).catch((error: unknown) => {
        errors.push(error);
        return EMPTY_DETAILS;
      });
      if (signal.aborted) return;
      const item = buildWorkoutSession(workout, details, athlete);
      incoming.push(item);
      if (details.requiresRouteConsent) consentWorkoutIds[item.session.id] = workout.id;
    }
    if (incoming.length === 0) return;
    await dispatch(routeConsentWorkoutIds.save(consentWorkoutIds));
    await dispatch(saveLateDetails(incoming));
    await dispatch(ingestSessions(incoming));
    if (errors.length > 0) throw errors[0];
  };
}
