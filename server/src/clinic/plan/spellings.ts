import type { LocalDate } from '@protocol/core/calendar';
import { dateInOrder, isAmbiguousDate, readDateSpelling, readTimeSpelling, type DateOrder } from '@protocol/core/csv';
import { EVERY_DAY, SLOTS, type Slot } from '@protocol/core/records';
import { refusal } from '../staffFile';

/** When a task is due, but for the day on which a cycle begins. */
export interface TypedDays {
  repeatDays: number[];
  schedule?:
    { type: 'cycle'; onDays: number; offDays: number } | { type: 'weekly'; times: number } | { type: 'as-needed' };
}

const WEEKDAYS = ['sundays', 'mondays', 'tuesdays', 'wednesdays', 'thursdays', 'fridays', 'saturdays'];
const NUMBER_WORDS = [/\b(one|once)\b/g, /\b(two|twice|second|other)\b/g, /\b(three|thrice|third)\b/g].concat([
  /\b(four|fourth)\b/g,
  /\b(five|fifth)\b/g,
  /\bsix\b/g,
  /\bseven\b/g,
]);

const inDigits = (text: string): string =>
  NUMBER_WORDS.reduce((done, word, index) => done.replace(word, String(index + 1)), text);

const daysIn = (count = '1', unit = ''): number => Number(count) * (unit.startsWith('w') ? 7 : 1);

const cycle = (onDays: number, offDays: number): TypedDays => ({
  repeatDays: [...EVERY_DAY],
  schedule: offDays === 0 && onDays > 0 ? undefined : { type: 'cycle', onDays, offDays },
});

const weekly = (times: number): TypedDays => ({ repeatDays: [...EVERY_DAY], schedule: { type: 'weekly', times } });

const DAY_SPELLINGS: [RegExp, (...parts: (string | undefined)[]) => TypedDays][] = [
  [/^((1 ?x? )?(daily|a day)|1x\/day|(every|each) ?day|all|all days|qd)?$/, () => cycle(1, 0)],
  [/^weekdays?$/, () => ({ repeatDays: [1, 2, 3, 4, 5] })],
  [/^weekends?$/, () => ({ repeatDays: [0, 6] })],
  [/^mwf$/, () => ({ repeatDays: [1, 3, 5] })],
  [
    /^((as|when|if|only as|only if|only when)[ -](needed|required|necessary)|p ?r ?n)$/,
    () => ({ repeatDays: [...EVERY_DAY], schedule: { type: 'as-needed' } }),
  ],
  [/^((on )?alternat(e|ing) days?|alt days?|q ?o ?d|eod)$/, () => cycle(1, 1)],
  [
    /^(?:1 )?(?:every|q) ?(\d+)(?:st|nd|rd|th)? ?(d|days?|w|wks?|weeks?)$/,
    (count, unit) => cycle(1, daysIn(count, unit) - 1),
  ],
  [
    /^(\d+) ?(d|days?|wks?|weeks?)? ?on(?:[ ,;/&+-]|and|then)*(\d+) ?(d|days?|wks?|weeks?)? ?off$/,
    (on, onUnit, off, offUnit) => cycle(daysIn(on, onUnit ?? offUnit), daysIn(off, offUnit ?? onUnit)),
  ],
  [/^(weekly|every week)$/, () => weekly(1)],
  [/^(\d+) ?(?:x|×|times?|days?)? ?(?:\/|a|per|each|every)? ?(?:week|weekly|wk)$/, (times) => weekly(Number(times))],
];

export const parseDays = (typed: string): TypedDays => {
  const text = inDigits(typed.toLowerCase().replaceAll('.', ' ').replace(/\s+/g, ' ').trim());
  for (const [spelling, daysOf] of DAY_SPELLINGS) {
    const match = spelling.exec(text);
    if (match) {
      return daysOf(...match.slice(1));
    }
  }
  const unknown = (): never => {
    throw refusal(
      /^\d.*(day|daily)$|^[bt]id$/.test(text)
        ? `days: For "${typed}", write daily, and name a slot for each dose, such as "Morning, Evening"`
        : `days: "${typed}" is not understood. Write daily, Mon-Fri, "Mon, Thu", every other day, every 3 days, "5 days on, 2 off", 3x/week or as needed`,
    );
  };
  const weekdayNamed = (word: string): number => {
    const [name, another] = WEEKDAYS.filter((each) => each.startsWith(word === 'weds' ? 'wed' : word));
    return name && !another ? WEEKDAYS.indexOf(name) : unknown();
  };
  const parts = text
    .replace(/^(every|on) /, '')
    .replace(/ ?(?:[-–—]|\bto\b|\bthrough\b) ?/g, '-')
    .split(/[ ,;/&+|]+|\band\b/);
  const days = parts.filter(Boolean).flatMap((part) => {
    const [first = 0, last = first, ...more] = part.split('-').map(weekdayNamed);
    // "Mon-Wed-Fri" is a list, not a range.
    return more.length > 0
      ? [first, last, ...more]
      : EVERY_DAY.filter((day) => (day - first + 7) % 7 <= (last - first + 7) % 7);
  });
  return { repeatDays: days.length > 0 ? [...new Set(days)].sort() : unknown() };
};

const SLOT_WORDS: Record<Slot, RegExp> = {
  morning: /^((in the )?mornings?|am|(at )?breakfast|(on|upon) waking)$/,
  midday: /^((at )?(mid[ -]?day|noon|lunch ?(time)?)|(in the )?afternoons?)$/,
  evening: /^((in the )?evenings?|pm|(at )?(nights?|bed ?time|dinner|supper)|before bed)$/,
};

export const slotNamed = (word: string): Slot | undefined =>
  SLOTS.find((slot) => SLOT_WORDS[slot].test(word.trim().toLowerCase().replaceAll('.', '')));

/** In the order of the day. Nothing means the morning. */
export const parseSlots = (typed: string): Slot[] => {
  const words = typed.split(/[,;/&+|\n]|\band\b/i).filter((word) => word.trim());
  const slots = words.map((word) => {
    const slot = slotNamed(word);
    if (!slot) {
      throw refusal(`slot: "${word.trim()}" is not a slot. Write morning, midday or evening, or a list of them`);
    }
    return slot;
  });
  return slots.length > 0 ? slots.sort((a, b) => SLOTS.indexOf(a) - SLOTS.indexOf(b)) : ['morning'];
};

export const parseTimes = (typed: string): string[] => {
  const text = typed.toLowerCase().replace(/(\d)\s*([ap])\.?m\.?/g, '$1$2m');
  const parts = text.split(/[\s,;/&|]+|\band\b/).filter((part) => !['', '-', 'none'].includes(part));
  const times = parts.map((part) => {
    const spelled = readTimeSpelling(part);
    if (!spelled) {
      throw refusal(`reminders: "${part}" is not a time. Write 08:00 or 8:00 AM`);
    }
    return spelled.time.slice(0, 5);
  });
  return [...new Set(times)].sort();
};

export const parseDate = (field: string, text: string, order?: DateOrder): LocalDate => {
  const spelled = readDateSpelling(text);
  const date = spelled && dateInOrder(spelled, order);
  if (!date) {
    const problem = spelled && isAmbiguousDate(spelled) ? 'could be day or month first' : 'is not a date';
    throw refusal(`${field}: "${text}" ${problem}. Write it as YYYY-MM-DD`);
  }
  return date;
};

/** A last day, a number of days, or null for no end. */
export const parseUntil = (typed: string, order?: DateOrder): LocalDate | number | null => {
  const text = inDigits(typed.trim().toLowerCase());
  const [, count, unit] = /^(?:for |x ?)?([1-9]\d{0,3}) ?(d|days?|wks?|weeks?)$/.exec(text) ?? [];
  if (/^(-|none|ongoing|no end)?$/.test(text)) {
    return null;
  }
  if (!count && !readDateSpelling(typed)) {
    throw refusal(`until: "${typed}" is not a last day. Write a date as YYYY-MM-DD, or a length such as "10 days"`);
  }
  return count ? daysIn(count, unit) : parseDate('until', typed, order);
};
