import { minutesOfDay, NIGHT_ENDS, type ClockTime } from '../calendar';
import type { Profile, Slot, Task } from '../records';

export const FOLLOW_UP_MINUTES = 30;
export const DAY_MINUTES = 24 * 60;

export type RoutineTimes = Pick<Profile, `${Slot}Reminder`>;

/** A dose's own reminders, or else its routine's. */
export const reminderTimesOf = ({ slot, reminderTimes }: Task, routineTimes: RoutineTimes): readonly ClockTime[] => {
  if (reminderTimes.length > 0) return reminderTimes;
  const routineTime = routineTimes[`${slot}Reminder`];
  return routineTime ? [routineTime] : [];
};

/** An evening dose's time before 04:00 falls on the date after the dose's own. */
export const isAfterMidnight = (slot: Slot, time: ClockTime): boolean => slot === 'evening' && time < NIGHT_ENDS;

/** By the wall clock, from the midnight at which the dose's date began. */
export const minutesIntoDay = (slot: Slot, time: ClockTime): number =>
  minutesOfDay(time) + (isAfterMidnight(slot, time) ? DAY_MINUTES : 0);

export const firstReminderOf = (task: Task, routineTimes: RoutineTimes): ClockTime | undefined =>
  [...reminderTimesOf(task, routineTimes)].sort(
    (a, b) => minutesIntoDay(task.slot, a) - minutesIntoDay(task.slot, b),
  )[0];
