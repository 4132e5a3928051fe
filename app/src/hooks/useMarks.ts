import type { Marks, YearMarks } from '@protocol/core/adherence';
import { yearOf, yearsIn, type DateRange } from '@protocol/core/calendar';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { PAGE_KEYS } from '../constants/pageKeys';
import { database } from '../store';
import type { Page } from '../store/pageFiles';
import { usePages } from './usePages';

/** A hidden screen hears of a change only when it is shown again, so a tick redraws nothing behind Today. */
const useWatchWhileShown = (): ((onChange: () => void) => () => void) => {
  const navigation = useNavigation();
  return useCallback(
    (onChange) => {
      const stops = [
        database.state.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return (): void => stops.forEach((stop) => stop());
    },
    [navigation],
  );
};

/** What was done and skipped in the years that the range touches. Undefined while it is being read. For screens only. */
export const useMarks = (range: DateRange): Marks | undefined => {
  const keys = yearsIn(range).map(PAGE_KEYS.marks);
  const pagesIn = useShallow((open: ReadonlyMap<string, Page>) => keys.map((key) => open.get(key)));
  const pages = useSyncExternalStore(useWatchWhileShown(), () => pagesIn(database.state.getState().pages));
  const isRead = pages.every((page) => page !== undefined);
  usePages(isRead ? undefined : keys);
  const firstYear = yearOf(range.from);
  return useMemo(
    () => (isRead ? new Map(pages.map((page, index) => [firstYear + index, page as Page<YearMarks>])) : undefined),
    [isRead, pages, firstYear],
  );
};
