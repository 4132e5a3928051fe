import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { database } from '../store';
import type { Page } from '../store/pageFiles';
import { cellValue } from '../store/transaction';

class StorageReadError extends Error {
  override readonly name = 'StorageReadError';
}

/**
 * Undefined until every page is read, and the same array for as long as none changes.
 * A failed read throws to the screen's error boundary, so that it can never look like empty data.
 */
export const usePages = (keys: readonly string[] | undefined): readonly Page[] | undefined => {
  const pages = useStore(
    database.state,
    useShallow((state) => {
      const found = keys?.map((key) => state.pages.get(key));
      return found?.every((page) => page !== undefined) ? found : undefined;
    }),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const wanted = pages ? undefined : keys?.join('\n');
  useEffect(() => {
    if (wanted) {
      database.read(wanted.split('\n')).catch(() => setHasFailed(true));
    }
  }, [wanted]);
  if (hasFailed) {
    throw new StorageReadError('Stored data could not be read');
  }
  return pages;
};

/** A page that the session reads before the first screen. */
export const useOpenPage = (key: string): Page | undefined => useStore(database.state, (state) => state.pages.get(key));

export const useOpenCell = <V>(key: string): V | undefined => cellValue<V>(useOpenPage(key));
