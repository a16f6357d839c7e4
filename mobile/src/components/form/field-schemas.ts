// Zod schemas for typed text. Pass limits from `LIMITS`, so a form accepts what the server does.
import { z } from 'zod';

import { formatNumber, parseDecimal } from '@/domain/text/numbers';
import { sanitizeText } from '@/domain/text/sanitize';

interface TextLimits {
  maxLength: number;
}

interface NumberOptions {
  min: number;
  max: number;
  isInteger?: boolean;
  unit?: string;
}

/** Trimmed text, which may be empty. */
export function buildTextSchema({ maxLength }: TextLimits): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(sanitizeText)
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

export function buildRequiredTextSchema(
  limits: TextLimits,
  message: string,
): z.ZodType<string, string> {
  return buildTextSchema(limits).refine((text) => text !== '', message);
}

/** Empty text becomes null. */
export function buildNullableTextSchema(
  limits: TextLimits,
): z.ZodType<string | null, string | null> {
  return buildTextSchema(limits)
    .nullable()
    .transform((text) => text || null);
}

function describeRange({ min, max, isInteger, unit }: NumberOptions): string {
  const range = `${formatNumber(min, 2)} to ${formatNumber(max, 2)}${unit ? ` ${unit}` : ''}`;
  return `Enter a ${isInteger ? 'whole ' : ''}number from ${range}.`;
}

/** A number typed with a decimal point or comma. Empty text becomes null. */
export function buildNullableNumberSchema(
  options: NumberOptions,
): z.ZodType<number | null, string> {
  const { min, max, isInteger } = options;
  return z
    .string()
    .transform(parseDecimal)
    .refine(
      (value) =>
        value === null || (value >= min && value <= max && (!isInteger || Number.isInteger(value))),
      describeRange(options),
    );
}
