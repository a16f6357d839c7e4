import { omit, pick } from 'es-toolkit';
import { z } from 'zod';

import { buildBodyWeightSchema, formatWeightInput } from '@/components/form/body-weight-schema';
import { buildTextSchema } from '@/components/form/field-schemas';
import type { CompetitionEntry } from '@/domain/competitions/competition';
import type { WeightTable } from '@/domain/competitions/weight-class-catalog';
import type { WeightUnit } from '@/domain/units/weight';
import { LIMITS } from '@/types/limits.generated';

import { RESULT_SHAPE } from './result-fields';

const ENTRY_LIMITS = LIMITS.CompetitionEntry;

type EntryFields = Omit<CompetitionEntry, 'id' | 'matches'>;

/** Weights are text in the athlete's unit. `weightGroup` only chooses the presets. */
export interface EntryValues extends Omit<
  EntryFields,
  'weightLimitKg' | 'weighInKg' | 'placement'
> {
  weightGroup: WeightTable['group'];
  weightLimit: string;
  weighIn: string;
  placement: string;
}

export function buildEntrySchema(
  entry: CompetitionEntry,
  unit: WeightUnit,
): z.ZodType<EntryFields, EntryValues> {
  return z
    .object({
      attire: z.enum(['gi', 'no_gi']).nullable(),
      ageGroup: buildTextSchema(ENTRY_LIMITS.ageGroup),
      rank: buildTextSchema(ENTRY_LIMITS.rank),
      weightGroup: z.string().nullable(),
      weightClass: buildTextSchema(ENTRY_LIMITS.weightClass),
      weightLimit: buildBodyWeightSchema(unit, entry.weightLimitKg),
      weighIn: buildBodyWeightSchema(unit, entry.weighInKg),
      division: buildTextSchema(ENTRY_LIMITS.division),
      ...RESULT_SHAPE,
    })
    .transform(({ weightLimit, weighIn, ...fields }) => ({
      ...omit(fields, ['weightGroup']),
      weightLimitKg: weightLimit,
      weighInKg: weighIn,
    }));
}

export function buildEntryValues(
  entry: CompetitionEntry,
  weightGroup: WeightTable['group'],
  unit: WeightUnit,
): EntryValues {
  return {
    ...pick(entry, ['attire', 'ageGroup', 'rank', 'weightClass', 'division', 'result']),
    weightGroup,
    weightLimit: formatWeightInput(entry.weightLimitKg, unit),
    weighIn: formatWeightInput(entry.weighInKg, unit),
    placement: String(entry.placement ?? ''),
  };
}
