import { setTimeout as delay } from 'node:timers/promises';
import { HttpError } from '../http/httpError';
import { randomToken } from '../secret';
import type { Services } from '../services';

const RENEW_MS = 1000;
// It lapses only if its instance died.
const LEASE_MS = 15_000;
const RETRY_MS = 50;
// Longer than a lease, and shorter than the 30 s after which the app gives up.
const LONGEST_WAIT_MS = 20_000;

interface UploadKey {
  user_id: string;
  upload_id: string;
}

/** Takes the lock if it is free or has lapsed. Otherwise asks its holder to let go. */
const claim = async ({ db, now }: Services, key: UploadKey, holder: string): Promise<boolean> => {
  const lease = { holder, held_until: now() + LEASE_MS, is_wanted: 0 as const };
  const claimed = await db
    .insertInto('upload_locks')
    .values({ ...key, ...lease })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'upload_id']).doUpdateSet(lease).where('upload_locks.held_until', '<=', now()),
    )
    .returning('holder')
    .executeTakeFirst();
  if (!claimed) {
    await db
      .updateTable('upload_locks')
      .set({ is_wanted: 1 })
      .where((eb) => eb.and({ ...key, is_wanted: 0 }))
      .execute();
  }
  return Boolean(claimed);
};

/**
 * Runs `work` alone on an upload, across instances. The newer request wins, because the older is usually a dead
 * connection of the same phone: `interrupt` must make `work` end soon.
 */
export const withUploadLock = async <T>(
  services: Services,
  key: UploadKey,
  { work, interrupt }: { work: () => Promise<T>; interrupt: () => void },
): Promise<T> => {
  const { db, now } = services;
  const mine = { ...key, holder: randomToken(12) };
  const deadline = performance.now() + LONGEST_WAIT_MS;
  while (!(await claim(services, key, mine.holder))) {
    if (performance.now() > deadline) {
      throw new HttpError(423, 'This upload is busy. Try again in a moment');
    }
    await delay(RETRY_MS);
  }
  const renewal = setInterval(() => {
    db.updateTable('upload_locks')
      .set({ held_until: now() + LEASE_MS })
      .where((eb) => eb.and(mine))
      .returning('is_wanted')
      .executeTakeFirst()
      .then((lock) => lock?.is_wanted === 0 || interrupt(), interrupt);
  }, RENEW_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await db
      .deleteFrom('upload_locks')
      .where((eb) => eb.and(mine))
      .execute();
  }
};
