import { expect, onTestFinished, test } from 'vitest';
import { accountIdOf, findOrCreateAccount } from '../src/auth/accounts';
import { readLog, writeLog } from '../src/clinic/changeLog';
import { carryOver } from '../src/operations/carryOver';
import { ReplacedDatabase } from '../src/operations/replacedDatabase';
import { RecordStore, saving } from '../src/records/recordStore';
import { reading } from './support/records';
import { startTestServer } from './support/testServer';

const twoServers = async () => {
  const servers = [await startTestServer(), await startTestServer()];
  servers.forEach((server) => onTestFinished(server.stop));
  const [restored, old] = servers;
  return { restored, old, carry: () => carryOver(new ReplacedDatabase(old.services.db), restored.services) };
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
