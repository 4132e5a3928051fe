import type { DateRange } from '@protocol/core/calendar';
import type { Collection, RecordOf } from '@protocol/core/records';
import { useMemo, useSyncExternalStore } from 'react';
import {
  queries,
  replica,
  type CountedSeries,
  type DatedSeries,
  type DayCounts,
  type Query,
  type RecordIn,
  type UndatedSeries,
} from '../store';

// Each of these is undefined while it is being read. A failed read throws to the screen's error boundary.

const NO_QUERY = { subscribe: () => (): void => undefined, current: (): undefined => undefined };

export const useWatch = <T>(query: Query<T> | undefined): typeof NO_QUERY | ReturnType<typeof replica.watch<T>> =>
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a query is known by its name
  useMemo(() => (query ? replica.watch(query) : NO_QUERY), [query?.name]);

/** The same value for as long as the answer stays. */
export const useQuery = <T>(query: Query<T> | undefined): T | undefined => {
  const { subscribe, current } = useWatch(query);
  return useSyncExternalStore(subscribe, current);
};

/** In no set order. */
export const useRecordsBetween = <S extends DatedSeries>(
  series: S,
  range: DateRange | undefined,
): RecordIn<S>[] | undefined => useQuery(range && queries.range<[S, DateRange]>(series, range));

export const useAllRecords = <S extends UndatedSeries>(series: S): RecordIn<S>[] | undefined =>
  useQuery(queries.range<[S]>(series));

/** Null if there is no such record, or no id. */
export const useRecord = <C extends Collection>(
  collection: C,
  id: string | undefined,
): RecordOf<C> | null | undefined => {
  const record = useQuery(id === undefined ? undefined : queries.find(collection, id));
  return id === undefined ? null : record;
};

/** A value kept with `replica.setLocal`. Null if it was never set. */
export const useLocalValue = <V>(name: string): V | null | undefined => useQuery(queries.local<V>(name));

export const useDayCounts = (series: CountedSeries): DayCounts | undefined => useQuery(queries.counts(series));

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
