import { randomUUID } from 'node:crypto';
import { DEFAULT_BEDTIME, PROFILE_ID, type User } from '@protocol/core/records';
import { settlePlanInZone } from '../clinic/firstZone';
import { inTransaction } from '../db/database';
import { accountDeleted } from '../http/httpError';
import { newFeed } from '../records/feeds';
import { RecordStore, saving } from '../records/recordStore';
import type { Services } from '../services';
import { usualGlucoseUnit } from './usualUnit';

export interface NewAccount {
  email: string;
  displayName?: string;
  timezone?: string;
}

/** Returns the id of the account with this address, which is made if there is none. It takes the first zone given, and that country's glucose unit. */
export const findOrCreateAccount = (
  services: Services,
  account: NewAccount,
  freshId: string = randomUUID(),
): Promise<string> =>
  inTransaction(services.db, async (db) => {
    const { email, displayName = '', timezone = 'UTC' } = account;
    const { id } = await db
      .insertInto('users')
      .values({ id: freshId, email, created_at: services.now() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    if (id === freshId) {
      await db.insertInto('feeds').values(newFeed(id)).execute();
      const glucoseUnit = usualGlucoseUnit(timezone);
      const record = { id: PROFILE_ID, displayName, timezone, glucoseUnit, bedtime: DEFAULT_BEDTIME };
      // The earliest stamp lets the settings on a phone win, should a restore have lost the account.
      await new RecordStore({ ...services, db }, id).writeAll('server', [
        { collection: 'profile', id: PROFILE_ID, stamp: 1, record },
      ]);
      if (!account.timezone) {
        await db.insertInto('unknown_zones').values({ user_id: id }).execute();
      }
    } else if (account.timezone) {
      const { numDeletedRows } = await db.deleteFrom('unknown_zones').where('user_id', '=', id).executeTakeFirst();
      if (numDeletedRows > 0) {
        await new RecordStore({ ...services, db }, id).transaction(async (records) => {
          const profile = await records.profile();
          // The patient may have chosen a zone in the meantime.
          if (profile.timezone === 'UTC') {
            const glucoseUnit = profile.glucoseUnit === 'mg/dL' ? usualGlucoseUnit(timezone) : profile.glucoseUnit;
            await records.writeAll('server', [saving('profile', { ...profile, timezone, glucoseUnit })]);
            await settlePlanInZone(records, timezone);
          }
        });
      }
    }
    return id;
  });

export const accountIdOf = async ({ db }: Services, email: string): Promise<string | undefined> =>
  (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())?.id;

export const readUser = async (services: Services, id: string): Promise<User> => {
  const account = await services.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!account) {
    throw accountDeleted();
  }
  const profile = await new RecordStore(services, id).profile();
  const createdAt = new Date(account.created_at).toISOString();
  return { ...profile, id, email: account.email, createdAt };
};
