import { foldWrites, keyOfRow, type RowKey, type SyncReply, type Write } from '@protocol/core/sync';
import { PAGE_KEYS } from './pageKeys';
import { peekQueue } from './queue';
import type { Transaction } from './transaction';

/** A change that the server would not take. It stays on the device until it is taken, replaced or discarded. */
export interface Refusal {
  reason: string;
  write: Write;
  /** It was sent again, and the server has not answered yet. */
  isRetrying?: boolean;
}

/** Removes the refusals of these records, and returns them by `keyOfRow`. */
export const takeRefusals = async (tx: Transaction, keys: readonly RowKey[]): Promise<Map<string, Refusal>> => {
  await tx.load([PAGE_KEYS.refusals]);
  const taken = new Map<string, Refusal>();
  for (const key of tx.page(PAGE_KEYS.refusals).size > 0 ? keys.map(keyOfRow) : []) {
    const refusal = tx.page<Refusal>(PAGE_KEYS.refusals).get(key);
    if (refusal) {
      taken.set(key, refusal);
      tx.edit(PAGE_KEYS.refusals).delete(key);
    }
  }
  return taken;
};

export const putRefusal = (tx: Transaction, refusal: Refusal): void =>
  void tx.edit<Refusal>(PAGE_KEYS.refusals).set(keyOfRow(refusal.write), refusal);

/** Call it once the writes that were sent have left the queue. */
export const noteAnswers = async (
  tx: Transaction,
  sent: readonly Write[],
  refused: SyncReply['refused'],
): Promise<void> => {
  await tx.load([PAGE_KEYS.refusals]);
  if (refused.length + tx.page(PAGE_KEYS.refusals).size === 0) {
    return;
  }
  const reasons = new Map(refused.map(({ index, message }) => [index, message]));
  const replaced = new Set((await peekQueue(tx)).filter(({ kind }) => kind !== 'edit').map(keyOfRow));
  sent.forEach((write, index) => {
    const [key, reason] = [keyOfRow(write), reasons.get(index)];
    const earlier = tx.page<Refusal>(PAGE_KEYS.refusals).get(key);
    // A refused delete leaves nothing to keep, and nor does a write that a later one replaces.
    if (reason !== undefined && write.fields && write.kind !== 'withdraw' && !replaced.has(key)) {
      putRefusal(tx, { reason, write: foldWrites(earlier?.write, write) });
    } else if (earlier && (earlier.isRetrying || write.kind !== 'edit')) {
      tx.edit(PAGE_KEYS.refusals).delete(key);
    }
  });
};
