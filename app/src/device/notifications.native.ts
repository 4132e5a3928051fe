import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { LocalDate } from '@protocol/core/calendar';
import { Linking, Platform } from 'react-native';
import { i18n } from '../locales';
import type { NotificationAccess, Notifications, PendingNotification } from './notifications.types';

const CHANNEL = 'reminders';

/** What this run of the app has scheduled. Unknown at first, since Android drops alarms on a forced stop. */
let scheduled: Map<string, { instant: number; signature: string }> | undefined;
let lastJob: Promise<unknown> = Promise.resolve();
let tapListener: ((date: LocalDate) => void) | undefined;
/** A tap that came while the app was still opening. */
let unheardTap: LocalDate | undefined;

/** One job at a time, so that a sign-out's cancelling comes after any scheduling that is under way. */
const inTurn = (job: () => Promise<void>): Promise<void> => {
  const result = lastJob.then(job);
  lastJob = result.catch(() => undefined);
  return result;
};

const create = ({ id, instant, title, body, date }: PendingNotification, isExact: boolean): Promise<string> => {
  // Android reads a notification's text as HTML.
  const text = Platform.OS === 'android' ? body.replace(/[&<>\n]/g, asHtml) : body;
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body: text,
      data: { date },
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_reminder',
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: instant,
      alarmManager: { type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
};

const asHtml = (character: string): string => (character === '\n' ? '<br>' : `&#${character.charCodeAt(0)};`);

const replacePending = async (wanted: readonly PendingNotification[], access: NotificationAccess): Promise<void> => {
  if (!scheduled) {
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel({
      id: CHANNEL,
      name: i18n.t('reminders.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  }
  const held = (scheduled ??= new Map());
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const unwanted = [...held].filter(([id]) => !wantedIds.has(id));
  // One whose time has come is left alone: an inexact alarm may still be about to show it.
  const toCancel = unwanted.filter(([, { instant }]) => instant > Date.now()).map(([id]) => id);
  if (toCancel.length > 0) await notifee.cancelTriggerNotifications(toCancel);
  unwanted.forEach(([id]) => held.delete(id));

  for (const notification of wanted) {
    const signature = JSON.stringify([notification, access]);
    if (held.get(notification.id)?.signature !== signature && notification.instant > Date.now()) {
      await create(notification, access === 'granted');
      held.set(notification.id, { instant: notification.instant, signature });
    }
  }
};

const reportTap = (notification: Notification | undefined): void => {
  const date = notification?.data?.date;
  if (typeof date === 'string') unheardTap = date;
  if (unheardTap && tapListener) {
    tapListener(unheardTap);
    unheardTap = undefined;
  }
};

const onEvent = ({ type, detail }: Event): void => {
  if (type === EventType.PRESS) reportTap(detail.notification);
};

/** Notifee wants this before the first component. It hears a tap while the app is behind another. */
export const listenInBackground = (): void => notifee.onBackgroundEvent(async (event) => onEvent(event));

const readAccess = async (): Promise<NotificationAccess> => {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'denied';
  if (Platform.OS !== 'android') return 'granted';
  if (await notifee.isChannelBlocked(CHANNEL)) return 'denied';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
};

export const notifications: Notifications = {
  readAccess,
  requestAccess: async () => void (await notifee.requestPermission()),
  repairAccess: async (access) => {
    if (access === 'inexact') return notifee.openAlarmPermissionSettings();
    await notifee.requestPermission();
    if ((await readAccess()) !== 'denied') return;
    await (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings());
  },
  schedule: (wanted, access) => inTurn(() => replacePending(wanted, access)),
  cancelAll: () =>
    inTurn(async () => {
      scheduled = undefined;
      await notifee.cancelAllNotifications();
    }),
  onTap: (listener) => {
    tapListener = listener;
    void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
    const stop = notifee.onForegroundEvent(onEvent);
    return () => {
      tapListener = undefined;
      stop();
    };
  },
};
