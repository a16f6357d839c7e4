import { addDays, listDates, type LocalDate } from '@/domain/dates/local-date';
import { findAbsence } from '@/domain/load/load-summary';
import { deriveId } from '@/domain/records/ids';
import type { Absence } from '@/types/records';

import { createRandom, type Random } from '../random';

const DEMO_DAY_COUNT = 548;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;

export interface DemoContext {
  today: LocalDate;
  firstDate: LocalDate;
  absences: Absence[];
  random: Random;
  /** Every such weekday of the 18 months before today, except days away. */
  listTrainingDates(weekday: (typeof WEEKDAYS)[number]): LocalDate[];
}

export function createDemoContext(today: LocalDate): DemoContext {
  const firstDate = addDays(today, -DEMO_DAY_COUNT);
  const buildAbsence = (daysAgo: number, dayCount: number, reason: Absence['reason']): Absence => ({
    id: deriveId('demo', 'absence', String(daysAgo)),
    startDate: addDays(today, -daysAgo),
    endDate: addDays(today, dayCount - daysAgo - 1),
    reason,
  });
  const absences = [
    buildAbsence(390, 10, 'vacation'),
    buildAbsence(160, 14, 'vacation'),
    buildAbsence(62, 4, 'planned'),
  ];
  const dates = listDates(firstDate, addDays(today, -1)).filter(
    (date) => !findAbsence(absences, date),
  );
  return {
    today,
    firstDate,
    absences,
    random: createRandom(1),
    listTrainingDates: (weekday) =>
      dates.filter((date) => WEEKDAYS[new Date(date).getUTCDay()] === weekday),
  };
}
