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
import { takeTurns } from '../utils/takeTurns';
import type { NotificationAccess, Notifications, PendingNotification } from './notifications.types';

const CHANNEL = 'reminders';

/** Each pending notification's signature. Those of an earlier run have none, since a forced stop drops their alarms. */
let scheduled: Map<string, string | null> | undefined;
let tapListener: ((date: LocalDate) => void) | undefined;
/** A tap that came while the app was still opening. */
let unheardTap: LocalDate | undefined;

/** One job at a time, so that a sign-out's cancelling comes after any scheduling that is under way. */
const inTurn = takeTurns();

const asHtml = (character: string): string => (character === '\n' ? '<br>' : `&#${character.charCodeAt(0)};`);

// Android reads a notification's text as HTML.
const systemText = (body: string): string => (Platform.OS === 'android' ? body.replace(/[&<>\n]/g, asHtml) : body);

const create = ({ id, instant, title, body, date }: PendingNotification, isExact: boolean): Promise<string> => {
  const text = systemText(body);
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

const replacePending = async (wanted: readonly PendingNotification[], access: NotificationAccess): Promise<void> => {
  if (!scheduled) {
    await notifee.createChannel({
      id: CHANNEL,
      name: i18n.t('reminders.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    scheduled = new Map((await notifee.getTriggerNotificationIds()).map((id) => [id, null]));
  }
  const held = scheduled;
  const signatureOf = (notification: PendingNotification): string => JSON.stringify([notification, access]);
  const isHeld = (notification: PendingNotification): boolean =>
    held.get(notification.id) === signatureOf(notification);
  const isAhead = ({ instant }: PendingNotification): boolean => instant > Date.now();

  // On Android a cancel goes on after it has resolved, and would take a new copy too. So a changed one is overwritten.
  const kept = new Set(wanted.filter((each) => isAhead(each) || isHeld(each)).map(({ id }) => id));
  const outdated = [...held.keys()].filter((id) => !kept.has(id));
  if (outdated.length > 0) await notifee.cancelTriggerNotifications(outdated);
  outdated.forEach((id) => held.delete(id));

  for (const notification of wanted) {
    if (isAhead(notification) && !isHeld(notification)) {
      await create(notification, access === 'granted');
      held.set(notification.id, signatureOf(notification));
    }
  }
};

const withdrawOutdated = async (wanted: readonly PendingNotification[]): Promise<void> => {
  const texts = new Map(wanted.map(({ id, body }) => [id, systemText(body)]));
  // A player's notification is listed too, and has no date.
  const outdated = (await notifee.getDisplayedNotifications()).flatMap(({ id, notification: { data, body } }) =>
    id && data?.date && body !== texts.get(id) ? [id] : [],
  );
  if (outdated.length > 0) await notifee.cancelDisplayedNotifications(outdated);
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
  schedule: (wanted, access) => inTurn(() => replacePending(wanted, access).then(() => withdrawOutdated(wanted))),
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
