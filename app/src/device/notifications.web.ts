import { i18n } from '../locales';
import { takeTurns } from '../utils/takeTurns';
import type {
  Notifications,
  ReminderButton,
  ReminderListener,
  DoseNotice,
  WantedNotifications,
} from './notifications.types';
import { reviewShown } from './shownNotifications';

// A browser has no alarms, so this reminds only while the page is open.

/** Timers stand still while a computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT_MS = 30_000;
const BUTTONS: ReminderButton[] = ['done', 'later'];

let pending: readonly DoseNotice[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;
let listener: ReminderListener | undefined;
const shownByPage = new Set<Notification>();
// Chromium forgets a notification if the list is read while it is being shown, so the two take turns.
const inTurn = takeTurns();

const showFromPage = ({ title, date }: DoseNotice, options: NotificationOptions): void => {
  const notification = new Notification(title, options);
  shownByPage.add(notification);
  notification.onclose = (): void => void shownByPage.delete(notification);
  notification.onclick = (): void => {
    window.focus();
    listener?.onTap(date);
  };
};

/** Only a service worker's notification can have buttons, and only in a browser that has `maxActions`. */
const show = async (reminder: DoseNotice, silent = false): Promise<void> => {
  const options = { body: reminder.body, tag: reminder.id, requireInteraction: true, silent, data: reminder };
  const worker = 'maxActions' in Notification ? await navigator.serviceWorker?.getRegistration() : undefined;
  if (!worker?.active) return showFromPage(reminder, options);
  const buttons = reminder.doses.length > 0 ? BUTTONS : [];
  const actions = buttons.map((action) => ({ action, title: i18n.t(`reminders.buttons.${action}`) }));
  return worker.showNotification(reminder.title, { ...options, actions } as NotificationOptions);
};

const showInTurn = (reminder: DoseNotice): Promise<void> => inTurn(() => show(reminder));

const updateShown = async (standing: WantedNotifications['standing']): Promise<void> => {
  const worker = await navigator.serviceWorker?.getRegistration();
  const all = [...shownByPage, ...((await worker?.getNotifications?.()) ?? [])];
  const shown = all.flatMap(({ data }): DoseNotice[] => (data?.key ? [data] : []));
  const { withdrawn, reworded } = reviewShown([...new Map(shown.map((each) => [each.id, each])).values()], standing);
  for (const notification of all) {
    const isWithdrawn = !notification.data?.key || withdrawn.includes(notification.tag);
    if (isWithdrawn) notification.close();
    if (isWithdrawn || reworded.some(({ id }) => id === notification.tag)) shownByPage.delete(notification);
  }
  await Promise.all(reworded.map((each) => show(each, true)));
};

const showDue = (): void => {
  clearTimeout(timer);
  const now = Date.now();
  // After a sleep, only the newest of each reminder that still holds.
  const due = new Map(
    pending.filter(({ instant, expiresAt }) => instant <= now && now < expiresAt).map((each) => [each.key, each]),
  );
  const isPassed = pending.some(({ instant }) => instant <= now);
  pending = pending.filter(({ instant }) => instant > now);
  if (pending[0]) timer = setTimeout(showDue, Math.min(pending[0].instant - now, LONGEST_WAIT_MS));
  if (isPassed) void Promise.allSettled([...due.values()].map(showInTurn)).then(listener?.onDelivery);
};

const ACCESS = { granted: 'granted', default: 'denied', denied: 'blocked' } as const;

// Safari on an iPhone has no notifications in a tab.
const isSupported = (): boolean => 'Notification' in window;

const requestAccess = async (): Promise<void> => {
  if (isSupported()) await Notification.requestPermission();
};

export const notifications: Notifications = {
  readAccess: async () => (isSupported() ? ACCESS[Notification.permission] : 'blocked'),
  requestAccess,
  repairAccess: requestAccess,
  schedule: (wanted, access) => {
    // A timer may run late. What it still owes is shown as it reads now.
    const overdue = wanted.standing.filter(({ id }) => pending.some((each) => each.id === id));
    pending = access === 'granted' ? [...overdue, ...wanted.pending] : [];
    // This goes first, or it would withdraw one that has fallen due since `wanted` was worked out.
    const updated = inTurn(() => updateShown(wanted.standing));
    showDue();
    return updated;
  },
  show: showInTurn,
  cancelAll: () => {
    pending = [];
    return inTurn(() => updateShown([]));
  },
  listen: (heard) => {
    listener = heard;
    // The service worker passes each press on, to a page that it opens if there is none.
    navigator.serviceWorker?.addEventListener('message', ({ data }) => {
      const reminder: DoseNotice | undefined = data?.reminder;
      if (!reminder?.date) return;
      if (BUTTONS.includes(data.action)) void heard.onButton(data.action, reminder);
      else heard.onTap(reminder.date);
    });
  },
  readOpeningTap: async () => undefined,
};
