import { maxBy, median, memoize } from 'es-toolkit';

import { IMPORT_SOURCE_LABELS } from '@/domain/profile/import-sources';

import { type HeaderCell, parseHeaderCell } from '../csv/header';
import { type DecimalMark, detectDecimalMark } from '../csv/numbers';
import { readLeadingRows } from '../csv/read-rows';
import { ImportError } from '../import-error';
import { type Column, SOURCE_FORMATS, type SourceFormat } from './format-catalog';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_COLUMN_COUNT = 300;

type ColumnIndexes = Partial<Record<Column, number>>;

/** Where one file keeps its values, and how it writes them. */
export interface Layout {
  format: SourceFormat;
  delimiter: string;
  decimalMark: DecimalMark | null;
  /** The cells of a usual row. A trailing separator can make it one more than the header's. */
  cellCount: number;
  headerRowNumber: number;
  headerNames: string[];
  header: HeaderCell[];
  indexes: ColumnIndexes;
}

type Candidate = Omit<Layout, 'decimalMark' | 'cellCount'>;

const listKeys = memoize((names: string) =>
  names.split('|').map((name) => parseHeaderCell(name).key),
);

function listMissingColumns({ format, indexes }: Pick<Layout, 'format' | 'indexes'>): Column[] {
  return format.requiredColumns.filter((column) => indexes[column] === undefined);
}

function findColumnsByName(format: SourceFormat, header: HeaderCell[]): ColumnIndexes {
  const headerKeys = header.map(({ key }) => key);
  const indexes: ColumnIndexes = {};
  for (const [column, names] of Object.entries(format.columnNames)) {
    const key = listKeys(names).find((candidate) => headerKeys.includes(candidate));
    if (key !== undefined) indexes[column as Column] = headerKeys.indexOf(key);
  }
  return indexes;
}

/** Falls back to the column order when the header starts as expected and no name contradicts it. */
function findColumns(format: SourceFormat, header: HeaderCell[]): ColumnIndexes {
  const indexes = findColumnsByName(format, header);
  const isInOrder = format.columnOrder.every((column, index) => {
    const namedIndex = column === null ? undefined : indexes[column];
    return namedIndex === index || (namedIndex === undefined && index >= 2);
  });
  if (!isInOrder || listMissingColumns({ format, indexes }).length === 0) return indexes;

  const namedIndexes = Object.values(indexes);
  format.columnOrder.forEach((column, index) => {
    if (column && header[index]?.key && !namedIndexes.includes(index)) indexes[column] = index;
  });
  return indexes;
}

function buildRefusal(candidates: Candidate[]): ImportError {
  if (candidates.length === 0) {
    return new ImportError("This isn't a CSV file: it has no row of column names.");
  }
  const closest = maxBy(
    candidates.filter((candidate) => listMissingColumns(candidate).length === 1),
    ({ indexes }) => Object.keys(indexes).length,
  );
  if (!closest) {
    return new ImportError(
      "The column headers don't match an export from Strava, Hevy, Strong, Fitbod or Garmin.",
    );
  }
  const { source, columnNames } = closest.format;
  const missingName = columnNames[listMissingColumns(closest)[0]]?.split('|')[0];
  return new ImportError(
    `This looks like a ${IMPORT_SOURCE_LABELS[source]} export, but its “${missingName}” column is missing. Export it again.`,
  );
}

/** Finds the header, which a spreadsheet may have moved below a title, and with it the source. */
export function detectLayout(text: string): Layout {
  const candidates: Candidate[] = [];
  for (const delimiter of DELIMITERS) {
    const rows = readLeadingRows(text, delimiter);
    for (const [rowIndex, cells] of rows.slice(0, MAX_HEADER_ROW_NUMBER).entries()) {
      if (cells.length < 2 || cells.length > MAX_COLUMN_COUNT) continue;
      const headerNames = cells.map((cell) => cell.trim());
      const header = headerNames.map(parseHeaderCell);
      for (const format of SOURCE_FORMATS) {
        const indexes = findColumns(format, header);
        const headerRowNumber = rowIndex + 1;
        const candidate = { format, delimiter, headerRowNumber, headerNames, header, indexes };
        if (listMissingColumns(candidate).length === 0) {
          const decimalMark = detectDecimalMark(rows.flat().map((cell) => cell.trim()));
          const cellCount = Math.max(header.length, median(rows.map(({ length }) => length)));
          return { ...candidate, decimalMark, cellCount };
        }
        candidates.push(candidate);
      }
    }
  }
  throw buildRefusal(candidates);
}
