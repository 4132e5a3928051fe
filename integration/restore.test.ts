import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import SQLite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { DATABASE_FILE } from '../server/src/db/sqlite';
import { hashToken } from '../server/src/secret';
import { addPasskey, newAuthenticator, signInWithPasskey } from '../server/test/support/authenticator';
import { meal, reading } from '../server/test/support/records';
import { isOnPostgres } from '../server/test/support/testDatabase';
import { connect, startStandIns } from '../server/test/support/wearables';
import { newInstallation } from './support/builtServer';
import { downloadFile, jpegOf, putPhoto } from './support/serverState';
import { testDevice } from './support/testDevice';

const serving = async (settingsIn) => {
  const clinic = await newInstallation(undefined, settingsIn);
  onTestFinished(clinic.remove);
  await clinic.server.start();
  return clinic;
};

const phoneOf = async (server, patient) => {
  const phone = testDevice({ serverUrl: server.url });
  onTestFinished(() => phone.syncLoop.stop());
  await phone.session.signIn(patient.grant);
  return phone;
};

const saveAndSync = async (phone, id) => {
  await phone.replica.save('readings', reading({ id }));
  return phone.syncLoop.syncNow();
};

const readingIdsOf = async (phone) => (await phone.api.request('GET', '/readings')).items.map(({ id }) => id);

const statusOfKey = async (server, key) => (await server.call('GET', '/clinic/content', undefined, key)).status;

const restoreAndStart = async (clinic, ...options) => {
  await clinic.server.stop();
  const report = await clinic.restore(...options);
  await clinic.server.start();
  return report;
};

test.each(['kept', 'lost'])('what ended after the backup stays ended, with the old database %s', async (old) => {
  const clinic = await serving();
  const { server } = clinic;
  const [deleted, signedOut] = [await server.signIn('gone@example.com'), await server.signIn('out@example.com')];
  const lunch = meal();
  await deleted.call('PUT', `/meals/${lunch.id}`, lunch);
  const { fileId } = await putPhoto(server, deleted, lunch.id, jpegOf(500));
  const [revokedKey, keptKey] = [
    await clinic.command(['staff-key', 'create', 'left']),
    await clinic.command(['staff-key', 'create', 'stayed']),
  ];
  await clinic.backUp();

  const fleeting = await server.signIn('fleeting@example.com');
  await fleeting.call('DELETE', '/me');
  await deleted.call('DELETE', '/me');
  const cameBack = await server.signIn(deleted.email);
  await signedOut.call('POST', '/auth/sign-out');
  await clinic.command(['staff-key', 'revoke', 'left']);
  await server.stop();
  if (old === 'lost') {
    clinic.loseDatabase();
  }
  const report = await restoreAndStart(clinic);

  expect(report).toMatch(/Deleted accounts: 1\n.*Revoked staff keys: 1\n.*Signed-out sessions: 1/);
  expect((await deleted.call('GET', '/me')).status).toBe(410);
  expect((await fleeting.call('GET', '/me')).status).toBe(410);
  expect((await cameBack.call('GET', '/meals')).body).toMatchObject(
    old === 'kept' ? { items: [] } : { code: 'session-expired' },
  );
  expect(() => readFileSync(join(clinic.dataDir, 'media', deleted.user.id, fileId))).toThrow('ENOENT');
  expect((await signedOut.call('GET', '/me')).status).toBe(401);
  expect((await server.call('POST', '/auth/refresh', { refreshToken: signedOut.refreshToken })).status).toBe(401);
  expect([await statusOfKey(server, revokedKey), await statusOfKey(server, keptKey)]).toEqual([401, 200]);
});

test('a removed passkey stays removed, and without the ledger so does every other', async () => {
  const PUBLIC_URL = 'http://localhost';
  const clinic = await serving(() => ({ PUBLIC_URL }));
  const patient = await clinic.server.signIn('pat@example.com');
  const authenticators = [newAuthenticator(PUBLIC_URL), newAuthenticator(PUBLIC_URL)];
  const { body: removed } = await addPasskey(patient, authenticators[0]);
  await addPasskey(patient, authenticators[1]);
  await clinic.backUp();
  await patient.call('DELETE', `/me/passkeys/${removed.id}`);
  const statuses = () =>
    Promise.all(authenticators.map(async (each) => (await signInWithPasskey(clinic.server, each)).status));

  await restoreAndStart(clinic);
  expect(await statuses()).toEqual([401, 200]);
  rmSync(join(clinic.dataDir, 'ledger'), { recursive: true });
  await restoreAndStart(clinic, '--without-ledger');
  expect(await statuses()).toEqual([401, 401]);
});

test('a disconnected wearable stays disconnected, and one that was connected anew stays connected', async () => {
  const standIns = await startStandIns();
  onTestFinished(standIns.stop);
  const clinic = await serving(() => standIns.environment);
  const patient = await clinic.server.signIn('pat@example.com');
  await connect(patient, 'fitbit');
  await connect(patient, 'oura');
  await clinic.backUp();
  await patient.call('DELETE', '/devices/oura');
  await patient.call('DELETE', '/devices/fitbit');
  await connect(patient, 'fitbit');
  await restoreAndStart(clinic);
  expect((await patient.call('GET', '/devices')).body.items.map(({ status }) => status)).toEqual([
    'connected',
    'disconnected',
  ]);
});

test('phones stay signed in and send what they hold, also for an account made after the backup', async () => {
  const clinic = await serving();
  const { server } = clinic;
  const early = await server.signIn('early@example.com');
  const lunch = meal();
  await early.call('PUT', `/meals/${lunch.id}`, lunch);
  const { fileId } = await putPhoto(server, early, lunch.id, jpegOf(500));
  await clinic.backUp();

  const { body: renewed } = await server.call('POST', '/auth/refresh', { refreshToken: early.refreshToken });
  const late = await server.signIn('late@example.com');
  const phones = [await phoneOf(server, { grant: { ...early.grant, ...renewed } }), await phoneOf(server, late)];
  await Promise.all(phones.map((phone) => saveAndSync(phone, 'sent')));
  const STAFF_KEY = await clinic.command(['staff-key', 'create', 'desk']);
  await clinic.command(['clinic', 'assign', early.email, 'Walk'], { STAFF_KEY });
  await clinic.command(['clinic', 'add-patient', 'invited@example.com'], { STAFF_KEY });
  await server.stop();
  await Promise.all(phones.map((phone) => saveAndSync(phone, 'unsent')));
  const report = await restoreAndStart(clinic);

  for (const phone of phones) {
    expect(await phone.syncLoop.syncNow()).toBe(true);
    expect(await readingIdsOf(phone)).toEqual(['sent', 'unsent']);
  }
  expect((await late.call('GET', '/me')).body).toEqual(late.user);
  expect(await downloadFile(server, renewed, fileId)).toEqual(jpegOf(500));
  expect((await server.call('POST', '/auth/refresh', { refreshToken: early.refreshToken })).status).toBe(401);
  expect(report).toMatch(/newer than the backup:\n {2}- \w+@example.com\n {2}- \w+@example.com\n\n/);
});

test('when the ledger is lost too, all access ends, and signing in again brings every record back', async () => {
  const clinic = await serving();
  const { server } = clinic;
  const early = await server.signIn('early@example.com');
  const key = await clinic.command(['staff-key', 'create', 'desk']);
  await clinic.backUp();
  const patients = [early, await server.signIn('late@example.com')];
  const phones = await Promise.all(patients.map((patient) => phoneOf(server, patient)));
  await Promise.all(phones.map((phone) => saveAndSync(phone, 'sent')));
  await server.stop();
  rmSync(clinic.dataDir, { recursive: true });
  await Promise.all(phones.map((phone) => saveAndSync(phone, 'unsent')));

  await expect(clinic.restore()).rejects.toThrow('add --without-ledger');
  clinic.loseDatabase();
  expect(await restoreAndStart(clinic, '--without-ledger')).toContain('Accounts deleted since the backup are back');
  expect(await statusOfKey(server, key)).toBe(401);
  for (const [index, phone] of phones.entries()) {
    await phone.syncLoop.syncNow();
    expect(phone.status()).toBe('expired');
    await phone.session.signIn((await server.signIn(patients[index].email)).grant);
    await phone.syncLoop.syncNow();
    expect(await readingIdsOf(phone)).toEqual(['sent', 'unsent']);
  }
});

test('a ledger on another disk outlives the data folder', async () => {
  const clinic = await serving((folder) => ({ LEDGER_DIR: join(folder, 'other-disk') }));
  const [deleted, kept] = [await clinic.server.signIn('gone@example.com'), await clinic.server.signIn('a@example.com')];
  await clinic.command(['staff-key', 'create', 'desk']);
  await expect(clinic.command(['staff-key', 'revoke', 'desk'], { LEDGER_DIR: '' })).rejects.toThrow(
    /same DATA_DIR and LEDGER_DIR.*move the old folder's contents/,
  );
  await clinic.backUp();
  await deleted.call('DELETE', '/me');
  await clinic.server.stop();
  rmSync(clinic.dataDir, { recursive: true });
  if (!isOnPostgres) {
    await expect(clinic.server.start()).rejects.toThrow('This database is empty, but patients have signed in');
  }
  clinic.loseDatabase();
  await restoreAndStart(clinic);
  expect((await deleted.call('GET', '/me')).status).toBe(410);
  expect((await clinic.server.signIn(kept.email)).user).toEqual(kept.user);
});

test.each([
  ['lost', (clinic) => clinic.loseDatabase()],
  ...(isOnPostgres
    ? []
    : [['older than the backup', (clinic, copy) => cpSync(copy, join(clinic.dataDir, DATABASE_FILE))]]),
])('a token that was replaced after the backup stays useless, with the old database %s', async (_, spoil) => {
  const clinic = await serving();
  const { server } = clinic;
  const patient = await server.signIn('pat@example.com');
  const refresh = ({ refreshToken }) => server.call('POST', '/auth/refresh', { refreshToken });
  const copy = join(clinic.folder, 'copy');
  if (!isOnPostgres) {
    await clinic.command(['backup', copy]);
  }
  const { body: backedUp } = await refresh(patient);
  await clinic.backUp();
  const phone = await phoneOf(server, { grant: { ...patient.grant, ...(await refresh(backedUp)).body } });
  await saveAndSync(phone, 'sent');
  await server.stop();
  spoil(clinic, join(copy, DATABASE_FILE));
  await restoreAndStart(clinic);

  for (const pair of [patient, backedUp]) {
    expect((await server.call('GET', '/me', undefined, pair.token)).status).toBe(401);
    expect((await refresh(pair)).status).toBe(401);
  }
  await phone.syncLoop.syncNow();
  await phone.session.signIn((await server.signIn(patient.email)).grant);
  await phone.syncLoop.syncNow();
  expect(await readingIdsOf(phone)).toEqual(['sent']);
});

test.skipIf(isOnPostgres)('a copy that 1.0.0 made is restored without what ended before the upgrade', async () => {
  const clinic = await newInstallation();
  onTestFinished(clinic.remove);
  const stored = join(import.meta.dirname, 'stored/1.0.0');
  const { grant } = JSON.parse(readFileSync(join(stored, 'expected.json'), 'utf8'));
  const putBackCopy = (statements) => {
    cpSync(join(stored, 'server'), clinic.dataDir, { recursive: true });
    const keys = `('left', '${hashToken('left')}', 1), ('stayed', '${hashToken('stayed')}', 1)`;
    new SQLite(join(clinic.dataDir, DATABASE_FILE))
      .exec(`insert into staff_keys (name, key_hash, created_at) values ${keys}; ${statements}`)
      .close();
  };
  putBackCopy(`
    delete from users;
    insert into deleted_accounts (id_hash, deleted_at) values ('${hashToken(grant.user.id)}', 2);
    update staff_keys set revoked_at = 2 where name = 'left'`);
  await clinic.server.start();
  await clinic.server.stop();

  putBackCopy('');
  expect(await clinic.command(['after-restore'])).toMatch(/Deleted accounts: 1\n.*Revoked staff keys: 1\n/);
  await clinic.server.start();
  expect((await clinic.server.call('GET', '/me', undefined, grant.token)).status).toBe(410);
  expect([await statusOfKey(clinic.server, 'left'), await statusOfKey(clinic.server, 'stayed')]).toEqual([401, 200]);
});

test('the files of an account that a rollback dropped go with the replaced data', async () => {
  const clinic = await serving();
  await clinic.server.signIn('early@example.com');
  await clinic.backUp();
  const STAFF_KEY = await clinic.command(['staff-key', 'create', 'desk']);
  const { body: invited } = await clinic.server.call('POST', '/clinic/patients', { email: 'a@example.com' }, STAFF_KEY);
  const report = join('media', invited.id, 'report.pdf');
  cpSync(import.meta.filename, join(clinic.dataDir, report));
  await clinic.server.stop();

  const [, replaced] = /The replaced data is in (\S+)\./.exec(await clinic.restore('--roll-back')) ?? [];
  expect(existsSync(join(clinic.dataDir, report))).toBe(false);
  expect(existsSync(join(replaced, report))).toBe(true);
});

test('after-restore does not call an empty database ready', async () => {
  const clinic = await newInstallation();
  onTestFinished(clinic.remove);
  await expect(clinic.command(['after-restore', '--without-ledger'])).rejects.toThrow('This database is empty');
});

test.runIf(isOnPostgres)('a dump is not served until after-restore has run', async () => {
  const clinic = await serving();
  await expect(clinic.command(['backup', clinic.backup])).rejects.toThrow('use pg_dump');
  await clinic.backUp();
  await clinic.server.stop();
  await clinic.loadDump();
  await expect(clinic.server.start()).rejects.toThrow('Run "patient-protocol after-restore" first');
});
