import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { MINUTE_MS } from '@protocol/core/calendar';
import { Linking, Platform } from 'react-native';
import { i18n } from '../locales';
import { takeTurns } from '../utils/takeTurns';
import {
  CHANNEL,
  dateIn,
  fromNotifee,
  iosCategory,
  isButton,
  toNotifee,
  toUnseenAlarm,
  UNSEEN_CHANNEL,
} from './notifeeContent.native';
import type {
  NotificationAccess,
  Notifications,
  ReminderListener,
  DoseNotice,
  WantedNotifications,
} from './notifications.types';
import { reviewShown } from './shownNotifications';
import { deviceTimeZone } from './timeZone';

const LOOK_AHEAD = 'look-ahead';
// A dozing phone allows an app one alarm in 9 minutes, so even a late look holds up no reminder.
const LOOK_AHEAD_MS = 20 * MINUTE_MS;

/** What this run has scheduled. An earlier run's are made again, since a forced stop drops their alarms. */
const signatures = new Map<string, string>();
/** The keys of alarms that have just gone off. Android reports even one that it drops because too many are on show. */
const arrivals = new Set<string>();
let isPrepared = false;

/** One job at a time, so that a sign-out's cancelling comes after any scheduling that is under way. */
const inTurn = takeTurns();

const prepare = async (): Promise<void> => {
  if (isPrepared) return;
  const name = i18n.t('reminders.channel');
  await notifee.createChannel({ id: CHANNEL, name, importance: AndroidImportance.HIGH, sound: 'default' });
  await notifee.createChannel({ ...UNSEEN_CHANNEL, name: i18n.t('common.checking') });
  await notifee.setNotificationCategories([iosCategory()]);
  isPrepared = true;
};

/**
 * Android runs the app only after a delivery, too late to hold back a dose that was ticked or stopped elsewhere.
 * Inexact alarms get no look: they can run an hour late, and a seldom opened app may have only one an hour.
 */
const lookAheadTo = (next: DoseNotice | undefined, access: NotificationAccess): DoseNotice[] =>
  Platform.OS === 'android' && access === 'granted' && next && next.instant - LOOK_AHEAD_MS > Date.now()
    ? [{ ...next, id: `${LOOK_AHEAD}/${next.instant}`, key: LOOK_AHEAD, instant: next.instant - LOOK_AHEAD_MS }]
    : [];

/** iOS holds an alarm as a time on the clock of `zone`, the phone's, so it is set again when that changes. */
const setAlarm = async (reminder: DoseNotice, access: NotificationAccess, zone: string): Promise<void> => {
  const signature = JSON.stringify([reminder, access, zone]);
  if (signatures.get(reminder.id) === signature) return;
  const content = reminder.key === LOOK_AHEAD ? toUnseenAlarm(reminder) : toNotifee(reminder, 'alarm');
  await notifee.createTriggerNotification(content, {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(reminder.instant, Date.now() + 1000),
    alarmManager: {
      type: access === 'granted' ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
  signatures.set(reminder.id, signature);
};

/** Returns the ids that it cancelled. */
const cancelAlarmsBut = async (pending: WantedNotifications['pending']): Promise<string[]> => {
  // On Android a cancel goes on after it has resolved, and would take a new copy too. So a changed one is overwritten.
  const kept = new Set(pending.map(({ id }) => id));
  const held = new Set(await notifee.getTriggerNotificationIds());
  const outdated = [...held].filter((id) => !kept.has(id));
  if (outdated.length > 0) await notifee.cancelTriggerNotifications(outdated);
  [...signatures.keys()].filter((id) => !kept.has(id) || !held.has(id)).forEach((id) => signatures.delete(id));
  return outdated;
};

/** `overdue` are the ids of alarms that never went off, as when inexact ones run late. */
const updateShown = async (standing: WantedNotifications['standing'], overdue: readonly string[]): Promise<void> => {
  const arrived = [...arrivals];
  const ours = (await notifee.getDisplayedNotifications()).filter(({ notification }) => dateIn(notification));
  const shown = ours.flatMap(({ notification }) => fromNotifee(notification) ?? []);
  const unheard = standing.filter(
    ({ id, key }) => (overdue.includes(id) || arrived.includes(key)) && !shown.some((each) => each.id === id),
  );
  const { withdrawn, reworded } = reviewShown([...unheard, ...shown], standing);
  const unreadable = ours.flatMap(({ id, notification }) => (id && !fromNotifee(notification) ? [id] : []));
  if (withdrawn.length + unreadable.length > 0) {
    await notifee.cancelDisplayedNotifications([...withdrawn, ...unreadable]);
  }
  for (const each of reworded) await notifee.displayNotification(toNotifee(each, 'quiet'));
  for (const each of unheard.filter(({ id }) => !withdrawn.includes(id))) {
    await notifee.displayNotification(toNotifee(each, 'aloud'));
  }
  arrived.forEach((key) => arrivals.delete(key));
};

const schedule = async ({ pending, standing }: WantedNotifications, access: NotificationAccess): Promise<void> => {
  await prepare();
  const [alarms, zone] = [[...pending, ...lookAheadTo(pending[0], access)], deviceTimeZone()];
  await updateShown(standing, await cancelAlarmsBut(alarms));
  for (const alarm of alarms) await setAlarm(alarm, access, zone);
};

const report = async ({ type, detail }: Event, listener: ReminderListener): Promise<void> => {
  const { notification, pressAction } = detail;
  const [date, reminder] = [dateIn(notification), fromNotifee(notification)];
  if (type === EventType.PRESS && date) {
    listener.onTap(date);
  } else if (type === EventType.ACTION_PRESS && reminder && isButton(pressAction?.id)) {
    await listener.onButton(pressAction.id, reminder);
  } else if (type === EventType.DELIVERED && date && (notification?.data?.delivery ?? 'alarm') === 'alarm') {
    // Android also reports what the app itself shows, which would start this over.
    if (reminder && Platform.OS === 'android') arrivals.add(reminder.key);
    await listener.onDelivery();
  }
};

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
  schedule: (wanted, access) => inTurn(() => schedule(wanted, access)),
  show: (reminder) => inTurn(async () => void (await notifee.displayNotification(toNotifee(reminder, 'aloud')))),
  cancelAll: () =>
    inTurn(async () => {
      signatures.clear();
      await notifee.cancelAllNotifications();
    }),
  listen: (listener) => {
    notifee.onBackgroundEvent((event) => report(event, listener));
    notifee.onForegroundEvent((event) => void report(event, listener));
  },
  readOpeningTap: async () => {
    // Notifee also keeps the last press of a button here, though that opened nothing.
    const initial = await notifee.getInitialNotification();
    return isButton(initial?.pressAction.id) ? undefined : dateIn(initial?.notification);
  },
};
