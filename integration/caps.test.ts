import { COLLECTIONS } from '@protocol/core/records';
import { expect, onTestFinished, test } from 'vitest';
import { queries } from '../app/src/store/queries';
import { saving } from '../server/src/records/recordStore';
import { meal } from '../server/test/support/records';
import { startTestServer } from '../server/test/support/testServer';
import { testDevice } from './support/testDevice';

const absence = (id, changes = {}) => ({ id, from: '2026-01-05', to: '2026-01-05', reason: 'travel', ...changes });

test('a record past its cap is refused and stays on the phone, and holds up nothing else', async () => {
  const server = await startTestServer();
  const phone = testDevice({ serverUrl: server.url });
  onTestFinished(() => phone.syncLoop.stop().finally(server.stop));
  const { grant, records } = await server.signIn();
  await records.writeAll(
    'patient',
    Array.from({ length: COLLECTIONS.absences.cap - 1 }, (_, index) => saving('absences', absence(`a${index}`))),
  );
  await phone.session.signIn(grant);
  await phone.syncLoop.syncNow();
  await phone.replica.commit([
    { collection: 'absences', save: absence('last') },
    { collection: 'absences', save: absence('over') },
    { collection: 'absences', save: absence('a0', { reason: 'unwell' }) },
    { collection: 'meals', save: meal() },
  ]);
  await phone.syncLoop.syncNow();

  expect(await phone.replica.read(queries.refusals)).toMatchObject([
    { write: { id: 'over' }, reason: 'absences: The server keeps at most 10,000 of these. Tell your clinic' },
  ]);
  expect(await phone.replica.read(queries.find('absences', 'over'))).toMatchObject({ reason: 'travel' });
  expect(await records.all('absences')).toHaveLength(COLLECTIONS.absences.cap);
  expect([(await records.get('absences', 'a0')).reason, (await records.all('meals')).length]).toEqual(['unwell', 1]);
});
