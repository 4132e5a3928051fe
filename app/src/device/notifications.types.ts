import type { LocalDate } from '@protocol/core/calendar';
import type { Task } from '@protocol/core/records';

export type NamedDose = Pick<Task, 'taskId' | 'title' | 'dose'>;

/** Its times are by the device's clock. */
export interface DoseNotice {
  id: string;
  /** The same for a reminder and its repeats, of which only the newest stays on show. */
  key: string;
  instant: number;
  expiresAt: number;
  title: string;
  body: string;
  /** The day that a tap opens and that the button ticks. */
  date: LocalDate;
  /** With none it has no buttons. */
  doses: NamedDose[];
}

export interface WantedNotifications {
  /** Soonest first. */
  pending: readonly DoseNotice[];
  /** Those whose time has come and that may stay, as they read now. One that was swiped away does not return. */
  standing: readonly DoseNotice[];
}

export type ReminderButton = 'done' | 'later';

export interface ReminderListener {
  /** A tap on the notification itself. */
  onTap: (date: LocalDate) => void;
  /** The system may stop the app once this or `onDelivery` has resolved. */
  onButton: (button: ReminderButton, notification: DoseNotice) => Promise<void>;
  onDelivery: () => Promise<void>;
}

/** `inexact` is Android without its alarm permission. `blocked` is a browser that will not ask again. */
export type NotificationAccess = 'granted' | 'inexact' | 'denied' | 'blocked';

export interface Notifications {
  readAccess: () => Promise<NotificationAccess>;
  /** Shows the system's question, if it will still ask. */
  requestAccess: () => Promise<void>;
  /** Leads to wherever the patient can give what is missing. */
  repairAccess: (access: NotificationAccess) => Promise<void>;
  /** Makes these the only ones. One on show is reworded without a sound, so that no dose is taken twice. */
  schedule: (wanted: WantedNotifications, access: NotificationAccess) => Promise<void>;
  /** Shows it at once, in place of the one with its id. */
  show: (notification: DoseNotice) => Promise<void>;
  /** Removes the pending ones and those on show. */
  cancelAll: () => Promise<void>;
  /** Call it once, before the first component, since the system may start the app for an event alone. */
  listen: (listener: ReminderListener) => void;
  /** Reports the tap that started the app, if one did. */
  readOpeningTap: () => Promise<LocalDate | undefined>;
}
