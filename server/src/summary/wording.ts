import { ABSENCE_WORDS, percentOf, scheduleInEnglish, type Share, type TaskStanding } from '@protocol/core/adherence';
import type { DateRange, LocalDate } from '@protocol/core/calendar';
import type { Finding, PlanChange, PlanField } from '@protocol/core/progress';
import { decimalsOf, roundIn } from '@protocol/core/readings';
import type { Absence, Task, Unit } from '@protocol/core/records';
import { isolated } from './pdf/typesetting';

const WEEKDAYS = ['Sundays', 'Mondays', 'Tuesdays', 'Wednesdays', 'Thursdays', 'Fridays', 'Saturdays'];
const dates = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
const shortDates = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' });

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const dateText = (date: LocalDate): string => dates.format(new Date(date.slice(0, 10)));

export const shortDateText = (date: LocalDate): string => shortDates.format(new Date(date));

export const rangeText = ({ from, to }: DateRange): string =>
  from === to ? dateText(from) : `${dateText(from)} to ${dateText(to)}`;

export const countText = (count: number, noun?: string): string =>
  `${count.toLocaleString('en-US')}${noun ? ` ${noun}${count === 1 ? '' : 's'}` : ''}`;

type Counts = Pick<Share, 'done' | 'due'>;

export const percentText = (percent: number | null): string => (percent === null ? '–' : `${percent}\u00A0%`);

export const shareText = ({ done, due }: Counts): string =>
  `${percentText(percentOf(done, due))} (${countText(done)} of ${countText(due)})`;

export const levelText = (level: number | null, unit: Unit): string => {
  if (level === null) return '–';
  if (!Number.isFinite(level)) return level > 0 ? 'HI' : 'LO';
  return roundIn(level, unit).toFixed(decimalsOf(unit));
};

export const taskText = ({ title, dose }: Pick<Task, 'title' | 'dose'>): string =>
  [title, dose].flatMap((text) => (text ? isolated(text) : [])).join(', ');

export const isAsNeeded = ({ schedule }: Task): boolean => schedule?.type === 'as-needed';

export const timingText = (task: Task): string =>
  `${scheduleInEnglish(task)}${task.until ? `, until ${dateText(task.until)}` : ''}`;

const STANDINGS = {
  active: 'Since',
  upcoming: 'Starts',
  paused: 'Paused since',
  stopped: 'Stopped on',
  finished: 'Finished on',
};

export const standingText = ({ standing, date }: TaskStanding): string => `${STANDINGS[standing]} ${dateText(date)}`;

export const absenceText = ({ reason }: Absence): string => capitalised(ABSENCE_WORDS[reason]);

export const absenceDatesText = ({ from, to }: Absence): string =>
  to ? rangeText({ from, to }) : `since ${dateText(from)}`;

const FIELD_NAMES: Record<PlanField, string> = {
  title: 'Title',
  kind: 'Kind',
  dose: 'Dose',
  slot: 'Time',
  schedule: 'Schedule',
  until: 'Last day',
  instructions: 'Instructions',
};

const fieldText = (task: Task, field: PlanField): string => {
  if (field === 'schedule') return scheduleInEnglish(task);
  if (field === 'until') return task.until ? dateText(task.until) : 'none';
  return isolated(task[field] || 'none');
};

/** A line for what happened, and one for each field that differs. */
export const changeLines = ({ type, task, before, fields }: PlanChange): string[] => {
  if (!before) return [type === 'finished' ? 'Finished: its last day' : `Started: ${timingText(task)}`];
  const edits = fields.map((field) => `${FIELD_NAMES[field]}: ${fieldText(before, field)} → ${fieldText(task, field)}`);
  return type === 'changed' ? edits : [capitalised(type), ...edits];
};

const subjectOf = (finding: Finding): string => {
  if (finding.about === 'routine') return `The ${finding.slot} routine`;
  return finding.about === 'weekday' ? (WEEKDAYS[finding.weekday] as string) : isolated(finding.task.title);
};

export const findingText = (finding: Finding): string =>
  `${subjectOf(finding)}: ${shareText(finding.share)} done, against ${percentText(finding.others.percent)} for the rest.`;
