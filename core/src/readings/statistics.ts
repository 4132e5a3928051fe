import { percentOf } from '../adherence';
import { instantOf } from '../calendar';
import type { Reading, Targets, Unit } from '../records';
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

/** For readings of one type. Null if there are none. */
export const statisticsOf = (
  readings: readonly Reading[],
  targets: Targets,
  glucoseUnit: Unit,
): ReadingStatistics | null => {
  const count = readings.length;
  if (count === 0) {
    return null;
  }
  const levels = new Float64Array(readings.map((reading) => levelIn(reading, glucoseUnit))).sort();
  const at = (index: number): number => levels[index] as number;
  const median = (at(Math.floor((count - 1) / 2)) + at(Math.floor(count / 2))) / 2;
  const classes = readings.map((reading) => targetClassOf(reading, targets)).filter((found) => found !== null);
  const inTarget = classes.filter((found) => found === 'in').length;
  return {
    count,
    median: Number.isNaN(median) ? null : median,
    lowest: at(0),
    highest: at(count - 1),
    withTarget: classes.length,
    inTarget,
    percentInTarget: percentOf(inTarget, classes.length),
  };
};
