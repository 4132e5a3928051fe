import type { Kysely, Migration } from 'kysely';

export const mergeNotes: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    await schema.alterTable('records').addColumn('merge_notes', 'text').execute();
  },
};
