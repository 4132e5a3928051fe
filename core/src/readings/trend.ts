import { dateOf, daysBetween, instantOf } from '../calendar';
import type { Reading, Unit } from '../records';
import { medianOf } from './spread';
import { newestFirst } from './statistics';
import { levelIn, roundIn, shownUnit } from './units';

const WEEK_DAYS = 7;
export const TREND_DAYS = 2 * WEEK_DAYS;
const FEWEST_A_WEEK = 3;
// Two strips from one drop of blood can differ by this much. Ketones are in mmol/L and glucose is in mg/dL.
const STEADY_WITHIN = { ketone: 0.15, glucose: 4.5 };

export interface Trend {
  /** With `weeks`, the levels are the medians of the 7 days up to the latest reading, and of the 7 before. */
  basis: 'weeks' | 'previous';
  direction: 'up' | 'down' | 'steady';
  level: number;
  before: number;
}

/** Glucose is compared within one context, since a meal moves it more than a week does. Null with too little to go on. */
export const trendOf = (latest: Reading, readings: readonly Reading[], glucoseUnit: Unit): Trend | null => {
  const { type, context, measuredAt } = latest;
  const daysBack = (reading: Reading): number => daysBetween(dateOf(reading.measuredAt), dateOf(measuredAt));
  const earlier = newestFirst(readings).filter(
    (reading) =>
      reading.id !== latest.id &&
      reading.type === type &&
      (type === 'ketone' || reading.context === context) &&
      instantOf(reading.measuredAt) <= instantOf(measuredAt) &&
      daysBack(reading) < TREND_DAYS,
  );
  const weeks = [
    [latest, ...earlier.filter((reading) => daysBack(reading) < WEEK_DAYS)],
    earlier.filter((reading) => daysBack(reading) >= WEEK_DAYS),
  ];
  const basis = weeks.every((week) => week.length >= FEWEST_A_WEEK) ? 'weeks' : 'previous';
  const groups = basis === 'weeks' ? weeks : [[latest], earlier.slice(0, 1)];
  const mediansIn = (unit: Unit): number[] =>
    groups.map((group) => medianOf(group.map((reading) => levelIn(reading, unit))) ?? NaN);
  const [level = NaN, before = NaN] = mediansIn(glucoseUnit);
  if (!Number.isFinite(level) || !Number.isFinite(before)) {
    return null;
  }
  const [now = 0, then = 0] = mediansIn('mg/dL').map((median) => roundIn(median, shownUnit(type, 'mg/dL')));
  const moved = now > then ? 'up' : 'down';
  return { basis, direction: Math.abs(now - then) < STEADY_WITHIN[type] ? 'steady' : moved, level, before };
};
