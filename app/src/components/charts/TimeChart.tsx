import { thinPoints } from '@protocol/core/readings';
import type { ValueRange } from '@protocol/core/records';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';
import { Line } from 'react-native-svg';
import { colors, opacities } from '../../constants/theme';
import { formatNumber } from '../../locales/format';
import Card from '../Card';
import Pager from '../Pager';
import Text from '../Text';
import ChartFrame from './ChartFrame';
import { CHART_THEME } from './chartTheme';
import SpreadShade, { type SpreadPoint } from './SpreadShade';

const HEIGHT = 200;
const MOST_POINTS = 240;
const MOST_DOTS = 40;
const LABEL_GAP = 16;

interface TimeChartProps<Point> {
  title: string;
  /** Stands in place of the title. */
  header?: ReactNode;
  /** Oldest first, with finite values. Any number of them. */
  points: readonly Point[];
  color: string;
  band?: ValueRange;
  /** The value axis covers at least this. */
  axis?: ValueRange;
  formatValue: (value: number) => string;
  formatWhen: (point: Point) => string;
  /** A shorter form for the time axis. */
  formatTick?: (point: Point) => string;
  /** Notes under the chart. */
  children?: ReactNode;
}

/** Widens a range to round numbers. The library can do so too, but does not say to which, and the spread needs them. */
const roundedOut = (min: number, max: number): ValueRange => {
  const rough = (max - min || 1) / 5;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  return { min: Math.floor(min / step) * step, max: Math.ceil(max / step) * step };
};

/** A line over a true time axis. A tap or the arrows choose a point, which is then given in words. */
const TimeChart = <Point extends SpreadPoint>({
  title,
  header,
  points,
  color,
  band,
  axis,
  formatValue,
  formatWhen,
  formatTick = formatWhen,
  children,
}: TimeChartProps<Point>): ReactElement => {
  const { t } = useTranslation();
  const [chosenPoint, choose] = useState<Point>();
  const drawn = useMemo(() => thinPoints(points, MOST_POINTS), [points]);
  const data = useMemo(() => drawn.map(({ time, value }) => ({ time: new Date(time), value })), [drawn]);
  const found = chosenPoint ? drawn.indexOf(chosenPoint) : -1;
  const position = found < 0 ? drawn.length - 1 : found;
  const [first, last, chosen] = [drawn[0], drawn[drawn.length - 1], drawn[position]];
  const heading = header ?? <Text variant="strong">{title}</Text>;

  if (!first || !last || !chosen) {
    return (
      <Card>
        {heading}
        <Text color="secondary">{t('readings.chart.empty')}</Text>
        {children}
      </Card>
    );
  }

  const values = drawn.map(({ value }) => value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const { min = lowest, max = highest } = axis ?? band ?? {};
  const spreads = drawn.flatMap(({ spread }) => (spread ? [spread.low, spread.high] : []));
  const [bottom, top] = [Math.min(lowest, min, ...spreads), Math.max(highest, max, ...spreads)];
  const margin = axis ? 0 : (top - bottom) / 20 || 1;
  const needed = { min: Math.max(Math.min(0, bottom), bottom - margin), max: top + margin };
  const domain = spreads.length > 0 ? roundedOut(needed.min, needed.max) : needed;
  const summary = t('readings.chart.summary', {
    title,
    total: formatNumber(points.length),
    from: formatWhen(first),
    to: formatWhen(last),
    lowest: formatValue(lowest),
    highest: formatValue(highest),
  });

  return (
    <Card>
      {heading}
      <ChartFrame summary={summary} height={HEIGHT}>
        {(width) => (
          <LineChart
            data={data}
            xKey="time"
            series={[{ yKey: 'value', label: title, color, strokeWidth: drawn.length > MOST_DOTS ? 1.5 : 2.5 }]}
            width={width}
            height={HEIGHT}
            theme={CHART_THEME}
            curve="linear"
            decimation={false}
            showDots={drawn.length <= MOST_DOTS}
            legend={false}
            tooltip={false}
            crosshair
            renderCrosshair={({ plot, x, config }) => (
              <>
                <SpreadShade points={drawn} plot={plot} domain={domain} color={color} />
                <Line x1={x} x2={x} y1={plot.y} y2={plot.y + plot.height} stroke={config.color} />
              </>
            )}
            showHorizontalGridLines
            showVerticalGridLines
            labelStrategy="skip"
            labelMinGap={LABEL_GAP}
            formatXLabel={(_time, index) => formatTick(drawn[index] ?? last)}
            yDomain={{ ...domain, nice: domain === needed }}
            formatYLabel={(value) => formatNumber(value)}
            referenceBands={band && [{ y1: band.min, y2: band.max, color: colors.good, opacity: opacities.glow }]}
            selectedIndex={position}
            interaction={{ mode: 'tap', onSelect: ({ index }) => choose(drawn[index]) }}
          />
        )}
      </ChartFrame>
      <Pager
        title={`${formatValue(chosen.value)}\n${formatWhen(chosen)}`}
        labels={[t('readings.chart.earlier'), t('readings.chart.later')]}
        hasEarlier={chosen !== first}
        hasLater={chosen !== last}
        onStep={(step) => choose(drawn[position + step])}
      />
      {children}
    </Card>
  );
};

export default TimeChart;
