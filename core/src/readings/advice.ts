import { HOUR_MS, instantOf } from '../calendar';
import type { Reading, Targets } from '../records';
import { classedLevel } from './units';

// The whole advice table. No clinician has reviewed it: a clinic approves it before launch.
// Glucose is in whole mg/dL and ketones are in mmol/L.
const GLUCOSE = { urgentUnder: 54, retestUnder: 70, highFrom: 200, retestFrom: 250, urgentFrom: 400 };
const KETONES = { retestAtRiskFrom: 1.6, urgentAtRiskFrom: 3, retestOver: 4, urgentFrom: 6 };

const ADVICE_WINDOW_MS = 2 * HOUR_MS;

export interface Advice {
  level: 'urgent' | 'retest';
  cause: 'low-glucose' | 'high-glucose' | 'high-ketones' | 'ketones-with-high-glucose';
}

type Risk = Pick<Targets, 'higherRisk'>;

const areClose = (a: Reading, b: Reading): boolean =>
  Math.abs(instantOf(a.measuredAt) - instantOf(b.measuredAt)) <= ADVICE_WINDOW_MS;

const isHighGlucose = (reading: Reading): boolean =>
  reading.type === 'glucose' && classedLevel(reading) >= GLUCOSE.highFrom;

const glucoseAdvice = (level: number): Advice | null => {
  if (level < GLUCOSE.retestUnder) {
    return { level: level < GLUCOSE.urgentUnder ? 'urgent' : 'retest', cause: 'low-glucose' };
  }
  if (level >= GLUCOSE.retestFrom) {
    return { level: level >= GLUCOSE.urgentFrom ? 'urgent' : 'retest', cause: 'high-glucose' };
  }
  return null;
};

const ketoneAdvice = (level: number, withHighGlucose: boolean, higherRisk: boolean): Advice | null => {
  const isAtRisk = withHighGlucose || higherRisk;
  const cause = withHighGlucose ? 'ketones-with-high-glucose' : 'high-ketones';
  if (level >= (isAtRisk ? KETONES.urgentAtRiskFrom : KETONES.urgentFrom)) {
    return { level: 'urgent', cause };
  }
  return (isAtRisk ? level >= KETONES.retestAtRiskFrom : level > KETONES.retestOver)
    ? { level: 'retest', cause }
    : null;
};

const urgentFirst = (advice: readonly (Advice | null)[]): Advice[] => {
  const found = advice.filter((item) => item !== null);
  return [...found.filter(({ level }) => level === 'urgent'), ...found.filter(({ level }) => level === 'retest')];
};

/** Whether a reading of the other type could raise this one's level. */
export const dependsOnOthers = (reading: Reading): boolean =>
  reading.type === 'ketone' ? classedLevel(reading) >= KETONES.retestAtRiskFrom : isHighGlucose(reading);

/** Finds the readings that could raise one's level, without a pass over all of them each time. */
export const neighboursAmong = (readings: readonly Reading[]): ((reading: Reading) => Reading[]) => {
  const slotOf = ({ measuredAt }: Reading): number => Math.floor(instantOf(measuredAt) / ADVICE_WINDOW_MS);
  const slots = new Map<number, Reading[]>();
  for (const reading of readings.filter(dependsOnOthers)) {
    const slot = slots.get(slotOf(reading)) ?? [];
    slots.set(slotOf(reading), slot);
    slot.push(reading);
  }
  return (reading) =>
    dependsOnOthers(reading) ? [-1, 0, 1].flatMap((shift) => slots.get(slotOf(reading) + shift) ?? []) : [];
};

/** An older reading keeps its level, but no longer tells how the patient is now. */
export const isFresh = ({ measuredAt }: Reading, now: number): boolean =>
  now - instantOf(measuredAt) <= ADVICE_WINDOW_MS;

/** The level of one reading at any age. `others` may hold any readings; those within two hours of it count. */
export const adviceFor = (reading: Reading, others: readonly Reading[], { higherRisk }: Risk): Advice | null => {
  const level = classedLevel(reading);
  if (reading.type === 'ketone') {
    const withHighGlucose =
      level >= KETONES.retestAtRiskFrom && others.some((other) => isHighGlucose(other) && areClose(other, reading));
    return ketoneAdvice(level, withHighGlucose, higherRisk);
  }
  const ketones = isHighGlucose(reading)
    ? others.filter((other) => other.type === 'ketone' && areClose(other, reading))
    : [];
  const combined = ketones.map((ketone) => ketoneAdvice(classedLevel(ketone), true, higherRisk));
  return urgentFirst([...combined, glucoseAdvice(level)])[0] ?? null;
};

/** What to tell a patient who has just typed or corrected these: each cause once, the most serious first. */
export const adviceAfterSaving = (
  saved: readonly Reading[],
  others: readonly Reading[],
  risk: Risk,
  now: number,
): Advice[] =>
  urgentFirst(
    saved.filter((reading) => isFresh(reading, now)).map((reading) => adviceFor(reading, [...saved, ...others], risk)),
  ).filter(({ cause }, index, all) => all.findIndex((other) => other.cause === cause) === index);
