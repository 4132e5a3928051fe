import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  appendFileSync,
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { promisify } from 'node:util';
import { atProcessEnd } from './atProcessEnd';
import { underFileLimit } from './fileLimit';
import { freePort } from './freePort';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export const POSTGRES_IS_MISSING =
  'The tests need the programs of PostgreSQL 15 or later. Run "sudo apt-get install postgresql" or "brew install postgresql", or put the folder of initdb on PATH';

/** The folder of PostgreSQL's programs, which Debian keeps off PATH. */
export const findPostgres = () => {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const initdb = [...process.env.PATH.split(delimiter), ...versions.map((each) => join(DEBIAN_VERSIONS, each, 'bin'))]
    .map((folder) => join(folder, 'initdb'))
    .find((path) => existsSync(path));
  return initdb && dirname(realpathSync(initdb));
};

/** PostgreSQL refuses to run as root. */
const unprivilegedUser = () => {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
};

/** A throwaway cluster on loopback. It sorts as American English does, so that code which needs byte order shows. */
export const startCluster = async ({ isDurable = false } = {}) => {
  const programs = findPostgres();
  if (!programs) {
    throw new Error(POSTGRES_IS_MISSING);
  }
  const folder = mkdtempSync(join(tmpdir(), 'patient-protocol-postgres-'));
  const user = unprivilegedUser();
  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password);
  if (user) {
    [folder, join(folder, 'password')].forEach((path) => chownSync(path, user.uid, user.gid));
  }
  const options = { ...user, cwd: folder, env: { PGDATA: join(folder, 'data'), LC_ALL: 'C' } };
  const run = (program, args) => promisify(execFile)(join(programs, program), args.split(' '), options);

  await run(
    'initdb',
    '-U tests -A scram-sha-256 --pwfile=password -E UTF8 --locale-provider=icu --icu-locale=en-US --no-sync',
  );
  appendFileSync(
    join(folder, 'data', 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\nmax_connections = 300\nautovacuum = off\nfsync = ${isDurable}\n`,
  );
  const start = ({ fileBlocks = 'unlimited' } = {}) => {
    const command = [join(programs, 'pg_ctl'), 'start', '--wait', '--timeout=300', '--log=log'];
    return promisify(execFile)(...underFileLimit(fileBlocks, command), options).catch(() => {
      throw new Error(`PostgreSQL did not start:\n${readFileSync(join(folder, 'log'), 'utf8').slice(-2000)}`);
    });
  };
  await start();
  const isUp = () => existsSync(join(folder, 'data', 'postmaster.pid'));
  /** The mode `immediate` is a crash, and `fast` an orderly stop. A cluster may be ending by itself just then. */
  const stop = (mode) =>
    run('pg_ctl', `stop --wait --mode=${mode}`).catch((error) =>
      wait(1000).then(() => isUp() && Promise.reject(error)),
    );
  const remove = () => {
    callOff();
    if (isUp()) {
      execFileSync(join(programs, 'pg_ctl'), ['stop', '--silent', '--mode=immediate'], options);
    }
    rmSync(folder, { recursive: true, force: true });
  };
  const callOff = atProcessEnd(remove);

  return {
    url: `postgres://tests:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove,
  };
};
