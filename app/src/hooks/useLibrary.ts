import { newestFirst, newestOfEach } from '@protocol/core/library';
import type { ContentItem } from '@protocol/core/records';
import { useEffect, useMemo, useState } from 'react';
import { database, replica } from '../store';
import { recordsInPages } from '../store/pageRecords';
import { pagesOfSeries } from '../store/series';
import { useLocalValue } from './useLocalValue';
import { usePages } from './usePages';

const PAGES = pagesOfSeries('content');
const FRONT = 'library-front';
const IN_FRONT = 15;

interface Library {
  /** Newest first. Undefined while it is being read, which takes as long as the library is large. */
  whole: ContentItem[] | undefined;
  /** What headed each section last time, without its text, to show meanwhile. */
  front: ContentItem[] | undefined;
}

/** One page at a time, so that a tick or an opened recipe does not wait behind all of them. */
const readAhead = async (): Promise<void> => {
  for (const page of PAGES) await database.read([page]);
};

export const useLibrary = (): Library => {
  const front = useLocalValue<ContentItem[]>(FRONT);
  const hasFront = front !== undefined;
  const [hasReadAhead, setHasReadAhead] = useState(false);
  useEffect(() => {
    // After a failure `usePages` reads again, and reports it.
    if (hasFront)
      void readAhead()
        .catch(() => undefined)
        .then(() => setHasReadAhead(true));
  }, [hasFront]);
  const pages = usePages(hasReadAhead ? PAGES : undefined);
  const whole = useMemo(() => pages && newestFirst(recordsInPages('content', pages)), [pages]);

  useEffect(() => {
    const newest = whole && newestOfEach(whole, IN_FRONT).map((item) => ({ ...item, bodyBlocks: [] }));
    if (newest) replica.setLocal(FRONT, newest).catch(() => undefined);
  }, [whole]);
  return { whole, front: front ?? undefined };
};
