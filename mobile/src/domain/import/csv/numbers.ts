export type DecimalMark = '.' | ',';

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const GROUPED_DECIMAL = /^[1-9]\d{0,2}([.,' \u00a0\u202f])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;
const SIMPLE_DECIMAL = /^\d+[.,]\d+$/;

/** The mark of most decimals in `cells`. "1,250" and "1.250" could be either, so do not count. */
export function detectDecimalMark(cells: string[]): DecimalMark | null {
  const decimals = cells.filter((cell) => SIMPLE_DECIMAL.test(cell) && !GROUPED_INTEGER.test(cell));
  if (decimals.length === 0) return null;
  const commaCount = decimals.filter((cell) => cell.includes(',')).length;
  return commaCount * 2 > decimals.length ? ',' : '.';
}

/** 1250 for "1,250" or "1.250", and null for text of any other form. */
export function parseGroupedInteger(text: string): number | null {
  return GROUPED_INTEGER.test(text) ? Number(text.replace(/[.,]/g, '')) : null;
}

/** NaN when `text` is no number, or is ambiguous like "1,250" in a file without decimals. */
export function parseNumber(text: string, decimalMark: DecimalMark | null): number {
  if (decimalMark !== ',' && PLAIN_NUMBER.test(text)) return Number(text);
  const groupedInteger = parseGroupedInteger(text);
  if (groupedInteger !== null) {
    if (decimalMark === null) return NaN;
    return text.includes(decimalMark) ? Number(text.replace(',', '.')) : groupedInteger;
  }
  const groupMark = GROUPED_DECIMAL.exec(text)?.[1];
  const normalized = (groupMark ? text.replaceAll(groupMark, '') : text).replace(',', '.');
  return PLAIN_NUMBER.test(normalized) ? Number(normalized) : NaN;
}
