import { mayBeSeveralDoses, type ItemChoices, type Timing } from '@protocol/core/adherence';
import { laterDate, shiftDate, type LocalDate } from '@protocol/core/calendar';
import {
  EVERY_DAY,
  LIMITS,
  MOST_CYCLE_DAYS,
  taskDetailsFields,
  type Schedule,
  type Slot,
  type Task,
} from '@protocol/core/records';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../locales';
import { formatMediumDate } from '../../locales/format';

export const REPEATS = ['daily', 'chosen', 'interval', 'cycle', 'weekly', 'as-needed'] as const;
export const ENDINGS = ['days', 'date', 'none'] as const;

const LONGEST_COURSE_DAYS = 999;

export interface DoseValues {
  taskId?: string;
  slot: Slot;
  dose: string;
  reminderTimes: string[];
  isOneDose: boolean;
}

/** The form keeps what was typed in a field that it now hides, so that trying another choice loses nothing. */
export interface FormValues {
  title: string;
  kind: Task['kind'];
  doses: DoseValues[];
  repeat: (typeof REPEATS)[number];
  repeatDays: number[];
  everyDays: string;
  onDays: string;
  offDays: string;
  anchor: LocalDate;
  times: number;
  /** Null once the task has begun. */
  firstDay: LocalDate | null;
  ending: (typeof ENDINGS)[number];
  lastDay: LocalDate;
  dayCount: string;
  instructions: string;
}

export type FormControl = Control<FormValues>;

const repeatOf = ({ schedule, repeatDays }: Timing): FormValues['repeat'] => {
  if (!schedule) return repeatDays.length === EVERY_DAY.length ? 'daily' : 'chosen';
  return schedule.type === 'cycle' && schedule.onDays === 1 ? 'interval' : schedule.type;
};

/** `doses` are the latest versions, and none for a new task. */
export const valuesOf = (doses: readonly Task[], firstDay: LocalDate | undefined, today: LocalDate): FormValues => {
  const [task] = doses;
  const cycle = task?.schedule?.type === 'cycle' ? task.schedule : undefined;
  const repeat = task ? repeatOf(task) : 'daily';
  return {
    title: task?.title ?? '',
    kind: task?.kind ?? 'routine',
    doses: task
      ? doses.map(({ taskId, slot, dose, reminderTimes, isOneDose }) => ({
          taskId,
          slot,
          dose: dose ?? '',
          reminderTimes,
          isOneDose: Boolean(isOneDose),
        }))
      : [{ slot: 'morning', dose: '', reminderTimes: [], isOneDose: false }],
    repeat,
    repeatDays: task && repeat === 'chosen' ? task.repeatDays : [],
    everyDays: String(cycle && repeat === 'interval' ? cycle.offDays + 1 : 2),
    onDays: String(cycle && repeat === 'cycle' ? cycle.onDays : 5),
    offDays: String(cycle && repeat === 'cycle' ? cycle.offDays : 2),
    anchor: cycle?.anchor ?? firstDay ?? today,
    times: task?.schedule?.type === 'weekly' ? task.schedule.times : 3,
    firstDay: firstDay ?? null,
    ending: task?.until ? 'date' : 'none',
    lastDay: task?.until ?? firstDay ?? today,
    dayCount: '',
    instructions: task?.instructions ?? '',
  };
};

/** The first day that the form's choices hold for. */
export const startOf = ({ firstDay }: Pick<FormValues, 'firstDay'>, today: LocalDate): LocalDate =>
  laterDate(today, firstDay ?? today);

const scheduleOf = ({ repeat, everyDays, onDays, offDays, anchor, times }: FormValues): Schedule | undefined => {
  const schedules: Partial<Record<FormValues['repeat'], Schedule>> = {
    interval: { type: 'cycle', onDays: 1, offDays: Number(everyDays) - 1, anchor },
    cycle: { type: 'cycle', onDays: Number(onDays), offDays: Number(offDays), anchor },
    weekly: { type: 'weekly', times },
    'as-needed': { type: 'as-needed' },
  };
  return schedules[repeat];
};

const untilOf = (values: FormValues, today: LocalDate): LocalDate | undefined => {
  if (values.ending === 'days') return shiftDate(startOf(values, today), Number(values.dayCount) - 1);
  return values.ending === 'date' ? values.lastDay : undefined;
};

/** The values must have no `timingProblems`. */
export const choicesOf = (values: FormValues, today: LocalDate): ItemChoices => ({
  title: values.title.trim(),
  kind: values.kind,
  instructions: values.instructions,
  repeatDays: values.repeat === 'chosen' ? values.repeatDays : [...EVERY_DAY],
  schedule: scheduleOf(values),
  until: untilOf(values, today),
  firstDay: values.firstDay ?? undefined,
  // What is taken as needed has no times of day, so it is one dose.
  doses: values.repeat === 'as-needed' ? values.doses.slice(0, 1) : values.doses,
});

type Problem = [path: (string | number)[], message: string | undefined | false];

const countProblem = (text: string, least: number, most: number): string | false =>
  !(/^\d+$/.test(text.trim()) && Number(text) >= least && Number(text) <= most) &&
  i18n.t('tasks.wholeNumber', { least, most });

const textProblem = (name: 'title' | 'dose' | 'instructions', text: string): string | undefined =>
  taskDetailsFields[name].safeParse(text).error?.issues[0]?.message;

/** `keptUntil` is the last day that the task already has, which may be past. */
export const timingProblems = (values: FormValues, today: LocalDate, keptUntil?: LocalDate | null): Problem[] => {
  const { repeat, ending, lastDay } = values;
  const start = startOf(values, today);
  const isKept = lastDay === keptUntil && !values.firstDay;
  const problems: Problem[] = [
    [['repeatDays'], repeat === 'chosen' && values.repeatDays.length === 0 && i18n.t('tasks.noDays')],
    [['everyDays'], repeat === 'interval' && countProblem(values.everyDays, 2, MOST_CYCLE_DAYS + 1)],
    [['onDays'], repeat === 'cycle' && countProblem(values.onDays, 1, MOST_CYCLE_DAYS)],
    [['offDays'], repeat === 'cycle' && countProblem(values.offDays, 1, MOST_CYCLE_DAYS)],
    [
      ['dayCount'],
      ending === 'days' &&
        (countProblem(values.dayCount, 1, LONGEST_COURSE_DAYS) ||
          ((untilOf(values, today) ?? '') > LIMITS.lastDate &&
            i18n.t('common.picker.tooLate', { date: formatMediumDate(LIMITS.lastDate) }))),
    ],
    [
      ['lastDay'],
      ending === 'date' &&
        lastDay < start &&
        !isKept &&
        i18n.t('tasks.endsTooEarly', { date: formatMediumDate(start) }),
    ],
  ];
  return problems.filter(([, message]) => message);
};

/** It checks only the fields in view, so that Save never fails for a reason that cannot be seen. */
export const formSchema = (today: LocalDate, keptUntil?: LocalDate | null): z.ZodType<FormValues, FormValues> =>
  z.custom<FormValues>().superRefine((values, context) => {
    const isAsNeeded = values.repeat === 'as-needed';
    const problems: Problem[] = [
      [['title'], textProblem('title', values.title)],
      ...values.doses.slice(0, isAsNeeded ? 1 : undefined).flatMap((dose, index): Problem[] => [
        [['doses', index, 'dose'], values.kind === 'supplement' && textProblem('dose', dose.dose)],
        [['doses', index, 'isOneDose'], !isAsNeeded && mayBeSeveralDoses(dose) && i18n.t('tasks.unanswered')],
      ]),
      ...timingProblems(values, today, keptUntil),
      [['instructions'], textProblem('instructions', values.instructions)],
    ];
    for (const [path, message] of problems) {
      if (message) context.addIssue({ code: 'custom', path, message });
    }
  });
