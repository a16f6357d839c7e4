import { memoize } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import { getSessionArt } from '@/domain/ranks/arts';
import type { TechniqueIndex } from '@/domain/techniques/technique-index';
import { normalizeText, splitQuery } from '@/domain/text/search';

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

/** A word matches the partner, the positions, the techniques with their aliases, or the text. */
function createWordMatcher(
  word: string,
  getIndex: GetTechniqueIndex,
): (entry: NoteEntry) => boolean {
  const matchesName = memoize((name: string) => normalizeText(name).includes(word));
  const getTechniqueMatcher = memoize((art: string) =>
    memoize((storedName: string) => {
      const { name, aliases } = getIndex(art).resolveTechnique(storedName);
      return matchesName(name) || aliases.some(matchesName);
    }),
  );
  return ({ note, session, partner }) => {
    const matchesTechnique = getTechniqueMatcher(getSessionArt(session));
    return (
      normalizeNoteText(note.text).includes(word) ||
      matchesName(partner?.name ?? note.partnerName) ||
      note.troublePositions.some(matchesName) ||
      note.landed.some(matchesTechnique) ||
      note.conceded.some(matchesTechnique)
    );
  };
}

export function filterNotes(
  entries: readonly NoteEntry[],
  { query, art, partnerId, technique, period }: NoteFilter,
  getIndex: GetTechniqueIndex,
): NoteEntry[] {
  let matches = entries.filter(
    ({ partner, session }) =>
      (art === null || getSessionArt(session) === art) &&
      (partnerId === null || partner?.id === partnerId) &&
      (period === null ||
        (session.localDate >= period.startDate && session.localDate <= period.endDate)),
  );
  if (technique !== null) {
    const getMatcher = memoize((noteArt: string) =>
      createTechniqueMatcher(technique, getIndex(noteArt)),
    );
    matches = matches.filter(({ note, session }) => {
      const isTechnique = getMatcher(getSessionArt(session));
      return note.landed.some(isTechnique) || note.conceded.some(isTechnique);
    });
  }
  if (query.trim() === '') return matches;
  for (const word of splitQuery(query)) matches = matches.filter(createWordMatcher(word, getIndex));
  return matches;
}
