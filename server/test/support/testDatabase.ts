import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrated, openDatabase } from '../../src/db/database';
import { sqliteDialect } from '../../src/db/sqlite';

/** The server's and the integration tests run twice: as the Vitest projects `sqlite` and `postgres`. */
export const isOnPostgres = Boolean(process.env.TEST_CLUSTER_URL);

export const runSql = async (url, text) => {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
};

/** An empty database. `url` is what DATABASE_URL takes: empty for SQLite. */
export const newTestDatabase = async (clusterUrl = process.env.TEST_CLUSTER_URL, options = '') => {
  if (!clusterUrl) {
    return { url: '', drop: async () => {} };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(clusterUrl, `create database ${name} ${options}`);
  return {
    url: new URL(name, clusterUrl).href,
    drop: () => runSql(clusterUrl, `drop database ${name} with (force)`),
  };
};

/** SQLite is in memory, unless a folder is given. */
export const connectTo = (databaseUrl, folder) =>
  databaseUrl || folder ? openDatabase({ databaseUrl, dataDir: folder ?? '' }) : migrated(sqliteDialect(':memory:'));
