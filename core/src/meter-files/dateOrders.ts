import { daysBetween, type LocalDate } from '../calendar';
import { readDateSpelling, type DateOrder } from '../csv';
import type { CellDate } from './cellDates';
import { YEAR_DAYS } from './years';

// Rows follow one another closely, so a wrong order of day, month and year makes them leap.

/** Fewer dates than this may be slips, or chance. */
const ENOUGH_DATES = 3;
/** Less than the month by which a wrong order moves a row. */
const SLACK_DAYS = 21;
const LONGEST_USUAL_STEP = 62;
const SHORTEST_LEAP = 300;
const SHORT_DATE = /^\d\d[-/. ]+(\d\d?|[a-z]+)[-/. ]+\d\d\.?$/i;

const gapBetween = (a: LocalDate | undefined, b: LocalDate | undefined): number =>
  a && b ? Math.abs(daysBetween(a, b)) : Infinity;

/** The days from row to row, added up. */
const travelOf = (dates: readonly CellDate[], order: DateOrder): number =>
  dates
    .filter((date) => date[order])
    .reduce((days, date, place, possible) => {
      const gap = gapBetween((possible[place - 1] ?? date)[order], date[order]);
      return days + (date.hasYear ? gap : Math.min(gap, Math.abs(YEAR_DAYS - gap)));
    }, 0);

/** Only a date or two rule out the other order, and the rest of the rows run more closely in that one. */
export const isThinProof = (dates: readonly CellDate[], proven: DateOrder): boolean => {
  const other = proven === 'dmy' ? 'mdy' : 'dmy';
  return (
    dates.filter((date) => !date[other]).length < ENOUGH_DATES &&
    travelOf(dates, proven) > travelOf(dates, other) + SLACK_DAYS
  );
};

/**
 * Corrects the dates, which are by their spelling, where 26/11/23, 26/11/24, 26/11/25 are days and not years apart.
 * Two such dates could be either, so they are left with no meaning.
 */
export const correctYearFirst = (dates: ReadonlyMap<string, CellDate>): void => {
  const short = [...dates]
    .filter(([text]) => SHORT_DATE.test(text))
    .map(([text, date]) => ({ date, ymd: readDateSpelling(`20${text}`)?.dmy }));
  const leaps = short.filter(({ date, ymd }, place) => {
    const above = short[place - 1];
    return (
      above &&
      gapBetween(above.ymd, ymd) <= LONGEST_USUAL_STEP &&
      Math.min(gapBetween(above.date.dmy, date.dmy), gapBetween(above.date.mdy, date.mdy)) >= SHORTEST_LEAP
    );
  });
  if (leaps.length > (short.length - 1) / 2) {
    for (const { date, ymd } of short) {
      date.dmy = date.mdy = short.length < ENOUGH_DATES ? undefined : ymd;
    }
  }
};
