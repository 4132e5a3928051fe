import type { LocalDate } from '../calendar';
import type { DayAdherence } from './adherence';
import { gradeOf, percentOf, type Grade } from './percent';

/** The counts of a day, a week or a task. */
export interface Share {
  due: number;
  done: number;
  percent: number | null;
  /** How many of those due are today's, and still open. */
  toDo?: number;
}

export type Verdict = Grade | 'underWay';

/** Adds today's open tasks to the share, if today is among the days that it counts. */
export const withToDo = <Counts extends Share>(
  share: Counts,
  days: readonly DayAdherence[],
  today: LocalDate,
): Counts => {
  const day = days.find(({ date }) => date === today);
  return day ? { ...share, toDo: day.due - day.done - day.skipped } : share;
};

/** The percentage once today's open tasks are ticked. */
export const reachablePercent = ({ done, due, toDo = 0 }: Share): number | null => percentOf(done + toDo, due);

/** A grade is held back while today's open tasks could raise it, so that no morning starts out as low. */
export const verdictOf = (share: Share): Verdict | undefined => {
  const reachable = reachablePercent(share);
  if (share.percent === null || reachable === null) {
    return undefined;
  }
  const grade = gradeOf(share.percent);
  return gradeOf(reachable) === grade ? grade : 'underWay';
};
