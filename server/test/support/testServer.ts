import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../src/app';
import { RecordStore } from '../../src/records/recordStore';
import { openServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { openTestDatabase } from './testDatabase';

/** The real server on a free port, with a throwaway database, captured mail and a clock that tests can set. */
export const startTestServer = async ({ environment = {}, webRoot = undefined, onDisk = false } = {}) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'patient-protocol-'));
  const mails = [];
  const logLines = [];
  let clockShift = 0;
  const database = await openTestDatabase(onDisk ? dataDir : undefined);
  const services = await openServices(readSettings({ DATA_DIR: dataDir, ...environment }), {
    db: database.db,
    mailer: async (mail) => void mails.push(mail),
    now: () => Date.now() + clockShift,
  });
  const app = await buildApp(services, { webRoot, log: { write: (line) => logLines.push(line) } });
  const url = await app.listen({ host: '127.0.0.1', port: Number(environment.PORT ?? 0) });

  const call = async (method, path, body, token) => {
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson && text ? JSON.parse(text) : text };
  };
  const codeFor = (email) => mails.findLast(({ to }) => to === email.toLowerCase()).subject.match(/\d{6}/)[0];

  return {
    url,
    app,
    services,
    dataDir,
    mails,
    logLines,
    call,
    codeFor,
    /** The clock runs on from the time given. */
    setClock: (time) => void (clockShift = new Date(time).getTime() - Date.now()),
    advanceClock: (ms) => void (clockShift += ms),
    signIn: async (email = `${randomUUID()}@example.com`, timezone = 'America/New_York') => {
      await call('POST', '/auth/code', { email });
      const { body: grant } = await call('POST', '/auth/verify', { email, code: codeFor(email), timezone });
      return {
        ...grant,
        grant,
        email,
        records: new RecordStore(services, grant.user.id),
        call: (method, path, body) => call(method, path, body, grant.token),
      };
    },
    stop: async () => {
      app.server.closeAllConnections();
      await app.close();
      await database.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
};
