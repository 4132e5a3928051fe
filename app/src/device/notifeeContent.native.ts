import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../locales';
import type { ReminderButton, DoseNotice } from './notifications.types';

export const CHANNEL = 'reminders';
/** Android shows nothing from a channel of no importance, yet Notifee reports the delivery and so runs the app. */
export const UNSEEN_CHANNEL = { id: 'unseen', importance: AndroidImportance.NONE };

const CATEGORY = 'doses';
const BUTTONS: ReminderButton[] = ['done', 'later'];
const SILENT_IN_FRONT = { banner: false, sound: false, list: true };

const labelOf = (id: ReminderButton): string => i18n.t(`reminders.buttons.${id}`);

export const isButton = (id: string | undefined): id is ReminderButton => BUTTONS.some((button) => button === id);

export const iosCategory = (): IOSNotificationCategory => ({
  id: CATEGORY,
  actions: BUTTONS.map((id) => ({ id, title: labelOf(id) })),
});

const asHtml = (character: string): string => (character === '\n' ? '<br>' : `&#${character.charCodeAt(0)};`);

// Android reads a notification's text as HTML.
const systemText = (body: string): string => (Platform.OS === 'android' ? body.replace(/[&<>\n]/g, asHtml) : body);

/** `alarm` comes at its time; `aloud` and `quiet` are shown now. */
export type Delivery = 'alarm' | 'aloud' | 'quiet';

/** An alarm that only runs the app. Android 7 has no channels and shows it silently, until the app withdraws it. */
export const toUnseenAlarm = ({ id, date }: DoseNotice): Notification => ({
  id,
  title: i18n.t('common.checking'),
  data: { date, delivery: 'alarm' },
  android: { channelId: UNSEEN_CHANNEL.id, smallIcon: 'ic_reminder', importance: AndroidImportance.MIN },
});

export const toNotifee = (reminder: DoseNotice, delivery: Delivery): Notification => {
  const { id, title, date, instant, expiresAt, doses } = reminder;
  const [text, hasButtons] = [systemText(reminder.body), doses.length > 0];
  return {
    id,
    title,
    body: text,
    data: { date, delivery, reminder: JSON.stringify(reminder) },
    android: {
      channelId: CHANNEL,
      smallIcon: 'ic_reminder',
      category: AndroidCategory.REMINDER,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text },
      actions: hasButtons ? BUTTONS.map((button) => ({ title: labelOf(button), pressAction: { id: button } })) : [],
      // Or a button would remove it before the tick is stored.
      autoCancel: !hasButtons,
      onlyAlertOnce: delivery === 'quiet',
      // Counted from when it shows.
      timeoutAfter: Math.max(1, expiresAt - (delivery === 'alarm' ? instant : Date.now())),
    },
    ios: {
      ...(hasButtons && { categoryId: CATEGORY }),
      ...(delivery === 'quiet'
        ? { interruptionLevel: 'passive', foregroundPresentationOptions: SILENT_IN_FRONT }
        : { interruptionLevel: 'timeSensitive', sound: 'default' }),
    },
  };
};

/** Undefined for a player's notification, for an unseen alarm, and for one that an older release made. */
export const fromNotifee = (notification: Notification | undefined): DoseNotice | undefined => {
  const text = notification?.data?.reminder;
  return typeof text === 'string' ? JSON.parse(text) : undefined;
};

export const dateIn = (notification: Notification | undefined): string | undefined => {
  const date = notification?.data?.date;
  return typeof date === 'string' ? date : undefined;
};
