import { fromDayNumber, monthOf, type LocalDate } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, DateField, EmptyState, ListScreen, Loading, Notice, Section, Sheet, TextTabs } from '../../components';
import { space } from '../../constants/theme';
import { HISTORY_FILTERS, useHistoryDays, type HistoryFilter } from '../../hooks/useHistoryDays';
import { useToday } from '../../hooks/useToday';
import { formatFullDate, formatMonth } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import DayRow from '../shared/progress/DayRow';

const History = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  // A jump starts the list at that date, so nothing in between is ever laid out.
  const [jumpedTo, setJumpedTo] = useState<LocalDate>();
  const [draft, setDraft] = useState<LocalDate>();
  const until = jumpedTo ?? today;
  const { days, firstDay, logs } = useHistoryDays(filter, until);

  const jump = (): void => {
    setJumpedTo(draft === today ? undefined : draft);
    setDraft(undefined);
  };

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
        <Button variant="link" icon="calendar-search" label={t('history.jump')} onPress={() => setDraft(until)} />
        <Button
          variant="link"
          icon="export-variant"
          label={t('history.export.open')}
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
          action={{ label: t('history.backToToday'), onPress: () => setJumpedTo(undefined) }}
        />
      )}
      <Sheet
        visible={!!draft}
        title={t('history.jump')}
        onClose={() => setDraft(undefined)}
        footer={<Button label={t('history.go')} onPress={jump} />}
      >
        <DateField label={t('history.date')} value={draft ?? until} min={firstDay} max={today} onChange={setDraft} />
      </Sheet>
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
