import type { Kysely, Migration } from 'kysely';

export const uploadLocks: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    await schema
      .createTable('upload_locks')
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('upload_id', 'text', (column) => column.notNull())
      .addColumn('holder', 'text', (column) => column.notNull())
      .addColumn('held_until', 'bigint', (column) => column.notNull())
      .addColumn('is_wanted', 'integer', (column) => column.notNull())
      .addPrimaryKeyConstraint('upload_locks_key', ['user_id', 'upload_id'])
      .execute();
  },
};
