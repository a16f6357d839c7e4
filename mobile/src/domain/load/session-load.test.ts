import { buildSessionExercise, buildSet, buildTestSession, TODAY } from '../../../testing/builders';
import { getEffectiveIntensity, sumLoad } from './session-load';

function buildStrengthSession(sets) {
  return buildTestSession(TODAY, {
    discipline: 'strength',
    exercises: [buildSessionExercise(sets)],
  });
}

function repeatSet(count, overrides) {
  return Array.from({ length: count }, () => buildSet(overrides));
}

test.each([
  [60, 7, 420],
  [45, 8, 360],
  [75, 5, 375],
])('%i minutes at intensity %i give a load of %i', (durationMin, intensity, expectedLoad) => {
  expect(buildTestSession(TODAY, { durationMin, intensity }).load).toBe(expectedLoad);
});

test("Foster's diary sums to 3,725", () => {
  const diary = [
    [180, 5],
    [120, 7],
    [20, 2],
    [90, 6],
    [75, 7],
    [20, 2],
    [120, 7],
  ];
  const sessions = diary.map(([durationMin, intensity]) =>
    buildTestSession(TODAY, { durationMin, intensity }),
  );
  expect(sumLoad(sessions)).toBe(3_725);
});

test('12 working sets at RPE 8 in 60 minutes give intensity 6.4 and load 384', () => {
  const session = buildStrengthSession(repeatSet(12, { rpe: 8 }));
  expect(getEffectiveIntensity(session)).toBeCloseTo(6.4);
  expect(session.load).toBeCloseTo(384);
});

test('a set without RPE counts as 7', () => {
  expect(getEffectiveIntensity(buildStrengthSession(repeatSet(15)))).toBe(7);
});

test('warmup sets are excluded', () => {
  const sets = [...repeatSet(5, { isWarmup: true, rpe: 10 }), ...repeatSet(15, { rpe: 6 })];
  expect(getEffectiveIntensity(buildStrengthSession(sets))).toBe(6);
});

test.each([
  [1, 1],
  [40, 10],
])('the estimate from %i sets is clamped to %i', (setCount, expectedIntensity) => {
  expect(getEffectiveIntensity(buildStrengthSession(repeatSet(setCount)))).toBe(expectedIntensity);
});

test('30 minutes in zone 2 and 10 in zone 4 give intensity 5', () => {
  const session = buildTestSession(TODAY, {
    discipline: 'mobility',
    hrZoneSec: [0, 1_800, 0, 600, 0],
  });
  expect(getEffectiveIntensity(session)).toBe(5);
});

test.each([
  ['mobility', 3],
  ['other', 3],
  ['running', 5],
  ['strength', 5],
])('%s without any data defaults to intensity %i', (discipline, expectedIntensity) => {
  expect(getEffectiveIntensity(buildTestSession(TODAY, { discipline }))).toBe(expectedIntensity);
});

test("the athlete's rating overrides the estimate", () => {
  expect(getEffectiveIntensity({ ...buildStrengthSession(repeatSet(30)), intensity: 4 })).toBe(4);
});
