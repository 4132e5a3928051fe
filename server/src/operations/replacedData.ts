// A restore deletes nothing at once. What it takes out of use waits in a folder of its own.
import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@protocol/core/calendar';
import { mediaFolder, namesIn } from '../media/fileStore';
import type { Services } from '../services';
import { makePrivateFolder } from './disk';

export const REPLACED_DAYS = 21;

export const newReplacedFolder = (dataDir: string): string => join(dataDir, `replaced-${Date.now()}`);

/** No deletion would ever reach the files of an account that the database has lost. */
export const setAsideOwnerlessMedia = async ({ db, settings }: Services, to: string): Promise<void> => {
  const folders = await namesIn(mediaFolder(settings));
  const owners = new Set((await db.selectFrom('feeds').select('owner').execute()).map(({ owner }) => owner));
  for (const name of folders.filter((each) => !owners.has(each))) {
    await makePrivateFolder(to);
    await rm(join(to, name), { recursive: true, force: true });
    await rename(join(mediaFolder(settings), name), join(to, name));
  }
};

/** Deleting an account does not reach what a restore replaced, so that goes well within the promised 30 days. */
export const dropReplacedData = async ({ settings: { dataDir }, now }: Services): Promise<void> => {
  for (const name of await readdir(dataDir)) {
    if (Number(/^replaced-(\d+)$/.exec(name)?.[1]) < now() - REPLACED_DAYS * DAY_MS) {
      await rm(join(dataDir, name), { recursive: true, force: true });
    }
  }
};
