import {
  adherenceIn,
  buildMarks,
  buildPlan,
  versionOn,
  wholeWeeksOf,
  type Marks,
  type Plan,
  type YearMarks,
} from '@protocol/core/adherence';
import {
  dateOf,
  earlierDate,
  fromDayNumber,
  isWithin,
  laterDate,
  yearsIn,
  type DateRange,
  type LocalDate,
} from '@protocol/core/calendar';
import {
  countIn,
  emptyTally,
  forEachSettled,
  slipsIn,
  sumOf,
  taskAsSeen,
  type PlanRecord,
  type Slips,
  type Tally,
} from '@protocol/core/progress';
import type { Task } from '@protocol/core/records';
import type { RecordStore } from '../records/recordStore';

/** One title and amount of a task, and the days on which it was due like that. */
export interface Amount extends Pick<Task, 'title' | 'dose'>, Tally {}

/** The skips of a task that have one reason, or the takings of one amount. */
export interface Occasions {
  task: Task;
  reason?: string;
  /** Oldest first. A day with two takings is there twice. */
  dates: LocalDate[];
}

export interface TaskFigures extends PlanRecord {
  /** Each day of the period so far. Today counts only what is done or skipped. */
  days: (Tally & { date: LocalDate })[];
  toDo: number;
  slips: Slips;
  /** By `taskId`, in the order of first use. Days away are left out, as in `slips`. */
  amounts: Map<string, Map<string, Amount>>;
  skips: Occasions[];
  takings: Occasions[];
}

const keyOf = (...parts: (string | null | undefined)[]): string => parts.join('\n');

const note = (groups: Map<string, Occasions>, task: Task, date: LocalDate, reason?: string): void => {
  const key = keyOf(task.taskId, task.title, task.dose, reason?.toLowerCase());
  const group = groups.get(key) ?? { task, reason, dates: [] };
  group.dates.push(date);
  groups.set(key, group);
};

const commonestFirst = (groups: Map<string, Occasions>): Occasions[] =>
  [...groups.values()]
    .map((group) => ({ ...group, dates: group.dates.sort() }))
    .sort((a, b) => b.dates.length - a.dates.length);

interface Ticks {
  marks: Marks;
  /** By completion id, the few that were made under another title or dose than the plan now has for their day. */
  seenOtherwise: Map<string, Task>;
  skips: Occasions[];
}

/** A year at a time, so that decades of ticks are never in memory together. */
const readTicks = async (records: RecordStore, plan: Plan, range: DateRange): Promise<Ticks> => {
  const weeks = wholeWeeksOf(range);
  const marks = new Map<number, ReadonlyMap<string, YearMarks>>();
  const [seenOtherwise, skips] = [new Map<string, Task>(), new Map<string, Occasions>()];
  for (const year of yearsIn(weeks)) {
    const inYear = { from: laterDate(weeks.from, `${year}-01-01`), to: earlierDate(weeks.to, `${year}-12-31`) };
    const completions = await records.all('completions', inYear);
    marks.set(year, buildMarks(completions).get(year) ?? new Map());
    for (const completion of completions.filter(({ date }) => isWithin(date, range))) {
      const { id, taskId, date, status, reason } = completion;
      const [seen, planned] = [taskAsSeen(plan, completion, date), versionOn(plan.get(taskId) ?? [], date)];
      if (seen && keyOf(seen.title, seen.dose) !== keyOf(planned?.title, planned?.dose)) seenOtherwise.set(id, seen);
      if (seen && status === 'skipped') note(skips, seen, date, reason ?? undefined);
    }
  }
  return { marks, seenOtherwise, skips: commonestFirst(skips) };
};

const amountsIn = (
  record: PlanRecord,
  range: DateRange,
  seenOtherwise: Ticks['seenOtherwise'],
): TaskFigures['amounts'] => {
  const amounts: TaskFigures['amounts'] = new Map();
  forEachSettled(record, range, (task, day, outcome) => {
    const { title, dose } =
      (seenOtherwise.size > 0 && seenOtherwise.get(`${task.taskId}:${fromDayNumber(day)}`)) || task;
    const ofTask = amounts.get(task.taskId) ?? new Map<string, Amount>();
    const amount = ofTask.get(keyOf(title, dose)) ?? { title, dose, ...emptyTally() };
    countIn(amount, outcome);
    amounts.set(task.taskId, ofTask.set(keyOf(title, dose), amount));
  });
  return amounts;
};

export const gatherTasks = async (records: RecordStore, range: DateRange, today: LocalDate): Promise<TaskFigures> => {
  const plan = buildPlan(await records.all('tasks'));
  const { marks, seenOtherwise, skips } = await readTicks(records, plan, range);
  const record = { plan, marks, today, absences: await records.all('absences') };

  const takings = new Map<string, Occasions>();
  for (const taking of await records.all('takings', range)) {
    const task = taskAsSeen(plan, taking, dateOf(taking.takenAt));
    if (task) note(takings, task, dateOf(taking.takenAt));
  }

  const days = adherenceIn(plan, marks, range, today).days.filter(({ date }) => date <= today);
  const running = days.find(({ date }) => date === today);
  const toDo = running ? running.due - running.done - running.skipped : 0;
  return {
    ...record,
    days: days.map((day) => ({ ...day, ...(day === running && sumOf([{ ...day, due: day.due - toDo }])) })),
    toDo,
    slips: slipsIn(record, range),
    amounts: amountsIn(record, range, seenOtherwise),
    skips,
    takings: commonestFirst(takings),
  };
};
