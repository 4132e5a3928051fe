import { eraseAccount } from '../auth/eraseAccount';
import { RecordStore } from '../records/recordStore';
import type { Services } from '../services';
import { removeLink } from '../wearables/linking';
import { noteInUse, noteNameOf, readNotes, writeNote, type Ending } from './ledger';

/** How many of each kind the database still held. */
export type EndedAgain = Record<Ending, number>;

/** Each may lack what the other has. A ledger may have begun after an upgrade or a loss, and a database may be older. */
const shareEndings = async ({ db, settings, now }: Services): Promise<void> => {
  if (await db.selectFrom('users').select('id').where('has_signed_in', '=', 1).limit(1).executeTakeFirst()) {
    await noteInUse(settings);
  }
  const revoked = db.selectFrom('staff_keys').select('key_hash').where('revoked_at', 'is not', null);
  for (const { key_hash } of await revoked.execute()) {
    await writeNote(settings, 'staff-key', noteNameOf(key_hash));
  }
  const unmarked = await readNotes(settings, 'account');
  for (const { id_hash } of await db.selectFrom('deleted_accounts').selectAll().execute()) {
    const name = Buffer.from(id_hash, 'base64url').toString('hex');
    unmarked.delete(name);
    await writeNote(settings, 'account', name);
  }
  // A mark tells a deleted account's other phones to wipe themselves, even if the database never knew the account.
  for (const name of unmarked) {
    const mark = { id_hash: Buffer.from(name, 'hex').toString('base64url'), deleted_at: now() };
    await db
      .insertInto('deleted_accounts')
      .values(mark)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

const endNoted = async <Row extends { id: string }>(
  notes: Set<string> | 'all',
  live: { execute: () => Promise<Row[]> },
  end: (row: Row) => Promise<unknown>,
): Promise<number> => {
  const ended = (await live.execute()).filter(({ id }) => notes === 'all' || notes.has(noteNameOf(id)));
  for (const row of ended) {
    await end(row);
  }
  return ended.length;
};

export const eraseDeletedAccounts = async (services: Services): Promise<number> => {
  await shareEndings(services);
  const [notes, users] = [await readNotes(services.settings, 'account'), services.db.selectFrom('users').select('id')];
  return endNoted(notes, users, ({ id }) => eraseAccount(services, id));
};

/** Ends whatever the ledger says has ended, after a restore or a crash. With no ledger, no access can be trusted. */
export const repeatEndings = async (services: Services, hasLedger = true): Promise<EndedAgain> => {
  const { db, settings, now } = services;
  const noted = async (kind: Ending): Promise<Set<string> | 'all'> => (hasLedger ? readNotes(settings, kind) : 'all');
  const remove = async (kind: Ending, table: 'sessions' | 'passkeys'): Promise<number> =>
    endNoted(await noted(kind), db.selectFrom(table).select('id'), ({ id }) =>
      db.deleteFrom(table).where('id', '=', id).execute(),
    );
  const keys = db.selectFrom('staff_keys').select('key_hash as id').where('revoked_at', 'is', null);
  const links = db.selectFrom('device_links').select(['grant_id as id', 'user_id', 'provider']);
  return {
    account: await eraseDeletedAccounts(services),
    session: await remove('session', 'sessions'),
    passkey: await remove('passkey', 'passkeys'),
    'staff-key': await endNoted(await noted('staff-key'), keys, ({ id }) =>
      db.updateTable('staff_keys').set({ revoked_at: now() }).where('key_hash', '=', id).execute(),
    ),
    'device-link': await endNoted(await noted('device-link'), links, ({ user_id, provider }) =>
      removeLink(services, new RecordStore(services, user_id), provider),
    ),
  };
};
