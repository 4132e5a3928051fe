import type { Marks, YearMarks } from '@protocol/core/adherence';
import { yearOf, yearsIn, type DateRange } from '@protocol/core/calendar';
import { useMemo } from 'react';
import { PAGE_KEYS } from '../constants/pageKeys';
import type { Page } from '../store/pageFiles';
import { usePages } from './usePages';

/** What was done and skipped in the years that the range touches. Undefined while it is being read. */
export const useMarks = (range: DateRange): Marks | undefined => {
  const pages = usePages(yearsIn(range).map(PAGE_KEYS.marks));
  const firstYear = yearOf(range.from);
  return useMemo(
    () => pages && new Map(pages.map((page, index) => [firstYear + index, page as Page<YearMarks>])),
    [pages, firstYear],
  );
};
