import type { LocalDate } from '@protocol/core/calendar';
import { PAGE_KEYS } from './pageKeys';
import type { Transaction } from './transaction';

export interface SyncState {
  cursor: string | null;
  /** False until the first download is whole. Before that, a missing record does not mean that there is none. */
  hasDownloaded: boolean;
  /** Meanwhile, the day from which Today has all that it reads. */
  completeFrom?: LocalDate;
  /** The download that follows a restore is under way. */
  isRestarting?: boolean;
}

const NEVER_SYNCED: SyncState = { cursor: null, hasDownloaded: false };

export const readSyncState = async (tx: Transaction): Promise<SyncState> =>
  (await tx.readCell<SyncState>(PAGE_KEYS.syncState)) ?? NEVER_SYNCED;
