// Brings into a restored database what the replaced one got after the backup.
import type { Kysely } from 'kysely';
import { accountIdOf, findOrCreateAccount } from '../auth/accounts';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { LIBRARY, reservePlaces } from '../records/feeds';
import { saveRows } from '../records/storedRows';
import type { Services } from '../services';
import { noteNameOf, readNotes } from './ledger';
import type { ReplacedDatabase } from './replacedDatabase';

export interface Carried {
  accounts: string[];
  /** Deletions included. */
  records: number;
}

type Row = Record<string, unknown>;

interface Merge {
  key: string[];
  /** The replaced row wins unless this column is lower in it. With `never`, only missing rows are added. */
  wins: 'always' | 'never' | { by: string };
}

/** The other tables are dealt with below, or hold only what is short-lived. */
const MERGES = {
  sessions: { key: ['id'], wins: { by: 'refreshed_at' } },
  passkeys: { key: ['credential_id'], wins: { by: 'counter' } },
  device_links: { key: ['user_id', 'provider'], wins: 'always' },
  staff_keys: { key: ['name'], wins: 'never' },
  unknown_zones: { key: ['user_id'], wins: 'never' },
  deleted_accounts: { key: ['id_hash'], wins: 'never' },
} satisfies Partial<Record<keyof Tables, Merge>>;

/** Rows of accounts that `db` lacks are left out. */
export const carryTable = async (replaced: ReplacedDatabase, db: Db, table: keyof typeof MERGES): Promise<void> => {
  const { key, wins }: Merge = MERGES[table];
  const users = new Set<unknown>((await db.selectFrom('users').select('id').execute()).map(({ id }) => id));
  const rows = ((await replaced.rows(table)) as Row[]).filter((row) => !('user_id' in row) || users.has(row.user_id));
  await (db as unknown as Kysely<Record<string, Row>>).transaction().execute(async (trx) => {
    for (const row of rows) {
      await trx
        .insertInto(table)
        .values(row)
        .onConflict((conflict) => {
          if (wins === 'never') {
            return conflict.doNothing();
          }
          const update = conflict.columns(key).doUpdateSet(row);
          return wins === 'always' ? update : update.where(`${table}.${wins.by}`, '<=', row[wins.by]);
        })
        .execute();
    }
  });
};

/** The replaced database's accounts, but for those that the ledger knows to be deleted. */
export const livingAccounts = async (
  replaced: ReplacedDatabase,
  { settings }: Services,
): Promise<{ id: string; email: string; created_at: number; has_signed_in: 0 | 1 }[]> => {
  const deleted = await readNotes(settings, 'account');
  return (await replaced.rows('users')).filter(({ id }) => !deleted.has(noteNameOf(id)));
};

/** Gives each owner's id in the restored database. It differs where an earlier loss gave the address a new account. */
const carryAccounts = async (
  replaced: ReplacedDatabase,
  services: Services,
  added: string[],
): Promise<Map<string, string>> => {
  const { db } = services;
  const known = new Map((await db.selectFrom('users').selectAll().execute()).map(({ id, email }) => [id, email]));
  const heirs = new Map([LIBRARY, ...known.keys()].map((id) => [id, id]));
  const accounts = await livingAccounts(replaced, services);
  // The clinic may have corrected an address, and given the old one to a newer account.
  for (const { id, email } of accounts.filter((user) => known.has(user.id) && known.get(user.id) !== user.email)) {
    if (!(await accountIdOf(services, email))) {
      await db.updateTable('users').set({ email }).where('id', '=', id).execute();
    }
  }
  for (const { id, email, created_at, has_signed_in } of accounts) {
    // A new account gets a profile here, should its own be unreadable.
    const heir = heirs.get(id) ?? (await findOrCreateAccount(services, { email, timezone: 'UTC' }, id));
    if (!heirs.has(id)) {
      await db.updateTable('users').set({ created_at }).where('id', '=', id).execute();
      heirs.set(id, heir);
      added.push(email);
    }
    if (has_signed_in) {
      await db.updateTable('users').set({ has_signed_in }).where('id', '=', heir).execute();
    }
  }
  return heirs;
};

const carryStaffLog = async (replaced: ReplacedDatabase, db: Db, heirs: Map<string, string>): Promise<void> => {
  const last = await db.selectFrom('staff_changes').select('at').orderBy('at', 'desc').limit(1).executeTakeFirst();
  const changes = (await replaced.rows('staff_changes')).filter(({ at }) => at > (last?.at ?? 0));
  await db.transaction().execute(async (trx) => {
    for (const change of changes) {
      const patient_id = change.patient_id && heirs.get(change.patient_id);
      if (patient_id !== undefined) {
        await trx
          .insertInto('staff_changes')
          .values({ ...change, patient_id })
          .execute();
      }
    }
  });
};

/** Call it before the feeds get their new epoch. It can be run again. */
export const carryOver = async (replaced: ReplacedDatabase, services: Services): Promise<Carried> => {
  const { db } = services;
  const carried: Carried = { accounts: [], records: 0 };
  const heirs = await carryAccounts(replaced, services, carried.accounts);
  for (const [owner, heir] of heirs) {
    for await (const rows of replaced.newerRecords(owner, db, heir)) {
      await db
        .transaction()
        .execute(async (trx) => saveRows(trx, heir, rows, (await reservePlaces(trx, heir, rows.length)).seq));
      carried.records += rows.length;
    }
  }
  for (const table of ['sessions', 'passkeys', 'device_links', 'staff_keys', 'unknown_zones'] as const) {
    await carryTable(replaced, db, table);
  }
  await carryStaffLog(replaced, db, heirs);
  return carried;
};
