import { isWithin, type DateRange } from '@protocol/core/calendar';
import { COLLECTIONS, type Collection, type RecordOf } from '@protocol/core/records';
import { recordOf } from '@protocol/core/sync';
import type { Entry, Page } from './pageFiles';
import { type RecordIn, type Series } from './series';

// A record that did not change keeps its identity, so its row on screen is not drawn again.
const records = new WeakMap<Entry, unknown>();

export const recordInPage = <C extends Collection>(collection: C, page: Page, id: string): RecordOf<C> | null => {
  const entry = page.get(id) as Entry | undefined;
  if (!entry?.fields) {
    return null;
  }
  if (!records.has(entry)) {
    records.set(entry, recordOf(collection, id, entry.stamp, entry.fields));
  }
  return records.get(entry) as RecordOf<C>;
};

/** The live records of these pages, in no set order. */
export const recordsInPages = <S extends Series>(
  series: S,
  pages: readonly Page[],
  range?: DateRange,
): RecordIn<S>[] => {
  const { dayField = '' } = COLLECTIONS[series];
  const found: Record<string, unknown>[] = [];
  for (const page of pages) {
    for (const id of page.keys()) {
      const record: Record<string, unknown> | null = recordInPage(series, page, id);
      if (record && (!range || isWithin((record[dayField] as string).slice(0, 10), range))) {
        found.push(record);
      }
    }
  }
  return found as RecordIn<S>[];
};
