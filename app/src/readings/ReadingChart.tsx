import { levelIn, shownUnit, targetRangeIn } from '@protocol/core/readings';
import type { Reading, ReadingType } from '@protocol/core/records';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../components';
import { READING_SYMBOLS } from '../constants/symbols';
import { useUser } from '../hooks/useUser';
import { formatLevelRange, formatLevelWithUnit } from '../locales/formatReading';
import LevelChart from './LevelChart';
import { useTargets } from './useReadings';

interface ReadingChartProps {
  type: ReadingType;
  /** Newest first. Those of the other type are left out. */
  readings: readonly Reading[];
}

const ReadingChart = ({ type, readings }: ReadingChartProps): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const targets = useTargets();
  const unit = shownUnit(type, glucoseUnit);
  const band = targets && targetRangeIn(type, targets, glucoseUnit);
  const levels = useMemo(
    () =>
      readings
        .filter((reading) => reading.type === type)
        .map((reading) => ({ measuredAt: reading.measuredAt, value: levelIn(reading, unit) }))
        .reverse(),
    [readings, type, unit],
  );

  return (
    <LevelChart
      title={t(`readings.chart.titles.${type}`, { unit })}
      levels={levels}
      color={READING_SYMBOLS[type].color}
      band={band}
      formatValue={(value) => formatLevelWithUnit(value, unit)}
    >
      {band && levels.length > 0 && (
        <Text variant="caption" color="secondary">
          {t(`readings.chart.bands.${type}`, { range: formatLevelRange(band, unit) })}
        </Text>
      )}
      {levels.some(({ value }) => !Number.isFinite(value)) && (
        <Text variant="caption" color="secondary">
          {t('readings.chart.offScale')}
        </Text>
      )}
    </LevelChart>
  );
};

export default memo(ReadingChart);
