import { randomBytes } from 'node:crypto';
import type { Kysely, Migration } from 'kysely';

export const records: Migration = {
  async up(db: Kysely<{ feeds: { owner: string; epoch: string; seq: number } }>): Promise<void> {
    await db.schema
      .createTable('feeds')
      .addColumn('owner', 'text', (column) => column.primaryKey())
      .addColumn('epoch', 'text', (column) => column.notNull())
      .addColumn('seq', 'bigint', (column) => column.notNull())
      .execute();
    await db
      .insertInto('feeds')
      .values({ owner: 'library', epoch: randomBytes(9).toString('base64url'), seq: 0 })
      .execute();
    await db.schema
      .createTable('records')
      .addColumn('owner', 'text', (column) => column.notNull())
      .addColumn('collection', 'text', (column) => column.notNull())
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('seq', 'bigint', (column) => column.notNull())
      .addColumn('stamp', 'bigint', (column) => column.notNull())
      .addColumn('day', 'text')
      .addColumn('data', 'text')
      .addColumn('task_source', 'text')
      .addColumn('lowered_stamps', 'text')
      .addPrimaryKeyConstraint('records_key', ['owner', 'collection', 'id'])
      .execute();
    await db.schema.createIndex('records_by_seq').on('records').columns(['owner', 'seq']).execute();
    await db.schema.createIndex('records_by_day').on('records').columns(['owner', 'collection', 'day']).execute();
  },
};
