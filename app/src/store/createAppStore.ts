import { ApiClient } from '../api/client';
import { createTransport } from '../api/transport';
import { Clock } from './clock';
import { Database } from './database';
import { Replica } from './replica';
import { Session, type SessionParts } from './session';
import { SyncLoop } from './syncLoop';
import type { KeyValueStorage } from './textFiles';
import { TokenVault, type SecureStore } from './tokenVault';

/** All that the store needs of a device. Tests and benchmarks pass their own. */
export interface DeviceParts extends Pick<SessionParts, 'claimStorage'> {
  storage: KeyValueStorage;
  secureStore: SecureStore;
  serverUrl: string;
  send: typeof fetch;
  clock: () => number;
}

export interface AppStore {
  database: Database;
  replica: Replica;
  session: Session;
  syncLoop: SyncLoop;
  api: ApiClient;
}

export const createAppStore = (device: DeviceParts): AppStore => {
  const { storage, secureStore, serverUrl, send, claimStorage } = device;
  const clock = new Clock(device.clock);
  const database = new Database(storage);
  const vault = new TokenVault(secureStore);
  const transport = createTransport(serverUrl, send);
  const api: ApiClient = new ApiClient(transport, {
    current: () => vault.pair,
    renew: (old, renewed) => vault.renew(old, renewed),
    end: (pair, cause) => void session.end(pair, cause),
  });
  const syncLoop = new SyncLoop(database, api, clock);
  const session: Session = new Session({ database, vault, clock, syncLoop, transport, claimStorage });
  const replica = new Replica(database, clock, () => syncLoop.soon());
  return { database, replica, session, syncLoop, api };
};
