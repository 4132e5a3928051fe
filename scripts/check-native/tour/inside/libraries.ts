// The native halves of the libraries that are not Expo's.
import type { Kept } from '../scene';
import { answering, host, lenient, scene } from './engine';

const { kept } = scene;

type Notification = Kept['alarms'][string]['notification'];

/** The notifications on show, by id. */
export const shown = new Map<string, Notification>();

/** The files that the app has handed to the share sheet. */
export const shared: string[] = [];

const dropAlarms = (ids: string[]): void => ids.forEach((id) => delete kept.alarms[id]);
const dropShown = (ids: string[]): void => ids.forEach((id) => shown.delete(id));
const [ONLY_SHOWN, ONLY_ALARMS] = [1, 2];
const allowed = answering({ authorizationStatus: 1, android: { alarm: 1 } });

const notifee = {
  ANDROID_API_LEVEL: 36,
  getNotificationSettings: allowed,
  requestPermission: allowed,
  isChannelBlocked: answering(false),
  createChannel: answering(),
  setNotificationCategories: answering(),
  getInitialNotification: answering(null),
  getTriggerNotificationIds: async () => Object.keys(kept.alarms),
  getDisplayedNotifications: async () => [...shown].map(([id, notification]) => ({ id, notification })),
  displayNotification: async (notification: Notification) => shown.set(notification.id, notification),
  createTriggerNotification: async (notification: Notification, { timestamp }: { timestamp: number }) => {
    kept.alarms[notification.id] = { notification, at: timestamp };
  },
  cancelAllNotifications: async () => {
    kept.alarms = {};
    shown.clear();
  },
  cancelAllNotificationsWithIds: async (ids: string[], kind?: number) => {
    if (kind !== ONLY_SHOWN) dropAlarms(ids);
    if (kind !== ONLY_ALARMS) dropShown(ids);
  },
  cancelTriggerNotificationsWithIds: async (ids: string[]) => dropAlarms(ids),
  cancelDisplayedNotificationsWithIds: async (ids: string[]) => dropShown(ids),
};

const asyncStorage = {
  getKeys: async () => Object.keys(kept.storage),
  getValues: async (_database: string, keys: string[]) =>
    keys.map((key) => ({ key, value: kept.storage[key] ?? null })),
  setValues: async (_database: string, entries: { key: string; value: string }[]) => {
    entries.forEach(({ key, value }) => (kept.storage[key] = value));
    return entries;
  },
  removeValues: async (_database: string, keys: string[]) => keys.forEach((key) => delete kept.storage[key]),
  clearStorage: async () => void (kept.storage = {}),
};

const keychain = {
  getGenericPasswordForOptions: async () => kept.secret !== null && { password: kept.secret },
  setGenericPasswordForOptions: async (options: object, _account: string, secret: string) => {
    kept.secret = secret;
    return options;
  },
  resetGenericPasswordForOptions: async () => {
    kept.secret = null;
    return true;
  },
};

/** These libraries put a C++ object on the global object, and check that it came. */
const installing = (name: string, object: object) => (): boolean => Boolean((host[name] = object));

// Worklets would run on the interface's thread, which is not here, so each is given an empty handle.
const worklets = new Proxy({}, { get: (_target, name) => () => (name === 'getStaticFeatureFlag' ? false : {}) });

const nitro = lenient({ version: '0.37.2', createHybridObject: () => lenient({}), box: (object: object) => object });

export const libraryModules: Record<string, object> = {
  CookieManager: { clearAll: answering(true) },
  NitroModules: { install: () => void (host.NitroModulesProxy = nitro) },
  NotifeeApiModule: notifee,
  ReanimatedModule: { installTurboModule: installing('__reanimatedModuleProxy', lenient({})) },
  RNAsyncStorage: asyncStorage,
  RNCNetInfo: { getCurrentState: answering({ type: 'wifi', isConnected: true, isInternetReachable: true }) },
  RNGestureHandlerModule: { install: () => true },
  RNKeychainManager: keychain,
  RNShare: {
    open: async ({ url, urls = [url] }: { url: string; urls?: string[] }) => ({ success: shared.push(...urls) > 0 }),
  },
  WorkletsModule: { installTurboModule: installing('__workletsModuleProxy', worklets) },
};
