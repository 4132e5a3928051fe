// A restore deletes nothing at once. What it takes out of use waits in a folder of its own.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@protocol/core/calendar';
import { moveEntries, removeAll } from '../disk';
import { mediaFolder, namesIn } from '../media/fileStore';
import type { Services } from '../services';

export const REPLACED_DAYS = 21;

export const newReplacedFolder = (dataDir: string): string => join(dataDir, `replaced-${Date.now()}`);

/** No deletion would ever reach the files of an account that the database has lost. */
export const setAsideOwnerlessMedia = async ({ db, settings }: Services, to: string): Promise<void> => {
  const owners = new Set((await db.selectFrom('feeds').select('owner').execute()).map(({ owner }) => owner));
  const ownerless = (await namesIn(mediaFolder(settings))).filter((name) => !owners.has(name));
  await moveEntries(mediaFolder(settings), to, ownerless);
};

/** Deleting an account does not reach what a restore replaced, so that goes well within the promised 30 days. */
export const dropReplacedData = async ({ settings: { dataDir }, now }: Services): Promise<void> => {
  for (const name of await readdir(dataDir)) {
    if (Number(/^replaced-(\d+)$/.exec(name)?.[1]) < now() - REPLACED_DAYS * DAY_MS) {
      await removeAll(join(dataDir, name));
    }
  }
};
