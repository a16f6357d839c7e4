import { buildTechniqueIndex } from '@/domain/techniques/technique-index';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { EMPTY_NOTE_FILTER, filterNotes } from './note-filter';
import {
  buildSparringNote,
  describeNoteDetails,
  findLastNote,
  getRecentNotes,
  listNoteEntries,
  listRecentPartners,
} from './notes';
import { computeMonthlyTrend, listPartnerOverviews } from './partner-stats';
import { buildPartner, buildPartnerIndex } from './partners';
import { getRecentPeriod, summarizeNotes } from './summary';

const [ana, marcus, tom] = ['Ana', 'Marcus', 'Tom'].map((name) => buildPartner({ name }));
const indexes = { bjj: buildTechniqueIndex('bjj', []), boxing: buildTechniqueIndex('boxing', []) };
const getIndex = (art) => indexes[art];

function buildSparringSession(date, partner, fields, discipline = 'bjj') {
  const note = buildSparringNote({ id: date, partnerId: partner.id, ...fields });
  return buildTestSession(date, { discipline, sparringNotes: [note] });
}

// The 30 days to TODAY start on 10 December, and the 30 before them on 10 November.
const sessions = [
  buildSparringSession('2026-11-09', marcus, { landed: ['Armbar'] }),
  buildSparringSession('2026-12-09', marcus, { landed: ['Armbar'], text: 'Lost the underhook' }),
  buildSparringSession('2026-12-10', marcus, {
    landed: ['Armbar', 'juji gatame'],
    conceded: ['RNC'],
    troublePositions: ['Turtle'],
    roundCount: 2,
  }),
  buildSparringSession('2027-01-05', marcus, {}),
  buildSparringSession('2027-01-06', ana, { landed: ['Jab'] }, 'boxing'),
];
const entries = listNoteEntries(sessions, buildPartnerIndex([ana, marcus, tom]));

test.each([
  [{ query: 'UNDERHOOK' }, ['2026-12-09']],
  [{ query: 'mata leão' }, ['2026-12-10']],
  [{ query: 'marcus turtle' }, ['2026-12-10']],
  [{ art: 'boxing' }, ['2027-01-06']],
  [{ partnerId: ana.id }, ['2027-01-06']],
  [{ technique: 'Rear naked choke' }, ['2026-12-10']],
  [{ period: { startDate: '2026-12-09', endDate: '2026-12-10' } }, ['2026-12-10', '2026-12-09']],
  [{ art: 'boxing', partnerId: marcus.id }, []],
])('the filter %j matches the notes of %j', (fields, expectedIds) => {
  const matches = filterNotes(entries, { ...EMPTY_NOTE_FILTER, ...fields }, getIndex);
  expect(matches.map(({ note }) => note.id)).toEqual(expectedIds);
});

test('the summary counts a period against the one before it', () => {
  expect(summarizeNotes(entries, getRecentPeriod(TODAY, 30), getIndex)).toEqual({
    landed: [
      { name: 'Armbar', count: 2, previousCount: 1 },
      { name: 'Jab', count: 1, previousCount: 0 },
    ],
    conceded: [{ name: 'Rear naked choke', count: 1, previousCount: 0 }],
    positions: [{ name: 'Turtle', count: 1, previousCount: 0 }],
    hasPreviousNotes: true,
  });
});

test('the last note skips notes without content', () => {
  expect(findLastNote(entries, marcus, { id: 'new', localDate: TODAY }).note.id).toBe('2026-12-10');
});

test('the last note for an edited session is neither its own nor a later one', () => {
  expect(findLastNote(entries, marcus, sessions[1]).note.id).toBe('2026-11-09');
});

test('recent partners are newest first and can be limited to an art', () => {
  expect(listRecentPartners(entries)).toEqual([ana, marcus]);
  expect(listRecentPartners(entries, 'bjj')).toEqual([marcus]);
});

test('partner overviews total the notes and list unmet partners last', () => {
  expect(listPartnerOverviews([tom, marcus], entries)).toEqual([
    { partner: marcus, lastDate: '2027-01-05', roundCount: 5, landedCount: 4, concededCount: 1 },
    { partner: tom, lastDate: null, roundCount: 0, landedCount: 0, concededCount: 0 },
  ]);
});

test('the trend covers twelve calendar months', () => {
  const months = computeMonthlyTrend(entries, TODAY);
  expect(months).toHaveLength(12);
  expect(months[10]).toEqual({
    date: '2026-12-01',
    roundCount: 3,
    landedCount: 3,
    concededCount: 1,
  });
});

test("a note is described in its art's vocabulary", () => {
  const note = buildSparringNote({
    landed: ['Jab', 'jab'],
    conceded: ['Cross'],
    contactLevel: 'light',
  });
  expect(describeNoteDetails(note, indexes.boxing)).toBe(
    'Landed Jab ×2 · Hit by Cross · Light contact',
  );
});

test('recent notes are the newest ones, with the count of all', () => {
  const recent = getRecentNotes([...sessions, buildTestSession(TODAY)], buildPartnerIndex([]), 2);
  expect(recent.entries.map(({ note }) => note.id)).toEqual(['2027-01-06', '2027-01-05']);
  expect(recent.totalCount).toBe(5);
});
