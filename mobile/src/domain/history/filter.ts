import { isEqual } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import { getSessionCategory } from '@/domain/ranks/arts';
import { type Category, DISCIPLINES } from '@/domain/sessions/disciplines';
import { getSessionTitle, SESSION_TYPE_LABELS } from '@/domain/sessions/labels';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';
import type { Absence, Discipline, TrainingSession } from '@/types/records';

export interface HistoryFilter {
  category: Category | null;
  discipline: Discipline | null;
  tag: string | null;
  query: string;
  lastDate: LocalDate | null;
}

export const EMPTY_FILTER: HistoryFilter = {
  category: null,
  discipline: null,
  tag: null,
  query: '',
  lastDate: null,
};

// Sessions are immutable, so an edit is a new key.
const searchTexts = new WeakMap<TrainingSession, string>();

function buildSearchText(session: TrainingSession): string {
  const parts = [
    getSessionTitle(session),
    DISCIPLINES[session.discipline].label,
    session.activityName,
    session.sessionType && SESSION_TYPE_LABELS[session.sessionType],
    session.notes,
    ...session.tags,
    ...session.techniques,
    ...session.exercises.map(({ name, notes }) => `${name} ${notes}`),
    ...session.sparringNotes.map(({ partnerName, text }) => `${partnerName} ${text}`),
  ];
  return normalizeText(parts.join(' '));
}

function getSearchText(session: TrainingSession): string {
  if (!searchTexts.has(session)) searchTexts.set(session, buildSearchText(session));
  return searchTexts.get(session)!;
}

export function filterSessions(
  sessions: readonly TrainingSession[],
  { category, discipline, tag, query, lastDate }: HistoryFilter,
): TrainingSession[] {
  const matchesQuery = createSearchMatcher(query);
  return sessions.filter(
    (session) =>
      (!category || getSessionCategory(session) === category) &&
      (!discipline || session.discipline === discipline) &&
      (!lastDate || session.localDate <= lastDate) &&
      (!tag || session.tags.includes(tag)) &&
      (!query || matchesQuery(getSearchText(session))),
  );
}

/** The absences started by `lastDate`, or by `today`. Every other filter matches only sessions. */
export function filterAbsences(
  absences: readonly Absence[],
  filter: HistoryFilter,
  today: LocalDate,
): Absence[] {
  if (!isEqual({ ...filter, lastDate: null }, EMPTY_FILTER)) return [];
  return absences.filter(({ startDate }) => startDate <= (filter.lastDate ?? today));
}

/** Every tag in the log, most used first. */
export function listTags(sessions: readonly TrainingSession[]): string[] {
  const counts = new Map<string, number>();
  for (const tag of sessions.flatMap((session) => session.tags))
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return [...counts].sort(([, first], [, second]) => second - first).map(([tag]) => tag);
}
