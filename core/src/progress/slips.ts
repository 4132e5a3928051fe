import {
  awayDaysIn,
  forEachDue,
  groupItems,
  percentOf,
  standingOf,
  type Marks,
  type Outcome,
  type Plan,
  type Share,
  type TaskStanding,
} from '../adherence';
import { toDayNumber, weekdayOfDayNumber, type DateRange, type LocalDate } from '../calendar';
import type { Absence, Slot, Task } from '../records';

export interface Tally extends Share {
  skipped: number;
}

export interface Slip<Subject> extends Tally {
  subject: Subject;
  /** Its day with the most left undone, which is too little to call a pattern. */
  worstDay: Pick<Share, 'due' | 'done'>;
}

export interface ItemSlip extends Slip<TaskStanding> {
  /** In the order of the day. `subject` is the one that slips most, among those still in the plan if any are. */
  doses: (Tally & TaskStanding)[];
}

/** Each list has the lowest share first, and leaves out whatever was never due. */
export interface Slips {
  total: Tally;
  byItem: ItemSlip[];
  bySlot: Slip<Slot>[];
  byKind: Slip<Task['kind']>[];
  byWeekday: Slip<number>[];
  daysAway: number;
}

export const emptyTally = (): Tally => ({ due: 0, done: 0, skipped: 0, percent: null });

export const countIn = (tally: Tally, outcome: Outcome): void => {
  tally.due++;
  if (outcome !== 'open') tally[outcome]++;
};

export const sumOf = (tallies: Iterable<Tally>): Tally => {
  const sum = emptyTally();
  for (const { due, done, skipped } of tallies) {
    sum.due += due;
    sum.done += done;
    sum.skipped += skipped;
  }
  return { ...sum, percent: percentOf(sum.done, sum.due) };
};

/** What happened to a plan, as far as today. */
export interface PlanRecord {
  plan: Plan;
  /** From the Monday of the first week that is counted. */
  marks: Marks;
  absences: readonly Absence[];
  today: LocalDate;
}

/** As `forEachDue`, without what says nothing of a habit: days away, days to come and what is still to do today. */
export const forEachSettled = (
  { plan, marks, absences, today }: PlanRecord,
  range: DateRange,
  visit: Parameters<typeof forEachDue>[3],
): void => {
  const [away, runningDay] = [awayDaysIn(absences, range), toDayNumber(today)];
  forEachDue(plan, marks, range, (task, day, outcome) => {
    if ((day < runningDay || (day === runningDay && outcome !== 'open')) && !away.has(day)) visit(task, day, outcome);
  });
};

const lowestFirst = <Entry extends Tally>(entries: readonly Entry[]): Entry[] =>
  [...entries].sort((a, b) => a.done * b.due - b.done * a.due || b.due - a.due);

const missedIn = ({ due, done }: Tally): number => due - done;

type DayTallies<Subject> = Map<Subject, Tally[]>;

const countOnDay = <Subject>(group: DayTallies<Subject>, subject: Subject, index: number, outcome: Outcome): void => {
  const days = group.get(subject) ?? [];
  if (days.length === 0) group.set(subject, days);
  countIn((days[index] ??= emptyTally()), outcome);
};

const slipsOf = <Subject>(group: DayTallies<Subject>): Slip<Subject>[] =>
  lowestFirst(
    [...group].map(([subject, withGaps]) => {
      const days = withGaps.filter(Boolean);
      const worstDay = days.reduce((worst, day) => (missedIn(day) > missedIn(worst) ? day : worst), emptyTally());
      return { subject, worstDay, ...sumOf(days) };
    }),
  );

const itemSlipOf = (doses: ItemSlip['doses']): ItemSlip => {
  const running = doses.filter(({ standing }) => standing === 'active');
  const { task, standing, date } = lowestFirst(running.length > 0 ? running : doses)[0] as TaskStanding;
  const worstDay = { due: doses.filter((dose) => missedIn(dose) > 0).length, done: 0 };
  return { subject: { task, standing, date }, doses, worstDay, ...sumOf(doses) };
};

/** Each day counts under the routine and kind that the task had then. */
export const slipsIn = (record: PlanRecord, range: DateRange): Slips => {
  const first = toDayNumber(range.from);
  const tasks = new Map<string, Tally>();
  const slots: DayTallies<Slot> = new Map();
  const kinds: DayTallies<Task['kind']> = new Map();
  const weekdays: DayTallies<number> = new Map();
  forEachSettled(record, range, ({ taskId, slot, kind }, day, outcome) => {
    const tally = tasks.get(taskId) ?? emptyTally();
    if (tally.due === 0) tasks.set(taskId, tally);
    countIn(tally, outcome);
    countOnDay(slots, slot, day - first, outcome);
    countOnDay(kinds, kind, day - first, outcome);
    countOnDay(weekdays, weekdayOfDayNumber(day), Math.floor((day - first) / 7), outcome);
  });
  const doses = [...tasks].map(([taskId, tally]) => ({
    ...sumOf([tally]),
    ...(standingOf(record.plan.get(taskId) ?? [], record.today) as TaskStanding),
  }));
  return {
    total: sumOf(tasks.values()),
    byItem: lowestFirst(groupItems(doses).map(itemSlipOf)),
    bySlot: slipsOf(slots),
    byKind: slipsOf(kinds),
    byWeekday: slipsOf(weekdays),
    daysAway: awayDaysIn(record.absences, range).size,
  };
};
