// Ties a database to its ledger and its data folder, so that none is used with a stranger.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { inTransaction, type Db } from '../db/database';
import { isSqlite } from '../db/sqlite';
import type { Tables } from '../db/tables';
import type { Services } from '../services';
import { requireWritable } from './dataFolder';
import { isInUse, ledgerPath, readLedgerId, writeOnce } from './ledger';

type Fact = Tables['installation']['name'];

export const readFacts = async (db: Db): Promise<Partial<Record<Fact, string>>> =>
  Object.fromEntries((await db.selectFrom('installation').selectAll().execute()).map((row) => [row.name, row.value]));

/** PostgreSQL numbers its tables anew when it loads a dump. */
const originOf = async (db: Db): Promise<string> =>
  isSqlite(db) ? '' : String((await sql<{ oid: number }>`select 'feeds'::regclass::oid`.execute(db)).rows[0]?.oid);

/** A data folder is known by its secret. */
const folderOf = ({ secret }: Services): string => secret.sign('data folder', '');

export const hasAccounts = async (db: Db): Promise<boolean> =>
  Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

/** Makes the data folder, and the ledger that is there or a new one, this database's own. */
export const adoptLedger = (services: Services): Promise<void> =>
  inTransaction(services.db, async (db) => {
    const write = (name: Fact, value = ''): Promise<unknown> =>
      db
        .insertInto('installation')
        .values({ name, value })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
        .execute();
    // This write comes first: it makes instances that start together take turns.
    await write('origin', await originOf(db));
    await write('folder', folderOf(services));
    await writeOnce(services.settings, 'id', randomUUID());
    await write('ledger', await readLedgerId(services.settings));
  });

/** Throws if what ends from now on would be noted in the wrong place, if data has gone missing, or if a restore was left half done. */
export const requireLedger = async (services: Services): Promise<void> => {
  const { db, settings } = services;
  requireWritable('LEDGER_DIR', ledgerPath(settings));
  const { ledger, origin, folder } = await readFacts(db);
  if (!ledger && isInUse(settings) && !(await hasAccounts(db))) {
    throw new Error(
      `This database is empty, but patients have signed in according to ${ledgerPath(settings)}. Check DATA_DIR and DATABASE_URL, or restore a backup. To begin anew, give LEDGER_DIR an empty folder`,
    );
  }
  if (!ledger) {
    return adoptLedger(services);
  }
  if (origin !== (await originOf(db))) {
    throw new Error('This database was loaded from a backup. Run "patient-protocol after-restore" first');
  }
  if (ledger !== (await readLedgerId(settings))) {
    throw new Error(
      `${ledgerPath(settings)} is not this database's ledger. Every instance and command needs the same DATA_DIR and LEDGER_DIR. If you changed LEDGER_DIR, move the old folder's contents there. Only if the ledger is lost, run "patient-protocol after-restore --without-ledger"`,
    );
  }
  if (folder !== folderOf(services)) {
    throw new Error(
      `${settings.dataDir} is not this database's data folder: its file "secret" differs. Every instance and command needs the same DATA_DIR. If that file is lost, run "patient-protocol after-restore"`,
    );
  }
};
