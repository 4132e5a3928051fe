import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './testServer';

/** One server for a test file. The object is filled in before the first test. */
export const serverForFile = (options = {}) => {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.stop());
  return server;
};
