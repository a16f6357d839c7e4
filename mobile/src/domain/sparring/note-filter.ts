import { memoize } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import type { TechniqueIndex } from '@/domain/techniques/technique-index';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';

import type { NoteEntry } from './notes';

/** Includes both ends. */
export interface Period {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface NoteFilter {
  query: string;
  art: string | null;
  partnerId: string | null;
  technique: string | null;
  period: Period | null;
}

export type GetTechniqueIndex = (art: string) => TechniqueIndex;

export const EMPTY_NOTE_FILTER: NoteFilter = {
  query: '',
  art: null,
  partnerId: null,
  technique: null,
  period: null,
};

const NON_ASCII_PATTERN = /[^ -~]/;

function createTechniqueMatcher(name: string, index: TechniqueIndex): (stored: string) => boolean {
  const technique = index.resolveTechnique(name);
  return (storedName) => index.resolveTechnique(storedName) === technique;
}

/** Full normalization would dominate a search, and ASCII text needs only its case removed. */
function normalizeNoteText(text: string): string {
  return NON_ASCII_PATTERN.test(text) ? normalizeText(text) : text.toLowerCase();
}

/** The query matches the text, the partner, the positions, and the techniques with their aliases. */
function searchNotes(
  entries: NoteEntry[],
  query: string,
  getIndex: GetTechniqueIndex,
): NoteEntry[] {
  const matchesQuery = createSearchMatcher(query);
  const normalizeName = memoize(normalizeText);
  const getTechniqueNormalizer = memoize((art: string) =>
    memoize((storedName: string) => {
      const { name, aliases } = getIndex(art).resolveTechnique(storedName);
      return normalizeText([name, ...aliases].join(' '));
    }),
  );
  return entries.filter(({ note, session, partner }) => {
    const normalizeTechnique = getTechniqueNormalizer(session.discipline);
    let text = `${normalizeNoteText(note.text)} ${normalizeName(partner?.name ?? note.partnerName)}`;
    for (const position of note.troublePositions) text += ` ${normalizeName(position)}`;
    for (const name of note.landed) text += ` ${normalizeTechnique(name)}`;
    for (const name of note.conceded) text += ` ${normalizeTechnique(name)}`;
    return matchesQuery(text);
  });
}

export function filterNotes(
  entries: readonly NoteEntry[],
  { query, art, partnerId, technique, period }: NoteFilter,
  getIndex: GetTechniqueIndex,
): NoteEntry[] {
  let matches = entries.filter(
    ({ partner, session: { discipline, localDate } }) =>
      (art === null || discipline === art) &&
      (partnerId === null || partner?.id === partnerId) &&
      (period === null || (localDate >= period.startDate && localDate <= period.endDate)),
  );
  if (technique !== null) {
    const getMatcher = memoize((noteArt: string) =>
      createTechniqueMatcher(technique, getIndex(noteArt)),
    );
    matches = matches.filter(({ note, session }) => {
      const isTechnique = getMatcher(session.discipline);
      return note.landed.some(isTechnique) || note.conceded.some(isTechnique);
    });
  }
  return query.trim() === '' ? matches : searchNotes(matches, query, getIndex);
}
