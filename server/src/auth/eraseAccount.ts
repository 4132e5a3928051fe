import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { isSqlite } from '../db/sqlite';
import { FileStore, namesIn } from '../media/fileStore';
import { forgetSessions } from '../operations/keptSessions';
import { noteEnded } from '../operations/ledger';
import { hashToken } from '../secret';
import type { Services } from '../services';

/** A local server saves the mail that it would have sent. */
const removeSavedMail = async (folder: string, email: string): Promise<void> => {
  for (const path of (await namesIn(folder)).map((name) => join(folder, name))) {
    const recipient = /^To:\s+(\S+)/m.exec(await readFile(path, 'utf8').catch(() => ''))?.[1];
    if (recipient === email) {
      await rm(path, { force: true });
    }
  }
};

/** Erases every record and file at once and ends every session. Only an opaque note of the deletion remains. */
export const eraseAccount = async (services: Services, userId: string): Promise<void> => {
  const { settings, secret } = services;
  await noteEnded(settings, 'account', userId);
  for (const listener of services.erasureListeners) {
    await listener(userId);
  }
  const email = await services.db.transaction().execute(async (db) => {
    // The feed goes first: that waits for a write in progress, and stops any that follow.
    await db.deleteFrom('feeds').where('owner', '=', userId).execute();
    await db.deleteFrom('records').where('owner', '=', userId).execute();
    const user = await db.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
    if (user) {
      await db.deleteFrom('sign_in_codes').where('address_hash', '=', secret.sign('address', user.email)).execute();
    }
    await db
      .insertInto('deleted_accounts')
      .values({ id_hash: hashToken(userId), deleted_at: services.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return user?.email;
  });
  await forgetSessions(settings, userId);
  await new FileStore(settings, userId).removeAll();
  if (email) {
    await removeSavedMail(join(settings.dataDir, 'mail'), email);
  }
  // SQLite's log still holds the old pages. PostgreSQL's dead rows are left to autovacuum.
  if (isSqlite(services.db)) {
    await sql`pragma wal_checkpoint(truncate)`.execute(services.db);
  }
};
