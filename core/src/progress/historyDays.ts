import { firstPlannedDate, forEachDue, type Marks, type Plan } from '../adherence';
import { earlierDate, toDayNumber, type DateRange, type LocalDate } from '../calendar';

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

export const daysWithTicks = (plan: Plan, marks: Marks, range: DateRange): number[] => {
  const days = new Set<number>();
  forEachDue(plan, marks, range, (_task, day, outcome) => {
    if (outcome !== 'open') days.add(day);
  });
  return [...days].sort((a, b) => b - a);
};

export const daysWithRecords = (dates: Dates, until: LocalDate): number[] =>
  [...dates.keys()]
    .filter((date) => date <= until)
    .map(toDayNumber)
    .reverse();
