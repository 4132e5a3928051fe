// The built program, in processes of its own, as an operator runs it.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DATABASE_FILE } from '../../server/src/db/sqlite';
import { atProcessEnd } from '../../server/test/support/atProcessEnd';
import { callerOf } from '../../server/test/support/callerOf';
import { underFileLimit } from '../../server/test/support/fileLimit';
import { freePort } from '../../server/test/support/freePort';
import { findPostgres } from '../../server/test/support/postgresCluster';
import { newTestDatabase, runSql } from '../../server/test/support/testDatabase';
import { until } from './until';

export const BUNDLE = fileURLToPath(new URL('../../dist/patient-protocol.mjs', import.meta.url));

const run = promisify(execFile);

/** It keeps its port from one start to the next. */
const newInstance = async (environment) => {
  const port = await freePort();
  const call = callerOf(`http://127.0.0.1:${port}`);
  let child;
  let [output, problems] = ['', ''];
  const isRunning = () => child?.exitCode === null && child.signalCode === null;

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    call,
    isRunning,
    start: async ({ fileBlocks = 'unlimited' } = {}) => {
      [output, problems] = ['', ''];
      child = spawn(...underFileLimit(fileBlocks, [process.execPath, BUNDLE, 'serve']), {
        env: { ...environment, PORT: port },
      });
      child.stdout.on('data', (text) => (output += text));
      child.stderr.on('data', (text) => (problems = (problems + text).slice(-4000)));
      const callOff = atProcessEnd(() => child.kill('SIGKILL'));
      let hasClosed = false;
      child.once('exit', callOff).once('close', () => (hasClosed = true));
      await until('the server is up', () => hasClosed || output.includes('is running'));
      if (hasClosed) {
        throw new Error(problems);
      }
    },
    signal: (name) => child.kill(name),
    /** Gives the exit code. */
    stop: async (signal = 'SIGTERM') => {
      if (isRunning()) {
        child.kill(signal);
        await once(child, 'exit');
      }
      return child?.exitCode;
    },
    signIn: async (email) => {
      output = '';
      await call('POST', '/auth/code', { email });
      const [, code] = await until('the code is printed', () => /Subject: \D*(\d{6})/.exec(output));
      const { body: grant } = await call('POST', '/auth/verify', { email, code, timezone: 'America/New_York' });
      return { ...grant, grant, email, call: (method, path, body) => call(method, path, body, grant.token) };
    },
  };
};

/** An empty data folder and database, and a server for them that is not yet started. */
export const newInstallation = async (clusterUrl = process.env.TEST_CLUSTER_URL, settingsIn = () => ({})) => {
  const folder = mkdtempSync(join(tmpdir(), 'patient-protocol-'));
  const database = await newTestDatabase(clusterUrl);
  const environment = {
    PATH: process.env.PATH,
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: database.url,
    ...settingsIn(folder),
  };
  const instances = [];
  const addInstance = async (changes = {}) => {
    instances.push(await newInstance({ ...environment, ...changes }));
    return instances.at(-1);
  };
  const command = async (args, changes = {}) =>
    (await run(process.execPath, [BUNDLE, ...args], { env: { ...environment, ...changes } })).stdout.trim();
  const postgresTool = (name, ...args) => run(join(findPostgres(), name), [`--dbname=${database.url}`, ...args]);
  const backup = join(folder, 'backup');
  const loadDump = () => postgresTool('pg_restore', '--clean', '--if-exists', '--single-transaction', backup);
  const name = database.url && new URL(database.url).pathname.slice(1);
  const replacedName = `${name}_replaced`;
  // As the manual does it, but under a name of its own, since tests share a cluster.
  const restoreDump = async (options) => {
    await runSql(clusterUrl, `drop database if exists ${replacedName} with (force)`);
    await runSql(clusterUrl, `alter database ${name} rename to ${replacedName}`);
    await runSql(clusterUrl, `create database ${name}`);
    await loadDump();
    const replaced = isLost ? [] : ['--replaced', new URL(replacedName, clusterUrl).href];
    isLost = false;
    return command(['after-restore', ...replaced, ...options]);
  };
  let isLost = false;

  return {
    folder,
    backup,
    dataDir: environment.DATA_DIR,
    databaseUrl: database.url,
    server: await addInstance(),
    addInstance,
    command,
    loadDump,
    backUp: () =>
      database.url ? postgresTool('pg_dump', '--format=custom', `--file=${backup}`) : command(['backup', backup]),
    /** Gives what the operator is told. */
    restore: (...options) => (database.url ? restoreDump(options) : command(['restore', backup, ...options])),
    /** The next restore finds nothing of the database that it replaces. */
    loseDatabase: () => {
      isLost = true;
      ['', '-wal', '-shm'].forEach((end) => rmSync(join(environment.DATA_DIR, DATABASE_FILE + end), { force: true }));
    },
    remove: async () => {
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
      rmSync(folder, { recursive: true, force: true });
      await database.drop();
      if (database.url) {
        await runSql(clusterUrl, `drop database if exists ${replacedName} with (force)`);
      }
    },
  };
};
