/** The page comes from the server whenever that answers, so a reload brings the new version. */
export const reloadApp: (() => void) | undefined = () => window.location.reload();

/** Rejects where a reload would end on the browser's own error page: offline, with no copy of the app kept. */
export const reloadIfReachable: (() => Promise<void>) | undefined = async () => {
  if (!(await fetch('/')).ok) throw new Error('The page is not being served');
  window.location.reload();
};

/** A browser asks only once a page for a file of code, so asking offline would also spoil it for later. */
export const canLoadCode = (): boolean => navigator.onLine || !!navigator.serviceWorker?.controller;
