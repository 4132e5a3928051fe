import type { DayAdherence, Grade } from '@protocol/core/adherence';
import { dayOfMonth, monthOf, shiftMonth, type LocalDate, type Month } from '@protocol/core/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Loading, Pill, Text } from '../../../components';
import { GRADES } from '../../../constants/grades';
import { colors, space, tones } from '../../../constants/theme';
import { formatMonth, formatWeekday } from '../../../locales/format';
import DayCell from './DayCell';
import Pager from './Pager';
import { gradeOfShare } from './tally';

const LEGEND: Grade[] = ['good', 'fair', 'low'];

interface MonthCalendarProps {
  month: Month;
  /** The whole weeks that the month touches. Undefined while they are being read. */
  days?: DayAdherence[];
  firstDay: LocalDate;
  today: LocalDate;
  onChange: (month: Month) => void;
}

const MonthCalendar = ({ month, days, firstDay, today, onChange }: MonthCalendarProps): ReactElement => {
  const { t } = useTranslation();
  const weeks = days && Array.from({ length: days.length / 7 }, (_, week) => days.slice(7 * week, 7 * week + 7));

  const renderDay = (day: DayAdherence): ReactElement => {
    if (monthOf(day.date) !== month) return <View key={day.date} style={[styles.column, styles.outside]} />;
    const grade = gradeOfShare(day);
    return (
      <DayCell
        key={day.date}
        day={day}
        today={today}
        style={[styles.day, grade && { backgroundColor: tones[grade].fill }]}
      >
        <Text variant="label" maxScale={1.3}>
          {dayOfMonth(day.date)}
        </Text>
        {grade && <Icon name={GRADES[grade].icon} size={16} color={tones[grade].accent} />}
      </DayCell>
    );
  };

  return (
    <Card style={styles.card}>
      <Pager
        title={formatMonth(`${month}-01`)}
        labels={[t('progress.previousMonth'), t('progress.nextMonth')]}
        hasEarlier={month > monthOf(firstDay)}
        hasLater={month < monthOf(today)}
        onStep={(step) => onChange(shiftMonth(month, step))}
      />
      <View>
        <View aria-hidden style={styles.week}>
          {weeks?.[0]?.map(({ date }) => (
            <Text key={date} variant="caption" color="secondary" centered maxScale={1} style={styles.column}>
              {formatWeekday(date, 'short')}
            </Text>
          ))}
        </View>
        {weeks?.map((week) => (
          <View key={week[0]?.date} style={styles.week}>
            {week.map(renderDay)}
          </View>
        )) ?? <Loading />}
      </View>
      <View style={styles.legend}>
        {LEGEND.map((grade) => (
          <Pill key={grade} tone={grade} icon={GRADES[grade].icon} label={t(GRADES[grade].labelKey)} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 2, paddingTop: space.xs, gap: space.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  outside: { borderWidth: 1.5, borderColor: colors.card },
  day: { minHeight: 50, paddingVertical: space.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});

export default memo(MonthCalendar);
