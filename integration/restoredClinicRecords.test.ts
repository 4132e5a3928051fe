import { DEFAULT_TARGETS } from '@protocol/core/records';
import { expect, onTestFinished, test } from 'vitest';
import { queries } from '../app/src/store/queries';
import { afterRestore } from '../server/src/operations/afterRestore';
import { adoptLedger } from '../server/src/operations/installation';
import { removing, saving } from '../server/src/records/recordStore';
import { taskVersion } from '../server/test/support/records';
import { startTestServer } from '../server/test/support/testServer';
import { testDevice } from './support/testDevice';

const assigned = (taskId, from = '2026-01-05', changes = {}) =>
  saving('tasks', taskVersion(taskId, from, { source: 'assigned', kind: 'supplement', dose: '15 mg', ...changes }));

/** A phone that has synced `later`, which `restore` then takes from the server. */
const phoneAhead = async (backedUp, later) => {
  const server = await startTestServer();
  const link = { limit: 5000, pagesLeft: Infinity };
  const send = (url, request) =>
    link.pagesLeft-- > 0
      ? fetch(url, { ...request, body: JSON.stringify({ ...JSON.parse(request.body), limit: link.limit }) })
      : Promise.reject(new TypeError('Offline'));
  const phone = testDevice({ serverUrl: server.url, send });
  onTestFinished(() => phone.syncLoop.stop().finally(server.stop));
  await adoptLedger(server.services);
  const { db } = server.services;
  const { email, grant, records } = await server.signIn();
  await records.writeAll('server', backedUp);
  const backup = await db.selectFrom('records').selectAll().execute();
  await records.writeAll('server', later);
  await phone.session.signIn(grant);
  await phone.syncLoop.syncNow();
  const restore = async () => {
    await db.deleteFrom('records').execute();
    await db.insertInto('records').values(backup).execute();
    await afterRestore(server.services);
    await phone.session.signIn((await server.signIn(email)).grant);
  };
  const told = async () =>
    (await phone.replica.read(queries.setbacks)).map(({ type, taskId = type, before, after }) => [
      taskId,
      ...[before, after].map((side) => side && (side.dose ?? side.higherRisk)),
    ]);
  return { phone, records, link, restore, told };
};

test('a supplement that a restore lost and the clinic assigned again is on the phone once', async () => {
  const { phone, records, restore } = await phoneAhead([assigned('kept')], [assigned('lost')]);
  await phone.replica.save('tasks', taskVersion('own', '2026-01-05'));
  await phone.syncLoop.syncNow();
  await restore();
  await records.writeAll('server', [assigned('again')]);
  await phone.syncLoop.syncNow();

  const taskIdsOf = (tasks) => tasks.map(({ taskId }) => taskId).sort();
  expect(taskIdsOf(await phone.replica.range('tasks'))).toEqual(['again', 'kept', 'own']);
  expect(taskIdsOf(await records.all('tasks'))).toEqual(['again', 'kept', 'own']);
});

test('the phone tells of each task and target that went back in time, until the patient has read it', async () => {
  const { phone, restore, told } = await phoneAhead(
    [assigned('same'), assigned('stopped'), assigned('halved'), assigned('withdrawn', '2099-01-01')],
    [
      assigned('added'),
      assigned('stopped', '2026-01-06', { active: false }),
      assigned('halved', '2026-01-05', { dose: '7 mg' }),
      removing('tasks', 'withdrawn:2099-01-01'),
      saving('targets', { ...DEFAULT_TARGETS, id: 'current', higherRisk: true }),
    ],
  );
  await restore();
  await phone.syncLoop.syncNow();
  await phone.restart();
  expect((await told()).sort()).toEqual([
    ['added', '15 mg', null],
    ['halved', '7 mg', '15 mg'],
    ['stopped', null, '15 mg'],
    ['targets', true, null],
    ['withdrawn', null, '15 mg'],
  ]);
  await phone.replica.dismissSetbacks();
  expect(await told()).toEqual([]);
});

test('a stopped dose stays stopped until the download is whole, and the notice goes once the clinic acts', async () => {
  const stop = assigned('zinc', '2026-01-06', { active: false });
  const { phone, records, link, restore, told } = await phoneAhead(
    ['zinc', 'b', 'c', 'd'].map((id) => assigned(id)),
    [stop],
  );
  const isDue = async () => (await phone.replica.read(queries.plan)).get('zinc').at(-1).active;
  await restore();
  Object.assign(link, { limit: 1, pagesLeft: 3 });
  expect(await phone.syncLoop.syncNow()).toBe(false);
  await phone.restart();
  expect([await isDue(), await told()]).toEqual([false, []]);

  link.pagesLeft = Infinity;
  await phone.syncLoop.syncNow();
  expect([await isDue(), await told()]).toEqual([true, [['zinc', null, '15 mg']]]);
  await records.writeAll('server', [stop]);
  await phone.syncLoop.syncNow();
  expect([await isDue(), await told()]).toEqual([false, []]);
});

test('nothing is said if nothing was lost, or if the clinic has already made its change again', async () => {
  const stop = (from) => assigned('zinc', from, { active: false });
  const { phone, records, restore, told } = await phoneAhead([assigned('zinc'), assigned('b')], [stop('2026-01-06')]);
  await restore();
  await records.writeAll('server', [stop('2026-01-07'), assigned('b', '2026-01-07', { dose: '1 mg' })]);
  await phone.syncLoop.syncNow();
  expect(await told()).toEqual([]);
});
