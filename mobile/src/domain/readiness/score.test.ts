import { scoreReadiness } from './score';

function computeScore({
  sleepMin = null,
  hrv = null,
  restingHr = null,
  ratio = null,
  load = {},
  pains = [],
  ...overrides
}) {
  return scoreReadiness({
    health: {
      sleepMin,
      hrv: hrv && { value: hrv[0], baseline: hrv[1] },
      restingHr: restingHr && { value: restingHr[0], baseline: restingHr[1] },
    },
    load: { ratio, isAbsenceDay: false, calendarWeekLoad: 2_000, ...load },
    activeInjuries: pains.map((pain) => ({ pain, isHeadInjury: false })),
    isHealthAccessMissing: false,
    ...overrides,
  });
}

const RESTED = { sleepMin: 480, hrv: [80, 60], restingHr: [50, 50], ratio: 1 };

test.each([
  [{ sleepMin: 432, hrv: [62, 62], restingHr: [51, 52], ratio: 1.08 }, 82],
  [{ sleepMin: 360, ratio: 1.65 }, 65],
  [{ sleepMin: 360, ratio: 1.65, pains: [7] }, 55],
  [{ sleepMin: 480 }, null],
])('%j scores %s', (inputs, expectedScore) => {
  expect(computeScore(inputs).score).toBe(expectedScore);
});

test('load alone scores when health access is missing', () => {
  expect(computeScore({ ratio: 1.65, isHealthAccessMissing: true })).toMatchObject({
    score: 50,
    isLoadOnly: true,
  });
});

test('load alone is insufficient when health access is granted', () => {
  expect(computeScore({ ratio: 1.65 }).score).toBeNull();
});

test('no sessions and no health access are insufficient', () => {
  expect(
    computeScore({ isHealthAccessMissing: true, load: { calendarWeekLoad: 0 } }).score,
  ).toBeNull();
});

test.each([
  ['a taper', { ratio: 0.3 }, 100],
  ['a ratio of 1.3', { ratio: 1.3 }, 100],
  ['a ratio above 2', { ratio: 3 }, 0],
  ['an absence day', { ratio: 3, load: { isAbsenceDay: true } }, 100],
  ['a calendar week under 300', { ratio: 4, load: { calendarWeekLoad: 299 } }, 100],
  ['a calendar week of 300', { ratio: 4, load: { calendarWeekLoad: 300 } }, 0],
])('the load component for %s', (_name, inputs, expectedScore) => {
  expect(computeScore({ ...inputs, isHealthAccessMissing: true }).score).toBe(expectedScore);
});

test('HRV without a baseline is not a component', () => {
  expect(computeScore({ sleepMin: 480, hrv: [60, null] }).score).toBeNull();
});

test('each injury with pain 6 or more subtracts 10', () => {
  expect(computeScore({ ...RESTED, pains: [5, 6, 10] }).score).toBe(80);
});

test('the injury penalty stops at 0', () => {
  expect(computeScore({ sleepMin: 30, ratio: 2, pains: [8] }).score).toBe(0);
});

test.each([
  [1.51, 'ready'],
  [1.52, 'easy'],
  [1.65, 'easy'],
  [1.66, 'recover'],
])('a load-only ratio of %d is in band %s', (ratio, expectedBand) => {
  expect(computeScore({ ratio, isHealthAccessMissing: true }).band).toBe(expectedBand);
});

test.each([
  ['painfulInjury', { pains: [6] }],
  ['headInjury', { activeInjuries: [{ pain: 0, isHeadInjury: true }] }],
  ['shortSleep', { sleepMin: 299 }],
  ['elevatedRestingHr', { restingHr: [69, 60] }],
])('%s holds a high score at "easy"', (caution, inputs) => {
  const result = computeScore({ ...RESTED, ...inputs });
  expect(result.score).toBeGreaterThanOrEqual(70);
  expect(result).toMatchObject({ band: 'easy', cautions: [caution] });
});
