import { instantOf, livedTimeAt } from '@protocol/core/calendar';
import type { DraftOf, JournalEntry } from '@protocol/core/records';
import { useMemo, useState } from 'react';
import { newId } from '../device/ids';
import { replica } from '../store';
import { uploads } from '../store/uploads';
import { useRecentRecords } from './useRecords';
import { useUser } from './useUser';

export type JournalFilter = 'all' | JournalEntry['kind'];

export type Writing = Pick<JournalEntry, 'title' | 'body' | 'mood'>;

const PAGE = 40;

/** Newest first. Older months are read only when `showOlder` asks for them. */
export const useJournal = (filter: JournalFilter): { entries: JournalEntry[] | undefined; showOlder: () => void } => {
  const [count, setCount] = useState(PAGE);
  const read = useRecentRecords('journal-entries', count);
  const [held, setHeld] = useState(read);
  if (read && read !== held) {
    setHeld(read);
  }
  const entries = useMemo(
    () =>
      held
        ?.filter(({ kind }) => filter === 'all' || kind === filter)
        .sort((a, b) => instantOf(b.createdAt) - instantOf(a.createdAt)),
    [held, filter],
  );
  const showOlder = (): void => setCount(read && read.length >= count ? read.length * 2 : count);
  // A filter can leave too few rows to scroll, and then nothing else would ask.
  if (read && read === held && read.length >= count && entries && entries.length < PAGE) {
    showOlder();
  }
  return { entries, showOlder };
};

type EntryFields = Omit<DraftOf<'journal-entries'>, 'id' | 'createdAt'>;

/** Saves changes to the entry, or a new one. Saving again after a failure makes no second entry. */
export const useEntrySaving = (
  entry: JournalEntry | null,
): ((fields: EntryFields, videoUri?: string) => Promise<void>) => {
  const { timezone } = useUser();
  const [id] = useState(() => entry?.id ?? newId());
  return async (fields, videoUri) => {
    await replica.save('journal-entries', { id, createdAt: livedTimeAt(Date.now(), timezone), ...entry, ...fields });
    if (videoUri) {
      await uploads.put('journal-entries', id, videoUri);
    }
  };
};

export const draftName = (entryId: string | undefined): string => `journal-draft/${entryId ?? 'new'}`;

/** Undefined removes the draft. One that cannot be stored is still on screen, and Save reports the problem. */
export const keepDraft = (entryId: string | undefined, writing: Writing | undefined): Promise<void> =>
  replica.setLocal(draftName(entryId), writing).catch(() => undefined);

export const deleteEntry = async (id: string): Promise<void> => {
  await replica.remove('journal-entries', id);
  await Promise.all([uploads.cancel('journal-entries', id), keepDraft(id, undefined)]);
};
