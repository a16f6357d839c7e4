// SQL for the `records` table.
import { chunk } from 'es-toolkit';

import { formatRecordKey } from '@/domain/records/changes';
import { RECORD_REGISTRY } from '@/domain/records/registry';
import type { Entity, RecordKey, RecordType } from '@/types/records';

import type { SqlDatabase } from './sql-database';

const ROWS_PER_STATEMENT = 200;

export interface VersionKey extends RecordKey {
  updatedAt: number;
}

export interface RecordVersion extends VersionKey {
  entity: Entity | null;
}

interface StoredTimestamps extends VersionKey {
  queuedAt: number | null;
}

/** Binds many keys as one parameter, read back with `json_each`. */
export function encodeKeys(keys: (RecordKey & Partial<VersionKey>)[]): string {
  return JSON.stringify(keys.map(({ type, id, updatedAt }) => [type, id, updatedAt]));
}

/** SQLite joins the rows, so one string crosses to JavaScript, not one for each row. */
export async function selectEntities(database: SqlDatabase, type: RecordType): Promise<Entity[]> {
  const [{ items }] = await database.getAllAsync<{ items: string | null }>(
    `SELECT '[' || group_concat(${RECORD_REGISTRY[type].isLazy ? "json_object('id', id)" : 'entity'}) || ']' AS items
     FROM records WHERE type = ? AND typeof(entity) = 'text'`,
    [type],
  );
  return JSON.parse(items ?? '[]');
}

export async function selectEntity(database: SqlDatabase, key: RecordKey): Promise<Entity | null> {
  const rows = await database.getAllAsync<{ entity: string | null }>(
    'SELECT entity FROM records WHERE type = ? AND id = ?',
    [key.type, key.id],
  );
  return JSON.parse(rows.at(0)?.entity ?? 'null');
}

export async function selectDeletedIds(database: SqlDatabase, type: RecordType): Promise<string[]> {
  const rows = await database.getAllAsync<{ id: string }>(
    'SELECT id FROM records WHERE type = ? AND entity IS NULL',
    [type],
  );
  return rows.map(({ id }) => id);
}

/** Milliseconds since the epoch, by record id. */
export async function selectUpdateTimes(
  database: SqlDatabase,
  type: RecordType,
): Promise<Record<string, number>> {
  const [{ times }] = await database.getAllAsync<{ times: string }>(
    'SELECT json_group_object(id, updated_at) AS times FROM records WHERE type = ?',
    [type],
  );
  return JSON.parse(times);
}

/** The result is keyed by `formatRecordKey`. */
export async function selectTimestamps(
  database: SqlDatabase,
  keys: RecordKey[],
): Promise<Map<string, StoredTimestamps>> {
  const rows = await database.getAllAsync<StoredTimestamps>(
    `SELECT type, id, records.updated_at AS updatedAt, write_queue.updated_at AS queuedAt
     FROM records LEFT JOIN write_queue USING (type, id)
     WHERE (type, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [encodeKeys(keys)],
  );
  return new Map(rows.map((row) => [formatRecordKey(row), row]));
}

export async function upsertVersions(
  database: SqlDatabase,
  versions: RecordVersion[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  let writtenCount = 0;
  for (const rows of chunk(versions, ROWS_PER_STATEMENT)) {
    await database.runAsync(
      `INSERT OR REPLACE INTO records VALUES ${rows.map(() => '(?, ?, ?, ?)').join()}`,
      rows.flatMap(({ type, id, updatedAt, entity }) => [
        type,
        id,
        updatedAt,
        entity && JSON.stringify(entity),
      ]),
    );
    writtenCount += rows.length;
    onProgress?.(writtenCount / versions.length);
  }
}
