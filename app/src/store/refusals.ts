import { keyOfRow, type RowKey } from '@protocol/core/sync';
import { PAGE_KEYS } from '../constants/pageKeys';
import type { QueuedWrite } from './queue';
import type { Transaction } from './transaction';

/** A record that the server would not take. It stays on the device until it is changed, sent again or discarded. */
export interface Refusal extends RowKey {
  reason: string;
  write: QueuedWrite;
}

export const forgetRefusals = async (tx: Transaction, keys: readonly RowKey[]): Promise<void> => {
  await tx.load([PAGE_KEYS.refusals]);
  if (tx.page(PAGE_KEYS.refusals).size > 0) {
    keys.forEach((key) => tx.edit(PAGE_KEYS.refusals).delete(keyOfRow(key)));
  }
};

export const noteRefusal = (tx: Transaction, write: QueuedWrite, reason: string): void => {
  const [collection, id] = write;
  tx.edit<Refusal>(PAGE_KEYS.refusals).set(keyOfRow({ collection, id }), { collection, id, reason, write });
};
