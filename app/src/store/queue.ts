import { keyOfRow, type Row } from '@protocol/core/sync';
import { PAGE_KEYS } from './pageKeys';
import type { Transaction } from './transaction';

/** Writes are numbered as they are made. Those from `first` up to `next` are not yet acknowledged. */
interface QueueEnds {
  first: number;
  next: number;
}

const EMPTY_QUEUE: QueueEnds = { first: 0, next: 0 };

// Small segments keep a tick cheap however long the phone has been offline.
const SEGMENT_LENGTH = 20;

export const queueLength = ({ first, next }: QueueEnds = EMPTY_QUEUE): number => next - first;

const segmentOf = (position: number): string => PAGE_KEYS.queueSegment(Math.floor(position / SEGMENT_LENGTH));

const readEnds = async (tx: Transaction): Promise<QueueEnds> =>
  (await tx.readCell<QueueEnds>(PAGE_KEYS.queueEnds)) ?? EMPTY_QUEUE;

const loadPositions = async (tx: Transaction, first: number, count: number): Promise<number[]> => {
  const positions = Array.from({ length: count }, (_, index) => first + index);
  await tx.load(positions.map(segmentOf));
  return positions;
};

export const enqueue = async (tx: Transaction, rows: readonly Row[]): Promise<void> => {
  const { first, next } = await readEnds(tx);
  await loadPositions(tx, next, rows.length);
  rows.forEach((row, index) => tx.edit<Row>(segmentOf(next + index)).set(String(next + index), row));
  await tx.writeCell<QueueEnds>(PAGE_KEYS.queueEnds, { first, next: next + rows.length });
};

/** Oldest first. */
export const peekQueue = async (tx: Transaction, most = Infinity): Promise<Row[]> => {
  const ends = await readEnds(tx);
  const positions = await loadPositions(tx, ends.first, Math.min(most, queueLength(ends)));
  return positions.map((position) => tx.page(segmentOf(position)).get(String(position)) as Row);
};

export const queuedKeys = async (tx: Transaction): Promise<Set<string>> => new Set((await peekQueue(tx)).map(keyOfRow));

/** Drops the oldest writes, and returns how many are left. */
export const dequeue = async (tx: Transaction, count: number): Promise<number> => {
  const { first, next } = await readEnds(tx);
  if (count > 0) {
    for (const position of await loadPositions(tx, first, count)) {
      tx.edit(segmentOf(position)).delete(String(position));
    }
    // Numbering starts again when the queue is empty, so that the same few keys serve for ever.
    await tx.writeCell(PAGE_KEYS.queueEnds, first + count === next ? EMPTY_QUEUE : { first: first + count, next });
  }
  return next - first - count;
};
