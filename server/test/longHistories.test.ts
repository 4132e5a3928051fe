import { buildPlan, countActiveTasks } from '@protocol/core/adherence';
import { shiftDate } from '@protocol/core/calendar';
import { LIMITS } from '@protocol/core/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eraseOwnerlessRecords } from '../src/auth/eraseAccount';
import { Turns } from '../src/jobs/turns';
import { checkWrite } from '../src/records/checkWrite';
import { removing, saving } from '../src/records/recordStore';
import { TaskVersions } from '../src/records/taskVersions';
import { hashToken } from '../src/secret';
import { reading, taskVersion } from './support/records';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

const rowCountOf = async ({ user }) =>
  (await server.services.db.selectFrom('records').select('id').where('owner', '=', user.id).execute()).length;

const patientWithReadings = async (count) => {
  const patient = await server.signIn();
  await patient.records.writeAll(
    'patient',
    Array.from({ length: count }, () => saving('readings', reading())),
  );
  return patient;
};

test('a task at its cap of versions can be edited but gets no more, and one sync rewrites only so many', async () => {
  const { records, call } = await server.signIn();
  const dates = Array.from({ length: LIMITS.versionsPerTask + 1 }, (_, day) => shiftDate('2000-01-01', day));
  const [extra, ...versions] = dates.map((date) => taskVersion('walk', date));
  await records.writeAll(
    'patient',
    versions.map((version) => saving('tasks', version)),
  );
  const refused = await call('PUT', `/tasks/${extra.id}`, extra);
  expect([refused.status, refused.body.message]).toEqual([400, 'id: A task has at most 10,000 versions']);

  const edit = (title) => ({ collection: 'tasks', id: versions[0].id, stamp: null, kind: 'edit', record: { title } });
  const { refusals } = await records.write('patient', [edit('Stroll'), edit('Run')]);
  expect(refusals.map(({ index, error }) => [index, error.statusCode])).toEqual([[1, 413]]);
  expect(new Set((await records.all('tasks')).map(({ title }) => title))).toEqual(new Set(['Stroll']));
});

test('whether a task is active, kept up write by write, agrees with the whole plan', () => {
  const today = '2026-01-05';
  const step = fc.tuple(fc.integer({ min: -3, max: 3 }), fc.constantFrom(true, false, null));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      const task = new TaskVersions('walk', today);
      for (const [days, active] of steps) {
        const version = taskVersion('walk', shiftDate(today, days), { active });
        const write = active === null ? removing('tasks', version.id) : saving('tasks', version);
        const row = { ...checkWrite('patient', write, 0), stamp: 1 };
        const foreseen = task.isActive() ? undefined : task.isActivatedBy(row);
        task.set(row);
        const isActive = countActiveTasks(buildPlan(task.live()), today) > 0;
        expect([task.isActive(), foreseen ?? isActive]).toEqual([isActive, isActive]);
      }
    }),
  );
});

test("a patient's jobs take turns, outlast a failure, hold up nobody else and are limited", async () => {
  const turns = new Turns(2);
  const started = [];
  let fail;
  const first = turns.take('ann', () => new Promise((_, reject) => (fail = reject)));
  const second = turns.take('ann', async () => started.push('ann'));
  await expect(turns.take('ann', async () => {})).rejects.toMatchObject({ statusCode: 429 });
  await turns.take('bo', async () => started.push('bo'));
  expect(started).toEqual(['bo']);
  fail(new Error('Out of memory'));
  await expect(first).rejects.toThrow('Out of memory');
  await second;
  await turns.take('ann', async () => started.push('ann'));
  expect(started).toEqual(['bo', 'ann', 'ann']);
});

test('deleting an account erases all of a long history, and nothing of the next', async () => {
  const [leaving, staying] = [await patientWithReadings(700), await patientWithReadings(3)];
  await leaving.call('DELETE', '/me');
  expect([await rowCountOf(leaving), await rowCountOf(staying)]).toEqual([0, 4]);
});

test('an erasure that a crash cut short is finished', async () => {
  const [leaving, staying] = [await patientWithReadings(300), await patientWithReadings(3)];
  const note = { id_hash: hashToken(leaving.user.id), deleted_at: 1 };
  await server.services.db.insertInto('deleted_accounts').values(note).execute();
  await eraseOwnerlessRecords(server.services);
  expect([await rowCountOf(leaving), await rowCountOf(staying)]).toEqual([0, 4]);
});
