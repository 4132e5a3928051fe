import type { LocalDate } from '@protocol/core/calendar';
import type { PlanChange, PlanField } from '@protocol/core/progress';
import { decimalsOf, levelIn, roundIn, shownUnit } from '@protocol/core/readings';
import type { Task, Unit } from '@protocol/core/records';
import type { Flag } from './gatherSummary';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const dates = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

export const dateText = (date: LocalDate): string => dates.format(new Date(date.slice(0, 10)));

export const countText = (count: number): string => count.toLocaleString('en-US');

export const shareText = (percent: number | null, part: number, whole: number): string =>
  percent === null ? '–' : `${percent} % (${countText(part)} of ${countText(whole)})`;

export const levelText = (level: number | null, unit: Unit): string => {
  if (level === null) {
    return '–';
  }
  if (!Number.isFinite(level)) {
    return level > 0 ? 'HI' : 'LO';
  }
  return roundIn(level, unit).toFixed(decimalsOf(unit));
};

export const taskText = ({ title, dose }: Task): string => (dose ? `${title}, ${dose}` : title);

const fieldText = (task: Task, field: PlanField): string => {
  if (field !== 'repeatDays') {
    return task[field] || 'no dose';
  }
  const days = WEEKDAYS.filter((_, day) => task.repeatDays.includes(day));
  return days.length === WEEKDAYS.length ? 'daily' : days.join(' ');
};

const CHANGES = { started: 'Started', changed: 'Changed', paused: 'Paused', resumed: 'Resumed', stopped: 'Stopped' };

export const changeRow = ({ date, type, task, before, fields }: PlanChange): string[] => {
  const edits = before ? fields.map((field) => `${fieldText(before, field)} → ${fieldText(task, field)}`) : [];
  const what = type === 'changed' ? edits : [CHANGES[type], ...edits];
  return [
    dateText(date),
    type === 'changed' ? task.title : taskText(task),
    what.join('; '),
    task.source === 'assigned' ? 'Clinic' : 'Patient',
  ];
};

export const flagRow = ({ reading, level, cause }: Flag, glucoseUnit: Unit): string[] => {
  const unit = shownUnit(reading.type, glucoseUnit);
  const value = `${levelText(levelIn(reading, glucoseUnit), unit)}${reading.value === null ? '' : ` ${unit}`}`;
  return [
    `${dateText(reading.measuredAt)}, ${reading.measuredAt.slice(11, 16)}`,
    `${reading.type === 'ketone' ? 'Ketones' : 'Glucose'} ${value}`,
    `${level === 'urgent' ? 'Urgent' : 'Retest'}: ${cause.replace(/-/g, ' ')}`,
    reading.note ?? '',
  ];
};
