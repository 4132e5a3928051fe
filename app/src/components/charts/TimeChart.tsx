import { thinPoints, type TimePoint } from '@protocol/core/readings';
import type { ValueRange } from '@protocol/core/records';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { colors, fonts, opacities, space, typeScale } from '../../constants/theme';
import { formatNumber } from '../../locales/format';
import Card from '../Card';
import IconButton from '../IconButton';
import Text from '../Text';

const HEIGHT = 180;
const MOST_POINTS = 240;
const MOST_DOTS = 40;

const THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.divider,
  axis: colors.outline,
  text: colors.text,
  mutedText: colors.secondary,
  typography: { fontFamily: fonts.regular, axisLabelSize: typeScale.caption.size },
};

interface TimeChartProps<Point> {
  title: string;
  /** Oldest first, with finite values. Any number of them. */
  points: readonly Point[];
  color: string;
  band?: ValueRange;
  formatValue: (value: number) => string;
  formatWhen: (point: Point) => string;
  /** A shorter form for the two ends of the time axis. */
  formatEnd?: (point: Point) => string;
  /** Notes under the chart. */
  children?: ReactNode;
}

/** A line over a true time axis. A tap or the arrows choose a point, which is then given in words. */
const TimeChart = <Point extends TimePoint>({
  title,
  points,
  color,
  band,
  formatValue,
  formatWhen,
  formatEnd = formatWhen,
  children,
}: TimeChartProps<Point>): ReactElement => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [chosenPoint, choose] = useState<Point>();
  const drawn = useMemo(() => thinPoints(points, MOST_POINTS), [points]);
  const data = useMemo(() => drawn.map(({ time, value }) => ({ time: new Date(time), value })), [drawn]);
  const found = chosenPoint ? drawn.indexOf(chosenPoint) : -1;
  const position = found < 0 ? drawn.length - 1 : found;
  const [first, last, chosen] = [drawn[0], drawn[drawn.length - 1], drawn[position]];
  const heading = <Text variant="strong">{title}</Text>;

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
  const [bottom, top] = [Math.min(lowest, band?.min ?? lowest), Math.max(highest, band?.max ?? highest)];
  const margin = (top - bottom) / 20 || 1;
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
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.plot}>
          {width > 0 && (
            <LineChart
              data={data}
              xKey="time"
              series={[{ yKey: 'value', label: title, color, strokeWidth: drawn.length > MOST_DOTS ? 1.5 : 2.5 }]}
              width={width}
              height={HEIGHT}
              theme={THEME}
              curve="linear"
              decimation={false}
              showDots={drawn.length <= MOST_DOTS}
              legend={false}
              tooltip={false}
              crosshair
              showHorizontalGridLines
              labelStrategy="hide"
              yDomain={{ min: Math.max(Math.min(0, bottom), bottom - margin), max: top + margin, nice: true }}
              formatYLabel={(value) => formatNumber(value)}
              referenceBands={band && [{ y1: band.min, y2: band.max, color: colors.good, opacity: opacities.glow }]}
              selectedIndex={position}
              interaction={{ mode: 'tap', onSelect: ({ index }) => choose(drawn[index]) }}
            />
          )}
        </View>
        {first !== last && (
          <View style={styles.row}>
            <Text variant="caption" color="secondary" style={styles.fill}>
              {formatEnd(first)}
            </Text>
            <Text variant="caption" color="secondary" style={[styles.fill, styles.end]}>
              {formatEnd(last)}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('readings.chart.earlier')}
          disabled={chosen === first}
          onPress={() => choose(drawn[position - 1])}
        />
        <Text variant="label" centered aria-live="polite" style={styles.fill}>
          {`${formatValue(chosen.value)}\n${formatWhen(chosen)}`}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('readings.chart.later')}
          disabled={chosen === last}
          onPress={() => choose(drawn[position + 1])}
        />
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  plot: { height: HEIGHT, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  end: { textAlign: 'right' },
});

export default TimeChart;
