import type { IngestionPlan } from '@/domain/duplicates/plan-ingestion';

import { type ParsedFile, skipGroup, type SkippedRow } from './parsed-file';

export interface SkippedRange {
  firstRowNumber: number;
  lastRowNumber: number;
  reason: string;
}

/** The rows of the sessions that `plan` leaves out. */
export function listRowsLeftOut({ sessions }: ParsedFile, plan: IngestionPlan): SkippedRow[] {
  const reasonsById = new Map([
    ...plan.alreadyPresent.map(({ id }) => [id, 'Already in your log'] as const),
    ...plan.deletedBefore.map(({ id }) => [id, 'You deleted this session earlier'] as const),
  ]);
  return sessions.flatMap((session) => {
    const reason = reasonsById.get(session.id);
    return reason ? skipGroup(session, reason) : [];
  });
}

/** Joins adjacent rows with the same reason. A row that is listed twice keeps its first reason. */
export function groupSkippedRows(rows: readonly SkippedRow[]): SkippedRange[] {
  const ranges: SkippedRange[] = [];
  const sortedRows = [...rows].sort((first, second) => first.rowNumber - second.rowNumber);
  for (const { rowNumber, reason } of sortedRows) {
    const last = ranges.at(-1);
    if (last?.lastRowNumber === rowNumber) continue;
    if (last?.lastRowNumber === rowNumber - 1 && last.reason === reason) last.lastRowNumber++;
    else ranges.push({ firstRowNumber: rowNumber, lastRowNumber: rowNumber, reason });
  }
  return ranges;
}

export function countSkippedRows(ranges: readonly SkippedRange[]): number {
  return ranges.reduce((count, range) => count + range.lastRowNumber - range.firstRowNumber + 1, 0);
}
