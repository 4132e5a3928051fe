import {
  closeSync,
  cpSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_TARGETS } from '@protocol/core/records';
import { SYNC_PROTOCOL } from '@protocol/core/sync';
import SQLite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DATABASE_FILE } from '../server/src/db/sqlite';
import { meal, reading, taskVersion } from '../server/test/support/records';
import { isOnPostgres, newTestDatabase, runSql } from '../server/test/support/testDatabase';
import { newInstallation } from './support/builtServer';
import { downloadFile, jpegOf, listAll, putPhoto } from './support/serverState';

const EMAIL = 'pat@example.com';
const zinc = (from, changes) =>
  taskVersion('zinc', from, { source: 'assigned', kind: 'supplement', title: 'Zinc', dose: '15 mg', ...changes });
const tick = { collection: 'completions', id: 'zinc:2026-01-05', stamp: 1000 };
const ticked = { ...tick, fields: { completedAt: '2026-01-05T08:00:00-05:00', status: 'done' } };

const send = (patient, writes) => patient.call('POST', '/sync', { protocol: SYNC_PROTOCOL, writes });
const itemsOf = (patient, collection) => listAll(async (path) => (await patient.call('GET', path)).body, collection);
const readings = (count, note) =>
  Array.from({ length: count }, (_, index) => ({
    collection: 'readings',
    id: `r${index}`,
    stamp: 2000,
    fields: reading({ note: note?.(index) }),
  }));

/** After a backup: a stopped supplement, the higher-risk flag, 30 readings, a photo, an Undo, a delete and a sign-out. */
const outgrownBackup = async (clusterUrl = undefined, newReadings = readings(30)) => {
  const clinic = await newInstallation(clusterUrl);
  onTestFinished(clinic.remove);
  const { server } = clinic;
  await server.start();
  const key = await clinic.command(['staff-key', 'create', 'desk']);
  const [patient, tablet] = [await server.signIn(EMAIL), await server.signIn(EMAIL)];
  const publish = async (path, record) =>
    expect((await server.call('PUT', `/clinic/patients/${patient.user.id}/${path}`, record, key)).status).toBe(200);
  await publish('tasks/zinc:2099-01-01', zinc('2099-01-01'));
  await patient.call('PUT', '/meals/deleted', meal({ id: 'deleted' }));
  await send(patient, [ticked]);
  await clinic.backUp();

  await publish('tasks/zinc:2099-01-02', zinc('2099-01-02', { active: false }));
  await publish('targets/current', { ...DEFAULT_TARGETS, id: 'current', higherRisk: true });
  await send(patient, [...newReadings, { ...ticked, kind: 'withdraw' }]);
  await patient.call('DELETE', '/meals/deleted');
  await patient.call('PUT', '/meals/lunch', meal({ id: 'lunch' }));
  const { fileId } = await putPhoto(server, patient, 'lunch', jpegOf(500));
  await patient.call('POST', '/auth/sign-out');
  const { body: renewed } = await server.call('POST', '/auth/refresh', { refreshToken: tablet.refreshToken });
  const newKey = await clinic.command(['staff-key', 'create', 'nurse']);
  await server.call('POST', '/clinic/patients', { email: 'new@example.com' }, newKey);
  await server.stop();

  const viewOf = async (instance) => {
    await instance.start();
    const caller = { ...renewed, call: (method, path) => instance.call(method, path, undefined, renewed.token) };
    const view = {
      active: (await itemsOf(caller, 'tasks')).map(({ active }) => active),
      higherRisk: (await itemsOf(caller, 'targets'))[0]?.higherRisk ?? false,
      readings: (await itemsOf(caller, 'readings')).length,
      ticks: (await itemsOf(caller, 'completions')).length,
      meals: (await itemsOf(caller, 'meals')).map(({ id }) => id),
      hasPhoto:
        (await itemsOf(caller, 'attachments')).length > 0 &&
        jpegOf(500).equals(await downloadFile(instance, caller, fileId)),
      newKey: (await instance.call('GET', '/clinic/content', undefined, newKey)).status,
      signedOut: (await instance.call('GET', '/me', undefined, patient.token)).status,
    };
    await instance.stop();
    return view;
  };
  return { clinic, viewOf, view: () => viewOf(server) };
};

const WHOLE = {
  active: [true, false],
  higherRisk: true,
  readings: 30,
  ticks: 0,
  meals: ['lunch'],
  hasPhoto: true,
  newKey: 200,
  signedOut: 401,
};

test('a restore carries over everything newer, and the ledger names nobody', async () => {
  const { clinic, view } = await outgrownBackup();
  expect(await clinic.restore()).toContain('newer than the backup:\n  - new@example.com');
  expect(await view()).toEqual(WHOLE);
  expect(await clinic.command(['accounts', 'list'])).toMatch(
    /^new@\S+\t\S+\tnever signed in\npat@\S+\t\S+\thas signed in$/,
  );
  const ledger = readdirSync(join(clinic.dataDir, 'ledger'), { recursive: true }).sort();
  expect(ledger).toEqual(['ended-sessions', expect.stringMatching(/^ended-sessions\/\w{64}$/), 'id', 'in-use']);

  // The epochs differ now, so stamps decide.
  await clinic.restore();
  expect(await view()).toEqual(WHOLE);
});

test('a rollback names what it drops, and leaves phones signed in', async () => {
  const { clinic, view } = await outgrownBackup();
  const report = await clinic.restore('--roll-back');
  for (const line of [
    'new@example.com: the account',
    `${EMAIL}: tasks "Zinc", from 2099-01-02, stopped`,
    `${EMAIL}: targets "current", higher risk on`,
    `${EMAIL}: readings (30)`,
    `${EMAIL}: attachments (1)`,
    `${EMAIL}: meals (2)`,
    'The staff key "nurse"',
  ]) {
    expect(report).toContain(`  - ${line}\n`);
  }
  const [, list] = /(\S+replaced-\d+\/dropped.txt) names each one/.exec(report);
  const { measuredAt, value } = reading();
  const { description, eatenAt } = meal();
  expect(readFileSync(list, 'utf8').trim().split('\n').sort()).toEqual(
    [
      'new@example.com: the account',
      'new@example.com: profile "me"',
      `${EMAIL}: tasks "Zinc", from 2099-01-02, stopped`,
      `${EMAIL}: targets "current", higher risk on`,
      ...Array(30).fill(`${EMAIL}: readings "glucose", ${measuredAt}, ${value} mg/dL`),
      `${EMAIL}: completions "${tick.id}", ${ticked.fields.completedAt}, deleted`,
      `${EMAIL}: meals "${description}", ${eatenAt}`,
      `${EMAIL}: meals "${description}", ${eatenAt}, deleted`,
      `${EMAIL}: attachments "meals:lunch"`,
      'The staff key "nurse"',
    ].sort(),
  );
  expect(statSync(list).mode & 0o077).toBe(0);
  expect(report).not.toContain(description);
  expect(await view()).toMatchObject({ active: [true], readings: 0, meals: ['deleted'], newKey: 401, signedOut: 401 });
});

test.each([[[]], [['--roll-back']]])(
  'a first sign-in under a corrected address outlasts a restore %j',
  async (options) => {
    const clinic = await newInstallation();
    onTestFinished(clinic.remove);
    const { server } = clinic;
    await server.start();
    const key = await clinic.command(['staff-key', 'create', 'desk']);
    const { body: invited } = await server.call('POST', '/clinic/patients', { email: 'typo@example.com' }, key);
    await clinic.backUp();
    await server.call('PATCH', `/clinic/patients/${invited.id}`, { email: EMAIL }, key);
    await server.signIn(EMAIL);
    await server.stop();
    await clinic.restore(...options);
    expect(await clinic.command(['accounts', 'list'])).toMatch(/^pat@\S+\t\S+\thas signed in$/);
  },
);

test('an account that the operator removed is gone, after a restore too', async () => {
  const { clinic } = await outgrownBackup();
  await expect(clinic.command(['accounts', 'remove', 'typo@example.com'])).rejects.toThrow('There is no account');
  await expect(clinic.command(['accounts', 'remove', EMAIL])).rejects.toThrow('Add --yes');
  await clinic.command(['accounts', 'remove', 'Pat@example.com', '--yes']);
  expect(readdirSync(join(clinic.dataDir, 'media'))).toEqual([]);
  clinic.loseDatabase();
  expect(await clinic.restore()).toContain('Deleted accounts: 1');
  expect(await clinic.command(['accounts', 'list'])).toBe('');
});

describe.skipIf(isOnPostgres)('the embedded database', () => {
  const moveLiveData = (clinic, name) => {
    mkdirSync(join(clinic.dataDir, name));
    for (const part of [DATABASE_FILE, 'secret', 'media']) {
      renameSync(join(clinic.dataDir, part), join(clinic.dataDir, name, part));
    }
  };

  const ruinPage = (clinic, page) => {
    const file = openSync(join(clinic.dataDir, DATABASE_FILE), 'r+');
    writeSync(file, Buffer.alloc(4096, 255), 0, 4096, page * 4096);
    closeSync(file);
  };

  /** The first page of a table or index that holds its rows. */
  const ruinFirstLeaf = (clinic, name) => {
    const database = new SQLite(join(clinic.dataDir, DATABASE_FILE));
    const leaves = database.prepare("select pageno - 1 from dbstat where name = ? and pagetype = 'leaf' order by path");
    const page = leaves.pluck().get(name);
    database.close();
    ruinPage(clinic, page);
  };

  test('a ruined index costs no record', async () => {
    const { clinic, view } = await outgrownBackup();
    ruinFirstLeaf(clinic, 'records_by_seq');
    expect(await clinic.restore()).not.toContain('could not be read');
    expect(await view()).toEqual(WHOLE);
  });

  test('a ruined page of accounts costs only the newer accounts on it', async () => {
    const { clinic, view } = await outgrownBackup();
    await clinic.server.start();
    const key = await clinic.command(['staff-key', 'create', 'intake']);
    for (let index = 0; index < 80; index++) {
      await clinic.server.call('POST', '/clinic/patients', { email: `patient-${index}@example.com` }, key);
    }
    await clinic.server.stop();
    ruinFirstLeaf(clinic, 'users');
    expect(await clinic.restore()).toContain('could not be read whole:\n  - users');
    expect(await view()).toEqual(WHOLE);
    expect(await clinic.command(['accounts', 'list'])).toContain('patient-79@example.com');
  });

  test('a ruined page costs only the records on it', async () => {
    const { clinic, view } = await outgrownBackup(
      '',
      readings(300, (index) => `Note ${index}.`),
    );
    ruinPage(clinic, Math.floor(readFileSync(join(clinic.dataDir, DATABASE_FILE)).indexOf('Note 150.') / 4096));

    expect(await clinic.restore()).toContain(`could not be read whole:\n  - the records of ${EMAIL}`);
    expect(await view()).toEqual({ ...WHOLE, readings: expect.toSatisfy((count) => count > 270 && count < 300) });
  });

  test('a restore that was cut short still carries everything over when it is run again', async () => {
    const { clinic, view } = await outgrownBackup();
    moveLiveData(clinic, 'replaced-1');
    cpSync(join(clinic.backup, DATABASE_FILE), join(clinic.dataDir, DATABASE_FILE));
    writeFileSync(join(clinic.dataDir, 'restore-unfinished'), 'replaced-1');
    await clinic.restore();
    expect(await view()).toEqual(WHOLE);
  });

  test('after-restore carries over from the folder "replaced"', async () => {
    const { clinic, view } = await outgrownBackup();
    moveLiveData(clinic, 'replaced');
    cpSync(clinic.backup, clinic.dataDir, { recursive: true });
    await expect(clinic.command(['after-restore', '--replaced', 'typo'])).rejects.toThrow('no database in typo');
    expect(await clinic.command(['after-restore'])).toMatch(/The replaced data is in \S+replaced-\d+\./);
    expect(await view()).toEqual(WHOLE);
  });

  test("nothing is carried over from another server's data", async () => {
    const [{ clinic }, { clinic: other }] = [await outgrownBackup(), await outgrownBackup()];
    await expect(clinic.restore('--replaced', other.dataDir)).rejects.toThrow("another server's");
    cpSync(join(other.dataDir, DATABASE_FILE), join(clinic.dataDir, DATABASE_FILE));
    expect(await clinic.restore()).toContain("another server's");
    expect(await clinic.command(['accounts', 'list'])).not.toContain('new@example.com');
  });

  test('the empty database of a start on a new disk does not hide what was lost', async () => {
    const { clinic } = await outgrownBackup();
    clinic.loseDatabase();
    await expect(clinic.server.start()).rejects.toThrow('This database is empty');
    const report = await clinic.restore();
    expect(report).toContain('a task that was stopped since is back on the plan');
    expect(report).not.toContain('Carried over');
  });

  test('old data that turns up late joins what the server has stored since', async () => {
    const { clinic, view } = await outgrownBackup();
    moveLiveData(clinic, 'found');
    await clinic.restore();
    await clinic.server.start();
    const patient = await clinic.server.signIn(EMAIL);
    await patient.call('PUT', '/readings/since', reading({ id: 'since' }));
    const again = await clinic.server.signIn('new@example.com');
    await again.call('PUT', '/meals/supper', meal({ id: 'supper' }));
    const { fileId } = await putPhoto(clinic.server, again, 'supper', jpegOf(700));
    await clinic.server.stop();

    await clinic.restore('--replaced', join(clinic.dataDir, 'found'));
    expect(await view()).toEqual({ ...WHOLE, readings: 31 });
    await clinic.server.start();
    expect(await downloadFile(clinic.server, await clinic.server.signIn(again.email), fileId)).toEqual(jpegOf(700));
  });
});

describe.runIf(isOnPostgres)('PostgreSQL', () => {
  test('a backup of the embedded database loads into an empty one, and phones stay signed in', async () => {
    const { clinic, viewOf } = await outgrownBackup('');
    const postgres = await newTestDatabase();
    onTestFinished(postgres.drop);
    const move = () => clinic.command(['restore', clinic.backup], { DATABASE_URL: postgres.url });
    expect(await move()).toContain("Each table's count and checksum match");
    expect(await viewOf(await clinic.addInstance({ DATABASE_URL: postgres.url }))).toEqual(WHOLE);
    await expect(move()).rejects.toThrow('is not empty');
    await expect(clinic.server.start()).rejects.toThrow('This database is empty');
  });

  test('a move to another machine, which has only the backup and the ledger, keeps phones signed in', async () => {
    // With the other records, more than one batch.
    const { clinic, viewOf } = await outgrownBackup('', readings(999));
    const postgres = await newTestDatabase();
    onTestFinished(postgres.drop);
    rmSync(clinic.backup, { recursive: true });
    await clinic.backUp();
    const environment = {
      DATABASE_URL: postgres.url,
      DATA_DIR: join(clinic.folder, 'new'),
      LEDGER_DIR: join(clinic.dataDir, 'ledger'),
    };
    await clinic.command(['restore', clinic.backup], environment);
    expect(await viewOf(await clinic.addInstance(environment))).toEqual({ ...WHOLE, readings: 999 });
  });

  test('the database without tables of a new machine counts as lost data', async () => {
    const { clinic } = await outgrownBackup();
    const blank = await newTestDatabase();
    onTestFinished(blank.drop);
    clinic.loseDatabase();
    expect(await clinic.restore('--replaced', blank.url)).toContain(
      'a task that was stopped since is back on the plan',
    );
  });

  test('a copy that reads back differently changes nothing', async () => {
    const { clinic, view } = await outgrownBackup('');
    const postgres = await newTestDatabase();
    onTestFinished(postgres.drop);
    const environment = { DATABASE_URL: postgres.url };
    await clinic.command(['accounts', 'list'], environment);
    await runSql(
      postgres.url,
      `create function spoil() returns trigger language plpgsql as 'begin new.stamp = 7; return new; end';
       create trigger spoil before insert on records for each row execute function spoil()`,
    );
    await expect(clinic.command(['restore', clinic.backup], environment)).rejects.toThrow(
      'records did not arrive whole',
    );
    expect(await clinic.command(['accounts', 'list'], environment)).toBe('');
    expect(await view()).toEqual(WHOLE);
  });
});
