import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { endAccount, eraseOwnerlessRecords } from '../src/auth/eraseAccount';
import { keepLogShort } from '../src/jobs/checkpoints';
import { mediaFolder } from '../src/media/fileStore';
import { saving } from '../src/records/recordStore';
import { reading } from './support/records';
import { serverForFile } from './support/serverForFile';

// An erasure awaits this after each step, which lets a test hold one up or break it.
vi.mock('../src/jobs/checkpoints', { spy: true });

const server = serverForFile();

const rowCountOf = async ({ user }) =>
  (await server.services.db.selectFrom('records').select('id').where('owner', '=', user.id).execute()).length;

const expectRows = (patient, count) => expect.poll(() => rowCountOf(patient), { timeout: 15_000 }).toBe(count);

const patientWithReadings = async (count, email) => {
  const patient = await server.signIn(email);
  await patient.records.writeAll(
    'patient',
    Array.from({ length: count }, () => saving('readings', reading())),
  );
  return patient;
};

test('deleting an account erases all of a long history, and nothing of the next', async () => {
  const [leaving, staying] = [await patientWithReadings(700), await patientWithReadings(3)];
  await leaving.call('DELETE', '/me');
  await expectRows(leaving, 0);
  expect(await rowCountOf(staying)).toBe(4);
});

test('a slow erasure goes on after the reply, and leaves a new account of that address alone', async () => {
  const leaving = await patientWithReadings(700);
  let goOn;
  vi.mocked(keepLogShort).mockReturnValueOnce(new Promise((resolve) => (goOn = resolve)));
  expect((await leaving.call('DELETE', '/me')).status).toBe(204);
  await expectRows(leaving, 550);
  expect((await leaving.call('GET', '/readings')).status).toBe(410);

  const returning = await patientWithReadings(3, leaving.email);
  goOn();
  await expectRows(leaving, 0);
  expect(await rowCountOf(returning)).toBe(4);
});

test('an erasure that failed half-way is finished later', async () => {
  const [leaving, staying] = [await patientWithReadings(300), await patientWithReadings(3)];
  vi.mocked(keepLogShort).mockRejectedValueOnce(new Error('The disk is full'));
  expect((await leaving.call('DELETE', '/me')).status).toBe(204);
  await expectRows(leaving, 150);
  await eraseOwnerlessRecords(server.services);
  expect([await rowCountOf(leaving), await rowCountOf(staying)]).toEqual([0, 4]);
});

test('so is one that a crash caught before its files', async () => {
  const leaving = await patientWithReadings(3);
  const folder = join(mediaFolder(server.services.settings), leaving.user.id);
  mkdirSync(folder, { recursive: true });
  await endAccount(server.services, leaving.user.id);
  await eraseOwnerlessRecords(server.services);
  expect([await rowCountOf(leaving), existsSync(folder)]).toEqual([0, false]);
});
