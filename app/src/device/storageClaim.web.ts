import { DATABASE_NAME } from '../constants/storage';

// After a reload, the page that came before needs a moment to let go.
const PATIENCE_MS = 1000;

let claim: Promise<void> | undefined;

/** Two tabs would overwrite each other's pages, so the second waits until the first is closed. */
export const claimStorage = (onBusy: () => void): Promise<void> =>
  (claim ??= new Promise((resolve, reject) => {
    const timer = setTimeout(onBusy, PATIENCE_MS);
    navigator.locks
      .request(DATABASE_NAME, () => {
        clearTimeout(timer);
        resolve();
        // Without this a browser that is short of space may drop the queue. It may still say no.
        navigator.storage.persist().catch(() => undefined);
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  }));
