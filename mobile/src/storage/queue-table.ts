// SQL for the `write_queue` table. An entry is addressed with its `updatedAt`,
// so the outcome of an earlier push never affects a newer edit.
import type { RecordKey } from '@/types/records';

import { encodeKeys, type RecordVersion, type VersionKey } from './record-table';
import type { SqlDatabase } from './sql-database';

const VERSION_KEYS = 'SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)';

export interface QueueEntry extends RecordKey {
  /** Why the server rejected the write. null while it is pending. */
  error: string | null;
}

export async function insertQueueEntries(database: SqlDatabase, keys: VersionKey[]): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO write_queue (type, id, updated_at) ${VERSION_KEYS}`,
    [encodeKeys(keys)],
  );
}

export async function deleteQueueEntries(database: SqlDatabase, keys: VersionKey[]): Promise<void> {
  await database.runAsync(
    `DELETE FROM write_queue WHERE (type, id, updated_at) IN (${VERSION_KEYS})`,
    [encodeKeys(keys)],
  );
}

export async function recordFailedAttempt(
  database: SqlDatabase,
  { type, id, updatedAt }: VersionKey,
  error: string | null,
): Promise<void> {
  await database.runAsync(
    `UPDATE write_queue SET error = ?, attempt_count = attempt_count + 1
     WHERE type = ? AND id = ? AND updated_at = ?`,
    [error, type, id, updatedAt],
  );
}

export async function clearQueueError(database: SqlDatabase, key: RecordKey): Promise<void> {
  await database.runAsync('UPDATE write_queue SET error = NULL WHERE type = ? AND id = ?', [
    key.type,
    key.id,
  ]);
}

export async function selectQueueEntries(database: SqlDatabase): Promise<QueueEntry[]> {
  const [{ entries }] = await database.getAllAsync<{ entries: string }>(
    `SELECT json_group_array(json_object('type', type, 'id', id, 'error', error)) AS entries
     FROM (SELECT * FROM write_queue ORDER BY rowid)`,
    [],
  );
  return JSON.parse(entries);
}

/** The next pending writes within both limits, and always at least one. */
export async function selectPendingVersions(
  database: SqlDatabase,
  maxCount: number,
  maxBytes: number,
): Promise<RecordVersion[]> {
  const rows = await database.getAllAsync<VersionKey & { entity: string | null }>(
    `WITH batch AS (
       SELECT type, id, row_number() OVER queue_order AS position,
              total(octet_length(entity)) OVER queue_order AS running_bytes
       FROM (SELECT rowid AS sequence, * FROM write_queue WHERE error IS NULL
             ORDER BY attempt_count, rowid LIMIT ?)
       JOIN records USING (type, id)
       WINDOW queue_order AS (ORDER BY attempt_count, sequence)
     )
     SELECT type, id, updated_at AS updatedAt, entity FROM batch JOIN records USING (type, id)
     WHERE position = 1 OR running_bytes <= ? ORDER BY position`,
    [maxCount, maxBytes],
  );
  return rows.map((row) => ({ ...row, entity: JSON.parse(row.entity ?? 'null') }));
}
