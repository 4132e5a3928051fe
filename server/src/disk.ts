import { existsSync } from 'node:fs';
import { chmod, constants, copyFile, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { randomToken } from './secret';

/** Waits until a file's bytes, or a folder's names, are on the disk. */
export const flush = async (path: string): Promise<void> => {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
};

export const makePrivateFolder = async (path: string): Promise<void> => {
  const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
  if (firstMade) {
    await flush(dirname(firstMade));
  }
};

/** After a crash the file is as it was before, or whole. */
export const writeWhole = async (path: string, text: string): Promise<void> => {
  const draft = `${path}.${randomToken(6)}.draft`;
  await makePrivateFolder(dirname(path));
  await writeFile(draft, text, { mode: 0o600, flush: true });
  await rename(draft, path);
  await flush(dirname(path));
};

/** For `.catch`: gives undefined for a file that is not there. */
export const ifMissing = (error: NodeJS.ErrnoException): undefined => {
  if (error.code !== 'ENOENT') {
    throw error;
  }
};

export const removeAll = (path: string): Promise<void> => rm(path, { recursive: true, force: true });

/** Copies a file for good, for its owner alone. False if there is no such file. */
export const copyPrivately = async (from: string, to: string, path: string): Promise<boolean> => {
  const copy = join(to, path);
  await makePrivateFolder(dirname(copy));
  if (!(await copyFile(join(from, path), copy, constants.COPYFILE_FICLONE).then(() => true, ifMissing))) {
    return false;
  }
  await chmod(copy, 0o600);
  await flush(copy);
  await flush(dirname(copy));
  return true;
};

/** Moves those of the files and folders that exist, each in the place of any namesake. */
export const moveEntries = async (from: string, to: string, names: string[]): Promise<void> => {
  for (const name of names.filter((each) => existsSync(join(from, each)))) {
    await makePrivateFolder(to);
    await removeAll(join(to, name));
    await rename(join(from, name), join(to, name));
    await flush(to);
  }
};
