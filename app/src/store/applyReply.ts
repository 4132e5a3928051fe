import { fromChanges, keyOfRow, type Row, type SyncReply } from '@protocol/core/sync';
import { PAGE_KEYS } from './pageKeys';
import { heldRows } from './heldRows';
import { placeRows } from './placeRows';
import { dequeue, queuedKeys } from './queue';
import { noteRefusal } from './refusals';
import { readSyncState, type SyncState } from './syncState';
import type { Transaction } from './transaction';

// Below this, a difference between the clocks is only the time that the reply took to arrive.
const CLOCK_NOISE_MS = 2000;

const noteRefusals = async (tx: Transaction, sent: readonly Row[], reply: SyncReply): Promise<void> => {
  const queued = await queuedKeys(tx);
  const lastSent = new Map(sent.map((write, index) => [keyOfRow(write), index]));
  for (const { index, message } of reply.refused) {
    const write = sent[index] as Row;
    const key = keyOfRow(write);
    // A refused delete leaves nothing to keep, and a write that was changed again has been replaced.
    if (write.fields !== null && lastSent.get(key) === index && !queued.has(key)) {
      noteRefusal(tx, write, message);
    }
  }
};

const saveSyncState = async (tx: Transaction, reply: SyncReply, clockOffset: number): Promise<void> => {
  const before = await readSyncState(tx);
  const after: SyncState = {
    cursor: reply.cursor,
    clockOffset: Math.abs(clockOffset - before.clockOffset) > CLOCK_NOISE_MS ? clockOffset : before.clockOffset,
    hasDownloaded: (before.hasDownloaded && !reply.restarted) || !reply.more,
  };
  if (JSON.stringify(after) !== JSON.stringify(before)) {
    await tx.writeCell(PAGE_KEYS.syncState, after);
  }
};

/** Acknowledges what was sent and stores what came back with its cursor. Returns whether another round is needed. */
export const applyReply = async (
  tx: Transaction,
  sent: readonly Row[],
  reply: SyncReply,
  clockOffset: number,
): Promise<boolean> => {
  const unsent = await dequeue(tx, sent.length);
  await tx.load([PAGE_KEYS.refusals]);
  if (reply.refused.length > 0) {
    await noteRefusals(tx, sent, reply);
  }
  if (reply.restarted) {
    const { published } = await heldRows(tx);
    // The download brings back what the server has. The clinic could never stop a task that only this phone knew.
    await placeRows(
      tx,
      published.map((row) => ({ ...row, stamp: 0, fields: null })),
      'server',
    );
  }
  if (reply.changes.length > 0) {
    // A record with a write still to send keeps this device's copy. If that write loses, its reply brings the winner.
    const kept = new Set([...(await queuedKeys(tx)), ...tx.page(PAGE_KEYS.refusals).keys()]);
    const rows = fromChanges(reply.changes);
    await placeRows(tx, kept.size > 0 ? rows.filter((row) => !kept.has(keyOfRow(row))) : rows, 'server');
  }
  await saveSyncState(tx, reply, clockOffset);
  return reply.more || reply.restarted || unsent > 0;
};
