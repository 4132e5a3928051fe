import type { LocalDate } from '../calendar';
import { COLLECTIONS, splitDatedId, type Collection } from '../records';
import { fieldsOf, type Fields, type Row } from './rows';

/** By field, the `markOf` the writing that a person had before them. */
export type TextMarks = Readonly<Record<string, number>>;

/**
 * What a device sends. Without a kind it is a whole record, or a delete. An `edit` has only the fields that the
 * person changed, with null for one that was emptied. A `withdraw` repeats an earlier write, and takes it back.
 */
export interface Write extends Row {
  kind?: 'edit' | 'withdraw';
  saw?: TextMarks;
}

// A form holds empty text where the record has nothing.
export const isSameValue = (a: unknown, b: unknown): boolean => JSON.stringify(a ?? '') === JSON.stringify(b ?? '');

/** The fields of `after` that differ from `before`, with those that are linked to them. Empty ones are null. */
export const changedFields = (collection: Collection, before: object, after: object): Fields => {
  const [old, wanted] = [before, { ...before, ...after }] as [Fields, Fields];
  const { linkedFields = [] } = COLLECTIONS[collection];
  const changed = Object.keys({ ...fieldsOf(collection, old), ...fieldsOf(collection, wanted) }).filter(
    (name) => !isSameValue(old[name], wanted[name]),
  );
  const names = [...changed, ...linkedFields.filter((group) => group.some((name) => changed.includes(name))).flat()];
  return Object.fromEntries(names.map((name) => [name, wanted[name] ?? null]));
};

/** Tells one text from another, without holding any of it. */
export const markOf = (text: unknown): number => {
  let mark = 0;
  for (const letter of String(text ?? '')) {
    mark = (mark * 131 + (letter.codePointAt(0) as number)) % 35_184_372_088_777;
  }
  return mark;
};

/** Undefined for a collection that has no writing to keep. */
export const marksOf = (collection: Collection, record: object): TextMarks | undefined => {
  const { keptFields } = COLLECTIONS[collection];
  return keptFields && Object.fromEntries(keptFields.map((name) => [name, markOf((record as Fields)[name])]));
};

/** One write that does what the two do in turn. */
export const foldWrites = (earlier: Write | undefined, later: Write): Write => {
  if (later.kind !== 'edit' || !earlier?.fields) {
    return later;
  }
  const fields = { ...earlier.fields, ...later.fields };
  return { ...earlier, stamp: later.stamp, fields: earlier.kind ? fields : fieldsOf(later.collection, fields) };
};

type Copy = Pick<Row, 'id' | 'fields'>;

export interface Reach<C> {
  /** Each record to change, and the copy that it is made from: its own, or for a new version the one then in force. */
  targets: { id: string; source: C }[];
  removed: C[];
}

/**
 * What an edit applies to, on a phone and on the server alike. `copies` are the live record, or a task's live versions
 * in order. An edit to a task holds from the date in its id, in the later versions too. With `from` among its fields
 * it moves the start of a task that had not begun on the day it was made. Nothing changes a deleted record.
 */
export const reachOfEdit = <C extends Copy>(edit: Row, copies: readonly C[], madeOn: LocalDate): Reach<C> => {
  const { id, fields } = edit;
  const [earlier, later] = [copies.filter((copy) => copy.id < id), copies.filter((copy) => copy.id > id)];
  const inForce = copies.find((copy) => copy.id === id) ?? earlier.at(-1);
  const movesStart = Boolean(fields?.from) && copies.every((copy) => splitDatedId(copy.id).date > madeOn);
  const source = inForce ?? (movesStart || fields?.deleted ? later[0] : undefined);
  if (source?.fields?.deleted) {
    return { targets: [], removed: [] };
  }
  const first = source ? [{ id, source }] : [];
  if (fields?.deleted) {
    return { targets: first, removed: later };
  }
  const following = later.filter((copy) => !copy.fields?.deleted).map((copy) => ({ id: copy.id, source: copy }));
  return { targets: [...first, ...following], removed: movesStart ? earlier : [] };
};
