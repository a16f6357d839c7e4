import { chunk } from 'es-toolkit';

const ITEMS_PER_BATCH = 100;

/** One array of the export. Its items are produced in batches, so they are never all in memory. */
export interface ExportSection {
  key: string;
  batches: (() => Promise<readonly unknown[]> | readonly unknown[])[];
}

export function buildSection<Source>(
  key: string,
  sources: readonly Source[],
  toItem?: (source: Source) => unknown,
): ExportSection {
  const batches = chunk(sources, ITEMS_PER_BATCH).map(
    (batch) => () => (toItem ? batch.map(toItem) : batch),
  );
  return { key, batches };
}
