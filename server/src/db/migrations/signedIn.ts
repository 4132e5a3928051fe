import { sql, type Kysely, type Migration } from 'kysely';

export const signedIn: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await db.schema
      .alterTable('users')
      .addColumn('has_signed_in', 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
    await sql`
      update users set has_signed_in = 1
      where id in (select user_id from sessions union select user_id from passkeys)
        or exists (
          select 1 from records
          where owner = users.id and (
            collection in ('completions', 'readings', 'meals', 'journal-entries', 'devices')
            or (collection = 'tasks' and task_source = 'custom')
          )
        )`.execute(db);
  },
};
