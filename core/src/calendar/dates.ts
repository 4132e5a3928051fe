/** A date with no zone, as `YYYY-MM-DD`. Such strings sort in calendar order. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Dates are counted in UTC, where no clock change can drop or repeat a day.
export const toDayNumber = (date: LocalDate): number => Date.parse(date) / DAY_MS;

export const fromDayNumber = (day: number): LocalDate => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const shiftDate = (date: LocalDate, days: number): LocalDate => fromDayNumber(toDayNumber(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number => toDayNumber(to) - toDayNumber(from);

/** 0 is Sunday. Day number 0 was a Thursday. */
export const weekdayOfDayNumber = (day: number): number => (day + 4) % 7;

export const weekdayOf = (date: LocalDate): number => weekdayOfDayNumber(toDayNumber(date));

export const mondayOf = (date: LocalDate): LocalDate => shiftDate(date, -((weekdayOf(date) + 6) % 7));

export const weekOf = (date: LocalDate): DateRange => {
  const from = mondayOf(date);
  return { from, to: shiftDate(from, 6) };
};

export const datesIn = ({ from, to }: DateRange, step = 1): LocalDate[] => {
  const dates: LocalDate[] = [];
  for (let day = toDayNumber(from), last = toDayNumber(to); day <= last; day += step) {
    dates.push(fromDayNumber(day));
  }
  return dates;
};

export const isWithin = (date: LocalDate, { from, to }: DateRange): boolean => date >= from && date <= to;

export const earlierDate = (a: LocalDate, b: LocalDate): LocalDate => (a < b ? a : b);

export const laterDate = (a: LocalDate, b: LocalDate): LocalDate => (a > b ? a : b);
