import { mondayOf, type LocalDate } from '../calendar';

/**
 * The level that `share` of the sorted levels lie under, between two neighbours if need be.
 * NaN between a LO and a HI, or for no levels.
 */
const quantileOf = (sorted: ArrayLike<number>, share: number): number => {
  const place = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(place)] ?? NaN, sorted[Math.ceil(place)] ?? NaN];
  return below === above ? below : below * (1 - (place % 1)) + above * (place % 1);
};

/** Null for no levels, or when it would lie between a LO and a HI. */
export const medianOf = (levels: readonly number[]): number | null => {
  const median = quantileOf(new Float64Array(levels).sort(), 0.5);
  return Number.isNaN(median) ? null : median;
};

export interface WeekSpread {
  monday: LocalDate;
  count: number;
  median: number;
  /** The 25th and 75th percentiles. */
  low: number;
  high: number;
}

/** Oldest first. A week whose median is HI or LO has no number, and is left out; a spread ends at its last number. */
export const weeklySpreads = (levels: readonly { date: LocalDate; value: number }[]): WeekSpread[] => {
  const mondays = new Map<LocalDate, LocalDate>();
  const weeks = new Map<LocalDate, number[]>();
  for (const { date, value } of levels) {
    const monday = mondays.get(date) ?? mondayOf(date);
    mondays.set(date, monday);
    const week = weeks.get(monday) ?? [];
    weeks.set(monday, week);
    week.push(value);
  }
  return [...weeks.keys()].sort().flatMap((monday) => {
    const sorted = new Float64Array(weeks.get(monday) ?? []).sort();
    const numbers = sorted.filter(Number.isFinite);
    const median = quantileOf(sorted, 0.5);
    const low = Math.max(quantileOf(sorted, 0.25), quantileOf(numbers, 0));
    const high = Math.min(quantileOf(sorted, 0.75), quantileOf(numbers, 1));
    return Number.isFinite(median) ? [{ monday, count: sorted.length, median, low, high }] : [];
  });
};
