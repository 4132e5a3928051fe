import { outcomeOn, tasksDueOn, versionOn, type Marks, type Plan } from '../adherence';
import { instantAt, NIGHT_ENDS, shiftDate, type ClockTime, type LocalDate } from '../calendar';
import { compareText } from '../order';
import type { Task } from '../records';
import { isAfterMidnight, reminderTimesOf, type RoutineTimes } from './doseTimes';

/** The doses of one date that are still open and share a time. */
export interface DueReminder {
  key: string;
  /** The doses' date, which is the day before if it comes after midnight. */
  date: LocalDate;
  time: ClockTime;
  isAfterMidnight: boolean;
  instant: number;
  /** At 04:00 the next morning. */
  expiresAt: number;
  /** By title. */
  tasks: Task[];
}

const MOST_REMEMBERED = 2000;
const instants = new Map<string, number>();

/** Each answer costs several calls to Intl, and every tick asks for the same ones. */
export const rememberedInstant = (date: LocalDate, time: ClockTime, zone: string): number => {
  const key = `${date} ${time} ${zone}`;
  if (instants.size >= MOST_REMEMBERED) instants.clear();
  const instant = instants.get(key) ?? instantAt(date, time, zone);
  instants.set(key, instant);
  return instant;
};

/** The tasks that can remind on `date` or later, by title. */
export const remindingPlan = (plan: Plan, routineTimes: RoutineTimes, date: LocalDate): Plan => {
  const canRemind = (task: Task): boolean =>
    task.active &&
    task.schedule?.type !== 'as-needed' &&
    (!task.until || task.until >= date) &&
    reminderTimesOf(task, routineTimes).length > 0;
  const titleOf = (versions: readonly Task[]): string => versions.at(-1)?.title.toLowerCase() ?? '';
  const reminding = [...plan].filter(([, versions]) => {
    const since = versionOn(versions, date)?.from ?? date;
    return versions.some((version) => version.from >= since && canRemind(version));
  });
  return new Map(reminding.sort(([, a], [, b]) => compareText(titleOf(a), titleOf(b))));
};

export const remindersOn = (
  plan: Plan,
  marks: Marks,
  settings: RoutineTimes & { timezone: string },
  date: LocalDate,
): DueReminder[] => {
  const found = new Map<string, DueReminder>();
  const nextDate = shiftDate(date, 1);
  for (const task of tasksDueOn(plan, date, marks)) {
    const times = outcomeOn(marks, task.taskId, date) === 'open' ? reminderTimesOf(task, settings) : [];
    for (const time of new Set(times)) {
      const isNight = isAfterMidnight(task.slot, time);
      const key = `${date}T${time}${isNight ? '+1' : ''}`;
      const reminder = found.get(key) ?? {
        key,
        date,
        time,
        isAfterMidnight: isNight,
        instant: rememberedInstant(isNight ? nextDate : date, time, settings.timezone),
        expiresAt: rememberedInstant(nextDate, NIGHT_ENDS, settings.timezone),
        tasks: [],
      };
      reminder.tasks.push(task);
      found.set(key, reminder);
    }
  }
  return [...found.values()];
};
