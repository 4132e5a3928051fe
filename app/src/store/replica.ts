import { COLLECTIONS, type Collection, type DraftOf, type RecordOf } from '@protocol/core/records';
import { fieldsOf, type Row } from '@protocol/core/sync';
import type { Database } from './database';
import { PAGE_KEYS } from './pageKeys';
import { placeRows } from './placeRows';
import { queries, type Query, type RangeOf } from './queries';
import { enqueue } from './queue';
import { forgetRefusals, type Refusal } from './refusals';
import type { RecordIn } from './series';
import { readSyncState } from './syncState';
import { answerIn, Watch } from './watch';

export type Change =
  { [C in Collection]: { collection: C; save: DraftOf<C> } }[Collection] | { collection: Collection; remove: string };

const toRow = (change: Change, stamp: number): Row => {
  const { collection } = change;
  if ('remove' in change) {
    return { collection, id: change.remove, stamp, fields: null };
  }
  const record = COLLECTIONS[collection].schema.parse({ ...change.save, updatedAt: new Date(stamp).toISOString() });
  return { collection, id: change.save.id, stamp, fields: fieldsOf(collection, record) };
};

/** This device's copy of the patient's records, and the only way to read or change it. */
export class Replica {
  constructor(
    private readonly database: Database,
    private readonly clock: () => number,
    private readonly onQueued: () => void,
  ) {}

  read<T>(query: Query<T>): Promise<T> {
    return this.database.transact((tx) => answerIn(tx, query));
  }

  find<C extends Collection>(collection: C, id: string): Promise<RecordOf<C> | null> {
    return this.read(queries.find(collection, id));
  }

  range<Asked extends RangeOf>(...asked: Asked): Promise<RecordIn<Asked[0]>[]> {
    return this.read(queries.range<Asked>(...asked));
  }

  /** To subscribe to a query's answer. */
  watch<T>(query: Query<T>): Watch<T> {
    return new Watch(this.database, query);
  }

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

  /** Keeps a value on this device alone, until sign-out. Undefined removes it. */
  setLocal<V>(name: string, value: V | undefined): Promise<void> {
    return this.database.transact(async (tx) => {
      if (await tx.readCell(PAGE_KEYS.account)) {
        await tx.writeCell(PAGE_KEYS.local(name), value);
      }
    });
  }

  getLocal<V>(name: string): Promise<V | null> {
    return this.read(queries.local<V>(name));
  }

  retryRefused({ write }: Refusal): Promise<void> {
    return this.requeue(write);
  }

  /** A delete with the earliest stamp always loses, so the server answers with the record that stands. */
  discardRefused({ write: { collection, id } }: Refusal): Promise<void> {
    return this.requeue({ collection, id, stamp: 0, fields: null });
  }

  private async requeue(row: Row): Promise<void> {
    await this.database.transact(async (tx) => {
      await enqueue(tx, await placeRows(tx, [row], 'server'));
      await forgetRefusals(tx, [row]);
    });
    this.onQueued();
  }
}
