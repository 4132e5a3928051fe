import type { Kysely, Migration } from 'kysely';

export const leases: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    await schema.alterTable('upload_locks').renameTo('leases').execute();
    await schema.alterTable('leases').renameColumn('upload_id', 'name').execute();
    await schema.alterTable('device_runs').dropColumn('held_until').execute();
  },
};
