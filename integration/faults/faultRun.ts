import { startCluster } from '../../server/test/support/postgresCluster';
import { newInstallation } from '../support/builtServer';
import { Crowd } from './crowd';

/** The built server with real phone stores around it. PostgreSQL gets a cluster of its own, since it will be stopped. */
export const startFaultRun = async ({ onPostgres, patients, times }) => {
  const cluster = onPostgres ? await startCluster({ isDurable: true }) : undefined;
  const clusters = cluster ? [cluster] : [];
  const installation = await newInstallation(cluster?.url ?? '');
  const { server } = installation;
  await server.start();
  const crowd = new Crowd([server]);
  while (crowd.patients.length < patients) {
    await crowd.addPatient(2);
  }
  return {
    counts: crowd.counts,
    /** Throws if a saved change was lost or doubled. */
    survive: async (fault) => {
      const proof = await fault({ server, crowd, cluster, clusters, installation, times });
      await crowd.check();
      // What a phone shows must also be what it stored.
      await Promise.all(crowd.phones.map((phone) => phone.restart()));
      return { proof, records: await crowd.check() };
    },
    stop: async () => {
      await crowd.stop();
      // A run that failed may have left the cluster down, which must not hide its own error.
      await installation.remove().catch(() => {});
      clusters.forEach((each) => each.remove());
    },
  };
};
