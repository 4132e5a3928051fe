import { join } from 'node:path';
import SQLite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export const DATABASE_FILE = 'patient-protocol.sqlite';

export const sqliteDialect = (file: string): Dialect => {
  const database = new SQLite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted health data is overwritten rather than left in free pages.
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database });
};

export const postgresDialect = (connectionString: string): Dialect => {
  const types = new pg.TypeOverrides();
  // Stamps and counters are bigint, which would otherwise arrive as text. All of them fit a number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types });
  // An idle connection that the database drops is replaced on next use; unheard, its error would end the process.
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
};

export const migrated = async (dialect: Dialect): Promise<Db> => {
  const db = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: (): Promise<typeof MIGRATIONS> => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error as Error;
  }
  return db;
};

export const openDatabase = ({ databaseUrl, dataDir }: Settings): Promise<Db> =>
  migrated(databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(join(dataDir, DATABASE_FILE)));

/** Joins the transaction that `db` already is, or begins one. */
export const inTransaction = <T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> =>
  db.isTransaction ? work(db) : db.transaction().execute(work);
