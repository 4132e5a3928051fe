import type { LocalDate } from '@protocol/core/calendar';
import type { RowKey } from '@protocol/core/sync';
import type { Page } from './pageFiles';
import { dateInId, isDated, locationsPageOf, pageOfDate, pageOfUndated } from './series';

/** What the locations index holds under an id: the record's date, or the stamp of its delete. */
export type Location = LocalDate | number;

/** The page that the id alone leads to: the record's own, or the index that knows it. */
export const firstPageOf = (key: RowKey): { page: string; isIndex: boolean } => {
  const series = key.collection;
  if (!isDated(series)) {
    return { page: pageOfUndated(series, key.id), isIndex: false };
  }
  const date = dateInId(series, key.id);
  return date ? { page: pageOfDate(series, date), isIndex: false } : { page: locationsPageOf(key), isIndex: true };
};

/** Undefined if the index has no live record under the id. */
export const pageFromIndex = (key: RowKey, index: Page): string | undefined => {
  const series = key.collection;
  const location = index.get(key.id) as Location | undefined;
  return typeof location === 'string' && isDated(series) ? pageOfDate(series, location) : undefined;
};
