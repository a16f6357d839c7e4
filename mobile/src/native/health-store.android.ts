import { millisecondsInHour } from 'date-fns/constants';
import { invert } from 'es-toolkit';
import {
  ExerciseType,
  readRecord,
  type RecordResult,
  requestExerciseRoute,
  revokeAllPermissions,
  SleepStageType,
} from 'react-native-health-connect';

import type { TimeRange } from '@/domain/health/readings';
import type { HealthWorkout } from '@/domain/health/workouts';
import type { TrackPoint } from '@/domain/routes/route';
import { type HealthStore, HealthStoreError } from '@/services/health-store';

import {
  initializeClient,
  listGrantedTypes,
  openSettings,
  readAllRecords,
  readDistanceM,
  requestReadPermissions,
} from './health-connect-client';
import { subscribeToBackgroundRuns, unregisterHealthTask } from './health-task';

const EXERCISE_TYPE_NAMES: Record<number, string | undefined> = invert(ExerciseType);
const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];
/** A series is selected by its start time, and some wearables write one for each hour. */
const HEART_RATE_LOOKBACK_MS = millisecondsInHour;

type Location = Awaited<ReturnType<typeof requestExerciseRoute>>[number];

function convertRange(record: { startTime: string; endTime: string }): TimeRange {
  return { startMs: Date.parse(record.startTime), endMs: Date.parse(record.endTime) };
}

/** A session without known stages counts as asleep throughout. */
function listAsleepRanges(session: RecordResult<'SleepSession'>): TimeRange[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
  if (stages.length === 0) return [convertRange(session)];
  return stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)).map(convertRange);
}

function convertLocation({ latitude, longitude, altitude, time }: Location): TrackPoint {
  // Despite the declared type, the module returns `{ inMeters }`, with 0 for a missing altitude.
  const elevationM = (altitude as { inMeters?: number } | undefined)?.inMeters || null;
  return { latitude, longitude, elevationM, timestampMs: Date.parse(time) };
}

function convertWorkout(record: RecordResult<'ExerciseSession'>): HealthWorkout[] {
  if (!record.metadata?.id) return [];
  const offsetSec = record.startZoneOffset?.totalSeconds;
  return [
    {
      ...convertRange(record),
      id: record.metadata.id,
      activityType: EXERCISE_TYPE_NAMES[record.exerciseType] ?? 'OTHER_WORKOUT',
      utcOffsetMin: offsetSec === undefined ? undefined : Math.round(offsetSec / 60),
      title: record.title,
      notes: record.notes,
    },
  ];
}

export const healthStore: HealthStore = {
  name: 'Health Connect',
  source: 'health_connect',
  subscribeToBackgroundRuns,
  openSettings,

  async requestAccess() {
    await requestReadPermissions();
    return (await listGrantedTypes()).length > 0;
  },

  async readSamples(range) {
    const sleepSessions = await readAllRecords('SleepSession', range);
    const hrvRecords = await readAllRecords('HeartRateVariabilityRmssd', range);
    const restingHrRecords = await readAllRecords('RestingHeartRate', range);
    return {
      sleep: sleepSessions.flatMap(listAsleepRanges),
      hrvMs: hrvRecords.map((record) => ({
        timestampMs: Date.parse(record.time),
        value: record.heartRateVariabilityMillis,
      })),
      restingHr: restingHrRecords.map((record) => ({
        timestampMs: Date.parse(record.time),
        value: record.beatsPerMinute,
      })),
    };
  },

  async readWorkouts(range) {
    return (await readAllRecords('ExerciseSession', range)).flatMap(convertWorkout);
  },

  async readWorkoutDetails(workout) {
    const seriesRange = { startMs: workout.startMs - HEART_RATE_LOOKBACK_MS, endMs: workout.endMs };
    const heartRates = (await readAllRecords('HeartRate', seriesRange))
      .flatMap(({ samples }) => samples)
      .map(({ time, beatsPerMinute }) => ({ timestampMs: Date.parse(time), bpm: beatsPerMinute }))
      .filter(({ timestampMs }) => timestampMs >= workout.startMs);
    const { exerciseRoute } = await readRecord('ExerciseSession', workout.id);
    return {
      heartRates,
      distanceM: await readDistanceM(workout),
      track: (exerciseRoute?.route ?? []).map(convertLocation),
      // Declared as a numeric enum, but the module returns its name.
      requiresRouteConsent: String(exerciseRoute?.type) === 'CONSENT_REQUIRED',
    };
  },

  async requestRoute(workoutId) {
    await initializeClient();
    return (await requestExerciseRoute(workoutId)).map(convertLocation);
  },

  async disconnect() {
    await unregisterHealthTask();
    try {
      await initializeClient();
      await revokeAllPermissions();
    } catch (error) {
      // Without Health Connect there is no permission to revoke.
      if (!(error instanceof HealthStoreError)) throw error;
    }
  },
};
