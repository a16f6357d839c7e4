import { buildTestSession, TODAY } from '../../../testing/builders';
import { buildBelt } from '../../../testing/martial-arts-builders';
import { computeMinimumTime } from './minimum-time';
import { canAddStripe, listPromotions, proposePromotion } from './promotions';
import { computeRankHistory } from './rank-history';
import { describeRank, listRanks, resolveRank } from './ranks';

function computeHistory(belts, sessions = []) {
  return computeRankHistory(listPromotions(belts, 'bjj'), sessions, TODAY);
}

describe('ranks', () => {
  test('BJJ has 13 youth belts', () => {
    expect(new Set(listRanks('bjj_youth').map(({ key }) => key)).size).toBe(13);
  });

  test.each([
    ['bjj_adult', 'blue', 1, 'Blue belt, 1 stripe'],
    ['bjj_adult', 'red_black', 7, 'Red and black belt, 7th degree'],
    ['judo', 'black', 2, 'Black belt, 2nd dan'],
    ['muay_thai', 'green', 0, 'Green armband'],
    ['custom', 'Level 2', 0, 'Level 2'],
  ])('describes %s %s with stripe count %i', (rankSystem, rank, stripeCount, expected) => {
    const resolved = resolveRank({ rankSystem, rank, customColor: null });
    expect(describeRank(resolved, stripeCount)).toBe(expected);
  });
});

describe('promotions', () => {
  test('a backdated promotion does not become the current rank', () => {
    const belts = [buildBelt('2025-05-03', 'blue'), buildBelt('2024-01-01', 'white', 4)];
    expect(computeHistory(belts).map(({ rank }) => rank.key)).toEqual(['white', 'blue']);
  });

  test('promotions on one date are ordered by rank, then stripes', () => {
    const expected = [
      buildBelt(TODAY, 'white', 4),
      buildBelt(TODAY, 'blue'),
      buildBelt(TODAY, 'blue', 1),
    ];
    expect(listPromotions([...expected].reverse(), 'bjj')).toEqual(expected);
  });

  test('a proposed stripe keeps the instructor and drops the note', () => {
    const current = buildBelt('2026-01-01', 'blue', 2, { instructor: 'Carla', note: 'Tough' });
    expect(proposePromotion('bjj', current, 'stripe', TODAY)).toMatchObject({
      rank: 'blue',
      stripeCount: 3,
      awardedAt: TODAY,
      instructor: 'Carla',
      note: '',
    });
  });

  test.each([
    [undefined, 'white', 0],
    [buildBelt(TODAY, 'blue', 4), 'purple', 0],
    [buildBelt(TODAY, 'black', 6), 'red_black', 7],
    [buildBelt(TODAY, 'red', 9), 'red', 9],
  ])('proposes the next rank, case %#', (current, rank, stripeCount) => {
    expect(proposePromotion('bjj', current, 'rank', TODAY)).toMatchObject({ rank, stripeCount });
  });

  test('no stripe is offered after the fourth', () => {
    const belts = [buildBelt(TODAY, 'blue', 3), buildBelt(TODAY, 'blue', 4)];
    expect(belts.map(canAddStripe)).toEqual([true, false]);
  });
});

describe('rank history', () => {
  const belts = [
    buildBelt('2024-01-01', 'white'),
    buildBelt('2025-05-03', 'blue'),
    buildBelt('2026-09-12', 'blue', 1),
  ];
  const sessions = ['2023-12-31', '2025-05-02', '2025-05-03', '2026-09-11', TODAY].map((date) =>
    buildTestSession(date),
  );

  test('counts each session toward the rank held on its date', () => {
    expect(computeHistory(belts, sessions).map(({ training }) => training)).toEqual([
      { sessionCount: 1, durationMin: 60 },
      { sessionCount: 3, durationMin: 180 },
    ]);
  });

  test('splits the sessions of a rank at each stripe', () => {
    const { stripes, trainingSinceLatest } = computeHistory(belts, sessions)[1];
    expect([stripes[0].training.sessionCount, trainingSinceLatest.sessionCount]).toEqual([2, 1]);
  });

  test('marks the hours of a rank as partial when the log starts long after it', () => {
    const lateSessions = [buildTestSession('2025-05-02')];
    expect(computeHistory(belts, lateSessions).map((period) => period.lateLogStartDate)).toEqual([
      '2025-05-02',
      null,
    ]);
  });

  test('a stripe does not reset the IBJJF minimum time', () => {
    expect(computeMinimumTime(computeHistory(belts)[1])).toMatchObject({
      elapsedCount: 20,
      requiredCount: 24,
      unit: 'month',
    });
  });

  test('a black belt counts years since the last degree', () => {
    const [period] = computeHistory([
      buildBelt('2015-01-01', 'black'),
      buildBelt('2024-06-01', 'black', 3),
    ]);
    expect(computeMinimumTime(period)).toMatchObject({ elapsedCount: 2, requiredCount: 5 });
  });

  test.each([
    buildBelt(TODAY, 'white'),
    buildBelt(TODAY, 'red', 9),
    buildBelt(TODAY, 'blue', 0, { rankSystem: 'custom' }),
  ])('$rankSystem $rank has no minimum time', (belt) => {
    expect(computeMinimumTime(computeHistory([belt])[0])).toBeNull();
  });
});
