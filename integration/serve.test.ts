import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { endAccount } from '../server/src/auth/eraseAccount';
import { openServices } from '../server/src/services';
import { readSettings } from '../server/src/settings';
import { reading } from '../server/test/support/records';
import { isOnPostgres, runSql } from '../server/test/support/testDatabase';
import { newInstallation } from './support/builtServer';
import { until } from './support/until';

let clinic;
beforeAll(async () => {
  clinic = await newInstallation();
  await clinic.server.start();
});
afterAll(() => clinic.remove());

/** Sends these bytes and leaves the connection open. */
const opened = async ({ port }, text) => {
  const socket = connect(port, '127.0.0.1').on('error', () => {});
  await once(socket, 'connect');
  socket.write(text);
  return Object.assign(socket, { heard: '' }).on('data', (bytes) => (socket.heard += bytes));
};

test('--version prints the version of the package', async () => {
  const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
  expect(await clinic.command(['--version'])).toBe(version);
});

test('the visit summary finds the font of each script beside the built program', async () => {
  const patient = await clinic.server.signIn('fonts@example.com');
  expect((await patient.call('PUT', '/me', { displayName: '陳美玲 सीता देवी فاطمة الزهراء שרה כהן 🙂' })).status).toBe(
    200,
  );
  const reply = await fetch(`${clinic.server.url}/summary.pdf?from=2024-01-01&to=2024-01-02`, {
    headers: { authorization: `Bearer ${patient.token}` },
  });
  const pdf = Buffer.from(await reply.arrayBuffer());
  for (const font of ['NotoSansSC', 'NotoSansDevanagari', 'NotoSansArabic', 'NotoSansHebrew', 'NotoEmoji'])
    expect(pdf.includes(font), font).toBe(true);
});

test('a port in use is named', async () => {
  const { port } = clinic.server;
  await expect(clinic.command(['serve'], { PORT: port })).rejects.toThrow(`Another program is using port ${port}`);
});

test.each(['DATA_DIR', 'LEDGER_DIR'])('a %s that cannot be written is named', async (setting) => {
  const file = join(clinic.folder, 'a-file');
  writeFileSync(file, '');
  const environment = { DATA_DIR: join(clinic.folder, 'new'), DATABASE_URL: '', [setting]: join(file, 'below') };
  await expect(clinic.command(['serve'], environment)).rejects.toThrow(`${setting}: Cannot write to ${file}/below`);
});

test('a start finishes an erasure that the last stop cut short', async () => {
  const { user } = await clinic.server.signIn('leaving@example.com');
  await clinic.server.stop();
  const services = await openServices(readSettings({ DATA_DIR: clinic.dataDir, DATABASE_URL: clinic.databaseUrl }));
  onTestFinished(() => services.db.destroy());
  const rowsLeft = () => services.db.selectFrom('records').select('id').where('owner', '=', user.id).execute();
  await endAccount(services, user.id);
  expect(await rowsLeft()).toHaveLength(1);
  await clinic.server.start();
  await expect.poll(rowsLeft, { timeout: 15_000 }).toEqual([]);
});

test('a stop answers the request in flight, and is not held up by idle or hung connections', async () => {
  const server = await clinic.addInstance();
  await server.start();
  const patient = await server.signIn('pat@example.com');
  const body = JSON.stringify(reading({ id: 'last' }));
  const head = `PUT /readings/last HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${patient.token}\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\nExpect: 100-continue\r\n\r\n`;
  const [inFlight, hung, idle] = await Promise.all(
    [head, head, 'GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n', '', 'GET /hea'].map((text) => opened(server, text)),
  );
  await until('the requests have begun', () => [inFlight, hung, idle].every(({ heard }) => heard));

  const stopped = server.stop();
  await once(idle, 'close');
  inFlight.write(body);
  expect(await stopped).toBe(0);
  await until('the connection is closed', () => inFlight.closed);
  expect(inFlight.heard).toContain('HTTP/1.1 200 OK');
  expect((await clinic.server.call('GET', '/readings/last', undefined, patient.token)).status).toBe(200);
});

describe.runIf(isOnPostgres)('on PostgreSQL', () => {
  test('an instance with a data folder of its own is refused', async () => {
    const stranger = await clinic.addInstance({ DATA_DIR: join(clinic.folder, 'own') });
    await expect(stranger.start()).rejects.toThrow('Every instance and command needs the same DATA_DIR');
  });

  test('so is one that shares the ledger but not the data folder', async () => {
    const environment = { DATA_DIR: join(clinic.folder, 'own'), LEDGER_DIR: join(clinic.dataDir, 'ledger') };
    await expect((await clinic.addInstance(environment)).start()).rejects.toThrow("is not this database's data folder");
  });

  test('a database that hangs fails the health check, and does not hold up a stop', async () => {
    const holding = runSql(clinic.databaseUrl, 'begin; lock feeds; select pg_sleep(100)').catch(() => {});
    await until('/health fails', async () => (await clinic.server.call('GET', '/health')).status === 503);
    expect(await clinic.server.stop()).toBe(0);
    await runSql(
      clinic.databaseUrl,
      "select pg_cancel_backend(pid) from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'",
    );
    await holding;
  });
});
