import { useHasDownloaded, useIsOffline } from '../../hooks/useSyncStatus';

/** While the first download runs, a dose that was taken could still look open, so no task or figure is shown. */
export const useIsDownloading = (): boolean => {
  const isOffline = useIsOffline();
  return !useHasDownloaded() && !isOffline;
};
