import { DAY_MS, fromDayNumber, toDayNumber, weekdayOfDayNumber, type DateRange, type LocalDate } from '../calendar';
import { EVERY_DAY, MOST_CYCLE_DAYS, type Task, type TaskDetails } from '../records';
import { outcomeIn, type Marks, type Outcome } from './marks';
import type { Plan } from './plan';

export type DueVisitor = (task: Task, dayNumber: number, outcome: Outcome) => void;

export type Timing = Pick<TaskDetails, 'repeatDays' | 'schedule' | 'until'>;

/** A cycle of `length` days, counted from the day number `anchor`. */
const placeInCycle = (day: number, anchor: number, length: number): number =>
  (((day - anchor) % length) + length) % length;

/** Says which days the calendar alone makes due. There are none for times a week or as needed. */
const fixedDaysOf = ({ repeatDays, schedule }: Timing): ((dayNumber: number) => boolean) => {
  if (schedule?.type === 'cycle') {
    const [anchor, length] = [toDayNumber(schedule.anchor), schedule.onDays + schedule.offDays];
    return (day) => placeInCycle(day, anchor, length) < schedule.onDays;
  }
  // Indexed by the day number's remainder, since this is asked for every task on every day.
  const isDue = EVERY_DAY.map((day) => !schedule && repeatDays.includes(weekdayOfDayNumber(day)));
  return (day) => isDue[day % 7] as boolean;
};

/** The first few dates that the calendar makes due, from a date on. */
export const nextDueDates = (timing: Timing, from: LocalDate, count: number): LocalDate[] => {
  const [isFixedDay, first] = [fixedDaysOf(timing), toDayNumber(from)];
  const last = Math.min(first + count * 2 * MOST_CYCLE_DAYS, timing.until ? toDayNumber(timing.until) : Infinity);
  const dates: LocalDate[] = [];
  for (let day = first; day <= last && dates.length < count; day++) {
    if (isFixedDay(day)) {
      dates.push(fromDayNumber(day));
    }
  }
  return dates;
};

const daysSinceMonday = (day: number): number => (weekdayOfDayNumber(day) + 6) % 7;

/** Decides, for one task's days in order, which are due. It remembers the week so far, over changes of version. */
const weekKeeper = (): ((task: Task, isFixedDay: boolean, day: number, outcome: Outcome) => boolean) => {
  let [monday, counted, weeklyDays] = [0, 0, 0];
  return ({ schedule }, isFixedDay, day, outcome) => {
    const sinceMonday = daysSinceMonday(day);
    if (monday !== day - sinceMonday) {
      [monday, counted, weeklyDays] = [day - sinceMonday, 0, 0];
    }
    let isDue = isFixedDay;
    if (schedule?.type === 'weekly') {
      const owed = schedule.times - counted;
      const isWeeklySinceMonday = weeklyDays++ === sinceMonday;
      isDue = owed > 0 && (outcome === 'done' || (isWeeklySinceMonday && owed >= 7 - sinceMonday));
    }
    counted += Number(isDue);
    return isDue;
  };
};

const visitTask = (versions: readonly Task[], marks: Marks, first: number, last: number, visit: DueVisitor): void => {
  const isDueInWeek = versions.some(({ schedule }) => schedule?.type === 'weekly') ? weekKeeper() : undefined;
  const start = isDueInWeek ? first - daysSinceMonday(first) : first;
  let nextFrom = toDayNumber((versions[0] as Task).from);
  for (let index = 0; index < versions.length && nextFrom <= last; index++) {
    const [task, next] = [versions[index] as Task, versions[index + 1]];
    let day = Math.max(start, nextFrom);
    nextFrom = next ? toDayNumber(next.from) : Infinity;
    const end = Math.min(last, nextFrom - 1, task.until ? toDayNumber(task.until) : last);
    if (!task.active || day > end) {
      continue;
    }
    const isFixedDay = fixedDaysOf(task);
    while (day <= end) {
      const date = new Date(day * DAY_MS);
      const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
      const firstOfMonth = day - date.getUTCDate() + 1;
      const endOfMonth = Math.min(end, Date.UTC(year, month + 1, 0) / DAY_MS);
      const yearMarks = marks.get(year)?.get(task.taskId);
      for (; day <= endOfMonth; day++) {
        const outcome = outcomeIn(yearMarks, month, day - firstOfMonth);
        if ((isDueInWeek ? isDueInWeek(task, isFixedDay(day), day, outcome) : isFixedDay(day)) && day >= first) {
          visit(task, day, outcome);
        }
      }
    }
  }
};

/**
 * Visits each task on each day that it is due in the range, as the version then in force. Every figure starts here.
 * `marks` must reach back to the Monday of the range's first week.
 */
export const forEachDue = (plan: Plan, marks: Marks, range: DateRange, visit: DueVisitor): void => {
  const [first, last] = [toDayNumber(range.from), toDayNumber(range.to)];
  for (const versions of plan.values()) {
    if (versions.length > 0) {
      visitTask(versions, marks, first, last, visit);
    }
  }
};

export const tasksDueOn = (plan: Plan, date: LocalDate, marks: Marks): Task[] => {
  const due: Task[] = [];
  forEachDue(plan, marks, { from: date, to: date }, (task) => due.push(task));
  return due;
};
