import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFiles, SqlDatabase, SqlValue } from '@/storage/sql-database';

function wrapDatabase(database: Database): SqlDatabase {
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => database.run(source, params),
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const statement = database.prepare(source, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    // The content must outlive the connection, as a file does.
    closeAsync: async () => undefined,
  };
}

/** Real SQLite in memory, for Node. */
export function createSqlJsFiles(): DatabaseFiles & { databases: Map<string, Database> } {
  const databases = new Map<string, Database>();
  return {
    databases,
    async open(name) {
      if (!databases.has(name)) databases.set(name, new (await initSqlJs()).Database());
      return wrapDatabase(databases.get(name)!);
    },
    async delete(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
