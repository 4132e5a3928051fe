import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import SQLite from 'better-sqlite3';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { DATABASE_FILE, withSqliteFile } from '../server/src/db/sqlite';
import { namedFiles } from '../server/src/media/namedFiles';
import { backUp } from '../server/src/operations/backup';
import * as manifest from '../server/src/operations/manifest';
import { dropReplacedData } from '../server/src/operations/replacedData';
import { readSettings } from '../server/src/settings';
import { meal, reading } from '../server/test/support/records';
import { isOnPostgres } from '../server/test/support/testDatabase';
import { KEPT_VERSIONS, readKept } from './stored/openKept';
import { newInstallation } from './support/builtServer';
import { downloadFile, jpegOf, putPhoto } from './support/serverState';

const DAY = 24 * 60 * 60_000;

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => statSync(join(folder, name)).isFile())
    .sort();

describe.skipIf(isOnPostgres)('the embedded database', () => {
  let clinic, patient, photoPath;
  const lunch = meal();
  const replacePhoto = async () =>
    `media/${patient.user.id}/${(await putPhoto(clinic.server, patient, lunch.id, jpegOf(500))).fileId}`;
  const contentsOf = (folder) => filesUnder(folder).map((name) => [name, readFileSync(join(folder, name), 'base64')]);

  beforeAll(async () => {
    clinic = await newInstallation();
    await clinic.server.start();
    patient = await clinic.server.signIn('pat@example.com');
    await patient.call('PUT', `/meals/${lunch.id}`, lunch);
    photoPath = await replacePhoto();
    await clinic.backUp();
  });
  afterAll(() => clinic.remove());

  test('a backup holds the rows, the secret and the media, for its owner alone', () => {
    const files = filesUnder(clinic.backup);
    expect(files).toEqual(['manifest.json', photoPath, DATABASE_FILE, 'secret']);
    expect(['', ...files].filter((name) => statSync(join(clinic.backup, name)).mode & 0o077)).toEqual([]);
  });

  test('a backup replaces no other, and is not made of a folder without data', async () => {
    await expect(clinic.backUp()).rejects.toThrow('is not empty');
    const elsewhere = { DATA_DIR: join(clinic.folder, 'typo') };
    await expect(clinic.command(['backup', join(clinic.folder, 'b')], elsewhere)).rejects.toThrow('no database in');
  });

  test('rows and files agree although photos are replaced just before they are copied', async () => {
    const copy = manifest.copyWithChecksum;
    let [latest, turns] = ['', 3];
    const spy = vi.spyOn(manifest, 'copyWithChecksum').mockImplementation(async (from, to, path) => {
      if (path.startsWith('media/') && turns-- > 0) {
        latest = await replacePhoto();
      }
      return copy(from, to, path);
    });
    onTestFinished(() => spy.mockRestore());
    const folder = join(clinic.folder, 'busy');
    expect(await backUp(readSettings({ DATA_DIR: clinic.dataDir }), folder)).toEqual({
      mediaFiles: 1,
      missingFiles: [],
    });
    expect(await withSqliteFile(join(folder, DATABASE_FILE), namedFiles)).toEqual([latest]);
    expect(filesUnder(folder)).toEqual(['manifest.json', latest, DATABASE_FILE, 'secret']);
  });

  test('a restore is refused while a server runs', async () => {
    await expect(clinic.restore()).rejects.toThrow('Stop it, then restore');
    expect((await patient.call('PUT', '/readings/new', reading({ id: 'new' }))).status).toBe(200);
  });

  test.each([
    ['its database is cut short', (at) => truncateSync(at(DATABASE_FILE), 8192), `${DATABASE_FILE} is damaged`],
    ['a photo has changed', (at) => writeFileSync(at(photoPath), jpegOf(500).fill(8, 99, 100)), '.jpg is damaged'],
    ['its media are missing', (at) => rmSync(at('media'), { recursive: true }), '.jpg is missing'],
    ['it has no manifest', (at) => rmSync(at('manifest.json')), 'manifest.json cannot be read'],
    ['its manifest is cut short', (at) => truncateSync(at('manifest.json'), 90), 'manifest.json cannot be read'],
    ['a newer version made it', (at) => writeFileSync(at('manifest.json'), '{"format":2}'), 'a newer version'],
  ])('a backup is refused, and nothing changes, if %s', async (name, damage, message) => {
    await clinic.server.stop();
    const [copy, before] = [join(clinic.folder, name), contentsOf(clinic.dataDir)];
    cpSync(clinic.backup, copy, { recursive: true });
    damage((path) => join(copy, path));
    await expect(clinic.command(['restore', copy])).rejects.toThrow(message);
    expect(contentsOf(clinic.dataDir)).toEqual(before);
  });

  test('a restore that was cut short is not served, and a second one replaces even a ruined database', async () => {
    await clinic.server.stop();
    writeFileSync(join(clinic.dataDir, DATABASE_FILE), 'ruined'.repeat(1000));
    await expect(clinic.server.start()).rejects.toThrow('cannot be used: file is not a database');
    writeFileSync(join(clinic.dataDir, 'restore-unfinished'), '');
    await expect(clinic.server.start()).rejects.toThrow('was cut short');

    const [, replaced] = /The replaced data is in (\S+)\./.exec(await clinic.restore());
    await clinic.server.start();
    patient = await clinic.server.signIn(patient.email);
    expect((await patient.call('GET', '/meals')).body.items).toHaveLength(1);
    expect(readFileSync(join(clinic.dataDir, photoPath))).toEqual(jpegOf(500));

    const isKeptAfter = async (days) => {
      await dropReplacedData({ settings: clinic, now: () => Date.now() + days * DAY });
      return existsSync(join(replaced, DATABASE_FILE));
    };
    expect([await isKeptAfter(20), await isKeptAfter(22)]).toEqual([true, false]);
  });
});

describe.skipIf(isOnPostgres)('what 1.1.0 left', () => {
  const kept = (name) => join(import.meta.dirname, 'stored', '1.1.0', name);

  test('its backup restores whole', async () => {
    const clinic = await newInstallation();
    onTestFinished(clinic.remove);
    cpSync(kept('server/ledger'), join(clinic.dataDir, 'ledger'), { recursive: true });
    writeFileSync(join(clinic.dataDir, 'ledger/id'), readKept('1.1.0', 'backup/manifest.json').ledgerId);
    await clinic.command(['restore', kept('backup')]);
    // Its ledger held each session's name and address.
    expect(readdirSync(join(clinic.dataDir, 'ledger')).sort()).toEqual(['id', 'in-use']);
    await clinic.server.start();
    const { grant, server: lists } = readKept('1.1.0', 'expected.json');
    const patient = await clinic.server.signIn(grant.user.email);
    for (const collection of ['tasks', 'readings', 'meals', 'reports', 'attachments']) {
      expect((await patient.call('GET', `/${collection}`)).body.items).toMatchObject(lists[collection]);
    }
    expect(await downloadFile(clinic.server, patient, lists.attachments[0].fileId)).toEqual(jpegOf(100));
  });

  test('its tables are not backed up before a start has upgraded them', async () => {
    const clinic = await newInstallation();
    onTestFinished(clinic.remove);
    cpSync(kept('server'), clinic.dataDir, { recursive: true });
    await expect(clinic.backUp()).rejects.toThrow('Start the server once');
  });
});

test.skipIf(isOnPostgres).each(KEPT_VERSIONS)('replaced data that %s wrote is carried over', async (version) => {
  const clinic = await newInstallation();
  onTestFinished(clinic.remove);
  const replaced = join(import.meta.dirname, 'stored', version, 'server');
  cpSync(replaced, clinic.dataDir, { recursive: true });
  rmSync(join(clinic.dataDir, 'media'), { recursive: true });
  new SQLite(join(clinic.dataDir, DATABASE_FILE))
    .exec('delete from records where seq > 1; update feeds set seq = 1')
    .close();
  await clinic.server.start();
  await clinic.server.stop();
  await clinic.backUp();
  await clinic.restore('--replaced', replaced);
  await clinic.server.start();
  const { grant, server: lists } = readKept(version, 'expected.json');
  const patient = await clinic.server.signIn(grant.user.email);
  for (const [collection, records] of Object.entries(lists)) {
    expect((await patient.call('GET', `/${collection}`)).body.items).toMatchObject(records);
  }
  expect(await downloadFile(clinic.server, patient, lists.attachments[0].fileId)).toEqual(jpegOf(100));
});
