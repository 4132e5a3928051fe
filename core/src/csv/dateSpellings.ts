import type { LocalDate } from '../calendar';
import { plainName } from './table';
import { readTimeSpelling, tidySpelling, twoDigits, type SpelledTime } from './timeSpellings';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date under each order. The two are equal if the order does not matter, and one is missing if it cannot be. */
export type SpelledDate = Partial<Record<DateOrder, LocalDate>> & Partial<SpelledTime>;

// How the names begin in English, German, French, Spanish, Italian, Portuguese and Dutch.
const MONTHS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|mrt|maa)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

const LONGEST_SPELLING = 80;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const PART = '(\\d{1,4}|[a-zà-ÿ]{3,10})(?:st|nd|rd|th)?';
const GAP = '(?:\\.? de |[-/., ]{1,3})';
const DATE = new RegExp(
  `^(?:${PART}${GAP}${PART}${GAP}(\\d{1,4})|(\\d{4})(\\d\\d)(\\d\\d))\\.?(?:(?:t|,? at |,? - |,? )(.+))?$`,
);

const monthNamed = (word: string): number => MONTHS.findIndex((start) => start.test(plainName(word))) + 1;

const realDate = (yearText: string, month: number, day: number): LocalDate | undefined => {
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const isReal = month >= 1 && month <= 12 && new Date(Date.UTC(Number(year), month - 1, day)).getUTCDate() === day;
  return year.length === 4 && day <= 31 && isReal ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : undefined;
};

const datesOf = (first: string, second: string, third: string): SpelledDate => {
  const [a, b] = [Number(first), Number(second)];
  const either = (date: LocalDate | undefined): SpelledDate => ({ dmy: date, mdy: date });
  if (Number.isNaN(a)) {
    return either(realDate(third, monthNamed(first), b));
  }
  if (first.length === 4) {
    return either(realDate(first, Number.isNaN(b) ? monthNamed(second) : b, Number(third)));
  }
  return Number.isNaN(b)
    ? either(realDate(third, monthNamed(second), a))
    : { dmy: realDate(third, b, a), mdy: realDate(third, a, b) };
};

/** Reads `2026-11-03`, `3.11.26`, `11/03/2026`, `Nov 3, 2026` or `3-Nov-26`, each with or without a time after it. */
export const readDateSpelling = (text: string): SpelledDate | undefined => {
  const match = text.length <= LONGEST_SPELLING && DATE.exec(tidySpelling(text).replace(WEEKDAY, ''));
  if (!match) {
    return undefined;
  }
  const [first = '', second = '', third = ''] = match[1] ? match.slice(1) : match.slice(4);
  const dates = datesOf(first, second, third);
  const time = match[7] ? readTimeSpelling(match[7]) : {};
  return time && (dates.dmy ?? dates.mdy) ? { ...dates, ...time } : undefined;
};

export const isAmbiguousDate = ({ dmy, mdy }: SpelledDate): boolean => Boolean(dmy && mdy && dmy !== mdy);

/**
 * The order that a file's own dates prove, as 23/11/2026 does. Undefined if none does, or if they disagree:
 * then ask, should any of them be ambiguous.
 */
export const provenDateOrder = (dates: readonly (SpelledDate | undefined)[]): DateOrder | undefined => {
  const possible = DATE_ORDERS.filter((order) => dates.every((date) => !date || date[order]));
  return possible.length === 1 ? possible[0] : undefined;
};

/** Undefined if the date is impossible in that order, or ambiguous with no order given. */
export const dateInOrder = (date: SpelledDate, order: DateOrder | undefined): LocalDate | undefined => {
  if (order) {
    return date[order];
  }
  return isAmbiguousDate(date) ? undefined : (date.dmy ?? date.mdy);
};
