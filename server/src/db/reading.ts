// How another thread reaches the server's database.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, sql } from 'kysely';
import { randomToken } from '../secret';
import type { Services } from '../services';
import type { Db } from './database';
import { fileOf, readOnlySqlite } from './sqlite';

export type DatabaseAddress = { url: string } | { file: string };

export const withDatabaseAddress = async <T>(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  work: (address: DatabaseAddress) => Promise<T>,
): Promise<T> => {
  if (settings.databaseUrl) {
    return work({ url: settings.databaseUrl });
  }
  const live = await fileOf(db);
  if (live) {
    return work({ file: live });
  }
  // Threads cannot share a database that is in memory.
  const file = join(settings.dataDir, `copy-${randomToken(6)}.sqlite`);
  await sql`vacuum into ${file}`.execute(db);
  return work({ file }).finally(() => rm(file, { force: true }));
};

export const connectForReading = async (address: DatabaseAddress): Promise<Db> =>
  'url' in address
    ? new Kysely({ dialect: (await import('./postgres')).postgresDialect(address.url) })
    : readOnlySqlite(address.file);
