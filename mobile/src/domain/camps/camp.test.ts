import { buildCompetition, buildEntry } from '@/domain/competitions/competition';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { buildCamp, buildCompetitionCamp, findActiveCamp, getCampPhase } from './camp';
import { listCampWeeks } from './camp-weeks';
import { getChecklistForArt, toggleChecklistItem } from './checklist';
import { buildWeighIn, computeWeightProgress, findLastCountedWeighIn } from './weight-progress';

const camp = buildCamp({
  name: 'Winter Open',
  art: 'bjj',
  startDate: '2027-01-06',
  eventDate: '2027-01-30',
  targetWeightKg: 97,
});

test.each([
  ['2027-01-05', 'upcoming'],
  ['2027-01-06', 'training'],
  ['2027-01-23', 'training'],
  ['2027-01-24', 'fightWeek'],
  ['2027-01-30', 'fightWeek'],
  ['2027-01-31', 'finished'],
])('on %s the phase is %s', (date, expected) => {
  expect(getCampPhase(camp, date)).toBe(expected);
});

test('the active camp is the started one with the nearest event that is not past', () => {
  const camps = [
    { startDate: '2026-12-01', eventDate: '2027-01-07' },
    { startDate: '2027-01-09', eventDate: '2027-01-20' },
    camp,
    { startDate: '2027-01-01', eventDate: '2027-03-01' },
  ];
  expect(findActiveCamp(camps, TODAY)).toBe(camp);
});

describe('buildCompetitionCamp', () => {
  const entries = [82.3, null, 79.5].map((weightLimitKg) => buildEntry({ weightLimitKg }));
  const competition = buildCompetition({ name: 'Open', art: 'bjj', date: '2027-01-30', entries });

  test('targets the lowest weight limit', () => {
    expect(buildCompetitionCamp(competition, [], TODAY).targetWeightKg).toBe(79.5);
  });

  test.each([
    ['2027-01-30', TODAY],
    ['2027-04-30', '2027-03-05'],
    [TODAY, '2026-11-13'],
  ])('for an event on %s starts on %s', (date, expected) => {
    expect(buildCompetitionCamp({ ...competition, date }, [], TODAY).startDate).toBe(expected);
  });

  test.each([
    ['Professional', 1],
    ['Amateur', 0],
  ])('under %s boxing rules has weighInLeadDays %i', (ruleset, expected) => {
    const bout = { ...competition, art: 'boxing', ruleset };
    expect(buildCompetitionCamp(bout, [], TODAY).weighInLeadDays).toBe(expected);
  });

  test('does not overwrite a camp that was unlinked', () => {
    const unlinked = { ...buildCompetitionCamp(competition, [], TODAY), competitionId: null };
    expect(buildCompetitionCamp(competition, [unlinked], TODAY).id).not.toBe(unlinked.id);
  });
});

describe('computeWeightProgress', () => {
  const computeProgress = (weightKg, date) =>
    computeWeightProgress(camp, buildWeighIn(camp.id, date, weightKg), date);

  test('exactly 1.5% a week is within the limit', () => {
    expect(computeProgress(100, '2027-01-16')).toEqual({
      remainingKg: 3,
      weeklyRate: { weightKg: 1.5, percent: 1.5 },
      isUnsafe: false,
    });
  });

  test('more than 1.5% a week is unsafe', () => {
    expect(computeProgress(100.1, '2027-01-16').isUnsafe).toBe(true);
  });

  test('nothing remains under the target', () => {
    expect(computeProgress(96, '2027-01-16').remainingKg).toBe(0);
  });

  test('any excess on the event date is unsafe and has no rate', () => {
    expect(computeProgress(97.2, '2027-01-30')).toMatchObject({ weeklyRate: null, isUnsafe: true });
  });
});

describe('a weigh-in on the day before the event', () => {
  const fightCamp = { ...camp, weighInLeadDays: 1 };

  test('sets the deadline of the weekly rate', () => {
    const weighIn = buildWeighIn(camp.id, '2027-01-22', 98);
    expect(computeWeightProgress(fightCamp, weighIn, weighIn.date).weeklyRate.weightKg).toBe(1);
  });

  test('leaves the weight on the event date uncounted', () => {
    const official = buildWeighIn(camp.id, '2027-01-29', 97);
    const rehydrated = buildWeighIn(camp.id, '2027-01-30', 102);
    expect(findLastCountedWeighIn([official, rehydrated], fightCamp)).toBe(official);
  });
});

describe('listCampWeeks', () => {
  const rounds = Array(5).fill({ workSec: 300, restSec: 60, avgHr: null });

  test('cuts the first and last week to the dates of the camp', () => {
    expect(listCampWeeks(camp, [], []).map((week) => [week.startDate, week.endDate])).toEqual([
      ['2027-01-06', '2027-01-10'],
      ['2027-01-11', '2027-01-17'],
      ['2027-01-18', '2027-01-24'],
      ['2027-01-25', '2027-01-30'],
    ]);
  });

  test('totals each discipline, counting no pad rounds as sparring', () => {
    const sessions = [
      buildTestSession('2027-01-05', { intensity: 9 }),
      buildTestSession('2027-01-06', { intensity: 8, sessionType: 'sparring', rounds }),
      buildTestSession('2027-01-07', { intensity: 5, rounds, sparringNotes: [{ roundCount: 2 }] }),
      buildTestSession('2027-01-08', { discipline: 'boxing', sessionType: 'pads', rounds }),
    ];
    expect(listCampWeeks(camp, sessions, [])[0].disciplines).toEqual([
      { discipline: 'bjj', load: 780, sessionCount: 2, sparringRoundCount: 7 },
      { discipline: 'boxing', load: 300, sessionCount: 1, sparringRoundCount: 0 },
    ]);
  });

  test('counts the absence days of each week', () => {
    const weeks = listCampWeeks(camp, [], [{ startDate: '2027-01-09', endDate: '2027-01-13' }]);
    expect(weeks.map((week) => week.absenceDayCount)).toEqual([2, 3, 0, 0]);
  });
});

describe('getChecklistForArt', () => {
  test('replaces an unmodified default', () => {
    expect(getChecklistForArt(camp, 'boxing')).toContainEqual(
      expect.objectContaining({ text: 'Confirm your corner' }),
    );
  });

  test('keeps a checklist with a completed item', () => {
    const modified = toggleChecklistItem(camp, camp.checklist[0].id);
    expect(getChecklistForArt(modified, 'boxing')).toBe(modified.checklist);
  });
});
