import { getOrBuildSkill } from '@/domain/skills/skills';
import { buildSparringNote } from '@/domain/sparring/notes';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { getArtCatalog } from './catalog';
import { searchTechniques } from './search';
import { suggestTechniques } from './suggestions';
import { buildTechniqueIndex, getTechniqueKey } from './technique-index';

const bjjIndex = buildTechniqueIndex('bjj', []);

describe.each([
  ['bjj', 80],
  ['mma', 30],
  ['muay_thai', 30],
  ['boxing', 30],
  ['wrestling', 30],
  ['judo', 30],
  ['karate', 30],
  ['taekwondo', 30],
])('the %s catalogue', (art, minCount) => {
  const { techniques } = buildTechniqueIndex(art, []);

  test(`has at least ${minCount} techniques`, () => {
    expect(techniques.length).toBeGreaterThanOrEqual(minCount);
  });

  test('gives each name and alias to one technique', () => {
    const keys = techniques.flatMap(({ name, aliases }) => [name, ...aliases].map(getTechniqueKey));
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  test('contains its common techniques', () => {
    expect(techniques.map(({ name }) => name)).toEqual(
      expect.arrayContaining(getArtCatalog(art).commonTechniques),
    );
  });
});

test.each([
  ['bjj', 'RNC', 'Rear naked choke'],
  ['bjj', 'mata leao', 'Rear naked choke'],
  ['bjj', 'arm-bar', 'Armbar'],
  ['bjj', 'D’arce choke', "D'Arce choke"],
  ['muay_thai', 'push kick', 'Teep'],
  ['mma', 'teep', 'Front kick'],
])('in %s, "%s" resolves to %s', (art, name, expected) => {
  expect(buildTechniqueIndex(art, []).resolveTechnique(name).name).toBe(expected);
});

test('two spellings of an unknown name resolve to one custom technique', () => {
  const technique = bjjIndex.resolveTechnique('Worm guard');
  expect(technique).toMatchObject({ isCustom: true, category: 'other' });
  expect(bjjIndex.resolveTechnique('worm-guard')).toBe(technique);
});

test("a skill of one art is absent from another art's index", () => {
  const skill = getOrBuildSkill('bjj', bjjIndex.resolveTechnique('Armbar'));
  expect(buildTechniqueIndex('mma', [skill]).resolveTechnique('Armbar').skill).toBeUndefined();
});

test.each([
  ['triangle', 'Triangle'],
  ['mata', 'Rear naked choke'],
  ['choke naked', 'Rear naked choke'],
])('a search for "%s" lists %s first', (query, expected) => {
  expect(searchTechniques(bjjIndex.techniques, query)[0].name).toBe(expected);
});

describe('suggestTechniques', () => {
  test('lists focus skills, then recent techniques, then common ones', () => {
    const skill = {
      ...getOrBuildSkill('bjj', bjjIndex.resolveTechnique('Leg drag')),
      isFocus: true,
    };
    const sessions = [buildTestSession(TODAY, { techniques: ['DLR'] })];
    const names = suggestTechniques(buildTechniqueIndex('bjj', [skill]), sessions, 'drilled');
    expect(names.slice(0, 3)).toEqual(['Leg drag', 'De la Riva', 'Armbar']);
  });

  test('takes conceded techniques from the sparring notes of the same art', () => {
    const sessions = [
      buildTestSession(TODAY, { sparringNotes: [buildSparringNote({ conceded: ['Kneebar'] })] }),
      buildTestSession(TODAY, {
        discipline: 'boxing',
        sparringNotes: [buildSparringNote({ conceded: ['Jab'] })],
      }),
    ];
    expect(suggestTechniques(bjjIndex, sessions, 'conceded').slice(0, 2)).toEqual([
      'Kneebar',
      'Armbar',
    ]);
  });
});
