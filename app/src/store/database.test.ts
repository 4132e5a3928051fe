import { expect, test } from 'vitest';
import { Database } from './database';

test('a failed write is taken back also when every page was already in memory', async () => {
  const storage = { getMany: async () => ({}), setMany: async () => {} };
  const database = new Database(storage);
  await database.transact((tx) => tx.writeCell('cell', 'stored'));
  storage.setMany = () => Promise.reject(new Error('The disk is full'));
  await expect(database.transact((tx) => tx.writeCell('cell', 'not stored'))).rejects.toThrow('disk is full');
  expect(await database.transact((tx) => tx.readCell('cell'))).toBe('stored');
});
