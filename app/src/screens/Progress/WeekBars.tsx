import type { LocalDate } from '@protocol/core/calendar';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { CHART_THEME } from '../../components/charts/chartTheme';
import { colors } from '../../constants/theme';
import { formatPercent, formatShortDate } from '../../locales/format';
import { lookOfShare } from '../../progress/tally';
import type { RatedWeek } from '../../progress/useProgress';

const HEIGHT = 200;
// A week at 0 % keeps a stub, so that it differs from a blank week's gap.
const LEAST_BAR = 3;

interface WeekBarsProps {
  weeks: RatedWeek[];
  label: string;
  onOpen: (monday: LocalDate) => void;
}

const WeekBars = ({ weeks, label, onOpen }: WeekBarsProps): ReactElement => {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="weeks-chart"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      {width > 0 && (
        <BarChart
          data={weeks.map((week) => ({ monday: week.monday, percent: week.percent, color: lookOfShare(week)?.color }))}
          xKey="monday"
          yKey="percent"
          yDomain={[0, 100]}
          yTickCount={3}
          width={width}
          height={HEIGHT}
          theme={CHART_THEME}
          legend={false}
          tooltip={false}
          selectionAnimation={false}
          accessibilityLabel={label}
          formatXLabel={(monday) => formatShortDate(String(monday))}
          formatYLabel={formatPercent}
          interaction={{ mode: 'tap', onSelect: ({ raw }) => raw && onOpen(raw.monday) }}
          renderBar={({ bar }) => {
            const height = Math.max(LEAST_BAR, bar.height);
            return (
              <Rect
                x={bar.x}
                y={bar.baselineY - height}
                width={bar.width}
                height={height}
                rx={4}
                fill={colors[bar.raw?.color ?? 'muted']}
              />
            );
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ chart: { height: HEIGHT } });

export default memo(WeekBars);
