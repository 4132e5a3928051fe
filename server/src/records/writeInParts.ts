// A batch of long texts or of scattered rows is stored a part at a time, so that other patients get their turns in between.
import { setImmediate } from 'node:timers/promises';
import { COLLECTIONS } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import { HttpError } from '../http/httpError';
import type { WriteResult } from './applyWrites';
import type { Write } from './checkWrite';
import type { RecordStore } from './recordStore';

type Written = Omit<WriteResult, 'changed'>;

const CHARACTERS_PER_PART = 200_000;
// In a long history, a row with a random id changes index pages that no other row of its batch shares.
const CHARACTERS_PER_RANDOM_ID = 1000;
// What stands of each record may be sent back in the one reply.
const MOST_STORED_BYTES = 5_000_000;

/** Roughly that of its JSON. */
const lengthOf = (value: unknown): number => {
  if (typeof value !== 'object' || value === null) {
    return typeof value === 'string' ? value.length : 1;
  }
  let length = 0;
  for (const member of Object.values(value)) {
    length += lengthOf(member);
  }
  return length;
};

const partsOf = (writes: readonly Write[]): Write[][] => {
  const parts: Write[][] = [];
  let room = 0;
  for (const write of writes) {
    if (room <= 0) {
      parts.push([]);
      room = CHARACTERS_PER_PART;
    }
    parts.at(-1)?.push(write);
    room -= lengthOf(write.record) + (COLLECTIONS[write.collection].fieldsOfId ? 0 : CHARACTERS_PER_RANDOM_ID);
  }
  return parts;
};

/** As one `write` of them all. `seqAfter` stops short of any place that another writer took in between. */
export const writeInParts = async (records: RecordStore, writes: readonly Write[]): Promise<Written | undefined> => {
  if (writes.length > 1 && (await records.storedBytesOf(writes)) > MOST_STORED_BYTES) {
    throw new HttpError(413, 'writes: These change too many long records. Send fewer at once');
  }
  let all: Written | undefined;
  let first = 0;
  for (const part of partsOf(writes)) {
    if (part.length < writes.length) {
      // A waiting tick needs two turns of the event loop, and should not meet a part on both.
      await setImmediate();
    }
    const written = await records.write('patient', part);
    const rewritten = new Set(all && part.map(keyOfRow));
    all = all
      ? {
          refusals: [...all.refusals, ...written.refusals.map((each) => ({ ...each, index: first + each.index }))],
          corrections: [...all.corrections.filter((row) => !rewritten.has(keyOfRow(row))), ...written.corrections],
          seqBefore: all.seqBefore,
          seqAfter: written.seqBefore === all.seqAfter ? written.seqAfter : all.seqAfter,
        }
      : written;
    first += part.length;
  }
  return all;
};
