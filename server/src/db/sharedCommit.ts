import { setImmediate } from 'node:timers/promises';
import { inTransaction, type Db } from './database';
import { isSqlite } from './sqlite';

type Work<T = unknown> = (trx: Db) => Promise<T>;

interface Group {
  works: Work[];
  /** Undefined if any of the works threw, and so nothing was stored. */
  results: Promise<unknown[] | undefined>;
}

const gathering = new WeakMap<Db, Group>();

const commitTogether = async (db: Db, works: readonly Work[]): Promise<unknown[]> => {
  await setImmediate();
  gathering.delete(db);
  return inTransaction(db, async (trx) => {
    const results: unknown[] = [];
    for (const work of works) {
      results.push(await work(trx));
    }
    return results;
  });
};

/**
 * As `inTransaction`, but writes that arrive together share one commit, since SQLite waits for the disk on each.
 * If one of them fails each runs again alone, so `work` must touch nothing but the database.
 */
export const inSharedCommit = async <T>(db: Db, work: Work<T>): Promise<T> => {
  // PostgreSQL groups its commits by itself.
  if (db.isTransaction || !isSqlite(db)) {
    return inTransaction(db, work);
  }
  let group = gathering.get(db);
  if (!group) {
    const works: Work[] = [];
    group = { works, results: commitTogether(db, works).catch(() => undefined) };
    gathering.set(db, group);
  }
  const place = group.works.push(work) - 1;
  const results = await group.results;
  return results ? (results[place] as T) : inTransaction(db, work);
};
