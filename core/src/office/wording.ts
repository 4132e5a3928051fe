import { scheduleInEnglish } from '../adherence';
import type { Assessment, AssessmentTest, Task, ValueRange } from '../records';
import type { Change } from './replies';

export const TEST_NAMES: Record<AssessmentTest, string> = {
  moca: 'MoCA',
  aq21: 'AQ21',
  cns_vital_signs: 'CNS Vital Signs',
};

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export const rangeText = ({ min, max }: ValueRange): string => `${min}–${max}`;

export const subscoresText = (subscores: Assessment['subscores']): string =>
  Object.entries(subscores ?? {})
    .map(([name, value]) => `${name} ${value}`)
    .join(', ');

/** One line, safe for a terminal and for the log's table. */
export const changeLine = ({ subject, before, after }: Change): string =>
  `${subject}: ${before ?? 'none'} → ${after ?? 'none'}`.replace(/\p{Cc}/gu, ' ');

/** All that a version says of a dose, but its title. */
export const stepText = (task: Task): string => {
  const { active, dose, kind, slot, reminderTimes, isOneDose, until, instructions } = task;
  const reminders =
    reminderTimes.length > 0 && `reminder ${reminderTimes.join(' and ')}${isOneDose ? ' (one dose)' : ''}`;
  const parts = [dose || kind, slot, scheduleInEnglish(task), reminders, until && `until ${until}`];
  return active ? [...parts, instructions && `"${instructions}"`].filter(Boolean).join(', ') : 'stopped';
};
