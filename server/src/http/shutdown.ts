import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';
import type { Api } from './routes';

// A phone has given up on its request by then.
const REQUESTS_MS = 10_000;
const SILENT_UPLOAD_MS = 2000;
const CLOSING_MS = 3000;
const LOOK_AGAIN_MS = 25;

/** Call it before listening. The function that it gives stops the server once the requests in flight are answered. */
export const prepareShutdown = (api: Api, closeDatabase: () => Promise<void>): (() => Promise<void>) => {
  const sockets = new Set<Socket>();
  const inFlight = new Set<ServerResponse>();
  api.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  api.server.on('request', (_request: IncomingMessage, response: ServerResponse) => {
    inFlight.add(response.once('close', () => inFlight.delete(response)));
  });

  return async () => {
    const closed = api.close().then(closeDatabase);
    for (const response of inFlight) {
      // A request that has arrived whole is only slow to answer, so it keeps its time.
      response.setTimeout(SILENT_UPLOAD_MS, () => response.req.complete || response.destroy());
    }
    const deadline = Date.now() + REQUESTS_MS;
    while (inFlight.size > 0 && Date.now() < deadline) {
      await wait(LOOK_AGAIN_MS);
    }
    sockets.forEach((socket) => socket.destroy());
    await Promise.race([closed, wait(CLOSING_MS, undefined, { ref: false })]);
  };
};
