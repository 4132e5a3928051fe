import { keyOfRow, type Write } from '@protocol/core/sync';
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

/** At the end of the queue, or ahead of all that is in it. */
export const enqueue = async (
  tx: Transaction,
  writes: readonly Write[],
  at: 'end' | 'front' = 'end',
): Promise<void> => {
  const { first, next } = await readEnds(tx);
  const start = at === 'end' ? next : first - writes.length;
  await loadPositions(tx, start, writes.length);
  writes.forEach((write, index) => tx.edit<Write>(segmentOf(start + index)).set(String(start + index), write));
  await tx.writeCell<QueueEnds>(PAGE_KEYS.queueEnds, {
    first: Math.min(first, start),
    next: Math.max(next, start + writes.length),
  });
};

/** Oldest first. */
export const peekQueue = async (tx: Transaction, most = Infinity): Promise<Write[]> => {
  const ends = await readEnds(tx);
  const positions = await loadPositions(tx, ends.first, Math.min(most, queueLength(ends)));
  return positions.map((position) => tx.page(segmentOf(position)).get(String(position)) as Write);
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
