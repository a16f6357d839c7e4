import { round } from 'es-toolkit';

import { formatNumber } from '@/domain/text/numbers';
import type { Discipline, DistanceUnit, UnitSystem } from '@/types/records';

const METRES_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344, m: 1, yd: 0.9144 };

export function getDefaultDistanceUnit(
  discipline: Discipline,
  unitSystem: UnitSystem,
): DistanceUnit {
  if (discipline === 'swimming') return unitSystem === 'metric' ? 'm' : 'yd';
  return unitSystem === 'metric' ? 'km' : 'mi';
}

export function convertToMetres(distance: number, unit: DistanceUnit): number {
  return distance * METRES_PER_UNIT[unit];
}

export function convertFromMetres(distanceM: number, unit: DistanceUnit): number {
  return round(distanceM / METRES_PER_UNIT[unit], 3);
}

export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  const maxFractionDigits = unit === 'km' || unit === 'mi' ? 2 : 0;
  return `${formatNumber(convertFromMetres(distanceM, unit), maxFractionDigits)} ${unit}`;
}
