import { monthsIn, type LocalDate, type Month } from '@protocol/core/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ListScreen, Text } from '../../components';
import { space } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatMonth } from '../../locales/format';
import MonthGrid, { Legend } from '../../progress/MonthGrid';
import { monthInWords } from '../../progress/tally';
import { GRADE_LEGEND, useMonth } from '../../progress/useMonth';
import { usePlanStart } from '../../progress/useProgress';

const MonthCard = memo(({ month, today }: { month: Month; today: LocalDate }): ReactElement => {
  const { t } = useTranslation();
  const { share, marks } = useMonth(month) ?? {};
  const title = formatMonth(`${month}-01`);
  return (
    <Card aria-label={title} style={styles.card}>
      <View style={styles.words}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {share ? monthInWords(t, share) : t('common.loading')}
        </Text>
      </View>
      <MonthGrid month={month} today={today} marks={marks} />
      <Legend always={GRADE_LEGEND} marks={marks} />
    </Card>
  );
});

/** Every month of the plan, the latest first. Each works out its own days. */
const Calendar = (): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListScreen
      title={t('progress.calendar')}
      data={monthsIn({ from: usePlanStart(), to: today }).reverse()}
      keyExtractor={String}
      renderItem={({ item }) => <MonthCard month={item} today={today} />}
    />
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 2, gap: space.sm },
  words: { paddingHorizontal: space.lg - 2 },
});

export default Calendar;
