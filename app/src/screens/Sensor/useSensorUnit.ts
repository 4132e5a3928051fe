import { convertGlucose } from '@protocol/core/readings';
import type { Unit, ValueRange } from '@protocol/core/records';
import { useUser } from '../../hooks/useUser';
import { formatLevel, formatLevelRange, formatLevelWithUnit } from '../../locales/formatReading';

/** Each takes mg/dL, in which a sensor's values are kept. */
interface SensorUnit {
  unit: Unit;
  format: (level: number | null) => string;
  formatWithUnit: (level: number) => string;
  formatBand: (band: ValueRange) => string;
}

export const useSensorUnit = (): SensorUnit => {
  const { glucoseUnit: unit } = useUser();
  const shown = (level: number): number => convertGlucose(level, 'mg/dL', unit);
  return {
    unit,
    format: (level) => formatLevel(level && shown(level), unit),
    formatWithUnit: (level) => formatLevelWithUnit(shown(level), unit),
    formatBand: ({ min, max }) => formatLevelRange({ min: shown(min), max: shown(max) }, unit),
  };
};
