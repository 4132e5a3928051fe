import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { startTestServer } from '../../server/test/support/testServer';
import { downloadFile, jpegOf, listAll } from '../support/serverState';
import { memoryStorage, testDevice } from '../support/testDevice';
import { KEPT_AT, phoneContents } from './contents';

const versions = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

const openKept = async (kept) => {
  const read = (name) => JSON.parse(readFileSync(join(import.meta.dirname, kept, name), 'utf8'));
  const dataDir = mkdtempSync(join(tmpdir(), 'patient-protocol-'));
  cpSync(join(import.meta.dirname, kept, 'server'), dataDir, { recursive: true });
  const server = await startTestServer({ beside: { dataDir, databaseUrl: '' } });
  server.setClock(KEPT_AT);
  const storage = memoryStorage(new Map(read('phone.json')));
  const phone = testDevice({ serverUrl: server.url, clock: server.services.now, storage });
  onTestFinished(async () => {
    await phone.syncLoop.stop();
    await server.stop();
    rmSync(dataDir, { recursive: true });
  });
  return { server, phone, expected: read('expected.json') };
};

test('this version has a sample of what it stores', () => {
  expect(versions).toContain(version);
});

test.each(versions)("a server's data from %s opens whole, with its files and sessions", async (kept) => {
  const { server, expected } = await openKept(kept);
  const get = async (path) => (await server.call('GET', path, undefined, expected.grant.token)).body;
  expect(await get('/me')).toEqual(expected.grant.user);
  for (const [collection, records] of Object.entries(expected.server)) {
    expect(records).not.toEqual([]);
    expect(await listAll(get, collection)).toEqual(records);
  }
  expect(await downloadFile(server, expected.grant, expected.server.attachments[0].fileId)).toEqual(jpegOf(100));
  expect(String(await downloadFile(server, expected.grant, expected.server.reports[0].filePath))).toMatch(/^%PDF/);
});

test.each(versions)("a phone's data from %s opens whole, and its unsent tick is sent", async (kept) => {
  const { server, phone, expected } = await openKept(kept);
  await phone.session.open();
  expect(await phoneContents(phone)).toEqual(expected.phone);

  await phone.session.signIn(expected.grant);
  expect(await phone.syncLoop.syncNow()).toBe(true);
  const sent = await server.call('GET', `/completions/${expected.unsent.id}`, undefined, expected.grant.token);
  expect(sent.body).toMatchObject(expected.unsent);
  expect(await phoneContents(phone)).toEqual(expected.phone);
});
