import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MIGRATIONS } from '../src/db/migrations';
import { isSqlite } from '../src/db/sqlite';
import { freePort } from './support/freePort';
import { journalEntry, reading } from './support/records';
import { serverForFile } from './support/serverForFile';
import { connectTo, isOnPostgres, newTestDatabase, runSql } from './support/testDatabase';

const server = serverForFile();

const emptyDatabase = async (options = '') => {
  const folder = mkdtempSync(join(tmpdir(), 'patient-protocol-'));
  const { url, drop } = await newTestDatabase(undefined, options);
  onTestFinished(() => drop().finally(() => rmSync(folder, { recursive: true })));
  return () => connectTo(url, folder);
};

test('each project runs on the database that it is named for', ({ task }) => {
  expect(isSqlite(server.services.db) ? 'sqlite' : 'postgres').toBe(task.file.projectName);
});

test.skipIf(isOnPostgres)('SQLite has a commit on disk before it answers', async () => {
  const db = await (await emptyDatabase())();
  const FULL = 2;
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: FULL }]);
  await db.destroy();
});

test('rows that 1.1.0 stored by position get their names, however many there are', async () => {
  const connect = await emptyDatabase();
  const old = await connect();
  const rows = Array.from({ length: 2500 }, (_, seq) => ({
    owner: `p${seq % 3}`,
    collection: 'completions',
    id: `t${seq}`,
    seq,
    stamp: 5,
    data: seq % 10 ? JSON.stringify(['at', 'skipped', `a\u0000${seq}`]) : null,
  }));
  await old.insertInto('records').values(rows).execute();
  await MIGRATIONS['010-named-fields'].up(old);
  const named = ({ seq, data }) =>
    data && JSON.stringify({ completedAt: 'at', reason: `a\u0000${seq}`, status: 'skipped' });
  expect(await old.selectFrom('records').selectAll().orderBy('seq').execute()).toMatchObject(
    rows.map((row) => ({ ...row, data: named(row) })),
  );
  await old.destroy();
});

test('records of one day are listed in the order of their bytes', async () => {
  const patient = await server.signIn();
  const ids = ['B', 'a-b', 'a.a', 'aB', 'a_a', 'aa', 'b'];
  for (const id of ids.toReversed()) {
    await patient.call('PUT', `/readings/${id}`, reading({ id }));
  }
  expect((await patient.call('GET', '/readings')).body.items.map(({ id }) => id)).toEqual(ids);
});

test('text comes back as it was written, with NUL, emoji and half an emoji', async () => {
  const patient = await server.signIn();
  const entry = journalEntry({ body: 'a\u0000b 🥑 \ud83e \\u0000' });
  await patient.call('PUT', `/journal-entries/${entry.id}`, entry);
  expect((await patient.call('GET', `/journal-entries/${entry.id}`)).body.body).toBe(entry.body);
});

test('data from a newer version is refused', async () => {
  const open = await emptyDatabase();
  const db = await open();
  await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  await db.destroy();
  await expect(open()).rejects.toThrow('written by a newer version');
});

test('an upgrade that stops half-way leaves nothing behind, so the next start finishes it', async () => {
  const open = await emptyDatabase();
  const { up } = MIGRATIONS['004-clinic'];
  vi.spyOn(MIGRATIONS['004-clinic'], 'up').mockImplementationOnce(async (db) => {
    await up(db);
    throw new Error('The power went');
  });
  await expect(open()).rejects.toThrow('The power went');
  const db = await open();
  expect(await db.selectFrom('staff_keys').selectAll().execute()).toEqual([]);
  await db.destroy();
});

describe.runIf(isOnPostgres)('PostgreSQL', () => {
  test('instances that start together on an empty database all come up', async () => {
    const open = await emptyDatabase();
    const dbs = await Promise.all(Array.from({ length: 6 }, open));
    expect(await dbs[0].selectFrom('feeds').select('owner').execute()).toEqual([{ owner: 'library' }]);
    await Promise.all(dbs.map((db) => db.destroy()));
  });

  test('a connection that is cut inside a transaction fails only that transaction', async () => {
    const patient = await server.signIn();
    const cut = patient.records.transaction(async (_records, db) => {
      const { rows } = await sql`select pg_backend_pid() as pid`.execute(db);
      await runSql(server.databaseUrl, `select pg_terminate_backend(${rows[0].pid}, 30000)`);
    });
    await expect(cut).rejects.toThrow();
    expect((await patient.call('PUT', '/readings/r', reading({ id: 'r' }))).status).toBe(200);
  });

  test('a database that cannot hold every character is refused', async () => {
    const open = await emptyDatabase("template template0 encoding 'LATIN1' locale_provider libc");
    await expect(open()).rejects.toThrow('encoding must be UTF8');
  });

  test('a database that is not there is named, without its password', async () => {
    const address = `127.0.0.1:${await freePort()}/clinic`;
    const { message } = await connectTo(`postgres://app:hunter2@${address}`).catch((error) => error);
    expect(message).toMatch(`The database ${address} (DATABASE_URL) cannot be used: connect ECONNREFUSED`);
    expect(message).not.toContain('hunter2');
  });
});
