import Papa from 'papaparse';

import { type ProgressListener, yieldToEventLoop } from '@/domain/collections/batches';

import { ImportError } from '../import-error';

const CHARACTERS_PER_CHUNK = 128 * 1024;

/** The rows at the start of `text`, enough to find the header and the decimal mark. */
export function readLeadingRows(text: string, delimiter: string): string[][] {
  const sample = text.slice(0, CHARACTERS_PER_CHUNK / 2);
  return Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data;
}

/** Calls `visitRow` for each row, yielding between chunks. Lines must end in "\n". */
export function readRows(
  text: string,
  delimiter: string,
  visitRow: (cells: string[], rowNumber: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let rowNumber = 0;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHARACTERS_PER_CHUNK,
      chunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        if (errors.some(({ code }) => code === 'MissingQuotes')) {
          const message = `Row ${rowNumber + data.length} opens a quotation mark that never closes, so the file may be cut short. Export it again.`;
          reject(new ImportError(message));
          return;
        }
        yieldToEventLoop()
          .then(() => {
            for (const cells of data) visitRow(cells, ++rowNumber);
            onProgress?.(meta.cursor / text.length);
            parser.resume();
          })
          .catch(reject);
      },
      complete: () => resolve(),
    });
  });
}
