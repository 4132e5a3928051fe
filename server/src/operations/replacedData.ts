// A restore deletes nothing at once. What it takes out of use waits in a folder of its own.
import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@protocol/core/calendar';
import { mediaFolder, namesIn } from '../media/fileStore';
import type { Services } from '../services';
import { makePrivateFolder } from './disk';

export const REPLACED_DAYS = 21;

export const newReplacedFolder = (dataDir: string): string => join(dataDir, `replaced-${Date.now()}`);

/** No deletion would ever reach the files of an account that the database has lost. Gives the folder, if there were any. */
export const setAsideOwnerlessMedia = async ({ db, settings }: Services): Promise<string | undefined> => {
  const folders = await namesIn(mediaFolder(settings));
  const owners = new Set((await db.selectFrom('feeds').select('owner').execute()).map(({ owner }) => owner));
  const ownerless = folders.filter((name) => !owners.has(name));
  if (ownerless.length === 0) {
    return undefined;
  }
  const replaced = newReplacedFolder(settings.dataDir);
  await makePrivateFolder(join(replaced, 'media'));
  for (const name of ownerless) {
    await rename(join(mediaFolder(settings), name), join(replaced, 'media', name));
  }
  return replaced;
};

/** Deleting an account does not reach what a restore replaced, so that goes well within the promised 30 days. */
export const dropReplacedData = async ({ settings: { dataDir }, now }: Services): Promise<void> => {
  for (const name of await readdir(dataDir)) {
    if (Number(/^replaced-(\d+)$/.exec(name)?.[1]) < now() - REPLACED_DAYS * DAY_MS) {
      await rm(join(dataDir, name), { recursive: true, force: true });
    }
  }
};
