// Brings into a restored database what the replaced one got after the backup.
import type { Kysely } from 'kysely';
import { accountIdOf, findOrCreateAccount } from '../auth/accounts';
import { writeLog } from '../clinic/changeLog';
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
  /** By account, the other ids that its address has had, because an earlier loss made it anew. */
  formerIds: Map<string, string[]>;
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

/** Even a rollback keeps who has each account. The clinic may remove one, or readdress it, until somebody signs in. */
export const carryClaims = async (replaced: ReplacedDatabase, services: Services): Promise<void> => {
  const { db } = services;
  for (const { id, email, has_signed_in } of await replaced.rowsNotIn(db, 'users', 'id', 'email', 'has_signed_in')) {
    const unclaimed = db.updateTable('users').where('id', '=', id).where('has_signed_in', '=', 0);
    await unclaimed.set({ has_signed_in, ...(!(await accountIdOf(services, email)) && { email }) }).execute();
  }
};

/** Gives each owner's id in the restored database. It differs where an earlier loss gave the address a new account. */
const carryAccounts = async (
  replaced: ReplacedDatabase,
  services: Services,
  carried: Carried,
): Promise<Map<string, string>> => {
  const { db } = services;
  const known = await db.selectFrom('users').select('id').execute();
  const heirs = new Map([LIBRARY, ...known.map(({ id }) => id)].map((id) => [id, id]));
  const unzoned = new Set((await replaced.rows('unknown_zones')).map(({ user_id }) => user_id));
  for (const { id, email, created_at, has_signed_in } of await livingAccounts(replaced, services)) {
    // A new account gets a profile here, should its own be unreadable.
    const heir = heirs.get(id) ?? (await findOrCreateAccount(services, { email }, id));
    if (!unzoned.has(id)) {
      await db.deleteFrom('unknown_zones').where('user_id', '=', heir).execute();
    }
    if (heirs.has(id)) {
      continue;
    }
    heirs.set(id, heir);
    const account = db.updateTable('users').where('id', '=', heir);
    if (heir === id) {
      await account.set({ created_at }).execute();
      carried.accounts.push(email);
    } else {
      carried.formerIds.set(heir, [...(carried.formerIds.get(heir) ?? []), id]);
    }
    if (has_signed_in) {
      await account.set({ has_signed_in }).execute();
    }
  }
  return heirs;
};

const carryStaffLog = async (replaced: ReplacedDatabase, db: Db, heirs: Map<string, string>): Promise<void> => {
  const changes = await replaced.rowsNotIn(db, 'staff_changes', 'at', 'key_name', 'action', 'subject', 'summary');
  await db.transaction().execute(async (trx) => {
    for (const change of changes) {
      const patient_id = change.patient_id && heirs.get(change.patient_id);
      if (patient_id !== undefined) {
        await writeLog(trx, { ...change, patient_id }, [change]);
      }
    }
  });
};

/** Call it before the feeds get their new epoch. It can be run again, and adds to what was `carried` before. */
export const carryOver = async (
  replaced: ReplacedDatabase,
  services: Services,
  carried: Carried = { accounts: [], records: 0, formerIds: new Map() },
): Promise<Carried> => {
  const { db } = services;
  // First, since the clinic may have corrected an address, and given the old one to a newer account.
  await carryClaims(replaced, services);
  const heirs = await carryAccounts(replaced, services, carried);
  for (const [owner, heir] of heirs) {
    for await (const rows of replaced.newerRecords(owner, db, heir)) {
      await db
        .transaction()
        .execute(async (trx) => saveRows(trx, heir, rows, (await reservePlaces(trx, heir, rows.length)).seq));
      carried.records += rows.length;
    }
  }
  for (const table of ['sessions', 'passkeys', 'device_links', 'staff_keys'] as const) {
    await carryTable(replaced, db, table);
  }
  await carryStaffLog(replaced, db, heirs);
  return carried;
};
