import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { FileConfigstore } from '@tus/file-store';
import { randomToken } from '../secret';
import { namesIn, type FileStore } from './fileStore';

// tus keeps an upload as two files: its bytes under its id, and its size and metadata under this ending.
const NOTE_ENDING = '.json';

const prefixOf = (entryId: string): string => createHash('sha256').update(entryId).digest('hex').slice(0, 32);

export const newUploadId = (entryId: string): string => `${prefixOf(entryId)}-${randomToken(12)}`;

export const removeUploadsOf = async ({ incomingFolder }: FileStore, entryId: string): Promise<void> => {
  const prefix = prefixOf(entryId);
  for (const name of (await namesIn(incomingFolder)).filter((each) => each.startsWith(prefix))) {
    await rm(join(incomingFolder, name), { force: true });
  }
};

/** What the unfinished uploads will take once they are whole. */
export const promisedBytes = async ({ incomingFolder }: FileStore): Promise<number> => {
  const notes = new FileConfigstore(incomingFolder);
  let bytes = 0;
  for (const name of (await namesIn(incomingFolder)).filter((each) => each.endsWith(NOTE_ENDING))) {
    bytes += (await notes.get(name.slice(0, -NOTE_ENDING.length)))?.size ?? 0;
  }
  return bytes;
};
