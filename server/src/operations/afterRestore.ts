import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { newEpoch } from '../records/feeds';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { carryClaims, carryOver, carryTable, type Carried } from './carryOver';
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

/** Without `carried` or `dropped`, nothing is known of the changes since the backup. */
export interface Recovery {
  carried?: Carried;
  dropped?: string[];
  isOfAnotherServer?: boolean;
  /** The parts of the replaced data that could not be read whole. */
  damaged: string[];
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

/** As when the server was started on a new disk. Such a database says nothing of what happened since the backup. */
const isBlank = async (replaced: ReplacedDatabase, db: Db): Promise<boolean> =>
  (await replaced.rows('users')).length === 0 && replaced.damaged.size === 0 && hasAccounts(db);

/** Copies in the files that only the replaced data has, and gives those that are nowhere. */
const gatherFiles = async (services: Services, folders: string[], carried?: Carried): Promise<string[]> => {
  const { dataDir } = services.settings;
  const missing: string[] = [];
  for (const path of (await namedFiles(services.db)).filter((each) => !existsSync(join(dataDir, each)))) {
    const [owner, name] = path.split('/').slice(1) as [string, string];
    const source = [owner, ...(carried?.formerIds.get(owner) ?? [])]
      .flatMap((id) => folders.map((folder) => join(folder, 'media', id)))
      .find((folder) => existsSync(join(folder, name)));
    if (!source || !(await copyWithChecksum(source, join(dataDir, 'media', owner), name))) {
      missing.push(path);
    }
  }
  return missing;
};

/** Makes a database from a backup fit to serve. `liveDir` is the data folder in use until now. It can be run again. */
export const recover = async (
  services: Services,
  { replaced: named, rollBack = false, hasLedger }: RestoreOptions & { hasLedger: boolean },
  { usual, liveDir }: { usual: string | undefined; liveDir: string },
): Promise<Recovery> => {
  const { db, settings } = services;
  const outcome: Pick<Recovery, 'carried' | 'dropped' | 'isOfAnotherServer'> = {};
  const damaged: string[] = [];
  let erased = 0;
  // A new epoch makes every phone send all that it holds.
  const renewEpochs = (): Promise<unknown> => db.updateTable('feeds').set({ epoch: newEpoch() }).execute();

  const takeOrDrop = async (replaced: ReplacedDatabase, place: string): Promise<void> => {
    if (await sharesNothingWith(replaced, db)) {
      if (place === named) {
        throw new Error("--replaced: That is another server's data. Nothing was changed");
      }
      outcome.isOfAnotherServer = true;
      return;
    }
    await carryTable(replaced, db, 'deleted_accounts');
    // First, since a deleted account's address may belong to a newer account.
    erased += await eraseDeletedAccounts(services);
    if (await isBlank(replaced, db)) {
      return;
    }
    if (rollBack) {
      outcome.dropped = [...new Set([...(outcome.dropped ?? []), ...(await listDropped(replaced, services))])];
      await carryClaims(replaced, services);
      // Tokens change every hour, so with the backup's every patient would have to sign in again.
      await carryTable(replaced, db, 'sessions');
    } else {
      outcome.carried = await carryOver(replaced, services, outcome.carried);
    }
    damaged.push(...replaced.damaged);
    await renewEpochs();
  };
  // Old data that turns up late must not push aside what the server has stored since.
  const places = [...new Set([named, usual])].filter((place) => place !== undefined);
  for (const place of places) {
    const source = { place, dataDir: settings.dataDir, isOptional: rollBack };
    await withReplacedDatabase(source, (replaced) => takeOrDrop(replaced, place));
  }

  await renewEpochs();
  // A code or challenge that was used since the backup must not work again.
  for (const table of ['sign_in_codes', 'passkey_challenges', 'device_consents'] as const) {
    await db.deleteFrom(table).execute();
  }
  const endedAgain = await repeatEndings(services);
  endedAgain.account += erased;
  if (!hasLedger) {
    await endAllAccess(services);
  }
  const folders = [...places.filter((place) => !isDatabaseUrl(place)), liveDir];
  const missingFiles = await gatherFiles(services, folders, outcome.carried);
  await adoptLedger(services);
  const users = await db.selectFrom('users').select(['id', 'email']).execute();
  const names = new Map(users.map(({ id, email }) => [id, `the records of ${email}`]));
  return { ...outcome, damaged: damaged.map((part) => names.get(part) ?? part), hasLedger, endedAgain, missingFiles };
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
  const usual = await usualPlace(services);
  const recovery = await recover(services, { ...options, hasLedger }, { usual, liveDir: dataDir });
  const folder = newReplacedFolder(dataDir);
  if (usual && !isDatabaseUrl(usual)) {
    await rename(usual, folder);
  }
  await setAsideOwnerlessMedia(services, join(folder, 'media'));
  return { ...recovery, replaced: existsSync(folder) ? folder : undefined };
};
