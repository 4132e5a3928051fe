import { fromDayNumber, monthOf, type LocalDate } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, DateSheet, EmptyState, ListScreen, Loading, Notice, Section, TextTabs } from '../../components';
import { space } from '../../constants/theme';
import { useLatestDay } from '../../hooks/useToday';
import { formatFullDate, formatMonth } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import DayRow from '../../progress/DayRow';
import { HISTORY_FILTERS, useHistoryDays, type HistoryFilter } from './useHistoryDays';

const History = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastDay = useLatestDay();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  // A jump starts the list at that date, so nothing in between is ever laid out.
  const [jumpedTo, setJumpedTo] = useState<LocalDate>();
  const [isJumping, setIsJumping] = useState(false);
  const until = jumpedTo ?? lastDay;
  const { days, firstDay, logs } = useHistoryDays(filter, until);

  const renderDay = ({ item, index }: { item: number; index: number }): ReactElement => {
    const date = fromDayNumber(item);
    const above = days?.[index - 1];
    const opensMonth = above === undefined || monthOf(fromDayNumber(above)) !== monthOf(date);
    return (
      <View testID="history-day" style={styles.day}>
        {opensMonth && <Section title={formatMonth(date)} />}
        <DayRow date={date} logs={logs} />
      </View>
    );
  };

  return (
    <ListScreen
      title={t('history.title')}
      data={days}
      keyExtractor={String}
      renderItem={renderDay}
      ListEmptyComponent={
        days ? <EmptyState icon="history" message={t('history.noDays')} hint={t('history.noDaysHint')} /> : <Loading />
      }
    >
      <View style={styles.actions}>
        <Button variant="link" icon="calendar-search" label={t('history.jump')} onPress={() => setIsJumping(true)} />
        <Button
          variant="link"
          icon="export-variant"
          label={t('history.export')}
          onPress={() => navigation.navigate('ExportTasks')}
        />
      </View>
      <View style={styles.filters}>
        <TextTabs
          label={t('history.show')}
          options={HISTORY_FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {!!jumpedTo && (
        <Notice
          message={t('history.showingFrom', { date: formatFullDate(jumpedTo) })}
          action={{ label: t('today.backToToday'), onPress: () => setJumpedTo(undefined) }}
        />
      )}
      {isJumping && (
        <DateSheet
          title={t('history.jump')}
          confirmLabel={t('history.go')}
          date={until}
          within={{ from: firstDay, to: lastDay }}
          onChoose={(date) => setJumpedTo(date === lastDay ? undefined : date)}
          onClose={() => setIsJumping(false)}
        />
      )}
    </ListScreen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: -space.md },
  // Five filters just fit one line of the narrowest phone.
  filters: { marginHorizontal: -space.sm },
  day: { gap: space.sm },
});

export default History;
