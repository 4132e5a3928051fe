import { datesIn, mondayOf, monthOf, monthsIn, type DateRange, type LocalDate } from '@protocol/core/calendar';
import type { Collection, RecordOf } from '@protocol/core/records';
import type { RowKey } from '@protocol/core/sync';
import { PAGE_KEYS } from './pageKeys';

/** A collection, as its records are laid out in pages. */
export type Series = Collection;
export type RecordIn<S extends Series> = RecordOf<S>;

interface Period {
  of: (date: LocalDate) => string;
  within: (range: DateRange) => string[];
}

const WEEK: Period = { of: mondayOf, within: ({ from, to }) => datesIn({ from: mondayOf(from), to }, 7) };
const MONTH: Period = { of: monthOf, within: monthsIn };

const PERIODS = {
  completions: WEEK,
  readings: MONTH,
  'sensor-days': WEEK,
  takings: MONTH,
  meals: MONTH,
  'journal-entries': MONTH,
  'wearable-days': MONTH,
} satisfies Partial<Record<Series, Period>>;

export type DatedSeries = keyof typeof PERIODS;
export type UndatedSeries = Exclude<Series, DatedSeries>;

// The number of shards and the hash are part of the storage format.
const SHARDS = 32;
const SHARDED_SERIES: readonly Series[] = ['content', 'attachments'];

const shardOf = (id: string): number => {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % SHARDS;
};

export const isDated = (series: Series): series is DatedSeries => series in PERIODS;

// A download asks for each date's page once for every task, and the very same text is quick to look up again.
const pagesOfDates: Partial<Record<DatedSeries, Map<LocalDate, string>>> = {};

export const pageOfDate = (series: DatedSeries, date: LocalDate): string => {
  const pages = (pagesOfDates[series] ??= new Map());
  if (!pages.has(date)) {
    pages.set(date, PAGE_KEYS.records(series, PERIODS[series].of(date)));
  }
  return pages.get(date);
};

export const pagesOfRange = (series: DatedSeries, range: DateRange): string[] =>
  PERIODS[series].within(range).map((period) => PAGE_KEYS.records(series, period));

export const pagesOfSeries = (series: UndatedSeries): string[] =>
  SHARDED_SERIES.includes(series)
    ? Array.from({ length: SHARDS }, (_, shard) => PAGE_KEYS.records(series, String(shard)))
    : [PAGE_KEYS.records(series, 'all')];

/** Undefined for a record whose date can be edited: the locations index knows where that one is. */
export const dateInId = (series: DatedSeries, id: string): LocalDate | undefined =>
  series === 'completions' || series === 'wearable-days' || series === 'sensor-days' ? id.slice(-10) : undefined;

export const pageOfUndated = (series: UndatedSeries, id: string): string =>
  PAGE_KEYS.records(series, SHARDED_SERIES.includes(series) ? String(shardOf(id)) : 'all');

export const locationsPageOf = ({ collection, id }: RowKey): string => PAGE_KEYS.locations(collection, shardOf(id));
