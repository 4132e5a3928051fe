import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createStaffKey, revokeStaffKey } from '../src/clinic/staffKeys';
import { FileStore } from '../src/media/fileStore';
import { addSampleData, SAMPLE_EMAIL } from '../src/sample';
import { startTestServer } from './support/testServer';

let server;
let key;
beforeAll(async () => {
  server = await startTestServer();
  key = await createStaffKey(server.services, 'desk');
});
afterAll(() => server.stop());

const staff = (method, path, body) => server.call(method, `/clinic${path}`, body, key);
const upload = async (query, body) => {
  const headers = { authorization: `Bearer ${key}` };
  return (await (await fetch(`${server.url}/clinic/media${query}`, { method: 'POST', headers, body })).json()).fileId;
};
const uploadPdf = (patient) => upload(`?patientId=${patient.user.id}`, '%PDF-1.4\n%%EOF\n');
const report = { type: 'treatment', title: 'First', publishedAt: '2025-01-01T00:00:00Z', isCurrent: true };

test('a new current report makes the one before it a past report', async () => {
  const patient = await server.signIn();
  for (const id of ['first', 'second']) {
    await staff('PUT', `/patients/${patient.user.id}/reports/${id}`, { ...report, filePath: await uploadPdf(patient) });
  }
  expect((await patient.call('GET', '/reports')).body.items).toMatchObject([
    { id: 'first', isCurrent: false },
    { id: 'second', isCurrent: true },
  ]);
});

test("a patient's token and a revoked key are refused", async () => {
  const patient = await server.signIn();
  expect((await patient.call('POST', '/clinic/patients', { email: 'a@example.com' })).status).toBe(401);
  expect((await patient.call('POST', '/clinic/media', {})).status).toBe(401);
  expect((await patient.call('PUT', '/reports/r', { ...report, filePath: 'x' })).status).toBe(403);
  const old = await createStaffKey(server.services, 'old');
  expect((await server.call('GET', '/clinic/content', undefined, old)).status).toBe(200);
  await revokeStaffKey(server.services, 'old');
  expect((await server.call('GET', '/clinic/content', undefined, old)).status).toBe(401);
});

test("the clinic cannot see a patient's own records", async () => {
  const patient = await server.signIn();
  const task = { kind: 'routine', title: 'Private', repeatDays: [1] };
  expect((await patient.call('PUT', '/tasks/mine:2099-01-01', task)).status).toBe(200);
  const base = `/patients/${patient.user.id}`;
  const path = `${base}/tasks/mine:2099-01-01`;
  expect((await staff('GET', `${base}/tasks`)).body.items).toEqual([]);
  expect((await staff('GET', path)).status).toBe(404);
  expect((await staff('DELETE', path)).status).toBe(404);
  expect((await staff('PUT', path, { ...task, updatedAt: '2001-01-01T00:00:00Z' })).status).toBe(403);
  expect((await staff('PUT', path, { ...task, source: 'custom' })).status).toBe(403);
  expect((await staff('GET', `${base}/journal-entries`)).status).toBe(404);
});

test("a report's file is its patient's alone, and goes with the report", async () => {
  const [patient, other] = [await server.signIn(), await server.signIn()];
  const path = `/patients/${patient.user.id}/reports/r`;
  const [first, second] = [await uploadPdf(patient), await uploadPdf(patient)];
  expect((await staff('PUT', path, { ...report, filePath: await uploadPdf(other) })).status).toBe(400);
  expect((await staff('PUT', path, { ...report, filePath: first })).status).toBe(200);
  expect((await patient.call('GET', `/media/files/${first}/url`)).status).toBe(200);
  expect((await other.call('GET', `/media/files/${first}/url`)).status).toBe(404);
  expect((await other.call('GET', '/reports/r')).status).toBe(404);

  const files = new FileStore(server.services.settings, patient.user.id);
  await staff('PUT', path, { ...report, filePath: second });
  expect([await files.has(first), await files.has(second)]).toEqual([false, true]);
  await staff('DELETE', path);
  expect(await files.has(second)).toBe(false);
  const log = await server.services.db
    .selectFrom('staff_changes')
    .selectAll()
    .where('subject', '=', 'reports/r')
    .execute();
  expect(log.map(({ key_name, action }) => `${key_name} ${action}`).sort()).toEqual([
    'desk delete',
    'desk put',
    'desk put',
  ]);
});

test('a published recording reaches patients', async () => {
  const audioUrl = await upload(
    '',
    readFileSync(new URL('../src/sample/sample-media/sample-town-hall.mp3', import.meta.url)),
  );
  await staff('PUT', '/content/talk', {
    category: 'townhall',
    title: 'Talk',
    publishedAt: report.publishedAt,
    audioUrl,
  });
  const patient = await server.signIn();
  expect((await patient.call('GET', '/content/talk')).body.audioUrl).toMatch(/\.mp3$/);
  await staff('DELETE', '/content/talk');
  expect((await patient.call('GET', `/media/files/${audioUrl}/url`)).status).toBe(404);
});

test("a patient added without a zone takes the phone's at the first sign-in only", async () => {
  const { id } = (await staff('POST', '/patients', { email: 'Zone@example.com' })).body;
  expect((await server.signIn('zone@example.com', 'Europe/Paris')).user).toMatchObject({
    id,
    timezone: 'Europe/Paris',
  });
  server.advanceClock(60_000);
  expect((await server.signIn('zone@example.com', 'Asia/Tokyo')).user.timezone).toBe('Europe/Paris');
});

test('the sample is added once', async () => {
  await addSampleData(server.services, 'UTC');
  await addSampleData(server.services, 'UTC');
  const { records } = await server.signIn(SAMPLE_EMAIL);
  expect((await records.all('reports')).map(({ isCurrent }) => isCurrent).sort()).toEqual([false, false, true]);
  expect(await records.all('assessments')).toHaveLength(9);
  expect(new Set((await records.all('content')).map(({ category }) => category)).size).toBe(4);
}, 120_000);
