import type * as Notifee from '@notifee/react-native';

const DIST = '../../../node_modules/@notifee/react-native/dist';
export const { AuthorizationStatus, EventType } = jest.requireActual<typeof Notifee>(`${DIST}/types/Notification`);
export const { AlarmType, TriggerType } = jest.requireActual<typeof Notifee>(`${DIST}/types/Trigger`);
export const { AndroidImportance, AndroidNotificationSetting, AndroidStyle } = jest.requireActual<typeof Notifee>(
  `${DIST}/types/NotificationAndroid`,
);

// The library's own checks, which run before anything reaches its native side.
const { default: validateNotification } = jest.requireActual(`${DIST}/validators/validateNotification`);
const { default: validateTrigger } = jest.requireActual(`${DIST}/validators/validateTrigger`);
const { default: validateChannel } = jest.requireActual(`${DIST}/validators/validateAndroidChannel`);

/** For tests: what the phone holds and allows. */
export const phone = {
  pending: new Map<string, Notifee.TriggerNotification>(),
  shown: new Map<string, Notifee.Notification>(),
  observers: new Set<(event: Notifee.Event) => void>(),
  launchedBy: null as Notifee.InitialNotification | null,
  authorizationStatus: AuthorizationStatus.AUTHORIZED,
  alarm: AndroidNotificationSetting.ENABLED,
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
  createChannel: jest.fn(async (channel) => validateChannel(channel).id),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    const { id } = validateNotification(notification);
    validateTrigger(trigger);
    phone.pending.set(id, { notification, trigger });
    return id;
  }),
  getTriggerNotificationIds: jest.fn(async () => [...phone.pending.keys()]),
  // Android deletes on another thread, after the call has resolved.
  cancelTriggerNotifications: jest.fn(async (ids) => {
    setTimeout(() => (ids ?? [...phone.pending.keys()]).forEach((id) => phone.pending.delete(id)));
  }),
  getDisplayedNotifications: jest.fn(async () =>
    [...phone.shown].map(([id, notification]) => ({ id, notification }) as Notifee.DisplayedNotification),
  ),
  cancelDisplayedNotifications: jest.fn(async (ids = []) => ids.forEach((id) => phone.shown.delete(id))),
  cancelAllNotifications: jest.fn(async () => [phone.pending, phone.shown].forEach((held) => held.clear())),
  getInitialNotification: jest.fn(async () => {
    const { launchedBy } = phone;
    phone.launchedBy = null;
    return launchedBy;
  }),
  onForegroundEvent: jest.fn((observer) => {
    phone.observers.add(observer);
    return () => phone.observers.delete(observer);
  }),
  onBackgroundEvent: jest.fn(),
  openNotificationSettings: jest.fn(async () => undefined),
  openAlarmPermissionSettings: jest.fn(async () => undefined),
};

export default notifee;
