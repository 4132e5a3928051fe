import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { openDatabase, type Db } from '../db/database';
import { takeFolder } from '../db/folderLock';
import { DATABASE_FILE } from '../db/sqlite';
import { flush, ifMissing, moveEntries, removeAll, writeWhole } from '../disk';
import { openServices, type Services } from '../services';
import type { Settings } from '../settings';
import { recover, type Recovery, type RestoreOptions } from './afterRestore';
import { requireWritable, unfinishedRestoreMark } from './dataFolder';
import { adoptLedger } from './installation';
import { checkLedger, ledgerPath } from './ledger';
import { copyWithChecksum, damagedBackup, readManifest, SECRET_FILE } from './manifest';
import { copyTables, requireEmpty } from './moveToPostgres';
import { newReplacedFolder } from './replacedData';
import { holdsDatabase } from './replacedDatabase';

export interface Restored extends Recovery {
  madeAt?: string;
  /** Set if the backup went into PostgreSQL. */
  rowsMoved?: number;
}

const FILES = [SECRET_FILE, 'media'];
const PARTS = [DATABASE_FILE, `${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`, ...FILES];

/** Checks and prepares a copy of the backup beside the live data, which changes only once that has worked. */
export const restore = async (settings: Settings, backup: string, options: RestoreOptions): Promise<Restored> => {
  const { dataDir, databaseUrl } = settings;
  const { madeAt, ledgerId, checksums } = await readManifest(backup);
  requireWritable('DATA_DIR', dataDir);
  const lock = takeFolder(dataDir);
  const [stage, aside, mark] = [join(dataDir, 'restoring'), newReplacedFolder(dataDir), unfinishedRestoreMark(dataDir)];
  // Nothing is deleted: what was there moves aside, and the mark says where until the restore ends.
  const swapIn = async (parts: string[]): Promise<undefined> => {
    await writeWhole(mark, basename(aside));
    await moveEntries(dataDir, aside, PARTS);
    await moveEntries(stage, dataDir, parts);
  };
  // The rows count only once the files are in place too.
  const move = async (from: Services, db: Db): Promise<number> => {
    const rows = await copyTables(from.db, db);
    await adoptLedger({ ...from, db });
    await swapIn(FILES);
    return rows;
  };
  let postgres: Db | undefined;
  let staged: Services | undefined;
  try {
    if (databaseUrl) {
      await requireEmpty((postgres = await openDatabase(settings)));
    }
    const hasLedger = await checkLedger(settings, ledgerId, options.withoutLedger);
    await removeAll(stage);
    for (const [path, expected] of Object.entries(checksums)) {
      const checksum = await copyWithChecksum(backup, stage, path);
      if (checksum !== expected) {
        throw damagedBackup(backup, `${path} is ${checksum ? 'damaged' : 'missing'}`);
      }
    }
    // What a restore that was cut short had moved aside goes back, so that this one carries it over.
    const movedTo = await readFile(mark, 'utf8').catch(ifMissing);
    if (movedTo) {
      await moveEntries(join(dataDir, movedTo), dataDir, PARTS);
    }
    const environment = { ...settings.environment, LEDGER_DIR: ledgerPath(settings) };
    const services = (staged = await openServices({
      ...settings,
      dataDir: stage,
      databaseUrl: undefined,
      environment,
    }));
    const usual = [dataDir].find(holdsDatabase);
    const recovery = await recover(services, { ...options, hasLedger, usual, aside, isMove: Boolean(postgres) });
    const rowsMoved = postgres
      ? await postgres.transaction().execute((db) => move(services, db))
      : await services.db.destroy().then(() => swapIn(PARTS));
    await removeAll(mark);
    await flush(dataDir);
    return { ...recovery, madeAt, rowsMoved };
  } finally {
    await Promise.all([staged?.db.destroy(), postgres?.destroy()]);
    await removeAll(stage);
    lock.close();
  }
};
