import { MINUTE_MS } from '@protocol/core/calendar';
import { useEffect } from 'react';
import { removeAllKeptFiles } from '../device/keptFiles';
import { onWakeUp, session, syncLoop } from '../store';
import { uploads } from './uploads';

const RETRY_MS = 10 * MINUTE_MS;

// Outside the hook, since a wipe can come while the session has expired and nothing is mounted.
session.onWipe(async () => {
  // A 410 during an upload wipes from inside that upload, so this must not wait for it.
  void uploads.stop();
  // A browser that gives no file storage holds no files, and must still sign out.
  await removeAllKeptFiles().catch(() => undefined);
});

/** Sends waiting files after each sync, and retries failed ones on reconnecting, on resuming and now and then. */
export const useUploadQueue = (): void => {
  useEffect(() => {
    uploads.start();
    const timer = setInterval(() => uploads.retry(), RETRY_MS);
    const stopWaking = onWakeUp(() => uploads.retry());
    const stopFollowing = syncLoop.activity.subscribe((now, before) => {
      if (before.problem && !now.problem) {
        uploads.retry();
      } else if (before.isSyncing && !now.isSyncing && !now.problem) {
        uploads.run();
      }
    });
    return (): void => {
      clearInterval(timer);
      stopWaking();
      stopFollowing();
      void uploads.stop();
    };
  }, []);
};
