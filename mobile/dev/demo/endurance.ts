import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { buildDistanceStep, buildTimeStep, type IntervalBlock } from '@/domain/endurance/intervals';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { buildRoute } from '@/domain/routes/route';
import { buildSession } from '@/domain/sessions/session';
import { buildLocalStart } from '@/domain/sessions/start-time';
import type { TrainingSession } from '@/types/records';

import { generateTrack } from '../generate-track';
import type { DemoContext } from './demo-context';

/** Only recent sessions have a route, which keeps the demo account small. */
const ROUTE_DAY_COUNT = 120;
/** How much slower the athlete was for each day further back. */
const DAILY_SLOWDOWN_RATIO = 0.00016;

interface Workout {
  fields: Pick<TrainingSession, 'discipline'> & Partial<TrainingSession>;
  distanceM: number;
  secPerKm: number;
  avgHr: number;
  zoneFractions: number[];
}

function buildIntervals(repeatCount: number, workM: number, recoverySec: number): IntervalBlock[] {
  const easyBlock = { repeatCount: 1, work: buildTimeStep(480), recovery: null };
  const repeats = {
    repeatCount,
    work: buildDistanceStep(workM),
    recovery: buildTimeStep(recoverySec),
  };
  return [
    { kind: 'warmup', ...easyBlock },
    { kind: 'repeat', ...repeats },
    { kind: 'cooldown', ...easyBlock },
  ];
}

const EASY_RUN: Workout = {
  fields: { discipline: 'running', source: 'health', routineName: 'Easy run' },
  distanceM: 7_200,
  secPerKm: 332,
  avgHr: 134,
  zoneFractions: [0.08, 0.56, 0.3, 0.05, 0],
};
const TRACK_RUN: Workout = {
  fields: {
    discipline: 'running',
    routineName: 'Track 400s',
    intensity: 8,
    intervals: buildIntervals(8, 400, 90),
  },
  distanceM: 7_000,
  secPerKm: 336,
  avgHr: 156,
  zoneFractions: [0.06, 0.24, 0.22, 0.32, 0.15],
};
const RIDE: Workout = {
  fields: { discipline: 'cycling', source: 'health', routineName: 'Park laps' },
  distanceM: 33_000,
  secPerKm: 134,
  avgHr: 128,
  zoneFractions: [0.22, 0.48, 0.22, 0.06, 0],
};
const SWIM: Workout = {
  fields: { discipline: 'swimming', intensity: 5, intervals: buildIntervals(8, 100, 20) },
  distanceM: 1_500,
  secPerKm: 1_290,
  avgHr: 131,
  zoneFractions: [0.18, 0.46, 0.3, 0.04, 0],
};
const ROTATION = [EASY_RUN, TRACK_RUN, EASY_RUN, RIDE, EASY_RUN, EASY_RUN, TRACK_RUN, SWIM];

function buildWorkoutRecords(
  workout: Workout,
  date: LocalDate,
  { today, random }: DemoContext,
): RecordChange[] {
  const daysAgo = countDaysBetween(date, today);
  const isRecorded = workout.fields.source === 'health';
  const distanceM = Math.round(
    workout.distanceM * (isRecorded ? random.getInteger(85, 125) / 100 : 1),
  );
  const paceRatio = random.getInteger(98, 102) / 100 + daysAgo * DAILY_SLOWDOWN_RATIO;
  const movingSec = Math.round((distanceM / 1000) * workout.secPerKm * paceRatio);
  const session = buildSession({
    ...buildLocalStart(date, 9 * 60 + random.getInteger(0, 50)),
    ...workout.fields,
    durationMin: Math.ceil(movingSec / 60),
    distanceM,
    movingSec,
    avgHr: workout.avgHr + random.getInteger(-4, 4),
    hrZoneSec: workout.zoneFractions.map((fraction) => Math.round(fraction * movingSec)),
  });
  const startMs = Date.parse(session.startAt);
  const timeRange = { startMs, endMs: startMs + movingSec * 1000 };
  const hasRoute = isRecorded && daysAgo <= ROUTE_DAY_COUNT;
  const route = hasRoute && buildRoute(session, generateTrack(timeRange, distanceM, daysAgo));
  return [buildUpsert('session', session), ...(route ? [buildUpsert('route', route)] : [])];
}

export function buildEnduranceDemo(context: DemoContext): RecordChange[] {
  // Counted back from today, so the latest session is always a run with a route.
  return context
    .listTrainingDates('Sun')
    .reverse()
    .filter((_, index) => index % 7 !== 6)
    .flatMap((date, index) =>
      buildWorkoutRecords(ROTATION[index % ROTATION.length], date, context),
    );
}
