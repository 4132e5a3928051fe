import { setTimeout as delay } from 'node:timers/promises';
import { askForLease, takeLease, type Lease, type LeaseKey } from '../db/lease';
import { HttpError } from '../http/httpError';
import type { Services } from '../services';

const RENEW_MS = 1000;
const LEASE_MS = 15_000;
const RETRY_MS = 50;
// Longer than a lease, and shorter than the 30 s after which the app gives up.
const LONGEST_WAIT_MS = 20_000;

const waitForLease = async (services: Services, key: LeaseKey): Promise<Lease> => {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  while (performance.now() < deadline) {
    const lease = await takeLease(services, key, LEASE_MS);
    if (lease) {
      return lease;
    }
    await askForLease(services, key);
    await delay(RETRY_MS);
  }
  throw new HttpError(423, 'This upload is busy. Try again in a moment');
};

/**
 * Runs `work` alone on an upload, across instances. The newer request wins, because the older is usually a dead
 * connection of the same phone: `interrupt` must make `work` end soon.
 */
export const withUploadLock = async <T>(
  services: Services,
  key: LeaseKey,
  { work, interrupt }: { work: () => Promise<T>; interrupt: () => void },
): Promise<T> => {
  const lease = await waitForLease(services, key);
  const renewal = setInterval(() => {
    lease.renew().then((state) => state === 'held' || interrupt(), interrupt);
  }, RENEW_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await lease.release();
  }
};
