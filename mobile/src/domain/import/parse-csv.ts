import { millisecondsInSecond } from 'date-fns/constants';

import { forEachInBatches, type ProgressListener } from '@/domain/collections/batches';
import { deriveId } from '@/domain/records/ids';
import type { ImportSource } from '@/types/records';

import { createTimeParser, resolveInstant } from './csv/dates';
import { readRows } from './csv/read-rows';
import { detectLayout, type Layout } from './formats/detect-layout';
import type { SourceFormat } from './formats/format-catalog';
import { createGarminReader } from './formats/garmin-reader';
import { quoteValue, type SourceReader, SourceRow } from './formats/source-row';
import { createStravaReader } from './formats/strava-reader';
import { createStrengthReader } from './formats/strength-reader';
import { ImportError, RowError } from './import-error';
import {
  type ParsedFile,
  type ParsedSession,
  type RowGroup,
  skipGroup,
  type SkippedRow,
} from './parsed-file';

const READER_FACTORIES: Record<ImportSource, (layout: Layout) => SourceReader> = {
  strava: createStravaReader,
  garmin: createGarminReader,
  hevy: createStrengthReader,
  strong: createStrengthReader,
  fitbod: createStrengthReader,
};

function hasValue(cell: string): boolean {
  return cell.trim() !== '';
}

/** Adds the rows of a group without a usable date to `skippedRows`. */
async function dateGroups(
  groups: RowGroup[],
  { source, isUtc }: SourceFormat,
  skippedRows: SkippedRow[],
): Promise<ParsedSession[]> {
  const parseTime = createTimeParser(groups.map(({ startText }) => startText));
  const sessionsById = new Map<string, ParsedSession>();

  function skipRows(group: RowGroup, reason: string): void {
    for (const row of skipGroup(group, reason)) skippedRows.push(row);
  }

  await forEachInBatches(groups, (group) => {
    const startTime = parseTime(group.startText);
    if (!startTime) {
      const { startText } = group;
      return skipRows(group, startText ? `${quoteValue(startText)} isn't a date` : 'No date');
    }
    // The written clock time, so that neither the phone's time zone nor the language matters.
    const id = deriveId(source, startTime.wallClock.toISOString(), group.name.normalize());
    const original = sessionsById.get(id);
    if (original) return skipRows(group, `Repeats the session in row ${original.rowNumber}`);

    const start = resolveInstant(startTime, isUtc);
    const endTime = group.endText === '' ? null : parseTime(group.endText);
    const durationSec = endTime
      ? (resolveInstant(endTime, isUtc).getTime() - start.getTime()) / millisecondsInSecond
      : group.durationSec;
    const localWallClock = !isUtc && startTime.utcOffsetMin === null ? startTime.wallClock : null;
    sessionsById.set(id, { ...group, id, start, localWallClock, durationSec });
  });
  return [...sessionsById.values()].sort(
    (first, second) => first.start.getTime() - second.start.getTime(),
  );
}

/** Rejects with an `ImportError` when the text is not an export of a known source. */
export async function parseCsv(
  content: string,
  onProgress?: ProgressListener,
): Promise<ParsedFile> {
  if (!hasValue(content)) throw new ImportError('This file is empty. Export it again.');
  const text = content.replace(/\r\n?/g, '\n');
  const layout = detectLayout(text);
  const reader = READER_FACTORIES[layout.format.source](layout);
  const skippedRows: SkippedRow[] = [];
  let rowCount = 0;

  function readRow(cells: string[], rowNumber: number): void {
    if (rowNumber <= layout.headerRowNumber || !cells.some(hasValue)) return;
    rowCount++;
    try {
      // An unquoted separator has shifted the values, so none can be trusted.
      if (
        cells.length > layout.cellCount ||
        cells.findLastIndex(hasValue) >= layout.header.length
      ) {
        throw new RowError('More values than the header has columns');
      }
      reader.readRow(new SourceRow(layout, cells, rowNumber));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ rowNumber, reason: error.message });
    }
  }

  await readRows(text, layout.delimiter, readRow, onProgress);
  if (rowCount === 0) throw new ImportError('This file has column headers but no sessions.');

  const { groups, likelyDistanceUnit } = reader.finish();
  const sessions = await dateGroups(groups, layout.format, skippedRows);
  if (sessions.length === 0) {
    const [{ rowNumber, reason }] = skippedRows;
    throw new ImportError(`No row of this file can be read. Row ${rowNumber}: ${reason}.`);
  }
  const { source } = layout.format;
  return { source, rowCount, sessions, skippedRows, likelyDistanceUnit };
}
