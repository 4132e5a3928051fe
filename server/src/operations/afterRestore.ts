import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { newEpoch } from '../records/feeds';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { carryOver, carryTable, type Carried } from './carryOver';
import { listDropped } from './droppedData';
import { endAllAccess, eraseDeletedAccounts, repeatEndings, type EndedAgain } from './endings';
import { adoptLedger, hasAccounts, readFact, readLedgerId } from './installation';
import { ledgerFolder } from './ledger';
import { copyWithChecksum } from './manifest';
import { namedFiles } from './namedFiles';
import { newReplacedFolder, setAsideOwnerlessMedia } from './replacedData';
import { holdsDatabase, isDatabaseUrl, withReplacedDatabase, type ReplacedDatabase } from './replacedDatabase';

export interface RestoreOptions {
  withoutLedger?: boolean;
  rollBack?: boolean;
  /** Where the replaced data is: a data folder or a PostgreSQL address. */
  replaced?: string;
}

/** What became of the changes since the backup. Without `carried` or `dropped`, nothing is known of them. */
interface Outcome {
  carried?: Carried;
  dropped?: string[];
  isOfAnotherServer?: boolean;
  /** The parts of the replaced database that could not be read whole. */
  damaged?: string[];
}

export interface Recovery extends Outcome {
  hasLedger: boolean;
  endedAgain: EndedAgain;
  missingFiles: string[];
  /** The folder that holds what the backup replaced. */
  replaced?: string;
}

const USUAL_NAME = 'replaced';

/** Whether the ledger is the one that the backup belongs to. If it is not, the operator has to say so. */
export const checkLedger = async (settings: Settings, id: string | undefined, mayBeLost = false): Promise<boolean> => {
  const hasLedger = id !== undefined && (await readLedgerId(settings)) === id;
  if (!hasLedger && !mayBeLost) {
    throw new Error(
      `The ledger of deleted accounts and revoked keys that this backup needs is not in ${ledgerFolder(settings)}. Move the old server's ledger folder there, or set LEDGER_DIR. If it is lost, add --without-ledger`,
    );
  }
  return hasLedger;
};

const sharesNothingWith = async (replaced: ReplacedDatabase, db: Db): Promise<boolean> => {
  const theirs = (await replaced.rows('installation')).filter(({ name }) => name !== 'origin');
  const ours = await Promise.all(theirs.map(({ name }) => readFact(db, name)));
  return theirs.length > 0 && theirs.every(({ value }, index) => ours[index] !== undefined && ours[index] !== value);
};

const takeOrDrop = async (replaced: ReplacedDatabase, services: Services, rollBack = false): Promise<Outcome> => {
  const { db } = services;
  const outcome = rollBack
    ? { dropped: await listDropped(replaced, services) }
    : { carried: await carryOver(replaced, services) };
  if (rollBack) {
    // Tokens change every hour, so with the backup's every patient would have to sign in again.
    await carryTable(replaced, db, 'sessions');
  }
  const users = await db.selectFrom('users').select(['id', 'email']).execute();
  const names = new Map(users.map(({ id, email }) => [id, `the records of ${email}`]));
  return { ...outcome, damaged: [...replaced.damaged].map((part) => names.get(part) ?? part) };
};

/** Copies in the files that only the replaced data has, and gives those that are nowhere. */
const gatherFiles = async ({ db, settings: { dataDir } }: Services, place: string | undefined): Promise<string[]> => {
  const missing: string[] = [];
  for (const path of (await namedFiles(db)).filter((each) => !existsSync(join(dataDir, each)))) {
    if (!place || isDatabaseUrl(place) || !(await copyWithChecksum(place, dataDir, path))) {
      missing.push(path);
    }
  }
  return missing;
};

/** Makes a database from a backup fit to serve. It can be run again. */
export const recover = (services: Services, hasLedger: boolean, options: RestoreOptions): Promise<Recovery> => {
  const { db, settings } = services;
  const { replaced: place, rollBack = false } = options;
  return withReplacedDatabase({ place, dataDir: settings.dataDir, isOptional: rollBack }, async (found) => {
    const isOfAnotherServer = found && (await sharesNothingWith(found, db));
    const replaced = isOfAnotherServer ? undefined : found;
    if (replaced) {
      await carryTable(replaced, db, 'deleted_accounts');
    }
    // First, since a deleted account's address may belong to a newer account.
    const account = await eraseDeletedAccounts(services);
    const outcome = replaced && (await takeOrDrop(replaced, services, rollBack));
    // A new epoch makes every phone send all that it holds.
    await db.updateTable('feeds').set({ epoch: newEpoch() }).execute();
    // A code or challenge that was used since the backup must not work again.
    await db.deleteFrom('sign_in_codes').execute();
    await db.deleteFrom('passkey_challenges').execute();
    await db.deleteFrom('device_consents').execute();
    const endedAgain = { ...(await repeatEndings(services)), account };
    if (!hasLedger) {
      await endAllAccess(services);
    }
    const missingFiles = await gatherFiles(services, place);
    await adoptLedger(services);
    return { ...outcome, isOfAnotherServer, hasLedger, endedAgain, missingFiles };
  });
};

/** A database from before there were ledgers belongs to the one that its upgrade began. */
const ledgerIdOf = async ({ db, settings }: Services): Promise<string | undefined> => {
  const id = await readFact(db, 'ledger');
  if (!id && !(await hasAccounts(db))) {
    throw new Error('This database is empty. Check DATA_DIR and DATABASE_URL, and that the backup was loaded');
  }
  return id ?? readLedgerId(settings);
};

/** The database, or the folder in DATA_DIR, that is named "replaced", if there is one. */
const usualPlace = async ({ db, settings: { databaseUrl, dataDir } }: Services): Promise<string | undefined> => {
  if (!databaseUrl) {
    return [join(dataDir, USUAL_NAME)].find(holdsDatabase);
  }
  const { rows } = await sql`select 1 from pg_database where datname = ${USUAL_NAME}`.execute(db);
  return rows.length > 0 ? Object.assign(new URL(databaseUrl), { pathname: USUAL_NAME }).href : undefined;
};

/** For a database that other tools have restored. */
export const afterRestore = async (services: Services, options: RestoreOptions = {}): Promise<Recovery> => {
  const { dataDir } = services.settings;
  const hasLedger = await checkLedger(services.settings, await ledgerIdOf(services), options.withoutLedger);
  const place = options.replaced ?? (await usualPlace(services));
  const recovery = await recover(services, hasLedger, { ...options, replaced: place });
  const folder = newReplacedFolder(dataDir);
  if (place === join(dataDir, USUAL_NAME)) {
    await rename(place, folder);
  }
  await setAsideOwnerlessMedia(services, join(folder, 'media'));
  return { ...recovery, replaced: existsSync(folder) ? folder : undefined };
};
