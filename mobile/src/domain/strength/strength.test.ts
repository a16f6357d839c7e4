import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { convertFromKg, convertToKg } from '@/domain/units/weight';

import {
  buildSessionExercise,
  buildSet,
  buildTestSession,
  NOW,
  TODAY,
} from '../../../testing/builders';
import { findPreviousEntry, groupByExercise } from './exercise-history';
import { describeSetChange, formatSet, summarizeSets } from './format';
import { computeBarLoading } from './plates';
import { listRecentWorkouts } from './recent-workouts';
import { findPreviousSet, sumVolumeKg } from './sets';
import { buildTemplateExercises, buildTemplateItems } from './templates';
import {
  buildTrend,
  chooseDefaultRange,
  formatTrendChange,
  listMetrics,
  sliceTrend,
} from './trend';
import { proposeWarmup } from './warmups';
import { measureWorkout } from './workout-clock';

const WARMUP = buildSet({ weightKg: 60, reps: 8, isWarmup: true });

function buildWorkout(date, sets) {
  return buildTestSession(date, { exercises: [buildSessionExercise(sets)] });
}

describe('sets', () => {
  test('volume excludes warmups and assistance', () => {
    const assisted = buildSessionExercise([buildSet()], { kind: 'assisted' });
    expect(sumVolumeKg([buildSessionExercise([WARMUP, buildSet()]), assisted])).toBe(500);
  });

  test("a working set is compared with last time's working set, past its warmups", () => {
    expect(findPreviousSet([WARMUP, buildSet()], [buildSet()], 0)).toEqual(buildSet());
  });

  test('last time is the session before a backdated one', () => {
    const sessions = ['2027-01-01', '2027-01-03', '2027-01-05'].map((date) =>
      buildWorkout(date, [buildSet()]),
    );
    const history = groupByExercise(sessions).get('back-squat');
    expect(findPreviousEntry(history, sessions[1]).session).toBe(sessions[0]);
  });

  test.each([
    [{}, 'weighted', '100 kg × 5'],
    [{ weightKg: 0 }, 'bodyweight', '5 reps'],
    [{ weightKg: 10 }, 'bodyweight', '+10 kg × 5'],
    [{ weightKg: 20 }, 'assisted', '−20 kg × 5'],
    [{ weightKg: 0, reps: null, durationSec: 90 }, 'timed', '1:30'],
    [
      { weightKg: 32, reps: null, distanceM: 40, durationSec: 30 },
      'distance',
      '32 kg × 40 m in 0:30',
    ],
  ])('formats %j as a %s set', (fields, kind, expected) => {
    expect(formatSet(buildSet(fields), kind, 'metric')).toBe(expected);
  });

  test('a summary joins equal working sets', () => {
    const sets = [WARMUP, buildSet(), buildSet(), buildSet({ reps: 4 })];
    expect(summarizeSets(sets, 'weighted', 'metric')).toBe('2 sets of 100 kg × 5, 100 kg × 4');
  });

  test('less assistance is an improvement', () => {
    const change = describeSetChange(
      buildSet({ weightKg: 15 }),
      buildSet({ weightKg: 20 }),
      'assisted',
      'metric',
    );
    expect(change).toEqual({ text: '↓ 5 kg', isImprovement: true });
  });
});

describe('templates', () => {
  test('an item counts working sets only', () => {
    const items = buildTemplateItems([buildSessionExercise([WARMUP, buildSet(), buildSet()])]);
    expect(items).toEqual([{ exerciseId: 'back-squat', sets: 2, reps: 5 }]);
  });

  test("a workout has the template's sets and reps at last time's weights", () => {
    const histories = groupByExercise([buildWorkout(TODAY, [WARMUP, buildSet()])]);
    const template = { items: [{ exerciseId: 'back-squat', sets: 2, reps: 3 }] };
    const [{ sets }] = buildTemplateExercises(template, [], histories);
    expect(sets).toEqual([WARMUP, buildSet({ reps: 3 }), buildSet({ reps: 3 })]);
  });

  test('an unknown exercise is left out', () => {
    const template = { items: [{ exerciseId: 'deleted', sets: 2, reps: 3 }] };
    expect(buildTemplateExercises(template, [], new Map())).toEqual([]);
  });
});

describe('trends', () => {
  test('a month covers 30 days including today', () => {
    const sessions = [
      ['2026-12-09', 80],
      ['2026-12-10', 95],
      [TODAY, 100],
    ].map(([date, weightKg]) => buildWorkout(date, [buildSet({ weightKg })]));
    const trend = buildTrend(groupByExercise(sessions).get('back-squat'), 'max_weight');
    expect(formatTrendChange(sliceTrend(trend, 'month', TODAY), 'max_weight', 'metric')).toBe(
      '↑ 5 kg',
    );
  });

  test('a lift done only for high reps has no estimate', () => {
    const histories = groupByExercise([buildWorkout(TODAY, [buildSet({ reps: 20 })])]);
    expect(listMetrics(histories.get('back-squat'))).toEqual(['max_weight', 'volume', 'reps']);
  });
});

describe('measureWorkout', () => {
  function measureMinutes(lastSetMin, nowMin, setCount = 12) {
    const startMs = NOW.getTime();
    const clock = { startMs, lastSetMs: startMs + minutesToMilliseconds(lastSetMin) };
    return measureWorkout(clock, setCount, startMs + minutesToMilliseconds(nowMin))?.durationMin;
  }

  test('runs from the first set to the save', () => {
    expect(measureMinutes(45, 48)).toBe(48);
  });

  test('ends at the last set when the workout was left open', () => {
    expect(measureMinutes(45, 600)).toBe(45);
  });

  test('ignores sets entered faster than they can be lifted', () => {
    expect(measureMinutes(7, 7, 20)).toBeUndefined();
  });

  test('ignores a clock that ran for over a day', () => {
    expect(measureMinutes(1_500, 1_500)).toBeUndefined();
  });
});

test.each([
  [225, 'lb', { plateWeights: [45, 45], remainder: 0 }],
  [112.5, 'kg', { plateWeights: [25, 20, 1.25], remainder: 0 }],
  [137, 'lb', { plateWeights: [45], remainder: 2 }],
  [20, 'kg', { plateWeights: [], remainder: 0 }],
  [40, 'lb', null],
])('%d %s is loaded as %j', (weight, unit, expected) => {
  expect(computeBarLoading(weight, unit)).toEqual(expected);
});

test('a warmup in pounds is rounded to a pair of plates', () => {
  const { weightKg } = proposeWarmup(convertToKg(225, 'lb'), 0, 'lb');
  expect(convertFromKg(weightKg, 'lb')).toBe(115);
});

test('recent workouts hold the latest session of each routine without a template', () => {
  const sessions = ['Push', 'Pull', 'push', 'Legs'].map((routineName) => ({
    ...buildWorkout(TODAY, [buildSet()]),
    discipline: 'strength',
    routineName,
  }));
  expect(listRecentWorkouts(sessions, [{ name: 'Legs' }], 4)).toEqual([sessions[2], sessions[1]]);
});

test.each([
  ['2026-12-01', 'quarter'],
  ['2023-12-01', 'all'],
])('with sessions on %s and today, the default range is %s', (date, expected) => {
  const points = [date, TODAY].map((pointDate) => ({ date: pointDate, value: 100 }));
  expect(chooseDefaultRange([points], TODAY)).toBe(expected);
});
