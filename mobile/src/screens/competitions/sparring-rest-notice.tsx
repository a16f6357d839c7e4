import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';
import { findSparringRest } from '@/domain/competitions/sparring-rest';
import { formatDay } from '@/domain/dates/format';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Competition } from '@/types/records';

/** Advice after a recent loss by KO or TKO in one of `competitions`. It never prevents a save. */
export function SparringRestNotice({
  competitions,
}: {
  competitions: readonly Competition[];
}): ReactElement | null {
  const today = useAppSelector(selectToday);
  const rest = findSparringRest(competitions, today);
  if (!rest) return null;
  return (
    <Notice
      title={`${rest.method} on ${formatDay(rest.competition.date, today)}`}
      message={`If it came from head strikes, see a doctor, and do not spar before ${formatDay(rest.endDate, today)} at the earliest.`}
    />
  );
}
