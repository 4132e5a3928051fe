import { useMemo } from 'react';
import { useStore } from 'zustand';
import { PAGE_KEYS } from '../constants/pageKeys';
import { syncLoop, type Refusal } from '../store';
import { queueLength, type QueueEnds } from '../store/queue';
import type { SyncState } from '../store/syncState';
import { PENDING_UPLOADS, type PendingUploads } from '../store/uploads';
import { connection } from '../store/wakeUps';
import { useLocalValue } from './useLocalValue';
import { useOpenCell, useOpenPage } from './usePages';

/** True when there is no connection, or the last sync did not get through. */
export const useIsOffline = (): boolean => {
  const isConnected = useStore(connection, (state) => state.isConnected);
  return useStore(syncLoop.activity, ({ problem }) => problem === 'server') || !isConnected;
};

/** True when what the server sent could not be stored on this device. */
export const useHasStorageProblem = (): boolean => useStore(syncLoop.activity, ({ problem }) => problem === 'storage');

/** False until the first download is whole. Until then an empty list may only mean "not here yet". */
export const useHasDownloaded = (): boolean => useOpenCell<SyncState>(PAGE_KEYS.syncState)?.hasDownloaded ?? false;

export const useRefusals = (): Refusal[] => {
  const page = useOpenPage(PAGE_KEYS.refusals);
  return useMemo(() => [...(page?.values() ?? [])] as Refusal[], [page]);
};

/** The changes that exist only on this device, refused ones and files included. */
export const useUnsentCount = (): number =>
  queueLength(useOpenCell<QueueEnds>(PAGE_KEYS.queueEnds)) +
  useRefusals().length +
  Object.keys(useLocalValue<PendingUploads>(PENDING_UPLOADS) ?? {}).length;
