import { z } from 'zod';

import { buildNullableNumberSchema } from '@/components/form/field-schemas';
import type { LocalDate } from '@/domain/dates/local-date';
import { getMaxHr } from '@/domain/heart-rate/zones';
import { LIMITS } from '@/types/limits.generated';
import type { Profile } from '@/types/records';

type HeartRateSettings = Pick<Profile, 'birthYear' | 'maxHr' | 'restingHr'>;
export type HeartRateFormValues = Record<keyof HeartRateSettings, string>;

function buildBirthYearSchema(today: LocalDate): z.ZodType<number | null, string> {
  const { min } = LIMITS.Profile.birthYear;
  const max = Number(today.slice(0, 4));
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || (/^\d{4}$/.test(text) && Number(text) >= min && Number(text) <= max),
      `Enter a year from ${min} to ${max}.`,
    )
    .transform((text) => (text === '' ? null : Number(text)));
}

function buildBpmSchema(field: 'maxHr' | 'restingHr'): z.ZodType<number | null, string> {
  return buildNullableNumberSchema({ ...LIMITS.Profile[field], isInteger: true, unit: 'bpm' });
}

export function buildHeartRateSchema(
  today: LocalDate,
): z.ZodType<HeartRateSettings, HeartRateFormValues> {
  return z
    .object({
      birthYear: buildBirthYearSchema(today),
      maxHr: buildBpmSchema('maxHr'),
      restingHr: buildBpmSchema('restingHr'),
    })
    .refine((values) => (values.restingHr ?? 0) < (values.maxHr ?? Infinity), {
      path: ['restingHr'],
      message: 'Enter a rate below your max heart rate.',
    });
}

export function toHeartRateFormValues(profile: HeartRateSettings): HeartRateFormValues {
  return {
    birthYear: String(profile.birthYear ?? ''),
    maxHr: String(profile.maxHr ?? ''),
    restingHr: String(profile.restingHr ?? ''),
  };
}

/** The max heart rate that the typed text gives so far. An invalid field counts as empty. */
export function previewMaxHr(
  values: Partial<HeartRateFormValues>,
  today: LocalDate,
): number | null {
  const birthYear = buildBirthYearSchema(today).safeParse(values.birthYear).data ?? null;
  const maxHr = buildBpmSchema('maxHr').safeParse(values.maxHr).data ?? null;
  return getMaxHr({ birthYear, maxHr }, today);
}
