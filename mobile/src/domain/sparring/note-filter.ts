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

function hasTechnique({ note }: NoteEntry, name: string, index: TechniqueIndex): boolean {
  const technique = index.resolveTechnique(name);
  const isTechnique = (item: string): boolean => index.resolveTechnique(item) === technique;
  return note.landed.some(isTechnique) || note.conceded.some(isTechnique);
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
    let text = `${normalizeText(note.text)} ${normalizeName(partner?.name ?? note.partnerName)}`;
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
  const matches = entries.filter((entry) => {
    const { discipline, localDate } = entry.session;
    return (
      (art === null || discipline === art) &&
      (partnerId === null || entry.partner?.id === partnerId) &&
      (period === null || (localDate >= period.startDate && localDate <= period.endDate)) &&
      (technique === null || hasTechnique(entry, technique, getIndex(discipline)))
    );
  });
  return query.trim() === '' ? matches : searchNotes(matches, query, getIndex);
}
