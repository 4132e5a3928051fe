import { newestFirst, newestOfEach } from '@protocol/core/library';
import type { ContentItem } from '@protocol/core/records';
import { useEffect, useMemo } from 'react';
import { usePublishedDate } from '../../clinic/usePublishedDate';
import { useLocalValue, useQuery } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { queries, replica } from '../../store';

const FRONT = 'library-front';
const IN_FRONT = 15;

interface Library {
  /** Newest first. Undefined while it is being read, which takes as long as the library is large. */
  whole: ContentItem[] | undefined;
  /** What headed each section last time, without its text, to show meanwhile. */
  front: ContentItem[] | undefined;
}

export const useLibrary = (): Library => {
  const front = useLocalValue<ContentItem[]>(FRONT);
  const items = useQuery(front === undefined ? undefined : queries.range('content'));
  const [today, publishedOn] = [useToday(), usePublishedDate()];
  // What is dated ahead arrives early, so that it appears on its day even offline.
  const whole = useMemo(() => {
    const sorted = items && newestFirst(items);
    const first = sorted?.findIndex((item) => publishedOn(item) <= today);
    return first === -1 ? [] : sorted?.slice(first);
  }, [items, today, publishedOn]);

  useEffect(() => {
    const newest = whole && newestOfEach(whole, IN_FRONT).map((item) => ({ ...item, bodyBlocks: [] }));
    if (newest) replica.setLocal(FRONT, newest).catch(() => undefined);
  }, [whole]);
  return { whole, front: front ?? undefined };
};
