import { monthOf, shiftMonth, type LocalDate, type Month } from '@protocol/core/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../components';
import Pager from '../components/Pager';
import type { Look } from '../constants/grades';
import { space } from '../constants/theme';
import { formatMonth } from '../locales/format';
import MonthGrid, { Legend, type DayMarks } from './MonthGrid';

interface MonthCalendarProps {
  month: Month;
  marks?: DayMarks;
  legend: readonly Look[];
  firstDay: LocalDate;
  today: LocalDate;
  onChange: (month: Month) => void;
}

/** One month, between arrows. */
const MonthCalendar = ({ month, marks, legend, firstDay, today, onChange }: MonthCalendarProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Pager
        title={formatMonth(`${month}-01`)}
        labels={[t('progress.previousMonth'), t('progress.nextMonth')]}
        hasEarlier={month > monthOf(firstDay)}
        hasLater={month < monthOf(today)}
        onStep={(step) => onChange(shiftMonth(month, step))}
      />
      <MonthGrid month={month} today={today} marks={marks} />
      <Legend always={legend} marks={marks} />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingHorizontal: 2, paddingTop: space.xs, gap: space.sm } });

export default memo(MonthCalendar);
