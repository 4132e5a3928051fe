import { withOutcome, type Outcome, type YearMarks } from '@protocol/core/adherence';
import { dayOfMonth, monthOf, yearOf, type LocalDate } from '@protocol/core/calendar';
import { splitDatedId } from '@protocol/core/records';
import { dayOfRow, type Fields, type Row } from '@protocol/core/sync';
import { PAGE_KEYS } from './pageKeys';
import type { Page } from './pageFiles';
import { isDated, type DatedSeries } from './series';
import type { Transaction } from './transaction';

export type CountedSeries = Exclude<DatedSeries, 'completions'>;

/** How many records each day has. Days with none are left out. */
export type DayCounts = ReadonlyMap<LocalDate, number>;

type MonthCounts = readonly number[];

const marksPages: Record<number, string> = {};

/** Digests are small summaries, stored with each change, that spare screens from reading years of records. */
export const digestPageOf = (row: Row): string | undefined => {
  const series = row.collection;
  if (series === 'completions') {
    const year = yearOf(splitDatedId(row.id).date);
    return (marksPages[year] ??= PAGE_KEYS.marks(year));
  }
  return isDated(series) ? PAGE_KEYS.dayCounts(series) : undefined;
};

const addToDay = (counts: Map<string, MonthCounts>, date: LocalDate, change: number): void => {
  const month = [...(counts.get(monthOf(date)) ?? Array<number>(31).fill(0))];
  const day = dayOfMonth(date) - 1;
  month[day] = (month[day] ?? 0) + change;
  counts.set(monthOf(date), month);
};

export const updateDigest = (tx: Transaction, page: string, row: Row, before: Fields | null): void => {
  const { collection, id, fields } = row;
  if (collection === 'completions') {
    const { taskId, date } = splitDatedId(id);
    const outcome = fields ? (fields.status as Outcome) : 'open';
    const marks = tx.edit<YearMarks>(page);
    marks.set(taskId, withOutcome(marks.get(taskId), date, outcome));
    return;
  }
  const [oldDay, newDay] = [before, fields].map((copy) => copy && dayOfRow(collection, id, copy));
  if (oldDay && oldDay !== newDay) {
    addToDay(tx.edit(page), oldDay, -1);
  }
  if (newDay && oldDay !== newDay) {
    addToDay(tx.edit(page), newDay, 1);
  }
};

/** Oldest day first. */
export const dayCountsIn = (page: Page): DayCounts => {
  const counts = new Map<LocalDate, number>();
  for (const month of [...page.keys()].sort()) {
    (page.get(month) as MonthCounts).forEach((count, day) => {
      if (count > 0) {
        counts.set(`${month}-${day < 9 ? '0' : ''}${day + 1}`, count);
      }
    });
  }
  return counts;
};
