import { connect } from 'node:net';
import { expect, test, vi } from 'vitest';
import { problemsOnly } from '../src/http/logging';
import { journalEntry, meal } from './support/records';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

const MARK = 'zqmark';

/** The lines that `work` adds, once there are as many as expected. */
const linesOf = async (count, work) => {
  await server.call('GET', '/config');
  await expect.poll(() => server.logLines.at(-1)).toContain('/config');
  server.logLines.length = 0;
  await work();
  await expect.poll(() => server.logLines.length).toBe(count);
  expect(server.logLines.join('')).not.toMatch(new RegExp(`${MARK}|127\\.0\\.0\\.1|@example`, 'i'));
  return server.logLines.map((line) => JSON.parse(line));
};

const sendRaw = (text, { hangUp = false } = {}) =>
  new Promise((resolve) => {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('close', resolve);
    socket.resume().write(text, () => hangUp && socket.end());
  });

test('a request gives one line with its route pattern, status and time, and nothing else', async () => {
  const patient = await server.signIn();
  const lines = await linesOf(1, () => patient.call('PUT', `/meals/${MARK}?q=${MARK}`, meal({ id: MARK })));
  const timing = { time: expect.stringMatching(/^20.+Z$/), ms: expect.any(Number) };
  expect(lines).toEqual([{ level: 'info', method: 'PUT', route: '/meals/:id', status: 200, ...timing }]);
});

test('sign-in, signed addresses, uploads and consents leave no secret in the log', async () => {
  const lines = await linesOf(7, async () => {
    const { call, token } = await server.signIn(`${MARK}@example.com`);
    await call('PUT', `/journal-entries/${MARK}`, journalEntry({ id: MARK, kind: 'video', title: MARK }));
    const headers = { authorization: `Bearer ${token}`, 'tus-resumable': '1.0.0', 'upload-length': '9' };
    const begun = await fetch(`${server.url}/media/video`, {
      method: 'POST',
      headers: { ...headers, 'upload-metadata': `entryId ${btoa(MARK)}` },
    });
    await fetch(server.url + begun.headers.get('location'), { method: 'HEAD', headers });
    await call('GET', `/media/signed/${MARK}/${MARK}?expires=1&signature=${MARK}`);
    await call('GET', `/devices/oura/callback?state=web.${MARK}&code=${MARK}`);
  });
  expect(lines.map(({ method, route, status }) => `${method} ${route} ${status}`)).toEqual([
    expect.stringMatching(/^POST \/auth\/code 20/),
    'POST /auth/verify 200',
    'PUT /journal-entries/:id 200',
    'POST /media/video 201',
    'HEAD /media/video/:id 200',
    'GET /media/signed/:owner/:fileId 400',
    'GET /devices/:provider/callback 200',
  ]);
  expect(new Set(lines.flatMap(Object.keys)).size).toBe(6);
});

test.each([
  ['an unknown address', `/${MARK}`, 404],
  ['a malformed address', `/meals/${MARK}%E0%A4%A`, 400],
  ['an overlong address', `/meals/${MARK.repeat(200)}`, 414],
])('%s is logged without being quoted', async (_name, path, status) => {
  expect(await linesOf(1, () => server.call('GET', path))).toMatchObject([{ route: null, status }]);
});

test('bytes that are not HTTP are logged by their code alone', async () => {
  const lines = await linesOf(1, () => sendRaw(`GET /${MARK} HTTP/1.1\r\n${MARK}\r\n\r\n`));
  expect(lines).toMatchObject([{ level: 'warn', code: 'HPE_INVALID_HEADER_TOKEN' }]);
});

test('a caller that leaves half-way is no server error', async () => {
  const head = 'POST /auth/code HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n';
  const lines = await linesOf(2, () => sendRaw(`${head}{"email":"${MARK}`, { hangUp: true }));
  expect(lines.map(({ level }) => level).sort()).toEqual(['info', 'warn']);
});

test('a failure is logged by kind and place, though its message poses as a frame', async () => {
  const patient = await server.signIn();
  const failure = Object.assign(new TypeError(`Row ${MARK}\n    at ${MARK} (x.js:1:1)`), { code: 'E1', detail: MARK });
  const lines = await linesOf(2, async () => {
    const spy = vi.spyOn(server.services.db, 'selectFrom').mockImplementation(() => {
      throw failure;
    });
    const reply = await patient.call('GET', '/me').finally(() => spy.mockRestore());
    expect(JSON.stringify(reply.body)).not.toContain(MARK);
  });
  expect(lines).toMatchObject([{ level: 'error', route: '/me', kind: 'TypeError', code: 'E1' }, { status: 500 }]);
  expect(lines[0].frames[0]).toContain('logging.test.ts');
});

test('what Fastify or a plugin logs passes the same allow-list', async () => {
  const { log } = server.app;
  const lines = await linesOf(4, () => {
    log.error(new Error(MARK));
    log.error({ err: new Error(MARK), req: { url: MARK }, email: MARK, cause: { body: MARK } }, MARK);
    log.warn(`Reply was already sent in the "/meals/${MARK}" route`);
    log.warn({ provider: 'oura' }, 'Device sync failed');
  });
  expect(lines[3]).toMatchObject({ level: 'warn', provider: 'oura', message: 'Device sync failed' });
});

test('a terminal can be spared the request lines', async () => {
  await linesOf(2, () => server.call('GET', '/health').then(() => server.app.log.warn('Disk is full')));
  const kept = [];
  server.logLines.forEach(problemsOnly({ write: (line) => kept.push(line) }).write);
  expect(kept).toEqual([expect.stringContaining('Disk is full')]);
});
