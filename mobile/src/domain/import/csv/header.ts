import { normalizeText } from '@/domain/text/search';
import type { WeightUnit } from '@/domain/units/weight';
import type { DistanceUnit } from '@/types/records';

const WEIGHT_UNITS = new Map<string, WeightUnit>([
  ['kg', 'kg'],
  ['kgs', 'kg'],
  ['lb', 'lb'],
  ['lbs', 'lb'],
  ['pounds', 'lb'],
]);
const DISTANCE_UNITS = new Map<string, DistanceUnit>([
  ['km', 'km'],
  ['kilometers', 'km'],
  ['kilometres', 'km'],
  ['mi', 'mi'],
  ['mile', 'mi'],
  ['miles', 'mi'],
  ['m', 'm'],
  ['meters', 'm'],
  ['metres', 'm'],
  ['yd', 'yd'],
  ['yards', 'yd'],
]);

export interface HeaderCell {
  /** The name without its unit, case, accents, spaces and punctuation. */
  key: string;
  weightUnit: WeightUnit | null;
  distanceUnit: DistanceUnit | null;
}

export function parseWeightUnit(text: string): WeightUnit | null {
  return WEIGHT_UNITS.get(text.toLowerCase().replace('.', '')) ?? null;
}

export function parseDistanceUnit(text: string): DistanceUnit | null {
  return DISTANCE_UNITS.get(text.toLowerCase().replace('.', '')) ?? null;
}

/** "Weight (kg)", "weight_kg" and "KG" all give the key "weight" and the unit kg. */
export function parseHeaderCell(text: string): HeaderCell {
  const name = text
    .normalize('NFKC')
    .replace(/<[^<>]*>/g, '')
    // pandas numbers a repeated name, as in "Distance.1".
    .replace(/\.\d\s*$/, '')
    .replace(/[_.'’()[\]]/g, ' ');
  const words = normalizeText(name).split(' ');
  const lastWord = words[words.length - 1];
  const weightUnit = parseWeightUnit(lastWord);
  const distanceUnit = parseDistanceUnit(lastWord);
  const isSecondsSuffix = words.length > 1 && /^(s|secs?|seconds)$/.test(lastWord);
  if (!weightUnit && !distanceUnit && !isSecondsSuffix) {
    return { key: words.join(''), weightUnit, distanceUnit };
  }
  const key = words.slice(0, -1).join('').replace(/in$/, '');
  return { key: key || (weightUnit ? 'weight' : 'distance'), weightUnit, distanceUnit };
}
