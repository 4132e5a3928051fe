import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME } from '../constants/storage';
import { serverUrl } from '../device/buildSettings';
import { claimStorage } from '../device/storageClaim';
import { clearSecret, readSecret, writeSecret } from '../device/secureStore';
import { createAppStore } from './createAppStore';

export { RecordGoneError, type Change } from './changes';
export type { CountedSeries, DayCounts } from './digests';
export { queries, type Query } from './queries';
export type { Refusal } from './refusals';
export type { OwnEdit } from './ownEdits';
export type { Replica, Undo } from './replica';
export type { DatedSeries, RecordIn, UndatedSeries } from './series';
export type { SessionState } from './session';
export { connection, onWakeUp, trackConnection } from './wakeUps';

/** The app's one store. Screens reach it through hooks. */
export const { replica, session, syncLoop, api } = createAppStore({
  storage: createAsyncStorage(DATABASE_NAME),
  secureStore: { readSecret, writeSecret, clearSecret },
  serverUrl,
  send: (...call) => fetch(...call),
  clock: () => Date.now(),
  claimStorage,
});

/** Every time that the app shows or records comes from here, never from `Date.now()`. */
export const { clock } = replica;
