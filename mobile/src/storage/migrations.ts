import { runInTransaction, type SqlDatabase } from './sql-database';

/** Append only: `PRAGMA user_version` counts the entries applied. */
const MIGRATIONS = [
  `CREATE TABLE records (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     entity TEXT, -- JSON, or NULL for a tombstone
     PRIMARY KEY (type, id)
   );
   -- Reads a type in insertion order, which is sequential on disk and nearly sorted by date.
   CREATE INDEX records_by_type ON records (type);
   CREATE TABLE write_queue (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     attempt_count INTEGER NOT NULL DEFAULT 0,
     error TEXT, -- set when the server rejected the write
     PRIMARY KEY (type, id)
   );
   CREATE TABLE sync_state (cursor INTEGER NOT NULL, has_completed_pull INTEGER NOT NULL);
   INSERT INTO sync_state VALUES (0, 0);`,
];

export async function migrateDatabase(
  database: SqlDatabase,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > migrations.length) {
    throw new Error(`Database version ${version} exceeds supported version ${migrations.length}`);
  }
  if (version === migrations.length) return;
  await runInTransaction(database, () =>
    database.execAsync(
      `${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length};`,
    ),
  );
}
