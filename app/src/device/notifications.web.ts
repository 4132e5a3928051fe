import type { LocalDate } from '@protocol/core/calendar';
import { dateField } from '@protocol/core/records';
import type { Notifications, PendingNotification } from './notifications.types';

// A browser has no alarms, so this reminds only while the page is open.

/** Timers stand still while a computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT_MS = 30_000;

let pending: readonly PendingNotification[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;
let tapListener: ((date: LocalDate) => void) | undefined;
const onShow = new Set<Notification>();

const show = ({ id, title, body, date }: PendingNotification): void => {
  const options = { body, tag: id, requireInteraction: true, data: date };
  try {
    const notification = new Notification(title, options);
    onShow.add(notification);
    notification.onclose = (): void => void onShow.delete(notification);
    notification.onclick = (): void => {
      window.focus();
      notification.close();
      tapListener?.(date);
    };
  } catch {
    // Chrome on Android shows notifications only through a service worker.
    void navigator.serviceWorker.ready.then((worker) => worker.showNotification(title, options));
  }
};

const showDue = (): void => {
  clearTimeout(timer);
  const now = Date.now();
  pending.filter(({ instant }) => instant <= now).forEach(show);
  pending = pending.filter(({ instant }) => instant > now);
  if (pending[0]) timer = setTimeout(showDue, Math.min(pending[0].instant - now, LONGEST_WAIT_MS));
};

const closeAllBut = async (wanted: readonly PendingNotification[]): Promise<void> => {
  const worker = await navigator.serviceWorker?.getRegistration();
  [...onShow, ...((await worker?.getNotifications?.()) ?? [])]
    .filter((shown) => !wanted.some(({ id, body }) => id === shown.tag && body === shown.body))
    .forEach((shown) => shown.close());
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
  schedule: async (wanted, access) => {
    showDue();
    pending = access === 'granted' ? wanted.filter(({ instant }) => instant > Date.now()) : [];
    showDue();
    await closeAllBut(wanted);
  },
  cancelAll: async () => {
    pending = [];
    await closeAllBut([]);
  },
  onTap: (listener) => {
    tapListener = listener;
    const openDay = ({ data }: { data: unknown }): void => {
      const date = dateField.safeParse(data).data;
      if (date) listener(date);
    };
    // The service worker tells an open page of a tap, or else opens one with the day in its address.
    navigator.serviceWorker?.addEventListener('message', openDay);
    const asked = new URLSearchParams(location.search).get('day');
    if (asked) {
      history.replaceState(null, '', location.pathname);
      queueMicrotask(() => openDay({ data: asked }));
    }
    return () => {
      navigator.serviceWorker?.removeEventListener('message', openDay);
      tapListener = undefined;
    };
  },
};
