import { orderBy, uniqBy } from 'es-toolkit';

import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { getSessionArt } from '@/domain/ranks/arts';
import type { Technique } from '@/domain/techniques/technique-index';

import { EMPTY_NOTE_FILTER, filterNotes, type GetTechniqueIndex, type Period } from './note-filter';
import type { NoteEntry, NoteSide } from './notes';

const TOP_COUNT = 3;

export interface RankedName {
  name: string;
  count: number;
  previousCount: number;
}

export type SparringSummary = Record<NoteSide | 'positions', RankedName[]> & {
  /** False when the previous period has no notes, so there is nothing to compare with. */
  hasPreviousNotes: boolean;
};

export function getRecentPeriod(today: LocalDate, dayCount: number): Period {
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

export function countPeriodDays({ startDate, endDate }: Period): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** The period of the same length that ends the day before `period`. */
function getPreviousPeriod(period: Period): Period {
  return getRecentPeriod(addDays(period.startDate, -1), countPeriodDays(period));
}

function countNames(
  entries: readonly NoteEntry[],
  listNames: (entry: NoteEntry) => string[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of entries) {
    for (const name of listNames(entry)) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return counts;
}

/** The most frequent techniques and trouble positions of `period`, against the previous period. */
export function summarizeNotes(
  entries: readonly NoteEntry[],
  period: Period,
  getIndex: GetTechniqueIndex,
): SparringSummary {
  const [currentEntries, previousEntries] = [period, getPreviousPeriod(period)].map((item) =>
    filterNotes(entries, { ...EMPTY_NOTE_FILTER, period: item }, getIndex),
  );

  function rankNames(listNames: (entry: NoteEntry) => string[]): RankedName[] {
    const previousCounts = countNames(previousEntries, listNames);
    const names = [...countNames(currentEntries, listNames)].map(([name, count]) => ({
      name,
      count,
      previousCount: previousCounts.get(name) ?? 0,
    }));
    return orderBy(names, ['count', 'name'], ['desc', 'asc']).slice(0, TOP_COUNT);
  }

  function rankTechniques(side: NoteSide): RankedName[] {
    return rankNames(({ note, session }) =>
      note[side].map((name) => getIndex(getSessionArt(session)).resolveTechnique(name).name),
    );
  }

  return {
    landed: rankTechniques('landed'),
    conceded: rankTechniques('conceded'),
    positions: rankNames(({ note }) => note.troublePositions),
    hasPreviousNotes: previousEntries.length > 0,
  };
}

/** Each technique that `entries` mention, by name. Arts that share a name give one item. */
export function listNoteTechniques(
  entries: readonly NoteEntry[],
  getIndex: GetTechniqueIndex,
): Technique[] {
  const techniques = entries.flatMap(({ note, session }) =>
    [...note.landed, ...note.conceded].map(getIndex(getSessionArt(session)).resolveTechnique),
  );
  return orderBy(
    uniqBy(techniques, ({ name }) => name),
    ['name'],
    ['asc'],
  );
}
