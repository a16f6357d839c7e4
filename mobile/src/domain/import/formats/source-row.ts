import { parseDurationSec } from '../csv/durations';
import type { HeaderCell } from '../csv/header';
import { parseGroupedInteger, parseNumber } from '../csv/numbers';
import { RowError } from '../import-error';
import type { ParsedFile, RowGroup } from '../parsed-file';
import type { Layout } from './detect-layout';
import type { Column } from './format-catalog';

/** Garmin writes this for a missing value. */
const MISSING_VALUE = '--';
const MAX_QUOTE_LENGTH = 32;

export interface SourceReader {
  /** Throws a `RowError` to skip the row. */
  readRow(row: SourceRow): void;
  finish(): { groups: RowGroup[] } & Pick<ParsedFile, 'likelyDistanceUnit'>;
}

export function quoteValue(text: string): string {
  return text.length > MAX_QUOTE_LENGTH ? `“${text.slice(0, MAX_QUOTE_LENGTH)}…”` : `“${text}”`;
}

export function getHeaderCell({ header, indexes }: Layout, column: Column): HeaderCell | undefined {
  return header[indexes[column] ?? -1];
}

/** One row, addressed by column or by index. An absent or empty cell reads as '' or 0. */
export class SourceRow {
  constructor(
    private readonly layout: Layout,
    private readonly cells: string[],
    readonly rowNumber: number,
  ) {}

  getText(column: Column | number): string {
    const index = this.getIndex(column);
    const text = index === undefined ? '' : (this.cells[index]?.trim() ?? '');
    return text === MISSING_VALUE ? '' : text;
  }

  /** Throws a `RowError` when the cell holds anything else. */
  getNumber(column: Column | number): number {
    const text = this.getText(column);
    if (text === '') return 0;
    const value = parseNumber(text, this.layout.decimalMark);
    if (Number.isFinite(value)) return value;
    const columnName = this.layout.headerNames[this.getIndex(column) ?? -1];
    throw new RowError(`${quoteValue(text)} under ${columnName} isn't a clear number`);
  }

  /** For a column where "1,250" and "1.250" both mean 1250, whatever the file's decimal mark. */
  getGroupedNumber(column: Column | number): number {
    return parseGroupedInteger(this.getText(column)) ?? this.getNumber(column);
  }

  /** For a detail that is not worth losing the row over. */
  getNumberOrZero(column: Column): number {
    return parseNumber(this.getText(column), this.layout.decimalMark) || 0;
  }

  /** An unreadable duration is 0, so the preview reports it as missing. */
  getDurationSec(column: Column): number {
    return this.getNumberOrZero(column) || parseDurationSec(this.getText(column)) || 0;
  }

  private getIndex(column: Column | number): number | undefined {
    return typeof column === 'number' ? column : this.layout.indexes[column];
  }
}
