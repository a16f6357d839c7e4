import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';
import {
  computeWeightProgress,
  formatWeightGap,
  MAX_WEEKLY_LOSS_PERCENT,
} from '@/domain/camps/weight-progress';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Camp } from '@/types/records';

import { useCampWeighIns, useWeightUnit } from './camp-hooks';

/** The weekly loss that the target still needs, as a warning when it is too fast. */
export function WeightRateNotice({ camp }: { camp: Camp }): ReactElement | null {
  const today = useAppSelector(selectToday);
  const unit = useWeightUnit();
  const progress = computeWeightProgress(camp, useCampWeighIns(camp).at(-1), today);
  if (!progress || progress.remainingKg === 0) return null;

  const { remainingKg, weeklyRate, isUnsafe } = progress;
  if (!weeklyRate) {
    return isUnsafe ? (
      <Notice
        title={`${formatWeightGap(remainingKg, unit)} over on the day`}
        message="Losing weight in a few hours is not safe. Ask the organiser about a higher class."
      />
    ) : null;
  }

  const title = `${formatWeightGap(weeklyRate.weightKg, unit)} a week needed`;
  // Rounded up, so a rate just above the limit never reads as the limit itself.
  const percent = formatNumber(Math.ceil(weeklyRate.percent * 10) / 10, 1);
  const share = `That is ${percent}% of your body weight`;
  return isUnsafe ? (
    <Notice
      title={title}
      message={`${share}. More than ${MAX_WEEKLY_LOSS_PERCENT}% a week is not safe. Consider a higher class.`}
    />
  ) : (
    <Notice
      tone="info"
      icon={Scale}
      title={title}
      message={`${share}, within the ${MAX_WEEKLY_LOSS_PERCENT}% limit.`}
    />
  );
}
