import type { LocalDate } from '@protocol/core/calendar';
import { useStore } from 'zustand';
import { PENDING_UPLOADS, type PendingUploads } from '../diary/uploads';
import { connection, queries, syncLoop, type Refusal } from '../store';
import { useLocalValue, useQuery } from './useRecords';

const NO_REFUSALS: Refusal[] = [];

/** True when there is no connection, or the last sync did not get through. */
export const useIsOffline = (): boolean => {
  const isConnected = useStore(connection, (state) => state.isConnected);
  return useStore(syncLoop.activity, ({ problem }) => problem === 'server') || !isConnected;
};

/** True when what the server sent could not be stored on this device. */
export const useHasStorageProblem = (): boolean => useStore(syncLoop.activity, ({ problem }) => problem === 'storage');

/** True when the server no longer syncs with this version of the app. */
export const useNeedsUpdate = (): boolean =>
  useStore(syncLoop.activity, ({ problem }) => problem === 'update-required');

/** False until the first download is whole. Until then an empty list may only mean "not here yet". */
export const useHasDownloaded = (): boolean => useQuery(queries.hasDownloaded) ?? false;

/** True once Today can show the date. On a new device the last few days arrive first. */
export const useHasDay = (date: LocalDate): boolean => useQuery(queries.hasDay(date)) ?? false;

export const useRefusals = (): Refusal[] => useQuery(queries.refusals) ?? NO_REFUSALS;

/** The changes that exist only on this device, refused ones and files included. */
export const useUnsentCount = (): number =>
  (useQuery(queries.queued) ?? 0) +
  useRefusals().filter(({ isRetrying }) => !isRetrying).length +
  Object.keys(useLocalValue<PendingUploads>(PENDING_UPLOADS) ?? {}).length;
