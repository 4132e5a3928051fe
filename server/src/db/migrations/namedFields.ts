import { nameValues } from '@protocol/core/format1';
import { sql, type Kysely, type Migration } from 'kysely';

interface Row {
  owner: string;
  collection: string;
  id: string;
  seq: number;
  stamp: number;
  data: string | null;
}

const ROWS_AT_ONCE = 1000;

/** Stamps and places stay, so no phone downloads anything again. */
export const namedFields: Migration = {
  async up(db: Kysely<{ records: Row }>): Promise<void> {
    let last: Pick<Row, 'owner' | 'collection' | 'id'> | undefined = { owner: '', collection: '', id: '' };
    while (last) {
      const rows: Row[] = await db
        .selectFrom('records')
        .select(['owner', 'collection', 'id', 'seq', 'stamp', 'data'])
        .where(sql<boolean>`(owner, collection, id) > (${last.owner}, ${last.collection}, ${last.id})`)
        .orderBy(sql`owner, collection, id`)
        .limit(ROWS_AT_ONCE)
        .execute();
      const named = rows.flatMap((row) =>
        row.data ? { ...row, data: JSON.stringify(nameValues(row.collection, JSON.parse(row.data) as unknown[])) } : [],
      );
      if (named.length > 0) {
        await db
          .insertInto('records')
          .values(named)
          .onConflict((conflict) =>
            conflict.columns(['owner', 'collection', 'id']).doUpdateSet(({ ref }) => ({ data: ref('excluded.data') })),
          )
          .execute();
      }
      last = rows.at(-1);
    }
  },
};
