import SQLite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, SqliteIntrospector, type Dialect, type SqliteDatabase } from 'kysely';
import type { FolderLock } from './folderLock';
import { withStatementCache } from './statementCache';
import type { Tables } from './tables';

export const DATABASE_FILE = 'patient-protocol.sqlite';

const BUSY_MS = 5000;

export const isSqlite = <T>(db: Kysely<T>): boolean => db.introspection instanceof SqliteIntrospector;

/** The lock ends when the database closes. */
export const sqliteDialect = (file: string, lock?: FolderLock): Dialect => {
  const database = new SQLite(file, { timeout: BUSY_MS });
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

/** Empty for a database in memory. */
export const fileOf = async (db: Kysely<Tables>): Promise<string> =>
  (await sql<{ file: string }>`pragma database_list`.execute(db)).rows[0]?.file ?? '';

/** In pages. `busy` is 1 if another connection was in the way. */
interface LogState {
  busy: number;
  log: number;
  checkpointed: number;
}

/** Copies the log into the database file, as far as readers allow. `noop` only looks. */
export const checkpoint = async (db: Kysely<Tables>, mode: 'noop' | 'passive' | 'truncate'): Promise<LogState> =>
  (await sql<LogState>`pragma wal_checkpoint(${sql.raw(mode)})`.execute(db)).rows[0] as LogState;

/** False if another connection is reading. It does not wait for that, since the whole thread would wait too. */
export const truncateLog = (db: Kysely<Tables>): Promise<boolean> =>
  db.connection().execute(async (connection) => {
    await sql`pragma busy_timeout = 0`.execute(connection);
    const { busy } = await checkpoint(connection, 'truncate').finally(() =>
      sql`pragma busy_timeout = ${sql.lit(BUSY_MS)}`.execute(connection),
    );
    return busy === 0;
  });

/** Opens a database as it is, without upgrading it. */
export const readOnlySqlite = (file: string): Kysely<Tables> => {
  const open = async (): Promise<SqliteDatabase> => {
    const database = new SQLite(file, { readonly: true });
    return withStatementCache(database, () => database.close());
  };
  return new Kysely({ dialect: new SqliteDialect({ database: open }) });
};

export const withSqliteFile = async <T>(file: string, read: (db: Kysely<Tables>) => Promise<T>): Promise<T> => {
  const db = readOnlySqlite(file);
  return read(db).finally(() => db.destroy());
};
