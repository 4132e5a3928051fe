import { percentOf } from '../adherence';
import { instantOf } from '../calendar';
import type { Reading, Targets, Unit } from '../records';
import { adviceFor, neighboursAmong } from './advice';
import { medianOf } from './spread';
import { targetClassOf } from './targetClass';
import { levelIn } from './units';

/** Levels are unrounded. Infinity stands for HI and -Infinity for LO. */
export interface ReadingStatistics {
  count: number;
  /** Null when it would lie between a LO and a HI. */
  median: number | null;
  lowest: number;
  highest: number;
  /** How many of the readings have a target. */
  withTarget: number;
  inTarget: number;
  percentInTarget: number | null;
}

export const isKetone = ({ type }: Reading): boolean => type === 'ketone';

export const isFastingGlucose = ({ type, context }: Reading): boolean => type === 'glucose' && context === 'fasting';

export const newestFirst = (readings: readonly Reading[]): Reading[] =>
  readings
    .map((reading) => ({ reading, at: instantOf(reading.measuredAt) }))
    .sort((a, b) => b.at - a.at)
    .map(({ reading }) => reading);

/** For readings of one type. Null if there are none. One that reaches an advice level beside `others` is out of target. */
export const statisticsOf = (
  readings: readonly Reading[],
  targets: Targets,
  glucoseUnit: Unit,
  others: readonly Reading[] = [],
): ReadingStatistics | null => {
  const count = readings.length;
  if (count === 0) {
    return null;
  }
  const levels = readings.map((reading) => levelIn(reading, glucoseUnit));
  const neighboursOf = neighboursAmong(others);
  const classes = readings.map((reading) => targetClassOf(reading, targets));
  const withTarget = classes.filter((found) => found !== null).length;
  const inTarget = readings.filter(
    (reading, index) => classes[index] === 'in' && !adviceFor(reading, neighboursOf(reading), targets),
  ).length;
  return {
    count,
    median: medianOf(levels),
    lowest: levels.reduce((a, b) => Math.min(a, b)),
    highest: levels.reduce((a, b) => Math.max(a, b)),
    withTarget,
    inTarget,
    percentInTarget: percentOf(inTarget, withTarget),
  };
};
