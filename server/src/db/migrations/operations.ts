import { PostgresIntrospector, sql, type Kysely, type Migration } from 'kysely';

export const operations: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await db.schema
      .createTable('installation')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute();
    // Records sort by their bytes, as in SQLite, whatever the language that the database was made with.
    if (db.introspection instanceof PostgresIntrospector) {
      const changes = ['owner', 'collection', 'id', 'day'].map(
        (name) => sql`alter ${sql.ref(name)} type text collate "C"`,
      );
      await sql`alter table records ${sql.join(changes)}`.execute(db);
    }
  },
};
