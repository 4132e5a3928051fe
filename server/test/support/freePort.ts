import { once } from 'node:events';
import { createServer } from 'node:net';
import { randomInt } from 'node:crypto';

/** Below the range that the system hands out, so that the port stays free while its server restarts. */
export const freePort = async () => {
  const port = randomInt(15_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    return error.code === 'EADDRINUSE' ? freePort() : Promise.reject(error);
  }
  await once(probe.close(), 'close');
  return port;
};
