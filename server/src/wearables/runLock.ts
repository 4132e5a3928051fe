import { MINUTE_MS } from '@protocol/core/calendar';
import { isLeased, takeLease, type Lease, type LeaseKey } from '../db/lease';
import type { Services } from '../services';

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

// Renewed before every call to a provider, and far longer than one.
const HOLD_MS = 2 * MINUTE_MS;

const keyOf = (userId: string): LeaseKey => ({ user_id: userId, name: 'device-run' });

export const isRunning = (services: Services, userId: string): Promise<boolean> => isLeased(services, keyOf(userId));

/** The right to run a patient's sync, and so to refresh tokens. Undefined if a run is under way, or began in the last 15 minutes. */
export const claimRun = async (services: Services, userId: string): Promise<Lease | undefined> => {
  const started_at = services.now();
  const mayStart = await services.db
    .insertInto('device_runs')
    .values({ user_id: userId, started_at })
    .onConflict((conflict) =>
      conflict
        .column('user_id')
        .doUpdateSet({ started_at })
        .where('device_runs.started_at', '<=', started_at - SYNC_INTERVAL_MS),
    )
    .returning('user_id')
    .executeTakeFirst();
  return mayStart && takeLease(services, keyOf(userId), HOLD_MS);
};
