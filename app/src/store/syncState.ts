import { PAGE_KEYS } from './pageKeys';
import type { Transaction } from './transaction';

export interface SyncState {
  cursor: string | null;
  /** How far the server's clock is ahead of this device's, in milliseconds. */
  clockOffset: number;
  /** False until the first download is whole. Before that, a missing record does not mean that there is none. */
  hasDownloaded: boolean;
}

const NEVER_SYNCED: SyncState = { cursor: null, clockOffset: 0, hasDownloaded: false };

export const readSyncState = async (tx: Transaction): Promise<SyncState> =>
  (await tx.readCell<SyncState>(PAGE_KEYS.syncState)) ?? NEVER_SYNCED;
