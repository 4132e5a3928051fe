import { useClinicConfig } from '../clinic/useClinicConfig';
import { useClinicUpkeep } from '../clinic/useClinicUpkeep';
import { useUploadQueue } from '../diary/useUploadQueue';
import { useReminderSchedule } from '../reminders/reminderHooks';
import { useWearableSync } from '../wearables/useWearableSync';

/** What goes on for a signed-in patient whichever screen is open. */
const BackgroundWork = (): null => {
  useReminderSchedule();
  useUploadQueue();
  useClinicUpkeep();
  useWearableSync();
  // Urgent advice needs the emergency number when there may be no connection.
  useClinicConfig();
  return null;
};

export default BackgroundWork;
