// SQLite copies its log into the database file during a commit, and everyone waits. Here a thread does that instead.
import { MINUTE_MS } from '@protocol/core/calendar';
import { sql } from 'kysely';
import { Piscina } from 'piscina';
import type { Db } from '../db/database';
import { checkpoint, fileOf, isSqlite } from '../db/sqlite';

const LOOK_EVERY_MS = 100;
const LONG_LOG_PAGES = 500;
const QUICK_COPY_PAGES = 200;
// SQLite's own checkpoint stays as a last resort, should the thread fail or fall behind.
const MOST_LOG_PAGES = 50_000;

// Not one of the heavy jobs' threads, which may all be busy for long.
const thread = new Piscina<string, void>({
  filename: new URL('checkpointer.mjs', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * MINUTE_MS,
  recordTiming: false,
});

const running = new WeakMap<Db, Promise<void>>();

const copyIfLong = async (db: Db): Promise<void> => {
  const { log, checkpointed } = await checkpoint(db, 'noop');
  if (log < LONG_LOG_PAGES || log === checkpointed) {
    return;
  }
  await thread.run(await fileOf(db));
  // The log starts over only if all of it is copied between two writes, so the last few pages are copied here.
  const after = await checkpoint(db, 'noop');
  if (after.log - after.checkpointed <= QUICK_COPY_PAGES) {
    await checkpoint(db, 'passive');
  }
};

/** Work that writes without a break awaits this between its steps, or it would outrun the thread. */
export const keepLogShort = async (db: Db): Promise<void> => {
  if (isSqlite(db) && !running.has(db)) {
    running.set(
      db,
      copyIfLong(db).finally(() => running.delete(db)),
    );
  }
  await running.get(db);
};

/** Gives the function that ends it, to be awaited before the database is closed. */
export const checkpointAside = async (db: Db, onFailure: (error: unknown) => void): Promise<() => Promise<void>> => {
  if (!isSqlite(db)) {
    return async () => undefined;
  }
  await sql`pragma wal_autocheckpoint = ${sql.lit(MOST_LOG_PAGES)}`.execute(db);
  const timer = setInterval(() => running.has(db) || keepLogShort(db).catch(onFailure), LOOK_EVERY_MS).unref();
  return async () => {
    clearInterval(timer);
    await running.get(db)?.catch(() => undefined);
  };
};
