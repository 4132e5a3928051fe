// Runs in a worker thread, with a connection of its own that only reads.
import { adherenceIn, type Adherence } from '@protocol/core/adherence';
import type { DateRange } from '@protocol/core/calendar';
import type { Collection, Writer } from '@protocol/core/records';
import type { RowKey } from '@protocol/core/sync';
import type { Db } from '../db/database';
import { connectForReading, type DatabaseAddress } from '../db/reading';
import { accountDeleted, HttpError } from '../http/httpError';
import { readAdherenceInputs } from '../records/adherenceInputs';
import type { Write } from '../records/checkWrite';
import type { WritePlan } from '../records/planWrites';
import { RecordStore } from '../records/recordStore';
import { getRecord, listRecords, standingRecord } from '../records/rest';

const JOBS = {
  writes: (
    records: RecordStore,
    { writer, writes }: { writer: Writer; writes: readonly Write[] },
  ): Promise<WritePlan> => records.plan(writer, writes),
  list: (
    records: RecordStore,
    { collection, cursor }: { collection: Collection; cursor?: string },
  ): ReturnType<typeof listRecords> => listRecords(records, collection, cursor),
  record: (records: RecordStore, { collection, id }: RowKey): Promise<object> => getRecord(records, collection, id),
  standing: (records: RecordStore, { collection, id }: RowKey): Promise<object | undefined> =>
    standingRecord(records, collection, id),
  adherence: async (records: RecordStore, range: DateRange, now: number): Promise<Adherence> => {
    const { plan, marks, today } = await readAdherenceInputs(records, range, now);
    return adherenceIn(plan, marks, range, today);
  },
  summary: async (records: RecordStore, range: DateRange, now: number, db: Db): Promise<Uint8Array> => {
    const { makeSummary } = await import('../summary/makeSummary');
    const { email } = await db
      .selectFrom('users')
      .select('email')
      .where('id', '=', records.owner)
      .executeTakeFirstOrThrow(accountDeleted);
    return makeSummary(records, email, range, now);
  },
};

export type JobName = keyof typeof JOBS;
export type JobInput<Name extends JobName> = Parameters<(typeof JOBS)[Name]>[1];
export type JobResult<Name extends JobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>;

export interface Job {
  name: JobName;
  database: DatabaseAddress;
  owner: string;
  input: unknown;
  now: number;
}

/** An error loses its class between threads, so a refusal travels as a value. */
export type Outcome = { result: unknown } | { refusal: Pick<HttpError, 'statusCode' | 'body'> };

const runJob = async ({ name, database, owner, input, now }: Job): Promise<Outcome> => {
  const db = await connectForReading(database);
  try {
    const records = new RecordStore({ db, now: () => now, removalListeners: [] }, owner);
    return { result: await JOBS[name](records, input as never, now, db) };
  } catch (error) {
    if (error instanceof HttpError) {
      return { refusal: { statusCode: error.statusCode, body: error.body } };
    }
    throw error;
  } finally {
    await db.destroy();
  }
};

export default runJob;
