import { outcomeOn, tasksDueOn, versionOn, type Marks, type Plan } from '../adherence';
import { dateAt, instantAt, shiftDate, type ClockTime, type LocalDate } from '../calendar';
import { compareText } from '../order';
import type { Task } from '../records';

/** iOS keeps 64 pending notifications and drops the rest without a word. */
export const MOST_PENDING = 60;

/** Far enough for a single weekly reminder to fill the list. */
const DAYS_AHEAD = (MOST_PENDING + 2) * 7;

export interface Reminder {
  date: LocalDate;
  time: ClockTime;
  instant: number;
  /** Those still open, by title. */
  tasks: Task[];
  /** More are due after this one but do not fit, so it must ask the patient to open the app. */
  isLastThatFits?: boolean;
}

/** The part of the plan that can remind from `today` on, so that years of old versions cost nothing per day. */
export const remindingPlan = (plan: Plan, today: LocalDate): Plan =>
  new Map(
    [...plan].flatMap(([taskId, versions]) => {
      const since = versionOn(versions, today)?.from ?? today;
      const current = versions.filter(({ from }) => from >= since);
      return current.some(({ active, reminderTimes }) => active && reminderTimes.length > 0)
        ? [[taskId, current] as const]
        : [];
    }),
  );

const remindersOn = (plan: Plan, marks: Marks, date: LocalDate, zone: string): Reminder[] => {
  const open = tasksDueOn(plan, date)
    .filter(({ taskId }) => outcomeOn(marks, taskId, date) === 'open')
    .sort((a, b) => compareText(a.title.toLowerCase(), b.title.toLowerCase()) || compareText(a.taskId, b.taskId));
  return [...new Set(open.flatMap(({ reminderTimes }) => reminderTimes))]
    .map((time) => ({
      date,
      time,
      instant: instantAt(date, time, zone),
      tasks: open.filter(({ reminderTimes }) => reminderTimes.includes(time)),
    }))
    .sort((a, b) => a.instant - b.instant);
};

/** Today's notifications whose time has come, as they would read now. */
export const standingReminders = (plan: Plan, marks: Marks, zone: string, now: number): Reminder[] =>
  remindersOn(plan, marks, dateAt(now, zone), zone).filter(({ instant }) => instant <= now);

/** The next notifications, soonest first: one for each time of day at which a task is still open. */
export const pendingReminders = (plan: Plan, marks: Marks, zone: string, now: number): Reminder[] => {
  const today = dateAt(now, zone);
  const reminding = remindingPlan(plan, today);
  const found: Reminder[] = [];
  for (let day = 0; reminding.size > 0 && day < DAYS_AHEAD && found.length <= MOST_PENDING; day++) {
    found.push(...remindersOn(reminding, marks, shiftDate(today, day), zone).filter(({ instant }) => instant > now));
  }
  return found.slice(0, MOST_PENDING).map((reminder, index) => ({
    ...reminder,
    isLastThatFits: index === MOST_PENDING - 1 && found.length > MOST_PENDING,
  }));
};
