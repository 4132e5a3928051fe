// Ties a database to its ledger and its data folder, so that none is used with a stranger.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { inTransaction, type Db } from '../db/database';
import { isSqlite } from '../db/sqlite';
import type { Tables } from '../db/tables';
import type { Secret } from '../secret';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { requireWritable } from './dataFolder';
import { ifMissing, writeWhole } from './disk';
import { isInUse, ledgerFolder } from './ledger';

type Fact = Tables['installation']['name'];

const idFile = (settings: Settings): string => join(ledgerFolder(settings), 'id');

export const readLedgerId = (settings: Settings): Promise<string | undefined> =>
  readFile(idFile(settings), 'utf8').catch(ifMissing);

/** Begins a ledger if there is none. */
const ensureLedgerId = async (settings: Settings): Promise<string> => {
  requireWritable('LEDGER_DIR', ledgerFolder(settings));
  let id = await readLedgerId(settings);
  if (!id) {
    id = randomUUID();
    await writeWhole(idFile(settings), id);
  }
  return id;
};

export const readFact = async (db: Db, name: Fact): Promise<string | undefined> =>
  (await db.selectFrom('installation').select('value').where('name', '=', name).executeTakeFirst())?.value;

const writeFact = async (db: Db, name: Fact, value: string): Promise<void> => {
  await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
};

/** PostgreSQL numbers its tables anew when it loads a dump. */
const originOf = async (db: Db): Promise<string> =>
  isSqlite(db) ? '' : String((await sql<{ oid: number }>`select 'feeds'::regclass::oid`.execute(db)).rows[0]?.oid);

/** A data folder is known by its secret. */
const markOf = (secret: Secret): string => secret.sign('data folder', '');

export const hasAccounts = async (db: Db): Promise<boolean> =>
  Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

/** Makes the data folder, and the ledger that is there or a new one, this database's own. */
export const adoptLedger = ({ db, settings, secret }: Services): Promise<void> =>
  inTransaction(db, async (trx) => {
    // This write comes first: it makes instances that start together take turns.
    await writeFact(trx, 'origin', await originOf(trx));
    await writeFact(trx, 'folder', markOf(secret));
    await writeFact(trx, 'ledger', await ensureLedgerId(settings));
  });

/** Throws if what ends from now on would be noted in the wrong place, if data has gone missing, or if a restore was left half done. */
export const requireLedger = async (services: Services): Promise<void> => {
  const { db, settings, secret } = services;
  requireWritable('LEDGER_DIR', ledgerFolder(settings));
  const ledgerId = await readFact(db, 'ledger');
  if (!ledgerId) {
    if (isInUse(settings) && !(await hasAccounts(db))) {
      throw new Error(
        `This database is empty, but patients have signed in according to ${ledgerFolder(settings)}. Check DATA_DIR and DATABASE_URL, or restore a backup. To begin anew, give LEDGER_DIR an empty folder`,
      );
    }
    return adoptLedger(services);
  }
  if ((await readFact(db, 'origin')) !== (await originOf(db))) {
    throw new Error('This database was loaded from a backup. Run "patient-protocol after-restore" first');
  }
  if ((await readLedgerId(settings)) !== ledgerId) {
    throw new Error(
      `${ledgerFolder(settings)} is not this database's ledger. Every instance and command needs the same DATA_DIR and LEDGER_DIR. If you changed LEDGER_DIR, move the old folder's contents there. Only if the ledger is lost, run "patient-protocol after-restore --without-ledger"`,
    );
  }
  if ((await readFact(db, 'folder')) !== markOf(secret)) {
    throw new Error(
      `${settings.dataDir} is not this database's data folder: its file "secret" differs. Every instance and command needs the same DATA_DIR. If that file is lost, run "patient-protocol after-restore"`,
    );
  }
};
