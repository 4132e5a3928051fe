import { HOUR_MS, instantOf, MINUTE_MS, minutesOfDay, NIGHT_ENDS, wallInstantOf, type ClockTime } from '../calendar';
import { allowedRange, isInRange, type Reading, type ReadingContext, type ReadingType, type Unit } from '../records';
import { shownLevel, type Measurement } from './units';

export const REPEAT_WINDOW_MS = 2 * MINUTE_MS;
const POST_MEAL_MS = 3 * HOUR_MS;
const FASTING_MS = 8 * HOUR_MS;
const MORNING = { from: minutesOfDay(NIGHT_ENDS), until: minutesOfDay('11:00') };

export const otherGlucoseUnit = (unit: Unit): Unit => (unit === 'mg/dL' ? 'mmol/L' : 'mg/dL');

/** Out of range as typed, this marks a slip of the unit. In range, it marks a number that could be a low or a high. */
export const fitsOtherUnit = (type: ReadingType, value: number, unit: Unit): boolean =>
  type === 'glucose' && isInRange(value, allowedRange(type, otherGlucoseUnit(unit)));

type TimedMeasurement = Measurement & Pick<Reading, 'measuredAt'>;

/**
 * Whether the two are one measurement. The wall clock counts too, because a file without offsets gets those of the
 * zone that it is imported in. A tenth of a mmol/L is coarser than a whole mg/dL, so mixed units compare in mmol/L,
 * and also in mg/dL, where 5.54 is exported as 100 and that is 5.6.
 */
export const isRepeatOf = (a: TimedMeasurement, b: TimedMeasurement): boolean => {
  return (
    a.type === b.type &&
    [a.unit, b.unit].some((unit) => shownLevel(a, unit) === shownLevel(b, unit)) &&
    [instantOf, wallInstantOf].some((at) => Math.abs(at(a.measuredAt) - at(b.measuredAt)) <= REPEAT_WINDOW_MS)
  );
};

/** Meals go unlogged, so a long gap means fasting only in the morning. `sinceMeal` is Infinity if none is known. */
export const likelyContext = (time: ClockTime, sinceMeal: number): ReadingContext => {
  if (sinceMeal <= POST_MEAL_MS) {
    return 'post-meal';
  }
  const minutes = minutesOfDay(time);
  return sinceMeal >= FASTING_MS && minutes >= MORNING.from && minutes < MORNING.until ? 'fasting' : 'random';
};
