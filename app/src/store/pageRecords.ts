import { isWithin, type DateRange } from '@protocol/core/calendar';
import { COLLECTIONS, type Collection, type RecordOf } from '@protocol/core/records';
import { unpackRecord } from '@protocol/core/sync';
import type { Entry } from './locations';
import type { Page } from './pageFiles';
import { collectionOf, type RecordIn, type Series } from './series';

// A record that did not change keeps its identity, so its row on screen is not drawn again.
const unpacked = new WeakMap<Entry, unknown>();

export const recordInPage = <C extends Collection>(collection: C, page: Page, id: string): RecordOf<C> | null => {
  const entry = page.get(id) as Entry | undefined;
  if (!entry?.[1]) {
    return null;
  }
  if (!unpacked.has(entry)) {
    unpacked.set(entry, unpackRecord(collection, id, entry[0], entry[1]));
  }
  return unpacked.get(entry) as RecordOf<C>;
};

/** The live records of these pages, in no set order. */
export const recordsInPages = <S extends Series>(
  series: S,
  pages: readonly Page[],
  range?: DateRange,
): RecordIn<S>[] => {
  const collection = collectionOf(series);
  const { dayField = '' } = COLLECTIONS[collection];
  const records: Record<string, unknown>[] = [];
  for (const page of pages) {
    for (const id of page.keys()) {
      const record: Record<string, unknown> | null = recordInPage(collection, page, id);
      if (record && (!range || isWithin((record[dayField] as string).slice(0, 10), range))) {
        records.push(record);
      }
    }
  }
  return records as RecordIn<S>[];
};
