import type { DistanceUnit } from '@/types/records';

import type { WeightUnit } from './weight';

export const UNIT_LABELS: Record<WeightUnit | DistanceUnit, string> = {
  kg: 'Kilograms',
  lb: 'Pounds',
  km: 'Kilometres',
  mi: 'Miles',
  m: 'Metres',
  yd: 'Yards',
};
