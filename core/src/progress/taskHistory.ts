import { ABSENCE_WORDS, absenceOn, buildMarks, dayTasksOn, versionOn, type DayTask, type Plan } from '../adherence';
import { dateOf, datesIn, instantOf, type DateRange, type LocalDate } from '../calendar';
import { toCsv, type CsvCell } from '../csv';
import type { Absence, Completion, Taking, Task } from '../records';

const COLUMNS = ['Date', 'Task', 'Dose', 'Kind', 'Routine', 'Status', 'Recorded at', 'Entered later', 'Reason', 'Away'];

export interface TaskHistory {
  plan: Plan;
  /** From the Monday of the range's first week. */
  completions: readonly Completion[];
  takings: readonly Taking[];
  absences: readonly Absence[];
  today: LocalDate;
}

const statusOf = ({ status, outcome }: DayTask, isOver: boolean): string => {
  if (status === 'notScheduled') return `${outcome}, not scheduled`;
  if (status === 'open') return isOver ? 'not recorded' : 'to do';
  return status;
};

const cellsOf = ({ title, dose, kind, slot }: Task): CsvCell[] => [title, dose, kind, slot];

/** The task of a tick, a skip or a taking, with the title and dose that the patient saw. */
export const taskAsSeen = (
  plan: Plan,
  { taskId, title, dose }: Completion | Taking,
  date: LocalDate,
): Task | undefined => {
  const versions = plan.get(taskId) ?? [];
  const task = versionOn(versions, date) ?? versions[0];
  return task && title ? { ...task, title, dose } : task;
};

/** A line for each task on each day and for each taking, oldest first. Undefined if there are none. */
export const taskHistoryCsv = (
  { plan, completions, takings, absences, today }: TaskHistory,
  range: DateRange,
): string | undefined => {
  const marks = buildMarks(completions);
  const days = new Map(datesIn(range).map((date) => [date, { ticks: [] as Completion[], taken: [] as Taking[] }]));
  for (const completion of completions) days.get(completion.date)?.ticks.push(completion);
  for (const taking of takings) days.get(dateOf(taking.takenAt))?.taken.push(taking);

  const lines = [...days].flatMap(([date, { ticks, taken }]) => {
    const absence = absenceOn(absences, date);
    const planned = dayTasksOn(plan, ticks, date, marks)
      .filter(({ status, completion }) => status !== 'notScheduled' || completion)
      .map((item) => [
        ...cellsOf(item.task),
        statusOf(item, date < today),
        item.completion?.completedAt,
        item.completion && (item.isEnteredLater ? 'yes' : 'no'),
        item.completion?.reason,
      ]);
    const asNeeded = taken
      .sort((a, b) => instantOf(a.takenAt) - instantOf(b.takenAt))
      .flatMap((taking) => {
        const task = taskAsSeen(plan, taking, date);
        return task ? [[...cellsOf(task), 'taken as needed', taking.takenAt, undefined, undefined]] : [];
      });
    return [...planned, ...asNeeded].map((cells) => [date, ...cells, absence && ABSENCE_WORDS[absence.reason]]);
  });
  return lines.length > 0 ? toCsv([COLUMNS, ...lines]) : undefined;
};
