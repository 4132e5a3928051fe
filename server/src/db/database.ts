import { join } from 'node:path';
import { Kysely, sql, type Dialect } from 'kysely';
import type { Settings } from '../settings';
import { shareFolder } from './folderLock';
import { migrate, NewerFormatError } from './migrate';
import { DATABASE_FILE, isSqlite, sqliteDialect } from './sqlite';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** Another encoding would fail only on the day that a patient types a character which it lacks. */
const requireUnicode = async (db: Db): Promise<void> => {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  if (rows[0]?.server_encoding !== 'UTF8') {
    throw new Error('its encoding must be UTF8. Make it with "createdb --encoding=UTF8 --template=template0"');
  }
};

export const migrated = async (dialect: Dialect): Promise<Db> => {
  const db = new Kysely<Tables>({ dialect });
  try {
    if (!isSqlite(db)) {
      await requireUnicode(db);
    }
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};

/** Says which database it is, without the password. */
const nameOf = (databaseUrl: string): string => {
  const { host, pathname } = new URL(databaseUrl);
  return `${host}${pathname} (DATABASE_URL)`;
};

export const openDatabase = async ({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Db> => {
  const file = join(dataDir, DATABASE_FILE);
  const lock = databaseUrl ? undefined : shareFolder(dataDir);
  try {
    return await migrated(
      databaseUrl ? (await import('./postgres')).postgresDialect(databaseUrl) : sqliteDialect(file, lock),
    );
  } catch (error) {
    lock?.close();
    if (error instanceof NewerFormatError) {
      throw error;
    }
    // A host with several addresses fails with an error that has only a code.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The database ${databaseUrl ? nameOf(databaseUrl) : file} cannot be used: ${message || code}`);
  }
};

/** Joins the transaction that `db` already is, or begins one. */
export const inTransaction = <T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> =>
  db.isTransaction ? work(db) : db.transaction().execute(work);
