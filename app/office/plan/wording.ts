import { scheduleInEnglish } from '@protocol/core/adherence';
import { typedOf, type TypedTask } from '@protocol/core/office';
import type { Slot, Task } from '@protocol/core/records';
import { formatDate } from '../dates';

export const SLOT_NAMES: Record<Slot, string> = { morning: 'Morning', midday: 'Midday', evening: 'Evening' };

export const doseText = ({ slot, dose, reminderTimes }: Task): string =>
  [SLOT_NAMES[slot], dose, reminderTimes.length > 0 && `reminder ${reminderTimes.join(', ')}`]
    .filter(Boolean)
    .join(' · ');

export const daysText = (task: Task): string =>
  [
    scheduleInEnglish(task),
    task.schedule?.type === 'cycle' && `counted from ${formatDate(task.schedule.anchor)}`,
    task.until && `until ${formatDate(task.until)}`,
  ]
    .filter(Boolean)
    .join(', ');

/** What a coming step changes. */
export const differenceText = (before: Task, step: Task): string => {
  if (!step.active || !before.active) {
    return step.active ? `starts again, ${doseText(step)}` : 'stops';
  }
  const [was, is] = [typedOf(before), typedOf(step)];
  const differing = (Object.keys(is) as (keyof TypedTask)[]).filter((field) => was[field] !== is[field]);
  const speaksForItself = (field: string): boolean => ['dose', 'slot', 'days', 'kind'].includes(field);
  return differing
    .map((field) => (is[field] ? (speaksForItself(field) ? is[field] : `${field} ${is[field]}`) : `no ${field}`))
    .join(', ');
};
