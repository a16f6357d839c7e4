import { convertToKg } from '@/domain/units/weight';

import { buildSessionExercise, buildSet, buildTestSession } from '../../../testing/builders';
import { derivePersonalRecords, listCurrentRecords } from './personal-records';
import { listTicketRecords } from './progress';
import { formatRecordValue } from './trend';

function buildWorkout(day, sets, overrides = {}) {
  const exercises = [buildSessionExercise(sets.map(buildSet), overrides)];
  return buildTestSession(`2027-01-0${day}`, { discipline: 'strength', exercises });
}

function getCurrentValues(...sessions) {
  const records = listCurrentRecords(derivePersonalRecords(sessions));
  return Object.fromEntries(records.map(({ kind, valueKg }) => [kind, valueKg]));
}

test('a first 100 kg × 5 sets both records', () => {
  expect(getCurrentValues(buildWorkout(1, [{}]))).toEqual({ max_weight: 100, e1rm: 116.7 });
});

test('a warmup sets no record', () => {
  expect(getCurrentValues(buildWorkout(1, [{ isWarmup: true }]))).toEqual({});
});

test('12 reps give an estimate and 13 do not', () => {
  expect(getCurrentValues(buildWorkout(1, [{ reps: 12 }])).e1rm).toBe(140);
  expect(getCurrentValues(buildWorkout(1, [{ reps: 13 }]))).toEqual({ max_weight: 100 });
});

test('a set without weight sets no record', () => {
  expect(getCurrentValues(buildWorkout(1, [{ weightKg: 0 }], { kind: 'bodyweight' }))).toEqual({});
});

test('an assisted exercise sets no record', () => {
  expect(getCurrentValues(buildWorkout(1, [{}], { kind: 'assisted' }))).toEqual({});
});

test('a tie at 0.1 kg is not a record', () => {
  const sessions = [buildWorkout(1, [{}]), buildWorkout(2, [{ weightKg: 100.04 }])];
  const sessionIds = derivePersonalRecords(sessions).map(({ sessionId }) => sessionId);
  expect(sessionIds).toEqual([sessions[0].id, sessions[0].id]);
});

test('more reps at the same weight beat only the estimate', () => {
  const sessions = [buildWorkout(1, [{}]), buildWorkout(2, [{ reps: 6 }])];
  expect(derivePersonalRecords(sessions).slice(2)).toMatchObject([
    { kind: 'e1rm', valueKg: 120, previousSet: { reps: 5 } },
  ]);
});

test('a heavier backdated session takes the record from a later one', () => {
  const sessions = [buildWorkout(1, [{ weightKg: 120 }]), buildWorkout(5, [{}])];
  expect(derivePersonalRecords(sessions).map(({ localDate }) => localDate)).not.toContain(
    '2027-01-05',
  );
});

test('an exercise done twice in a session sets one record of each kind', () => {
  const exercises = [100, 110].map((weightKg) => buildSessionExercise([buildSet({ weightKg })]));
  const records = derivePersonalRecords([buildTestSession('2027-01-01', { exercises })]);
  expect(records.map(({ valueKg }) => valueKg)).toEqual([110, 128.3]);
});

test('a record in pounds reads back as typed', () => {
  const [record] = derivePersonalRecords([buildWorkout(1, [{ weightKg: convertToKg(225, 'lb') }])]);
  expect(formatRecordValue(record, 'imperial')).toBe('225 lb');
});

test('tickets put an improvement before a heavier first lift', () => {
  const exercises = [
    buildSessionExercise([buildSet({ weightKg: 180 })], { exerciseId: 'deadlift' }),
    buildSessionExercise([buildSet({ weightKg: 105 })]),
  ];
  const session = buildTestSession('2027-01-02', { exercises });
  const records = derivePersonalRecords([buildWorkout(1, [{}]), session]);
  expect(
    listTicketRecords(records.filter(({ sessionId }) => sessionId === session.id)),
  ).toMatchObject([
    { exerciseId: 'back-squat', kind: 'e1rm' },
    { exerciseId: 'deadlift', kind: 'e1rm' },
  ]);
});
