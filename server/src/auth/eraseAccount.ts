import { hashToken } from '../secret';
import type { Services } from '../services';

/** Erases every record at once and ends every session. Only an opaque note of the deletion remains. */
export const eraseAccount = async (services: Services, userId: string): Promise<void> => {
  for (const listener of services.erasureListeners) {
    await listener(userId);
  }
  await services.db.transaction().execute(async (db) => {
    // The feed goes first: that waits for a write in progress, and stops any that follow.
    await db.deleteFrom('feeds').where('owner', '=', userId).execute();
    await db.deleteFrom('records').where('owner', '=', userId).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await db
      .insertInto('deleted_accounts')
      .values({ id_hash: hashToken(userId), deleted_at: services.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
};
