import type { LocalDate } from '@/domain/dates/local-date';
import { isActiveOn } from '@/domain/injuries/pain';
import { useAppSelector } from '@/store/hooks';
import type { Injury } from '@/types/records';

/** Newest first. */
export function useActiveInjuries(date: LocalDate): Injury[] {
  const injuries = useAppSelector((state) => state.records.injury);
  return injuries.filter((injury) => isActiveOn(injury, date)).reverse();
}
