import { minutesInHour } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import { formatNumber } from '@/domain/text/numbers';
import type { TrainingSession } from '@/types/records';

const MAX_HOURS_WITH_DECIMAL = 100;

export interface TrainingTotals {
  sessionCount: number;
  durationMin: number;
}

export function sumTraining(sessions: readonly TrainingSession[]): TrainingTotals {
  return {
    sessionCount: sessions.length,
    durationMin: sumBy(sessions, ({ durationMin }) => durationMin),
  };
}

/** "7.5" or "412". */
export function formatHours({ durationMin }: TrainingTotals): string {
  const hours = durationMin / minutesInHour;
  return formatNumber(hours, hours < MAX_HOURS_WITH_DECIMAL ? 1 : 0);
}
