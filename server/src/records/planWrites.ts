import { idField, type Collection, type Writer } from '@protocol/core/records';
import { keyOfRow, type RowKey } from '@protocol/core/sync';
import type { Db } from '../db/database';
import { HttpError } from '../http/httpError';
import { roomLeft } from './caps';
import { checkWrite, type CheckedWrite, type Write } from './checkWrite';
import { applyEdit, keepUnseenWriting, type Batch } from './edits';
import { alignItems } from './itemRules';
import { repeatedImports } from './repeatedImports';
import { fieldsIn, hasSameRecord, loadRows, type SentRow, type StoredRow } from './storedRows';
import { TaskRules } from './taskRules';
import { WorkingSet } from './workingSet';

/** Plain data, so that it can be worked out in another thread. */
export interface WritePlan {
  refusals: { index: number; status: number; message: string }[];
  /** The rows that stand, wherever they differ from what the writer last sent. */
  corrections: SentRow[];
  changed: StoredRow[];
  /** The feed's counter when the rows were read. */
  seqBefore: number;
}

export interface WriteContext {
  db: Db;
  owner: string;
  writer: Writer;
  now: number;
  timeZone: () => Promise<string>;
}

/** A write to one of these can change its neighbours. */
const LOADED_WHOLE: readonly Collection[] = ['tasks', 'reports'];

const orRefusal = <T>(work: () => T): T | HttpError => {
  try {
    return work();
  } catch (error) {
    if (error instanceof HttpError) {
      return error;
    }
    throw error;
  }
};

const keepOneCurrentReport = (rows: WorkingSet, write: CheckedWrite, now: number): void => {
  if (fieldsIn(write)?.isCurrent) {
    for (const report of rows.recordsOf('reports').filter(({ id, isCurrent }) => isCurrent && id !== write.id)) {
      const record = { ...report, isCurrent: false };
      rows.put(checkWrite('server', { collection: 'reports', id: report.id, stamp: null, record }, now));
    }
  }
};

const correctionsOf = (rows: WorkingSet, accepted: readonly CheckedWrite[], doubtful: readonly RowKey[]): SentRow[] => {
  const lastSent = new Map(accepted.map((write) => [write.key, write]));
  const corrections = new Map<string, SentRow>();
  const compare = ({ collection, id }: RowKey, key: string): void => {
    const standing = rows.get(key) ?? { collection, id, stamp: 0, data: null };
    const sent = lastSent.get(key);
    if (sent?.kind || sent?.stamp !== standing.stamp || sent.data !== standing.data) {
      corrections.set(key, standing);
    }
  };
  rows.changed.forEach(compare);
  lastSent.forEach(compare);
  doubtful.forEach((row) => compare(row, keyOfRow(row)));
  return [...corrections.values()];
};

/** What these writes, in order, would do to the stored rows. It only reads. A refused write does not hold up the others. */
export const planWrites = async (
  context: WriteContext,
  writes: readonly Write[],
  seqBefore: number,
): Promise<WritePlan> => {
  const { db, owner, writer, now } = context;
  const checked = writes.map((write) => orRefusal(() => checkWrite(writer, write, now)));
  const accepted = checked.filter((write): write is CheckedWrite => !(write instanceof HttpError));
  const refused = writes.filter(
    ({ id }, index) => checked[index] instanceof HttpError && idField.safeParse(id).success,
  );
  const keys = [...accepted, ...refused];

  const stored = await loadRows(db, owner, keys, LOADED_WHOLE);
  const rows = new WorkingSet(stored, await roomLeft(db, owner, seqBefore, accepted, stored), now);
  const hasTasks = keys.some(({ collection }) => collection === 'tasks');
  const zone = hasTasks || accepted.some(({ kind, saw }) => kind === 'edit' || saw) ? await context.timeZone() : 'UTC';
  const taskRules = hasTasks ? new TaskRules(rows, zone, now) : undefined;
  const batch: Batch = { rows, writer, zone, taskRules };
  const doubtful: RowKey[] = [...refused];
  const joinRepeatedImports = repeatedImports(db, owner, rows, accepted);

  const apply = (write: CheckedWrite): void => {
    if (write.collection === 'tasks') {
      taskRules?.requireOwner(writer, write);
    }
    if (write.kind === 'edit') {
      applyEdit(batch, write).forEach((row) => doubtful.push(row));
      return;
    }
    if (write.kind === 'withdraw') {
      rows.withdraw(write);
      return;
    }
    // Publishing the same thing again changes nothing, so it gives phones nothing to download.
    const isRepeat = writer !== 'patient' && write.stamp === null && hasSameRecord(rows.get(write.key), write);
    if (isRepeat) {
      return;
    }
    if (!rows.wins(write)) {
      rows.keepAsRival(write);
      return;
    }
    keepUnseenWriting(batch, write);
    if (write.collection === 'tasks') {
      taskRules?.put(writer, write);
      return;
    }
    rows.put(write);
    if (write.collection === 'reports') {
      keepOneCurrentReport(rows, write, now);
    }
  };
  const refusals = checked.flatMap((write, index) => {
    const error = write instanceof HttpError ? write : orRefusal(() => apply(write));
    return error instanceof HttpError ? [{ index, status: error.statusCode, message: error.message }] : [];
  });
  await joinRepeatedImports?.();
  taskRules?.removeSuperseded();
  if (taskRules && writer === 'patient') {
    // At the cap of versions this stops short, which must not undo the writes.
    orRefusal(() => alignItems(rows, taskRules, accepted));
  }
  return {
    refusals,
    corrections: correctionsOf(rows, accepted, doubtful),
    changed: [...rows.changed.values()],
    seqBefore,
  };
};
