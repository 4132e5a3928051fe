import type { DateRange } from '@protocol/core/calendar';
import type { Collection, RecordOf } from '@protocol/core/records';
import { useMemo } from 'react';
import { PAGE_KEYS } from '../constants/pageKeys';
import { dayCountsIn, type CountedSeries, type DayCounts } from '../store/digests';
import { firstPageOf, pageFromIndex } from '../store/locations';
import { recordInPage, recordsInPages } from '../store/pageRecords';
import { pagesOfRange, pagesOfSeries, type DatedSeries, type RecordIn, type UndatedSeries } from '../store/series';
import { usePages } from './usePages';

// Each of these is undefined while it is being read.

/** In no set order. Reads only the pages that the range touches. */
export const useRecordsBetween = <S extends DatedSeries>(
  series: S,
  range: DateRange | undefined,
): RecordIn<S>[] | undefined => {
  const [from, to] = [range?.from, range?.to];
  const dates = useMemo(() => (from && to ? { from, to } : undefined), [from, to]);
  const pages = usePages(useMemo(() => dates && pagesOfRange(series, dates), [series, dates]));
  return useMemo(() => pages && recordsInPages(series, pages, dates), [series, pages, dates]);
};

export const useAllRecords = <S extends UndatedSeries>(series: S): RecordIn<S>[] | undefined => {
  const pages = usePages(pagesOfSeries(series));
  return useMemo(() => pages && recordsInPages(series, pages), [series, pages]);
};

/** Null if there is no such record, or no id. */
export const useRecord = <C extends Collection>(
  collection: C,
  id: string | undefined,
): RecordOf<C> | null | undefined => {
  const first = id === undefined ? undefined : firstPageOf({ collection, id });
  const firstPage = usePages(first && [first.page])?.[0];
  const indexed = id && first?.isIndex && firstPage ? pageFromIndex({ collection, id }, firstPage) : undefined;
  const indexedPage = usePages(indexed ? [indexed] : undefined)?.[0];
  if (id === undefined || (first?.isIndex && firstPage && !indexed)) {
    return null;
  }
  const page = first?.isIndex ? indexedPage : firstPage;
  return page && recordInPage(collection, page, id);
};

/** Which days have records and how many, over all time, without reading any record. */
export const useDayCounts = (series: CountedSeries): DayCounts | undefined => {
  const page = usePages([PAGE_KEYS.dayCounts(series)])?.[0];
  return useMemo(() => page && dayCountsIn(page), [page]);
};

/** The records of the most recent days: at least `count` if there are that many, in no set order. */
export const useRecentRecords = <S extends CountedSeries>(series: S, count: number): RecordIn<S>[] | undefined => {
  const counts = useDayCounts(series);
  const range = useMemo(() => {
    let [found, recent] = [0, undefined as DateRange | undefined];
    for (const [date, onDay] of [...(counts ?? [])].reverse()) {
      recent = { from: date, to: recent?.to ?? date };
      if ((found += onDay) >= count) {
        break;
      }
    }
    return recent;
  }, [counts, count]);
  const records = useRecordsBetween(series, range);
  return useMemo(() => (counts && !range ? [] : records), [counts, range, records]);
};
