import { range } from 'es-toolkit';

import { countDaysBetween } from '@/domain/dates/local-date';
import { findExercise } from '@/domain/exercises/catalog';
import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { deriveId } from '@/domain/records/ids';
import { buildSession } from '@/domain/sessions/session';
import { buildLocalStart } from '@/domain/sessions/start-time';
import { buildStrengthSet } from '@/domain/strength/sets';
import { hasReps } from '@/domain/strength/templates';
import type { Exercise, SessionExercise, TrainingSession } from '@/types/records';

import type { Random } from '../random';
import type { DemoContext } from './demo-context';

const PLATE_STEP_KG = 2.5;
const DELOAD_INTERVAL_WEEKS = 14;
const DELOAD_FACTOR = 0.92;
const NOTES = ['Belt on the last set.', 'Pause at the bottom next time.', 'Moved fast today.'];

const BAND_UCHIKOMI = buildCustomExercise('Band uchikomi', {
  muscleGroup: 'fullBody',
  equipment: 'band',
  kind: 'bodyweight',
  instructions: 'Anchor the band at chest height. Pull and turn in as for seoi nage.',
});

interface Lift {
  exerciseId: string;
  setCount: number;
  /** Reps, seconds or metres, at the start and the end of the 18 months. */
  amounts: [number, number];
  weightsKg?: [number, number];
  hasWarmup?: boolean;
}

const ROUTINES: { name: string; weekday: 'Tue' | 'Fri'; lifts: Lift[] }[] = [
  {
    name: 'Lower A',
    weekday: 'Tue',
    lifts: [
      {
        exerciseId: 'back-squat',
        setCount: 3,
        amounts: [5, 5],
        weightsKg: [77.5, 110],
        hasWarmup: true,
      },
      { exerciseId: 'romanian-deadlift', setCount: 3, amounts: [8, 8], weightsKg: [65, 94] },
      {
        exerciseId: 'bulgarian-split-squat',
        setCount: 2,
        amounts: [8, 8],
        weightsKg: [12.5, 23],
      },
      { exerciseId: 'farmers-carry', setCount: 2, amounts: [40, 40], weightsKg: [25, 38.5] },
      { exerciseId: 'plank', setCount: 2, amounts: [45, 90] },
    ],
  },
  {
    name: 'Upper A',
    weekday: 'Fri',
    lifts: [
      {
        exerciseId: 'bench-press',
        setCount: 3,
        amounts: [5, 5],
        weightsKg: [62.5, 85],
        hasWarmup: true,
      },
      { exerciseId: 'barbell-row', setCount: 3, amounts: [8, 8], weightsKg: [52.5, 74] },
      { exerciseId: 'overhead-press', setCount: 3, amounts: [6, 6], weightsKg: [37.5, 51] },
      { exerciseId: 'gi-pull-up', setCount: 3, amounts: [4, 9] },
      { exerciseId: BAND_UCHIKOMI.id, setCount: 2, amounts: [20, 20] },
    ],
  },
];

function getExercise({ exerciseId }: Lift): Exercise {
  const exercise = findExercise(exerciseId, [BAND_UCHIKOMI]);
  if (!exercise) throw new Error(`Unknown demo exerciseId: ${exerciseId}`);
  return exercise;
}

function roundDownToPlates(weightKg: number): number {
  return Math.floor(weightKg / PLATE_STEP_KG) * PLATE_STEP_KG;
}

/** `progress` runs from 0 to 1 over the 18 months. */
function buildExercise(
  lift: Lift,
  progress: number,
  factor: number,
  random: Random,
): SessionExercise {
  const { id, name, kind } = getExercise(lift);
  const interpolate = ([first, last]: [number, number]): number =>
    first + (last - first) * progress;
  const weightKg = roundDownToPlates(interpolate(lift.weightsKg ?? [0, 0]) * factor);
  const amount = Math.round(interpolate(lift.amounts) * (lift.weightsKg ? 1 : factor));
  const sets = range(lift.setCount).map((index) =>
    buildStrengthSet({
      weightKg,
      reps: hasReps(kind) ? amount : null,
      durationSec: kind === 'timed' ? amount : null,
      distanceM: kind === 'distance' ? amount : null,
      rpe: kind === 'weighted' ? 7 + index / 2 + random.getInteger(0, 2) / 2 : null,
    }),
  );
  if (!lift.hasWarmup) return { exerciseId: id, name, kind, notes: '', sets };
  const warmup = buildStrengthSet({
    weightKg: roundDownToPlates(weightKg * 0.55),
    reps: 8,
    isWarmup: true,
  });
  const notes = random.getBoolean(0.15) ? random.pickItem(NOTES) : '';
  return { exerciseId: id, name, kind, notes, sets: [warmup, ...sets] };
}

function buildSessions(
  routine: (typeof ROUTINES)[number],
  context: DemoContext,
): TrainingSession[] {
  const { firstDate, today, random } = context;
  return context.listTrainingDates(routine.weekday).flatMap((date) => {
    const weeksAgo = Math.floor((countDaysBetween(date, today) - 1) / 7);
    if (weeksAgo > 1 && random.getBoolean(1 / 7)) return [];
    const progress = 1 - (weeksAgo * 7) / countDaysBetween(firstDate, today);
    const isDeload = (weeksAgo + 1) % DELOAD_INTERVAL_WEEKS === 0;
    const factor = isDeload ? DELOAD_FACTOR : 1;
    return buildSession({
      ...buildLocalStart(date, 7 * 60),
      discipline: 'strength',
      routineName: routine.name,
      durationMin: random.pickItem([55, 60, 65]),
      exercises: routine.lifts.map((lift) => buildExercise(lift, progress, factor, random)),
    });
  });
}

export function buildStrengthDemo(context: DemoContext): RecordChange[] {
  return [
    buildUpsert('exercise', BAND_UCHIKOMI),
    ...ROUTINES.flatMap((routine) => [
      buildUpsert('template', {
        id: deriveId('demo', 'template', routine.name),
        name: routine.name,
        items: routine.lifts.map((lift) => ({
          exerciseId: lift.exerciseId,
          sets: lift.setCount,
          reps: hasReps(getExercise(lift).kind) ? lift.amounts[1] : null,
        })),
      }),
      ...buildSessions(routine, context).map((session) => buildUpsert('session', session)),
    ]),
  ];
}
