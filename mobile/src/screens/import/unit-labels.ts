import type { WeightUnit } from '@/domain/units/weight';
import type { DistanceUnit } from '@/types/records';

export const UNIT_LABELS: Record<WeightUnit | DistanceUnit, string> = {
  kg: 'Kilograms',
  lb: 'Pounds',
  km: 'Kilometres',
  mi: 'Miles',
  m: 'Metres',
  yd: 'Yards',
};
