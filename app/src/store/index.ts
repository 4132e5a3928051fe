import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME } from '../constants/pageKeys';
import { serverUrl } from '../device/buildSettings';
import { claimStorage } from '../device/storageClaim';
import { clearSecret, readSecret, writeSecret } from '../device/secureStore';
import { createAppStore } from './createAppStore';

export type { Refusal } from './refusals';
export type { Change } from './replica';

/** The app's one store. Screens reach it through hooks. */
export const { database, replica, session, syncLoop, api } = createAppStore({
  storage: createAsyncStorage(DATABASE_NAME),
  secureStore: { readSecret, writeSecret, clearSecret },
  serverUrl,
  send: (...call) => fetch(...call),
  clock: () => Date.now(),
  claimStorage,
});
