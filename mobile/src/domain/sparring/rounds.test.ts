import { applyRoundPlan, formatRounds, getRoundPlan } from './rounds';

const RECORDED_ROUNDS = [
  { workSec: 300, restSec: 60, avgHr: 151 },
  { workSec: 300, restSec: 60, avgHr: 163 },
  { workSec: 134, restSec: 0, avgHr: 170 },
];
const plan = getRoundPlan(RECORDED_ROUNDS);

test('the plan of unequal rounds has their most frequent length and rest', () => {
  expect(plan).toEqual({ roundCount: 3, workSec: 300, restSec: 60 });
});

test('an unchanged plan keeps the recorded rounds', () => {
  expect(applyRoundPlan(RECORDED_ROUNDS, plan)).toEqual(RECORDED_ROUNDS);
});

test('a higher count appends rounds', () => {
  expect(applyRoundPlan(RECORDED_ROUNDS, { ...plan, roundCount: 4 })).toEqual([
    ...RECORDED_ROUNDS,
    { workSec: 300, restSec: 60, avgHr: null },
  ]);
});

test('a lower count removes the last rounds', () => {
  expect(applyRoundPlan(RECORDED_ROUNDS, { ...plan, roundCount: 1 })).toEqual([RECORDED_ROUNDS[0]]);
});

test('a new length applies to every round and keeps rests and heart rates', () => {
  expect(applyRoundPlan(RECORDED_ROUNDS, { ...plan, workSec: 180 })).toEqual(
    RECORDED_ROUNDS.map((round) => ({ ...round, workSec: 180 })),
  );
});

test('unequal rounds are formatted with their total', () => {
  expect(formatRounds(RECORDED_ROUNDS.slice(0, 2))).toBe('2 × 5:00');
  expect(formatRounds(RECORDED_ROUNDS)).toBe('3 in 12:14');
});
