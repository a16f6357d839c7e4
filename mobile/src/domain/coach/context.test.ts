import { range } from 'es-toolkit';

import { buildCamp } from '@/domain/camps/camp';
import { buildWeighIn } from '@/domain/camps/weight-progress';
import { addDays } from '@/domain/dates/local-date';
import { listSkillItems } from '@/domain/skills/skill-list';
import { buildSparringNote } from '@/domain/sparring/notes';
import { buildPartner, buildPartnerIndex } from '@/domain/sparring/partners';
import { derivePersonalRecords } from '@/domain/strength/personal-records';
import { buildTechniqueIndex } from '@/domain/techniques/technique-index';
import { sanitizeText } from '@/domain/text/sanitize';
import { LIMITS } from '@/types/limits.generated';

import { buildSessionExercise, buildSet, buildTestSession, TODAY } from '../../../testing/builders';
import { buildContext } from './context';
import { formatContext } from './section';

const CAMP = buildCamp({
  name: 'Winter Open',
  art: 'bjj',
  startDate: '2026-12-01',
  eventDate: '2027-01-22',
  targetWeightKg: 80,
});

function buildText(overrides) {
  const sources = {
    today: TODAY,
    unitSystem: 'metric',
    birthYear: null,
    fallbackRestingHr: null,
    isHealthAccessMissing: true,
    sessions: [],
    readings: [],
    injuries: [],
    absences: [],
    belts: [],
    camps: [],
    weighIns: [],
    personalRecords: [],
    skillsByArt: new Map(),
    partnerIndex: buildPartnerIndex([]),
    getTechniqueIndex: (art) => buildTechniqueIndex(art, []),
  };
  return formatContext(buildContext({ ...sources, ...overrides }));
}

function buildTestInjury(bodyPart, overrides = {}) {
  const painHistory = [{ date: '2027-01-01', pain: 4 }];
  const dates = { startedAt: '2027-01-01', resolvedAt: null, pastResolutions: [] };
  return { bodyPart, region: null, side: null, notes: '', painHistory, ...dates, ...overrides };
}

function buildSkillsByArt(names) {
  const levelHistory = [
    { date: '2026-10-01', level: 2 },
    { date: '2027-01-04', level: 3 },
  ];
  const skills = names.map((name) => ({ art: 'bjj', name, formerNames: [], levelHistory }));
  return new Map([['bjj', listSkillItems(buildTechniqueIndex('bjj', skills), new Map())]]);
}

test('covers the sessions of today and the 13 days before', () => {
  const sessions = [-14, -13, 0].map((offset) =>
    buildTestSession(addDays(TODAY, offset), { notes: `offset ${offset}` }),
  );
  expect(buildText({ sessions }).match(/offset -?\d+/g)).toEqual(['offset 0', 'offset -13']);
});

test('numbers partners in place of their names', () => {
  const partner = buildPartner({ name: 'Marcus', note: 'Private' });
  const sparringNotes = [
    buildSparringNote({ partnerId: partner.id, partnerName: 'Marcus', landed: ['RNC'] }),
    buildSparringNote({ partnerId: 'deleted', partnerName: 'Priya' }),
  ];
  const text = buildText({
    sessions: [buildTestSession(TODAY, { sparringNotes })],
    partnerIndex: buildPartnerIndex([partner]),
  });
  expect(text).toContain('Partner 1 · Landed Rear naked choke');
  expect(text).not.toMatch(/Marcus|Priya|Private/);
});

test("gives the camp and the records in the athlete's units", () => {
  const exercises = [buildSessionExercise([buildSet()])];
  const text = buildText({
    unitSystem: 'imperial',
    camps: [CAMP],
    weighIns: [buildWeighIn(CAMP.id, TODAY, 82)],
    personalRecords: derivePersonalRecords([buildTestSession(TODAY, { exercises })]),
  });
  expect(text).toContain('14 days left · Target 176.4 lb · Needs 1.2% of body weight a week');
  expect(text).toContain('Weigh-in Fri 8 Jan: 180.8 lb');
  expect(text).toMatch(/Back squat · .*220\.\d+ lb/);
});

test('names the official weigh-in, which the safety rules depend on', () => {
  expect(buildText({ camps: [{ ...CAMP, weighInLeadDays: 1 }] })).toContain(
    'Official weigh-in Thu 21 Jan',
  );
});

test('names an art that has no discipline', () => {
  const fields = {
    discipline: 'other',
    activityName: 'Judo',
    sparringNotes: [buildSparringNote({ text: 'Stiff arms' })],
  };
  const text = buildText({ sessions: [buildTestSession(TODAY, fields)] });
  expect(text.match(/Fri 8 Jan · (Judo|Other)/g)).toEqual(['Fri 8 Jan · Judo', 'Fri 8 Jan · Judo']);
});

test('flags a possible minor, with or without a camp', () => {
  expect(buildText({ birthYear: 2009, camps: [CAMP] })).toContain('May be under 18');
  expect(buildText({ birthYear: 2009 })).toContain('May be under 18');
  expect(buildText({ birthYear: 2008 })).not.toContain('May be under 18');
});

test('lists active injuries, head injuries first', () => {
  const injuries = [
    buildTestInjury('Knee'),
    buildTestInjury('Wrist', { resolvedAt: '2027-01-05' }),
    buildTestInjury('Concussion'),
  ];
  expect(buildText({ injuries }).match(/Knee|Wrist|Concussion/g)).toEqual(['Concussion', 'Knee']);
});

test('includes the current rank, skill progress and planned time away', () => {
  const belt = { art: 'bjj', rankSystem: 'custom', customColor: null, stripeCount: 0 };
  const text = buildText({
    belts: [
      { ...belt, rank: 'Novice', awardedAt: '2025-01-01' },
      { ...belt, rank: 'Adept', awardedAt: '2026-01-01' },
    ],
    skillsByArt: buildSkillsByArt(['Armbar']),
    absences: [{ startDate: '2027-02-01', endDate: '2027-02-07', reason: 'vacation' }],
  });
  expect(text).toMatch(/# Current ranks\nBJJ · Adept[^\n]*\n\n/);
  expect(text).toMatch(/Armbar \(BJJ\) · .+ since Mon 4 Jan, was /);
  expect(text).toContain('1 to 7 Feb · Vacation');
});

test('stays within the request limit and storable when every section overflows', () => {
  const notes = '🥋\n'.repeat(3_000);
  const names = range(200).map((index) => `${'🥋'.repeat(20)}${index}`);
  const sessions = names.map((name) =>
    buildTestSession(TODAY, {
      notes,
      sparringNotes: [buildSparringNote({ text: notes })],
      exercises: [buildSessionExercise([buildSet()], { exerciseId: name, name })],
    }),
  );
  const text = buildText({
    sessions,
    personalRecords: derivePersonalRecords(sessions),
    injuries: names.map((name) => buildTestInjury(name, { notes })),
    skillsByArt: buildSkillsByArt(names),
    belts: names.map((art) => ({ art, rankSystem: 'custom', rank: art, awardedAt: TODAY })),
    camps: [CAMP],
    weighIns: names.map(() => buildWeighIn(CAMP.id, TODAY, 82)),
    absences: names.map(() => ({ startDate: TODAY, endDate: TODAY, reason: 'other' })),
  });
  expect(text.match(/more not included/g)).toHaveLength(8);
  expect(text.length).toBeLessThanOrEqual(LIMITS.CoachRequest.context.maxLength);
  expect(sanitizeText(text)).toBe(text);
});
