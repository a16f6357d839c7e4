import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from './sql-database';

export const sqliteFiles: DatabaseFiles = {
  open: (name) => openDatabaseAsync(name),

  async delete(name) {
    // deleteDatabaseAsync rejects for a missing file, and opening creates one.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
