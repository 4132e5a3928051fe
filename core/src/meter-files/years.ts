import { daysBetween, type LocalDate } from '../calendar';
import { dateInOrder, type DateOrder } from '../csv';
import { STAND_IN_YEAR, type CellDate } from './cellDates';

export const YEAR_DAYS = 366;
/** A longer step says nothing of which way the rows run. */
const LONGEST_TELLING_STEP = 92;
/** A shorter step the wrong way is a row out of order, not a new year. */
const SHORTEST_TURN = 60;

const stepBetween = (a: LocalDate, b: LocalDate): number =>
  daysBetween(STAND_IN_YEAR + a.slice(4), STAND_IN_YEAR + b.slice(4));

/** 1 if the rows run from the oldest to the newest, and -1 if they run back. */
const directionOf = (dates: readonly LocalDate[]): number => {
  let votes = 0;
  dates.forEach((date, place) => {
    const step = stepBetween(dates[place - 1] ?? date, date);
    const shortest = step - YEAR_DAYS * Math.round(step / YEAR_DAYS);
    votes += Math.abs(shortest) <= LONGEST_TELLING_STEP ? Math.sign(shortest) : 0;
  });
  return Math.sign(votes) || 1;
};

/** The date of each row. One with no year continues from the row above, and the first is in `firstYear`. */
export const datesOfRows = (
  spelled: readonly (CellDate | undefined)[],
  order: DateOrder | undefined,
  firstYear: number | undefined,
): (LocalDate | undefined)[] => {
  const dates = spelled.map((date) => date && dateInOrder(date, order));
  if (spelled.every((date) => date?.hasYear !== false)) {
    return dates;
  }
  const direction = directionOf(dates.filter((date) => date !== undefined));
  let [year, above] = [firstYear ?? 0, undefined as LocalDate | undefined];
  return dates.map((date, place) => {
    if (!date) {
      return undefined;
    }
    const step = stepBetween(above ?? date, date) * direction;
    if (spelled[place]?.hasYear) {
      year = Number(date.slice(0, 4));
    } else if (step <= -SHORTEST_TURN) {
      year += direction;
    } else if (step > YEAR_DAYS - SHORTEST_TURN) {
      year -= direction;
    }
    above = date;
    const isReal = !date.endsWith('-02-29') || new Date(Date.UTC(year, 1, 29)).getUTCMonth() === 1;
    return isReal ? `${year}${date.slice(4)}` : undefined;
  });
};
