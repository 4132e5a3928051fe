import { dayOfMonth, monthIndexOf, yearOf, type LocalDate } from '../calendar';
import type { Completion } from '../records';

/**
 * One task's completions in one year, a bit for each day: twelve months of done, then twelve of skipped.
 * Ten years of ticks take some 40 kB this way, so no figure ever needs the completions themselves.
 */
export type YearMarks = readonly number[];

/** By year, then by `taskId`. */
export type Marks = ReadonlyMap<number, ReadonlyMap<string, YearMarks>>;

export type Outcome = Completion['status'] | 'open';

const MONTHS = 12;
const NO_MARKS: YearMarks = Array<number>(2 * MONTHS).fill(0);

export const withOutcome = (before: YearMarks | undefined, date: LocalDate, outcome: Outcome): YearMarks => {
  const marks = (before ?? NO_MARKS).slice();
  const [done, bit] = [monthIndexOf(date), 1 << (dayOfMonth(date) - 1)];
  const skipped = MONTHS + done;
  marks[done] = ((marks[done] ?? 0) & ~bit) | (outcome === 'done' ? bit : 0);
  marks[skipped] = ((marks[skipped] ?? 0) & ~bit) | (outcome === 'skipped' ? bit : 0);
  return marks;
};

/** `month` and `day` count from 0. */
export const outcomeIn = (marks: YearMarks | undefined, month: number, day: number): Outcome => {
  if (!marks) {
    return 'open';
  }
  if (((marks[month] ?? 0) >> day) & 1) {
    return 'done';
  }
  return ((marks[MONTHS + month] ?? 0) >> day) & 1 ? 'skipped' : 'open';
};

export const outcomeOn = (marks: Marks, taskId: string, date: LocalDate): Outcome =>
  outcomeIn(marks.get(yearOf(date))?.get(taskId), monthIndexOf(date), dayOfMonth(date) - 1);

export const buildMarks = (completions: Iterable<Pick<Completion, 'taskId' | 'date' | 'status'>>): Marks => {
  const marks = new Map<number, Map<string, YearMarks>>();
  for (const { taskId, date, status } of completions) {
    const year = marks.get(yearOf(date)) ?? new Map<string, YearMarks>();
    marks.set(yearOf(date), year.set(taskId, withOutcome(year.get(taskId), date, status)));
  }
  return marks;
};
