import { instantOf } from '@protocol/core/calendar';
import { levelIn, shownUnit, targetRangeIn } from '@protocol/core/readings';
import type { Reading, ReadingType } from '@protocol/core/records';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../components';
import TimeChart from '../components/charts/TimeChart';
import { READING_SYMBOLS } from '../constants/symbols';
import { useUser } from '../hooks/useUser';
import { formatLevelRange, formatLevelWithUnit, formatMeasuredAt, tickFormatFor } from '../locales/formatReading';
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
  const points = useMemo(
    () =>
      readings
        .filter((reading) => reading.type === type && reading.value !== null)
        .map((reading) => ({ reading, time: instantOf(reading.measuredAt), value: levelIn(reading, unit) }))
        .reverse(),
    [readings, type, unit],
  );
  const formatTick = tickFormatFor(points[0]?.reading, points.at(-1)?.reading);

  return (
    <TimeChart
      title={t(`readings.chart.titles.${type}`, { unit })}
      points={points}
      color={READING_SYMBOLS[type].color}
      band={band}
      formatValue={(value) => formatLevelWithUnit(value, unit)}
      formatWhen={({ reading }) => formatMeasuredAt(reading)}
      formatTick={({ reading }) => formatTick(reading)}
    >
      {band && points.length > 0 && (
        <Text variant="caption" color="secondary">
          {t(`readings.chart.bands.${type}`, { range: formatLevelRange(band, unit) })}
        </Text>
      )}
      {readings.some((reading) => reading.type === type && reading.value === null) && (
        <Text variant="caption" color="secondary">
          {t('readings.chart.offScale')}
        </Text>
      )}
    </TimeChart>
  );
};

export default memo(ReadingChart);
