import type { ContentItem } from '@protocol/core/records';
import type { ContentSearch } from '@protocol/core/search';
import { useEffect, useMemo, useState } from 'react';

/** The matches in every section, best first. Undefined while search loads, and null if search cannot load. */
export const useSearch = (library: ContentItem[] | undefined, query: string): ContentItem[] | null | undefined => {
  const [index, setIndex] = useState<{ library: ContentItem[]; search: ContentSearch | null }>();
  const isNeeded = query.trim() !== '' && index?.library !== library;
  useEffect(() => {
    if (!library || !isNeeded) return undefined;
    let isCurrent = true;
    void import('./contentSearch')
      .then(({ indexContent }) => indexContent(library))
      .catch(() => null)
      .then((search) => isCurrent && setIndex({ library, search }));
    return () => {
      isCurrent = false;
    };
  }, [library, isNeeded]);
  // The next search tries again.
  if (index?.search === null && !query.trim()) setIndex(undefined);
  return useMemo(() => index && index.search && index.search(query), [index, query]);
};
