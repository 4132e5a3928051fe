import type { LocalDate } from '../calendar';
import { readDateSpelling, readTimeSpelling, type SpelledDate } from '../csv';

/** A date with no year stands in this one, a leap year, until its own is known. */
export const STAND_IN_YEAR = '2000';

export type CellDate = SpelledDate & {
  hasYear: boolean;
  /** What 26/11/23 would be with its year first. */
  ymd?: LocalDate;
};

const DATE_AND_TIME = /^(.{3,40}?)(?:,? at |,? - |[ T,]+)(\d\d?:\d\d.{0,30})$/i;

const SHORT_DATE = /^\d\d[-/. ]+(\d\d?|[a-z]+)[-/. ]+\d\d?\.?$/i;

export const splitCell = (cell: string): [date: string, time: string] => {
  const [, date = cell, time = ''] = DATE_AND_TIME.exec(cell) ?? [];
  return [date, time];
};

export const readDatePart = (text: string): CellDate | undefined => {
  const whole = readDateSpelling(text);
  const yearless = whole ? undefined : readDateSpelling(`${text.replace(/[./]$/, '')} ${STAND_IN_YEAR}`);
  const date = whole ?? (yearless?.time ? undefined : yearless);
  const ymd = SHORT_DATE.test(text) ? readDateSpelling(`20${text}`)?.dmy : undefined;
  return date && { ...date, hasYear: Boolean(whole), ymd };
};

/** A date with or without its year and a time. */
export const readCellDate = (cell: string): CellDate | undefined => {
  const [dateText, timeText] = splitCell(cell);
  const date = readDatePart(dateText);
  return date && { ...date, ...readTimeSpelling(timeText) };
};
