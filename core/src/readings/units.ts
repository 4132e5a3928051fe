import type { Reading, ReadingType, Unit } from '../records';

const MG_PER_MMOL = 18.016;

/** Unrounded, so that averages and the index lose nothing. Only glucose has two units. */
export const convertGlucose = (value: number, from: Unit, to: Unit): number => {
  if (from === to) {
    return value;
  }
  return to === 'mmol/L' ? value / MG_PER_MMOL : value * MG_PER_MMOL;
};

export const decimalsOf = (unit: Unit): number => (unit === 'mmol/L' ? 1 : 0);

// In binary, a half such as 3.8 / 0.8 can come out a hair under 4.75. No measurement is this fine.
const HAIR = 1e-9;

/** Exact halves round up. */
export const roundHalfUp = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals + HAIR) / 10 ** decimals;

export const roundIn = (value: number, unit: Unit): number => roundHalfUp(value, decimalsOf(unit));

export const shownUnit = (type: ReadingType, glucoseUnit: Unit): Unit => (type === 'ketone' ? 'mmol/L' : glucoseUnit);

export type Measurement = Pick<Reading, 'type' | 'value' | 'unit' | 'qualifier'>;

/** Unrounded. A meter's HI is Infinity and its LO is -Infinity, so that both compare and sort as the extremes. */
export const levelIn = ({ type, value, unit, qualifier }: Measurement, glucoseUnit: Unit): number => {
  if (value === null) {
    return qualifier === 'low' ? -Infinity : Infinity;
  }
  return convertGlucose(value, unit, shownUnit(type, glucoseUnit));
};

/** The number on the screen. */
export const shownLevel = (reading: Measurement, glucoseUnit: Unit): number =>
  roundIn(levelIn(reading, glucoseUnit), shownUnit(reading.type, glucoseUnit));

/** What targets and advice compare: glucose in whole mg/dL, so that no unit changes a flag, and ketones as shown. */
export const classedLevel = (reading: Measurement): number => shownLevel(reading, 'mg/dL');
