import { round } from 'es-toolkit';

import type { WeightUnit } from '@/domain/units/weight';
import type { Exercise } from '@/types/records';

/** These bars have another weight, or are loaded at one end. */
const SPECIAL_BAR_NAME = /landmine|\b(t|ez|trap|hex)[ -]bar/i;

/** A standard bar, and the plates of most gyms from heaviest to lightest. */
export const BARBELLS: Record<WeightUnit, { barWeight: number; plateWeights: number[] }> = {
  kg: { barWeight: 20, plateWeights: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lb: { barWeight: 45, plateWeights: [45, 35, 25, 10, 5, 2.5] },
};

export interface BarLoading {
  /** On each side, heaviest first. */
  plateWeights: number[];
  /** The part of the weight that the lightest pair of plates cannot make up. */
  remainder: number;
}

export function usesStandardBar({ name, equipment }: Exercise): boolean {
  return equipment === 'barbell' && !SPECIAL_BAR_NAME.test(name);
}

/** `weight` and the result are in `unit`. null when the bar alone is heavier. */
export function computeBarLoading(weight: number, unit: WeightUnit): BarLoading | null {
  const barbell = BARBELLS[unit];
  let remainder = round(weight - barbell.barWeight, 2);
  if (remainder < 0) return null;
  const plateWeights: number[] = [];
  for (const plateWeight of barbell.plateWeights) {
    while (remainder >= plateWeight * 2) {
      plateWeights.push(plateWeight);
      remainder = round(remainder - plateWeight * 2, 2);
    }
  }
  return { plateWeights, remainder };
}
