// Keeps the app's own files so that it opens offline, and answers taps on reminders. API calls and media pass by.
export {};

interface WorkerEvent {
  request: Request;
  notification: Notification;
  /** The button's name. Empty for a tap on the notification itself. */
  action: string;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

interface Tab {
  url: string;
  focus(): Promise<unknown>;
  navigate(url: string): Promise<unknown>;
  postMessage(message: unknown, ports?: MessagePort[]): void;
}

declare const SHELL: { version: string; files: string[] };
declare const self: {
  location: URL;
  clients: {
    claim(): Promise<void>;
    matchAll(): Promise<Tab[]>;
    openWindow(url: string): Promise<Tab | null>;
  };
  skipWaiting(): Promise<void>;
  addEventListener(
    type: 'install' | 'activate' | 'fetch' | 'notificationclick',
    listener: (event: WorkerEvent) => void,
  ): void;
};

const CACHE_PREFIX = 'shell-';
const CACHE_NAME = CACHE_PREFIX + SHELL.version;
const PAGE_TIMEOUT_MS = 3000;
const ANSWER_TIMEOUT_MS = 3000;

/** The clinic's page is on the same origin. */
const appTabs = async (): Promise<Tab[]> =>
  (await self.clients.matchAll()).filter(({ url }) => new URL(url).pathname === '/');

const storeShell = async (): Promise<void> => {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(SHELL.files);
  await self.skipWaiting();
};

const dropOlderShells = async (): Promise<void> => {
  const older = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
  if (older.length > 0) (await appTabs()).forEach(reloadIfOlder);
};

/** A tab of an older build has lost its files, and may no longer sync. A form with unsaved input asks before it goes. */
const reloadIfOlder = (tab: Tab): void => {
  const reload = setTimeout(() => void tab.navigate(tab.url).catch(() => undefined), ANSWER_TIMEOUT_MS);
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = ({ data: script }): unknown => SHELL.files.includes(script) && clearTimeout(reload);
  tab.postMessage('Which build?', [port2]);
};

const storedFile = async (path: string): Promise<Response> =>
  (await caches.match(path, { cacheName: CACHE_NAME, ignoreVary: true })) ?? fetch(path);

/** The page comes from the server when it answers, so that a new release shows on the next load. */
const newestPage = async (): Promise<Response> => {
  const response = await fetch('/', { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(() => undefined);
  return response?.ok ? response : storedFile('/');
};

/**
 * The page holds the records, so it does the work, and closes the notification once a tick is stored. Every tab is
 * told, since only one of them has the app open and the others wait for it to close.
 */
const passOnPress = async ({ action, notification }: WorkerEvent): Promise<void> => {
  const open = await appTabs();
  const tabs = open.length > 0 ? open : [await self.clients.openWindow('/')];
  tabs.forEach((tab) => tab?.postMessage({ action, reminder: notification.data }));
  if (!action) await open[0]?.focus();
};

self.addEventListener('notificationclick', (event) => event.waitUntil(passOnPress(event)));
self.addEventListener('install', (event) => event.waitUntil(storeShell()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin || !SHELL.files.includes(pathname)) return;
  event.respondWith(pathname === '/' ? newestPage() : storedFile(pathname));
});
