import { instantOf } from '@protocol/core/calendar';
import type { JournalEntry } from '@protocol/core/records';
import { useMemo, useState } from 'react';
import { useRecentRecords } from '../../hooks/useRecords';

export type JournalFilter = 'all' | JournalEntry['kind'];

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
