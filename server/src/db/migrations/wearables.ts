import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export const wearables: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    const tableByProvider = (name: string): CreateTableBuilder<string> =>
      schema
        .createTable(name)
        .addColumn('user_id', 'text', owner)
        .addColumn('provider', 'text', required)
        .addPrimaryKeyConstraint(`${name}_key`, ['user_id', 'provider']);
    await tableByProvider('device_consents')
      .addColumn('state_hash', 'text', required)
      .addColumn('expires_at', 'bigint', required)
      .execute();
    await tableByProvider('device_links')
      .addColumn('grant_id', 'text', required)
      .addColumn('sealed_tokens', 'text', required)
      .addColumn('read_from', 'text', required)
      .addColumn('retry_at', 'bigint', required)
      .addColumn('problem', 'text')
      .execute();
    await schema
      .createTable('device_runs')
      .addColumn('user_id', 'text', (column) => owner(column).primaryKey())
      .addColumn('started_at', 'bigint', required)
      .addColumn('held_until', 'bigint', required)
      .execute();
  },
};
