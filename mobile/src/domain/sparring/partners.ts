import { union } from 'es-toolkit';

import { findRank } from '@/domain/ranks/ranks';
import { buildDeletion, buildUpsert, type RecordChange } from '@/domain/records/changes';
import { createId } from '@/domain/records/ids';
import { normalizeText } from '@/domain/text/search';
import { LIMITS } from '@/types/limits.generated';
import type { Partner, SparringNote } from '@/types/records';

export interface PartnerIndex {
  /** Also matches the id of a partner that was merged into another. */
  findById: (id: string) => Partner | undefined;
  findByName: (name: string) => Partner | undefined;
  /** undefined when the note has no partner, or its partner was deleted. */
  findForNote: (note: SparringNote) => Partner | undefined;
}

export function buildPartner(fields: Partial<Partner> & Pick<Partner, 'name'>): Partner {
  return { id: createId(), rankSystem: null, rank: null, note: '', mergedIds: [], ...fields };
}

export function buildPartnerIndex(partners: readonly Partner[]): PartnerIndex {
  const partnersById = new Map([
    ...partners.flatMap((partner) => partner.mergedIds.map((id) => [id, partner] as const)),
    ...partners.map((partner) => [partner.id, partner] as const),
  ]);
  const partnersByName = new Map(partners.map((partner) => [normalizeText(partner.name), partner]));
  const findById = (id: string): Partner | undefined => partnersById.get(id);
  const findByName = (name: string): Partner | undefined =>
    name === '' ? undefined : partnersByName.get(normalizeText(name));
  return {
    findById,
    findByName,
    findForNote: ({ partnerId, partnerName }) =>
      partnerId ? findById(partnerId) : findByName(partnerName),
  };
}

/** Gives each note that has only a name its partner, and creates the partners that are new. */
export function linkPartners(
  notes: readonly SparringNote[],
  partners: readonly Partner[],
): { notes: SparringNote[]; newPartners: Partner[] } {
  const newPartners: Partner[] = [];
  let index = buildPartnerIndex(partners);

  function addPartner(name: string): Partner {
    const partner = buildPartner({ name });
    newPartners.push(partner);
    index = buildPartnerIndex([...partners, ...newPartners]);
    return partner;
  }

  const linkedNotes = notes.map((note) => {
    const hasOnlyName = note.partnerId === null && note.partnerName !== '';
    const partner = index.findForNote(note) ?? (hasOnlyName ? addPartner(note.partnerName) : null);
    return partner ? { ...note, partnerId: partner.id, partnerName: partner.name } : note;
  });
  return { notes: linkedNotes, newPartners };
}

/** Why `source` cannot be merged into `target` without loss, or null. */
export function findMergeProblem(source: Partner, target: Partner): string | null {
  const { note, mergedIds } = combinePartners(source, target);
  if (note.length > LIMITS.Partner.note.maxLength)
    return 'Their two notes are too long together. Shorten one and merge again.';
  return mergedIds.length > LIMITS.Partner.mergedIds.maxItems
    ? `${target.name} cannot take any more merged partners.`
    : null;
}

function combinePartners(source: Partner, target: Partner): Partner {
  const { rankSystem, rank } = target.rank === null ? source : target;
  return {
    ...target,
    rankSystem,
    rank,
    note: union([target.note], [source.note]).filter(Boolean).join('\n\n'),
    mergedIds: union(target.mergedIds, [source.id, ...source.mergedIds]),
  };
}

/** No session is rewritten, so notes that another phone has yet to sync follow the merge too. */
export function buildMergeChanges(source: Partner, target: Partner): RecordChange[] {
  return [
    buildUpsert('partner', combinePartners(source, target)),
    buildDeletion('partner', source.id),
  ];
}

/** "Purple belt", the text of a custom rank, or null. */
export function getRankTitle({ rankSystem, rank }: Partner): string | null {
  return findRank(rankSystem, rank)?.title ?? rank;
}
