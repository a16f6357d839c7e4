import { ApiError, getErrorCode } from '@/api/api-error';
import type { RecordRepository } from '@/storage/record-repository';
import type { RecordVersion } from '@/storage/record-table';
import { LIMITS } from '@/types/limits.generated';

import { getRejectionReasons } from './rejections';
import type { PulledPage, SyncTransport } from './sync-transport';

const MAX_BATCH_SIZE = LIMITS.PushRequest.writes.maxItems;
// Leaves room for the envelopes within the server's 5 MB.
const MAX_BATCH_BYTES = 4_500_000;

/** One sync run: push the queue, then pull. The caller runs one at a time. */
export class SyncEngine {
  private batchSize: number = MAX_BATCH_SIZE;
  private pageSize: number = MAX_BATCH_SIZE;
  private didLastPushReturn500 = false;

  constructor(
    private readonly repository: RecordRepository,
    private readonly transport: SyncTransport,
  ) {}

  async run(): Promise<void> {
    try {
      await this.pushQueue();
    } catch (error) {
      // A write that the server cannot process must not keep other phones' changes away.
      if (error instanceof ApiError && error.status === 500) await this.pullChanges();
      throw error;
    }
    await this.pullChanges();
  }

  private async pushQueue(): Promise<void> {
    for (;;) {
      const batch = await this.repository.readPendingVersions(this.batchSize, MAX_BATCH_BYTES);
      if (batch.length === 0) return;
      try {
        await this.repository.acknowledgeWrites(batch, await this.transport.push(batch));
        this.batchSize = Math.min(MAX_BATCH_SIZE, this.batchSize * 2);
        this.didLastPushReturn500 = false;
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.status === 413 || error.status === 422) await this.handleRejection(batch, error);
        else return await this.handleFailure(batch, error);
      }
    }
  }

  /** Marks the rejected writes as failed, or halves the batch until one write is left. */
  private async handleRejection(batch: RecordVersion[], error: ApiError): Promise<void> {
    const reasons = getRejectionReasons(error);
    if (reasons.size === 0 && batch.length > 1) return this.halveBatch(batch);
    if (reasons.size === 0) {
      reasons.set(0, error.status === 413 ? 'Too large to upload' : 'The server refused it');
    }
    await this.repository.recordFailedWrites(
      [...reasons].map(([index, reason]) => ({ key: batch[index], error: reason })),
    );
  }

  /** Rethrows for a retry, after making sure that one write cannot block the queue. */
  private async handleFailure(batch: RecordVersion[], error: ApiError): Promise<never> {
    const isRepeated500 = error.status === 500 && this.didLastPushReturn500;
    this.didLastPushReturn500 = error.status === 500;
    if (error.code === 'timeout' || isRepeated500) {
      if (batch.length > 1) this.halveBatch(batch);
      else await this.repository.recordFailedWrites([{ key: batch[0], error: null }]);
    }
    throw error;
  }

  private halveBatch(batch: RecordVersion[]): void {
    this.batchSize = Math.ceil(batch.length / 2);
  }

  private async pullChanges(): Promise<void> {
    const { cursor } = await this.repository.readSyncState();
    let page = await this.pullPage(cursor);
    while (page.hasMore) {
      // The next page downloads while this one is stored.
      [page] = await Promise.all([
        this.pullPage(page.cursor),
        this.repository.applyPulledPage(page.versions, page.cursor, false),
      ]);
    }
    await this.repository.applyPulledPage(page.versions, page.cursor, true);
    this.pageSize = MAX_BATCH_SIZE;
  }

  private async pullPage(cursor: number): Promise<PulledPage> {
    try {
      return await this.transport.pull(cursor, this.pageSize);
    } catch (error) {
      // On a slow connection, a full page would time out on every retry.
      if (getErrorCode(error) === 'timeout') this.pageSize = Math.ceil(this.pageSize / 4);
      throw error;
    }
  }
}
