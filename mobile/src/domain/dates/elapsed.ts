import { monthsInYear } from 'date-fns/constants';
import { differenceInMonths } from 'date-fns/differenceInMonths';

import { formatCount } from '@/domain/text/numbers';

import { countDaysBetween, type LocalDate, toCalendarDate } from './local-date';

/** Full months, and 0 when `endDate` is before `startDate`. */
export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  return Math.max(0, differenceInMonths(toCalendarDate(endDate), toCalendarDate(startDate)));
}

/** "1 year 8 months", or "12 days" within the first month. */
export function formatElapsed(startDate: LocalDate, endDate: LocalDate): string {
  const monthCount = countMonthsBetween(startDate, endDate);
  if (monthCount === 0)
    return formatCount(Math.max(0, countDaysBetween(startDate, endDate)), 'day');
  const years = Math.floor(monthCount / monthsInYear);
  const months = monthCount % monthsInYear;
  return [years && formatCount(years, 'year'), months && formatCount(months, 'month')]
    .filter(Boolean)
    .join(' ');
}
