import { awayDaysIn, firstPlannedDate, forEachDue, gradeOf, percentOf, type Marks, type Plan } from '../adherence';
import { toDayNumber, type LocalDate } from '../calendar';
import type { Absence } from '../records';

export interface Streaks {
  current: number;
  best: number;
}

/** Runs of good days. Blank days, days away and an unfinished today neither count nor break one. `marks` covers all history. */
export const streaksOf = (plan: Plan, marks: Marks, today: LocalDate, absences: readonly Absence[] = []): Streaks => {
  const from = firstPlannedDate(plan) ?? today;
  const first = toDayNumber(from);
  const length = Math.max(0, toDayNumber(today) - first + 1);
  const [due, done] = [new Uint16Array(length), new Uint16Array(length)];
  forEachDue(plan, marks, { from, to: today }, (_task, day, outcome) => {
    const index = day - first;
    due[index] = (due[index] ?? 0) + 1;
    if (outcome === 'done') done[index] = (done[index] ?? 0) + 1;
  });

  const away = awayDaysIn(absences, { from, to: today });
  let [current, best] = [0, 0];
  for (let index = 0; index < length; index++) {
    const percent = percentOf(done[index] ?? 0, due[index] ?? 0);
    if (percent === null || away.has(first + index)) continue;
    if (gradeOf(percent) === 'good') best = Math.max(best, ++current);
    else if (index < length - 1) current = 0;
  }
  return { current, best };
};
