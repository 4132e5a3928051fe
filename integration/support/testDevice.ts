import assert from 'node:assert/strict';
import { createAppStore } from '../../app/src/store/createAppStore';

// As on Android before version 12.
const requireFewKeys = (keys) => assert(keys.length <= 999, 'too many SQL variables');

/** AsyncStorage in memory. `failWrites` and `failReads` stand for a full or failing disk. */
export const memoryStorage = (values = new Map()) => {
  const storage = {
    values,
    failWrites: false,
    failReads: false,
    lastWrite: {},
    getMany: async (keys) => {
      if (storage.failReads) {
        throw new Error('The disk could not be read');
      }
      requireFewKeys(keys);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    setMany: async (entries) => {
      if (storage.failWrites) {
        throw new Error('The disk is full');
      }
      requireFewKeys(Object.keys(entries));
      storage.lastWrite = entries;
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async (keys) => {
      requireFewKeys(keys);
      keys.forEach((key) => values.delete(key));
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
  return storage;
};

/** The app's real store on a stand-in phone. `restart` keeps only what was stored. */
export const testDevice = ({ serverUrl, send = fetch, clock = () => Date.now(), storage = memoryStorage() }) => {
  let secret = null;
  const secureStore = {
    readSecret: async () => secret,
    writeSecret: async (value) => void (secret = value),
    clearSecret: async () => void (secret = null),
  };
  const boot = () => createAppStore({ storage, secureStore, serverUrl, send, clock, claimStorage: async () => {} });
  const device = {
    ...boot(),
    storage,
    secureStore,
    status: () => device.session.state.getState().status,
    restart: async () => {
      await device.syncLoop.stop();
      Object.assign(device, boot());
      await device.session.open();
    },
  };
  return device;
};
