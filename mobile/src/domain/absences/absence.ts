import { sortBy, sumBy } from 'es-toolkit';

import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import type { Absence } from '@/types/records';

/** Includes both ends. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const ABSENCE_REASON_LABELS: Record<Absence['reason'], string> = {
  vacation: 'Vacation',
  planned: 'Planned break',
  other: 'Other',
};

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** The first other absence that shares a day with `range`. */
export function findConflict(
  absences: readonly Absence[],
  range: DateRange & { id?: string },
): Absence | undefined {
  return absences.find((absence) => absence.id !== range.id && hasOverlap(absence, range));
}

/** The union of `absences` within `bounds`. Two offline phones can save overlapping ranges. */
export function mergeAbsences(absences: readonly DateRange[], bounds: DateRange): DateRange[] {
  const ranges: DateRange[] = [];
  for (const absence of sortBy(absences, ['startDate'])) {
    if (!hasOverlap(absence, bounds)) continue;
    const startDate = absence.startDate < bounds.startDate ? bounds.startDate : absence.startDate;
    const endDate = absence.endDate > bounds.endDate ? bounds.endDate : absence.endDate;
    const previous = ranges.at(-1);
    if (!previous || previous.endDate < startDate) ranges.push({ startDate, endDate });
    else if (previous.endDate < endDate) previous.endDate = endDate;
  }
  return ranges;
}

export function countAbsenceDays(absences: readonly DateRange[], bounds: DateRange): number {
  return sumBy(mergeAbsences(absences, bounds), countRangeDays);
}

export interface RangeSelection {
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

/** The first date starts a range, the second ends it in either order, and a third starts again. */
export function selectRangeDate(
  { startDate, endDate }: RangeSelection,
  date: LocalDate,
): RangeSelection {
  if (startDate === null || endDate !== null) return { startDate: date, endDate: null };
  return date < startDate ? { startDate: date, endDate: startDate } : { startDate, endDate: date };
}
