import { PROFILE_ID, type User } from '@protocol/core/records';
import { fieldsOf } from '@protocol/core/sync';
import { STORE_FORMAT } from './migrations';
import { PAGE_KEYS } from './pageKeys';
import { placeRows } from './placeRows';
import type { Transaction } from './transaction';

/** Whose data this device holds, and in which format. */
export interface Account extends Pick<User, 'id' | 'email' | 'createdAt'> {
  format: number;
}

export const readAccount = (tx: Transaction): Promise<Account | undefined> => tx.readCell(PAGE_KEYS.account);

export const writeAccount = async (tx: Transaction, user: User): Promise<Account> => {
  const { id, email, createdAt, updatedAt } = user;
  // A device that already has the profile may hold an unsent change to it.
  if (!(await readAccount(tx))) {
    const fields = fieldsOf('profile', user);
    await placeRows(tx, [{ collection: 'profile', id: PROFILE_ID, stamp: Date.parse(updatedAt), fields }], 'keep');
  }
  const account: Account = { id, email, createdAt, format: STORE_FORMAT };
  await tx.writeCell(PAGE_KEYS.account, account);
  return account;
};
