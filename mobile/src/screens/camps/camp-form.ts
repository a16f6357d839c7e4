import { z } from 'zod';

import { buildBodyWeightSchema } from '@/components/form/body-weight-schema';
import { buildRequiredTextSchema } from '@/components/form/field-schemas';
import { MAX_CAMP_DAY_COUNT } from '@/domain/camps/camp';
import { countDaysBetween } from '@/domain/dates/local-date';
import type { WeightUnit } from '@/domain/units/weight';
import { LIMITS } from '@/types/limits.generated';
import type { Camp } from '@/types/records';

type CampFields = Omit<Camp, 'id' | 'checklist'>;

export type CampFormValues = Omit<CampFields, 'targetWeightKg'> & { targetWeight: string };

export function buildCampSchema(
  unit: WeightUnit,
  savedTargetKg?: number | null,
): z.ZodType<CampFields, CampFormValues> {
  return z
    .object({
      name: buildRequiredTextSchema(LIMITS.Camp.name, 'Name the camp or its event.'),
      art: z.string(),
      startDate: z.string(),
      eventDate: z.string(),
      targetWeight: buildBodyWeightSchema(unit, savedTargetKg),
      weighInLeadDays: z.number(),
      competitionId: z.string().nullable(),
    })
    .refine(({ startDate, eventDate }) => eventDate > startDate, {
      path: ['eventDate'],
      message: 'Choose a date after the start.',
    })
    .refine(
      ({ startDate, eventDate }) => countDaysBetween(startDate, eventDate) <= MAX_CAMP_DAY_COUNT,
      {
        path: ['eventDate'],
        message: 'Choose a date within a year of the start.',
      },
    )
    .transform(({ targetWeight, ...fields }) => ({ ...fields, targetWeightKg: targetWeight }));
}
