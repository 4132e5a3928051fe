import { readTimeSpelling } from '@protocol/core/csv';
import { EVERY_DAY, taskDetailsFields, type TaskDetails } from '@protocol/core/records';
import { z } from 'zod';
import { parseOrRefuse } from '../http/httpError';

/** A task as staff type it, in a spreadsheet's cells or a command's options. */
export type TypedTask = Partial<Record<'title' | 'kind' | 'dose' | 'slot' | 'days' | 'reminders', string>>;

const WEEKDAYS = ['sundays', 'mondays', 'tuesdays', 'wednesdays', 'thursdays', 'fridays', 'saturdays'];
const DAY_GROUPS: [RegExp, readonly number[]][] = [
  [/^(daily|every ?day|all|all days)?$/, EVERY_DAY],
  [/^weekdays?$/, [1, 2, 3, 4, 5]],
  [/^weekends?$/, [0, 6]],
  [/^mwf$/, [1, 3, 5]],
];
const SLOT_WORDS: Record<string, string> = {
  am: 'morning',
  noon: 'midday',
  lunch: 'midday',
  afternoon: 'midday',
  'mid-day': 'midday',
  pm: 'evening',
  night: 'evening',
  bedtime: 'evening',
};

const weekdayNamed = (word: string): number => {
  const matches = WEEKDAYS.filter((name) => name.startsWith(word === 'weds' ? 'wed' : word));
  if (matches.length !== 1) {
    throw new Error(`days: "${word}" is not one weekday. Write daily, Mon-Fri or Mon, Wed, Fri`);
  }
  return WEEKDAYS.indexOf(matches[0] as string);
};

const parseDays = (typed: string): number[] => {
  const text = typed.toLowerCase().replaceAll('.', ' ').trim();
  const group = DAY_GROUPS.find(([words]) => words.test(text));
  if (group) {
    return [...group[1]];
  }
  const parts = text.replace(/\s*(?:[-–—]|\bto\b|\bthrough\b)\s*/g, '-').split(/[\s,;/&+|]+|\band\b/);
  const days = parts.filter(Boolean).flatMap((part) => {
    const [first = 0, last = first, ...more] = part.split('-').map(weekdayNamed);
    // "Mon-Wed-Fri" is a list, not a range.
    return more.length > 0
      ? [first, last, ...more]
      : EVERY_DAY.filter((day) => (day - first + 7) % 7 <= (last - first + 7) % 7);
  });
  return [...new Set(days)].sort();
};

const parseTime = (text: string): string => {
  const spelled = readTimeSpelling(text);
  if (!spelled) {
    throw new Error(`reminders: "${text}" is not a time. Write 08:00 or 8:00 AM`);
  }
  return spelled.time.slice(0, 5);
};

const parseTimes = (typed: string): string[] => {
  const text = typed.toLowerCase().replace(/(\d)\s*([ap])\.?m\.?/g, '$1$2m');
  const parts = text.split(/[\s,;/&|]+|\band\b/).filter((part) => !['', '-', 'none'].includes(part));
  return [...new Set(parts.map(parseTime))].sort();
};

export const parseSlot = (typed: string): string => {
  const word = typed.trim().toLowerCase();
  return SLOT_WORDS[word] ?? word;
};

/** What was not typed is taken from `base`, or else is the default: daily, in the morning, with no reminder. */
export const parseTypedTask = (typed: TypedTask, base?: TaskDetails): TaskDetails => {
  const dose = (typed.dose ?? base?.dose)?.trim() || undefined;
  const details = parseOrRefuse(z.object(taskDetailsFields), {
    title: (typed.title ?? base?.title ?? '').replace(/\s+/g, ' '),
    kind: typed.kind?.trim().toLowerCase() || (dose ? 'supplement' : (base?.kind ?? 'routine')),
    dose,
    slot: parseSlot(typed.slot ?? '') || base?.slot,
    repeatDays: typed.days === undefined && base ? base.repeatDays : parseDays(typed.days ?? ''),
    reminderTimes: typed.reminders === undefined && base ? base.reminderTimes : parseTimes(typed.reminders ?? ''),
  });
  if (details.dose && details.kind !== 'supplement') {
    throw new Error('dose: Only a supplement has a dose');
  }
  return details;
};
