import { join } from 'node:path';
import { DATABASE_FILE, migrated, sqliteDialect } from '../../src/db/database';

/** In memory, unless a folder is given. */
export const openTestDatabase = async (folder) => {
  const db = await migrated(sqliteDialect(folder ? join(folder, DATABASE_FILE) : ':memory:'));
  return { db, drop: () => db.destroy() };
};
