import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { downloadFile, jpegOf, listAll } from '../support/serverState';
import { memoryStorage, testDevice } from '../support/testDevice';
import { phoneContents } from './contents';
import { KEPT_VERSIONS, openKept, readKept } from './openKept';

test('this version has a sample of what it stores', () => {
  expect(KEPT_VERSIONS).toContain(version);
});

test.each(KEPT_VERSIONS)("a server's data from %s opens whole, with its files and sessions", async (kept) => {
  const { server, expected } = await openKept(kept);
  const get = async (path) => (await server.call('GET', path, undefined, expected.grant.token)).body;
  expect(await get('/me')).toMatchObject(expected.grant.user);
  for (const [collection, records] of Object.entries(expected.server)) {
    expect(records).not.toEqual([]);
    expect(await listAll(get, collection)).toMatchObject(records);
  }
  expect(await downloadFile(server, expected.grant, expected.server.attachments[0].fileId)).toEqual(jpegOf(100));
  expect(String(await downloadFile(server, expected.grant, expected.server.reports[0].filePath))).toMatch(/^%PDF/);
});

test.each(KEPT_VERSIONS)("a phone's data from %s opens whole, and its unsent tick is sent", async (kept) => {
  const { server, phone, expected } = await openKept(kept);
  // Versions up to 1.1.0 kept a row for each of a wearable's values.
  const { 'sensor-readings': values = [], ...held } = expected.phone;
  held['sensor-days'] ??= values.map(({ id, measuredAt, value, updatedAt }) => ({
    id: id.split(':', 2).join(':'),
    runs: [{ from: measuredAt, gaps: [], values: [value] }],
    updatedAt,
  }));
  await phone.session.open();
  expect(await phoneContents(phone)).toMatchObject(held);

  await phone.session.signIn(expected.grant);
  expect(await phone.syncLoop.syncNow()).toBe(true);
  const sent = await server.call('GET', `/completions/${expected.unsent.id}`, undefined, expected.grant.token);
  expect(sent.body).toMatchObject(expected.unsent);
  expect(await phoneContents(phone)).toMatchObject(held);
});

const LOCAL_VALUES = {
  'journal-draft/new': { title: 'Sample', body: 'Half a thought', mood: 3 },
  uploads: { 'meals:a': { collection: 'meals', recordId: 'a', file: 'kept-1', uploadUrl: '/media/video/1' } },
};

/** The sample of 1.1.0, with a draft, a waiting upload and a queue that spans several pages. */
const busyOldPhone = () => {
  const values = new Map(readKept('1.1.0', 'phone.json'));
  const cell = (value) => JSON.stringify([['value', value]]);
  Object.entries(LOCAL_VALUES).forEach(([name, value]) => values.set(`local/${name}`, cell(value)));
  values.set('local/journal-draft/e', cell({ title: 'A day', body: 'Typed here', mood: null }));
  const writes = Array.from({ length: 120 }, (_, place) => [
    String(place),
    ['meals', `m${place}`, 1000 + place, ['2026-01-05T12:00:00-05:00', 'lunch', `Meal ${place}`, '22:00', []]],
  ]);
  [
    [30, 50],
    [50, 100],
    [100, 120],
  ].forEach((ends, page) => values.set(`queue/${page}`, JSON.stringify(writes.slice(...ends))));
  return values.set('queue', cell({ first: 30, next: 120 }));
};

const opened = async (storage) => {
  const phone = testDevice({ serverUrl: '', storage });
  await phone.session.open();
  return phone;
};

test('the queue, drafts and waiting uploads of 1.1.0 come through', async () => {
  const { server, expected } = await openKept('1.1.0');
  const phone = testDevice({
    serverUrl: server.url,
    clock: server.services.now,
    storage: memoryStorage(busyOldPhone()),
  });
  await phone.session.open();
  for (const [name, value] of Object.entries(LOCAL_VALUES)) {
    expect(await phone.replica.getLocal(name)).toEqual(value);
  }
  expect(await phone.replica.getLocal('journal-draft/e')).toMatchObject({ body: 'Typed here', opened: { body: '' } });
  await phone.session.signIn(expected.grant);
  expect(await phone.syncLoop.syncNow()).toBe(true);
  await phone.syncLoop.stop();
  const { items } = (await server.call('GET', '/meals', undefined, expected.grant.token)).body;
  const sent = items.map(({ description }) => description).filter((text) => text.startsWith('Meal '));
  expect(sent.sort()).toEqual(Array.from({ length: 90 }, (_, index) => `Meal ${30 + index}`).sort());
});

test('old copies of reports go without being read, and drafts are listed', async () => {
  const values = busyOldPhone()
    .set('local/report/f', '2')
    .set('local/report/f#0', '[["value",')
    .set('local/report/f#1', '"JVBERi0x"]]');
  const storage = memoryStorage(values);
  const read = [];
  const phone = await opened({
    ...storage,
    getMany: (keys) => {
      read.push(...keys);
      return storage.getMany(keys);
    },
  });
  expect([...read, ...storage.values.keys()].filter((key) => key.startsWith('local/report'))).toEqual([]);
  const drafts = Object.keys(LOCAL_VALUES).filter((name) => name.startsWith('journal-draft/'));
  expect(await phone.replica.getLocal('journal-drafts')).toEqual([...drafts, 'journal-draft/e']);
});

test("a phone's migration ends the same wherever the app is killed, and until it counts the old store is whole", async () => {
  const whole = (await opened(memoryStorage(busyOldPhone()))).storage.values;
  expect([...whole.keys()].filter((key) => key.startsWith('staged/'))).toEqual([]);
  let writesAllowed = 0;
  for (; ; writesAllowed++) {
    const storage = memoryStorage(busyOldPhone());
    let left = writesAllowed;
    const mortal = (write) => (argument) => (left-- > 0 ? write(argument) : Promise.reject(new Error('Killed')));
    const killed = await opened({
      ...storage,
      setMany: mortal(storage.setMany),
      removeMany: mortal(storage.removeMany),
    });
    if (killed.status() !== 'unreadable') break;
    const kept = [...storage.values].filter(([key]) => !key.startsWith('staged/'));
    expect(storage.values.get('account').includes('"format":1') ? new Map(kept) : busyOldPhone()).toEqual(
      busyOldPhone(),
    );
    expect((await opened(storage)).storage.values).toEqual(whole);
  }
  expect(writesAllowed).toBeGreaterThan(20);
});
