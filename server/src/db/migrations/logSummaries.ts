import type { Kysely, Migration } from 'kysely';

export const logSummaries: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    await schema.alterTable('staff_changes').addColumn('summary', 'text').execute();
    await schema.createIndex('staff_changes_by_time').on('staff_changes').column('at').execute();
  },
};
