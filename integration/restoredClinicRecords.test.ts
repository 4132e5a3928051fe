import { expect, onTestFinished, test } from 'vitest';
import { afterRestore } from '../server/src/operations/afterRestore';
import { adoptLedger } from '../server/src/operations/installation';
import { saving } from '../server/src/records/recordStore';
import { taskVersion } from '../server/test/support/records';
import { startTestServer } from '../server/test/support/testServer';
import { testDevice } from './support/testDevice';

test('a supplement that a restore lost and the clinic assigned again is on the phone once', async () => {
  const server = await startTestServer();
  const phone = testDevice({ serverUrl: server.url });
  onTestFinished(() => phone.syncLoop.stop().finally(server.stop));
  await adoptLedger(server.services);
  const { grant, records } = await server.signIn();
  const assigned = (taskId) => taskVersion(taskId, '2026-01-05', { source: 'assigned' });
  await records.writeAll('server', [saving('tasks', assigned('kept')), saving('tasks', assigned('lost'))]);
  await phone.session.signIn(grant);
  await phone.replica.save('tasks', taskVersion('own', '2026-01-05'));
  await phone.syncLoop.syncNow();

  await server.services.db.deleteFrom('records').where('id', 'in', ['lost:2026-01-05', 'own:2026-01-05']).execute();
  await afterRestore(server.services);
  await records.writeAll('server', [saving('tasks', assigned('again'))]);
  await phone.syncLoop.syncNow();

  const taskIdsOf = (tasks) => tasks.map(({ taskId }) => taskId).sort();
  expect(taskIdsOf(await phone.replica.range('tasks'))).toEqual(['again', 'kept', 'own']);
  expect(taskIdsOf(await records.all('tasks'))).toEqual(['again', 'kept', 'own']);
});
