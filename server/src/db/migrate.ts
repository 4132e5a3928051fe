import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Kysely } from 'kysely';
import { MIGRATIONS } from './migrations';
import { isSqlite } from './sqlite';

export class NewerFormatError extends Error {
  constructor() {
    super('This data was written by a newer version of Patient Protocol, and was left as it is. Install that version');
  }
}

/** Throws if one of them is unknown to this version. */
const stepsTaken = async <T>(db: Kysely<T>): Promise<string[]> => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) {
    return [];
  }
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  if (rows.some(({ name }) => !(name in MIGRATIONS))) {
    throw new NewerFormatError();
  }
  return rows.map(({ name }) => name);
};

export const isUpToDate = async <T>(db: Kysely<T>): Promise<boolean> =>
  (await stepsTaken(db)).length === Object.keys(MIGRATIONS).length;

const takeSteps = async <T>(db: Kysely<T>): Promise<void> => {
  const provider = { getMigrations: (): Promise<typeof MIGRATIONS> => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error as Error;
  }
};

/** Brings the tables up to date, all or nothing, and one process at a time. Close the database if it throws. */
export const migrate = async <T>(db: Kysely<T>): Promise<void> => {
  if (await isUpToDate(db)) {
    return;
  }
  // Kysely takes a lock and a transaction on PostgreSQL, where a step may take long, but neither on SQLite.
  const [before, after] = isSqlite(db)
    ? [sql`begin immediate`, sql`commit`]
    : [sql`set statement_timeout = 0`, sql`reset statement_timeout`];
  await db.connection().execute(async (connection) => {
    await before.execute(connection);
    await takeSteps(connection);
    await after.execute(connection);
  });
};
