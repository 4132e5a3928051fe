import type * as Notifee from '@notifee/react-native';
import { Platform } from 'react-native';

const DIST = '../../../node_modules/@notifee/react-native/dist';
export const { AuthorizationStatus, EventType } = jest.requireActual<typeof Notifee>(`${DIST}/types/Notification`);
export const { AlarmType, TriggerType } = jest.requireActual<typeof Notifee>(`${DIST}/types/Trigger`);
export const { AndroidCategory, AndroidImportance, AndroidNotificationSetting, AndroidStyle } = jest.requireActual<
  typeof Notifee
>(`${DIST}/types/NotificationAndroid`);

// The library's own checks, which run before anything reaches its native side.
const { default: validateNotification } = jest.requireActual(`${DIST}/validators/validateNotification`);
const { default: validateTrigger } = jest.requireActual(`${DIST}/validators/validateTrigger`);
const { default: validateChannel } = jest.requireActual(`${DIST}/validators/validateAndroidChannel`);
const { default: validateCategory } = jest.requireActual(`${DIST}/validators/validateIOSCategory`);

const MOST_SHOWN_ON_ANDROID = 24;
const MOST_PENDING_ON_IOS = 64;
const isAndroid = Platform.OS === 'android';

type Handler = (event: Notifee.Event) => unknown;
type Alarm = { notification: Notifee.Notification; trigger: Notifee.TimestampTrigger };

let inBackground: Handler | undefined;
let inFront: Handler | undefined;
let categories: Notifee.IOSNotificationCategory[] = [];
const blockedChannels = new Set<string>();
const shownUntil = new Map<string, number>();

const emit = async (type: Notifee.EventType, detail: Notifee.EventDetail): Promise<unknown> =>
  (phone.isAppInFront ? inFront : inBackground)?.({ type, detail });

const soonestFirst = (): Alarm[] =>
  [...phone.pending.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);

const dropTimedOut = (): void =>
  [...phone.shown.keys()].forEach((id) => (shownUntil.get(id) ?? Infinity) <= Date.now() && phone.shown.delete(id));

/** Android drops it without a word if its channel is blocked, or too many are on show. */
const post = (notification: Notifee.Notification): void => {
  const { id = '', android, ios } = notification;
  if (isAndroid && blockedChannels.has(android?.channelId ?? '')) return;
  dropTimedOut();
  const isUpdate = phone.shown.has(id);
  if (isAndroid && !isUpdate && phone.shown.size >= MOST_SHOWN_ON_ANDROID) return;
  phone.shown.set(id, notification);
  phone.mostShown = Math.max(phone.mostShown, phone.shown.size);
  shownUntil.set(id, isAndroid ? Date.now() + (android?.timeoutAfter ?? Infinity) : Infinity);
  if (isAndroid ? !(isUpdate && android?.onlyAlertOnce) : ios?.sound)
    phone.heard.push({ ...notification, at: Date.now() });
};

/** iOS runs no code for a delivery unless the app is in front. */
const deliverDue = async (): Promise<void> => {
  const due = soonestFirst().filter(({ trigger }) => trigger.timestamp <= Date.now());
  for (const { notification } of due) {
    phone.pending.delete(notification.id ?? '');
    post(notification);
  }
  if (isAndroid || phone.isAppInFront) {
    await Promise.all(due.map(({ notification }) => emit(EventType.DELIVERED, { notification })));
  }
};

/** For tests: what the phone holds and allows, and what happens to it. They need Jest's fake clock. */
export const phone = {
  pending: new Map<string, Alarm>(),
  shown: new Map<string, Notifee.Notification>(),
  /** Every notification that made a sound. */
  heard: [] as (Notifee.Notification & { at: number })[],
  mostShown: 0,
  isAppInFront: false,
  launchedBy: null as Notifee.InitialNotification | null,
  authorizationStatus: AuthorizationStatus.AUTHORIZED,
  alarm: AndroidNotificationSetting.ENABLED,

  /** Lets time pass, and each alarm go off at its own. */
  async runUntil(time: string | number): Promise<void> {
    const end = new Date(time).getTime();
    for (let next = soonestFirst()[0]; next && next.trigger.timestamp <= end; next = soonestFirst()[0]) {
      jest.setSystemTime(Math.max(Date.now(), next.trigger.timestamp));
      await deliverDue();
    }
    jest.setSystemTime(end);
    dropTimedOut();
  },

  /** The phone is off until then. Android forgets what was on show, and sets off every missed alarm at once. */
  async restartAt(time: string): Promise<void> {
    if (isAndroid) phone.shown.clear();
    jest.setSystemTime(new Date(time));
    await deliverDue();
  },

  /** Presses the button with this label, or else the notification itself. iOS then removes it, whatever the app does. */
  async press(notification: Notifee.Notification, label?: string): Promise<void> {
    const buttons = isAndroid
      ? notification.android?.actions?.map(({ title, pressAction: { id } }) => ({ id, title }))
      : categories.find(({ id }) => id === notification.ios?.categoryId)?.actions;
    const id = label ? buttons?.find(({ title }) => title === label)?.id : 'default';
    if (!id) throw new Error(`The notification has no button "${label}"`);
    if (!isAndroid || notification.android?.autoCancel !== false) phone.shown.delete(notification.id ?? '');
    phone.launchedBy = { notification, pressAction: { id } };
    await emit(label ? EventType.ACTION_PRESS : EventType.PRESS, phone.launchedBy);
  },
};

const settings = async () =>
  ({
    authorizationStatus: phone.authorizationStatus,
    android: { alarm: phone.alarm },
  }) as Notifee.NotificationSettings;

const notifee: Partial<typeof Notifee.default> = {
  getNotificationSettings: jest.fn(settings),
  requestPermission: jest.fn(settings),
  isChannelBlocked: jest.fn(async () => false),
  createChannel: jest.fn(async (channel) => {
    if (channel.importance === AndroidImportance.NONE) blockedChannels.add(channel.id);
    return validateChannel(channel).id;
  }),
  setNotificationCategories: jest.fn(async (given) => void (categories = given.map(validateCategory))),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    const { id } = validateNotification(notification);
    validateTrigger(trigger);
    phone.pending.set(id, { notification, trigger: trigger as Notifee.TimestampTrigger });
    if (!isAndroid && phone.pending.size > MOST_PENDING_ON_IOS) {
      phone.pending.delete(soonestFirst().at(-1)?.notification.id ?? '');
    }
    return id;
  }),
  displayNotification: jest.fn(async (notification) => {
    const { id } = validateNotification(notification);
    post(notification);
    if (isAndroid) void emit(EventType.DELIVERED, { notification });
    return id;
  }),
  getTriggerNotificationIds: jest.fn(async () => [...phone.pending.keys()]),
  // Android stops the alarm at once, but deletes its record on another thread, after the call has resolved.
  cancelTriggerNotifications: jest.fn(async (ids = [...phone.pending.keys()]) => {
    const remove = (): void => ids.forEach((id) => phone.pending.delete(id));
    remove();
    if (isAndroid) setTimeout(remove);
  }),
  getDisplayedNotifications: jest.fn(async () => {
    dropTimedOut();
    return [...phone.shown].map(([id, notification]) => ({ id, notification }) as Notifee.DisplayedNotification);
  }),
  cancelDisplayedNotifications: jest.fn(async (ids = []) => ids.forEach((id) => phone.shown.delete(id))),
  cancelAllNotifications: jest.fn(async () => [phone.pending, phone.shown].forEach((held) => held.clear())),
  getInitialNotification: jest.fn(async () => {
    const { launchedBy } = phone;
    phone.launchedBy = null;
    return launchedBy;
  }),
  onForegroundEvent: jest.fn((handler) => {
    inFront = handler;
    return () => (inFront = undefined);
  }),
  onBackgroundEvent: jest.fn((handler) => void (inBackground = handler)),
  openNotificationSettings: jest.fn(async () => undefined),
  openAlarmPermissionSettings: jest.fn(async () => undefined),
};

export default notifee;
