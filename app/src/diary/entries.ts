import type { DraftOf, JournalEntry } from '@protocol/core/records';
import { readLivedNow } from '../account/profile';
import { newId } from '../device/ids';
import { RecordGoneError, replica } from '../store';
import { uploads } from './uploads';

export type Writing = Pick<JournalEntry, 'title' | 'body' | 'mood'>;

/** Unsaved writing. Only what differs from `opened` was typed, so a draft undoes nothing that changed meanwhile. */
export interface Draft extends Writing {
  opened?: Writing;
}

export const addEntry = async (
  fields: Omit<DraftOf<'journal-entries'>, 'createdAt'>,
  videoUri?: string,
): Promise<void> => {
  await replica.save('journal-entries', { createdAt: await readLivedNow(replica), ...fields });
  if (videoUri) {
    await uploads.put('journal-entries', fields.id, videoUri);
  }
};

/** If the entry was deleted meanwhile it stays so, and anything that was typed is kept as a marked copy. */
export const changeEntry = async (
  entry: JournalEntry,
  opened: Writing,
  writing: Writing,
): Promise<'saved' | 'copied'> => {
  try {
    await replica.edit('journal-entries', { id: entry.id, ...opened }, writing);
    return 'saved';
  } catch (error) {
    if (!(error instanceof RecordGoneError) || (writing.title === opened.title && writing.body === opened.body)) {
      throw error;
    }
    await replica.save('journal-entries', {
      ...writing,
      id: newId(),
      createdAt: entry.createdAt,
      kind: 'text',
      isCopy: true,
    });
    return 'copied';
  }
};

export const draftName = (entryId: string | undefined): string => `journal-draft/${entryId ?? 'new'}`;

/** Undefined removes the draft. One that cannot be stored is still on screen, and Save reports the problem. */
export const keepDraft = (entryId: string | undefined, draft: Draft | undefined): Promise<void> =>
  replica.setLocal(draftName(entryId), draft).catch(() => undefined);

export const deleteEntry = async (id: string): Promise<void> => {
  await replica.remove('journal-entries', id);
  await Promise.all([uploads.cancel('journal-entries', id), keepDraft(id, undefined)]);
};
