import { fromChanges, keyOfRow, type SyncReply, type Write } from '@protocol/core/sync';
import { compareOwnEdits } from './ownEdits';
import { PAGE_KEYS } from './pageKeys';
import { placeRows } from './placeRows';
import { dequeue, queuedKeys } from './queue';
import { noteAnswers } from './refusals';
import { followRestore } from './restoredPlan';
import { readSyncState, type SyncState } from './syncState';
import type { Transaction } from './transaction';

const saveSyncState = async (tx: Transaction, reply: SyncReply): Promise<void> => {
  const before = await readSyncState(tx);
  const after: SyncState = {
    cursor: reply.cursor,
    hasDownloaded: (before.hasDownloaded && !reply.restarted) || !reply.more,
    completeFrom: reply.more && !reply.restarted ? (reply.completeFrom ?? before.completeFrom) : undefined,
    isRestarting: (reply.more && (reply.restarted || before.isRestarting)) || undefined,
  };
  if (JSON.stringify(after) !== JSON.stringify(before)) {
    await tx.writeCell(PAGE_KEYS.syncState, after);
  }
};

/** Acknowledges what was sent and stores what came back with its cursor. Returns whether another round is needed. */
export const applyReply = async (tx: Transaction, sent: readonly Write[], reply: SyncReply): Promise<boolean> => {
  const answered = reply.restarted ? [] : sent;
  const unsent = await dequeue(tx, answered.length);
  await noteAnswers(tx, answered, reply.refused);
  const rows = await followRestore(tx, reply, fromChanges(reply.changes));
  if (rows.length > 0) {
    // A record with a write still to send keeps this device's copy. That write's reply brings the one that stands.
    const kept = new Set([...(await queuedKeys(tx)), ...tx.page(PAGE_KEYS.refusals).keys()]);
    await placeRows(tx, kept.size > 0 ? rows.filter((row) => !kept.has(keyOfRow(row))) : rows, 'keep');
  }
  const refused = new Set(reply.refused.map(({ index }) => index));
  await compareOwnEdits(
    tx,
    answered.filter((_write, index) => !refused.has(index)),
    rows,
    reply.now,
  );
  await saveSyncState(tx, reply);
  return reply.more || reply.restarted || unsent > 0;
};
