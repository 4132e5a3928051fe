// Copies the embedded database into an empty PostgreSQL, and proves that the copy is whole.
import { createHash } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import type { Db } from '../db/database';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

const ROWS_AT_ONCE = 1000;

export const requireEmpty = async (db: Db): Promise<void> => {
  for (const table of ['users', 'records', 'staff_keys', 'deleted_accounts'] as const) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new Error(
        'The database at DATABASE_URL is not empty, and was left as it is. A backup of the embedded database loads only into an empty one',
      );
    }
  }
};

/** Only the records can outgrow the memory. */
async function* batchesOf(db: AnyDb, table: string): AsyncGenerator<Row[]> {
  if (table !== 'records') {
    const rows = await db.selectFrom(table).selectAll().execute();
    for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
      yield rows.slice(start, start + ROWS_AT_ONCE);
    }
    return;
  }
  let last: Row | undefined = { owner: '', collection: '', id: '' };
  while (last) {
    const rows: Row[] = await db
      .selectFrom('records')
      .selectAll()
      .where(sql<boolean>`(owner, collection, id) > (${last.owner}, ${last.collection}, ${last.id})`)
      .orderBy(sql`owner, collection, id`)
      .limit(ROWS_AT_ONCE)
      .execute();
    last = rows.at(-1);
    yield* last ? [rows] : [];
  }
}

/** A count and a checksum that do not depend on the order of rows or columns. */
class Tally {
  count = 0;
  checksum = 0n;

  add(rows: readonly Row[]): void {
    for (const row of rows) {
      const text = JSON.stringify(row, Object.keys(row).sort());
      this.checksum += BigInt(`0x${createHash('sha256').update(text).digest('hex')}`);
    }
    this.count += rows.length;
  }
}

/** Call it in a transaction of `to`. Gives the number of rows, and throws if any table reads back differently. */
export const copyTables = async (from: Db, to: Db): Promise<number> => {
  const [source, target] = [from, to] as unknown as [AnyDb, AnyDb];
  const names = (await from.introspection.getTables()).map(({ name }) => name);
  let total = 0;
  // Other tables refer to the users.
  for (const table of new Set(['users', ...names])) {
    const [written, found] = [new Tally(), new Tally()];
    await target.deleteFrom(table).execute();
    for await (const rows of batchesOf(source, table)) {
      await target.insertInto(table).values(rows).execute();
      written.add(rows);
    }
    for await (const rows of batchesOf(target, table)) {
      found.add(rows);
    }
    const { rows } = await sql<{ count: number }>`select count(*) as count from ${sql.table(table)}`.execute(from);
    if (found.count !== rows[0]?.count || found.checksum !== written.checksum) {
      throw new Error(`The table ${table} did not arrive whole in PostgreSQL. Nothing was changed`);
    }
    total += found.count;
  }
  return total;
};
