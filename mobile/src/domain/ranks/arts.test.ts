import { proposeSession } from '@/domain/sessions/prefill';

import { buildTestSession, NOW, TODAY } from '../../../testing/builders';
import { buildBelt } from '../../../testing/martial-arts-builders';
import { proposeArtSession } from './art-session';
import {
  buildArtFields,
  filterArtSessions,
  findPrimaryArt,
  getArtLabel,
  getSessionArt,
  getSessionCategory,
  listTrainedArts,
  resolveArt,
} from './arts';

function buildArtSession(art, fields = {}) {
  return buildTestSession(TODAY, { ...buildArtFields(art), ...fields });
}

test('lists chosen, logged and ranked arts, with custom arts last', () => {
  const sessions = ['boxing', 'karate', 'Walking'].map((art) => buildArtSession(art));
  const arts = listTrainedArts(['running', 'bjj'], sessions, [{ art: 'Sambo' }, { art: 'judo' }]);
  expect(arts.map(getArtLabel)).toEqual(['BJJ', 'Boxing', 'Judo', 'Karate', 'Sambo']);
});

test.each([
  ['muay thai', 'muay_thai'],
  ['SAMBO', 'Sambo'],
  ['Savate', 'Savate'],
])('resolves the typed name %s to %s', (name, expected) => {
  expect(resolveArt(name, ['Sambo'])).toBe(expected);
});

test('matches an art without a discipline by activity name', () => {
  const judo = buildTestSession(TODAY, { discipline: 'other', activityName: 'JUDO' });
  expect(filterArtSessions([buildTestSession(), judo], 'judo')).toEqual([judo]);
});

test.each(['wrestling', 'judo', 'Sambo'])(
  'a proposed %s session is a combat session of that art',
  (art) => {
    const session = proposeArtSession(art, [], NOW);
    expect([getSessionArt(session), getSessionCategory(session)]).toEqual([art, 'combat']);
  },
);

test('a first judo session has the load of a first BJJ session', () => {
  expect(proposeArtSession('judo', [], NOW).load).toBe(proposeArtSession('bjj', [], NOW).load);
});

test('an imported walk stays an endurance session', () => {
  expect(getSessionCategory(buildArtSession('Walking'))).toBe('endurance');
});

test('a judo session does not prefill the endurance logger', () => {
  expect(proposeSession('endurance', [buildArtSession('judo')], [], NOW).discipline).toBe(
    'running',
  );
});

test('a proposed session repeats the last one of its own art', () => {
  const sessions = [
    buildArtSession('judo', { durationMin: 120 }),
    buildArtSession('bjj', { durationMin: 45 }),
  ];
  expect(proposeArtSession('judo', sessions, NOW).durationMin).toBe(120);
});

describe('the primary art', () => {
  const judoBelt = buildBelt('2026-06-01', 'brown', 0, { art: 'judo', rankSystem: 'judo' });

  test.each([
    ['ignores the rank of an art that is not trained', ['boxing', 'mma', 'mma'], 'mma'],
    ['prefers a trained art that has a rank', ['judo', 'mma', 'mma'], 'judo'],
    ['is that of the latest promotion without sessions', [], 'judo'],
  ])('%s', (_name, sessionArts, expected) => {
    const sessions = sessionArts.map((art) => buildArtSession(art));
    expect(findPrimaryArt([judoBelt], sessions)).toBe(expected);
  });
});
