import { expect, test } from 'vitest';
import { LAST_IMPORT, previewImport, storeImport, undoImport } from '../app/src/readings/importReadings';
import { serverForFile } from '../server/test/support/serverForFile';
import { testDevice } from './support/testDevice';

const server = serverForFile();
const RANGE = { from: '2020-01-01', to: '2020-12-31' };
const hourly = (_, hour) => `${new Date(Date.UTC(2020, 0, 2, hour)).toISOString().slice(0, 16)},${80 + (hour % 20)}`;
const FILE = `Date,Glucose (mg/dL)\n${Array.from({ length: 1200 }, hourly).join('\n')}`;

test('an import cut short by a full disk can be finished without duplicates, and undone', async () => {
  const { replica, session, syncLoop, storage } = testDevice({ serverUrl: server.url });
  await session.signIn((await server.signIn()).grant);
  await syncLoop.stop();
  const preview = () => previewImport(replica, FILE, { timezone: 'Europe/Berlin' });

  const fillDisk = () => void (storage.failWrites = true);
  await expect(
    storeImport(replica, (await preview()).fresh, { id: 'a', fileName: 'a.csv' }, fillDisk),
  ).rejects.toThrow();
  storage.failWrites = false;
  const second = await preview();
  expect([second.duplicates.length, second.fresh.length]).toEqual([500, 700]);

  await storeImport(replica, second.fresh, { id: 'b', fileName: 'a.csv' });
  expect((await preview()).fresh).toEqual([]);
  await undoImport(replica, await replica.getLocal(LAST_IMPORT));
  expect(await replica.range('readings', RANGE)).toHaveLength(500);
});
