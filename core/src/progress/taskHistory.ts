import { dayTasksOn, type DayTask, type DayTaskStatus, type Plan } from '../adherence';
import { datesIn, type DateRange, type LocalDate } from '../calendar';
import { toCsv, type CsvCell } from '../csv';
import type { Completion } from '../records';

const COLUMNS = ['Date', 'Task', 'Dose', 'Kind', 'Routine', 'Status', 'Recorded at', 'Entered later', 'Reason'];

const STATUSES: Record<DayTaskStatus, string> = {
  done: 'done',
  skipped: 'skipped',
  open: 'not recorded',
  notScheduled: 'done, not scheduled',
};

const lineOf = (date: LocalDate, { task, status, completion, isEnteredLater }: DayTask): CsvCell[] => [
  date,
  task.title,
  task.dose,
  task.kind,
  task.slot,
  STATUSES[status],
  completion?.completedAt,
  completion && (isEnteredLater ? 'yes' : 'no'),
  completion?.reason,
];

/** A line for each task on each day, oldest first; undefined if there are none. The range must end today or earlier. */
export const taskHistoryCsv = (
  plan: Plan,
  completions: readonly Completion[],
  range: DateRange,
): string | undefined => {
  const byDate = new Map(datesIn(range).map((date) => [date, [] as Completion[]]));
  for (const completion of completions) byDate.get(completion.date)?.push(completion);
  const lines = [...byDate].flatMap(([date, onDay]) => dayTasksOn(plan, onDay, date).map((item) => lineOf(date, item)));
  return lines.length > 0 ? toCsv([COLUMNS, ...lines]) : undefined;
};
