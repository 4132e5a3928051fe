import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { takeFolder } from '../db/folderLock';
import { DATABASE_FILE } from '../db/sqlite';
import { openServices } from '../services';
import type { Settings } from '../settings';
import { checkLedger, recover, type Recovery } from './afterRestore';
import { requireWritable, unfinishedRestoreMark } from './dataFolder';
import { flush, writeWhole } from './disk';
import { ledgerFolder } from './ledger';
import { lossesSince, type Loss } from './losses';
import { copyWithChecksum, damagedBackup, readManifest, SECRET_FILE, type Manifest } from './manifest';
import { newReplacedFolder } from './replacedData';

export interface Restored extends Recovery {
  madeAt: string;
  /** Undefined if the replaced database cannot be read. */
  losses?: Loss[];
}

const PARTS = [DATABASE_FILE, `${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`, SECRET_FILE, 'media'];

const copyChecked = async (backup: string, { checksums }: Manifest, stage: string): Promise<void> => {
  for (const [path, expected] of Object.entries(checksums)) {
    const checksum = await copyWithChecksum(backup, stage, path);
    if (checksum !== expected) {
      throw damagedBackup(backup, `${path} is ${checksum ? 'damaged' : 'missing'}`);
    }
  }
};

const recoverIn = async (stage: string, settings: Settings, hasLedger: boolean): Promise<Recovery> => {
  const environment = { ...settings.environment, LEDGER_DIR: ledgerFolder(settings) };
  const services = await openServices({ ...settings, dataDir: stage, environment });
  return recover(services, hasLedger).finally(() => services.db.destroy());
};

const partsIn = (folder: string): string[] => PARTS.filter((name) => existsSync(join(folder, name)));

const moveParts = async (from: string, to: string): Promise<void> => {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const name of partsIn(from)) {
    await rename(join(from, name), join(to, name));
  }
  await flush(to);
};

/** Nothing is deleted: what was there moves into a folder of its own. */
const swapIn = async (stage: string, dataDir: string): Promise<string | undefined> => {
  const replaced = partsIn(dataDir).length > 0 ? newReplacedFolder(dataDir) : undefined;
  await writeWhole(unfinishedRestoreMark(dataDir), '');
  if (replaced) {
    await moveParts(dataDir, replaced);
  }
  await moveParts(stage, dataDir);
  await rm(unfinishedRestoreMark(dataDir));
  await flush(dataDir);
  return replaced;
};

/** Checks and prepares a copy of the backup beside the live data, which changes only once that has worked. */
export const restore = async (settings: Settings, backup: string, withoutLedger: boolean): Promise<Restored> => {
  const { dataDir } = settings;
  const manifest = await readManifest(backup);
  requireWritable('DATA_DIR', dataDir);
  const lock = takeFolder(dataDir);
  const stage = join(dataDir, 'restoring');
  const clearStage = (): Promise<void> => rm(stage, { recursive: true, force: true });
  try {
    const hasLedger = await checkLedger(settings, manifest.ledgerId, withoutLedger);
    await clearStage();
    await copyChecked(backup, manifest, stage);
    const recovery = await recoverIn(stage, settings, hasLedger);
    const replaced = await swapIn(stage, dataDir);
    const losses = replaced && hasLedger ? await lossesSince(manifest.madeAt, replaced, dataDir) : undefined;
    return { ...recovery, madeAt: manifest.madeAt, replaced, losses };
  } finally {
    await clearStage();
    lock.close();
  }
};
