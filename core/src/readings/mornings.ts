import { clockTimeOf, dateOf, HOUR_MS, instantOf, NIGHT_ENDS, shiftDate, type LocalDate } from '../calendar';
import { checkMeals, FAST_HOURS, type CheckedMeal } from '../meals';
import { READING_TYPES, type Meal, type Reading, type ReadingType, type Unit, type WearableDay } from '../records';
import { medianOf } from './spread';
import { newestFirst } from './statistics';
import { levelIn } from './units';

export const FEWEST_MORNINGS = 5;
const MORNING_ENDS = '12:00';
const ENOUGH_SLEEP_MINUTES = 7 * 60;

export const HABITS = ['fast', 'bedtime', 'food', 'sleep'] as const;
export type Habit = (typeof HABITS)[number];

export interface MorningGroup {
  mornings: number;
  /** Unrounded. Null until both sides have enough mornings. */
  median: number | null;
}

export interface MorningComparison {
  habit: Habit;
  type: ReadingType;
  /** After a fast of 12 h, no late meal, no tagged food, or 7 h of sleep. */
  kept: MorningGroup;
  other: MorningGroup;
  hasEnough: boolean;
}

export interface MorningRecords {
  readings: readonly Reading[];
  /** From the day before the first reading. */
  meals: readonly Meal[];
  wearableDays: readonly WearableDay[];
}

/** The first fasting finger-stick of each morning. */
const morningReadings = (readings: readonly Reading[], type: ReadingType): Reading[] => {
  const inMorning = readings.filter((reading) => {
    const time = clockTimeOf(reading.measuredAt);
    const isFasting = reading.type === type && reading.context === 'fasting';
    return isFasting && time >= NIGHT_ENDS && time < MORNING_ENDS;
  });
  return [...new Map(newestFirst(inMorning).map((reading) => [dateOf(reading.measuredAt), reading])).values()];
};

/** A snack after midnight belongs to the evening before. */
const mealsByDay = (meals: readonly Meal[]): Map<LocalDate, CheckedMeal[]> => {
  const days = new Map<LocalDate, CheckedMeal[]>();
  for (const meal of checkMeals(meals)) {
    const date = shiftDate(dateOf(meal.eatenAt), clockTimeOf(meal.eatenAt) < NIGHT_ENDS ? -1 : 0);
    days.set(date, [...(days.get(date) ?? []), meal]);
  }
  return days;
};

/** Of two wearables the longer stands, since one that was taken off records too little. */
const sleepByDay = (wearableDays: readonly WearableDay[]): Map<LocalDate, number> => {
  const days = new Map<LocalDate, number>();
  for (const { date, sleepMinutes } of wearableDays) {
    if (sleepMinutes) days.set(date, Math.max(sleepMinutes, days.get(date) ?? 0));
  }
  return days;
};

/** Whether each habit was kept before a reading. One that is not known is left out. */
type Kept = Partial<Record<Habit, boolean>>;

const habitsBefore = ({ measuredAt }: Reading, meals: Map<LocalDate, CheckedMeal[]>, sleep?: number): Kept => {
  const slept = sleep === undefined ? {} : { sleep: sleep >= ENOUGH_SLEEP_MINUTES };
  const dayBefore = meals.get(shiftDate(dateOf(measuredAt), -1));
  if (!dayBefore) {
    return slept;
  }
  const at = instantOf(measuredAt);
  const eaten = [...dayBefore, ...(meals.get(dateOf(measuredAt)) ?? [])].map(({ eatenAt }) => instantOf(eatenAt));
  const warnings = dayBefore.flatMap((meal) => meal.warnings);
  return {
    ...slept,
    // A meal logged for the minute of the reading is the breakfast that followed it.
    fast: at - Math.max(...eaten.filter((instant) => instant < at)) >= FAST_HOURS * HOUR_MS,
    bedtime: !warnings.includes('bedtime'),
    food: !warnings.some((warning) => warning === 'sugar' || warning === 'grains' || warning === 'processed'),
  };
};

/** Fasting readings on the mornings after each habit was kept, beside those after it was not. It shows no cause. */
export const compareMornings = (
  { readings, meals, wearableDays }: MorningRecords,
  glucoseUnit: Unit,
): MorningComparison[] => {
  const [mealDays, sleepDays] = [mealsByDay(meals), sleepByDay(wearableDays)];
  return READING_TYPES.flatMap((type) => {
    const mornings = morningReadings(readings, type).map((reading) => ({
      level: levelIn(reading, glucoseUnit),
      habits: habitsBefore(reading, mealDays, sleepDays.get(dateOf(reading.measuredAt))),
    }));
    return HABITS.map((habit) => {
      const levelsAfter = (wasKept: boolean): number[] =>
        mornings.filter(({ habits }) => habits[habit] === wasKept).map(({ level }) => level);
      const [kept, other] = [levelsAfter(true), levelsAfter(false)];
      const hasEnough = Math.min(kept.length, other.length) >= FEWEST_MORNINGS;
      const groupOf = (levels: number[]): MorningGroup => ({
        mornings: levels.length,
        median: hasEnough ? medianOf(levels) : null,
      });
      return { habit, type, kept: groupOf(kept), other: groupOf(other), hasEnough };
    });
  });
};
