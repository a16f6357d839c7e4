import { buildEntry, buildMatch } from '@/domain/competitions/competition';
import { buildSparringNote } from '@/domain/sparring/notes';
import { buildTechniqueIndex } from '@/domain/techniques/technique-index';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { describeLastDrilled } from './labels';
import { computeCategoryLevels, groupByCategory, listSkillItems } from './skill-list';
import {
  findNameConflict,
  getOrBuildSkill,
  getSkillLevel,
  moveLevelChange,
  renameSkill,
  setSkillLevel,
} from './skills';
import { listTechniqueEvents, summarizeEvents } from './technique-events';
import { computeTechniqueStats, createEmptyStats } from './technique-stats';

function buildSkill(name) {
  return getOrBuildSkill('bjj', buildTechniqueIndex('bjj', []).resolveTechnique(name));
}

describe('levels', () => {
  const skill = setSkillLevel(buildSkill('Armbar'), 2, '2026-06-01');

  test('a second change on one day replaces the first', () => {
    expect(setSkillLevel(setSkillLevel(skill, 5, TODAY), 3, TODAY).levelHistory).toEqual([
      { date: '2026-06-01', level: 2 },
      { date: TODAY, level: 3 },
    ]);
  });

  test('returning to the previous level on the same day restores the history', () => {
    expect(setSkillLevel(setSkillLevel(skill, 3, TODAY), 2, TODAY)).toEqual(skill);
  });

  test('the current level follows from the dates after a change is backdated', () => {
    const moved = moveLevelChange(setSkillLevel(skill, 1, TODAY), TODAY, {
      date: '2026-01-01',
      level: 1,
    });
    expect(getSkillLevel(moved)).toBe(2);
  });
});

describe('statistics', () => {
  const index = buildTechniqueIndex('bjj', []);
  const armbar = index.resolveTechnique('Armbar');
  const note = buildSparringNote({ landed: ['Armbar', 'Armbar'], conceded: ['Armbar'] });
  const sessions = [
    buildTestSession('2027-01-01', { techniques: ['Armbar', 'juji gatame'] }),
    buildTestSession('2027-01-04', { sparringNotes: [note] }),
    buildTestSession('2027-01-05', { techniques: ['Kimura'] }),
    buildTestSession('2027-01-06', { discipline: 'mma', techniques: ['Armbar'] }),
  ];
  const matches = ['win', 'loss', 'loss', 'no_contest'].map((outcome) =>
    buildMatch({ outcome, technique: 'Armbar' }),
  );
  const competitions = ['bjj', 'mma'].map((art) => ({
    art,
    date: '2027-01-02',
    entries: [buildEntry({ matches })],
  }));

  test("count the art's sessions, notes and decided matches", () => {
    expect(computeTechniqueStats(index, sessions, competitions).get(armbar)).toEqual({
      drilledCount: 1,
      lastDrilledDate: '2027-01-01',
      sparring: { landed: 2, conceded: 1 },
      competition: { landed: 1, conceded: 2 },
    });
  });

  test("are equal in the list and on the skill's page", () => {
    expect(summarizeEvents(listTechniqueEvents(index, armbar, sessions, competitions))).toEqual(
      computeTechniqueStats(index, sessions, competitions).get(armbar),
    );
  });

  test('list the sessions and competitions newest first', () => {
    expect(listTechniqueEvents(index, armbar, sessions, competitions)).toMatchObject([
      { kind: 'session', date: '2027-01-04', isDrilled: false, landed: 2, conceded: 1 },
      { kind: 'competition', date: '2027-01-02', landed: 1, conceded: 2 },
      { kind: 'session', date: '2027-01-01', isDrilled: true },
    ]);
  });
});

describe('renaming a custom skill', () => {
  const skill = renameSkill(renameSkill(buildSkill('Lapel thing'), 'Worm'), 'Worm guard');
  const index = buildTechniqueIndex('bjj', [skill]);

  test('keeps the sessions logged under each name', () => {
    const sessions = ['Lapel thing', 'Worm', 'Worm guard'].map((name) =>
      buildTestSession(TODAY, { techniques: [name] }),
    );
    expect(listSkillItems(index, computeTechniqueStats(index, sessions, []))).toMatchObject([
      { technique: { name: 'Worm guard' }, stats: { drilledCount: 3 } },
    ]);
  });

  test("conflicts with a catalogue alias but not with the skill's own former name", () => {
    expect(findNameConflict(index, skill.id, 'rnc').name).toBe('Rear naked choke');
    expect(findNameConflict(index, skill.id, 'Worm')).toBeUndefined();
  });
});

describe('the skill list', () => {
  const skills = [
    setSkillLevel(buildSkill('Armbar'), 4, TODAY),
    setSkillLevel(buildSkill('Kimura'), 1, TODAY),
    { ...buildSkill('Triangle'), isFocus: true },
    { ...buildSkill('Worm guard'), category: 'unknown' },
  ];
  const items = listSkillItems(buildTechniqueIndex('bjj', skills), new Map());

  test('groups by category with focus skills first', () => {
    const groups = groupByCategory('bjj', items).map((group) => [
      group.label,
      group.items.map(({ technique }) => technique.name),
    ]);
    expect(groups).toEqual([
      ['Finishes', ['Triangle', 'Armbar', 'Kimura']],
      ['Other', ['Worm guard']],
    ]);
  });

  test('averages only rated skills for the radar', () => {
    expect(computeCategoryLevels('bjj', items).map(({ value }) => value)).toEqual([
      0, 0, 0, 0, 0, 2.5,
    ]);
  });
});

test.each([
  [null, 'Not drilled yet'],
  [TODAY, 'Drilled today'],
  ['2026-12-12', 'Drilled 27 days ago'],
  ['2026-12-11', 'Not drilled in 4 weeks'],
  ['2026-07-08', 'Not drilled in 6 months'],
])('a last drill on %s reads "%s"', (lastDrilledDate, expected) => {
  expect(describeLastDrilled({ ...createEmptyStats(), lastDrilledDate }, TODAY)).toBe(expected);
});
