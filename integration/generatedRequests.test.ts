import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { SYNC_PROTOCOL } from '@protocol/core/sync';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { Random } from '../server/src/sample/random';
import { journalEntry, meal } from '../server/test/support/records';
import { startStandIns } from '../server/test/support/wearables';
import { newInstallation } from './support/builtServer';
import { requestsFor } from './support/hostileRequests';

const HEAP_MB = 256;
// The app's own limit. It catches a request that hangs, and is no measure of speed.
const DEADLINE_MS = 10_000;
const VALUES_PER_PLACE = Number(process.env.VALUES_PER_PLACE ?? 4);

const VIDEO = readFileSync(new URL('../e2e/fixtures/60-seconds.webm', import.meta.url));
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.alloc(100)]);
const PDF = '%PDF-1.4\n%%EOF\n';
const TUS = { 'tus-resumable': '1.0.0' };
const BEGIN = { ...TUS, 'upload-length': VIDEO.length, 'upload-metadata': `entryId ${btoa('video')}` };

/** Through node:http, since fetch would repair or refuse most of these. Gives the status, or why there is none. */
const send = (port, token, { method, path, headers, body }) =>
  new Promise((resolve) => {
    const all = { authorization: token && `Bearer ${token}`, 'content-length': Buffer.byteLength(body ?? '') };
    const sent = Object.entries({ ...all, ...headers }).filter(([, value]) => value !== undefined);
    const options = { host: '127.0.0.1', port, method, path, headers: Object.fromEntries(sent), agent: false };
    request({ ...options, signal: AbortSignal.timeout(DEADLINE_MS) }, (reply) => {
      resolve({ status: reply.statusCode, location: reply.headers.location });
      reply.on('error', () => undefined).resume();
    })
      .on('error', ({ code }) => resolve({ status: code }))
      .end(body);
  });

/** What a sound request needs beyond its schema, so that its spoilt copies get past the first check. */
const knownFor = async (name, { port, patient, fileId }) => {
  const dated = name.includes('/tasks/') ? 'walk:2099-01-05' : 'walk:2026-01-05';
  const common = { patientId: patient.user.id, cursor: '~', timezone: 'UTC', email: 'sample@example.com', fileId };
  const record = { phone: '555 0100', filePath: fileId, mediaUrl: null, audioUrl: null, qualifier: null };
  const particular = {
    '/(tasks|completions)/': { id: dated, taskId: 'walk', from: dated.slice(5), dose: null, deleted: false },
    'PUT /tasks': { source: 'custom', id: 'own:2099-01-05', taskId: 'own' },
    '/tasks/': { schedule: null, until: null },
    '/sensor-days/': { id: 'sample:2026-01-05', gaps: [] },
    '/imports/': { id: 'sample.0', gaps: [] },
    '/readings/': { unit: 'mmol/L' },
    '/targets/': { id: 'current' },
    '/media/meals/': { id: 'lunch', file: JPEG },
    'POST /clinic/media': { file: PDF },
    'POST /media/video': { headers: BEGIN },
    'POST /sync': { protocol: SYNC_PROTOCOL, cursor: null },
  };
  const known = Object.entries(particular).filter(([pattern]) => new RegExp(pattern).test(name));
  if (name.includes('/media/video/')) {
    const { location } = await send(port, patient.token, { method: 'POST', path: '/media/video', headers: BEGIN });
    const headers = { ...TUS, 'upload-offset': 0, 'content-type': 'application/offset+octet-stream' };
    return { id: location.split('/').at(-1), headers, file: name.startsWith('PATCH') ? VIDEO.subarray(0, 9) : '' };
  }
  return Object.assign({ ...common, ...record }, ...known.map(([, values]) => values));
};

test('malformed and oversized requests to every route get no 5xx', { timeout: 900_000 }, async () => {
  const standIns = await startStandIns();
  onTestFinished(standIns.stop);
  const settings = { ...standIns.environment, NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` };
  const installation = await newInstallation(undefined, () => settings);
  onTestFinished(installation.remove);
  const { server } = installation;
  const { port } = server;
  await server.start();
  const staffKey = await installation.command(['staff-key', 'create', 'test']);
  const [patient, ...leaving] = [await server.signIn('a@example.com'), await server.signIn('b@example.com')];
  leaving.push(await server.signIn('c@example.com'));
  await patient.call('PUT', '/meals/lunch', meal({ id: 'lunch' }));
  await patient.call('PUT', '/journal-entries/video', journalEntry({ id: 'video', kind: 'video' }));
  const upload = { method: 'POST', body: PDF, headers: { authorization: `Bearer ${staffKey}` } };
  const { fileId } = await (await fetch(`${server.url}/clinic/media?patientId=${patient.user.id}`, upload)).json();

  const { seed } = fc.readConfigureGlobal();
  const random = new Random(String(seed));
  const routes = Object.entries((await server.call('GET', '/openapi.json')).body.paths)
    .flatMap(([path, item]) => Object.entries(item).map(([verb, operation]) => ({ verb, path, operation })))
    .map((route) => ({ ...route, method: route.verb.toUpperCase() }))
    .sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));
  const faults = [];
  const unreached = [];
  let count = 0;

  for (const route of routes) {
    const name = `${route.method} ${route.path}`;
    const known = await knownFor(name, { port, patient, fileId });
    const { token } = ['DELETE /me', 'POST /auth/sign-out'].includes(name) ? leaving.pop() : patient;
    const [entitled, other] = route.path.startsWith('/clinic') ? [staffKey, token] : [token, staffKey];
    for (const caller of [entitled, other, undefined]) {
      const requests = [...requestsFor(route, known, random, caller === entitled ? VALUES_PER_PLACE : 2)];
      for (const each of caller === entitled ? requests : [requests[0], random.pick(requests), requests.at(-1)]) {
        const { status } = await send(port, caller, each);
        count += 1;
        // A refusal can close the connection while a long request is still being written.
        const isCutOff = ['EPIPE', 'ECONNRESET'].includes(status) && (each.body?.length > 16_000 || each.headers.big);
        if (!(status < 500 || isCutOff)) {
          faults.push(`${status} ${name} ${JSON.stringify({ ...each, body: String(each.body).slice(0, 300) })}`);
        }
        if (each === requests[0] && caller === entitled && route.method === 'PUT' && status !== 200) {
          unreached.push(`${status} ${name} ${each.body}`);
        }
        expect(server.isRunning(), `The server died at ${name} with seed ${seed}`).toBe(true);
      }
    }
  }
  console.log(`${count} requests to ${routes.length} routes, seed ${seed}`);
  expect(faults.map((fault) => fault.slice(0, 600))).toEqual([]);
  expect(unreached).toEqual([]);
  expect((await patient.call('GET', '/me')).status).toBe(200);
});
