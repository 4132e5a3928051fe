import { keyOfRow, type Row, type RowKey } from '@protocol/core/sync';
import { PAGE_KEYS } from './pageKeys';
import type { Transaction } from './transaction';

/** A record that the server would not take. It stays on the device until it is changed, sent again or discarded. */
export interface Refusal {
  reason: string;
  write: Row;
}

export const forgetRefusals = async (tx: Transaction, keys: readonly RowKey[]): Promise<void> => {
  await tx.load([PAGE_KEYS.refusals]);
  if (tx.page(PAGE_KEYS.refusals).size > 0) {
    keys.forEach((key) => tx.edit(PAGE_KEYS.refusals).delete(keyOfRow(key)));
  }
};

export const noteRefusal = (tx: Transaction, write: Row, reason: string): void => {
  tx.edit<Refusal>(PAGE_KEYS.refusals).set(keyOfRow(write), { reason, write });
};
