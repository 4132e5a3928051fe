import type { Reading, ReadingType, Targets, Unit, ValueRange } from '../records';
import { classedLevel, convertGlucose, type Measurement } from './units';

export type TargetClass = 'below' | 'in' | 'above';

/** Null for a glucose number that was not fasting, which has no target. HI and LO are always out of target. */
export const targetClassOf = (
  reading: Measurement & Pick<Reading, 'context'>,
  targets: Targets,
): TargetClass | null => {
  if (reading.type === 'glucose' && reading.context !== 'fasting' && reading.value !== null) {
    return null;
  }
  const { min, max } = reading.type === 'ketone' ? targets.ketone : targets.fastingGlucose;
  const level = classedLevel(reading);
  if (level < min) {
    return 'below';
  }
  return level > max ? 'above' : 'in';
};

/** Unrounded, in the unit that the type is shown in. */
export const targetRangeIn = (type: ReadingType, targets: Targets, glucoseUnit: Unit): ValueRange =>
  type === 'ketone'
    ? targets.ketone
    : {
        min: convertGlucose(targets.fastingGlucose.min, 'mg/dL', glucoseUnit),
        max: convertGlucose(targets.fastingGlucose.max, 'mg/dL', glucoseUnit),
      };
