import { useEffect } from 'react';
import { signOutOfSites } from '../device/webPage';
import { useAllRecords, useRecord } from '../hooks/useRecords';
import { session } from '../store';
import { keepOnlyReports } from './useClinicFiles';
import { stopListening, useListening } from './useListening';

// Outside the hook, which is unmounted as a wipe begins.
// A failure must not stop the wipe: the forum is erased again before the next person's first visit.
session.onWipe(() => signOutOfSites().catch(() => undefined));

/** What the clinic removes does not live on as a file or in the mini player. */
export const useClinicUpkeep = (): void => {
  const reports = useAllRecords('reports');
  useEffect(() => {
    // What cannot be removed now is tried again at the next start.
    if (reports) keepOnlyReports(reports).catch(() => undefined);
  }, [reports]);

  const playingId = useListening(({ item }) => item?.id);
  const isGone = useRecord('content', playingId) === null && playingId !== undefined;
  useEffect(() => {
    if (isGone) void stopListening();
  }, [isGone]);
};
