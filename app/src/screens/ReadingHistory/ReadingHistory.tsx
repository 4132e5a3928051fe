import { datesIn, earlierDate, laterDate, mondayOf, type LocalDate } from '@protocol/core/calendar';
import { glucoseKetoneIndexes, type IndexPair } from '@protocol/core/readings';
import { READING_TYPES, type Reading, type ReadingType } from '@protocol/core/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListScreen, Loading, MenuRow, Notice, TextTabs } from '../../components';
import Pager from '../../components/Pager';
import { READING_SYMBOLS } from '../../constants/symbols';
import { useDayCounts } from '../../hooks/useRecords';
import { formatRange } from '../../locales/formatRange';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlanStart } from '../../progress/useProgress';
import ReadingChart from '../../readings/ReadingChart';
import ReadingRow from '../../readings/ReadingRow';
import { useReadingList } from '../../readings/useReadingList';
import FilesMenu from './FilesMenu';
import Filters from './Filters';
import IndexOverview from './IndexOverview';
import IndexRow from './IndexRow';
import LatestReading from './LatestReading';
import TypeFigures from './TypeFigures';
import { useLatestOfType, useReadingHistory, type HistoryFilter } from './useReadingHistory';
import WeekRow from './WeekRow';

type Tab = ReadingType | 'index' | 'weeks';
/** A date stands for the week that begins on it. */
type Row = Reading | IndexPair | LocalDate;

const UNFILTERED = { context: 'any', source: 'fingerStick' } as const;

const keyOf = (row: Row): string => {
  if (typeof row === 'string') return row;
  return 'index' in row ? `index:${row.glucose.id}` : row.id;
};

const ReadingHistory = ({ route }: RouteProps<'ReadingHistory'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useReadingList();
  const [tab, setTab] = useState<Tab>(route.params?.type ?? 'ketone');
  const [choices, setChoices] = useState<HistoryFilter>({ ...UNFILTERED, period: 'month', periodsBack: 0 });
  const change = (changes: Partial<HistoryFilter>): void => setChoices({ ...choices, ...changes });
  const type = READING_TYPES.find((candidate) => candidate === tab);
  const filter = type ? { ...choices, type } : { ...choices, ...UNFILTERED };
  const { range, firstDate, readings, unfiltered = [] } = useReadingHistory(filter);
  const latest = useLatestOfType(type);
  const hasSensor = Boolean(useDayCounts('sensor-days')?.size);
  const planStart = usePlanStart();
  const since = tab === 'weeks' ? earlierDate(firstDate, planStart) : firstDate;
  const hasEarlier = since < range.from;
  const [from, to] = [laterDate(range.from, since), range.to];
  const pairs = useMemo(() => (tab === 'index' && readings ? glucoseKetoneIndexes(readings) : []), [tab, readings]);
  const rows = useMemo((): Row[] => {
    if (tab === 'weeks') return datesIn({ from: mondayOf(from), to }, 7).reverse();
    return tab === 'index' ? [...pairs].reverse() : (readings ?? []);
  }, [tab, from, to, pairs, readings]);

  const renderRow = ({ item }: { item: Row }): ReactElement => {
    if (typeof item === 'string') return <WeekRow monday={item} />;
    return 'index' in item ? <IndexRow {...item} /> : <ReadingRow reading={item} list={list} />;
  };

  const showAll = {
    label: t('readings.history.showAll'),
    onPress: (): void => change({ ...UNFILTERED, period: 'all', periodsBack: 0 }),
  };
  const add = (
    <Button
      icon="plus"
      label={t('readings.title')}
      onPress={() => navigation.navigate('ReadingEntry', { type: type ?? 'ketone' })}
    />
  );
  const hasNone = type && latest === null;

  return (
    <ListScreen
      title={t('readings.history.title')}
      actions={<FilesMenu />}
      footer={add}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
    >
      <TextTabs<Tab>
        label={t('readings.type')}
        options={[
          ...READING_TYPES.map((value) => ({ value, label: t(`readings.types.${value}`) })),
          { value: 'index', label: t('readings.history.indexTab') },
          { value: 'weeks', label: t('readings.history.weeksTab') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {latest && <LatestReading reading={latest} />}
      {hasSensor && (tab === 'glucose' || hasNone) && (
        <MenuRow
          icon="chart-bell-curve-cumulative"
          label={t('sensor.title')}
          onPress={() => navigation.navigate('Sensor', {})}
        />
      )}
      {hasNone ? (
        <EmptyState icon={READING_SYMBOLS[type].icon} message={t(`readings.history.noneYet.${type}`)} />
      ) : (
        <>
          <Pager
            title={formatRange(range)}
            labels={[t('readings.history.earlier'), t('readings.history.later')]}
            hasEarlier={filter.period !== 'all' && hasEarlier}
            hasLater={filter.periodsBack > 0}
            onStep={(step) => change({ periodsBack: filter.periodsBack - step })}
          />
          {!readings && <Loading />}
          {type && readings?.length === 0 && (
            <EmptyState icon={READING_SYMBOLS[type].icon} message={t('readings.history.empty')} action={showAll} />
          )}
          {type && !!readings?.length && <ReadingChart type={type} readings={readings} />}
          {tab === 'index' && readings && <IndexOverview pairs={pairs} />}
          <Filters filter={filter} onChange={change} />
        </>
      )}
      {latest && (
        <MenuRow
          icon="scale-balance"
          label={t('readings.habits.title')}
          detail={t('readings.habits.hint')}
          onPress={() => navigation.navigate('ReadingHabits')}
        />
      )}
      {type && !!readings?.length && <TypeFigures type={type} readings={readings} unfiltered={unfiltered} />}
      {tab === 'weeks' && <Notice message={t('readings.weeks.explanation')} />}
    </ListScreen>
  );
};

export default ReadingHistory;
