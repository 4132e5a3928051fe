// Keeps the app's own files so that it opens offline, and answers taps on reminders. API calls and media pass by.
export {};

interface WorkerEvent {
  request: Request;
  notification: Notification;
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
    openWindow(url: string): Promise<unknown>;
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

const storeShell = async (): Promise<void> => {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(SHELL.files);
  await self.skipWaiting();
};

const dropOlderShells = async (): Promise<void> => {
  const older = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
  const tabs = older.length > 0 ? await self.clients.matchAll() : [];
  tabs.filter(({ url }) => new URL(url).pathname === '/').forEach(reloadIfOlder);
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

/** Every tab is told, since only one of them has the app open and the others wait for it to close. */
const openDay = async (date: string): Promise<unknown> => {
  const tabs = await self.clients.matchAll();
  tabs.forEach((tab) => tab.postMessage(date));
  return tabs[0] ? tabs[0].focus() : self.clients.openWindow(`/?day=${date}`);
};

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openDay(event.notification.data));
});
self.addEventListener('install', (event) => event.waitUntil(storeShell()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin || !SHELL.files.includes(pathname)) return;
  event.respondWith(pathname === '/' ? newestPage() : storedFile(pathname));
});
