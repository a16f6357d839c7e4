import {
  buildSessionExercise,
  buildSet,
  buildTestSession,
  TODAY,
} from '../../../../testing/builders';
import {
  buildExerciseValues,
  completeSet,
  insertWarmup,
  patchSet,
  replaceRemainingSets,
} from './exercise-values';
import { describeNextSet } from './next-set';
import { buildSetValues, parseSetValues } from './set-values';
import { getWorkoutValues, parseExercises } from './workout-form';

const METRIC = { kind: 'weighted', unitSystem: 'metric' };
const IMPERIAL = { kind: 'weighted', unitSystem: 'imperial' };

function parseTyped(text, format = METRIC) {
  return parseSetValues({ ...buildSetValues(buildSet(), 'done', format), ...text }, format);
}

function buildProposal(...sets) {
  return buildExerciseValues(buildSessionExercise(sets.map(buildSet)), 'proposed', 'metric');
}

test('a weight accepts a decimal comma', () => {
  expect(parseTyped({ weight: '102,5' }).set.weightKg).toBe(102.5);
});

test.each([
  ['weight', '501'],
  ['weight', '-5'],
  ['weight', '1.2.3'],
  ['amount', '0'],
  ['amount', '101'],
  ['amount', '5.5'],
  ['amount', ''],
  ['rpe', '7.3'],
  ['rpe', '11'],
])('%s "%s" is refused', (field, text) => {
  expect(parseTyped({ [field]: text }).error.field).toBe(field);
});

test('the heaviest accepted weight in pounds is within 500 kg', () => {
  expect(parseTyped({ weight: '1102.31' }, IMPERIAL).set.weightKg).toBeLessThanOrEqual(500);
  expect(parseTyped({ weight: '1102.32' }, IMPERIAL).set).toBeNull();
});

test('editing in pounds keeps the exact weight and hidden fields of an unchanged set', () => {
  const set = buildSet({ durationSec: 30 });
  expect(parseSetValues(buildSetValues(set, 'done', IMPERIAL), IMPERIAL).set).toEqual(set);
});

test("a proposal leaves out last time's RPE", () => {
  expect(buildProposal({ rpe: 9 }).sets[0]).toMatchObject({ weight: '100', amount: '5', rpe: '' });
});

test('a new weight carries to later proposals of the same weight only', () => {
  const exercise = buildProposal({}, { reps: 4 }, { weightKg: 80 });
  const { key } = exercise.sets[0];
  const { sets } = completeSet(patchSet(exercise, key, { weight: '105' }), key, 'metric');
  expect(sets.map(({ weight, amount }) => `${weight}x${amount}`)).toEqual([
    '105x5',
    '105x4',
    '80x5',
  ]);
});

test('a typed set is saved without a tick, and an untouched proposal is not', () => {
  const exercise = buildProposal({}, {});
  const typed = patchSet(exercise, exercise.sets[1].key, { amount: '3', status: 'edited' });
  expect(parseExercises([typed, buildProposal({})], 'metric')).toEqual([
    buildSessionExercise([buildSet({ reps: 3 })]),
  ]);
});

test('a skipped exercise is kept for its note', () => {
  const exercise = { ...buildProposal({}), notes: 'Knee hurt' };
  expect(parseExercises([exercise], 'metric')).toMatchObject([{ notes: 'Knee hurt', sets: [] }]);
});

test('a dictated workout opens ticked and without a clock', () => {
  const exercises = [buildSessionExercise([buildSet()])];
  const session = buildTestSession(TODAY, { source: 'voice', exercises });
  expect(getWorkoutValues(session, false, 'metric')).toMatchObject({
    canStartClock: false,
    exercises: [{ sets: [{ status: 'done' }] }],
  });
});

test('warmups are inserted before the working sets, with rising weights', () => {
  const { sets } = insertWarmup(insertWarmup(buildProposal({}), 'metric'), 'metric');
  expect(sets).toMatchObject([
    { isWarmup: true, weight: '50', amount: '8' },
    { isWarmup: true, weight: '70', amount: '5' },
    { isWarmup: false, weight: '100' },
  ]);
});

test('replacing an untouched exercise leaves only its replacement', () => {
  const replacement = buildProposal({ weightKg: 60 });
  expect(replaceRemainingSets(buildProposal({}), replacement)).toEqual([replacement]);
});

test('replacing a started exercise keeps its ticked sets', () => {
  const exercise = buildProposal({}, {});
  const started = completeSet(exercise, exercise.sets[0].key, 'metric');
  const replacement = buildProposal({ weightKg: 60 });
  expect(replaceRemainingSets(started, replacement)).toMatchObject([
    { sets: [{ status: 'done' }] },
    replacement,
  ]);
});

test.each([
  ['the following set', 0, '90 × 5'],
  ['the following exercise, past a skipped set', 1, '60 × 5'],
])('the next set during a rest is %s', (_name, tickedIndex, expected) => {
  const exercise = buildProposal({}, { weightKg: 90 });
  const ticked = completeSet(exercise, exercise.sets[tickedIndex].key, 'metric');
  const exercises = [buildProposal({ weightKg: 20 }), ticked, buildProposal({ weightKg: 60 })];
  const rest = { setKey: exercise.sets[tickedIndex].key };
  expect(describeNextSet({ exercises, unitSystem: 'metric', rest }).setText).toBe(expected);
});
