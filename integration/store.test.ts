import { datesIn } from '@protocol/core/calendar';
import { SYNC_PROTOCOL } from '@protocol/core/sync';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { queries } from '../app/src/store/queries';
import { completion, journalEntry, reading, taskVersion } from '../server/test/support/records';
import { startTestServer } from '../server/test/support/testServer';
import { testDevice } from './support/testDevice';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const DAY = 24 * 60 * 60_000;

let server;
const devices = [];
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(async () => {
  server.setClock(Date.now());
  await Promise.all(devices.splice(0).map((device) => device.syncLoop.stop()));
});
afterAll(() => server.stop());

const signedInPhone = async (email) => {
  const patient = await server.signIn(email);
  const link = { isUp: true, bodies: [] };
  const send = (url, request) => {
    link.bodies.push(request.body);
    return link.isUp ? fetch(url, request) : Promise.reject(new TypeError('offline'));
  };
  const phone = testDevice({ serverUrl: server.url, send });
  devices.push(phone);
  await phone.session.signIn(patient.grant);
  await phone.syncLoop.syncNow();
  return { patient, phone, link };
};

const refusalsOn = (phone) => phone.replica.read(queries.refusals);

describe('storage', () => {
  test('a failed write rejects, shows the true state and queues nothing', async () => {
    const { phone, patient } = await signedInPhone();
    phone.storage.failWrites = true;
    await expect(phone.replica.save('readings', reading())).rejects.toThrow('disk is full');
    phone.storage.failWrites = false;
    expect(await phone.replica.range('readings', JANUARY)).toEqual([]);
    await phone.syncLoop.syncNow();
    expect(await patient.records.all('readings')).toEqual([]);
  });

  test('a failed or damaged read is never taken for empty data', async () => {
    const { phone } = await signedInPhone();
    await phone.replica.save('readings', reading());
    phone.storage.failReads = true;
    await phone.restart();
    expect(phone.status()).toBe('unreadable');

    phone.storage.failReads = false;
    phone.storage.values.set('records/readings/2026-01', '[["cut off');
    await phone.restart();
    await expect(phone.replica.range('readings', JANUARY)).rejects.toThrow();
    await expect(phone.replica.save('readings', reading())).rejects.toThrow();
    expect(phone.storage.values.get('records/readings/2026-01')).toBe('[["cut off');
  });

  test('data from a newer format is left alone', async () => {
    const { phone } = await signedInPhone();
    phone.storage.values.set('account', phone.storage.values.get('account').replace(/"format":\d+/, '"format":99'));
    await phone.restart();
    expect(phone.status()).toBe('newer-format');
  });

  test('no value passes 256 kB, and deleted text leaves no trace', async () => {
    const { phone } = await signedInPhone();
    const entries = Array.from({ length: 40 }, () => journalEntry({ body: '語😀'.repeat(3333) }));
    await phone.replica.commit(entries.map((save) => ({ collection: 'journal-entries', save })));
    await phone.restart();
    expect(await phone.replica.range('journal-entries', JANUARY)).toMatchObject(entries);
    for (const value of phone.storage.values.values()) {
      expect(Buffer.byteLength(value)).toBeLessThanOrEqual(256_000);
      expect(value.isWellFormed()).toBe(true);
    }

    await phone.replica.commit(entries.map(({ id }) => ({ collection: 'journal-entries', remove: id })));
    await phone.syncLoop.syncNow();
    expect([...phone.storage.values.values()].join('')).not.toContain('語');
  });
});

describe('memory', () => {
  test('pages go once nothing watches them, and a watched one stays', async () => {
    const { phone } = await signedInPhone();
    const years = { from: '2016-01-01', to: '2025-12-31' };
    const saves = datesIn(years).map((date) => reading({ measuredAt: `${date}T07:00:00Z`, note: 'n'.repeat(400) }));
    await phone.replica.commit(saves.map((save) => ({ collection: 'readings', save })));
    const monthsInMemory = () =>
      [...phone.database.state.getState().pages.keys()].filter((key) => key.startsWith('records/readings')).length;

    const [all, first] = [years, { from: years.from, to: years.from }].map((dates) =>
      phone.replica.watch(queries.range('readings', dates)),
    );
    const [stopAll] = [all, first].map((watch) => watch.subscribe(() => {}));
    await vi.waitFor(() => expect(all.current()).toHaveLength(saves.length));
    expect(monthsInMemory()).toBe(120);
    stopAll();
    await vi.waitFor(() => expect(monthsInMemory()).toBeLessThan(40));
    expect(first.current()).toMatchObject([saves[0]]);
  });

  test('a watched record is followed into another month', async () => {
    const { phone } = await signedInPhone();
    const moved = reading();
    await phone.replica.save('readings', moved);
    const watch = phone.replica.watch(queries.find('readings', moved.id));
    const seen = [];
    watch.subscribe(() => seen.push(watch.current()?.measuredAt));
    await phone.replica.save('readings', { ...moved, measuredAt: '2025-03-01T07:00:00Z' });
    expect(seen).toEqual(['2025-03-01T07:00:00Z']);
  });
});

describe('sync', () => {
  test("a device stamps by the server's clock, so its later change wins though its own clock is a day behind", async () => {
    const { phone: first, patient } = await signedInPhone();
    const slow = testDevice({ serverUrl: server.url, clock: () => Date.now() - DAY });
    devices.push(slow);
    await slow.session.signIn((await server.signIn(patient.email)).grant);
    await slow.syncLoop.syncNow();
    await first.replica.save('completions', completion('t', '2026-01-05'));
    await new Promise((resolve) => setTimeout(resolve, 200));
    await slow.replica.save('completions', completion('t', '2026-01-05', { status: 'skipped' }));
    await first.syncLoop.syncNow();
    await slow.syncLoop.syncNow();
    expect(await patient.records.all('completions')).toMatchObject([{ status: 'skipped' }]);
  });

  test('an app that is too old is told to update, and keeps its queue', async () => {
    const patient = await server.signIn();
    let protocol = SYNC_PROTOCOL - 1;
    const send = (url, call) => fetch(url, { ...call, body: JSON.stringify({ ...JSON.parse(call.body), protocol }) });
    const phone = testDevice({ serverUrl: server.url, send });
    devices.push(phone);
    await phone.session.signIn(patient.grant);
    await phone.replica.save('readings', reading());
    expect(await phone.syncLoop.syncNow()).toBe(false);
    expect(phone.syncLoop.activity.getState().problem).toBe('update-required');
    const asVersion1 = await patient.call('POST', '/sync', { packTimes: true, writes: [['meals', 'a', 1, null]] });
    expect(asVersion1).toMatchObject({ status: 426, body: { code: 'update-required' } });

    protocol = SYNC_PROTOCOL;
    expect(await phone.syncLoop.syncNow()).toBe(true);
    expect(await patient.records.all('readings')).toHaveLength(1);
  });

  test('a refused record stays with its reason and holds up no other', async () => {
    const { phone, patient } = await signedInPhone();
    const early = completion('t', '2099-01-01', { completedAt: '2026-01-05T08:00:00-05:00' });
    await phone.replica.commit([
      { collection: 'completions', save: early },
      { collection: 'readings', save: reading() },
    ]);
    await phone.syncLoop.syncNow();
    const [refusal] = await refusalsOn(phone);
    expect(refusal.reason).toMatch(/^date: .*future/);
    expect(await phone.replica.find('completions', early.id)).toMatchObject(early);
    expect(await patient.records.all('readings')).toHaveLength(1);

    await phone.replica.discardRefused(refusal);
    await phone.syncLoop.syncNow();
    expect(await refusalsOn(phone)).toEqual([]);
    expect(await phone.replica.find('completions', early.id)).toBeNull();
  });

  test('discarding a refused edit brings back the record that stands', async () => {
    const { phone, patient } = await signedInPhone();
    const assigned = taskVersion('walk', '2026-01-05', { source: 'assigned' });
    await patient.records.writeAll('server', [{ collection: 'tasks', id: assigned.id, stamp: 5, record: assigned }]);
    await phone.replica.save('tasks', { ...assigned, source: 'custom', title: 'Mine now' });
    await phone.syncLoop.syncNow();
    await phone.replica.discardRefused((await refusalsOn(phone))[0]);
    await phone.syncLoop.syncNow();
    expect(await phone.replica.range('tasks')).toMatchObject([assigned]);
  });

  test('a long queue goes in batches that respect both limits', async () => {
    const { phone, patient, link } = await signedInPhone();
    await phone.replica.commit([
      ...Array.from({ length: 2500 }, () => ({ collection: 'readings', save: reading() })),
      ...Array.from({ length: 250 }, () => ({
        collection: 'journal-entries',
        save: journalEntry({ body: '語'.repeat(10_000) }),
      })),
    ]);
    expect(await phone.syncLoop.syncNow()).toBe(true);
    expect(Math.max(...link.bodies.map((body) => JSON.parse(body).writes.length))).toBe(1000);

    const { phone: second } = await signedInPhone(patient.email);
    expect(await second.replica.range('readings', JANUARY)).toHaveLength(2500);
    expect(await second.replica.range('journal-entries', JANUARY)).toHaveLength(250);
  });

  test('batches shrink after a timeout', async () => {
    const { grant } = await server.signIn();
    const sizes = [];
    const hang = (_url, { body, signal }) => {
      sizes.push(JSON.parse(body).limit);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    };
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const phone = testDevice({ serverUrl: '', send: hang });
    await phone.session.signIn(grant);
    await vi.advanceTimersByTimeAsync(25_000);
    await phone.syncLoop.stop();
    vi.useRealTimers();
    expect(sizes).toEqual([5000, 1250, 313]);
  });

  test('seven years of ticks are all sent again after a restore', async () => {
    const { phone, patient } = await signedInPhone();
    const dates = datesIn({ from: '2019-01-01', to: '2025-12-31' });
    for (let task = 0; task < 20; task++) {
      await phone.replica.commit(
        dates.map((date) => ({ collection: 'completions', save: completion(`t${task}`, date) })),
      );
    }
    await phone.restart();
    expect(await phone.syncLoop.syncNow()).toBe(true);

    const { db } = server.services;
    await db
      .deleteFrom('records')
      .where('owner', '=', patient.user.id)
      .where('collection', '=', 'completions')
      .execute();
    await db.updateTable('feeds').set({ epoch: 'restored' }).where('owner', '=', patient.user.id).execute();
    expect(await phone.syncLoop.syncNow()).toBe(true);
    expect(await patient.records.liveRows('completions')).toHaveLength(20 * dates.length);
  });

  test('a new epoch makes the phone send all that it holds, delete markers included', async () => {
    const { phone, patient } = await signedInPhone();
    const [kept, deleted] = [reading(), reading()];
    await phone.replica.commit([kept, deleted].map((save) => ({ collection: 'readings', save })));
    await phone.syncLoop.syncNow();
    const { db } = server.services;
    const backup = await db.selectFrom('records').selectAll().where('id', '=', deleted.id).execute();
    await phone.replica.remove('readings', deleted.id);
    await phone.syncLoop.syncNow();

    await db.deleteFrom('records').where('id', 'in', [kept.id, deleted.id]).execute();
    await db.insertInto('records').values(backup).execute();
    await db.updateTable('feeds').set({ epoch: 'restored' }).where('owner', '=', patient.user.id).execute();
    await phone.syncLoop.syncNow();
    expect(await patient.records.all('readings')).toMatchObject([kept]);
  });
});

describe('sessions', () => {
  test("tokens that the keychain kept from an earlier account are not used for this one's records", async () => {
    const { phone } = await signedInPhone();
    const earlier = await server.signIn();
    await phone.syncLoop.stop();
    await phone.replica.save('readings', reading());
    await phone.secureStore.writeSecret(JSON.stringify({ ...earlier.grant, userId: earlier.user.id }));
    await phone.restart();
    await phone.syncLoop.syncNow();
    expect(phone.status()).toBe('expired');
    expect(await earlier.records.all('readings')).toEqual([]);
  });

  const phoneWithExpiredSession = async () => {
    const signedIn = await signedInPhone();
    server.advanceClock(181 * DAY);
    await signedIn.phone.replica.save('readings', reading());
    await signedIn.phone.syncLoop.syncNow();
    expect(signedIn.phone.status()).toBe('expired');
    return signedIn;
  };

  test('an expired session keeps the queue for the same address', async () => {
    const { phone, patient } = await phoneWithExpiredSession();
    await phone.session.signIn((await server.signIn(patient.email)).grant);
    await phone.syncLoop.syncNow();
    expect(await patient.records.all('readings')).toHaveLength(1);
  });

  test('the queue is never sent under another address', async () => {
    const { phone } = await phoneWithExpiredSession();
    const other = await server.signIn();
    await phone.session.signIn(other.grant);
    await phone.syncLoop.syncNow();
    expect(await other.records.all('readings')).toEqual([]);
    expect(await phone.replica.range('readings', JANUARY)).toEqual([]);
  });

  test('a phone does not bring back the records of a deleted account under its old address', async () => {
    const { phone, patient } = await phoneWithExpiredSession();
    await (await server.signIn(patient.email)).call('DELETE', '/me');
    const fresh = await server.signIn(patient.email);
    await phone.session.signIn(fresh.grant);
    await phone.syncLoop.syncNow();
    expect(await fresh.records.all('readings')).toEqual([]);
  });

  test("a deleted account's phone wipes itself", async () => {
    const { phone, patient } = await signedInPhone();
    const onWipe = vi.fn(async () => {});
    phone.session.onWipe(onWipe);
    await patient.call('DELETE', '/me');
    await phone.syncLoop.syncNow();
    await vi.waitFor(() => expect(phone.session.state.getState()).toEqual({ status: 'signed-out', wasDeleted: true }));
    expect(phone.storage.values.size).toBe(0);
    expect(onWipe).toHaveBeenCalledOnce();
  });

  test.each([
    [410, '<h1>Gone</h1>'],
    [410, '{"code":"account-deleted","message":"Gone"}'],
    [401, '{"message":"Proxy login"}'],
    [200, '{}'],
    [204, null],
  ])("a proxy's %i with %s changes nothing, and sync goes on after it", async (status, body) => {
    const patient = await server.signIn();
    let isBlocked = true;
    const send = (...call) => (isBlocked ? Promise.resolve(new Response(body, { status })) : fetch(...call));
    const phone = testDevice({ serverUrl: server.url, send });
    devices.push(phone);
    await phone.session.signIn(patient.grant);
    await phone.replica.save('readings', reading());
    expect(await phone.syncLoop.syncNow()).toBe(false);
    expect([phone.status(), phone.syncLoop.activity.getState().problem]).toEqual(['signed-in', 'server']);
    await expect(phone.api.request('DELETE', '/me')).rejects.toMatchObject({ code: 'foreign' });
    isBlocked = false;
    await phone.syncLoop.syncNow();
    expect(await patient.records.all('readings')).toHaveLength(1);
  });

  test('a keychain entry that cannot be decrypted is an expired session, which keeps the queue', async () => {
    const { phone, patient } = await signedInPhone();
    await phone.syncLoop.stop();
    await phone.replica.save('readings', reading());
    vi.spyOn(phone.secureStore, 'readSecret').mockRejectedValue(new Error('Decryption failed'));
    await phone.restart();
    expect(phone.status()).toBe('expired');
    await phone.session.signIn((await server.signIn(patient.email)).grant);
    await phone.syncLoop.syncNow();
    expect(await patient.records.all('readings')).toHaveLength(1);
  });

  test('signing out offline leaves nothing on the device', async () => {
    const { phone, link } = await signedInPhone();
    link.isUp = false;
    await phone.replica.save('readings', reading());
    await phone.session.signOut();
    expect(phone.status()).toBe('signed-out');
    expect(phone.storage.values.size).toBe(0);
  });
});
