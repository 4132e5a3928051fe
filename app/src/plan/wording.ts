import { namerOf, type TaskStanding, type Timing, type WeekCount } from '@protocol/core/adherence';
import type { Absence, Task } from '@protocol/core/records';
import { i18n } from '../locales';
import { formatMediumDate } from '../locales/format';
import { describeRepeat } from './describeRepeat';

/** "Daily", "Every other day", "5 days on, 2 off", "3 times a week" or "As needed". */
export const describeSchedule = ({ repeatDays, schedule }: Timing): string => {
  if (!schedule) return describeRepeat(repeatDays);
  if (schedule.type === 'as-needed') return i18n.t('tasks.schedules.asNeeded');
  if (schedule.type === 'weekly') return i18n.t('tasks.schedules.weekly', { count: schedule.times });
  const { onDays, offDays } = schedule;
  if (onDays > 1) return i18n.t('tasks.schedules.cycle', { count: onDays, off: offDays });
  return offDays === 1
    ? i18n.t('tasks.schedules.otherDay')
    : i18n.t('tasks.schedules.everyDays', { days: offDays + 1 });
};

/** The schedule with its last day, if it has one. */
export const describeTiming = (timing: Timing): string =>
  timing.until
    ? i18n.t('tasks.until', { schedule: describeSchedule(timing), date: formatMediumDate(timing.until) })
    : describeSchedule(timing);

/** Names each task of a list, with its routine where two share a title: "Magnesium (evening)". */
export const taskNamer = (tasks: readonly Task[]): ReturnType<typeof namerOf> =>
  namerOf(tasks, (slot) => i18n.t(`tasks.inRoutine.${slot}`));

/** "Paused since Jan 6, 2027" and the like. Undefined for an active task. */
export const describeStanding = ({ standing, date }: TaskStanding): string | undefined =>
  standing === 'active' ? undefined : i18n.t(`tasks.stands.${standing}`, { date: formatMediumDate(date) });

/** "1 of 3 this week" */
export const describeWeekCount = ({ done, times, isExtra }: WeekCount): string =>
  i18n.t(isExtra ? 'tasks.weekExtra' : 'tasks.weekCount', { done, times });

/** "In hospital" */
export const describeAbsence = ({ reason }: Pick<Absence, 'reason'>): string => i18n.t(`tasks.awayReasons.${reason}`);

/** "Jan 4, 2027 to Jan 8, 2027" */
export const describeAwayDates = ({ from, to }: Pick<Absence, 'from' | 'to'>): string => {
  if (to === from) return formatMediumDate(from);
  return to
    ? i18n.t('tasks.away.range', { from: formatMediumDate(from), to: formatMediumDate(to) })
    : i18n.t('tasks.away.open', { from: formatMediumDate(from) });
};
