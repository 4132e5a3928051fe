import { existsSync } from 'node:fs';
import { chmod, mkdtemp, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { shareFolder } from '../db/folderLock';
import { isUpToDate } from '../db/migrate';
import { DATABASE_FILE, withSqliteFile } from '../db/sqlite';
import { flush, ifMissing, makePrivateFolder, removeAll, writeWhole } from '../disk';
import { namedFiles } from '../media/namedFiles';
import type { Settings } from '../settings';
import { refuseUnfinishedRestore } from './dataFolder';
import { readFacts } from './installation';
import { BACKUP_FORMAT, checksumOf, copyWithChecksum, MANIFEST_FILE, SECRET_FILE } from './manifest';

export interface BackupResult {
  mediaFiles: number;
  /** Named by a record, but already gone from the server. */
  missingFiles: string[];
}

const writeBackup = async (live: Db, dataDir: string, draft: string): Promise<BackupResult> => {
  const ledgerId = (await isUpToDate(live)) && (await readFacts(live)).ledger;
  const secret = await copyWithChecksum(dataDir, draft, SECRET_FILE);
  if (!ledgerId || !secret) {
    throw new Error(
      'This version has not served this data yet, or its secret is gone. Start the server once, then back up',
    );
  }
  const snapshot = join(draft, DATABASE_FILE);
  const media = new Map<string, string | undefined>();
  let [madeAt, named] = ['', new Set<string>()];
  // Media files never change, but one may be deleted before it is copied. The rows are then taken again.
  for (let isWhole = false; !isWhole;) {
    await removeAll(snapshot);
    madeAt = new Date().toISOString();
    await sql`vacuum into ${snapshot}`.execute(live);
    named = new Set(await withSqliteFile(snapshot, namedFiles));
    const fresh = [...named].filter((path) => !media.has(path));
    for (const path of fresh) {
      media.set(path, await copyWithChecksum(dataDir, draft, path));
    }
    isWhole = fresh.every((path) => media.get(path));
  }
  for (const path of [...media.keys()].filter((each) => !named.has(each))) {
    media.delete(path);
    await removeAll(join(draft, path));
  }
  await chmod(snapshot, 0o600);
  await flush(snapshot);
  const checksums = {
    [SECRET_FILE]: secret,
    [DATABASE_FILE]: await checksumOf(snapshot),
    ...Object.fromEntries(media),
  };
  await writeWhole(
    join(draft, MANIFEST_FILE),
    JSON.stringify({ format: BACKUP_FORMAT, madeAt, ledgerId, checksums }, null, 2),
  );
  const missingFiles = [...named].filter((path) => !media.get(path));
  return { mediaFiles: named.size - missingFiles.length, missingFiles };
};

/** Copies the embedded database, the media and the secret into a new folder, which appears only when it is whole. */
export const backUp = async ({ dataDir }: Settings, folder: string): Promise<BackupResult> => {
  const file = join(dataDir, DATABASE_FILE);
  if (!existsSync(file)) {
    throw new Error(`There is no database in ${dataDir}. Set DATA_DIR to the server's`);
  }
  if ((await readdir(folder).catch(ifMissing))?.length) {
    throw new Error(`${folder} is not empty. Name a new folder`);
  }
  refuseUnfinishedRestore(dataDir);
  await makePrivateFolder(dirname(folder));
  const lock = shareFolder(dataDir);
  const draft = await mkdtemp(`${folder}.unfinished-`);
  try {
    const result = await withSqliteFile(file, (live) => writeBackup(live, dataDir, draft));
    await rename(draft, folder);
    await flush(dirname(folder));
    return result;
  } finally {
    lock.close();
    await removeAll(draft);
  }
};
