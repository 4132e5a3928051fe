import { wholeWeeksOf } from '@protocol/core/adherence';
import {
  datesIn,
  dayOfMonth,
  monthOf,
  rangeOfMonth,
  weekOf,
  type LocalDate,
  type Month,
} from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../components';
import type { Look } from '../constants/grades';
import { colors, space, tones } from '../constants/theme';
import { formatNumber, formatWeekday } from '../locales/format';
import DayCell from './DayCell';
import LookPill from './LookPill';

export interface DayMark {
  look?: Look;
  /** How the day went, for a screen reader. */
  spoken: string;
}

export type DayMarks = ReadonlyMap<LocalDate, DayMark>;

interface MonthGridProps {
  month: Month;
  today: LocalDate;
  /** Undefined while they are being read. */
  marks?: DayMarks;
}

/** Says in words what each sign means: those of `always`, and any other that the marks use. */
export const Legend = ({ always, marks }: { always: readonly Look[]; marks?: DayMarks }): ReactElement => (
  <View style={styles.legend}>
    {[...new Set([...always, ...[...(marks?.values() ?? [])].flatMap(({ look }) => look ?? [])])].map((look) => (
      <LookPill key={look.labelKey} look={look} />
    ))}
  </View>
);

/** A month's days, each shaded and with a sign. */
const MonthGrid = ({ month, today, marks }: MonthGridProps): ReactElement => {
  const weeks = datesIn(wholeWeeksOf(rangeOfMonth(month)), 7).map((monday) => datesIn(weekOf(monday)));

  const renderDay = (date: LocalDate): ReactElement => {
    if (monthOf(date) !== month) return <View key={date} style={[styles.column, styles.outside]} />;
    const { look, spoken = '' } = marks?.get(date) ?? {};
    return (
      <DayCell
        key={date}
        date={date}
        today={today}
        spoken={spoken}
        style={[styles.day, look && { backgroundColor: tones[look.tone].fill }]}
      >
        <Text variant="label" maxScale={1.5}>
          {formatNumber(dayOfMonth(date))}
        </Text>
        {look && <Icon name={look.icon} size={16} color={colors[look.color]} />}
      </DayCell>
    );
  };

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="secondary" centered maxScale={1} style={styles.column}>
            {formatWeekday(date, 'short')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  outside: { borderWidth: 1.5, borderColor: colors.card },
  day: { minHeight: 50, paddingVertical: space.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});

export default MonthGrid;
