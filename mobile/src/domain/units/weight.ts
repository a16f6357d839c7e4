import { round } from 'es-toolkit';

import { formatNumber } from '@/domain/text/numbers';
import type { UnitSystem } from '@/types/records';

export type WeightUnit = 'kg' | 'lb';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export function getWeightUnit(unitSystem: UnitSystem): WeightUnit {
  return unitSystem === 'metric' ? 'kg' : 'lb';
}

/** Not rounded, so a value typed in pounds reads back as typed. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return round(weightKg / KG_PER_UNIT[unit], 2);
}

export function formatWeight(weightKg: number, unit: WeightUnit, maxFractionDigits = 1): string {
  return `${formatNumber(convertFromKg(weightKg, unit), maxFractionDigits)} ${unit}`;
}
