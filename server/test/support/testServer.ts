import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../src/app';
import { RecordStore } from '../../src/records/recordStore';
import { openServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { callerOf } from './callerOf';
import { connectTo, newTestDatabase } from './testDatabase';

/**
 * The real server on a free port, with a throwaway database, captured mail and a clock that tests can set.
 * `beside` makes it a second instance on the data of another, which must be `onDisk`. Stop the second one first.
 */
export const startTestServer = async ({
  environment = {},
  webRoot = undefined,
  onDisk = false,
  beside = undefined,
} = {}) => {
  const dataDir = beside?.dataDir ?? mkdtempSync(join(tmpdir(), 'patient-protocol-'));
  const mails = [];
  const logLines = [];
  let clockShift = 0;
  const database = beside ? { url: beside.databaseUrl } : await newTestDatabase();
  const services = await openServices(readSettings({ DATA_DIR: dataDir, DATABASE_URL: database.url, ...environment }), {
    db: await connectTo(database.url, onDisk || beside ? dataDir : undefined),
    mailer: async (mail) => void mails.push(mail),
    now: () => Date.now() + clockShift,
  });
  const app = await buildApp(services, { webRoot, log: { write: (line) => logLines.push(line) } });
  const url = await app.listen({ host: '127.0.0.1', port: Number(environment.PORT ?? 0) });

  const call = callerOf(url);
  const codeFor = (email) => mails.findLast(({ to }) => to === email.toLowerCase()).subject.match(/\d{6}/)[0];

  return {
    url,
    app,
    services,
    dataDir,
    databaseUrl: database.url,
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
      await services.db.destroy();
      if (!beside) {
        await database.drop();
        rmSync(dataDir, { recursive: true, force: true });
      }
    },
  };
};
