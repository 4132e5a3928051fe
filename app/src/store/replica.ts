import type { Collection, DraftOf, RecordOf } from '@protocol/core/records';
import { changedFields, type Row, type RowKey } from '@protocol/core/sync';
import { storeChanges, withdraw, type Change } from './changes';
import type { Clock } from './clock';
import type { Database } from './database';
import { forgetEdits } from './ownEdits';
import { PAGE_KEYS } from './pageKeys';
import { placeRows, readRow } from './placeRows';
import { queries, type Query, type RangeOf } from './queries';
import { enqueue } from './queue';
import { putRefusal, takeRefusals, type Refusal } from './refusals';
import type { RecordIn } from './series';
import type { Transaction } from './transaction';
import { answerIn, Watch } from './watch';

export type Undo = () => Promise<void>;

/** This device's copy of the patient's records, and the only way to read or change it. */
export class Replica {
  constructor(
    private readonly database: Database,
    readonly clock: Clock,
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
    await this.queueing((tx) => storeChanges(tx, changes, this.clock.stamp()));
  }

  /** As `commit`, for ticks and skips. The undo withdraws only these writes, so what another device recorded stays. */
  commitTicks(completions: readonly DraftOf<'completions'>[]): Promise<Undo> {
    return this.queueing(async (tx) => {
      const replaced: Row[] = [];
      for (const { id } of completions) {
        replaced.push(await readRow(tx, { collection: 'completions', id }));
      }
      const changes = completions.map((save): Change => ({ collection: 'completions', save }));
      const writes = await storeChanges(tx, changes, this.clock.stamp());
      return () => this.queueing((later) => withdraw(later, writes, replaced));
    });
  }

  /** For a new record. */
  save<C extends Collection>(collection: C, record: DraftOf<C>): Promise<void> {
    return this.commit([{ collection, save: record } as Change]);
  }

  /** Applies what differs between the two to the record as it now stands. Rejects with `RecordGoneError` if there is none. */
  edit<C extends Collection>(
    collection: C,
    before: Partial<RecordOf<C>> & { id: string },
    after: Partial<RecordOf<C>>,
  ): Promise<void> {
    return this.commit([{ collection, edit: before.id, fields: changedFields(collection, before, after), before }]);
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

  /** The refusal stays listed until the server has answered. */
  retryRefused({ write }: Refusal): Promise<void> {
    return this.queueing(async (tx) => {
      for (const refusal of (await takeRefusals(tx, [write])).values()) {
        putRefusal(tx, { ...refusal, isRetrying: true });
        await enqueue(tx, refusal.isRetrying ? [] : [refusal.write]);
      }
    });
  }

  /** A delete with the earliest stamp always loses, so the server answers with the record that stands. */
  discardRefused({ write: { collection, id } }: Refusal): Promise<void> {
    const rows = [{ collection, id, stamp: 0, fields: null }];
    return this.queueing(async (tx) => {
      await enqueue(tx, await placeRows(tx, rows, 'keep'));
      await takeRefusals(tx, rows);
      await forgetEdits(tx, rows);
    });
  }

  /** The patient has read that another device's change stands. */
  dismissOverruled(key: RowKey): Promise<void> {
    return this.database.transact((tx) => forgetEdits(tx, [key]));
  }

  dismissSetbacks(): Promise<void> {
    return this.database.transact(async (tx) => {
      await tx.load([PAGE_KEYS.setbacks]);
      tx.edit(PAGE_KEYS.setbacks).clear();
    });
  }

  private async queueing<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const result = await this.database.transact(async (tx) => {
      if (!(await tx.readCell(PAGE_KEYS.account))) {
        throw new Error('Nobody is signed in');
      }
      const outcome = await work(tx);
      await this.clock.save(tx);
      return outcome;
    });
    this.onQueued();
    return result;
  }
}
