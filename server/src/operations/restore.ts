import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { openDatabase, type Db } from '../db/database';
import { takeFolder } from '../db/folderLock';
import { DATABASE_FILE } from '../db/sqlite';
import { openServices, type Services } from '../services';
import type { Settings } from '../settings';
import { checkLedger, recover, type Recovery, type RestoreOptions } from './afterRestore';
import { requireWritable, unfinishedRestoreMark } from './dataFolder';
import { flush, ifMissing, writeWhole } from './disk';
import { adoptLedger } from './installation';
import { ledgerFolder } from './ledger';
import { copyWithChecksum, damagedBackup, readManifest, SECRET_FILE, type Manifest } from './manifest';
import { copyTables, requireEmpty } from './moveToPostgres';
import { newReplacedFolder } from './replacedData';
import { holdsDatabase } from './replacedDatabase';

export interface Restored extends Recovery {
  madeAt: string;
  /** Set if the backup went into PostgreSQL. */
  rowsMoved?: number;
}

const FILES = [SECRET_FILE, 'media'];
const PARTS = [DATABASE_FILE, `${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`, ...FILES];

const copyChecked = async (backup: string, { checksums }: Manifest, stage: string): Promise<void> => {
  for (const [path, expected] of Object.entries(checksums)) {
    const checksum = await copyWithChecksum(backup, stage, path);
    if (checksum !== expected) {
      throw damagedBackup(backup, `${path} is ${checksum ? 'damaged' : 'missing'}`);
    }
  }
};

const partsIn = (folder: string, parts = PARTS): string[] => parts.filter((name) => existsSync(join(folder, name)));

const moveParts = async (from: string, to: string, parts = PARTS): Promise<void> => {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const name of partsIn(from, parts)) {
    await rm(join(to, name), { recursive: true, force: true });
    await rename(join(from, name), join(to, name));
  }
  await flush(to);
};

/** Nothing is deleted: what was there moves into a folder of its own, which the mark names until the restore ends. */
const swapIn = async (stage: string, dataDir: string, parts = PARTS): Promise<string | undefined> => {
  const replaced = partsIn(dataDir).length > 0 ? newReplacedFolder(dataDir) : undefined;
  await writeWhole(unfinishedRestoreMark(dataDir), basename(replaced ?? ''));
  if (replaced) {
    await moveParts(dataDir, replaced);
  }
  await moveParts(stage, dataDir, parts);
  return replaced;
};

/** After a restore that was cut short, puts back the data that it had moved, so that this one carries it over. */
const undoSwap = async (dataDir: string): Promise<void> => {
  const replaced = await readFile(unfinishedRestoreMark(dataDir), 'utf8').catch(ifMissing);
  if (replaced) {
    await moveParts(join(dataDir, replaced), dataDir);
  }
};

/** The rows count only once the files are in place too. */
const moveInto = (postgres: Db, staged: Services, dataDir: string): Promise<Partial<Restored>> =>
  postgres.transaction().execute(async (db) => {
    const rowsMoved = await copyTables(staged.db, db);
    await adoptLedger({ ...staged, db });
    return { rowsMoved, replaced: await swapIn(staged.settings.dataDir, dataDir, FILES) };
  });

/** Checks and prepares a copy of the backup beside the live data, which changes only once that has worked. */
export const restore = async (settings: Settings, backup: string, options: RestoreOptions): Promise<Restored> => {
  const { dataDir } = settings;
  const manifest = await readManifest(backup);
  requireWritable('DATA_DIR', dataDir);
  const lock = takeFolder(dataDir);
  const stage = join(dataDir, 'restoring');
  const clearStage = (): Promise<void> => rm(stage, { recursive: true, force: true });
  let postgres: Db | undefined;
  let staged: Services | undefined;
  try {
    if (settings.databaseUrl) {
      postgres = await openDatabase(settings);
      await requireEmpty(postgres);
    }
    const hasLedger = await checkLedger(settings, manifest.ledgerId, options.withoutLedger);
    await clearStage();
    await copyChecked(backup, manifest, stage);
    await undoSwap(dataDir);
    const environment = { ...settings.environment, LEDGER_DIR: ledgerFolder(settings) };
    staged = await openServices({ ...settings, dataDir: stage, databaseUrl: undefined, environment });
    const usual = [dataDir].find(holdsDatabase);
    const recovery = await recover(staged, { ...options, hasLedger }, { usual, liveDir: dataDir });
    const swapped = postgres
      ? await moveInto(postgres, staged, dataDir)
      : await staged.db.destroy().then(async () => ({ replaced: await swapIn(stage, dataDir) }));
    await rm(unfinishedRestoreMark(dataDir));
    await flush(dataDir);
    return { ...recovery, ...swapped, madeAt: manifest.madeAt };
  } finally {
    await Promise.all([staged?.db.destroy(), postgres?.destroy()]);
    await clearStage();
    lock.close();
  }
};
