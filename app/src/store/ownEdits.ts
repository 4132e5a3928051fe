import { DAY_MS } from '@protocol/core/calendar';
import { splitDatedId } from '@protocol/core/records';
import { isSameValue, keyOfRow, type Fields, type Row, type RowKey, type Write } from '@protocol/core/sync';
import { PAGE_KEYS } from './pageKeys';
import { readCopies } from './placeRows';
import type { Transaction } from './transaction';

// A device remembers what it changed, so that it can say when another device's change stands instead.

export interface OwnEdit extends RowKey {
  /** What the person made these fields. */
  fields: Fields;
  stamp: number;
  /** By the server's clock. Absent while the edit is in the queue. */
  sentAt?: number;
  /** The fields that now hold something else, or `deleted` alone if the record is gone. */
  overruled?: string[];
}

const REMEMBERED_MS = 14 * DAY_MS;

/** All the versions of a task are one thing to the patient. */
const subjectOf = (key: RowKey): string =>
  key.collection === 'tasks' ? `tasks/${splitDatedId(key.id).taskId}` : keyOfRow(key);

const readOwnEdits = async (tx: Transaction): Promise<ReadonlyMap<string, OwnEdit>> => {
  await tx.load([PAGE_KEYS.ownEdits]);
  return tx.page<OwnEdit>(PAGE_KEYS.ownEdits);
};

/** The stamp of this device's last unsent edit to the record, or 0. */
export const unsentStampOf = async (tx: Transaction, key: RowKey): Promise<number> => {
  const earlier = (await readOwnEdits(tx)).get(subjectOf(key));
  return earlier && !earlier.sentAt ? earlier.stamp : 0;
};

/** `outcome` is the record with the edit in it. */
export const rememberEdit = async (
  tx: Transaction,
  { collection, id, stamp, fields }: Write,
  outcome: Fields,
): Promise<void> => {
  const subject = subjectOf({ collection, id });
  const earlier = (await readOwnEdits(tx)).get(subject);
  const { from, ...changed } = fields ?? {};
  // Whoever edits a task expects it to go on as it was.
  const state = collection === 'tasks' && { active: outcome.active, deleted: outcome.deleted };
  const meant = { ...(earlier?.overruled ? {} : earlier?.fields), ...state, ...changed };
  tx.edit<OwnEdit>(PAGE_KEYS.ownEdits).set(subject, { collection, id, stamp, fields: meant });
};

export const forgetEdits = async (tx: Transaction, keys: readonly RowKey[]): Promise<void> => {
  const edits = await readOwnEdits(tx);
  for (const subject of edits.size > 0 ? keys.map(subjectOf).filter((each) => edits.has(each)) : []) {
    tx.edit(PAGE_KEYS.ownEdits).delete(subject);
  }
};

const overruledIn = ({ fields }: OwnEdit, standing: Fields | null | undefined): string[] => {
  if (!standing || standing.deleted) {
    return fields.deleted ? [] : ['deleted'];
  }
  return Object.keys(fields).filter((name) => !isSameValue(fields[name], standing[name]));
};

/** Call it once the reply's rows are stored. `sent` are the writes that the server took. */
export const compareOwnEdits = async (
  tx: Transaction,
  sent: readonly Write[],
  received: readonly Row[],
  now: number,
): Promise<void> => {
  const edits = await readOwnEdits(tx);
  if (edits.size === 0) {
    return;
  }
  const lastSent = new Map(sent.map((write) => [subjectOf(write), write.stamp]));
  const touched = new Set(received.map(subjectOf));
  for (const [subject, edit] of [...edits]) {
    const sentAt = edit.sentAt ?? (lastSent.get(subject) === edit.stamp ? now : undefined);
    if (sentAt && (touched.has(subject) || !edit.sentAt)) {
      const names = overruledIn(edit, (await readCopies(tx, edit)).at(-1)?.fields);
      tx.edit(PAGE_KEYS.ownEdits).set(subject, { ...edit, sentAt, overruled: names.length > 0 ? names : undefined });
    } else if (sentAt && !edit.overruled && now - sentAt > REMEMBERED_MS) {
      tx.edit(PAGE_KEYS.ownEdits).delete(subject);
    }
  }
};
