import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { countText, dateText, rangeText, shortDateText } from './wording';

// In these, `dates` are oldest first, and a day is there once for each time.

const timesByDay = (dates: readonly LocalDate[]): Map<LocalDate, number> => {
  const times = new Map<LocalDate, number>();
  for (const date of dates) times.set(date, (times.get(date) ?? 0) + 1);
  return times;
};

export const mostInADay = (dates: readonly LocalDate[]): number => Math.max(...timesByDay(dates).values());

interface Run {
  from: LocalDate;
  to: LocalDate;
  times: number;
}

const isSameMonth = (a: LocalDate, b: LocalDate): boolean => a.slice(0, 7) === b.slice(0, 7);

const runsOf = (dates: readonly LocalDate[]): Run[] => {
  const runs: Run[] = [];
  for (const [date, times] of timesByDay(dates)) {
    const last = runs.at(-1);
    if (last?.times === times && shiftDate(last.to, 1) === date && isSameMonth(last.to, date)) last.to = date;
    else runs.push({ from: date, to: date, times });
  }
  return runs;
};

/** Every date, with a line for each year: "2026: Nov 3, 9–12 (2×); Dec 30". */
export const everyDateLines = (dates: readonly LocalDate[]): string[] => {
  if (new Set(dates).size === 1) return dates.slice(0, 1).map(dateText);
  const lines = new Map<string, string>();
  runsOf(dates).forEach(({ from, to, times }, index, runs) => {
    const [year, before] = [from.slice(0, 4), runs[index - 1]];
    const line = lines.get(year);
    const start =
      before && isSameMonth(before.to, from)
        ? `${line}, ${Number(from.slice(8))}`
        : `${line ? `${line};` : `${year}:`} ${shortDateText(from).replace(' ', '\u00A0')}`;
    lines.set(year, `${start}${to > from ? `–${Number(to.slice(8))}` : ''}${times > 1 ? `\u00A0(${times}×)` : ''}`);
  });
  return [...lines.values()];
};

export const spanLines = (dates: readonly LocalDate[]): string[] => [
  `${countText(new Set(dates).size, 'day')}, ${rangeText({ from: dates[0] as LocalDate, to: dates.at(-1) as LocalDate })}`,
];
