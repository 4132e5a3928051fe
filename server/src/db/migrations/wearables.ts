import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export const wearables: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    await schema
      .createTable('device_consents')
      .addColumn('user_id', 'text', owner)
      .addColumn('provider', 'text', required)
      .addColumn('state_hash', 'text', required)
      .addColumn('expires_at', 'bigint', required)
      .addPrimaryKeyConstraint('device_consents_key', ['user_id', 'provider'])
      .execute();
    await schema
      .createTable('device_links')
      .addColumn('user_id', 'text', owner)
      .addColumn('provider', 'text', required)
      .addColumn('grant_id', 'text', required)
      .addColumn('sealed_tokens', 'text', required)
      .addColumn('read_from', 'text', required)
      .addColumn('retry_at', 'bigint', required)
      .addColumn('problem', 'text')
      .addPrimaryKeyConstraint('device_links_key', ['user_id', 'provider'])
      .execute();
    await schema
      .createTable('device_runs')
      .addColumn('user_id', 'text', (column) => owner(column).primaryKey())
      .addColumn('started_at', 'bigint', required)
      .addColumn('held_until', 'bigint', required)
      .execute();
  },
};
