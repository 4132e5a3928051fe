import { existsSync } from 'node:fs';
import { chmod, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { shareFolder } from '../db/folderLock';
import { isUpToDate } from '../db/migrate';
import { DATABASE_FILE, withSqliteFile } from '../db/sqlite';
import type { Settings } from '../settings';
import { refuseUnfinishedRestore } from './dataFolder';
import { flush, ifMissing, makePrivateFolder, writeWhole } from './disk';
import { readFact } from './installation';
import { BACKUP_FORMAT, checksumOf, copyWithChecksum, MANIFEST_FILE, SECRET_FILE, type Manifest } from './manifest';
import { namedFiles } from './namedFiles';

export interface BackupResult {
  mediaFiles: number;
  /** Named by a record, but already gone from the server. */
  missingFiles: string[];
}

/** Media files never change, but one may be deleted before it is copied. The rows are then taken again. */
const copyRowsAndMedia = async (
  live: Db,
  dataDir: string,
  draft: string,
): Promise<Pick<Manifest, 'madeAt' | 'checksums'> & Pick<BackupResult, 'missingFiles'>> => {
  const snapshot = join(draft, DATABASE_FILE);
  const copied = new Map<string, string | undefined>();
  const copyNew = async (paths: string[]): Promise<boolean> => {
    const fresh = paths.filter((path) => !copied.has(path));
    for (const path of fresh) {
      copied.set(path, await copyWithChecksum(dataDir, draft, path));
    }
    return fresh.every((path) => copied.get(path));
  };

  await copyNew(await namedFiles(live));
  let madeAt: string;
  let named: string[];
  do {
    await rm(snapshot, { force: true });
    madeAt = new Date().toISOString();
    await sql`vacuum into ${snapshot}`.execute(live);
    named = await withSqliteFile(snapshot, namedFiles);
  } while (!(await copyNew(named)));
  await chmod(snapshot, 0o600);
  await flush(snapshot);

  const checksums = { [DATABASE_FILE]: await checksumOf(snapshot) };
  const wanted = new Set(named);
  for (const [path, checksum] of copied) {
    if (checksum && wanted.has(path)) {
      Object.assign(checksums, { [path]: checksum });
    } else {
      await rm(join(draft, path), { force: true });
    }
  }
  return { madeAt, checksums, missingFiles: named.filter((path) => !copied.get(path)) };
};

const writeBackup = async (live: Db, settings: Settings, draft: string): Promise<BackupResult> => {
  const ledgerId = (await isUpToDate(live)) && (await readFact(live, 'ledger'));
  if (!ledgerId) {
    throw new Error('This version has not served this data yet. Start the server once, then back up');
  }
  const secret = await copyWithChecksum(settings.dataDir, draft, SECRET_FILE);
  if (!secret) {
    throw new Error(`${join(settings.dataDir, SECRET_FILE)} is missing. Start the server once, then back up`);
  }
  const { madeAt, checksums, missingFiles } = await copyRowsAndMedia(live, settings.dataDir, draft);
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    madeAt,
    ledgerId,
    checksums: { [SECRET_FILE]: secret, ...checksums },
  };
  await writeWhole(join(draft, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
  return { mediaFiles: Object.keys(checksums).length - 1, missingFiles };
};

/** Copies the embedded database, the media and the secret into a new folder, which appears only when it is whole. */
export const backUp = async (settings: Settings, folder: string): Promise<BackupResult> => {
  const file = join(settings.dataDir, DATABASE_FILE);
  if (!existsSync(file)) {
    throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR to the server's`);
  }
  if ((await readdir(folder).catch(ifMissing))?.length) {
    throw new Error(`${folder} is not empty. Name a new folder`);
  }
  refuseUnfinishedRestore(settings.dataDir);
  await makePrivateFolder(dirname(folder));
  const lock = shareFolder(settings.dataDir);
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const result = await withSqliteFile(file, (live) => writeBackup(live, settings, draft));
    await rename(draft, folder);
    await flush(dirname(folder));
    return result;
  } finally {
    lock.close();
    await rm(draft, { recursive: true, force: true });
  }
};
