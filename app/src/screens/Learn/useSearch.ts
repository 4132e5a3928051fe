import type { ContentItem } from '@protocol/core/records';
import type { ContentSearch } from '@protocol/core/search';
import { useEffect, useMemo, useState } from 'react';

// Few enough that a key press never waits long.
const PAGES_PER_STEP = 200;

/**
 * The matches in every section, best first. Undefined while search loads, and null if search cannot load.
 * With `isAboutToType`, it gets ready while the keyboard rises.
 */
export const useSearch = (
  library: ContentItem[] | undefined,
  query: string,
  isAboutToType: boolean,
): ContentItem[] | null | undefined => {
  const [index, setIndex] = useState<{ library: ContentItem[]; search: ContentSearch | null }>();
  const isTyped = query.trim() !== '';
  const isNeeded = (isTyped || isAboutToType) && index?.library !== library;
  useEffect(() => {
    if (!library || !isNeeded) return undefined;
    let isCurrent = true;
    void import('./contentSearch')
      .then(({ indexContent }) => indexContent(library))
      .catch(() => null)
      .then((search) => isCurrent && (search || isTyped) && setIndex({ library, search }));
    return () => {
      isCurrent = false;
    };
  }, [library, isNeeded, isTyped]);
  useEffect(() => {
    const steps = setInterval(() => index?.search?.readAhead(PAGES_PER_STEP) || clearInterval(steps), 0);
    return () => clearInterval(steps);
  }, [index]);
  // The next search tries again.
  if (index?.search === null && !isTyped) setIndex(undefined);
  return useMemo(() => index && index.search && index.search(query), [index, query]);
};
