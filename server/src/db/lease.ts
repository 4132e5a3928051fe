import { randomToken } from '../secret';
import type { Db } from './database';

export interface LeaseKey {
  user_id: string;
  name: string;
}

interface Context {
  db: Db;
  now: () => number;
}

/** The right to do one of a patient's jobs, across instances. Renewed in time, it lapses only if its instance died. */
export interface Lease {
  /** `wanted` means that it is still held, but that someone has asked for it. */
  renew: () => Promise<'held' | 'wanted' | 'lost'>;
  release: () => Promise<unknown>;
}

/** Undefined if someone else holds it. */
export const takeLease = async ({ db, now }: Context, key: LeaseKey, lifeMs: number): Promise<Lease | undefined> => {
  const terms = { holder: randomToken(12), held_until: now() + lifeMs, is_wanted: 0 as const };
  const mine = { ...key, holder: terms.holder };
  const taken = await db
    .insertInto('leases')
    .values({ ...key, ...terms })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'name']).doUpdateSet(terms).where('leases.held_until', '<=', now()),
    )
    .returning('holder')
    .executeTakeFirst();
  return (
    taken && {
      renew: async () => {
        const held = await db
          .updateTable('leases')
          .set({ held_until: now() + lifeMs })
          .where((eb) => eb.and(mine))
          .returning('is_wanted')
          .executeTakeFirst();
        return held?.is_wanted ? 'wanted' : held ? 'held' : 'lost';
      },
      release: () =>
        db
          .deleteFrom('leases')
          .where((eb) => eb.and(mine))
          .execute(),
    }
  );
};

export const askForLease = ({ db }: Context, key: LeaseKey): Promise<unknown> =>
  db
    .updateTable('leases')
    .set({ is_wanted: 1 })
    .where((eb) => eb.and({ ...key, is_wanted: 0 }))
    .execute();

export const isLeased = async ({ db, now }: Context, key: LeaseKey): Promise<boolean> =>
  Boolean(
    await db
      .selectFrom('leases')
      .select('holder')
      .where((eb) => eb.and({ ...key }))
      .where('held_until', '>', now())
      .executeTakeFirst(),
  );
