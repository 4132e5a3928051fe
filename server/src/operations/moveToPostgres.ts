// Copies the embedded database into an empty PostgreSQL, and proves that the copy is whole.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { AnyDb, AnyRow } from '../db/tables';

const ROWS_AT_ONCE = 1000;

export const requireEmpty = async (db: Db): Promise<void> => {
  for (const table of ['users', 'records', 'staff_keys', 'deleted_accounts'] as const) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new Error(
        'The database at DATABASE_URL is not empty, and was left as it is. A backup of the embedded database loads only into an empty one. If a move into it was cut short, make it anew and run this again',
      );
    }
  }
};

/** It does not depend on the order of rows or columns. */
const checksumOf = (rows: AnyRow[]): string => {
  const texts = rows.map((row) => JSON.stringify(row, Object.keys(row).sort()));
  return createHash('sha256').update(texts.sort().join()).digest('hex');
};

const countOf = async (db: Db, table: string): Promise<number> =>
  Number((await sql<{ count: number }>`select count(*) as count from ${sql.table(table)}`.execute(db)).rows[0]?.count);

/** Call it in a transaction of `to`. Gives the number of rows, and throws if any was stored differently. */
export const copyTables = async (from: Db, to: Db): Promise<number> => {
  const [source, target] = [from, to] as unknown as [AnyDb, AnyDb];
  let total = 0;
  // Other tables refer to the users.
  for (const table of new Set(['users', ...(await from.introspection.getTables()).map(({ name }) => name)])) {
    const count = await countOf(from, table);
    const batch: AnyRow[] = [];
    let [left, isWhole] = [count, true];
    await target.deleteFrom(table).execute();
    for await (const row of source.selectFrom(table).selectAll().stream()) {
      if (batch.push(row) === Math.min(left, ROWS_AT_ONCE)) {
        const stored = await target.insertInto(table).values(batch).returningAll().execute();
        isWhole &&= checksumOf(stored) === checksumOf(batch);
        left -= batch.splice(0).length;
      }
    }
    if (!isWhole || (await countOf(to, table)) !== count) {
      throw new Error(`The table ${table} did not arrive whole in PostgreSQL. Nothing was changed`);
    }
    total += count;
  }
  return total;
};
