import { setImmediate } from 'node:timers/promises';
import { isCollection } from '@protocol/core/records';
import { draftOf, toChanges, type Row, type SyncReply, type SyncRequest, type WireWrite } from '@protocol/core/sync';
import { HttpError } from '../http/httpError';
import type { Write } from './checkWrite';
import type { Feed } from './feeds';
import { firstLook } from './firstLook';
import { redateTasks } from './misdatedTasks';
import { UNREAD, type RecordStore } from './recordStore';
import { fieldsIn, type SentRow } from './storedRows';
import { writeInParts } from './writeInParts';

interface Pull {
  rows: SentRow[];
  seq: number;
  more: boolean;
}

// A page of long journal entries or articles must arrive as quickly as a page of ticks.
const CHARACTERS_PER_ROW = 250;
const LIBRARY_ROW_WEIGHT = 20;

// Other patients get their turns between reads, and long rows past a page's room are never read.
const ROWS_PER_READ = 500;

// So few rows arrive whole as soon as a first look would.
const SHORT_HISTORY = 1000;

const CURSOR_SHAPE = /^([\w-]+)\.(\d{1,15})\.([\w-]+)\.(\d{1,15})$/;

/** A place means nothing in another epoch, nor past the feed's end, where a restore by hand would leave it. */
const placeIn = (feed: Feed, epoch: string | undefined, seq: string | undefined): number | undefined =>
  epoch === feed.epoch && Number(seq) <= feed.seq ? Number(seq) : undefined;

const pull = async (
  records: RecordStore,
  feed: 'own' | 'library',
  after: number,
  through: number,
  limit: number,
): Promise<Pull> => {
  const most = feed === 'own' ? limit : Math.ceil(limit / LIBRARY_ROW_WEIGHT);
  const rows: SentRow[] = [];
  let [seq, room] = [after, limit * CHARACTERS_PER_ROW];
  while (seq < through && rows.length < most && room >= 0) {
    const wanted = Math.min(ROWS_PER_READ, most - rows.length);
    const found = await records.changes(feed, seq, through, wanted);
    for (const listed of found) {
      const row = listed.data === UNREAD ? await records.change(feed, listed.seq) : listed;
      seq = listed.seq;
      if (row) {
        rows.push(row);
      }
      if ((room -= row?.data?.length ?? 0) < 0) {
        break;
      }
    }
    if (found.length < wanted && room >= 0) {
      seq = through;
    } else {
      await setImmediate();
    }
  }
  return { rows, seq, more: seq < through };
};

const sortWrites = (sent: WireWrite[]): { writes: Write[]; indexes: number[]; refused: SyncReply['refused'] } => {
  const sorted: ReturnType<typeof sortWrites> = { writes: [], indexes: [], refused: [] };
  sent.forEach(({ collection, id, stamp, fields, kind, saw }, index) => {
    if (isCollection(collection)) {
      const record = fields && kind !== 'edit' ? draftOf(collection, id, fields) : fields;
      sorted.writes.push({ collection, id, stamp, record, kind, saw });
      sorted.indexes.push(index);
    } else {
      sorted.refused.push({ index, message: 'collection: There is no such collection' });
    }
  });
  return sorted;
};

const rowOf = (row: SentRow): Row => ({
  collection: row.collection,
  id: row.id,
  stamp: row.stamp,
  fields: fieldsIn(row),
});

/** Applies a device's writes, and answers with what changed since its cursor. */
export const sync = async (records: RecordStore, request: SyncRequest, now: () => number): Promise<SyncReply> => {
  const cursor = request.cursor ? CURSOR_SHAPE.exec(request.cursor) : [];
  if (!cursor) {
    throw new HttpError(400, 'cursor: Send back the cursor of the last reply, or null');
  }
  const feeds = await records.feeds();
  const ownPlace = placeIn(feeds.own, cursor[1], cursor[2]);
  const restarted = Boolean(request.cursor) && ownPlace === undefined;
  // An edit must wait for the record that it changes, which the restore may have lost.
  const redated = await redateTasks(records, restarted ? [] : request.writes, now());
  const { writes, indexes, refused } = sortWrites(redated.writes);
  const written = await writeInParts(records, writes);
  written?.refusals.forEach(({ index, message }) => refused.push({ index: indexes[index] ?? index, message }));

  // The places that these writes took are passed over: the device has those rows, or gets them as corrections.
  const through = written?.seqBefore ?? feeds.own.seq;
  const look = !request.cursor && through > SHORT_HISTORY ? await firstLook(records, request.limit, now()) : undefined;
  const own = look
    ? { rows: look.rows, seq: 0, more: true }
    : await pull(records, 'own', ownPlace ?? 0, through, request.limit);
  const ownSeq = own.more ? own.seq : (written?.seqAfter ?? own.seq);
  const libraryPlace = ownPlace === undefined ? 0 : (placeIn(feeds.library, cursor[3], cursor[4]) ?? 0);
  const library = own.more
    ? { rows: [], seq: libraryPlace, more: true }
    : await pull(records, 'library', libraryPlace, feeds.library.seq, request.limit);

  return {
    now: now(),
    cursor: `${feeds.own.epoch}.${ownSeq}.${feeds.library.epoch}.${library.seq}`,
    more: library.more,
    completeFrom: look?.completeFrom,
    restarted,
    refused,
    // Of two copies of a row the phone keeps the second, so that must be no older.
    changes: toChanges(
      [...redated.corrections, ...own.rows, ...(written?.corrections ?? []), ...library.rows].map(rowOf),
    ),
  };
};
