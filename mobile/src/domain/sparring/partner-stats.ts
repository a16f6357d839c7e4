import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { groupBy, orderBy, sumBy } from 'es-toolkit';

import { type LocalDate, toCalendarDate } from '@/domain/dates/local-date';
import type { Partner } from '@/types/records';

import type { NoteEntry } from './notes';

const TREND_MONTH_COUNT = 12;

export interface NoteTotals {
  roundCount: number;
  landedCount: number;
  concededCount: number;
}

export interface MonthTotals extends NoteTotals {
  /** The first day of the month. */
  date: LocalDate;
}

export interface PartnerOverview extends NoteTotals {
  partner: Partner;
  lastDate: LocalDate | null;
}

export function computeNoteTotals(entries: readonly NoteEntry[]): NoteTotals {
  return {
    roundCount: sumBy(entries, ({ note }) => note.roundCount),
    landedCount: sumBy(entries, ({ note }) => note.landed.length),
    concededCount: sumBy(entries, ({ note }) => note.conceded.length),
  };
}

/** One item for each of the last `TREND_MONTH_COUNT` calendar months, oldest first. */
export function computeMonthlyTrend(
  entries: readonly NoteEntry[],
  today: LocalDate,
): MonthTotals[] {
  const entriesByDate = groupBy(
    entries,
    ({ session }): LocalDate => `${session.localDate.slice(0, 7)}-01`,
  );
  const end = toCalendarDate(today);
  return eachMonthOfInterval({ start: subMonths(end, TREND_MONTH_COUNT - 1), end }).map((month) => {
    const date = format(month, 'yyyy-MM-dd');
    return { date, ...computeNoteTotals(entriesByDate[date] ?? []) };
  });
}

/** Most recently met first. `entries` must be newest first. */
export function listPartnerOverviews(
  partners: readonly Partner[],
  entries: readonly NoteEntry[],
): PartnerOverview[] {
  const entriesByPartnerId = groupBy(entries, ({ partner }) => partner?.id ?? '');
  const overviews = partners.map((partner) => {
    const partnerEntries = entriesByPartnerId[partner.id] ?? [];
    const lastDate = partnerEntries.at(0)?.session.localDate ?? null;
    return { partner, lastDate, ...computeNoteTotals(partnerEntries) };
  });
  return orderBy(overviews, [({ lastDate }) => lastDate ?? ''], ['desc']);
}
