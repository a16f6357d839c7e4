import { sumBy, uniq } from 'es-toolkit';

import { getSessionArt } from '@/domain/ranks/arts';
import { createId } from '@/domain/records/ids';
import { getArtCatalog } from '@/domain/techniques/catalog';
import { resolveNames, type TechniqueIndex } from '@/domain/techniques/technique-index';
import type { Partner, SparringNote, TrainingSession } from '@/types/records';

import type { PartnerIndex } from './partners';

export type NoteSide = 'landed' | 'conceded';

/** A note with its session and its current partner. */
export interface NoteEntry {
  note: SparringNote;
  session: TrainingSession;
  partner: Partner | undefined;
}

export const NOTE_SIDES: NoteSide[] = ['landed', 'conceded'];

export const CONTACT_LABELS = { light: 'Light', medium: 'Medium', hard: 'Hard' } as const;

export function buildSparringNote(fields: Partial<SparringNote> = {}): SparringNote {
  return {
    id: createId(),
    partnerId: null,
    partnerName: '',
    roundCount: 1,
    text: '',
    landed: [],
    conceded: [],
    troublePositions: [],
    contactLevel: null,
    ...fields,
  };
}

/** Newest session first. `sessions` must be in date order. */
export function listNoteEntries(
  sessions: readonly TrainingSession[],
  partnerIndex: PartnerIndex,
): NoteEntry[] {
  const entries: NoteEntry[] = [];
  for (const session of [...sessions].reverse()) {
    for (const note of session.sparringNotes) {
      entries.push({ note, session, partner: partnerIndex.findForNote(note) });
    }
  }
  return entries;
}

/** The newest `limit` notes and the number of all notes, without an entry for each older one. */
export function getRecentNotes(
  sessions: readonly TrainingSession[],
  partnerIndex: PartnerIndex,
  limit: number,
): { entries: NoteEntry[]; totalCount: number } {
  const notedSessions = sessions.filter(({ sparringNotes }) => sparringNotes.length > 0);
  return {
    entries: listNoteEntries(notedSessions.slice(-limit), partnerIndex).slice(0, limit),
    totalCount: sumBy(notedSessions, ({ sparringNotes }) => sparringNotes.length),
  };
}

/** Most recently met first. With `art`, only the partners met in that art. */
export function listRecentPartners(entries: readonly NoteEntry[], art?: string): Partner[] {
  const partners = new Set<Partner>();
  for (const { partner, session } of entries) {
    if (partner && (art === undefined || getSessionArt(session) === art)) partners.add(partner);
  }
  return [...partners];
}

/** The latest note about `partner` that says anything, from another session up to `session`. */
export function findLastNote(
  entries: readonly NoteEntry[],
  partner: Partner,
  session: Pick<TrainingSession, 'id' | 'localDate'>,
): NoteEntry | undefined {
  const earlierEntries = entries.filter(
    (entry) =>
      entry.partner?.id === partner.id &&
      entry.session.id !== session.id &&
      entry.session.localDate <= session.localDate,
  );
  return earlierEntries.find(
    ({ note }) =>
      note.text !== '' ||
      note.landed.length + note.conceded.length + note.troublePositions.length > 0,
  );
}

export function getPartnerName({ note, partner }: Pick<NoteEntry, 'note' | 'partner'>): string {
  return partner?.name ?? (note.partnerName || 'No partner');
}

/** "Landed" or "Caught by", in the vocabulary of `art`. */
export function getSideLabel(art: string, side: NoteSide): string {
  const { landedLabel, concededLabel } = getArtCatalog(art);
  return side === 'landed' ? landedLabel : concededLabel;
}

/** "Landed" or "Caught", for a count without a technique. */
export function getSideCountLabel(art: string, side: NoteSide): string {
  const { landedLabel, concededCountLabel } = getArtCatalog(art);
  return side === 'landed' ? landedLabel : concededCountLabel;
}

/** "2 – 1", and null when nothing was landed or conceded. */
export function formatNoteScore({ landed, conceded }: SparringNote): string | null {
  return landed.length + conceded.length === 0 ? null : `${landed.length} – ${conceded.length}`;
}

function formatNames(names: string[]): string {
  return uniq(names)
    .map((name) => {
      const count = names.filter((item) => item === name).length;
      return count > 1 ? `${name} ×${count}` : name;
    })
    .join(', ');
}

/** Everything but the text: "Landed Armbar ×2 · Caught by Triangle · Trouble: Turtle". */
export function describeNoteDetails(note: SparringNote, index: TechniqueIndex): string {
  const parts = NOTE_SIDES.filter((side) => note[side].length > 0).map(
    (side) => `${getSideLabel(index.art, side)} ${formatNames(resolveNames(index, note[side]))}`,
  );
  if (note.troublePositions.length > 0) parts.push(`Trouble: ${note.troublePositions.join(', ')}`);
  if (note.contactLevel) parts.push(`${CONTACT_LABELS[note.contactLevel]} contact`);
  if (note.roundCount > 1) parts.push(`${note.roundCount} rounds`);
  return parts.join(' · ');
}
