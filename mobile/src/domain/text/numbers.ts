import { round } from 'es-toolkit';

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 3 });

/** Reads a decimal point or a decimal comma. Blank text gives null, other text NaN. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.');
  if (normalized === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

/** "1,550" or "83.4", without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return NUMBER_FORMAT.format(round(value, maxFractionDigits) + 0);
}

/** "1 round", "5 rounds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "↑ 90" or "↓ 2.5", and null when the difference rounds to zero. */
export function formatChange(difference: number, maxFractionDigits = 0): string | null {
  if (round(difference, maxFractionDigits) === 0) return null;
  return `${difference > 0 ? '↑' : '↓'} ${formatNumber(Math.abs(difference), maxFractionDigits)}`;
}
