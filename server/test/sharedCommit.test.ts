import { expect, test } from 'vitest';
import { inSharedCommit } from '../src/db/sharedCommit';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

test('a write that fails takes none of its neighbours with it, and stores nothing', async () => {
  const { db } = server.services;
  const add = (key, fails = false) =>
    inSharedCommit(db, async (trx) => {
      await trx.insertInto('rate_limits').values({ key, count: 1, expires_at: 1 }).execute();
      if (fails) {
        throw new Error('refused');
      }
      return key;
    });

  const results = await Promise.allSettled([add('a'), add('b', true), add('c')]);
  expect(results.map(({ value, reason }) => value ?? reason.message)).toEqual(['a', 'refused', 'c']);
  expect(await Promise.all([add('d'), add('e')])).toEqual(['d', 'e']);
  const rows = await db.selectFrom('rate_limits').select('key').orderBy('key').execute();
  expect(rows.map(({ key }) => key)).toEqual(['a', 'c', 'd', 'e']);
});
