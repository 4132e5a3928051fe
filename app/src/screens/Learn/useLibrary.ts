import { newestFirst, newestOfEach } from '@protocol/core/library';
import type { ContentItem } from '@protocol/core/records';
import { useEffect, useMemo } from 'react';
import { useLocalValue, useQuery } from '../../hooks/useRecords';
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
  const whole = useMemo(() => items && newestFirst(items), [items]);

  useEffect(() => {
    const newest = whole && newestOfEach(whole, IN_FRONT).map((item) => ({ ...item, bodyBlocks: [] }));
    if (newest) replica.setLocal(FRONT, newest).catch(() => undefined);
  }, [whole]);
  return { whole, front: front ?? undefined };
};
