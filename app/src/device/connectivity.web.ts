/** Calls back now and on every change. */
export const watchConnection = (listener: (isConnected: boolean) => void): (() => void) => {
  const report = (): void => listener(navigator.onLine);
  const watch = new AbortController();
  window.addEventListener('online', report, watch);
  window.addEventListener('offline', report, watch);
  report();
  return () => watch.abort();
};
