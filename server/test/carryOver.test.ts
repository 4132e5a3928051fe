import { describe, expect, onTestFinished, test } from 'vitest';
import { accountIdOf, findOrCreateAccount } from '../src/auth/accounts';
import { readLog, writeLog } from '../src/clinic/changeLog';
import { CarryOver } from '../src/operations/carryOver';
import { ReplacedDatabase } from '../src/operations/replacedDatabase';
import { RecordStore, removing, saving } from '../src/records/recordStore';
import { completion, reading } from './support/records';
import { startTestServer } from './support/testServer';

const carryOver = async (from, to) => {
  const carried = new CarryOver(to.services);
  await carried.takeAll(new ReplacedDatabase(from.services.db));
  return carried;
};

const twoServers = async () => {
  const servers = [await startTestServer(), await startTestServer()];
  servers.forEach((server) => onTestFinished(server.stop));
  const [restored, old] = servers;
  return { restored, old, carry: () => carryOver(old, restored) };
};

test('a corrected address is carried over, also when the wrong one has an account of its own by now', async () => {
  const { restored, old, carry } = await twoServers();
  await findOrCreateAccount(restored.services, { email: 'wrong@example.com' }, 'first');
  await findOrCreateAccount(old.services, { email: 'wrong@example.com' }, 'second');
  await findOrCreateAccount(old.services, { email: 'right@example.com' }, 'first');
  await carry();
  expect(await accountIdOf(restored.services, 'right@example.com')).toBe('first');
  expect(await accountIdOf(restored.services, 'wrong@example.com')).toBe('second');
});

test('the records of an address that got a second account after an earlier loss join the first', async () => {
  const { restored, old, carry } = await twoServers();
  const id = await findOrCreateAccount(restored.services, { email: 'pat@example.com' });
  await (await old.signIn('pat@example.com')).call('PUT', '/readings/r', reading({ id: 'r' }));
  await carry();
  expect(await new RecordStore(restored.services, id).all('readings')).toMatchObject([{ id: 'r' }]);
});

test("rows that an upgrade added to the backup hide none of the replaced database's", async () => {
  const { restored, old, carry } = await twoServers();
  for (const [{ services }, ids] of [
    [restored, ['shared', 'upgrade']],
    [old, ['shared', 'first', 'second']],
  ]) {
    await findOrCreateAccount(services, { email: 'pat@example.com' }, 'pat');
    await services.db.updateTable('feeds').set({ epoch: 'same' }).execute();
    const writes = ids.map((id) => ({ ...saving('readings', reading({ id })), stamp: 5 }));
    await new RecordStore(services, 'pat').writeAll('patient', writes);
  }
  expect((await carry()).records).toBe(2);
  const readings = await new RecordStore(restored.services, 'pat').all('readings');
  expect(readings.map(({ id }) => id).sort()).toEqual(['first', 'second', 'shared', 'upgrade']);
});

test('a time zone that was given since is no longer unknown', async () => {
  const { restored, old, carry } = await twoServers();
  await findOrCreateAccount(restored.services, { email: 'pat@example.com' }, 'pat');
  await findOrCreateAccount(old.services, { email: 'pat@example.com', timezone: 'Asia/Tokyo' }, 'pat');
  await findOrCreateAccount(old.services, { email: 'new@example.com' }, 'new');
  await carry();
  expect(await restored.services.db.selectFrom('unknown_zones').selectAll().execute()).toEqual([{ user_id: 'new' }]);
});

test('older data changes no address that is in use, and its log is added once', async () => {
  const { restored, old, carry } = await twoServers();
  const { user } = await restored.signIn('right@example.com');
  await findOrCreateAccount(old.services, { email: 'wrong@example.com' }, user.id);
  const line = { action: 'add', subject: 'patient', summary: null };
  await writeLog(old.services.db, { at: 1, key_name: 'desk', patient_id: user.id }, [line]);
  await writeLog(restored.services.db, { at: 2, key_name: 'desk', patient_id: user.id }, [line]);
  await carry();
  await carry();
  expect(await accountIdOf(restored.services, 'right@example.com')).toBe(user.id);
  expect((await readLog(restored.services.db, {})).items).toHaveLength(2);
  expect(await restored.services.db.selectFrom('unknown_zones').selectAll().execute()).toEqual([]);
});

const tick = (stamp, status) => ({ ...saving('completions', { ...completion('zinc', '2026-01-05'), status }), stamp });
const undo = (write) => ({ ...write, kind: 'withdraw' });
const [skipped, done, later] = [tick(100, 'skipped'), tick(200, 'done'), tick(300, 'skipped')];
const measured = { ...saving('readings', reading({ id: 'r' })), stamp: 100 };
const edited = { ...measured, kind: 'edit', stamp: 300, record: { note: 'Edited' } };
const removed = { ...removing('readings', 'r'), stamp: 200 };

describe.each([
  ['an Undo', [done], [done, undo(done)], []],
  ['an Undo that brings back a skip', [skipped, done], [skipped, done, undo(done)], ['skipped']],
  ['an Undo, and a late skip', [done], [done, undo(done), skipped], ['skipped']],
  ['a tick after an Undo', [done, undo(done)], [done, undo(done), later], ['skipped']],
  ['a delete that arrived after a later edit', [measured, edited], [measured, edited, removed], []],
])('%s stands in another epoch', (_, before, after, statuses) => {
  test.each([
    ['the replaced data', before, after],
    ['the restored data', after, before],
  ])('if it is in %s', async (__, ...histories) => {
    const { restored, old, carry } = await twoServers();
    for (const [index, { services }] of [restored, old].entries()) {
      await findOrCreateAccount(services, { email: 'pat@example.com' }, 'pat');
      for (const write of histories[index]) {
        await new RecordStore(services, 'pat').writeAll('patient', [write]);
      }
    }
    await carry();
    const records = new RecordStore(restored.services, 'pat');
    expect((await records.all('completions')).map(({ status }) => status)).toEqual(statuses);
    expect(await records.all('readings')).toEqual([]);
  });
});

test('an Undo that 1.2.0 stored stands, also against a second copy of the tick', async () => {
  const [{ restored, old, carry }, copy] = [await twoServers(), await startTestServer()];
  onTestFinished(copy.stop);
  for (const { services } of [restored, old, copy]) {
    await findOrCreateAccount(services, { email: 'pat@example.com' }, 'pat');
    await new RecordStore(services, 'pat').writeAll('patient', services === old.services ? [done, undo(done)] : [done]);
  }
  await old.services.db.updateTable('records').set({ merge_notes: null }).execute();
  await carry();
  await carryOver(copy, restored);
  expect(await new RecordStore(restored.services, 'pat').all('completions')).toEqual([]);
});

test('a history of several batches is carried whole, and only once', async () => {
  const { restored, old, carry } = await twoServers();
  const writes = Array.from({ length: 3500 }, (_, index) => ({
    ...saving('readings', reading({ id: `r${index}` })),
    stamp: 5,
  }));
  for (const [{ services }, count] of [
    [restored, 1200],
    [old, 3500],
  ]) {
    await findOrCreateAccount(services, { email: 'pat@example.com' }, 'pat');
    await services.db.updateTable('feeds').set({ epoch: 'same' }).execute();
    await new RecordStore(services, 'pat').writeAll('patient', writes.slice(0, count));
  }
  expect([(await carry()).records, (await carry()).records]).toEqual([2300, 0]);
  expect(await new RecordStore(restored.services, 'pat').all('readings')).toHaveLength(3500);
});

test('a carry-over that was cut short between batches is finished by the next', async () => {
  const { restored, old, carry } = await twoServers();
  for (const { services } of [restored, old]) {
    await findOrCreateAccount(services, { email: 'pat@example.com' }, 'pat');
    await services.db.updateTable('feeds').set({ epoch: 'same' }).execute();
  }
  // The second batch then lands on the very places that it had, as if the backup held it.
  const writes = Array.from({ length: 3000 }, (_, index) => saving('readings', reading({ id: `r${index}` })));
  await new RecordStore(old.services, 'pat').writeAll('patient', writes);
  const replaced = new ReplacedDatabase(old.services.db);
  const read = replaced.records.bind(replaced);
  replaced.records = (owner, after, through) =>
    after > 1 ? read(owner, after, through) : Promise.reject(new Error('The connection was lost'));
  await expect(new CarryOver(restored.services).takeAll(replaced)).rejects.toThrow('The connection was lost');
  await carry();
  expect((await new RecordStore(restored.services, 'pat').all('readings')).length).toBe(3000);
});
