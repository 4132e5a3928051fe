import { DAY_MS, toDayNumber, weekdayOfDayNumber, type DateRange, type LocalDate } from '../calendar';
import type { Task } from '../records';
import { outcomeIn, type Marks, type Outcome } from './marks';
import type { Plan } from './plan';

export type DueVisitor = (task: Task, dayNumber: number, outcome: Outcome) => void;

const visitVersion = (task: Task, marks: Marks, first: number, last: number, visit: DueVisitor): void => {
  const weekdays = task.repeatDays.reduce((mask, weekday) => mask | (1 << weekday), 0);
  for (let day = first; day <= last;) {
    const date = new Date(day * DAY_MS);
    const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
    const firstOfMonth = day - date.getUTCDate() + 1;
    const end = Math.min(last, Date.UTC(year, month + 1, 0) / DAY_MS);
    const yearMarks = marks.get(year)?.get(task.taskId);
    for (; day <= end; day++) {
      if ((weekdays >> weekdayOfDayNumber(day)) & 1) {
        visit(task, day, outcomeIn(yearMarks, month, day - firstOfMonth));
      }
    }
  }
};

/** Visits each task on each day that it is due in the range, as the version then in force. Every figure starts here. */
export const forEachDue = (plan: Plan, marks: Marks, range: DateRange, visit: DueVisitor): void => {
  const [first, last] = [toDayNumber(range.from), toDayNumber(range.to)];
  for (const versions of plan.values()) {
    versions.forEach((task, index) => {
      const next = versions[index + 1];
      if (task.active && task.from <= range.to && (!next || next.from > range.from)) {
        const end = next ? Math.min(last, toDayNumber(next.from) - 1) : last;
        visitVersion(task, marks, Math.max(first, toDayNumber(task.from)), end, visit);
      }
    });
  }
};

const NO_MARKS: Marks = new Map();

export const tasksDueOn = (plan: Plan, date: LocalDate): Task[] => {
  const due: Task[] = [];
  forEachDue(plan, NO_MARKS, { from: date, to: date }, (task) => due.push(task));
  return due;
};
