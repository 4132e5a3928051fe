import { truncateSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { LIMITS } from '@protocol/core/records';
import { SYNC_PROTOCOL } from '@protocol/core/sync';
import { beforeAll, expect, test } from 'vitest';
import { readMeterFileCommand } from '../src/cli/readMeterFile';
import { createStaffKey } from '../src/clinic/staffKeys';
import { saving } from '../src/records/recordStore';
import { journalEntry, meal, taskVersion } from './support/records';
import { serverForFile } from './support/serverForFile';

// The media quota is in media.test.ts.

const server = serverForFile();
let patient;
let staffKey;

beforeAll(async () => {
  patient = await server.signIn();
  staffKey = await createStaffKey(server.services, 'test');
  await patient.call('PUT', '/meals/lunch', meal({ id: 'lunch' }));
  await patient.call('PUT', '/journal-entries/video', journalEntry({ id: 'video', kind: 'video' }));
});

/** Sends the headers and never the body, so only a refusal that waits for none of it can come back. */
const announce = (method, path, headers) =>
  new Promise((resolve, reject) => {
    const authorization = `Bearer ${path.startsWith('/clinic') ? staffKey : patient.token}`;
    const options = { method, headers: { authorization, 'content-type': 'application/json', ...headers } };
    const sending = request(server.url + path.replace('ID', patient.user.id), options, async (reply) => {
      resolve([reply.statusCode, await text(reply)]);
      sending.destroy();
    });
    sending.on('error', reject).flushHeaders();
  });

const over = (bytes) => ({ 'content-length': bytes + 1 });
const video = { 'tus-resumable': '1.0.0', 'upload-metadata': `entryId ${btoa('video')}`, 'content-length': 0 };

test.each([
  ['JSON may take up to 5 MB', 'POST', '/sync', over(LIMITS.jsonBodyBytes)],
  ['A photo may take up to 10 MB', 'PUT', '/media/meals/lunch/photo', over(LIMITS.photoBytes)],
  ['A pdf may take up to 50 MB', 'POST', '/clinic/media?patientId=ID', over(LIMITS.pdfBytes)],
  ['A recording may take up to 4 GB', 'POST', '/clinic/media', over(4 * LIMITS.videoBytes)],
  ['A video may take up to 1 GB', 'POST', '/media/video', { ...video, 'upload-length': LIMITS.videoBytes + 1 }],
])('refused before the body is sent: %s', async (message, method, path, headers) => {
  expect(await announce(method, path, headers)).toEqual([413, expect.stringContaining(message)]);
});

test.each([
  [
    'at most 1000 writes',
    'POST',
    '/sync',
    {
      protocol: SYNC_PROTOCOL,
      writes: Array(LIMITS.writesPerSync + 1).fill({ collection: 'meals', id: 'a', stamp: 1, fields: null }),
    },
  ],
  ['to: A range covers at most 25 years', 'GET', '/adherence?from=2001-01-01&to=2026-01-02'],
  ['to: A range covers at most 25 years', 'GET', '/summary.pdf?from=2001-01-01&to=2026-01-02'],
  ['eatenAt: Use a date from 2000 to 2100', 'PUT', '/meals/a', meal({ id: 'a', eatenAt: '1999-12-31T12:00:00Z' })],
  ['to: Use a date from 2000 to 2100', 'GET', '/adherence?from=2100-01-01&to=2101-01-01'],
  ['durationSec: A video lasts at most 3', 'PUT', '/journal-entries/a', journalEntry({ id: 'a', durationSec: 181 })],
])('refused with its cause: %s', async (message, method, path, body) => {
  const reply = await patient.call(method, path, body);
  expect([reply.status, reply.body.message]).toEqual([400, expect.stringContaining(message)]);
});

test('the task after the 200th is refused', async () => {
  const tasks = Array.from({ length: LIMITS.activeTasks }, (_, index) => taskVersion(`t${index}`, '2026-01-05'));
  await patient.records.writeAll(
    'patient',
    tasks.map((task) => saving('tasks', task)),
  );
  const { status, body } = await patient.call('PUT', '/tasks/more:2026-01-05', taskVersion('more', '2026-01-05'));
  expect([status, body.message]).toEqual([400, 'active: A patient has at most 200 active tasks']);
});

test('a meter file over 50 MB is refused by the command', async () => {
  const path = join(server.dataDir, 'meter.csv');
  writeFileSync(path, 'Date,Glucose\n');
  truncateSync(path, LIMITS.meterFileBytes + 1);
  const reading = readMeterFileCommand().parseAsync([path, '--timezone', 'UTC'], { from: 'user' });
  await expect(reading).rejects.toThrow('larger than 50 MB');
});

test('a photo of unstated size is cut off at the limit', async () => {
  const body = new Blob([Buffer.alloc(LIMITS.photoBytes + 1)]).stream();
  const headers = { authorization: `Bearer ${patient.token}`, 'content-type': 'image/jpeg' };
  const reply = await fetch(`${server.url}/media/meals/lunch/photo`, { method: 'PUT', headers, body, duplex: 'half' });
  expect(reply.status).toBe(413);
});

test.each([
  [
    'POST',
    '/sync',
    '{"protocol":PROTOCOL,"writes":[{"collection":"meals","id":"lunch","stamp":5,"kind":"edit","fields":DEEP}]}',
  ],
  ['POST', '/sync', '{"protocol":LISTS}'],
  ['PUT', '/meals/lunch', 'DEEP'],
])('a body nested too deeply to copy is refused: %s %s', async (method, url, shape) => {
  const lists = '['.repeat(20_000) + ']'.repeat(20_000);
  const headers = { authorization: `Bearer ${patient.token}`, 'content-type': 'application/json' };
  const body = shape.replace('PROTOCOL', SYNC_PROTOCOL).replace('DEEP', '{"tags":LISTS}').replace('LISTS', lists);
  const reply = await server.app.inject({ method, url, headers, body });
  expect([reply.statusCode, reply.json().message]).toEqual([400, 'JSON may be nested up to 20 levels deep']);
});

const namesOf = (count) => Object.fromEntries(Array.from({ length: count }, (_, index) => [`name${index}`, 0]));

test.each([
  ['600,000 values', Array(599_000).fill(0), Array(600_001).fill(0)],
  ['50,000 objects, lists and names', Array(49_000).fill({}), Array(25_001).fill({ name: 0 })],
  ['500 names in one object', [namesOf(500), namesOf(500)], { ...namesOf(500), inner: {}, last: 0 }],
])('a body may hold %s, and is refused unread past that', async (limit, within, past) => {
  const put = (extra) => patient.call('PUT', '/meals/dinner', { ...meal({ id: 'dinner' }), extra });
  expect(await put(past)).toMatchObject({ status: 413, body: { message: `JSON may hold up to ${limit}` } });
  expect((await patient.call('POST', '/auth/code', { past })).status).toBe(413);
  expect((await put(within)).status).toBe(200);
});

test("a patient's writing counts as one value, whatever marks it holds", async () => {
  const entries = ['"[{:,\\'.repeat(1000), `${'[:'.repeat(1000)}\\`, '['.repeat(30)].map((body) =>
    journalEntry({ body }),
  );
  const writes = entries.map(({ id, ...fields }) => ({ collection: 'journal-entries', id, stamp: 5, fields }));
  const { status, body } = await patient.call('POST', '/sync', { protocol: SYNC_PROTOCOL, writes });
  expect([status, body.refused]).toEqual([200, []]);
  for (const entry of entries) {
    expect((await patient.records.get('journal-entries', entry.id)).body).toBe(entry.body);
  }
});
