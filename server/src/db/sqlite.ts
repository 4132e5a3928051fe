import SQLite from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteIntrospector, type Dialect } from 'kysely';
import type { FolderLock } from './folderLock';
import { withStatementCache } from './statementCache';
import type { Tables } from './tables';

export const DATABASE_FILE = 'patient-protocol.sqlite';

export const isSqlite = <T>(db: Kysely<T>): boolean => db.introspection instanceof SqliteIntrospector;

/** The lock ends when the database closes. */
export const sqliteDialect = (file: string, lock?: FolderLock): Dialect => {
  const database = new SQLite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted health data is overwritten rather than left in free pages.
  database.pragma('secure_delete = ON');
  // A batch's undo log would otherwise go to a temporary file, outside the data folder.
  database.pragma('temp_store = MEMORY');
  const close = (): void => {
    database.close();
    lock?.close();
  };
  return new SqliteDialect({ database: withStatementCache(database, close) });
};

/** Reads a database as it is, without upgrading it. */
export const withSqliteFile = async <T>(file: string, read: (db: Kysely<Tables>) => Promise<T>): Promise<T> => {
  const database = new SQLite(file, { readonly: true });
  return read(new Kysely({ dialect: new SqliteDialect({ database }) })).finally(() => database.close());
};
