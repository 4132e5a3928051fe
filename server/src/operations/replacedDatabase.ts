// The database that a restore takes out of use. It may be damaged, so it is read for as much as it still gives.
import { existsSync } from 'node:fs';
import { constants, copyFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { isCollection } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import SQLite from 'better-sqlite3';
import { SqliteDialect, type Selectable } from 'kysely';
import { migrated, type Db } from '../db/database';
import { migrate, NewerFormatError } from '../db/migrate';
import { connectForReading } from '../db/reading';
import { DATABASE_FILE } from '../db/sqlite';
import type { RecordsTable, Tables } from '../db/tables';
import { fieldsIn, loadRows, type StoredRow } from '../records/storedRows';
import { ifMissing, makePrivateFolder } from './disk';

const PLACES_AT_ONCE = 1000;

/** Any other error, such as a full disk or a lost connection, stops the restore so that it can be tried again. */
const isDamage = (error: unknown): boolean =>
  error instanceof SyntaxError ||
  /^(SQLITE_(CORRUPT|NOTADB|IOERR_(SHORT_)?READ)|EIO$|XX00[12]$|58030$)/.test(
    (error as NodeJS.ErrnoException).code ?? '',
  );

/** A tick that was undone has the stamp 0. Should the rival be a later tick, its phone sends it again. */
const isLater = (row: StoredRow, rival: StoredRow | undefined): boolean =>
  !rival || row.stamp > rival.stamp || ([rival.stamp, 0].includes(row.stamp) && row.data !== rival.data);

const identityOf = (row: RecordsTable): string => `${row.seq} ${row.stamp} ${keyOfRow(row)}`;

const placesIn = (db: Db, owner: string, after: number, through: number): Promise<RecordsTable[]> =>
  db
    .selectFrom('records')
    .selectAll()
    .where('owner', '=', owner)
    .where('seq', '>', after)
    .where('seq', '<=', through)
    .orderBy('seq')
    .execute();

const allRows = <Table extends keyof Tables>(db: Db, table: Table): Promise<Selectable<Tables[Table]>[]> =>
  db
    .selectFrom(table as keyof Tables)
    .selectAll()
    .execute() as Promise<Selectable<Tables[Table]>[]>;

export const isDatabaseUrl = (place: string): boolean => /^postgres(ql)?:\/\//.test(place);

export class ReplacedDatabase {
  /** The tables that could not be read whole, and the owners whose records could not. */
  readonly damaged = new Set<string>();

  constructor(private readonly db: Db) {}

  async rows<Table extends keyof Tables>(table: Table): Promise<Selectable<Tables[Table]>[]> {
    return (await this.attempt(table, () => allRows(this.db, table))) ?? [];
  }

  /** The rows that `restored` has no match for in these columns. */
  async rowsNotIn<Table extends keyof Tables>(
    restored: Db,
    table: Table,
    ...columns: (keyof Selectable<Tables[Table]>)[]
  ): Promise<Selectable<Tables[Table]>[]> {
    const keyOf = (row: Selectable<Tables[Table]>): string => JSON.stringify(columns.map((column) => row[column]));
    const held = new Set((await allRows(restored, table)).map(keyOf));
    return (await this.rows(table)).filter((row) => !held.has(keyOf(row)));
  }

  /** One owner's rows that are newer than those that `restored` has under `heir`, a batch at a time. */
  async *newerRecords(owner: string, restored: Db, heir = owner): AsyncGenerator<StoredRow[]> {
    const feedIn = (db: Db, name: string): Promise<Tables['feeds'] | undefined> =>
      db.selectFrom('feeds').selectAll().where('owner', '=', name).executeTakeFirst();
    const [own, other] = [await this.attempt('feeds', () => feedIn(this.db, owner)), await feedIn(restored, heir)];
    // Places say exactly what came later, even where an Undo lowered a stamp. But they hold only within an epoch.
    const restoredEnd = other && own?.epoch === other.epoch ? other.seq : undefined;
    const end = own?.seq ?? (await this.lastPlaceOf(owner));
    const start = await this.lastSharedPlace(owner, restored, Math.min(end, restoredEnd ?? 0));
    for (let after = start; after < end; after += PLACES_AT_ONCE) {
      const rows = await this.recordsBetween(owner, after, Math.min(end, after + PLACES_AT_ONCE));
      const doubtful = rows.filter(({ seq }) => seq <= (restoredEnd ?? Infinity));
      const held = await loadRows(restored, heir, doubtful, []);
      yield rows.filter((row) => isLater(row, held.get(keyOfRow(row))));
    }
  }

  /** Not simply the end of the backup's feed: upgrading an older backup gives places to rows of its own. */
  private async lastSharedPlace(owner: string, restored: Db, end: number): Promise<number> {
    for (let through = end; through > 0; through -= PLACES_AT_ONCE) {
      const after = Math.max(0, through - PLACES_AT_ONCE);
      const held = new Set((await placesIn(restored, owner, after, through)).map(identityOf));
      const shared = (await this.recordsBetween(owner, after, through)).filter((row) => held.has(identityOf(row)));
      if (shared.length > 0) {
        return (shared.at(-1) as RecordsTable).seq;
      }
    }
    return 0;
  }

  private async lastPlaceOf(owner: string): Promise<number> {
    const query = this.db.selectFrom('records').select('seq').where('owner', '=', owner).orderBy('seq', 'desc');
    return (await this.attempt(owner, () => query.limit(1).executeTakeFirst()))?.seq ?? 0;
  }

  /** A range that cannot be read is halved, until only the damaged rows are left out. */
  private async recordsBetween(owner: string, after: number, through: number): Promise<RecordsTable[]> {
    const rows = await this.attempt(owner, async () => {
      const found = await placesIn(this.db, owner, after, through);
      found.forEach(fieldsIn);
      return found.filter(({ collection }) => isCollection(collection));
    });
    if (rows || through - after === 1) {
      return rows ?? [];
    }
    const middle = Math.floor((after + through) / 2);
    return [
      ...(await this.recordsBetween(owner, after, middle)),
      ...(await this.recordsBetween(owner, middle, through)),
    ];
  }

  private attempt<T>(part: string, read: () => Promise<T>): Promise<T | undefined> {
    return read().catch((error: unknown) => {
      if (!isDamage(error)) {
        throw error;
      }
      this.damaged.add(part);
      return undefined;
    });
  }
}

/** It works on a copy, since an older database has to be upgraded before it can be read. */
const openCopy = async (folder: string, scratch: string): Promise<Db> => {
  await makePrivateFolder(scratch);
  for (const name of [DATABASE_FILE, `${DATABASE_FILE}-wal`]) {
    await copyFile(join(folder, name), join(scratch, name), constants.COPYFILE_FICLONE).catch(ifMissing);
  }
  const database = new SQLite(join(scratch, DATABASE_FILE));
  // Without this, SQLite reads nothing of a file that was cut short.
  database.unsafeMode().pragma('writable_schema = ON');
  return migrated(new SqliteDialect({ database }));
};

const openOnPostgres = async (url: string): Promise<Db> => {
  const db = await connectForReading({ url });
  try {
    // Another program's database fails here, before an upgrade could add tables to it.
    await db.selectFrom('feeds').select('epoch').limit(1).execute();
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};

export const holdsDatabase = (folder: string): boolean => existsSync(join(folder, DATABASE_FILE));

/** `place` is a data folder or a PostgreSQL address. `work` does not run if nothing of it can be read. */
export const withReplacedDatabase = async (
  { place, dataDir, isOptional }: { place: string; dataDir: string; isOptional: boolean },
  work: (replaced: ReplacedDatabase) => Promise<void>,
): Promise<void> => {
  const scratch = join(dataDir, 'reading-replaced');
  const clearScratch = (): Promise<void> => rm(scratch, { recursive: true, force: true });
  const explain = (error: Error): undefined => {
    if (!isDamage(error) && !isOptional) {
      const cause = error instanceof NewerFormatError ? 'a newer version wrote it' : error.message;
      throw new Error(`The replaced data cannot be read: ${cause}. To go on without it, add --roll-back`);
    }
  };
  try {
    await clearScratch();
    const db = await (isDatabaseUrl(place) ? openOnPostgres(place) : openCopy(place, scratch)).catch(explain);
    if (db) {
      await work(new ReplacedDatabase(db)).finally(() => db.destroy());
    }
  } finally {
    await clearScratch();
  }
};
