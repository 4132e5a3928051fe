import { slotAt, splitReminders, type Plan } from '@protocol/core/adherence';
import type { Slot } from '@protocol/core/records';
import type { DoseValues } from './formValues';

export type UsualTimes = Record<Slot, string>;

const DEFAULT_TIMES: UsualTimes = { morning: '08:00', midday: '12:30', evening: '19:00' };
const NEXT_DOSE_SLOTS: Slot[] = ['evening', 'morning', 'midday'];

/** The time at which most of each routine's tasks are reminded, so that a new one joins their notification. */
export const usualTimesIn = (plan: Plan): UsualTimes => {
  const usual = { ...DEFAULT_TIMES };
  const counts = new Map<string, number>();
  for (const versions of plan.values()) {
    const task = versions.at(-1);
    const time = task?.active && task.reminderTimes[0];
    if (task && time && slotAt(time) === task.slot) {
      counts.set(time, (counts.get(time) ?? 0) + 1);
      if ((counts.get(time) ?? 0) > (counts.get(usual[task.slot]) ?? 0)) usual[task.slot] = time;
    }
  }
  return usual;
};

/** A lone reminder at the routine's usual time moves with it. One that the patient set stays. */
export const movedReminders = (
  { slot, reminderTimes }: Pick<DoseValues, 'slot' | 'reminderTimes'>,
  to: Slot,
  usual: UsualTimes,
): string[] => (reminderTimes.length === 1 && reminderTimes[0] === usual[slot] ? [usual[to]] : reminderTimes);

/** Like the last dose, in a routine that has none yet. */
export const nextDose = (doses: readonly DoseValues[], usual: UsualTimes): DoseValues => {
  const last = doses.at(-1) as DoseValues;
  const slot = NEXT_DOSE_SLOTS.find((each) => doses.every((dose) => dose.slot !== each)) ?? last.slot;
  return { slot, dose: last.dose, reminderTimes: last.reminderTimes.length > 0 ? [usual[slot]] : [], isOneDose: false };
};

/** A dose for each group of its reminders. The first is still the same task. */
export const splitDose = (dose: DoseValues): DoseValues[] =>
  dose.reminderTimes.length === 0
    ? [dose]
    : splitReminders(dose.reminderTimes).map((part, index) => ({
        ...dose,
        ...part,
        taskId: index === 0 ? dose.taskId : undefined,
        isOneDose: false,
      }));
