import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import SQLite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eraseOwnerlessRecords } from '../src/auth/eraseAccount';
import { checkpoint, DATABASE_FILE, truncateLog } from '../src/db/sqlite';
import { checkpointAside, keepLogShort } from '../src/jobs/checkpoints';
import { connectTo } from './support/testDatabase';

const PAGES = 2000;
const PATIENTLY = { timeout: 20_000 };

const openWithThread = async () => {
  const folder = mkdtempSync(join(tmpdir(), 'checkpoints-'));
  const [db, onFailure] = [await connectTo('', folder), vi.fn()];
  await sql`create table filler (page blob)`.execute(db);
  const end = await checkpointAside(db, onFailure);
  const close = () => end().then(() => db.destroy());
  onTestFinished(() => close().then(() => rmSync(folder, { recursive: true })));
  return { db, folder, file: join(folder, DATABASE_FILE), onFailure, close };
};

const write = (db, pages) => sql`insert into filler values (zeroblob(${pages * 4096}))`.execute(db);

const uncopiedPages = async (db) => checkpoint(db, 'noop').then(({ log, checkpointed }) => log - checkpointed);

/** As the file alone has them, without its log. */
const rowsIn = (file) => {
  const copy = `${file}.${randomUUID()}`;
  copyFileSync(file, copy);
  const database = new SQLite(copy);
  const rows = database.prepare('select count(*) from filler').pluck().get();
  database.close();
  return rows;
};

test('a commit leaves a long log to the thread, which copies it unasked, and the log starts over', async () => {
  const { db, file, onFailure } = await openWithThread();
  await write(db, PAGES);
  expect(await uncopiedPages(db)).toBeGreaterThan(PAGES);
  await expect.poll(() => uncopiedPages(db), PATIENTLY).toBe(0);
  await keepLogShort(db);
  await write(db, 1);
  expect((await checkpoint(db, 'noop')).log).toBeLessThan(10);
  expect([rowsIn(file), onFailure.mock.calls]).toEqual([1, []]);
});

test('a reader holds the copying up without holding up writes, and it resumes afterwards', async () => {
  const { db, file, onFailure } = await openWithThread();
  const reader = new SQLite(file, { readonly: true });
  reader.exec('begin; select count(*) from filler');
  await write(db, PAGES);
  await keepLogShort(db);
  await write(db, 1);
  expect(await uncopiedPages(db)).toBeGreaterThan(PAGES);
  reader.close();
  await expect.poll(() => uncopiedPages(db), PATIENTLY).toBe(0);
  expect([rowsIn(file), onFailure.mock.calls]).toEqual([2, []]);
});

test('a log that a reader kept an erasure from emptying is emptied by the next look for erasures', async () => {
  const { db, file } = await openWithThread();
  await write(db, 1);
  const reader = new SQLite(file, { readonly: true });
  reader.exec('begin; select count(*) from filler');
  await sql`delete from filler`.execute(db);
  expect(await truncateLog(db)).toBe(false);
  reader.close();
  await eraseOwnerlessRecords({ db });
  expect(statSync(`${file}-wal`).size).toBe(0);
});

test('a stop during a checkpoint leaves one whole file', async () => {
  const { db, folder, file, close } = await openWithThread();
  await write(db, PAGES);
  void keepLogShort(db);
  await close();
  expect(readdirSync(folder).filter((name) => name.startsWith(DATABASE_FILE))).toEqual([DATABASE_FILE]);
  expect(rowsIn(file)).toBe(1);
});
