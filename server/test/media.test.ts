import { appendFileSync, existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { DAY_MS, HOUR_MS } from '@protocol/core/calendar';
import { LIMITS } from '@protocol/core/records';
import { expect, onTestFinished, test } from 'vitest';
import { sweepMedia } from '../src/media/cleanUp';
import { FileStore } from '../src/media/fileStore';
import { LIBRARY } from '../src/records/feeds';
import { saving } from '../src/records/recordStore';
import { journalEntry, meal } from './support/records';
import { serverForFile } from './support/serverForFile';
import { startTestServer } from './support/testServer';

const server = serverForFile({ onDisk: true });

const VIDEO = readFileSync(new URL('../../e2e/fixtures/60-seconds.webm', import.meta.url));
const JPEG = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.alloc(500, 7)]);

const filesUnder = (folder) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());
const filesOf = ({ user }) => filesUnder(join(server.dataDir, 'media', user.id));

const send = ({ token, url = server.url }, method, path, headers = {}, body = undefined) =>
  fetch(url + path, {
    method,
    body,
    duplex: 'half',
    headers: { authorization: `Bearer ${token}`, 'tus-resumable': '1.0.0', ...headers },
  });
const begin = (patient, id, length = VIDEO.length) =>
  send(patient, 'POST', '/media/video', { 'upload-length': String(length), 'upload-metadata': `entryId ${btoa(id)}` });
const patch = (patient, path, offset, body) =>
  send(
    patient,
    'PATCH',
    path,
    { 'upload-offset': String(offset), 'content-type': 'application/offset+octet-stream' },
    body,
  );
const putPhoto = (patient, id, body) =>
  send(patient, 'PUT', `/media/meals/${id}/photo`, { 'content-type': 'image/jpeg' }, body);

const halfUploaded = async () => {
  const patient = await server.signIn();
  const entry = journalEntry({ kind: 'video', durationSec: 60, title: `Caption of ${patient.email}` });
  await patient.call('PUT', `/journal-entries/${entry.id}`, entry);
  const path = (await begin(patient, entry.id)).headers.get('location');
  expect((await patch(patient, path, 0, VIDEO.subarray(0, 500))).status).toBe(204);
  return { patient, id: entry.id, path };
};

const uploaded = async () => {
  const { patient, id, path } = await halfUploaded();
  expect((await send(patient, 'HEAD', path)).headers.get('upload-offset')).toBe('500');
  expect((await patch(patient, path, 500, VIDEO.subarray(500))).status).toBe(204);
  const { fileId } = await patient.records.get('attachments', `journal-entries:${id}`);
  return { patient, id, fileId, url: server.url + (await patient.call('GET', `/media/files/${fileId}/url`)).body.url };
};

test('a resumed video is served whole and by range, and leaves with its entry', async () => {
  const { patient, id, url } = await uploaded();
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(VIDEO);
  const part = await fetch(url, { headers: { range: 'bytes=10-19' } });
  expect([part.status, part.headers.get('content-type')]).toEqual([206, 'video/webm']);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(VIDEO.subarray(10, 20));

  await patient.call('DELETE', `/journal-entries/${id}`);
  expect(filesOf(patient)).toEqual([]);
  expect((await fetch(url)).status).toBe(404);
  expect((await begin(patient, id)).status).toBe(404);
});

test('only the owner reaches an upload, by any method', async () => {
  const { patient, id, path } = await halfUploaded();
  const other = await server.signIn();
  for (const method of ['HEAD', 'GET', 'DELETE']) {
    expect((await send(other, method, path)).status).toBe(404);
  }
  expect((await patch(other, path, 500, VIDEO.subarray(500))).status).toBe(404);
  expect((await begin(other, id)).status).toBe(404);
  expect((await send({ token: 'none' }, 'HEAD', path)).status).toBe(401);
  expect((await send(patient, 'HEAD', path)).headers.get('upload-offset')).toBe('500');
});

test('a signed address is for the owner, cannot be altered and runs out', async () => {
  const { fileId, url, patient } = await uploaded();
  const other = await server.signIn();
  expect((await other.call('GET', `/media/files/${fileId}/url`)).status).toBe(404);
  expect((await fetch(url.replace('expires=', 'expires=1'))).status).toBe(403);
  expect((await fetch(url.replace(patient.user.id, other.user.id))).status).toBe(403);
  server.advanceClock(HOUR_MS / 2);
  expect((await fetch(url)).status).toBe(403);
});

test("any patient may read the library's files", async () => {
  const { fileId } = await new FileStore(server.services.settings, LIBRARY).save('recording', Readable.from([VIDEO]));
  const { body } = await (await server.signIn()).call('GET', `/media/files/${fileId}/url`);
  expect((await fetch(server.url + body.url)).status).toBe(200);
});

test('a video that is too large or is no video is refused', async () => {
  const { patient, id } = await halfUploaded();
  expect((await begin(patient, id, LIMITS.videoBytes + 1)).status).toBe(413);
  const path = (await begin(patient, id, JPEG.length)).headers.get('location');
  expect((await patch(patient, path, 0, JPEG)).status).toBe(415);
  expect(filesOf(patient)).toEqual([]);
});

test('deleting an entry mid-upload removes what had arrived', async () => {
  const { patient, id, path } = await halfUploaded();
  await patient.call('DELETE', `/journal-entries/${id}`);
  expect((await patch(patient, path, 500, VIDEO.subarray(500))).status).toBe(404);
  expect(filesOf(patient)).toEqual([]);
});

test("a meal's photo is checked, replaced and removed", async () => {
  const patient = await server.signIn();
  const lunch = meal();
  expect((await putPhoto(patient, lunch.id, JPEG)).status).toBe(404);
  await patient.call('PUT', `/meals/${lunch.id}`, lunch);
  expect((await putPhoto(patient, lunch.id, '<html>')).status).toBe(415);
  expect((await putPhoto(patient, lunch.id, Buffer.concat([JPEG, Buffer.alloc(LIMITS.photoBytes)]))).status).toBe(413);
  await putPhoto(patient, lunch.id, JPEG);
  await putPhoto(patient, lunch.id, JPEG);
  expect(filesOf(patient)).toHaveLength(1);
  await patient.call('DELETE', `/media/meals/${lunch.id}/photo`);
  expect(filesOf(patient)).toEqual([]);
});

test('account deletion leaves nothing of the patient in any file', async () => {
  const { patient, id } = await uploaded();
  mkdirSync(join(server.dataDir, 'mail'), { recursive: true });
  writeFileSync(join(server.dataDir, 'mail', '1.eml'), `From: a@example.com\nTo: ${patient.email}\n\nA code`);
  const holders = () =>
    filesUnder(server.dataDir).filter((path) =>
      [patient.email, patient.user.id, id].some((trace) => path.includes(trace) || readFileSync(path).includes(trace)),
    );
  expect(holders().length).toBeGreaterThanOrEqual(2);
  expect((await patient.call('DELETE', '/me')).status).toBe(204);
  expect(holders()).toEqual([]);
  expect(await server.services.db.selectFrom('deleted_accounts').selectAll().execute()).toHaveLength(1);
});

test('the sweep removes abandoned uploads and what a crash left, and nothing else', async () => {
  const [abandoned, crashed, kept] = [await halfUploaded(), await uploaded(), await uploaded()];
  await server.services.db.updateTable('records').set({ data: null, day: null }).where('id', '=', crashed.id).execute();
  await sweepMedia(server.services);
  expect(filesOf(crashed.patient)).toEqual([]);
  expect(filesOf(abandoned.patient)).not.toEqual([]);
  server.advanceClock(8 * DAY_MS);
  await sweepMedia(server.services);
  expect(filesOf(abandoned.patient)).toEqual([]);
  expect(filesOf(kept.patient)).toHaveLength(1);
});

const partOf = (patient, path) => join(server.dataDir, 'media', patient.user.id, 'incoming', basename(path));
const storedVideo = async (patient) => {
  const [{ fileId }] = await patient.records.all('attachments');
  return readFileSync(join(server.dataDir, 'media', patient.user.id, fileId));
};

test('a second instance takes an upload over from a connection that has gone quiet', async () => {
  const { patient, path } = await halfUploaded();
  const second = await startTestServer({ beside: server });
  onTestFinished(second.stop);
  second.setClock(server.services.now());
  const quiet = new PassThrough();
  quiet.write(VIDEO.subarray(500, 900));
  const stalled = patch(patient, path, 500, quiet).then(
    () => 'answered',
    () => 'cut off',
  );
  await expect.poll(() => statSync(partOf(patient, path)).size, { timeout: 20_000 }).toBe(900);

  const there = { ...patient, url: second.url };
  expect((await send(there, 'HEAD', path)).headers.get('upload-offset')).toBe('900');
  expect((await patch(there, path, 900, VIDEO.subarray(900))).status).toBe(204);
  quiet.end(Buffer.alloc(1000));
  expect(await stalled).toBe('cut off');
  expect(await storedVideo(patient)).toEqual(VIDEO);
  expect(server.logLines.filter((line) => line.includes('"error"'))).toEqual([]);
});

test('of the same last chunk sent to two instances at once, one is taken', async () => {
  const { patient, path } = await halfUploaded();
  const second = await startTestServer({ beside: server });
  onTestFinished(second.stop);
  second.setClock(server.services.now());
  const replies = await Promise.all(
    [server, second].map(({ url }) => patch({ ...patient, url }, path, 500, VIDEO.subarray(500))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 404]);
  expect(await storedVideo(patient)).toEqual(VIDEO);
});

test('a video that was whole when its server died is attached before the phone is told so', async () => {
  const { patient, path } = await halfUploaded();
  appendFileSync(partOf(patient, path), VIDEO.subarray(500));
  const { db, now } = server.services;
  const lock = { user_id: patient.user.id, name: `upload/${basename(path)}`, holder: 'dead', is_wanted: 0 };
  await db
    .insertInto('leases')
    .values({ ...lock, held_until: now() + 200 })
    .execute();
  expect((await send(patient, 'HEAD', path)).headers.get('upload-offset')).toBe(String(VIDEO.length));
  expect(await storedVideo(patient)).toEqual(VIDEO);
});

test('the quota counts stored files and unfinished uploads, and a delete makes room', async () => {
  const { patient, id } = await halfUploaded();
  const [old, next, lunch] = [journalEntry({ kind: 'video' }), journalEntry({ kind: 'video' }), meal()];
  const bytes = LIMITS.mediaBytesPerPatient - VIDEO.length;
  await patient.records.writeAll('server', [
    ...[old, next].map((entry) => saving('journal-entries', entry)),
    saving('meals', lunch),
    saving('attachments', { id: `journal-entries:${old.id}`, fileId: 'video-old', contentType: 'video/mp4', bytes }),
  ]);
  for (const refused of [await begin(patient, next.id, 1), await putPhoto(patient, lunch.id, JPEG)]) {
    expect([refused.status, await refused.text()]).toEqual([413, expect.stringContaining('used its 50 GB')]);
  }
  expect((await begin(patient, id)).status).toBe(201);
  await patient.call('DELETE', `/journal-entries/${old.id}`);
  expect((await begin(patient, next.id)).status).toBe(201);
});

test("the sweep removes a clinic's upload that no record has named for a week", async () => {
  const { user, records } = await server.signIn();
  const [files, library] = [user.id, LIBRARY].map((owner) => new FileStore(server.services.settings, owner));
  const savePdf = async () => (await files.save('pdf', Readable.from([Buffer.from('%PDF-1.4\n%%EOF\n')]))).fileId;
  const [named, unnamed] = [await savePdf(), await savePdf()];
  const { fileId: recording } = await library.save('recording', Readable.from([VIDEO]));
  const report = { id: 'r', type: 'treatment', title: 'R', publishedAt: '2026-01-05T12:00:00Z', isCurrent: true };
  await records.writeAll('clinic', [saving('reports', { ...report, filePath: named })]);
  const kept = () => Promise.all([files.has(named), files.has(unnamed), library.has(recording)]);

  server.setClock(Date.now() + 6 * DAY_MS);
  await sweepMedia(server.services);
  expect(await kept()).toEqual([true, true, true]);
  server.advanceClock(2 * DAY_MS);
  await sweepMedia(server.services);
  expect(await kept()).toEqual([true, false, false]);
});
