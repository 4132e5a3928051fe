import { datesIn, earlierDate, shiftDate, type DateRange } from '@protocol/core/calendar';

/** Of one list: some 60 pages. A longer one says how many rows are left out, and how to get them. */
export const MOST_ROWS = 2000;

/** Of one list. Beyond it, each row gives the span of its days in place of every date. */
export const MOST_DATES = 10_000;

const DAYS_PER_PIECE = 28;

/** A period is read in pieces, so that memory does not grow with its length. */
export const piecesOf = (range: DateRange): DateRange[] =>
  datesIn(range, DAYS_PER_PIECE).map((from) => ({
    from,
    to: earlierDate(range.to, shiftDate(from, DAYS_PER_PIECE - 1)),
  }));
