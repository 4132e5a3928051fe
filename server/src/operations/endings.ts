import { eraseAccount, eraseOwnerlessRecords } from '../auth/eraseAccount';
import { RecordStore } from '../records/recordStore';
import type { Services } from '../services';
import { removeLink } from '../wearables/linking';
import { noteInUse, noteNameOf, readNotes, writeNote, type Ending } from './ledger';

/** How many of each kind the database still held. */
export type EndedAgain = Record<Ending, number>;

/** The database's deleted accounts, as the ledger names them. */
const markedAccounts = async ({ db }: Services): Promise<string[]> =>
  (await db.selectFrom('deleted_accounts').select('id_hash').execute()).map(({ id_hash }) =>
    Buffer.from(id_hash, 'base64url').toString('hex'),
  );

/** A ledger that began with an upgrade, or after a loss, lacks what had ended before. Older backups still hold that. */
const noteEarlierEndings = async (services: Services): Promise<void> => {
  const { db, settings } = services;
  if (await db.selectFrom('users').select('id').where('has_signed_in', '=', 1).limit(1).executeTakeFirst()) {
    await noteInUse(settings);
  }
  const revoked = await db.selectFrom('staff_keys').select('key_hash').where('revoked_at', 'is not', null).execute();
  for (const [kind, names] of [
    ['account', await markedAccounts(services)],
    ['staff-key', revoked.map(({ key_hash }) => noteNameOf(key_hash))],
  ] as const) {
    const notes = await readNotes(settings, kind);
    for (const name of names.filter((each) => !notes.has(each))) {
      await writeNote(settings, kind, name);
    }
  }
};

/** Tells a deleted account's other phones to wipe themselves, even if the database never knew the account. */
const markDeletedAccounts = async (services: Services): Promise<void> => {
  const { db, settings, now } = services;
  const marked = new Set(await markedAccounts(services));
  for (const name of [...(await readNotes(settings, 'account'))].filter((each) => !marked.has(each))) {
    await db
      .insertInto('deleted_accounts')
      .values({ id_hash: Buffer.from(name, 'hex').toString('base64url'), deleted_at: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

const endNoted = async <Row extends { id: string }>(
  { settings }: Services,
  kind: Ending,
  live: { execute: () => Promise<Row[]> },
  end: (row: Row) => Promise<unknown>,
): Promise<number> => {
  const notes = await readNotes(settings, kind);
  const ended = notes.size > 0 ? (await live.execute()).filter(({ id }) => notes.has(noteNameOf(id))) : [];
  for (const row of ended) {
    await end(row);
  }
  return ended.length;
};

/** Gives how many the database still held. */
export const eraseDeletedAccounts = async (services: Services): Promise<number> => {
  await noteEarlierEndings(services);
  const users = services.db.selectFrom('users').select('id');
  const count = await endNoted(services, 'account', users, ({ id }) => eraseAccount(services, id));
  await markDeletedAccounts(services);
  await eraseOwnerlessRecords(services);
  return count;
};

/** Ends whatever the ledger says has ended and the database still holds, after a restore or a crash. */
export const repeatEndings = async (services: Services): Promise<EndedAgain> => {
  const { db, now } = services;
  return {
    account: await eraseDeletedAccounts(services),
    session: await endNoted(services, 'session', db.selectFrom('sessions').select('id'), ({ id }) =>
      db.deleteFrom('sessions').where('id', '=', id).execute(),
    ),
    passkey: await endNoted(services, 'passkey', db.selectFrom('passkeys').select('id'), ({ id }) =>
      db.deleteFrom('passkeys').where('id', '=', id).execute(),
    ),
    'staff-key': await endNoted(
      services,
      'staff-key',
      db.selectFrom('staff_keys').select('key_hash as id').where('revoked_at', 'is', null),
      ({ id }) => db.updateTable('staff_keys').set({ revoked_at: now() }).where('key_hash', '=', id).execute(),
    ),
    'device-link': await endNoted(
      services,
      'device-link',
      db.selectFrom('device_links').select(['grant_id as id', 'user_id', 'provider']),
      ({ user_id, provider }) => removeLink(services, new RecordStore(services, user_id), provider),
    ),
  };
};

/** With no ledger, nothing says which of these still stand, so none does. */
export const endAllAccess = async (services: Services): Promise<void> => {
  const { db, now } = services;
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('passkeys').execute();
  await db.updateTable('staff_keys').set({ revoked_at: now() }).where('revoked_at', 'is', null).execute();
  for (const { user_id, provider } of await db.selectFrom('device_links').selectAll().execute()) {
    await removeLink(services, new RecordStore(services, user_id), provider);
  }
};
