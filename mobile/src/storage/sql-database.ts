export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFiles {
  open(name: string): Promise<SqlDatabase>;
  /** The database must be closed. A missing file is not an error. */
  delete(name: string): Promise<void>;
}

export async function runInTransaction<Result>(
  database: SqlDatabase,
  operation: () => Promise<Result>,
): Promise<Result> {
  await database.execAsync('BEGIN');
  try {
    const result = await operation();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after errors such as a full disk.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
