import { MINUTE_MS } from '@protocol/core/calendar';
import type { Services } from '../services';

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

// Renewed before every call to a provider, and far longer than one. It lapses only if the instance died.
const HOLD_MS = 2 * MINUTE_MS;

/** The right to run a patient's sync, across instances. Only its holder refreshes tokens. */
export interface RunLock {
  /** Throws if another run has taken over. */
  renew: () => Promise<void>;
  release: () => Promise<unknown>;
}

/** Undefined if a run is under way, or one began in the last 15 minutes. */
export const claimRun = async ({ db, now }: Services, userId: string): Promise<RunLock | undefined> => {
  const run = { started_at: now(), held_until: now() + HOLD_MS };
  const claimed = await db
    .insertInto('device_runs')
    .values({ user_id: userId, ...run })
    .onConflict((conflict) =>
      conflict
        .column('user_id')
        .doUpdateSet(run)
        .where('device_runs.started_at', '<=', run.started_at - SYNC_INTERVAL_MS)
        .where('device_runs.held_until', '<=', run.started_at),
    )
    .returning('user_id')
    .executeTakeFirst();
  const holdUntil = (time: number): Promise<unknown> =>
    db
      .updateTable('device_runs')
      .set({ held_until: time })
      .where((eb) => eb.and({ user_id: userId, started_at: run.started_at }))
      .returning('user_id')
      .executeTakeFirst();
  return (
    claimed && {
      renew: async () => {
        if (!(await holdUntil(now() + HOLD_MS))) {
          throw new Error('Another run took over');
        }
      },
      release: () => holdUntil(0),
    }
  );
};
