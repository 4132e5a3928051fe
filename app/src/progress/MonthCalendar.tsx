import { withToDo, type DayAdherence, type Share } from '@protocol/core/adherence';
import { dayOfMonth, monthOf, shiftMonth, type LocalDate, type Month } from '@protocol/core/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Loading, Text } from '../components';
import Pager from '../components/Pager';
import { GRADES, OUTCOMES, TO_DO, type Look } from '../constants/grades';
import { colors, space, tones } from '../constants/theme';
import { formatMonth, formatNumber, formatWeekday } from '../locales/format';
import DayCell from './DayCell';
import LookPill from './LookPill';
import { lookOfShare, shareInWords } from './tally';

const GRADE_LEGEND = [GRADES.good, GRADES.fair, GRADES.low];
const OUTCOME_LEGEND = [OUTCOMES.done, OUTCOMES.skipped, OUTCOMES.open];

const lookOfTask = ({ due, done, skipped, toDo }: DayAdherence & Share): Look | undefined => {
  if (due === 0) return undefined;
  if (done || skipped) return done ? OUTCOMES.done : OUTCOMES.skipped;
  return toDo ? TO_DO : OUTCOMES.open;
};

interface MonthCalendarProps {
  month: Month;
  /** The whole weeks that the month touches. Undefined while they are being read. */
  days?: DayAdherence[];
  /** The days count a single task, so each shows what became of it and has no grade. */
  oneTask?: boolean;
  firstDay: LocalDate;
  today: LocalDate;
  onChange: (month: Month) => void;
}

const MonthCalendar = ({ month, days, oneTask, firstDay, today, onChange }: MonthCalendarProps): ReactElement => {
  const { t } = useTranslation();
  const weeks = days && Array.from({ length: days.length / 7 }, (_, week) => days.slice(7 * week, 7 * week + 7));

  const renderDay = (day: DayAdherence): ReactElement => {
    const { date } = day;
    if (monthOf(date) !== month) return <View key={date} style={[styles.column, styles.outside]} />;
    const share = withToDo(day, [day], today);
    const look = oneTask ? lookOfTask(share) : lookOfShare(share);
    return (
      <DayCell
        key={date}
        date={date}
        today={today}
        spoken={oneTask && look ? t(look.labelKey) : shareInWords(t, share)}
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
        {(oneTask ? OUTCOME_LEGEND : GRADE_LEGEND).map((look) => (
          <LookPill key={look.labelKey} look={look} />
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
