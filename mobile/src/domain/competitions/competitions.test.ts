import { buildTechniqueIndex } from '@/domain/techniques/technique-index';

import { NOW, TODAY } from '../../../testing/builders';
import { buildBelt, buildTournament } from '../../../testing/martial-arts-builders';
import { computeBreakdown } from './breakdown';
import {
  buildCompetition,
  buildEntry,
  buildMatch,
  isUpcoming,
  listMatches,
  upsertEntry,
  upsertMatch,
} from './competition';
import { proposeCompetitionSession } from './competition-session';
import { proposeEntry } from './entry-prefill';
import { formatRecord, formatUncounted } from './labels';
import { computeFinishRate, computeMatchStats, countMedals } from './match-stats';
import { inferWeightGroup, listMethods, listWeightClasses, resolveRuleset } from './rulesets';
import { findSparringRest } from './sparring-rest';
import { getTicket } from './ticket';

const IBJJF = resolveRuleset({ art: 'bjj', ruleset: 'IBJJF' });

describe('match statistics', () => {
  const stats = computeMatchStats(
    [
      { method: 'Submission' },
      { method: 'Points' },
      { outcome: 'loss', method: 'Submission' },
      { outcome: 'draw' },
      { outcome: 'no_contest' },
      { outcome: 'bye' },
      { outcome: 'walkover' },
      { outcome: 'scheduled' },
    ].map(buildMatch),
  );

  test('byes, walkovers, no contests and scheduled matches stay out of the record', () => {
    expect(formatRecord(stats)).toBe('2–1–1');
    expect(formatUncounted(stats)).toBe('1 no contest, 1 bye, 1 walkover');
  });

  test('the finish rate is a share of wins', () => {
    expect(computeFinishRate(stats)).toBe(0.5);
  });

  test('there is no finish rate without a win', () => {
    expect(computeFinishRate(computeMatchStats([]))).toBeNull();
  });

  test('only the first three placements are medals', () => {
    const entries = [1, 3, 3, 4, null].map((placement) => buildEntry({ placement }));
    expect(countMedals(entries)).toEqual({ gold: 1, silver: 0, bronze: 2 });
  });
});

describe('breakdown', () => {
  const competitions = [
    buildTournament('2025-03-01', [{ opponent: 'João', outcome: 'loss' }], {
      rank: 'White',
      attire: 'gi',
    }),
    buildTournament('2026-03-01', [
      { opponent: 'Novak', outcome: 'walkover' },
      { opponent: 'Novak', method: 'Submission', technique: 'RNC' },
      { opponent: 'Joao', method: 'Submission', technique: 'Rear naked choke' },
    ]),
  ];
  const promotions = [buildBelt('2025-06-01', 'blue'), buildBelt('2026-06-01', 'purple')];
  const breakdown = computeBreakdown(competitions, promotions, buildTechniqueIndex('bjj', []));

  test.each([
    ['years', ['2026 2–0', '2025 0–1']],
    ['ranks', ['Blue 2–0', 'White 0–1']],
    ['rulesets', ['IBJJF 2–0', 'IBJJF, Gi 0–1']],
    ['repeatOpponents', ['Joao 1–1']],
    ['winMethods', ['Submission 2–0']],
    ['lossMethods', ['Not recorded 0–1']],
    ['winTechniques', ['Rear naked choke 2–0']],
  ])('groups %s', (key, expected) => {
    const lines = breakdown[key].map(({ label, stats }) => `${label} ${formatRecord(stats)}`);
    expect(lines).toEqual(expected);
  });
});

describe('editing', () => {
  test('the first match of a fight card creates its entry', () => {
    const card = buildCompetition({ name: 'Fight night', date: '2026-03-01', art: 'mma' });
    const match = buildMatch();
    expect(upsertMatch(card, null, match).entries).toMatchObject([{ matches: [match] }]);
  });

  test('an edited match keeps its index', () => {
    const competition = buildTournament('2026-03-01', [{ opponent: 'A' }, { opponent: 'B' }]);
    const [{ id, matches }] = competition.entries;
    const updated = upsertMatch(competition, id, { ...matches[0], opponent: 'C' });
    expect(listMatches(updated).map(({ opponent }) => opponent)).toEqual(['C', 'B']);
  });

  test('a match moves to another division', () => {
    const openClass = buildEntry();
    const competition = upsertEntry(buildTournament('2026-03-01', [{}]), openClass);
    const updated = upsertMatch(competition, openClass.id, listMatches(competition)[0]);
    expect(updated.entries.map(({ matches }) => matches.length)).toEqual([0, 1]);
  });

  test('a new division repeats the last one at the rank held on the day', () => {
    const previous = buildTournament('2025-03-01', [], { rank: 'White', weightClass: 'Light' });
    const next = buildCompetition({ name: 'Next', date: '2026-03-01', art: 'bjj' });
    const entry = proposeEntry(next, [previous, next], [buildBelt('2025-06-01', 'blue')]);
    expect(entry).toMatchObject({ rank: 'Blue', weightClass: 'Light' });
  });

  test('a new division of an art without belts repeats the last level', () => {
    const next = buildCompetition({ name: 'Next', date: '2026-03-01', art: 'wrestling' });
    const previous = { ...next, date: '2025-03-01', entries: [buildEntry({ rank: 'College' })] };
    expect(proposeEntry(next, [previous, next], []).rank).toBe('College');
  });
});

describe('rulesets', () => {
  test.each([
    ['bjj', 'IBJJF', 'Advantages', true],
    ['bjj', 'ADCC', 'Advantages', false],
    ['boxing', 'Professional', 'Submission', false],
    ['wrestling', 'Folkstyle', 'Technical fall', true],
    ['wrestling', 'Beach', 'Technical fall', true],
  ])('%s %s offers %s: %s', (art, ruleset, method, expected) => {
    expect(listMethods(resolveRuleset({ art, ruleset }), 'win').includes(method)).toBe(expected);
  });

  test.each([
    ['Men', 'gi', 'Middle', 82.3],
    ['Men', 'no_gi', 'Middle', 79.5],
    ['Women', 'gi', 'Heavy', 79.3],
    ['Women', 'no_gi', 'Super heavy', null],
  ])('the IBJJF limit for %s %s %s is %s', (group, attire, name, limitKg) => {
    expect(listWeightClasses(IBJJF, group, attire)).toContainEqual({ name, limitKg });
  });

  test('the weight group follows from an earlier limit', () => {
    const entries = [
      buildEntry({ weightClass: 'Light', weightLimitKg: 64.002 }),
      buildEntry({ weightClass: 'Open class' }),
    ];
    expect(inferWeightGroup(IBJJF, entries)).toBe('Women');
  });
});

describe('competition session', () => {
  const competition = buildTournament('2026-10-17', [{}, {}, { outcome: 'bye' }]);

  test('is dated on the day, with time for each contested match', () => {
    expect(proposeCompetitionSession(competition, NOW)).toMatchObject({
      localDate: '2026-10-17',
      discipline: 'bjj',
      competitionId: competition.id,
      durationMin: 50,
      load: 450,
    });
  });

  test('is named after an art that has no discipline', () => {
    expect(proposeCompetitionSession({ ...competition, art: 'judo' }, NOW)).toMatchObject({
      discipline: 'other',
      activityName: 'Judo',
    });
  });
});

test.each([
  ['without a result', true, [], {}],
  ['with a scheduled match', true, [{ outcome: 'scheduled' }], {}],
  ['with a match', false, [{}], {}],
  ['with a placement', false, [], { placement: 1 }],
  ['with a one-line result', false, [], { result: 'Won on points' }],
])('isUpcoming for a competition today %s is %s', (_name, expected, matches, entryFields) => {
  expect(isUpcoming(buildTournament(TODAY, matches, entryFields), TODAY)).toBe(expected);
});

test.each([
  ['win', { heading: 'Win', value: 'R2', valueLabel: 'TKO' }],
  ['loss', null],
])('the ticket of a fight card with a %s is %j', (outcome, expected) => {
  const card = buildCompetition({ name: 'Fight night', date: '2026-03-01', art: 'mma' });
  const match = buildMatch({ outcome, method: 'TKO', endRound: 2 });
  expect(getTicket(upsertMatch(card, null, match))).toEqual(expected);
});

test.each([
  ['loss', 'TKO', '2026-12-10', '2027-01-09'],
  ['loss', 'TKO', '2026-12-09', undefined],
  ['loss', 'KO', '2026-12-09', '2027-02-07'],
  ['loss', 'Points', '2026-12-10', undefined],
  ['win', 'KO', '2026-12-10', undefined],
])('the sparring rest after a %s by %s on %s ends on %s', (outcome, method, date, expected) => {
  const competition = buildTournament(date, [{ outcome, method }]);
  expect(findSparringRest([competition], TODAY)?.endDate).toBe(expected);
});
