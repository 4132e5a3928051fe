import { randomUUID } from 'node:crypto';
import { DEFAULT_BEDTIME, PROFILE_ID, type User } from '@protocol/core/records';
import { accountDeleted } from '../http/httpError';
import { newFeed } from '../records/feeds';
import { RecordStore } from '../records/recordStore';
import type { Services } from '../services';

export interface NewAccount {
  email: string;
  displayName?: string;
  timezone?: string;
}

/** Returns the id of the account with this address, which is made if there is none. */
export const findOrCreateAccount = (services: Services, account: NewAccount): Promise<string> =>
  services.db.transaction().execute(async (db) => {
    const { email, displayName = '', timezone = 'UTC' } = account;
    const freshId = randomUUID();
    const { id } = await db
      .insertInto('users')
      .values({ id: freshId, email, created_at: services.now() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    if (id === freshId) {
      await db.insertInto('feeds').values(newFeed(id)).execute();
      const record = { id: PROFILE_ID, displayName, timezone, glucoseUnit: 'mg/dL', bedtime: DEFAULT_BEDTIME };
      // The earliest stamp lets the settings on a phone win, should a restore have lost the account.
      await new RecordStore({ ...services, db }, id).writeAll('server', [
        { collection: 'profile', id: PROFILE_ID, stamp: 1, record },
      ]);
    }
    return id;
  });

export const readUser = async (services: Services, id: string): Promise<User> => {
  const account = await services.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!account) {
    throw accountDeleted();
  }
  const profile = await new RecordStore(services, id).profile();
  const createdAt = new Date(account.created_at).toISOString();
  return { ...profile, id, email: account.email, createdAt };
};
