import type { DateRange } from '@protocol/core/calendar';
import { COLLECTIONS, type Collection, type DraftOf, type RecordOf } from '@protocol/core/records';
import { packRecord, type Row, type RowKey } from '@protocol/core/sync';
import { PAGE_KEYS } from '../constants/pageKeys';
import type { Database } from './database';
import { firstPageOf, pageFromIndex } from './locations';
import { recordInPage, recordsInPages } from './pageRecords';
import { placeRows } from './placeRows';
import { enqueue } from './queue';
import { forgetRefusals, type Refusal } from './refusals';
import { pagesOfRange, pagesOfSeries, type DatedSeries, type RecordIn, type UndatedSeries } from './series';
import { readSyncState } from './syncState';

export type Change =
  { [C in Collection]: { collection: C; save: DraftOf<C> } }[Collection] | { collection: Collection; remove: string };

const toRow = (change: Change, stamp: number): Row => {
  const { collection } = change;
  if ('remove' in change) {
    return { collection, id: change.remove, stamp, values: null };
  }
  const record = COLLECTIONS[collection].schema.parse({ ...change.save, updatedAt: new Date(stamp).toISOString() });
  return { collection, id: change.save.id, stamp, values: packRecord(collection, record) };
};

/** This device's copy of the patient's records, and the only way to change it. */
export class Replica {
  constructor(
    private readonly database: Database,
    private readonly clock: () => number,
    private readonly onQueued: () => void,
  ) {}

  /** Stores the changes and their places in the queue, all or nothing. Rejects if a record is invalid or the write fails. */
  async commit(changes: readonly Change[]): Promise<void> {
    await this.database.transact(async (tx) => {
      if (!(await tx.readCell(PAGE_KEYS.account))) {
        throw new Error('Nobody is signed in');
      }
      const now = this.clock() + (await readSyncState(tx)).clockOffset;
      const rows = changes.map((change) => toRow(change, now));
      await enqueue(tx, await placeRows(tx, rows, 'device'));
      await forgetRefusals(tx, rows);
    });
    this.onQueued();
  }

  save<C extends Collection>(collection: C, record: DraftOf<C>): Promise<void> {
    return this.commit([{ collection, save: record } as Change]);
  }

  remove(collection: Collection, id: string): Promise<void> {
    return this.commit([{ collection, remove: id }]);
  }

  async between<S extends DatedSeries>(series: S, range: DateRange): Promise<RecordIn<S>[]> {
    return recordsInPages(series, await this.database.read(pagesOfRange(series, range)), range);
  }

  async all<S extends UndatedSeries>(series: S): Promise<RecordIn<S>[]> {
    return recordsInPages(series, await this.database.read(pagesOfSeries(series)));
  }

  find<C extends Collection>(collection: C, id: string): Promise<RecordOf<C> | null> {
    const key: RowKey = { collection, id };
    return this.database.transact(async (tx) => {
      const first = firstPageOf(key);
      await tx.load([first.page]);
      const page = first.isIndex ? pageFromIndex(key, tx.page(first.page)) : first.page;
      if (!page) {
        return null;
      }
      await tx.load([page]);
      return recordInPage(collection, tx.page(page), id);
    });
  }

  /** Keeps a value on this device alone, until sign-out. Undefined removes it. */
  setLocal<V>(name: string, value: V | undefined): Promise<void> {
    return this.database.transact(async (tx) => {
      if (await tx.readCell(PAGE_KEYS.account)) {
        await tx.writeCell(PAGE_KEYS.local(name), value);
      }
    });
  }

  getLocal<V>(name: string): Promise<V | undefined> {
    return this.database.transact((tx) => tx.readCell<V>(PAGE_KEYS.local(name)));
  }

  retryRefused({ write: [collection, id, stamp, values] }: Refusal): Promise<void> {
    return this.requeue({ collection, id, stamp, values });
  }

  /** A delete with the earliest stamp always loses, so the server answers with the record that stands. */
  discardRefused({ collection, id }: Refusal): Promise<void> {
    return this.requeue({ collection, id, stamp: 0, values: null });
  }

  private async requeue(row: Row): Promise<void> {
    await this.database.transact(async (tx) => {
      await enqueue(tx, await placeRows(tx, [row], 'server'));
      await forgetRefusals(tx, [row]);
    });
    this.onQueued();
  }
}
