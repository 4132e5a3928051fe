import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import type { Db } from '../db/database';
import { isSqlite, truncateLog } from '../db/sqlite';
import { keepLogShort } from '../jobs/checkpoints';
import { FileStore, namesIn } from '../media/fileStore';
import { noteEnded } from '../operations/ledger';
import { hashToken } from '../secret';
import type { Services } from '../services';

const ROWS_AT_ONCE = 150;
// Long enough for a waiting sync to run from start to end.
const PAUSE_MS = 3;
const LOG_TRIES = 50;
const LOG_RETRY_MS = 100;

/** A local server saves the mail that it would have sent. */
const removeSavedMail = async (folder: string, email: string): Promise<void> => {
  for (const path of (await namesIn(folder)).map((name) => join(folder, name))) {
    const recipient = /^To:\s+(\S+)/m.exec(await readFile(path, 'utf8').catch(() => ''))?.[1];
    if (recipient === email) {
      await rm(path, { force: true });
    }
  }
};

/** A few at a time, so that other patients' requests get their turns in between. Rows written together lie together. */
const eraseRecords = async (db: Db, owner: string): Promise<void> => {
  // Each step starts where the last ended, since PostgreSQL would search its dead rows again.
  for (let after: number | undefined = -1; after !== undefined; await wait(PAUSE_MS)) {
    const end: { seq: number } | undefined = await db
      .selectFrom('records')
      .select('seq')
      .where('owner', '=', owner)
      .where('seq', '>', after)
      .orderBy('seq')
      .limit(1)
      .offset(ROWS_AT_ONCE)
      .executeTakeFirst();
    const owned = db.deleteFrom('records').where('owner', '=', owner);
    await (end ? owned.where('seq', '>', after).where('seq', '<=', end.seq) : owned).execute();
    await keepLogShort(db);
    after = end?.seq;
  }
};

/** SQLite's log still holds the old pages. PostgreSQL's dead rows are left to autovacuum. */
const clearLog = async (db: Db): Promise<void> => {
  for (let tries = isSqlite(db) ? LOG_TRIES : 0; tries > 0; tries--) {
    await keepLogShort(db);
    if (await truncateLog(db)) {
      return;
    }
    await wait(LOG_RETRY_MS);
  }
};

/** The records go last, since any that are left show that this was cut short. */
export const eraseHistory = async ({ db, settings }: Services, userId: string): Promise<void> => {
  await new FileStore(settings, userId).removeAll();
  await eraseRecords(db, userId);
  await clearLog(db);
};

/** Finishes the erasures that a stop, a failure or a backup caught half-way. */
export const eraseOwnerlessRecords = async (services: Services): Promise<void> => {
  const { db } = services;
  const ownerAfter = async (last: string): Promise<string | undefined> =>
    (await db.selectFrom('records').select('owner').where('owner', '>', last).orderBy('owner').limit(1).execute())[0]
      ?.owner;
  for (let owner = await ownerAfter(''); owner; owner = await ownerAfter(owner)) {
    if (
      await db.selectFrom('deleted_accounts').selectAll().where('id_hash', '=', hashToken(owner)).executeTakeFirst()
    ) {
      await eraseHistory(services, owner);
    }
  }
  // A long backup may have been reading the log when the last one ended.
  await clearLog(db);
};

/** After this nobody can reach the account, and its address is free. `eraseHistory` must follow. */
export const endAccount = async (services: Services, userId: string): Promise<void> => {
  const { settings, secret } = services;
  await noteEnded(settings, 'account', userId);
  for (const listener of services.erasureListeners) {
    await listener(userId);
  }
  const email = await services.db.transaction().execute(async (db) => {
    // The feed goes first: that waits for a write in progress, and stops any that follow.
    await db.deleteFrom('feeds').where('owner', '=', userId).execute();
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
  if (email) {
    await removeSavedMail(join(settings.dataDir, 'mail'), email);
  }
};

/** Only an opaque note of the deletion remains. */
export const eraseAccount = async (services: Services, userId: string): Promise<void> => {
  await endAccount(services, userId);
  await eraseHistory(services, userId);
};
