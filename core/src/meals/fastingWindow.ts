import {
  dateOf,
  HOUR_MS,
  instantOf,
  livedTimeAt,
  MINUTE_MS,
  minutesOfDay,
  type ClockTime,
  type LivedTime,
  type LocalDate,
} from '../calendar';
import type { Meal } from '../records';
import { endsFast, FAST_HOURS, HOURS_BEFORE_BED, MINUTES_A_DAY } from './guideline';

// `meals` are in time order, and cover the day and the day before it.

export interface RunningFast {
  minutes: number;
  /** When it reaches 12 h, in the account's zone. */
  completeAt: LivedTime;
  isComplete: boolean;
}

const wholeMinutes = (ms: number): number => Math.floor(ms / MINUTE_MS);

/** The time since the last meal. Undefined when there is none to count from. */
export const runningFast = (meals: readonly Meal[], now: number, zone: string): RunningFast | undefined => {
  const since = meals
    .map(({ eatenAt }) => instantOf(eatenAt))
    .filter((eaten) => eaten <= now)
    .at(-1);
  if (since === undefined) {
    return undefined;
  }
  const complete = since + FAST_HOURS * HOUR_MS;
  return { minutes: wholeMinutes(now - since), completeAt: livedTimeAt(complete, zone), isComplete: now >= complete };
};

/** The length of the fast that ended on `date`. Undefined when no meal ended one, or its start is unknown. */
export const overnightFastMinutes = (meals: readonly Meal[], date: LocalDate): number | undefined =>
  meals
    .flatMap((meal, index) => {
      const previous = meals[index - 1];
      return previous && dateOf(meal.eatenAt) === date && endsFast(meal, previous)
        ? wholeMinutes(instantOf(meal.eatenAt) - instantOf(previous.eatenAt))
        : [];
    })
    .at(-1);

/** The latest time of day at which a meal gets no bedtime warning. */
export const stopEatingTime = (bedtime: ClockTime): ClockTime =>
  new Date((minutesOfDay(bedtime) - HOURS_BEFORE_BED * 60 + MINUTES_A_DAY) * MINUTE_MS).toISOString().slice(11, 16);
