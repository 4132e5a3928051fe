import { dateOf, daysBetween, instantOf, type LivedTime } from '@protocol/core/calendar';
import { weeklySpreads } from '@protocol/core/readings';
import type { ValueRange } from '@protocol/core/records';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../components';
import type { SpreadPoint } from '../components/charts/SpreadShade';
import TimeChart from '../components/charts/TimeChart';
import { formatMediumDate } from '../locales/format';
import { formatMeasuredAt, tickFormatFor } from '../locales/formatReading';

// Past both of these, single values run together into a solid zigzag.
const WEEKLY_FROM = { days: 100, values: 60 };

interface Level {
  measuredAt: LivedTime;
  /** Infinite for HI and LO. */
  value: number;
}

interface LevelChartProps {
  title: string;
  /** Oldest first. */
  levels: readonly Level[];
  color: string;
  band?: ValueRange;
  formatValue: (value: number) => string;
  children?: ReactNode;
}

const pointsOf = (levels: readonly Level[]): (Level & SpreadPoint)[] => {
  const [first, last] = [levels[0], levels.at(-1)];
  const days = first && last ? daysBetween(dateOf(first.measuredAt), dateOf(last.measuredAt)) : 0;
  if (days < WEEKLY_FROM.days || levels.length < WEEKLY_FROM.values) {
    return levels
      .filter(({ value }) => Number.isFinite(value))
      .map((level) => ({ ...level, time: instantOf(level.measuredAt) }));
  }
  return weeklySpreads(levels.map(({ measuredAt, value }) => ({ date: dateOf(measuredAt), value }))).map(
    ({ monday, median, low, high }) => {
      const measuredAt = `${monday}T12:00:00Z`;
      return { measuredAt, time: instantOf(measuredAt), value: median, spread: { low, high } };
    },
  );
};

/** Each value over a short period; over a long one, each week's median with its spread. */
const LevelChart = ({ title, levels, children, ...look }: LevelChartProps): ReactElement => {
  const { t } = useTranslation();
  const points = useMemo(() => pointsOf(levels), [levels]);
  const isWeekly = !!points[0]?.spread;
  return (
    <TimeChart
      {...look}
      title={isWeekly ? t('readings.chart.weekly', { title }) : title}
      points={points}
      formatWhen={(point) =>
        isWeekly ? t('readings.weeks.of', { date: formatMediumDate(point.measuredAt) }) : formatMeasuredAt(point)
      }
      formatTick={tickFormatFor(points[0], points.at(-1))}
    >
      {isWeekly && (
        <Text variant="caption" color="secondary">
          {t('readings.chart.spread')}
        </Text>
      )}
      {children}
    </TimeChart>
  );
};

export default LevelChart;
