import { startCluster } from './postgresCluster';

/** Vitest's global setup for the project `postgres`. */
export default async (project) => {
  const cluster = await startCluster();
  project.config.env = { ...project.config.env, TEST_CLUSTER_URL: cluster.url };
  return cluster.remove;
};
