import { dateAt } from '@protocol/core/calendar';
import { COLLECTIONS, PROFILE_ID, type Collection, type DraftOf } from '@protocol/core/records';
import {
  changedFields,
  draftOf,
  fieldsOf,
  foldWrites,
  keyOfRow,
  marksOf,
  reachOfEdit,
  stampAfter,
  type Fields,
  type Row,
  type Write,
} from '@protocol/core/sync';
import { forgetEdits, rememberEdit, unsentStampOf } from './ownEdits';
import { placeRows, readCopies, readRow } from './placeRows';
import { enqueue } from './queue';
import { takeRefusals } from './refusals';
import type { Transaction } from './transaction';

type Save = { [C in Collection]: { collection: C; save: DraftOf<C> } }[Collection];

interface Removal {
  collection: Collection;
  remove: string;
}

interface Edit {
  collection: Collection;
  /** The record's id. For a task, that of its version from the day on which the edit holds. */
  edit: string;
  /** Only what the person changed, with null for what they emptied. */
  fields: Fields;
  /** The record as they had it before them. */
  before?: object;
}

/** `save` is for a new record. Change one that exists with an edit, or this undoes what another device did to it. */
export type Change = Save | Removal | Edit;

/** The record was deleted, on this device or another, after it was opened. */
export class RecordGoneError extends Error {
  override readonly name = 'RecordGoneError';
}

const checked = (collection: Collection, draft: object, stamp: number): Fields =>
  fieldsOf(collection, COLLECTIONS[collection].schema.parse({ ...draft, updatedAt: new Date(stamp).toISOString() }));

const removalOf = async (tx: Transaction, change: Removal, stamp: number): Promise<Write> => {
  const { collection, remove: id } = change;
  const held = COLLECTIONS[collection].keptFields && (await readRow(tx, { collection, id })).fields;
  // A reading's empty `saw` tells the patient's own delete from a marker that is sent again after a restore.
  const saw = held ? marksOf(collection, held) : collection === 'readings' ? {} : undefined;
  return { collection, id, stamp, fields: null, ...(saw && { saw }) };
};

const storeWhole = async (tx: Transaction, changes: readonly (Save | Removal)[], now: number): Promise<Write[]> => {
  const rows: Write[] = [];
  for (const change of changes) {
    const { collection } = change;
    rows.push(
      'save' in change
        ? { collection, id: change.save.id, stamp: now, fields: checked(collection, change.save, now) }
        : await removalOf(tx, change, now),
    );
  }
  await takeRefusals(tx, rows);
  await forgetEdits(tx, rows);
  return placeRows(tx, rows, 'raise');
};

/** An edited record keeps the stamp that the server knows, and a version that only this device has made has none. */
const storeEdit = async (
  tx: Transaction,
  { collection, edit: id, fields, before }: Edit,
  now: number,
): Promise<Write> => {
  const copies = await readCopies(tx, { collection, id });
  const zone = (await readRow(tx, { collection: 'profile', id: PROFILE_ID })).fields?.timezone as string;
  const { targets, removed } = reachOfEdit({ collection, id, stamp: now, fields }, copies, dateAt(now, zone));
  const edited = targets.map(({ id: target, source }): Row => {
    const draft = draftOf(collection, target, fieldsOf(collection, { ...source.fields, ...fields }));
    return {
      collection,
      id: target,
      stamp: source.id === target ? source.stamp : 0,
      fields: checked(collection, draft, now),
    };
  });
  const outcome = edited.at(-1)?.fields;
  if (!outcome) {
    throw new RecordGoneError();
  }
  await placeRows(tx, [...edited, ...removed.map((row) => ({ ...row, fields: null }))], 'keep');

  const latest = copies.reduce((most, { stamp }) => Math.max(most, stamp), await unsentStampOf(tx, { collection, id }));
  // As the schema tidied them. A task's start is no field of its row.
  const changed = Object.keys(fields).map((name) => [name, name === 'from' ? fields.from : (outcome[name] ?? null)]);
  const write: Write = {
    collection,
    id,
    stamp: stampAfter(latest, now),
    fields: Object.fromEntries(changed),
    kind: 'edit',
    saw: before && marksOf(collection, before),
  };
  await rememberEdit(tx, write, outcome);
  return foldWrites((await takeRefusals(tx, [write])).get(keyOfRow(write))?.write, write);
};

/** Stores the changes and queues their writes, which it returns. Whole records go first. */
export const storeChanges = async (tx: Transaction, changes: readonly Change[], now: number): Promise<Write[]> => {
  const whole = changes.filter((change): change is Save | Removal => !('edit' in change));
  const writes = await storeWhole(tx, whole, now);
  for (const change of changes) {
    if ('edit' in change && Object.keys(change.fields).length > 0) {
      writes.push(await storeEdit(tx, change, now));
    }
  }
  await enqueue(tx, writes);
  return writes;
};

/** Takes these writes back. `replaced` are the rows that they took the place of. */
export const withdraw = async (tx: Transaction, writes: readonly Write[], replaced: readonly Row[]): Promise<void> => {
  const restored: Row[] = [];
  for (const [index, write] of writes.entries()) {
    const held = (await readRow(tx, write)).fields;
    if (held && write.fields && Object.keys(changedFields(write.collection, held, write.fields)).length === 0) {
      restored.push(replaced[index] as Row);
    }
  }
  await placeRows(tx, restored, 'keep');
  await takeRefusals(tx, restored);
  await enqueue(
    tx,
    writes.map((write) => ({ ...write, kind: 'withdraw' })),
  );
};
