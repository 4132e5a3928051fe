import { expect, test } from 'vitest';
import { saving } from '../src/records/recordStore';
import { completion, taskVersion } from './support/records';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

const signInAt = (time, email) => {
  server.setClock(time);
  return server.signIn(email);
};
const daysOf = async (patient, from, to = from) =>
  (await patient.call('GET', `/adherence?from=${from}&to=${to}`)).body.days;

test('when the clinic stops a taper, its later step does not bring it back', async () => {
  const assign = (patient, from, changes) =>
    patient.records.writeAll('clinic', [
      saving('tasks', taskVersion('taper', from, { source: 'assigned', ...changes })),
    ]);
  const first = await signInAt('2027-01-04T09:00:00-05:00');
  await assign(first, '2027-01-04');
  await assign(first, '2027-02-01');
  await assign(await signInAt('2027-01-20T09:00:00-05:00', first.email), '2027-01-20', { active: false });

  const days = await daysOf(await signInAt('2027-03-01T09:00:00-05:00', first.email), '2027-01-19', '2027-02-28');
  expect(days.filter(({ due }) => due > 0).map(({ date }) => date)).toEqual(['2027-01-19']);
});

test('a late evening tick keeps its date after a switch to London', async () => {
  const patient = await signInAt('2027-02-10T22:00:00-05:00');
  await patient.records.writeAll('patient', [
    saving('tasks', taskVersion('a', '2027-02-10')),
    saving('completions', completion('a', '2027-02-10', { completedAt: '2027-02-10T21:30:00-05:00' })),
  ]);
  await patient.records.writeAll('patient', [
    saving('profile', { ...(await patient.records.profile()), timezone: 'Europe/London' }),
  ]);
  expect(await daysOf(patient, '2027-02-10', '2027-02-11')).toMatchObject([
    { done: 1, percent: 100 },
    { due: 1, done: 0 },
  ]);
});

test('the same dose ticked on two phones is one tick', async () => {
  const first = await signInAt('2027-02-10T12:00:00-05:00');
  const second = await signInAt('2027-02-10T12:05:00-05:00', first.email);
  await first.records.writeAll('patient', [saving('tasks', taskVersion('a', '2027-02-10'))]);
  for (const [phone, time] of [
    [first, '08:00'],
    [second, '08:10'],
  ]) {
    const at = `2027-02-10T${time}:00-05:00`;
    const reply = await phone.call(
      'PUT',
      '/completions/a:2027-02-10',
      completion('a', '2027-02-10', { completedAt: at, updatedAt: at }),
    );
    expect(reply.status).toBe(200);
  }
  expect((await first.call('GET', '/completions')).body.items).toHaveLength(1);
  expect(await daysOf(second, '2027-02-10')).toMatchObject([{ due: 1, done: 1 }]);
});

test.each([
  ['to=2027-01-04', 'from'],
  ['from=2027-01-05&to=2027-01-04', 'from'],
  ['from=2027-02-01&to=2027-02-30', 'to'],
  ['from=1999-12-31&to=2000-01-04', 'from'],
  ['from=2001-01-01&to=2027-01-04', 'to'],
])('the range %s is refused, naming %s', async (query, name) => {
  const patient = await signInAt('2027-03-02T09:00:00-05:00');
  const { status, body } = await patient.call('GET', `/adherence?${query}`);
  expect(status).toBe(400);
  expect(body.message).toContain(`${name}:`);
});
