import { z } from 'zod';

import { buildRequiredTextSchema, buildTextSchema } from '@/components/form/field-schemas';
import { LIMITS } from '@/types/limits.generated';

export const promotionSchema = z.object({
  rankSystem: z.string(),
  rank: buildRequiredTextSchema(LIMITS.Belt.rank, 'Enter a name for the rank.'),
  customColor: z.string().nullable(),
  stripeCount: z.number(),
  awardedAt: z.string(),
  instructor: buildTextSchema(LIMITS.Belt.instructor),
  academy: buildTextSchema(LIMITS.Belt.academy),
  note: buildTextSchema(LIMITS.Belt.note),
});

export type PromotionValues = z.input<typeof promotionSchema>;
