import { percentOf, type Share } from '../adherence';
import type { Slot, Task } from '../records';
import type { Slip, Slips } from './slips';

export type Finding = { share: Share; others: Share } & (
  { about: 'routine'; slot: Slot } | { about: 'weekday'; weekday: number } | { about: 'item'; task: Task }
);

const MOST_FINDINGS = 3;
const LEAST_GAP = 0.1;
const LEAST_MISSES = 2;

/**
 * Even without its worst day, it is 10 points under the rest, and further under than chance would often put one
 * of so many candidates. That is a two-proportion z-test, whose threshold rises with their number.
 */
const standsOut = ({ worstDay, ...slip }: Slip<unknown>, others: Share, candidates: number): boolean => {
  const [due, done] = [slip.due - worstDay.due, slip.done - worstDay.done];
  if (due - done < LEAST_MISSES || others.due === 0) return false;
  const gap = others.done / others.due - done / due;
  const pooled = (done + others.done) / (due + others.due);
  const variance = pooled * (1 - pooled) * (1 / due + 1 / others.due);
  return gap >= LEAST_GAP && gap ** 2 >= 2 * Math.log(10 * candidates) * variance;
};

/** At most three: the routine and the weekday that stand out, then items that are still in the plan. */
export const findingsOf = ({ total, bySlot, byWeekday, byItem }: Slips): Finding[] => {
  const among = <Subject>(slips: readonly Slip<Subject>[]): { subject: Subject; share: Share; others: Share }[] =>
    slips.flatMap((slip) => {
      const [due, done] = [total.due - slip.due, total.done - slip.done];
      const others = { due, done, percent: percentOf(done, due) };
      return standsOut(slip, others, slips.length) ? [{ subject: slip.subject, share: slip, others }] : [];
    });
  return [
    ...among(bySlot)
      .slice(0, 1)
      .map(({ subject, ...shares }): Finding => ({ about: 'routine', slot: subject, ...shares })),
    ...among(byWeekday)
      .slice(0, 1)
      .map(({ subject, ...shares }): Finding => ({ about: 'weekday', weekday: subject, ...shares })),
    ...among(byItem.filter(({ subject }) => subject.standing === 'active')).map(({ subject, ...shares }): Finding => ({
      about: 'item',
      task: subject.task,
      ...shares,
    })),
  ].slice(0, MOST_FINDINGS);
};
