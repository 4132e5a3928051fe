import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { sql } from 'kysely';
import { eraseOwnerlessRecords } from '../auth/eraseAccount';
import type { Db } from '../db/database';
import { copyPrivately, moveEntries, removeAll } from '../disk';
import { namedFiles } from '../media/namedFiles';
import { newEpoch } from '../records/feeds';
import type { Services } from '../services';
import { CarryOver } from './carryOver';
import { DroppedList } from './droppedList';
import { eraseDeletedAccounts, repeatEndings, type EndedAgain } from './endings';
import { adoptLedger, hasAccounts, readFacts } from './installation';
import { checkLedger, readLedgerId } from './ledger';
import { newReplacedFolder, setAsideOwnerlessMedia } from './replacedData';
import { holdsDatabase, isDatabaseUrl, openReplaced, type ReplacedDatabase } from './replacedDatabase';

export interface RestoreOptions {
  withoutLedger?: boolean;
  rollBack?: boolean;
  /** Where the replaced data is: a data folder or a PostgreSQL address. */
  replaced?: string;
}

interface Plan extends RestoreOptions {
  hasLedger: boolean;
  /** Where the replaced data usually is, if it is there. */
  usual: string | undefined;
  /** The folder, in the live data folder, for what goes out of use. */
  aside: string;
  /** The backup takes over from the embedded database, so its sessions are the latest. */
  isMove?: boolean;
}

export interface Recovery extends Plan {
  carried: CarryOver;
  /** The replaced databases that told of the changes since the backup. */
  sources: ReplacedDatabase[];
  isOfAnotherServer: boolean;
  endedAgain: EndedAgain;
  missingFiles: string[];
}

const USUAL_NAME = 'replaced';

const sharesNothingWith = async (replaced: ReplacedDatabase, db: Db): Promise<boolean> => {
  const ours = await readFacts(db);
  const theirs = (await replaced.rows('installation')).filter(({ name }) => name !== 'origin');
  return theirs.length > 0 && theirs.every(({ name, value }) => ours[name] !== undefined && ours[name] !== value);
};

/** As when the server was started on a new disk. Such a database says nothing of what happened since the backup. */
const isBlank = async (replaced: ReplacedDatabase, db: Db): Promise<boolean> =>
  (await replaced.rows('users')).length === 0 &&
  replaced.damaged.size === 0 &&
  ((await replaced.rows('installation')).length === 0 || hasAccounts(db));

/** Copies in the files that only the replaced data has, and gives those that are nowhere. */
const gatherFiles = async ({ db, settings }: Services, plan: Plan, { owners }: CarryOver): Promise<string[]> => {
  const folders = [plan.replaced, plan.usual, dirname(plan.aside)].filter((place) => place !== undefined);
  const missing: string[] = [];
  for (const path of (await namedFiles(db)).filter((each) => !existsSync(join(settings.dataDir, each)))) {
    const [owner, name] = [basename(dirname(path)), basename(path)];
    const source = [owner, ...[...owners].flatMap(([id, { heir }]) => (heir === owner ? id : []))]
      .flatMap((id) => folders.map((folder) => join(folder, 'media', id)))
      .find((folder) => existsSync(join(folder, name)));
    if (!source || !(await copyPrivately(source, join(settings.dataDir, dirname(path)), name))) {
      missing.push(path);
    }
  }
  return missing;
};

/** A token may have been replaced since the backup. Only the replaced data knows those that stand. */
const endStaleSessions = async (db: Db, sources: ReplacedDatabase[]): Promise<void> => {
  const standing = (await Promise.all(sources.map((replaced) => replaced.rows('sessions')))).flat();
  const hashes = new Set(standing.map(({ refresh_hash }) => refresh_hash));
  for (const { id, refresh_hash } of await db.selectFrom('sessions').selectAll().execute()) {
    if (!hashes.has(refresh_hash)) {
      await db.deleteFrom('sessions').where('id', '=', id).execute();
    }
  }
};

const recoverFrom = async (opened: ReplacedDatabase[], services: Services, plan: Plan): Promise<Recovery> => {
  const { db } = services;
  const carried = new CarryOver(services, plan.rollBack ? new DroppedList(join(plan.aside, 'dropped.txt')) : undefined);
  const sources: ReplacedDatabase[] = [];
  let [isOfAnotherServer, erased] = [false, 0];
  for (const replaced of opened) {
    if (await sharesNothingWith(replaced, db)) {
      if (replaced.place === plan.replaced) {
        throw new Error("--replaced: That is another server's data. Nothing was changed");
      }
      isOfAnotherServer = true;
      continue;
    }
    // First, since a deleted account's address may belong to a newer account.
    await carried.takeTable(replaced, 'deleted_accounts');
    erased += await eraseDeletedAccounts(services);
    sources.push(...((await isBlank(replaced, db)) ? [] : [replaced]));
  }
  for (const replaced of sources) {
    await carried.takeAll(replaced);
  }
  // A new epoch makes every phone send all that it holds.
  await db.updateTable('feeds').set({ epoch: newEpoch() }).execute();
  const endedAgain = await repeatEndings(services, plan.hasLedger);
  endedAgain.account += erased;
  await eraseOwnerlessRecords(services);
  if (!plan.isMove || sources.length > 0) {
    await endStaleSessions(db, sources);
  }
  // A code or challenge that was used since the backup must not work again.
  for (const table of ['sign_in_codes', 'passkey_challenges', 'device_consents'] as const) {
    await db.deleteFrom(table).execute();
  }
  const missingFiles = await gatherFiles(services, plan, carried);
  await adoptLedger(services);
  return { ...plan, carried, sources, isOfAnotherServer, endedAgain, missingFiles };
};

/** Makes a database from a backup fit to serve. It can be run again. */
export const recover = async (services: Services, plan: Plan): Promise<Recovery> => {
  const scratch = join(services.settings.dataDir, 'reading-replaced');
  const opened: ReplacedDatabase[] = [];
  try {
    await removeAll(scratch);
    // Old data that turns up late goes first, so that it cannot push aside what the server has stored since.
    for (const place of new Set([plan.replaced, plan.usual].filter((each) => each !== undefined))) {
      opened.push(...(await openReplaced(place, join(scratch, randomUUID()), plan.rollBack)));
    }
    return await recoverFrom(opened, services, plan);
  } finally {
    await Promise.all(opened.map(({ db }) => db.destroy()));
    await removeAll(scratch);
  }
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
  const { db, settings } = services;
  const { ledger } = await readFacts(db);
  if (!ledger && !(await hasAccounts(db))) {
    throw new Error('This database is empty. Check DATA_DIR and DATABASE_URL, and that the backup was loaded');
  }
  // A database from before there were ledgers belongs to the one that its upgrade began.
  const hasLedger = await checkLedger(settings, ledger ?? (await readLedgerId(settings)), options.withoutLedger);
  const [usual, aside] = [await usualPlace(services), newReplacedFolder(settings.dataDir)];
  const recovery = await recover(services, { ...options, hasLedger, usual, aside });
  if (usual && !isDatabaseUrl(usual)) {
    await moveEntries(usual, aside, await readdir(usual));
    await removeAll(usual);
  }
  await setAsideOwnerlessMedia(services, join(aside, 'media'));
  return recovery;
};
