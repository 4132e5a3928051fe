import type { PlannedDose } from '@protocol/core/progress';
import { SLOTS, type Task } from '@protocol/core/records';
import type { TFunction } from 'i18next';
import { formatMediumDate, formatTime } from '../../locales/format';
import { describeStanding, describeTiming } from '../../plan/wording';
import { changeInWords, routineInWords } from '../../progress/planWords';

/** One dose, in the words that both the screen and the file use. */
export interface PlanEntry {
  taskId: string;
  title: string;
  dose: string;
  when: string;
  instructions: string;
  /** Its start, and what is set to change. */
  notes: string[];
}

export interface PlanSection {
  title: string;
  entries: PlanEntry[];
}

const entryOf = (t: TFunction, planned: PlannedDose, namesRoutine: boolean): PlanEntry => {
  const { task, startedOn, doseSince, steps, nextDue, place, places } = planned;
  const times = task.reminderTimes.map(formatTime).join(', ');
  return {
    taskId: task.taskId,
    title: task.title,
    dose: task.dose ?? '',
    when: [
      namesRoutine && routineInWords(t, task),
      describeTiming(task),
      // Several times must not read as several doses.
      task.reminderTimes.length > 1 ? t('currentPlan.reminders', { times }) : times,
      places > 1 && t('currentPlan.place', { place, places }),
      nextDue && planned.standing === 'active' && t('currentPlan.next', { date: formatMediumDate(nextDue) }),
    ]
      .filter(Boolean)
      .join(' · '),
    instructions: task.instructions ?? '',
    notes: [
      describeStanding(planned) ?? t(`currentPlan.since.${task.source}`, { date: formatMediumDate(startedOn) }),
      ...(doseSince ? [t('currentPlan.doseSince', { date: formatMediumDate(doseSince) })] : []),
      ...steps.map((step) =>
        t('currentPlan.step', {
          date: formatMediumDate(step.date),
          change: [step.type !== 'changed' && t(`history.changesToCome.${step.type}`), ...changeInWords(t, step)]
            .filter(Boolean)
            .join('; '),
        }),
      ),
    ],
  };
};

const isAsNeeded = ({ schedule }: Task): boolean => schedule?.type === 'as-needed';

/** What is taken comes first, by the compartments of a pill box. */
export const planSections = (t: TFunction, doses: readonly PlannedDose[]): PlanSection[] => {
  const active = doses.filter(({ standing }) => standing === 'active');
  const regular = active.filter(({ task }) => !isAsNeeded(task));
  const section = (title: string, members: PlannedDose[], namesRoutine = true): PlanSection => ({
    title,
    entries: members.map((dose) => entryOf(t, dose, namesRoutine)),
  });
  return [
    ...SLOTS.map((slot) =>
      section(
        t(`tasks.slots.${slot}`),
        regular.filter(({ task }) => task.kind === 'supplement' && task.slot === slot),
        false,
      ),
    ),
    section(
      t('tasks.schedules.asNeeded'),
      active.filter(({ task }) => isAsNeeded(task)),
    ),
    section(
      t('currentPlan.upcoming'),
      doses.filter(({ standing }) => standing === 'upcoming'),
    ),
    section(
      t('currentPlan.paused'),
      doses.filter(({ standing }) => standing === 'paused'),
    ),
    section(
      t('currentPlan.routines'),
      regular.filter(({ task }) => task.kind === 'routine'),
    ),
  ].filter(({ entries }) => entries.length > 0);
};
