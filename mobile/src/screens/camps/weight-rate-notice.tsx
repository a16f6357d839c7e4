import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';
import {
  computeWeightProgress,
  formatWeightGap,
  MAX_WEEKLY_LOSS_PERCENT,
} from '@/domain/camps/weight-progress';
import { formatDay } from '@/domain/dates/format';
import { countDaysBetween } from '@/domain/dates/local-date';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Camp } from '@/types/records';

import { useLastCountedWeighIn, useWeightUnit } from './camp-hooks';

const MAX_CURRENT_AGE_DAYS = 3;

/** The weekly loss that the target still needs, as a warning when it is too fast. */
export function WeightRateNotice({ camp }: { camp: Camp }): ReactElement | null {
  const today = useAppSelector(selectToday);
  const unit = useWeightUnit();
  const latest = useLastCountedWeighIn(camp);
  const progress = computeWeightProgress(camp, latest, today);
  if (!latest || !progress || progress.remainingKg === 0) return null;

  const { remainingKg, weeklyRate, isUnsafe } = progress;
  const ageDays = countDaysBetween(latest.date, today);
  const basis = ` Based on your weigh-in of ${formatDay(latest.date, today)}.`;
  if (!weeklyRate) {
    return isUnsafe ? (
      <Notice
        title={`${formatWeightGap(remainingKg, unit)} over on the day`}
        message={`Losing weight in a few hours is not safe. Ask the organiser about a higher class.${ageDays > 0 ? basis : ''}`}
      />
    ) : null;
  }

  // Rounded up, so a rate just above the limit never reads as the limit itself.
  const percent = formatNumber(Math.ceil(weeklyRate.percent * 10) / 10, 1);
  const assessment = isUnsafe
    ? `. More than ${MAX_WEEKLY_LOSS_PERCENT}% a week is not safe. Consider a higher class.`
    : `, within the ${MAX_WEEKLY_LOSS_PERCENT}% limit.`;
  return (
    <Notice
      tone={isUnsafe ? 'warning' : 'info'}
      icon={isUnsafe ? undefined : Scale}
      title={`${formatWeightGap(weeklyRate.weightKg, unit)} a week needed`}
      message={`That is ${percent}% of your body weight${assessment}${ageDays > MAX_CURRENT_AGE_DAYS ? basis : ''}`}
    />
  );
}
