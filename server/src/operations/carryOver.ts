// One walk over what a replaced database got after the backup. It stores each thing, or for a rollback names it.
import { accountIdOf, findOrCreateAccount } from '../auth/accounts';
import type { Db } from '../db/database';
import type { AnyDb, AnyRow, Tables } from '../db/tables';
import { LIBRARY, newEpoch, reservePlaces } from '../records/feeds';
import { saveRows } from '../records/storedRows';
import type { Services } from '../services';
import type { DroppedList } from './droppedList';
import { noteNameOf, readNotes } from './ledger';
import { newerRecords } from './newerRecords';
import type { ReplacedDatabase } from './replacedDatabase';

interface Rule {
  key: string[];
  /** A row replaces the one held unless this column is lower in it, or always. Without it, only missing rows are added. */
  by?: 'refreshed_at' | 'counter' | 'always';
  /** What a rollback calls a row that it drops. Without it, the rows outlast a rollback. */
  name?: (row: AnyRow) => string;
}

/** Besides accounts and records, the other tables hold only what is short-lived. */
const RULES = {
  deleted_accounts: { key: ['id_hash'] },
  sessions: { key: ['id'], by: 'refreshed_at' },
  passkeys: { key: ['credential_id'], by: 'counter', name: (row) => `a passkey (${row.platform})` },
  device_links: { key: ['user_id', 'provider'], by: 'always', name: (row) => `the link to ${row.provider}` },
  staff_keys: { key: ['name'], name: (row) => `The staff key "${row.name}"` },
  staff_changes: { key: ['at', 'key_name', 'patient_id', 'action', 'subject', 'summary'] },
} satisfies Partial<Record<keyof Tables, Rule>>;

export class CarryOver {
  /** By their ids in the replaced data. `heir` differs from that where an earlier loss gave the address a new account. */
  readonly owners = new Map<string, { email: string; heir: string; isNew?: boolean }>();
  /** Deletions included. */
  records = 0;

  constructor(
    private readonly services: Services,
    readonly dropped?: DroppedList,
  ) {}

  /** Call it once deleted accounts are erased, and before the feeds get their new epoch. It can be run again. */
  async takeAll(replaced: ReplacedDatabase): Promise<void> {
    const { db } = this.services;
    await this.takeAccounts(replaced);
    for (const [id, { email, heir }] of this.owners.set(LIBRARY, { email: 'The library', heir: LIBRARY })) {
      for await (const newer of newerRecords(replaced, id, db, heir)) {
        const rows = newer.map(({ row }) => row);
        const store = async (trx: Db): Promise<void> => {
          await saveRows(trx, heir, rows, (await reservePlaces(trx, heir, rows.length)).seq);
          // Its places no longer match those of any replaced data, should this be cut short or another source follow.
          await trx.updateTable('feeds').set({ epoch: newEpoch() }).where('owner', '=', heir).execute();
        };
        await (this.dropped?.addRecords(email, newer) ?? db.transaction().execute(store));
        this.records += rows.length;
      }
    }
    for (const table of Object.keys(RULES) as (keyof typeof RULES)[]) {
      await this.takeTable(replaced, table);
    }
  }

  async takeTable(replaced: ReplacedDatabase, table: keyof typeof RULES): Promise<void> {
    const { key, by, name }: Rule = RULES[table];
    const keyOf = (row: AnyRow): string => JSON.stringify(key.map((column) => row[column]));
    const [users, rows] = [await this.emailsById(), (await replaced.rows(table)) as AnyRow[]];
    await (this.services.db as unknown as AnyDb).transaction().execute(async (trx) => {
      const heldRows = new Map((await trx.selectFrom(table).selectAll().execute()).map((row) => [keyOf(row), row]));
      for (const row of rows) {
        // The log follows an address to its new account. Tokens and passkeys name the old one, so they cannot.
        row.patient_id &&= this.owners.get(row.patient_id as string)?.heir ?? row.patient_id;
        const [user, held] = [(row.user_id ?? row.patient_id) as string | undefined, heldRows.get(keyOf(row))];
        const insert = trx.insertInto(table).values(row);
        if (this.dropped && name) {
          await this.dropped.add(user && this.owners.get(user)?.email, held ? [] : [name(row)]);
        } else if (!held && (!user || users.has(user))) {
          await insert.execute();
        } else if (held && by && (by === 'always' || Number(row[by]) >= Number(held[by]))) {
          await insert.onConflict((conflict) => conflict.columns(key).doUpdateSet(row)).execute();
        }
      }
    });
  }

  private async emailsById(): Promise<Map<string, string>> {
    const users = await this.services.db.selectFrom('users').selectAll().orderBy('email').execute();
    return new Map(users.map(({ id, email }) => [id, email]));
  }

  private async takeAccounts(replaced: ReplacedDatabase): Promise<void> {
    const { services, dropped } = this;
    const [known, deleted] = [await this.emailsById(), await readNotes(services.settings, 'account')];
    // An account's records may be readable although its own row is not.
    known.forEach((email, id) => this.owners.set(id, this.owners.get(id) ?? { email, heir: id }));
    const unzoned = new Set((await replaced.rows('unknown_zones')).map(({ user_id }) => user_id));
    const users = (await replaced.users()).filter(({ id }) => !deleted.has(noteNameOf(id)));
    // Known accounts go first, since the clinic may have corrected an address and given the old one to a newer account.
    users.sort((a, b) => Number(known.has(b.id)) - Number(known.has(a.id)) || a.email.localeCompare(b.email));
    for (const { id, email, created_at, has_signed_in } of users) {
      // A new account gets a profile here, should its own be unreadable.
      const heir = known.has(id) || dropped ? id : await findOrCreateAccount(services, { email }, id);
      this.owners.set(id, { email, heir, isNew: this.owners.get(id)?.isNew || !known.has(heir) });
      await dropped?.add(email, known.has(id) ? [] : ['the account']);
      // Even a rollback keeps who has each account. Until somebody signs in, the clinic may remove or readdress it.
      const claim = { created_at, has_signed_in, ...(!(await accountIdOf(services, email)) && { email }) };
      await services.db.updateTable('users').set(claim).where('id', '=', heir).where('has_signed_in', '=', 0).execute();
      if (!dropped && !unzoned.has(id)) {
        await services.db.deleteFrom('unknown_zones').where('user_id', '=', heir).execute();
      }
    }
  }
}
