import { compareText } from '@protocol/core/order';
import { splitDatedId } from '@protocol/core/records';
import { dayOfRow, stampAfter, type Row, type RowKey } from '@protocol/core/sync';
import { digestPageOf, updateDigest } from './digests';
import { firstPageOf, pageFromIndex, type Location } from './locations';
import type { Entry } from './pageFiles';
import { pageOfDate, type DatedSeries } from './series';
import type { Transaction } from './transaction';

interface Placement {
  row: Row;
  page: string;
  isIndex: boolean;
  digest: string | undefined;
}

type Copy = Omit<Entry, 'id'>;

const NEVER_STORED: Copy = { stamp: 0, fields: null };

const dayOf = ({ collection, id, fields }: Row): string | undefined =>
  fields ? dayOfRow(collection, id, fields) : undefined;

const pagesToMove = (tx: Transaction, { row, page }: Placement): string[] => {
  const day = dayOf(row);
  const pages = [pageFromIndex(row, tx.page(page)), day && pageOfDate(row.collection as DatedSeries, day)];
  return pages.filter((key) => key !== undefined);
};

const takeIndexed = (tx: Transaction, { row, page }: Placement): Copy => {
  const oldPage = pageFromIndex(row, tx.page(page));
  if (!oldPage) {
    return { stamp: tx.page<number>(page).get(row.id) ?? 0, fields: null };
  }
  const entry = tx.page<Entry>(oldPage).get(row.id) ?? NEVER_STORED;
  tx.edit(oldPage).delete(row.id);
  return entry;
};

const putIndexed = (tx: Transaction, index: string, row: Row): void => {
  const day = dayOf(row);
  if (tx.page<Location>(index).get(row.id) !== (day ?? row.stamp)) {
    tx.edit<Location>(index).set(row.id, day ?? row.stamp);
  }
  if (day) {
    tx.edit<Entry>(pageOfDate(row.collection as DatedSeries, day)).set(row.id, row);
  }
};

/**
 * Stores rows in their pages, with the index and digests that follow from them, and returns them as stored.
 * A new write of this device's has its stamp raised past that of the copy that it replaces.
 */
export const placeRows = async (tx: Transaction, rows: readonly Row[], stamps: 'raise' | 'keep'): Promise<Row[]> => {
  const placements = rows.map((row): Placement => {
    const { page, isIndex } = firstPageOf(row);
    return { row, page, isIndex, digest: digestPageOf(row) };
  });
  const needed = new Set<string>();
  placements.forEach(({ page, digest }) => needed.add(page).add(digest ?? page));
  await tx.load(needed);
  await tx.load(placements.flatMap((placement) => (placement.isIndex ? pagesToMove(tx, placement) : [])));

  return placements.map((placement) => {
    const { row, page, isIndex, digest } = placement;
    const old = isIndex ? takeIndexed(tx, placement) : (tx.page<Entry>(page).get(row.id) ?? NEVER_STORED);
    const placed = stamps === 'raise' ? { ...row, stamp: stampAfter(old.stamp, row.stamp) } : row;
    if (isIndex) {
      putIndexed(tx, page, placed);
    } else {
      tx.edit<Entry>(page).set(row.id, placed);
    }
    if (digest) {
      updateDigest(tx, digest, placed, old.fields);
    }
    return placed;
  });
};

/** The record or its delete marker as this device holds it. The stamp is 0 if it has neither. */
export const readRow = async (tx: Transaction, { collection, id }: RowKey): Promise<Row> => {
  const first = firstPageOf({ collection, id });
  await tx.load([first.page]);
  const page = first.isIndex ? pageFromIndex({ collection, id }, tx.page(first.page)) : first.page;
  if (!page) {
    return { collection, id, stamp: tx.page<number>(first.page).get(id) ?? 0, fields: null };
  }
  await tx.load([page]);
  return { ...(tx.page<Entry>(page).get(id) ?? NEVER_STORED), collection, id };
};

/** The live record, or for a task's version all the live versions of that task, in order. */
export const readCopies = async (tx: Transaction, key: RowKey): Promise<Row[]> => {
  const { collection } = key;
  const own = await readRow(tx, key);
  if (collection !== 'tasks') {
    return own.fields ? [own] : [];
  }
  const { taskId } = splitDatedId(key.id);
  return [...tx.page<Entry>(firstPageOf(key).page).values()]
    .filter(({ id, fields }) => fields && splitDatedId(id).taskId === taskId)
    .sort((a, b) => compareText(a.id, b.id))
    .map((entry) => ({ ...entry, collection }));
};
