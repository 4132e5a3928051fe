// The database that a restore takes out of use. It may be damaged, so it is read for as much as it still gives.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { isCollection } from '@protocol/core/records';
import SQLite from 'better-sqlite3';
import { SqliteDialect, type Selectable } from 'kysely';
import { migrated, type Db } from '../db/database';
import { migrate, NewerFormatError } from '../db/migrate';
import { connectForReading } from '../db/reading';
import { DATABASE_FILE } from '../db/sqlite';
import type { RecordsTable, Tables } from '../db/tables';
import { copyPrivately } from '../disk';
import { fieldsIn } from '../records/storedRows';

const DAMAGE = /^(SQLITE_(CORRUPT|NOTADB|IOERR_(SHORT_)?READ)|EIO$|XX00[12]$|58030$)/;

/** Any other error, such as a full disk or a lost connection, stops the restore so that it can be tried again. */
const isDamage = (error: NodeJS.ErrnoException): boolean =>
  error instanceof SyntaxError || DAMAGE.test(`${error.code}`);

export const isDatabaseUrl = (place: string): boolean => /^postgres(ql)?:\/\//.test(place);

export const holdsDatabase = (folder: string): boolean => existsSync(join(folder, DATABASE_FILE));

export class ReplacedDatabase {
  /** The tables that could not be read whole, and the owners whose records could not. */
  readonly damaged = new Set<string>();

  constructor(
    readonly db: Db,
    readonly place?: string,
  ) {}

  async rows<Table extends keyof Tables>(table: Table): Promise<Selectable<Tables[Table]>[]> {
    const query = this.db.selectFrom(table as keyof Tables).selectAll();
    return ((await this.attempt(table, query.execute())) ?? []) as Selectable<Tables[Table]>[];
  }

  /** A damaged table is read account by account, so that a page hides only those on it. */
  async users(): Promise<Selectable<Tables['users']>[]> {
    const users = await this.rows('users');
    for (const { owner } of this.damaged.has('users') && users.length === 0 ? await this.rows('feeds') : []) {
      const user = this.db.selectFrom('users').selectAll().where('id', '=', owner);
      users.push(...((await this.attempt('users', user.execute())) ?? []));
    }
    return users;
  }

  /** If the feed cannot be read, the last record tells its end. */
  async feedOf(owner: string): Promise<{ epoch?: string; seq: number }> {
    const feed = this.db.selectFrom('feeds').selectAll().where('owner', '=', owner);
    const last = this.db.selectFrom('records').select('seq').where('owner', '=', owner).orderBy('seq', 'desc').limit(1);
    const found = await this.attempt('feeds', feed.executeTakeFirst());
    return found ?? (await this.attempt(owner, last.executeTakeFirst())) ?? { seq: 0 };
  }

  /** A range of places that cannot be read is halved, until only the damaged rows are left out. */
  async records(owner: string, after: number, through: number): Promise<RecordsTable[]> {
    const owned = this.db.selectFrom('records').selectAll().where('owner', '=', owner).orderBy('seq');
    const read = owned.where('seq', '>', after).where('seq', '<=', through).execute();
    const isSound = (row: RecordsTable): boolean => isCollection(row.collection) && typeof fieldsIn(row) === 'object';
    const rows = await this.attempt(
      owner,
      read.then((found) => found.filter(isSound)),
    );
    if (rows || through - after === 1) {
      return rows ?? [];
    }
    const middle = Math.floor((after + through) / 2);
    return [...(await this.records(owner, after, middle)), ...(await this.records(owner, middle, through))];
  }

  private attempt<T>(part: string, read: Promise<T>): Promise<T | undefined> {
    return read.catch((error: Error) => (isDamage(error) ? void this.damaged.add(part) : Promise.reject(error)));
  }
}

/** Records are found through this index, so a damaged one would hide sound rows. If rows are damaged, it stays. */
const rebuildPlaceIndex = (database: SQLite.Database): void => {
  const rereadSchema = 'pragma writable_schema = RESET; pragma writable_schema = ON';
  // "drop index" would have to read the damaged pages.
  const steps = `delete from sqlite_schema where name = 'records_by_seq'; ${rereadSchema};
    create index records_by_seq on records (owner, seq)`;
  try {
    database.transaction(() => database.exec(steps))();
  } catch (error) {
    if (!isDamage(error as Error)) {
      throw error;
    }
    database.exec(rereadSchema);
  }
};

/** It works on a copy, since an older database has to be upgraded before it can be read. */
const openCopy = async (folder: string, scratch: string): Promise<Db> => {
  await copyPrivately(folder, scratch, DATABASE_FILE);
  await copyPrivately(folder, scratch, `${DATABASE_FILE}-wal`);
  const database = new SQLite(join(scratch, DATABASE_FILE));
  // Without this, SQLite reads nothing of a file that was cut short.
  database.unsafeMode().pragma('writable_schema = ON');
  const db = await migrated(new SqliteDialect({ database }));
  rebuildPlaceIndex(database);
  return db;
};

const openOnPostgres = async (url: string): Promise<Db> => {
  const db = await connectForReading({ url });
  try {
    // An upgrade must add nothing to another program's database. One without tables was made after a loss.
    const tables = await db.introspection.getTables();
    if (tables.length > 0 && !tables.some(({ name }) => name === 'feeds')) {
      throw new Error("it is another program's database");
    }
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};

/** `place` is a data folder or a PostgreSQL address. It gives no database if nothing can be read. */
export const openReplaced = (place: string, scratch: string, isOptional?: boolean): Promise<ReplacedDatabase[]> =>
  (isDatabaseUrl(place) ? openOnPostgres(place) : openCopy(place, scratch)).then(
    (db) => [new ReplacedDatabase(db, place)],
    (error: Error) => {
      if (!isDamage(error) && !isOptional) {
        const cause = error instanceof NewerFormatError ? 'a newer version wrote it' : error.message;
        throw new Error(`The replaced data cannot be read: ${cause}. To go on without it, add --roll-back`);
      }
      return [];
    },
  );
