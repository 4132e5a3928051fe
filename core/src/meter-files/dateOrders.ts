import { daysBetween, type LocalDate } from '../calendar';
import { dateInOrder, type DateOrder } from '../csv';
import { STAND_IN_YEAR, type CellDate } from './cellDates';
import { YEAR_DAYS } from './years';

// Rows follow one another closely, so a wrong order of day, month and year makes them leap.

/** Fewer dates than this may be slips, or chance. */
const ENOUGH_DATES = 3;
/** Less than the month by which a wrong order moves a row. */
const SLACK_DAYS = 21;
const LONGEST_USUAL_STEP = 62;
const SHORTEST_LEAP = 300;
const FAR_FACTOR = 4;
/** On each side. */
const DATES_AROUND = 3;

const gapBetween = (a: LocalDate | undefined, b: LocalDate | undefined): number =>
  a && b ? Math.abs(daysBetween(a, b)) : Infinity;

/** Dates with no year are near one another across New Year. */
const gapIn = (hasYears: boolean, a: LocalDate | undefined, b: LocalDate | undefined): number => {
  const gap = hasYears
    ? gapBetween(a, b)
    : gapBetween(a && STAND_IN_YEAR + a.slice(4), b && STAND_IN_YEAR + b.slice(4));
  return hasYears ? gap : Math.min(gap, YEAR_DAYS - gap);
};

/** The days from row to row, added up. */
const travelOf = (dates: readonly CellDate[], order: DateOrder): number =>
  dates
    .filter((date) => date[order])
    .reduce((days, date, place, all) => days + gapIn(date.hasYear, (all[place - 1] ?? date)[order], date[order]), 0);

/**
 * The dates that rule out the other order may be slips: there are only one or two and the rows run more closely in the
 * other order, or those that fit both orders run far more closely in it.
 */
export const isThinProof = (dates: readonly CellDate[], proven: DateOrder): boolean => {
  const other = proven === 'dmy' ? 'mdy' : 'dmy';
  const open = dates.filter((date) => date[other]);
  const [travel, factor] = dates.length - open.length < ENOUGH_DATES ? [dates, 1] : [open, FAR_FACTOR];
  return travelOf(travel, proven) > factor * travelOf(open, other) + SLACK_DAYS;
};

/**
 * Corrects the dates where 26/11/23, 26/11/24, 26/11/25 are days and not years apart.
 * Two such dates could be either, so they are left with no meaning.
 */
export const correctYearFirst = (dates: readonly CellDate[]): void => {
  const short = dates.filter(({ ymd }) => ymd);
  const leaps = short.filter((date, place) => {
    const above = short[place - 1];
    return (
      above &&
      gapBetween(above.ymd, date.ymd) <= LONGEST_USUAL_STEP &&
      Math.min(gapBetween(above.dmy, date.dmy), gapBetween(above.mdy, date.mdy)) >= SHORTEST_LEAP
    );
  });
  if (leaps.length > (short.length - 1) / 2) {
    for (const date of short) {
      date.dmy = date.mdy = short.length < ENOUGH_DATES ? undefined : date.ymd;
    }
  }
};

const runOneWay = (dates: readonly LocalDate[]): boolean => {
  const sorted = [...dates].sort();
  return dates.join() === sorted.join() || dates.join() === sorted.reverse().join();
};

/**
 * The dates that lie far from the rows around them, and would lie among them with their parts in another order.
 * One that is in its turn only as it stands follows a pause.
 */
export const strayDates = (
  ofRows: readonly (CellDate | undefined)[],
  order: DateOrder | undefined,
): Set<CellDate | undefined> => {
  const dates = [...new Set(ofRows)].flatMap((date) => {
    const read = date && dateInOrder(date, order);
    return read ? { date, read } : [];
  });
  const strays = dates.filter(({ date, read }, place) => {
    const others = [date.dmy, date.mdy, date.ymd].filter((other) => other && other !== read);
    const nearby = dates.slice(Math.max(0, place - DATES_AROUND), others.length > 0 ? place + DATES_AROUND + 1 : 0);
    const around = nearby.filter((each) => each.date !== date);
    const isInTurn = (as = read): boolean => runOneWay(nearby.map((each) => (each.date === date ? as : each.read)));
    const gapsTo = (from?: LocalDate): number[] =>
      around.map((each) => gapIn(date.hasYear && each.date.hasYear, from, each.read)).sort((a, b) => a - b);
    const [nearest = 0] = gapsTo(read);
    return (
      nearest > (around.length > 1 ? SLACK_DAYS : SHORTEST_LEAP) &&
      others.some(
        (other) =>
          FAR_FACTOR * (gapsTo(other)[Math.floor(around.length / 2)] as number) < nearest &&
          (isInTurn(other) || !isInTurn()),
      )
    );
  });
  return new Set(strays.map(({ date }) => date));
};
