import { useSession } from '../hooks/useSession';
import { useHasDownloaded, useHasStorageProblem, useIsOffline, useNeedsUpdate } from '../hooks/useSyncStatus';

/**
 * While the first download runs, a dose that was taken could still look open, so no task or figure is shown.
 * A download that is held up does not count: Today then shows what the device has.
 */
export const useIsDownloading = (): boolean => {
  const isOffline = useIsOffline();
  const hasStorageProblem = useHasStorageProblem();
  const needsUpdate = useNeedsUpdate();
  const isExpired = useSession().status === 'expired';
  return !useHasDownloaded() && !isOffline && !hasStorageProblem && !isExpired && !needsUpdate;
};
