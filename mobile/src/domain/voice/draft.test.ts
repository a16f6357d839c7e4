import { range } from 'es-toolkit';

import { deriveExerciseId } from '@/domain/exercises/custom-exercise';
import { getSessionCategory } from '@/domain/ranks/arts';
import { buildSparringNote } from '@/domain/sparring/notes';
import { buildPartner } from '@/domain/sparring/partners';
import { buildTechniqueIndex } from '@/domain/techniques/technique-index';

import { buildTestSession, NOW, TODAY } from '../../../testing/builders';
import { describesTimedSession } from './activity';
import { buildVoiceSession } from './draft';
import { listSpeechHints } from './hints';

function buildDraft(spoken, overrides = {}) {
  return buildVoiceSession(spoken, {
    spokenAt: NOW,
    unitSystem: 'metric',
    disciplines: ['boxing'],
    sessions: [],
    timedSession: null,
    partners: [],
    customExercises: [],
    getTechniqueIndex: (art) => buildTechniqueIndex(art, []),
    ...overrides,
  });
}

test('matches aliases and plurals to the catalogue, and keeps unknown techniques', () => {
  const techniques = ['RNC', 'arm bars', 'armbar', 'secret sweep'];
  expect(buildDraft({ discipline: 'bjj', techniques }).techniques).toEqual([
    'Rear naked choke',
    'Armbar',
    'Secret sweep',
  ]);
});

test('matches a first name only when one partner has it', () => {
  const partners = ['Marcus Silva', 'Sam Lee', 'Sam Roy'].map((name) => buildPartner({ name }));
  const sparringNotes = [{ partnerName: 'marcus' }, { partnerName: 'sam' }];
  expect(buildDraft({ sparringNotes }, { partners }).sparringNotes).toMatchObject([
    { partnerId: partners[0].id, partnerName: 'Marcus Silva' },
    { partnerId: null, partnerName: 'Sam' },
  ]);
});

test('takes unsaid lengths from the last session of the discipline, and nothing else', () => {
  const round = { workSec: 360, restSec: 30, avgHr: null };
  const sessions = [
    buildTestSession('2027-01-04', { durationMin: 75, intensity: 9, rounds: [round] }),
  ];
  expect(buildDraft({ discipline: 'bjj', roundCount: 2 }, { sessions })).toMatchObject({
    source: 'voice',
    durationMin: 75,
    intensity: null,
    rounds: [round, round],
  });
});

test("without an earlier session, rounds have the art's usual length", () => {
  expect(buildDraft({ discipline: 'boxing', roundCount: 1 }).rounds[0].workSec).toBe(180);
});

test('an unsaid duration is at least as long as the rounds', () => {
  const spoken = { discipline: 'bjj', roundCount: 12, roundSec: 360, restSec: 60 };
  expect(buildDraft(spoken).durationMin).toBe(84);
});

test("an unsaid round count is the sum of the partners' rounds", () => {
  const sparringNotes = [{ roundCount: 3 }, { roundCount: 2 }];
  expect(buildDraft({ sparringNotes }).rounds).toHaveLength(5);
});

test('converts pounds, and makes an unknown exercise a custom one', () => {
  const exercises = [
    { name: 'back squats', weightUnit: 'lb', sets: [{ reps: 5, weight: 225 }] },
    { name: 'gi hang of doom', weightUnit: 'kg', sets: [{ durationSec: 40 }] },
  ];
  expect(buildDraft({ exercises })).toMatchObject({
    discipline: 'strength',
    exercises: [
      { exerciseId: 'back-squat', sets: [{ reps: 5, weightKg: expect.closeTo(102.06) }] },
      { exerciseId: deriveExerciseId('gi hang of doom'), kind: 'timed' },
    ],
  });
});

test('leaves out fields that the logger would not show', () => {
  const spoken = { discipline: 'running', distanceM: 5000, roundCount: 3, techniques: ['Jab'] };
  expect(buildDraft(spoken)).toMatchObject({
    distanceM: 5000,
    distanceUnit: 'km',
    rounds: [],
    techniques: [],
  });
});

test.each([
  [{}, '2027-01-08T19:00'],
  [{ startTime: '07:15' }, '2027-01-08T07:15'],
  [{ startTime: '21:00' }, '2027-01-07T21:00'],
  [{ date: '2027-01-06' }, '2027-01-06T18:00'],
  [{ date: '2027-01-06', startTime: '12:00' }, '2027-01-06T12:00'],
])('%j spoken at 20:00 starts at %s', (fields, expected) => {
  const sessions = [buildTestSession('2027-01-04')];
  const { startAt } = buildDraft({ discipline: 'bjj', ...fields }, { sessions });
  expect(startAt).toBe(`${expected}:00.000Z`);
});

test("infers the athlete's own art from rounds", () => {
  expect(buildDraft({ roundCount: 6 }).discipline).toBe('boxing');
});

test.each([
  [{ activityName: 'judo' }, 'Judo', 'combat'],
  [{ activityName: 'Sambo', techniques: ['Leg lock'] }, 'Sambo', 'combat'],
  [{ activityName: 'Rowing', sessionType: 'class', roundCount: 4 }, 'Rowing', 'endurance'],
])('another activity %j is %s in the %s logger', (fields, expectedName, expectedCategory) => {
  const session = buildDraft({ discipline: 'other', ...fields });
  expect([session.activityName, getSessionCategory(session)]).toEqual([
    expectedName,
    expectedCategory,
  ]);
});

test('infers an art without a discipline from the last combat session', () => {
  const sessions = [buildTestSession(TODAY, { discipline: 'other', activityName: 'Judo' })];
  expect(buildDraft({ roundCount: 6 }, { sessions })).toMatchObject({
    activityName: 'Judo',
    rounds: { length: 6 },
  });
});

test('gives no session when nothing tells the discipline', () => {
  expect(buildDraft({ notes: 'Buy milk' })).toBeNull();
});

describe('after the round timer', () => {
  const partners = ['Sam Lee', 'Sam Roy', 'Marta'].map((name) => buildPartner({ name }));
  const timedSession = buildTestSession(TODAY, {
    startAt: '2027-01-08T19:30:00.000Z',
    durationMin: 20,
    rounds: [300, 300, 140].map((workSec) => ({ workSec, restSec: 60, avgHr: null })),
    sparringNotes: partners
      .slice(1)
      .map(({ id, name }) =>
        buildSparringNote({ partnerId: id, partnerName: name, roundCount: 2 }),
      ),
  });

  test('keeps the timed rounds, start and duration', () => {
    expect(buildDraft({ roundCount: 5, intensity: 8 }, { timedSession })).toMatchObject({
      discipline: 'bjj',
      startAt: timedSession.startAt,
      rounds: timedSession.rounds,
      load: 160,
    });
  });

  test('a longer class ends with the timed rounds', () => {
    expect(buildDraft({ durationMin: 90 }, { timedSession })).toMatchObject({
      startAt: '2027-01-08T18:20:00.000Z',
      durationMin: 90,
    });
  });

  test('adds what was said to the note of the timed partner', () => {
    const sparringNotes = [{ partnerName: 'sam', landed: ['armbar'] }, { partnerName: 'Jonas' }];
    expect(buildDraft({ sparringNotes }, { timedSession, partners }).sparringNotes).toMatchObject([
      { partnerId: partners[1].id, roundCount: 2, landed: ['Armbar'] },
      { partnerName: 'Jonas', roundCount: 1 },
      { partnerName: 'Marta', roundCount: 2 },
    ]);
  });

  test.each([
    [{ discipline: 'bjj', date: TODAY }, true],
    [{ notes: 'Felt sharp' }, true],
    [{ discipline: 'boxing' }, false],
    [{ distanceM: 5000 }, false],
    [{ date: '2027-01-07' }, false],
  ])('describesTimedSession(%j) is %s', (spoken, expected) => {
    expect(describesTimedSession(spoken, timedSession)).toBe(expected);
  });
});

test('limits the hints, keeping partners and recent techniques', () => {
  const sessions = [buildTestSession(TODAY, { techniques: ['Berimbolo'] })];
  const hints = listSpeechHints(['Marcus'], sessions, range(200).map(String));
  expect(hints).toHaveLength(100);
  expect(hints.slice(0, 2)).toEqual(['Marcus', 'Berimbolo']);
});
