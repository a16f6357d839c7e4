import {
  buildSessionExercise,
  buildSet,
  buildTestSession,
  TODAY,
} from '../../../../testing/builders';
import { buildExerciseValues, completeSet, patchSet } from './exercise-values';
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
