import { expect, test, vi } from 'vitest';
import { readRosterFile } from '../src/clinic/rosterFile';
import { clinicDesk } from './support/clinicDesk';

vi.setConfig({ testTimeout: 300_000 });
const desk = clinicDesk();

const allPages = async (path) => {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await desk.staff('GET', `${path}${cursor && `?cursor=${cursor}`}`);
    items.push(...body.items);
    cursor = body.next;
  }
  return items;
};

test('an address can be corrected or removed until the first sign-in', async () => {
  const [patient, other] = [await desk.patient(), await desk.patient()];
  await patient.run('assign Walk');
  await expect(patient.run(`correct-patient --email ${other.email}`)).rejects.toThrow('Another patient');
  await patient.run('correct-patient --email Right@Example.com --name "Zoë Sample"');
  expect(await desk.run('list-patients zoe')).toBe(`right@example.com\tZoë Sample\tnot signed in yet\t${patient.id}`);
  const { records } = await desk.server.signIn('right@example.com');
  expect(await records.all('tasks')).toHaveLength(1);
  expect(await desk.run('list-patients zoe')).toContain('\tsigned in');
  expect((await desk.staff('PATCH', `/patients/${patient.id}`, { email: 'b@example.com' })).status).toBe(409);
  expect((await desk.staff('DELETE', `/patients/${patient.id}`)).status).toBe(409);

  await other.run('remove-patient');
  expect((await desk.staff('GET', `/patients/${other.id}`)).status).toBe(404);
  expect(await desk.run('log')).not.toContain(other.email);
});

test('a list adds and invites only those who are new', async () => {
  const { email } = await desk.patient();
  const csv = `Patients;;\nFirst name;Surname;E-mail;Born\nSample;One;ONE@example.com;1950\nSample;Two;${email};1951\n`;
  const { body } = await desk.staff('POST', '/patient-lists', { csv, invite: true });
  expect(body.changes).toEqual([{ subject: 'Patient', before: null, after: 'one@example.com, Sample One' }]);
  expect(desk.server.mails.filter(({ subject }) => subject.includes('invites'))).toMatchObject([
    { to: 'one@example.com', text: expect.stringContaining(desk.server.url) },
  ]);
});

test('a name with control characters is logged on one line', async () => {
  const { body } = await desk.staff('POST', '/patients', { email: 'odd@example.com', displayName: 'A\0\nB' });
  const { items } = (await desk.staff('GET', `/log?patientId=${body.id}`)).body;
  expect(items).toMatchObject([{ keyName: 'desk', summary: 'Patient: none → odd@example.com, A  B' }]);
});

test('patients stay on the list when their invitations cannot be sent', async () => {
  const mailer = vi.spyOn(desk.server.services, 'mailer').mockRejectedValue(new Error('down'));
  const csv = ['Email', ...'abcde'.split('').map((name) => `${name}@mail.example.com`)].join('\n');
  const { body } = await desk.staff('POST', '/patient-lists', { csv, invite: true });
  expect([body.changes.length, mailer.mock.calls.length, body.notes.at(-1)]).toEqual([
    5,
    3,
    expect.stringContaining('5 invitations did not go'),
  ]);
  mailer.mockRestore();
});

test.each([
  ['Name\nSample', 'no Email column'],
  ['Email\na@example.com\nb@example', 'Line 3: email'],
  ['Email\na@example.com\nA@example.com', 'Line 3: email: Line 2 has this address too'],
  ['Email,Time zone\na@example.com,Eastern', 'Line 2: timezone'],
])('a bad list names its cause: %j', (text, message) => {
  expect(() => readRosterFile(text)).toThrow(message);
});

test('the list and the log come in pages that miss and repeat nothing', async () => {
  const emails = Array.from({ length: 1010 }, (_, index) => `many${index}@example.com`);
  await desk.staff('POST', '/patient-lists', { csv: ['Email', ...emails].join('\n') });
  const theirs = (items) =>
    items
      .map(({ email }) => email)
      .filter((email) => email?.startsWith('many'))
      .sort();
  expect(theirs(await allPages('/patients'))).toEqual(emails.sort());
  expect(theirs(await allPages('/log'))).toEqual(emails);
});

test.each([
  ['2027-01-06T02:00:00Z', 'America/Los_Angeles', '2027-01-05'],
  ['2027-01-08T09:00:00Z', 'Europe/London', '2027-01-08'],
  ['2027-01-10T20:00:00Z', 'Pacific/Auckland', '2027-01-11'],
])('a plan loaded at %s with no zone starts that day in %s', async (time, zone, from) => {
  vi.setSystemTime(time);
  const patient = await desk.patient(null);
  await patient.load('Title,Days\nZinc,every other day');
  const { records } = await desk.server.signIn(patient.email, zone);
  expect(await records.all('tasks')).toMatchObject([{ from, schedule: { anchor: from } }]);
});
