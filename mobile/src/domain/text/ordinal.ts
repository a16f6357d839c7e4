import { enGB } from 'date-fns/locale/en-GB';

/** "1st", "22nd". Hermes has no `Intl.PluralRules`. */
export function formatOrdinal(value: number): string {
  return enGB.localize.ordinalNumber(value);
}
