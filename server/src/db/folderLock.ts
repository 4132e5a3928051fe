// Node has no file locks, so these are SQLite's, on an empty database. They end with their process, however it ends.
import { join } from 'node:path';
import SQLite from 'better-sqlite3';

export interface FolderLock {
  close: () => void;
}

const lock = (dataDir: string, statements: string, refusal: string): FolderLock => {
  const file = new SQLite(join(dataDir, 'in-use.lock'), { timeout: 0 });
  try {
    return file.exec(statements);
  } catch (error) {
    file.close();
    throw (error as NodeJS.ErrnoException).code === 'SQLITE_BUSY' ? new Error(refusal) : error;
  }
};

/** For servers and commands, any number at once. */
export const shareFolder = (dataDir: string): FolderLock =>
  lock(dataDir, 'begin; select * from sqlite_schema', `A restore into ${dataDir} is under way. Wait until it ends`);

/** For a restore. */
export const takeFolder = (dataDir: string): FolderLock =>
  lock(dataDir, 'begin exclusive', `A server or a command is using ${dataDir}. Stop it, then restore`);
