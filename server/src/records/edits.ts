import { dateAt, livedTimeAt } from '@protocol/core/calendar';
import { COLLECTIONS, LIMITS, type Writer } from '@protocol/core/records';
import {
  draftOf,
  isSameValue,
  isTooFarAhead,
  keyOfRow,
  markOf,
  reachOfEdit,
  stampAfter,
  type Fields,
} from '@protocol/core/sync';
import { HttpError } from '../http/httpError';
import { checkWrite, type CheckedWrite } from './checkWrite';
import { fieldsIn, type StoredRow } from './storedRows';
import type { TaskRules } from './taskRules';
import { notesOf, type MergeNotes, type WorkingSet } from './workingSet';

export interface Batch {
  rows: WorkingSet;
  writer: Writer;
  zone: string;
  taskRules?: TaskRules;
}

type FieldStamps = Required<Pick<MergeNotes, 'whole' | 'stamps'>>;

const fieldStampsOf = (row: StoredRow): FieldStamps => {
  const { whole = row.stamp, stamps = {} } = notesOf(row);
  return { whole, stamps };
};

const identityOf = ({ stamp, changes }: CheckedWrite): number => markOf(JSON.stringify([stamp, changes]));

/** The time that the write counts as made at. */
const madeAt = ({ rows }: Batch, { stamp }: CheckedWrite): number =>
  stamp === null || isTooFarAhead(stamp, rows.now) ? rows.now : stamp;

/** The changes that are later than the row's own last change to the same field. */
const winningChanges = ({ stamp, changes = {} }: CheckedWrite, row: StoredRow): Fields => {
  const { whole, stamps } = fieldStampsOf(row);
  return Object.fromEntries(Object.entries(changes).filter(([name]) => (stamp ?? Infinity) > (stamps[name] ?? whole)));
};

/** Keeps writing that lost as an entry of its own. `standing` is null if the entry was deleted. */
const keepCopy = (batch: Batch, write: CheckedWrite, standing: Fields | null, lost: [string, unknown][]): void => {
  if (lost.some(([, text]) => text)) {
    const { rows, zone } = batch;
    const createdAt = standing?.createdAt ?? livedTimeAt(madeAt(batch, write), zone);
    const record = {
      title: '',
      ...standing,
      ...Object.fromEntries(lost),
      createdAt,
      kind: 'text',
      durationSec: null,
      isCopy: true,
    };
    const id = `${write.id.slice(0, 140)}.${identityOf(write).toString(36)}`;
    rows.put(checkWrite('server', { collection: write.collection, id, stamp: null, record }, rows.now));
  }
};

/** The kept fields that hold something else than the writer saw. */
const unseenWriting = ({ collection, saw }: CheckedWrite, standing: Fields | null): [string, unknown][] =>
  (COLLECTIONS[collection].keptFields ?? [])
    .filter((name) => saw && standing && saw[name] !== markOf(standing[name]))
    .map((name) => [name, standing?.[name]]);

/** Call it before a delete is stored. */
export const keepUnseenWriting = (batch: Batch, write: CheckedWrite): void => {
  const stored = write.saw && batch.rows.get(write.key);
  const standing = stored ? fieldsIn(stored) : null;
  keepCopy(batch, write, standing, unseenWriting(write, standing));
};

const keepLostWriting = (batch: Batch, edit: CheckedWrite, stored: StoredRow): void => {
  const { collection, changes = {} } = edit;
  const standing = fieldsIn(stored);
  const winners = standing ? winningChanges(edit, stored) : {};
  const contested = (COLLECTIONS[collection].keptFields ?? []).filter(
    (name) => name in changes && !isSameValue(changes[name], standing?.[name]),
  );
  keepCopy(batch, edit, standing, [
    ...contested.filter((name) => !(name in winners)).map((name): [string, unknown] => [name, changes[name]]),
    ...unseenWriting(edit, standing).filter(([name]) => contested.includes(name) && name in winners),
  ]);
};

/** The record with the edit in it, and its fields' stamps. Undefined if nothing of the edit stands. */
const merge = (
  batch: Batch,
  edit: CheckedWrite,
  id: string,
  source: StoredRow,
): [CheckedWrite, FieldStamps] | undefined => {
  const { collection, changes = {} } = edit;
  // A delete is final and a task's start has no stamp, so neither can lose.
  const winners = changes.deleted
    ? changes
    : { ...winningChanges(edit, source), ...(changes.from ? { from: changes.from } : {}) };
  if (Object.keys(winners).length === 0) {
    return undefined;
  }
  const { whole, stamps } = fieldStampsOf(source);
  const at = madeAt(batch, edit);
  const kept = Object.entries({ ...fieldsIn(source), ...winners }).filter(([, value]) => value !== null);
  const write = {
    collection,
    id,
    stamp: stampAfter(source.stamp, at),
    record: draftOf(collection, id, Object.fromEntries(kept)),
  };
  const known = Object.keys(winners).filter((name) => name in COLLECTIONS[collection].schema.shape);
  const changed = Object.fromEntries(known.map((name) => [name, stampAfter(stamps[name] ?? whole, at)]));
  return [checkWrite(batch.writer, write, batch.rows.now), { whole, stamps: { ...stamps, ...changed } }];
};

/**
 * Applies the changed fields to the record as it now stands: each one, unless it was changed later elsewhere.
 * Throws the refusal, or returns the rows that the writer may now have wrong.
 */
export const applyEdit = (batch: Batch, edit: CheckedWrite): StoredRow[] => {
  const { rows, writer, zone, taskRules } = batch;
  const { collection } = edit;
  const own = rows.get(edit.key);
  const held = collection === 'tasks' && taskRules ? taskRules.rowsReachedBy(edit) : own ? [own] : [];
  if (held.length === 0) {
    throw new HttpError(404, 'id: The server does not have the record that this changes');
  }
  const concerned = held.filter(({ id }) => id >= edit.id || edit.changes?.from);
  const identity = identityOf(edit);
  if (concerned.some((row) => notesOf(row).seen?.includes(identity))) {
    return concerned;
  }

  const copies = held.flatMap((row) => (row.data === null ? [] : { id: row.id, fields: fieldsIn(row), row }));
  const madeOn = dateAt(madeAt(batch, edit), zone);
  const { targets, removed } = reachOfEdit({ ...edit, stamp: 0, fields: edit.changes ?? {} }, copies, madeOn);
  const merged = targets
    .map(({ id, source }) => merge(batch, edit, id, source.row))
    .filter((each) => each !== undefined);
  if (own) {
    keepLostWriting(batch, edit, own);
  }
  const store = (write: CheckedWrite, stamps?: FieldStamps): unknown =>
    collection === 'tasks' ? taskRules?.put(writer, write, stamps) : rows.put(write, stamps);
  merged.forEach(([write, stamps]) => store(write, stamps));
  removed.forEach(({ id }) => store(checkWrite(writer, { collection, id, stamp: null, record: null }, rows.now)));

  const key = keyOfRow(merged[0]?.[0] ?? edit);
  rows.note(key, { seen: [...(notesOf(rows.get(key)).seen ?? []), identity].slice(-LIMITS.writesPerSync) });
  return concerned;
};
