import { buildSparringNote, getPartnerName } from './notes';
import {
  buildMergeChanges,
  buildPartner,
  buildPartnerIndex,
  findMergeProblem,
  linkPartners,
} from './partners';

const joao = buildPartner({ name: 'João', note: 'Strong grips.' });
const duplicate = buildPartner({
  name: 'Jo',
  rankSystem: 'bjj_adult',
  rank: 'black',
  note: 'Left-handed.',
});

function mergePartners(source, target) {
  return buildMergeChanges(source, target)[0].entity;
}

describe('linkPartners', () => {
  test('matches a typed name regardless of case and accents', () => {
    const { notes, newPartners } = linkPartners(
      [buildSparringNote({ partnerName: 'joao' })],
      [joao],
    );
    expect(notes[0]).toMatchObject({ partnerId: joao.id, partnerName: 'João' });
    expect(newPartners).toEqual([]);
  });

  test('creates one partner for two notes with the same new name', () => {
    const typedNotes = ['Ana', 'ana'].map((partnerName) => buildSparringNote({ partnerName }));
    const { notes, newPartners } = linkPartners(typedNotes, []);
    expect(newPartners).toHaveLength(1);
    expect(notes.map(({ partnerId }) => partnerId)).toEqual([newPartners[0].id, newPartners[0].id]);
  });

  test('creates no partner for a note without a name', () => {
    expect(linkPartners([buildSparringNote()], []).newPartners).toEqual([]);
  });

  test('does not recreate a deleted partner', () => {
    const note = buildSparringNote({ partnerId: joao.id, partnerName: 'João' });
    expect(linkPartners([note], [])).toEqual({ notes: [note], newPartners: [] });
  });
});

describe('a merge', () => {
  test("keeps the target's name, both notes and the only rank", () => {
    expect(mergePartners(duplicate, joao)).toMatchObject({
      name: 'João',
      rank: 'black',
      note: 'Strong grips.\n\nLeft-handed.',
    });
  });

  test('redirects notes through a chain of merges', () => {
    const survivor = mergePartners(
      mergePartners(duplicate, joao),
      buildPartner({ name: 'João S' }),
    );
    const note = buildSparringNote({ partnerId: duplicate.id });
    expect(buildPartnerIndex([survivor]).findForNote(note)).toBe(survivor);
  });

  test('is refused when the combined note exceeds the limit', () => {
    expect(findMergeProblem({ ...duplicate, note: 'x'.repeat(10_000) }, joao)).toMatch('too long');
    expect(findMergeProblem(duplicate, joao)).toBeNull();
  });
});

test('a note keeps its stored name once the partner is deleted', () => {
  const note = buildSparringNote({ partnerId: joao.id, partnerName: 'João' });
  expect(getPartnerName({ note, partner: buildPartnerIndex([]).findForNote(note) })).toBe('João');
});
