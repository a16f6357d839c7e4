import { getWeekStart, type LocalDate } from '@/domain/dates/local-date';
import type { Absence, TrainingSession } from '@/types/records';

interface WeekItem {
  kind: 'week';
  weekStart: LocalDate;
  load: number;
}

type EntryItem =
  | { kind: 'session' | 'record'; date: LocalDate; session: TrainingSession }
  | { kind: 'absence'; date: LocalDate; absence: Absence };

export type HistoryItem = WeekItem | EntryItem;

/** The log, newest first, with a heading before each week. An absence stands at its start. */
export function buildHistoryItems(
  sessions: readonly TrainingSession[],
  absences: readonly Absence[],
  recordSessionIds: ReadonlySet<string>,
): HistoryItem[] {
  const entries: EntryItem[] = [
    ...absences.map((absence) => ({ kind: 'absence', date: absence.startDate, absence }) as const),
    ...sessions.map((session): EntryItem => {
      const kind = recordSessionIds.has(session.id) ? 'record' : 'session';
      return { kind, date: session.localDate, session };
    }),
  ];
  // The sort is stable, so the sessions of one day stay in start order.
  entries.sort(
    (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
  );

  const items: HistoryItem[] = [];
  let week: WeekItem | undefined;
  for (const entry of entries.reverse()) {
    if (!week || entry.date < week.weekStart) {
      week = { kind: 'week', weekStart: getWeekStart(entry.date), load: 0 };
      items.push(week);
    }
    if (entry.kind !== 'absence') week.load += entry.session.load;
    items.push(entry);
  }
  return items;
}
