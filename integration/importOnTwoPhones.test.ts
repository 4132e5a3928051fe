import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LAST_IMPORT, previewImport, storeImport, undoImport } from '../app/src/readings/importReadings';
import { serverForFile } from '../server/test/support/serverForFile';
import { testDevice } from './support/testDevice';

const server = serverForFile();
const RANGE = { from: '2020-01-01', to: '2020-12-31' };
const FILE = 'Date,Glucose (mg/dL),Ketones\n2020-03-01T07:00,137,1.2\n2020-03-01T07:00,91,\n2020-03-02T07:00,137,';

const phoneOf = async ({ grant }) => {
  const phone = testDevice({ serverUrl: server.url });
  await phone.session.signIn(grant);
  await phone.syncLoop.syncNow();
  return phone;
};
const preview = ({ replica }) => previewImport(replica, FILE, { timezone: 'Europe/Berlin' });
const add = ({ replica }, { fresh }, id = randomUUID()) => storeImport(replica, fresh, { id, fileName: 'meter.csv' });

test('two phones that import one file before they sync store each reading once', async () => {
  const patient = await server.signIn();
  const [first, second] = [await phoneOf(patient), await phoneOf(patient)];
  const previews = [await preview(first), await preview(second)];
  await add(first, previews[0]);
  await add(second, previews[1]);
  for (const phone of [first, second, first]) await phone.syncLoop.syncNow();

  expect(await patient.records.all('readings')).toHaveLength(4);
  expect(await first.replica.range('readings', RANGE)).toHaveLength(4);
  expect(await second.replica.range('readings', RANGE)).toHaveLength(4);
  await Promise.all([first.syncLoop.stop(), second.syncLoop.stop()]);
});

test('importing a file again keeps a correction', async () => {
  const phone = await phoneOf(await server.signIn());
  await phone.syncLoop.stop();
  await add(phone, await preview(phone));
  const mistyped = (await phone.replica.range('readings', RANGE)).find(({ value }) => value === 91);
  await phone.replica.save('readings', { ...mistyped, value: 97 });
  expect((await preview(phone)).fresh).toEqual([]);
});

test('a file that is undone and imported again before a sync is kept, and the markers say nothing of it', async () => {
  const patient = await server.signIn();
  const phone = await phoneOf(patient);
  await add(phone, await preview(phone), 'first');
  await phone.syncLoop.syncNow();
  await phone.syncLoop.stop();
  await undoImport(phone.replica, await phone.replica.getLocal(LAST_IMPORT));
  await add(phone, await preview(phone), 'second');
  await phone.restart();
  await phone.syncLoop.syncNow();
  await phone.syncLoop.stop();

  const ids = (await patient.records.all('readings')).map(({ id }) => id);
  expect(ids.sort()).toEqual(['second.0', 'second.1', 'second.2', 'second.3']);
  expect(await patient.records.row('readings', 'first.0')).toMatchObject({ data: null, day: null });
});

test('a correction made before the sync is kept, though another phone sent the same file', async () => {
  const patient = await server.signIn();
  const [first, second] = [await phoneOf(patient), await phoneOf(patient)];
  await second.syncLoop.stop();
  await add(second, await preview(second), 'second');
  await second.replica.save('readings', { ...(await second.replica.find('readings', 'second.0')), note: 'Cold hands' });
  await add(first, await preview(first));
  await first.syncLoop.syncNow();
  await second.restart();
  await second.syncLoop.syncNow();
  await Promise.all([first.syncLoop.stop(), second.syncLoop.stop()]);
  expect(await patient.records.get('readings', 'second.0')).toMatchObject({ note: 'Cold hands' });
});
