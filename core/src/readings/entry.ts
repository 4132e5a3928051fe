import { HOUR_MS, instantOf, MINUTE_MS, minutesOfDay, NIGHT_ENDS, type ClockTime } from '../calendar';
import { allowedRange, isInRange, type Reading, type ReadingContext, type ReadingType, type Unit } from '../records';
import { classedLevel, type Measurement } from './units';

const REPEAT_WINDOW_MS = 2 * MINUTE_MS;
const POST_MEAL_MS = 3 * HOUR_MS;
const FASTING_MS = 8 * HOUR_MS;
const MORNING = { from: minutesOfDay(NIGHT_ENDS), until: minutesOfDay('11:00') };

export const otherGlucoseUnit = (unit: Unit): Unit => (unit === 'mg/dL' ? 'mmol/L' : 'mg/dL');

/** Out of range as typed, this marks a slip of the unit. In range, it marks a number that could be a low or a high. */
export const fitsOtherUnit = (type: ReadingType, value: number, unit: Unit): boolean =>
  type === 'glucose' && isInRange(value, allowedRange(type, otherGlucoseUnit(unit)));

type TimedMeasurement = Measurement & Pick<Reading, 'measuredAt'>;

/** Whether the two have the same value within two minutes, in either unit. */
export const isRepeatOf = (a: TimedMeasurement, b: TimedMeasurement): boolean =>
  a.type === b.type &&
  classedLevel(a) === classedLevel(b) &&
  Math.abs(instantOf(a.measuredAt) - instantOf(b.measuredAt)) <= REPEAT_WINDOW_MS;

/** Meals go unlogged, so a long gap means fasting only in the morning. `sinceMeal` is Infinity if none is known. */
export const likelyContext = (time: ClockTime, sinceMeal: number): ReadingContext => {
  if (sinceMeal <= POST_MEAL_MS) {
    return 'post-meal';
  }
  const minutes = minutesOfDay(time);
  return sinceMeal >= FASTING_MS && minutes >= MORNING.from && minutes < MORNING.until ? 'fasting' : 'random';
};

export const isFromWearable = ({ source }: Pick<Reading, 'source'>): boolean =>
  source !== 'manual' && source !== 'import';
