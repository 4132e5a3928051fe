import { dateOf, daysBetween, yearOf } from '@protocol/core/calendar';
import { decimalsOf, levelIn, roundIn, shownUnit, type Measurement } from '@protocol/core/readings';
import type { Reading, Unit, ValueRange } from '@protocol/core/records';
import { i18n } from '.';
import { formatLivedTime, formatMediumDate, formatNumber, formatShortDate } from './format';

type Measured = Pick<Reading, 'measuredAt'>;

const YEARS_FROM_DAYS = 3 * 365;

/** "5.0", "90", "HI" or "LO"; a dash for no level. */
export const formatLevel = (level: number | null | undefined, unit: Unit): string => {
  if (level === null || level === undefined) return '–';
  if (!Number.isFinite(level)) return i18n.t(level > 0 ? 'readings.qualifiers.high' : 'readings.qualifiers.low');
  return formatNumber(roundIn(level, unit), decimalsOf(unit));
};

export const formatLevelWithUnit = (level: number | null | undefined, unit: Unit): string =>
  Number.isFinite(level) ? `${formatLevel(level, unit)} ${unit}` : formatLevel(level, unit);

export const formatReading = (reading: Measurement, glucoseUnit: Unit): string =>
  formatLevelWithUnit(levelIn(reading, glucoseUnit), shownUnit(reading.type, glucoseUnit));

/** "Glucose 90 mg/dL", in the unit that the meter showed. */
export const formatAsEntered = (reading: Measurement): string =>
  `${i18n.t(`readings.types.${reading.type}`)} ${formatReading(reading, reading.unit)}`;

export const formatLevelRange = ({ min, max }: ValueRange, unit: Unit): string =>
  i18n.t('readings.range', { min: formatLevel(min, unit), max: formatLevel(max, unit), unit });

export const formatMeasuredAt = ({ measuredAt }: Measured): string =>
  `${formatMediumDate(measuredAt)}, ${formatLivedTime(measuredAt)}`;

/** The shortest form that tells apart the moments on a time axis from `first` to `last`. */
export const tickFormatFor = (first?: Measured, last?: Measured): ((reading: Measured) => string) => {
  const days = first && last ? daysBetween(dateOf(first.measuredAt), dateOf(last.measuredAt)) : 0;
  if (days > YEARS_FROM_DAYS) return ({ measuredAt }) => String(yearOf(measuredAt));
  const format = days > 365 ? formatMediumDate : days === 0 && first !== last ? formatLivedTime : formatShortDate;
  return ({ measuredAt }) => format(measuredAt);
};
