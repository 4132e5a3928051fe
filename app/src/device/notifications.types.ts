import type { LocalDate } from '@protocol/core/calendar';

export interface PendingNotification {
  id: string;
  instant: number;
  title: string;
  body: string;
  /** The day that a tap opens. */
  date: LocalDate;
}

/** `inexact` is Android without its alarm permission. `blocked` is a browser that will not ask again. */
export type NotificationAccess = 'granted' | 'inexact' | 'denied' | 'blocked';

export interface Notifications {
  readAccess: () => Promise<NotificationAccess>;
  /** Shows the system's question, if it will still ask. */
  requestAccess: () => Promise<void>;
  /** Leads to wherever the patient can give what is missing. */
  repairAccess: (access: NotificationAccess) => Promise<void>;
  /**
   * Makes these the only ones. One whose time has come is never sent anew. It stays, on show or late, only while its
   * words hold, so that nobody is prompted to take a dose twice.
   */
  schedule: (wanted: readonly PendingNotification[], access: NotificationAccess) => Promise<void>;
  /** Removes the pending ones and those on show. */
  cancelAll: () => Promise<void>;
  /** Also reports the tap that started the app. */
  onTap: (listener: (date: LocalDate) => void) => () => void;
}
