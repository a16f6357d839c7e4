import { delay, sumBy } from 'es-toolkit';

import type { ExportSection } from './export-section';

/** The longest that writing keeps the JavaScript thread from drawing progress. */
const MAX_BLOCKING_MS = 50;

/** Streams sections as JSON, one batch to a line. */
export class SectionWriter {
  private readonly totalBatchCount: number;
  private writtenBatchCount = 0;
  private lastYieldMs = performance.now();

  /** `allSections` are the sections that progress is measured against. */
  constructor(
    private readonly append: (text: string) => void,
    allSections: ExportSection[],
    private readonly onProgress: (fraction: number) => void,
  ) {
    this.totalBatchCount = sumBy(allSections, ({ batches }) => batches.length);
  }

  /** Writes an object that has one array for each section. */
  async writeObject(sections: ExportSection[]): Promise<void> {
    this.append('{');
    for (const [index, section] of sections.entries()) {
      this.append(`${index > 0 ? ',' : ''}\n${JSON.stringify(section.key)}:[`);
      await this.writeItems(section);
      this.append(']');
    }
    this.append('}');
  }

  private async writeItems({ batches }: ExportSection): Promise<void> {
    let separator = '\n';
    for (const readBatch of batches) {
      const items = await readBatch();
      if (items.length > 0) {
        this.append(separator + JSON.stringify(items).slice(1, -1));
        separator = ',\n';
      }
      this.writtenBatchCount += 1;
      if (performance.now() - this.lastYieldMs >= MAX_BLOCKING_MS) await this.reportProgress();
    }
  }

  private async reportProgress(): Promise<void> {
    this.onProgress(this.writtenBatchCount / this.totalBatchCount);
    await delay(0);
    this.lastYieldMs = performance.now();
  }
}
