import { DAY_MS, HOUR_MS, wallInstantOf, type DateRange, type LivedTime } from '../calendar';
import type { SensorDay } from '../records';
import { LONGEST_HOLD_MS, minuteOfDay, sensorLevelOf, sensorValues, type SensorValue } from './series';

/** In percent. A period that is covered less is too little to rely on. */
export const RELIABLE_COVERAGE = 70;

const NIGHT_ENDS_MINUTE = 6 * 60;
export const TYPICAL_SLOT_MINUTES = 30;

/** In whole mg/dL, ends included, after the international consensus on time in range. */
export const SENSOR_BANDS = {
  under54: { min: 0, max: 53 },
  under70: { min: 0, max: 69 },
  from70To140: { min: 70, max: 140 },
  from70To180: { min: 70, max: 180 },
  over180: { min: 181, max: Infinity },
};

export type SensorBand = keyof typeof SENSOR_BANDS;

/** Unrounded. Means are in mg/dL, and the rest in percent. */
export interface SensorFigures {
  count: number;
  mean: number;
  /** From 00:00 to 06:00. */
  nightMean: number | null;
  /** The coefficient of variation. */
  variation: number;
  /** Of the period, as far as it has passed. */
  coverage: number;
  /** Of the covered time. */
  shares: Record<SensorBand, number>;
}

/** Visits each value with the time that it stands for, so that scans and mixed intervals skew nothing. */
const forEachHeld = (days: readonly SensorDay[], visit: (value: SensorValue, heldMs: number) => void): void => {
  let last: SensorValue | undefined;
  for (const value of sensorValues(days)) {
    if (last) {
      visit(last, Math.max(0, Math.min(LONGEST_HOLD_MS, value.at - last.at)));
    }
    last = value;
  }
  if (last) {
    visit(last, LONGEST_HOLD_MS);
  }
};

/** `days` are those of the range. Null if they hold no value. */
export const sensorFigures = (days: readonly SensorDay[], range: DateRange, now: LivedTime): SensorFigures | null => {
  const sums = { count: 0, time: 0, level: 0, square: 0, nightTime: 0, nightLevel: 0 };
  const bands = Object.entries(SENSOR_BANDS).map(([name, ends]) => ({ name, ...ends, time: 0 }));
  forEachHeld(days, (value, held) => {
    const level = sensorLevelOf(value);
    sums.count++;
    sums.time += held;
    sums.level += level * held;
    sums.square += level * level * held;
    if (minuteOfDay(value) < NIGHT_ENDS_MINUTE) {
      sums.nightTime += held;
      sums.nightLevel += level * held;
    }
    const whole = Math.round(level);
    for (const band of bands) {
      band.time += whole >= band.min && whole <= band.max ? held : 0;
    }
  });
  if (sums.count === 0) {
    return null;
  }
  const mean = sums.level / sums.time;
  const period = Math.min(Date.parse(range.to) + DAY_MS, wallInstantOf(now)) - Date.parse(range.from);
  const shares = bands.map(({ name, time }) => [name, (100 * time) / sums.time]);
  return {
    count: sums.count,
    mean,
    nightMean: sums.nightTime > 0 ? sums.nightLevel / sums.nightTime : null,
    variation: (100 * Math.sqrt(Math.max(0, sums.square / sums.time - mean * mean))) / mean,
    coverage: (100 * sums.time) / Math.max(period, sums.time),
    shares: Object.fromEntries(shares) as SensorFigures['shares'],
  };
};

/** Half an hour of a typical day, in mg/dL. `lower` and `upper` are the 25th and 75th percentiles. */
export interface TypicalSlot {
  /** When it begins. */
  minute: number;
  lower: number;
  median: number;
  upper: number;
}

/** `held` gives the time spent at each level. A share that ends exactly between two levels takes their mean. */
const percentileIn = (held: ReadonlyMap<number, number>, share: number): number => {
  const levels = [...held].sort(([a], [b]) => a - b);
  let left = share * levels.reduce((sum, [, time]) => sum + time, 0);
  const place = levels.findIndex(([, time]) => (left -= time) <= 0);
  const [level] = levels[place] as [number, number];
  return left === 0 ? (level + (levels[place + 1]?.[0] ?? level)) / 2 : level;
};

/** In order of the time of day. A half hour with no value is left out. */
export const typicalDay = (days: readonly SensorDay[]): TypicalSlot[] => {
  const slots = new Map<number, Map<number, number>>();
  forEachHeld(days, (value, held) => {
    const minute = Math.floor(minuteOfDay(value) / TYPICAL_SLOT_MINUTES) * TYPICAL_SLOT_MINUTES;
    const level = sensorLevelOf(value);
    const slot = slots.get(minute) ?? new Map<number, number>();
    slots.set(minute, slot.set(level, (slot.get(level) ?? 0) + held));
  });
  return [...slots]
    .sort(([a], [b]) => a - b)
    .map(([minute, held]) => ({
      minute,
      lower: percentileIn(held, 0.25),
      median: percentileIn(held, 0.5),
      upper: percentileIn(held, 0.75),
    }));
};

const AFTER_MEAL_MS = 2 * HOUR_MS;

/** The level at a meal and the highest in the two hours after it, in mg/dL. Null if the sensor missed either. */
export const levelsAround = (days: readonly SensorDay[], eatenAt: number): { before: number; peak: number } | null => {
  const values = [...sensorValues(days)];
  const before = values.filter(({ at }) => at <= eatenAt && at >= eatenAt - LONGEST_HOLD_MS).at(-1);
  const after = values.filter(({ at }) => at > eatenAt && at <= eatenAt + AFTER_MEAL_MS);
  return before && after.length > 0
    ? { before: sensorLevelOf(before), peak: Math.max(...after.map(sensorLevelOf)) }
    : null;
};
