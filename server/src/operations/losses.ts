import { join } from 'node:path';
import type { Collection } from '@protocol/core/records';
import type { Db } from '../db/database';
import { DATABASE_FILE, withSqliteFile } from '../db/sqlite';

/** Something that was stored after the backup, and that no phone will send again. */
export interface Loss {
  /** A patient's address, or null for the library. */
  email: string | null;
  what: Collection | 'account';
  count: number;
}

const NOT_FROM_PHONES: Collection[] = ['reports', 'assessments', 'care-team', 'targets', 'content', 'attachments'];

const addressesIn = async (db: Db): Promise<string[]> =>
  (await db.selectFrom('users').select('email').orderBy('email').execute()).map(({ email }) => email);

const changesSince = (db: Db, time: number): Promise<Loss[]> =>
  db
    .selectFrom('records')
    .leftJoin('users', 'users.id', 'records.owner')
    .select(({ fn }) => ['email', 'collection as what', fn.countAll<number>().as('count')])
    .where('stamp', '>=', time)
    .where((eb) => eb('collection', 'in', NOT_FROM_PHONES).or('task_source', '=', 'assigned'))
    // A phone repeats the deletion of its own photo or video with that of the record.
    .where((eb) => eb('collection', '!=', 'attachments').or('data', 'is not', null))
    .groupBy(['email', 'collection'])
    .orderBy('email')
    .orderBy('collection')
    .execute();

/** Compares the replaced data with the restored. Undefined if the replaced database is missing or damaged. */
export const lossesSince = async (madeAt: string, replaced: string, dataDir: string): Promise<Loss[] | undefined> => {
  const restored = new Set(await withSqliteFile(join(dataDir, DATABASE_FILE), addressesIn));
  return withSqliteFile(join(replaced, DATABASE_FILE), async (db): Promise<Loss[]> => [
    ...(await addressesIn(db))
      .filter((email) => !restored.has(email))
      .map((email) => ({ email, what: 'account' as const, count: 1 })),
    ...(await changesSince(db, Date.parse(madeAt))),
  ]).catch(() => undefined);
};
