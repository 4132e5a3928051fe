import { decimalsOf, levelIn, roundIn, shownUnit, type Measurement } from '@protocol/core/readings';
import type { Reading, Unit, ValueRange } from '@protocol/core/records';
import { i18n } from '.';
import { formatLivedTime, formatMediumDate, formatNumber } from './format';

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

export const formatLevelRange = ({ min, max }: ValueRange, unit: Unit): string =>
  i18n.t('readings.range', { min: formatLevel(min, unit), max: formatLevel(max, unit), unit });

export const formatMeasuredAt = ({ measuredAt }: Reading): string =>
  `${formatMediumDate(measuredAt)}, ${formatLivedTime(measuredAt)}`;
