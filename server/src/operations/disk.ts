import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { randomToken } from '../secret';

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
