import type { z } from 'zod';

import { convertFromKg, convertToKg, type WeightUnit } from '@/domain/units/weight';
import { LIMITS } from '@/types/limits.generated';

import { buildNullableNumberSchema } from './field-schemas';

/** The text that a weight field starts with. */
export function formatWeightInput(weightKg: number | null | undefined, unit: WeightUnit): string {
  return weightKg ? String(convertFromKg(weightKg, unit)) : '';
}

/** Text in `unit` to kilograms. The text of `savedKg` gives `savedKg`, so an edit never rounds it. */
export function buildBodyWeightSchema(
  unit: WeightUnit,
  savedKg?: number | null,
): z.ZodType<number | null, string> {
  const { min, max } = LIMITS.WeighIn.weightKg;
  return buildNullableNumberSchema({
    min: Math.ceil(convertFromKg(min, unit)),
    max: Math.floor(convertFromKg(max, unit)),
    unit,
  }).transform((weight) => {
    if (weight === null) return null;
    return savedKg && convertFromKg(savedKg, unit) === weight ? savedKg : convertToKg(weight, unit);
  });
}
