import type { DraftOf, JournalEntry } from '@protocol/core/records';
import { readLivedNow } from '../account/profile';
import { replica } from '../store';
import { uploads } from './uploads';

export type Writing = Pick<JournalEntry, 'title' | 'body' | 'mood'>;

/** Saves changes to the entry, or a new one. */
export const saveEntry = async (
  fields: Omit<DraftOf<'journal-entries'>, 'createdAt'>,
  videoUri?: string,
): Promise<void> => {
  await replica.save('journal-entries', { createdAt: await readLivedNow(replica), ...fields });
  if (videoUri) {
    await uploads.put('journal-entries', fields.id, videoUri);
  }
};

export const draftName = (entryId: string | undefined): string => `journal-draft/${entryId ?? 'new'}`;

/** Undefined removes the draft. One that cannot be stored is still on screen, and Save reports the problem. */
export const keepDraft = (entryId: string | undefined, writing: Writing | undefined): Promise<void> =>
  replica.setLocal(draftName(entryId), writing).catch(() => undefined);

export const deleteEntry = async (id: string): Promise<void> => {
  await replica.remove('journal-entries', id);
  await Promise.all([uploads.cancel('journal-entries', id), keepDraft(id, undefined)]);
};
