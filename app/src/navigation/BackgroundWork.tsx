import { useReminderSchedule } from '../hooks/useReminderSchedule';
import { useUploadQueue } from '../hooks/useUploadQueue';
import { useWearableSync } from '../hooks/useWearableSync';

/** What goes on for a signed-in patient whichever screen is open. */
const BackgroundWork = (): null => {
  useReminderSchedule();
  useUploadQueue();
  useWearableSync();
  return null;
};

export default BackgroundWork;
