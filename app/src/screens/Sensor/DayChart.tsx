import { convertGlucose } from '@protocol/core/readings';
import { SENSOR_BANDS } from '@protocol/core/sensor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Card, Text } from '../../components';
import ChartFrame from '../../components/charts/ChartFrame';
import { colors, fonts, opacities, typeScale } from '../../constants/theme';
import { formatNumber, formatTime } from '../../locales/format';
import { useSensorUnit } from './useSensorUnit';

const HEIGHT = 230;
const PLOT = { left: 34, right: 10, top: 26, bottom: HEIGHT - 26 };
const DAY_MINUTES = 24 * 60;
const MARK_RADIUS = 11;
const BAND = SENSOR_BANDS.from70To140;
const LEVEL_STEPS = { 'mg/dL': [20, 50, 100], 'mmol/L': [1, 2, 5] };
const MOST_LEVEL_LINES = 6;
const NARROW = 270;
const LABEL = { fill: colors.secondary, fontFamily: fonts.regular, fontSize: typeScale.caption.size };

/** Levels are in mg/dL. */
interface DayPoint {
  minute: number;
  level: number;
  spread?: { lower: number; upper: number };
}

interface DayChartProps {
  title: string;
  hint: string;
  /** In time order, and at least one. */
  points: readonly DayPoint[];
  /** In minutes. The line breaks between points that are further apart. */
  longestStep: number;
  /** Minutes of the day, which are numbered from 1. */
  marks?: readonly number[];
}

const clockTimeAt = (minute: number): string =>
  formatTime([minute / 60, minute % 60].map((part) => String(Math.floor(part)).padStart(2, '0')).join(':'));

/** The line also breaks where the clocks go back. */
const stretchesOf = (points: readonly DayPoint[], longestStep: number): DayPoint[][] => {
  const stretches: DayPoint[][] = [];
  points.forEach((point, place) => {
    const step = point.minute - (points[place - 1]?.minute ?? -Infinity);
    if (step < 0 || step > longestStep) stretches.push([]);
    stretches.at(-1)?.push(point);
  });
  return stretches;
};

/** Glucose from midnight to midnight. */
const DayChart = ({ title, hint, points, longestStep, marks = [] }: DayChartProps): ReactElement => {
  const { t } = useTranslation();
  const { unit, formatWithUnit, formatBand } = useSensorUnit();
  const lowest = points.reduce((best, point) => (point.level < best.level ? point : best));
  const highest = points.reduce((best, point) => (point.level > best.level ? point : best));
  const shown = (level: number): number => convertGlucose(level, 'mg/dL', unit);
  const least = shown(points.reduce((end, { level, spread }) => Math.min(end, spread?.lower ?? level), BAND.min));
  const most = shown(points.reduce((end, { level, spread }) => Math.max(end, spread?.upper ?? level), BAND.max));
  const steps = LEVEL_STEPS[unit];
  const step = steps.find((each) => (most - least) / each < MOST_LEVEL_LINES) ?? Math.max(...steps);
  const [bottom, top] = [Math.floor(least / step) * step, Math.ceil(most / step) * step];
  const lines = Array.from({ length: (top - bottom) / step + 1 }, (_, place) => bottom + place * step);

  const draw = (width: number): ReactElement => {
    const right = width - PLOT.right;
    const xOf = (minute: number): number => PLOT.left + ((right - PLOT.left) * minute) / DAY_MINUTES;
    const yOfShown = (level: number): number =>
      PLOT.bottom - ((PLOT.bottom - PLOT.top) * (level - bottom)) / (top - bottom);
    const yOf = (level: number): number => yOfShown(shown(level));
    const at = (minute: number, level: number): string => `${xOf(minute).toFixed(1)} ${yOf(level).toFixed(1)}`;
    const stretches = stretchesOf(points, longestStep);
    // The closing step of no length draws a lone value as a dot.
    const line = stretches.map((some) => `M${some.map(({ minute, level }) => at(minute, level)).join('L')}l0 0`);
    const shade = stretches.map((some) => {
      const edge = (name: 'lower' | 'upper'): string[] =>
        some.map(({ minute, level, spread }) => at(minute, spread?.[name] ?? level));
      return `M${[...edge('upper'), ...edge('lower').reverse()].join('L')}Z`;
    });
    return (
      <Svg width={width} height={HEIGHT}>
        <Rect
          x={PLOT.left}
          y={yOf(BAND.max)}
          width={right - PLOT.left}
          height={yOf(BAND.min) - yOf(BAND.max)}
          fill={colors.good}
          opacity={opacities.glow}
        />
        {lines.map((level) => (
          <G key={level}>
            <Line x1={PLOT.left} x2={right} y1={yOfShown(level)} y2={yOfShown(level)} stroke={colors.divider} />
            <SvgText {...LABEL} x={PLOT.left - 6} y={yOfShown(level) + 5} textAnchor="end">
              {formatNumber(level)}
            </SvgText>
          </G>
        ))}
        {(width < NARROW ? [6, 18] : [6, 12, 18]).map((hour) => (
          <G key={hour} transform={`translate(${xOf(hour * 60)})`}>
            <Line y1={PLOT.top} y2={PLOT.bottom + 4} stroke={colors.divider} />
            <SvgText {...LABEL} y={HEIGHT - 5} textAnchor="middle">
              {clockTimeAt(hour * 60)}
            </SvgText>
          </G>
        ))}
        {lowest.spread && <Path d={shade.join('')} fill={colors.cyan} opacity={2 * opacities.glow} />}
        {marks.map((minute, place) => (
          <G key={place} transform={`translate(${xOf(minute)})`}>
            <Line y1={MARK_RADIUS} y2={PLOT.bottom} stroke={colors.fair} strokeDasharray="3 4" />
            <Circle cy={MARK_RADIUS} r={MARK_RADIUS} fill={colors.fair} />
            <SvgText {...LABEL} fill={colors.page} fontFamily={fonts.bold} y={16} textAnchor="middle">
              {formatNumber(place + 1)}
            </SvgText>
          </G>
        ))}
        <Path
          d={line.join('')}
          fill="none"
          stroke={colors.cyan}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
  const summary = t('sensor.summary', {
    title,
    lowest: formatWithUnit(lowest.level),
    lowestAt: clockTimeAt(lowest.minute),
    highest: formatWithUnit(highest.level),
    highestAt: clockTimeAt(highest.minute),
  });

  return (
    <Card>
      <Text variant="strong" heading={2}>
        {title}
      </Text>
      <ChartFrame summary={summary} height={HEIGHT}>
        {draw}
      </ChartFrame>
      <Text variant="detail" color="secondary">
        {hint} {t('sensor.band', { range: formatBand(BAND) })}
      </Text>
    </Card>
  );
};

export default DayChart;
