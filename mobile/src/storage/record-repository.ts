import { SerialQueue } from '@/domain/concurrency/serial-queue';
import { type CommittedChange, formatRecordKey, type RecordChange } from '@/domain/records/changes';
import { type Collections, sortEntities } from '@/domain/records/collections';
import { RECORD_TYPES } from '@/domain/records/registry';
import type { Entity, RecordKey, RecordType } from '@/types/records';

import { migrateDatabase } from './migrations';
import {
  clearQueueError,
  deleteQueueEntries,
  insertQueueEntries,
  type QueueEntry,
  recordFailedAttempt,
  selectPendingVersions,
  selectQueueEntries,
} from './queue-table';
import {
  type RecordVersion,
  selectDeletedIds,
  selectEntities,
  selectEntity,
  selectTimestamps,
  selectUpdateTimes,
  upsertVersions,
  type VersionKey,
} from './record-table';
import { runInTransaction, type SqlDatabase } from './sql-database';

export interface Commit {
  changes: CommittedChange[];
  queue: QueueEntry[];
  origin: 'local' | 'server';
}

/** One account's records and write queue. Operations run one at a time. */
export class RecordRepository {
  /** Called after each transaction, in commit order. */
  onCommit?: (commit: Commit) => void;
  private readonly operations = new SerialQueue();

  private constructor(private readonly database: SqlDatabase) {}

  static async open(database: SqlDatabase): Promise<RecordRepository> {
    // Opening reads the whole log, so larger pages mean fewer reads. It applies to a new file only.
    await database.execAsync('PRAGMA page_size = 32768');
    await migrateDatabase(database);
    return new RecordRepository(database);
  }

  close(): Promise<void> {
    return this.operations.run(() => this.database.closeAsync());
  }

  async readCollections(): Promise<Collections> {
    const collections: Partial<Record<RecordType, Entity[]>> = {};
    for (const type of RECORD_TYPES) {
      const entities = await this.operations.run(() => selectEntities(this.database, type));
      collections[type] = sortEntities(type, entities);
    }
    return collections as Collections;
  }

  readEntity<T extends RecordType>(type: T, id: string): Promise<Entity<T> | null> {
    return this.operations.run(
      () => selectEntity(this.database, { type, id }) as Promise<Entity<T> | null>,
    );
  }

  readDeletedIds(type: RecordType): Promise<string[]> {
    return this.operations.run(() => selectDeletedIds(this.database, type));
  }

  readUpdateTimes(type: RecordType): Promise<Record<string, number>> {
    return this.operations.run(() => selectUpdateTimes(this.database, type));
  }

  readQueue(): Promise<QueueEntry[]> {
    return this.operations.run(() => selectQueueEntries(this.database));
  }

  readPendingVersions(maxCount: number, maxBytes: number): Promise<RecordVersion[]> {
    return this.operations.run(() => selectPendingVersions(this.database, maxCount, maxBytes));
  }

  async readSyncState(): Promise<{ cursor: number; hasCompletedPull: boolean }> {
    const [row] = await this.operations.run(() =>
      this.database.getAllAsync<{ cursor: number; has_completed_pull: number }>(
        'SELECT * FROM sync_state',
        [],
      ),
    );
    return { cursor: row.cursor, hasCompletedPull: row.has_completed_pull === 1 };
  }

  /** Stores `changes` and their queue entries, all or nothing. */
  writeChanges(
    changes: RecordChange[],
    nowMs: number,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    return this.commit('local', async () => {
      const stored = await selectTimestamps(this.database, changes);
      const versions = changes.map((change) => {
        // An edit must beat the version it was made from, even when the clock is wrong.
        const previous = stored.get(formatRecordKey(change));
        const updatedAt = Math.max(change.timestampMs ?? nowMs, (previous?.updatedAt ?? 0) + 1);
        return { ...change, updatedAt, isNew: !previous };
      });
      await upsertVersions(this.database, versions, onProgress);
      await insertQueueEntries(this.database, versions);
      return versions;
    });
  }

  /** `serverVersions` are the records that the server kept in place of stale writes. */
  acknowledgeWrites(sent: VersionKey[], serverVersions: RecordVersion[]): Promise<void> {
    return this.commit('server', async () => {
      const changes = await this.storeServerVersions(serverVersions);
      await deleteQueueEntries(this.database, sent);
      return changes;
    });
  }

  /** Moves each write to the back of the queue. One with an `error` waits for a retry or edit. */
  recordFailedWrites(failures: { key: VersionKey; error: string | null }[]): Promise<void> {
    return this.commit('server', async () => {
      for (const { key, error } of failures) await recordFailedAttempt(this.database, key, error);
      return [];
    });
  }

  retryWrite(key: RecordKey): Promise<void> {
    return this.commit('local', async () => {
      await clearQueueError(this.database, key);
      return [];
    });
  }

  applyPulledPage(versions: RecordVersion[], cursor: number, isLastPage: boolean): Promise<void> {
    return this.commit('server', async () => {
      await this.database.runAsync(
        'UPDATE sync_state SET cursor = ?, has_completed_pull = max(has_completed_pull, ?)',
        [cursor, Number(isLastPage)],
      );
      return this.storeServerVersions(versions);
    });
  }

  private async storeServerVersions(versions: RecordVersion[]): Promise<CommittedChange[]> {
    const stored = await selectTimestamps(this.database, versions);
    const accepted = versions.filter((version) => {
      const local = stored.get(formatRecordKey(version));
      if (!local) return true;
      // Without a queued write, an equal timestamp is this phone's own write coming back.
      if (local.queuedAt === null) return version.updatedAt !== local.updatedAt;
      return version.updatedAt >= local.queuedAt;
    });
    await upsertVersions(this.database, accepted);
    await deleteQueueEntries(
      this.database,
      accepted.flatMap((version) => stored.get(formatRecordKey(version)) ?? []),
    );
    return accepted.map((version) => ({
      ...version,
      isNew: !stored.has(formatRecordKey(version)),
    }));
  }

  private commit(origin: Commit['origin'], write: () => Promise<CommittedChange[]>): Promise<void> {
    return this.operations.run(async () => {
      const result = await runInTransaction(this.database, async () => ({
        changes: await write(),
        queue: await selectQueueEntries(this.database),
      }));
      this.onCommit?.({ ...result, origin });
    });
  }
}
