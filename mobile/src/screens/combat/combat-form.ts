import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { buildTextSchema } from '@/components/form/field-schemas';
import { getDefaultSessionType } from '@/domain/ranks/art-session';
import { getSessionArt } from '@/domain/ranks/arts';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { buildSparringNote } from '@/domain/sparring/notes';
import { linkPartners } from '@/domain/sparring/partners';
import { applyRoundPlan, getRoundPlan } from '@/domain/sparring/rounds';
import { getArtCatalog } from '@/domain/techniques/catalog';
import { resolveNames } from '@/domain/techniques/technique-index';
import { sessionFormSchema, type SessionFormValues } from '@/screens/logger/session-form';
import { selectPartners } from '@/store/sparring';
import type { RootState } from '@/store/state';
import { selectTechniqueIndex } from '@/store/techniques';
import { LIMITS } from '@/types/limits.generated';
import type { SparringNote, TrainingSession } from '@/types/records';

const noteSchema = z.object({
  id: z.string(),
  partnerId: z.string().nullable(),
  partnerName: buildTextSchema(LIMITS.SparringNote.partnerName),
  roundCount: z.int(),
  text: buildTextSchema(LIMITS.SparringNote.text),
  landed: z.array(z.string()),
  conceded: z.array(z.string()),
  troublePositions: z.array(z.string()),
  contactLevel: z.custom<SparringNote['contactLevel']>(),
});

// The steppers and chips keep their values within `LIMITS`.
export const combatFormSchema = sessionFormSchema.extend({
  activityName: z.string().nullable(),
  sessionType: z.custom<TrainingSession['sessionType']>(),
  attire: z.custom<TrainingSession['attire']>(),
  roundPlan: z.object({ roundCount: z.int(), workSec: z.int(), restSec: z.int() }),
  techniques: z.array(z.string()),
  sparringNotes: z.array(noteSchema),
  /** A name that is typed but not yet added. Save adds it. */
  typedPartnerName: buildTextSchema(LIMITS.Partner.name),
});

export type CombatFormValues = z.input<typeof combatFormSchema>;

export function hasAttire(art: string): boolean {
  return art === 'bjj';
}

export function getCombatFormValues(
  session: TrainingSession,
): Omit<CombatFormValues, keyof SessionFormValues> {
  return {
    activityName: session.activityName,
    sessionType: session.sessionType,
    attire: session.attire,
    roundPlan: getRoundPlan(session.rounds, getArtCatalog(getSessionArt(session)).roundSec),
    techniques: session.techniques,
    sparringNotes: session.sparringNotes.map((note) => buildSparringNote(note)),
    typedPartnerName: '',
  };
}

export function getCombatResult(
  state: RootState,
  values: z.output<typeof combatFormSchema>,
  session: TrainingSession,
): { fields: Partial<TrainingSession>; relatedChanges: RecordChange[] } {
  const { activityName, typedPartnerName } = values;
  const art = getSessionArt(values);
  const { hasStriking } = getArtCatalog(art);
  const typedNotes = typedPartnerName ? [buildSparringNote({ partnerName: typedPartnerName })] : [];
  const { notes, newPartners } = linkPartners(
    [...values.sparringNotes, ...typedNotes],
    selectPartners(state),
  );
  return {
    fields: {
      activityName,
      sessionType: values.sessionType ?? getDefaultSessionType(art),
      attire: hasAttire(art) ? values.attire : null,
      rounds: applyRoundPlan(session.rounds, values.roundPlan),
      techniques: uniq(resolveNames(selectTechniqueIndex(state, art), values.techniques)),
      sparringNotes: hasStriking ? notes : notes.map((note) => ({ ...note, contactLevel: null })),
    },
    relatedChanges: newPartners.map((partner) => buildUpsert('partner', partner)),
  };
}
