// Each fault strikes while the crowd writes, and gives the proof that it struck.
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { rmSync } from 'node:fs';
import { setTimeout as wait } from 'node:timers/promises';
import { DEFAULT_TARGETS } from '@protocol/core/records';
import { startCluster } from '../../server/test/support/postgresCluster';
import { meal, taskVersion } from '../../server/test/support/records';
import { runSql } from '../../server/test/support/testDatabase';
import { downloadFile, jpegOf, putPhoto } from '../support/serverState';
import { until } from '../support/until';

const FILE_BLOCKS = 1024;

const untilHealthIs = (server, status) =>
  until(`/health answers ${status}`, async () => (await server.call('GET', '/health')).status === status);

const serverKills = ({ server, crowd, times }) =>
  crowd.writeDuring(async () => {
    // A kill counts only if it cut a write short.
    for (let kills = 0; kills < times.kills;) {
      const { cut } = crowd.counts;
      await wait(randomInt(100));
      await until('a write is in flight', () => crowd.counts.inFlight > 0);
      await server.stop('SIGKILL');
      await server.start();
      kills += Number(crowd.counts.cut > cut);
      await crowd.untilMore('answered');
    }
    return `${times.kills} kills cut ${crowd.counts.cut} requests`;
  });

const databaseRestarts = ({ server, crowd, cluster, times }) =>
  crowd.writeDuring(async () => {
    for (let turn = 0; turn < times.restarts; turn++) {
      await crowd.untilMore('answered');
      await cluster.stop(turn % 2 ? 'fast' : 'immediate');
      await untilHealthIs(server, 503);
      await crowd.untilMore('serverErrors');
      await cluster.start();
      await untilHealthIs(server, 200);
    }
    return `${times.restarts} restarts, half of them crashes`;
  });

/** PostgreSQL needs 2 MB to start at all, so it begins a new log file, which is then filled nearly to that limit. */
const leaveLittleRoomIn = async (cluster) => {
  await runSql(cluster.url, 'select pg_switch_wal()');
  await cluster.stop('fast');
  await cluster.start({ fileBlocks: 4096 });
  await runSql(cluster.url, "select pg_logical_emit_message(true, 'padding', repeat('x', 1700000))");
};

const failedDatabaseWrites = async ({ server, crowd, cluster }) => {
  const before = crowd.counts.serverErrors;
  const writer = cluster ?? server;
  await (cluster ? leaveLittleRoomIn(cluster) : server.stop().then(() => server.start({ fileBlocks: FILE_BLOCKS })));
  await crowd.writeDuring(async () => {
    await crowd.untilMore('serverErrors', 5 * crowd.phones.length);
    assert(server.isRunning(), 'The server ended when a write failed');
    await writer.stop(cluster ? 'immediate' : 'SIGKILL');
    await writer.start();
    await crowd.untilMore('answered');
  });
  return `${crowd.counts.serverErrors - before} requests failed`;
};

const failedMediaWrite = async ({ server }) => {
  const patient = await server.signIn('photo@example.com');
  const [lunch, photo] = [meal(), jpegOf(FILE_BLOCKS * 4096)];
  await patient.call('PUT', `/meals/${lunch.id}`, lunch);
  await server.stop();
  await server.start({ fileBlocks: FILE_BLOCKS });
  assert((await putPhoto(server, patient, lunch.id, photo)).status >= 500, 'A photo that was cut short was accepted');
  assert.deepEqual((await patient.call('GET', '/attachments')).body.items, []);
  await server.stop();
  await server.start();
  const { fileId } = await putPhoto(server, patient, lunch.id, photo);
  assert(photo.equals(await downloadFile(server, patient, fileId)));
  return 'refused, then stored whole';
};

const failedPhoneWrites = ({ crowd, times }) =>
  crowd.writeDuring(async () => {
    const setFailing = (isFailing) => crowd.phones.forEach(({ storage }) => (storage.failWrites = isFailing));
    for (let turn = 0; turn < times.restarts; turn++) {
      await until('a write is in flight', () => crowd.counts.inFlight > 0);
      setFailing(true);
      await crowd.untilMore('notSaved', 3 * crowd.phones.length);
      setFailing(false);
      await crowd.untilMore('saved', 9 * crowd.phones.length);
    }
    return `${crowd.counts.notSaved} changes were reported as not saved`;
  });

const slowReplies = ({ server, crowd }) =>
  crowd.writeDuring(async () => {
    // The frozen server still gets each request, and answers it after the phone has given up and sent it again.
    server.signal('SIGSTOP');
    await crowd.untilMore('timedOut').finally(() => server.signal('SIGCONT'));
    await crowd.untilMore('answered');
    return `${crowd.counts.timedOut} requests timed out`;
  });

/** What no phone sends again. Gives a check that all of it stands. */
const changeWhatOnlyTheServerHolds = async ({ server, installation }) => {
  const key = await installation.command(['staff-key', 'create', 'desk']);
  const patient = await server.signIn('photo@example.com');
  const publish = (path, record) =>
    server.call('PUT', `/clinic/patients/${patient.user.id}/${path}/${record.id}`, record, key);
  const zinc = { source: 'assigned', kind: 'supplement', dose: '15 mg', active: false };
  await publish('tasks', taskVersion('zinc', '2099-01-01', zinc));
  await publish('targets', { ...DEFAULT_TARGETS, id: 'current', higherRisk: true });
  await patient.call('PUT', '/meals/supper', meal({ id: 'supper' }));
  const { fileId } = await putPhoto(server, patient, 'supper', jpegOf(500));
  await patient.call('POST', '/auth/sign-out');
  return async () => {
    assert.equal((await patient.call('GET', '/me')).status, 401);
    const again = await server.signIn(patient.email);
    assert.equal((await again.call('GET', '/tasks/zinc:2099-01-01')).body.active, false);
    assert.equal((await again.call('GET', '/targets/current')).body.higherRisk, true);
    assert(jpegOf(500).equals(await downloadFile(server, again, fileId)));
  };
};

/** Makes a backup during writes, then more writes and a new account. */
const outgrowBackup = async ({ crowd, installation }) => {
  rmSync(installation.backup, { recursive: true, force: true });
  await crowd.writeDuring(installation.backUp);
  const { saved } = crowd.counts;
  await crowd.addPatient(2);
  await crowd.writeDuring(() => crowd.untilMore('answered', 20 * crowd.phones.length));
  await crowd.check();
  return `${crowd.counts.saved - saved} changes and one account were newer than the backup`;
};

const olderBackup = async (run) => {
  assert.equal(run.crowd.counts.resent, 0, 'The server went back in time before any restore');
  // Phones that are silent, as signed-out ones are, cannot make up for what the restore failed to carry over.
  const proof = await outgrowBackup(run);
  const checkTheRest = await changeWhatOnlyTheServerHolds(run);
  await run.crowd.stop();
  await run.server.stop();
  await run.installation.restore();
  await run.server.start();
  await run.crowd.checkServer();
  await checkTheRest();
  run.crowd.phones.forEach((phone) => phone.syncLoop.start());
  return proof;
};

const lostDatabase = async (run) => {
  const proof = await outgrowBackup(run);
  await run.server.stop();
  run.installation.loseDatabase();
  await run.installation.restore();
  await run.server.start();
  await run.crowd.signInAgain();
  return proof;
};

/** It comes last, since the run's own server has no data afterwards. */
const moveToPostgres = async (run) => {
  const { server, crowd, installation } = run;
  const cluster = await startCluster({ isDurable: true });
  run.clusters.push(cluster);
  const proof = await outgrowBackup(run);
  await crowd.stop();
  await server.stop();
  await installation.command(['restore', installation.backup], { DATABASE_URL: cluster.url });
  crowd.servers = [await installation.addInstance({ DATABASE_URL: cluster.url })];
  await crowd.servers[0].start();
  await crowd.checkServer();
  crowd.phones.forEach((phone) => phone.syncLoop.start());
  return proof;
};

export const faultsFor = (hasCluster) => ({
  'The server is killed during writes': serverKills,
  ...(hasCluster && { 'The database restarts': databaseRestarts }),
  "The database's disk write fails": failedDatabaseWrites,
  "A photo's disk write fails": failedMediaWrite,
  "The phone's disk write fails": failedPhoneWrites,
  'Replies take over 10 s': slowReplies,
  'An older backup is restored': olderBackup,
  'The database is lost, and an older backup is restored': lostDatabase,
  ...(!hasCluster && { 'An older backup moves to PostgreSQL': moveToPostgres }),
});
