import { fromDayNumber, DAY_MS, type DateRange, type LocalDate } from './dates';

/** A month, as `YYYY-MM`. */
export type Month = string;

export const monthOf = (date: LocalDate): Month => date.slice(0, 7);

export const yearOf = (date: LocalDate | Month): number => Number(date.slice(0, 4));

/** 0 is January. */
export const monthIndexOf = (date: LocalDate | Month): number => Number(date.slice(5, 7)) - 1;

export const dayOfMonth = (date: LocalDate): number => Number(date.slice(8, 10));

const dateInMonth = (month: Month, monthsLater: number, day: number): LocalDate =>
  fromDayNumber(Date.UTC(yearOf(month), monthIndexOf(month) + monthsLater, day) / DAY_MS);

export const shiftMonth = (month: Month, months: number): Month => monthOf(dateInMonth(month, months, 1));

export const rangeOfMonth = (month: Month): DateRange => ({ from: `${month}-01`, to: dateInMonth(month, 1, 0) });

export const monthsIn = ({ from, to }: DateRange): Month[] => {
  const months: Month[] = [];
  for (let month = monthOf(from); month <= monthOf(to); month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
};

export const yearsIn = ({ from, to }: DateRange): number[] =>
  Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, index) => yearOf(from) + index);
