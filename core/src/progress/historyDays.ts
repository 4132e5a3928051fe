import { firstPlannedDate, forEachDue, outcomeIn, outcomeOn, type Marks, type Plan } from '../adherence';
import {
  dateOf,
  datesIn,
  dayOfMonth,
  earlierDate,
  fromDayNumber,
  monthIndexOf,
  toDayNumber,
  yearOf,
  type DateRange,
  type LocalDate,
} from '../calendar';
import type { Taking, Task } from '../records';

/** Days that have records, oldest first. */
type Dates = ReadonlyMap<LocalDate, unknown>;

/** The first day with a task or a record; today on a new account. */
export const firstDayOf = (plan: Plan, logs: readonly Dates[], today: LocalDate): LocalDate =>
  [firstPlannedDate(plan), ...logs.map((dates) => dates.keys().next().value)].reduce<LocalDate>(
    (first, date) => earlierDate(first, date ?? today),
    today,
  );

// These give day numbers, newest first.

export const everyDayIn = ({ from, to }: DateRange): number[] => {
  const last = toDayNumber(to);
  return Array.from({ length: last - toDayNumber(from) + 1 }, (_, index) => last - index);
};

/** The days with a tick, a skip or a taking, whether or not anything was due. */
export const daysWithTicks = (marks: Marks, takings: readonly Taking[], range: DateRange): number[] => {
  const taken = new Set(takings.map(({ takenAt }) => dateOf(takenAt)));
  const anyTask = new Map(
    [...marks].map(([year, tasks]) => [
      year,
      [...tasks.values()].reduce((all, own) => own.map((bits, index) => bits | (all[index] ?? 0)), []),
    ]),
  );
  const isMarked = (date: LocalDate): boolean =>
    outcomeIn(anyTask.get(yearOf(date)), monthIndexOf(date), dayOfMonth(date) - 1) !== 'open';
  return datesIn(range)
    .filter((date) => isMarked(date) || taken.has(date))
    .map(toDayNumber)
    .reverse();
};

export const daysWithRecords = (dates: Dates, until: LocalDate): number[] =>
  [...dates.keys()]
    .filter((date) => date <= until)
    .map(toDayNumber)
    .reverse();

/** The last day of the range on which one task was due, ticked, skipped or taken. */
export const lastDayOfTask = (
  versions: readonly Task[],
  marks: Marks,
  takings: readonly Taking[],
  range: DateRange,
): LocalDate | undefined => {
  const taskId = versions[0]?.taskId ?? '';
  let lastDue = -Infinity;
  forEachDue(new Map([[taskId, versions]]), marks, range, (_task, day) => (lastDue = day));
  const taken = new Set(takings.filter((taking) => taking.taskId === taskId).map(({ takenAt }) => dateOf(takenAt)));
  for (let day = toDayNumber(range.to), first = toDayNumber(range.from); day >= first; day--) {
    const date = fromDayNumber(day);
    if (day === lastDue || taken.has(date) || outcomeOn(marks, taskId, date) !== 'open') return date;
  }
  return undefined;
};
