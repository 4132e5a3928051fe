import type { DateRange } from '@protocol/core/calendar';
import {
  PROFILE_ID,
  type Collection,
  type DraftOf,
  type Profile,
  type RecordOf,
  type Writer,
} from '@protocol/core/records';
import type { RowKey } from '@protocol/core/sync';
import { sql, type SelectQueryBuilder } from 'kysely';
import { inTransaction, type Db } from '../db/database';
import { prepared } from '../db/prepared';
import { inSharedCommit } from '../db/sharedCommit';
import { isSqlite } from '../db/sqlite';
import type { Tables } from '../db/tables';
import { accountDeleted, HttpError } from '../http/httpError';
import type { Services } from '../services';
import { applyPlan, applyWrites, type WriteResult } from './applyWrites';
import type { Write } from './checkWrite';
import { LIBRARY, readFeeds, reservePlaces, type Feed } from './feeds';
import { exceeds, storedBytesOf } from './heavyWrites';
import { planWrites, type WriteContext, type WritePlan } from './planWrites';
import { recordOfRow, type SentRow } from './storedRows';

type StoreContext = Pick<Services, 'db' | 'now' | 'removalListeners'>;
type RowQuery = SelectQueryBuilder<Tables, 'records', Omit<SentRow, 'collection'> & { day: string | null }>;

/** A place in a collection's order, which is by day and then by id. */
export type ListPosition = [day: string, id: string];

const MOST_PLANS = 5;

export const saving = <C extends Collection>(collection: C, record: DraftOf<C>): Write => ({
  collection,
  id: (record as { id: string }).id,
  stamp: null,
  record,
});

export const removing = (collection: Collection, id: string): Write => ({ collection, id, stamp: null, record: null });

/** Stands for the data of a long row, since hundreds of those must not be read at once. */
export const UNREAD = '';

const SHORT_DATA = sql<string | null>`case when octet_length(data) > 4000 then ${sql.lit(UNREAD)} else data end`;

const selectChanges = prepared((db, owner: string, after: number, through: number, limit: number) =>
  db
    .selectFrom('records')
    .select(['collection', 'id', 'stamp', SHORT_DATA.as('data'), 'seq'])
    .where('owner', '=', owner)
    .where('seq', '>', after)
    .where('seq', '<=', through)
    .orderBy('seq')
    .limit(limit),
);

const selectChange = prepared((db, owner: string, seq: number) =>
  db
    .selectFrom('records')
    .select(['collection', 'id', 'stamp', 'data'])
    .where('owner', '=', owner)
    .where('seq', '=', seq),
);

/** One owner's records, and the shared library. Nothing here can reach another patient's rows. */
export class RecordStore {
  constructor(
    private readonly context: StoreContext,
    readonly owner: string,
    /** Runs `plan` where it keeps nobody waiting. Without it, heavy writes are worked out in place. */
    private readonly planAside?: RecordStore['plan'],
  ) {}

  /** The row, even if it is a delete marker. */
  row(collection: Collection, id: string): Promise<Omit<SentRow, 'collection'> | undefined> {
    return this.rowsOf(collection).where('id', '=', id).executeTakeFirst();
  }

  async get<C extends Collection>(collection: C, id: string): Promise<RecordOf<C> | undefined> {
    const row = await this.row(collection, id);
    return row?.data ? recordOfRow(collection, row) : undefined;
  }

  async profile(): Promise<Profile> {
    const profile = await this.get('profile', PROFILE_ID);
    if (!profile) {
      throw accountDeleted();
    }
    return profile;
  }

  /** Every live record, or those whose day is in the range. In no set order. */
  async all<C extends Collection>(collection: C, range?: DateRange): Promise<RecordOf<C>[]> {
    return (await this.liveRows(collection, range)).map((row) => recordOfRow(collection, row));
  }

  /** As `all`, but still as text, for a caller that needs one field of many rows. */
  liveRows(collection: Collection, range?: DateRange, most?: number): Promise<Omit<SentRow, 'collection'>[]> {
    const live = this.rowsOf(collection)
      .where('day', '>=', range?.from ?? '')
      .$if(most !== undefined, (query) => query.limit(most as number));
    return (range ? live.where('day', '<=', range.to) : live).execute();
  }

  /** Counts no further than it must. Delete markers count too. */
  holdsMoreThan(collection: Collection, most: number): Promise<boolean> {
    return exceeds(this.rowsOf(collection), most);
  }

  /** Of the long records that these writes would change. */
  storedBytesOf(writes: readonly Write[]): Promise<number> {
    return storedBytesOf(this.context.db, this.owner, writes);
  }

  /** Added up by the database, since every upload asks and years of meals hold thousands of photos. */
  async attachedBytesBesides(id: string): Promise<number> {
    const fields = isSqlite(this.context.db) ? sql`data` : sql`data::json`;
    const { bytes } = await this.rowsOf('attachments')
      .clearSelect()
      .select(sql`sum(cast(${fields} ->> 'bytes' as bigint))`.as('bytes'))
      .where('id', '!=', id)
      .executeTakeFirstOrThrow();
    return Number(bytes);
  }

  async page<C extends Collection>(
    collection: C,
    [day, id]: ListPosition,
    limit: number,
  ): Promise<{ items: RecordOf<C>[]; next: ListPosition | null }> {
    const rows = await this.rowsOf(collection)
      .where('day', '>=', day)
      .where((eb) => eb('day', '>', day).or('id', '>', id))
      .orderBy('day')
      .orderBy('id')
      .limit(limit + 1)
      .execute();
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      items: rows.slice(0, limit).map((row) => recordOfRow(collection, row)),
      next: last ? [last.day ?? '', last.id] : null,
    };
  }

  feeds(): Promise<{ own: Feed; library: Feed }> {
    return readFeeds(this.context.db, this.owner);
  }

  /** The rows after place `after`, up to and including place `through`, in order. Long ones are `UNREAD`. */
  changes(
    feed: 'own' | 'library',
    after: number,
    through: number,
    limit: number,
  ): Promise<(SentRow & { seq: number })[]> {
    return selectChanges(this.context.db, feed === 'own' ? this.owner : LIBRARY, after, through, limit);
  }

  /** The whole row at this place. Undefined if it has been written again since, and so has a later place. */
  async change(feed: 'own' | 'library', seq: number): Promise<SentRow | undefined> {
    return (await selectChange(this.context.db, feed === 'own' ? this.owner : LIBRARY, seq))[0];
  }

  /** Stores the writes that pass and reports the others. */
  async write(writer: Writer, writes: readonly Write[]): Promise<WriteResult> {
    const { owner, context, planAside } = this;
    let result = await inSharedCommit(context.db, (db) =>
      applyWrites(this.writeContext(db, writer), writes, Boolean(planAside)),
    );
    for (let tries = 0; !result && planAside && tries < MOST_PLANS; tries++) {
      const plan = await planAside(writer, writes);
      result = await inSharedCommit(context.db, (db) => applyPlan(db, owner, plan));
    }
    if (!result) {
      throw new HttpError(423, 'Other changes to your records kept arriving. Send these again');
    }
    await this.announce(result.changed.filter(({ data }) => data === null));
    return result;
  }

  /** What `write` would do, if nothing else were written first. */
  async plan(writer: Writer, writes: readonly Write[]): Promise<WritePlan> {
    return planWrites(this.writeContext(this.context.db, writer), writes, (await this.feeds()).own.seq);
  }

  /** Stores every write, or throws the first refusal and stores none. */
  async writeAll(writer: Writer, writes: readonly Write[]): Promise<void> {
    const writeTo = async (records: RecordStore): Promise<void> => {
      const [refusal] = (await records.write(writer, writes)).refusals;
      if (refusal) {
        throw new HttpError(refusal.status, refusal.message);
      }
    };
    // A lone write has no others to take back, and nothing is worked out aside within a transaction.
    await (this.planAside && writes.length === 1 ? writeTo(this) : this.transaction(writeTo));
  }

  /** Runs `work` alone among this owner's writers. Inside it, use only the store and `db` that it is given. */
  async transaction<T>(work: (records: RecordStore, db: Db) => Promise<T>): Promise<T> {
    const removed: RowKey[][] = [];
    const removalListeners = [async (_owner: string, keys: RowKey[]): Promise<void> => void removed.push(keys)];
    const result = await inTransaction(this.context.db, async (db) => {
      await reservePlaces(db, this.owner, 0);
      return work(new RecordStore({ db, now: this.context.now, removalListeners }, this.owner), db);
    });
    await this.announce(removed.flat());
    return result;
  }

  private writeContext(db: Db, writer: Writer): WriteContext {
    const { owner, context } = this;
    const timeZone = async (): Promise<string> => (await new RecordStore({ ...context, db }, owner).profile()).timezone;
    return { db, owner, writer, now: context.now(), timeZone };
  }

  private async announce(removed: RowKey[]): Promise<void> {
    for (const listener of removed.length > 0 ? this.context.removalListeners : []) {
      await listener(this.owner, removed);
    }
  }

  private rowsOf(collection: Collection): RowQuery {
    return this.context.db
      .selectFrom('records')
      .select(['id', 'stamp', 'data', 'day'])
      .where('owner', '=', collection === 'content' ? LIBRARY : this.owner)
      .where('collection', '=', collection);
  }
}
