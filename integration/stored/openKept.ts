import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startTestServer } from '../../server/test/support/testServer';
import { memoryStorage, testDevice } from '../support/testDevice';
import { KEPT_AT } from './contents';

export const KEPT_VERSIONS = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

export const readKept = (version, name) => JSON.parse(readFileSync(join(import.meta.dirname, version, name), 'utf8'));

/** Today's server and phone, on copies of what that version stored. */
export const openKept = async (version) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'patient-protocol-'));
  cpSync(join(import.meta.dirname, version, 'server'), dataDir, { recursive: true });
  const server = await startTestServer({ beside: { dataDir, databaseUrl: '' } });
  server.setClock(KEPT_AT);
  const storage = memoryStorage(new Map(readKept(version, 'phone.json')));
  const phone = testDevice({ serverUrl: server.url, clock: server.services.now, storage });
  onTestFinished(async () => {
    await phone.syncLoop.stop();
    await server.stop();
    rmSync(dataDir, { recursive: true });
  });
  return { server, phone, expected: readKept(version, 'expected.json') };
};
