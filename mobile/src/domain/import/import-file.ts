import type { ProgressListener } from '@/domain/collections/batches';
import { decodeText } from '@/domain/text/decode-text';

import { collectFileFacts, type FileFacts } from './file-facts';
import { ImportError } from './import-error';
import { parseCsv } from './parse-csv';
import type { ParsedFile } from './parsed-file';

const MAX_FILE_MB = 20;
/** The part of the progress ring that decoding fills. Parsing fills the rest. */
const DECODING_SHARE = 0.3;
const ARCHIVE_NAME = /\.zip$/i;
const WORKBOOK_NAME = /\.(xlsx?|numbers|ods)$/i;

export interface SourceFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface LoadedFile extends ParsedFile {
  name: string;
  facts: FileFacts;
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MB * 1024 * 1024) {
    throw new ImportError(
      `This file is over ${MAX_FILE_MB} MB. Split it into smaller files and import each one.`,
    );
  }
}

/** Rejects with an `ImportError` when the file is refused. */
export async function loadCsvFile(
  file: SourceFile,
  onProgress?: ProgressListener,
): Promise<LoadedFile> {
  if (ARCHIVE_NAME.test(file.name)) {
    throw new ImportError('This is a ZIP archive. Unzip it, then choose the CSV file inside.');
  }
  if (WORKBOOK_NAME.test(file.name)) {
    throw new ImportError('This is a spreadsheet, not a CSV file. Save it as “CSV UTF-8”.');
  }
  assertFileSize(file.sizeBytes);
  const text = await decodeText(await file.readBytes(), {
    isStrict: true,
    onProgress: (fraction) => onProgress?.(fraction * DECODING_SHARE),
  }).catch(() => {
    throw new ImportError(
      "This file isn't UTF-8 text. Choose the CSV as the app exported it, or save it as “CSV UTF-8”.",
    );
  });
  const parsed = await parseCsv(text, (fraction) =>
    onProgress?.(DECODING_SHARE + fraction * (1 - DECODING_SHARE)),
  );
  return { ...parsed, name: file.name, facts: await collectFileFacts(parsed) };
}
