import type { LocalDate } from '@protocol/core/calendar';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen, TextTabs } from '../../components';
import { useDayCounts } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import DayView from './DayView';
import PeriodView from './PeriodView';

const VIEWS = ['period', 'day'] as const;

const Sensor = ({ route }: RouteProps<'Sensor'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counts = useDayCounts('sensor-days');
  const dates = useMemo(() => [...(counts?.keys() ?? [])], [counts]);
  const [view, setView] = useState<(typeof VIEWS)[number]>(route.params?.date ? 'day' : 'period');
  const [date, setDate] = useState<LocalDate | undefined>(route.params?.date);
  const [first, last] = [dates[0], dates.at(-1)];
  return (
    <Screen title={t('sensor.title')}>
      {!counts && <Loading />}
      {counts?.size === 0 && (
        <EmptyState
          icon="chart-bell-curve"
          message={t('sensor.none')}
          hint={t('sensor.noneHint')}
          action={{ label: t('sensor.import'), onPress: () => navigation.navigate('ImportReadings') }}
        />
      )}
      {first && last && (
        <>
          <TextTabs
            label={t('sensor.view')}
            options={VIEWS.map((value) => ({ value, label: t(`sensor.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view === 'period' ? (
            <PeriodView worn={{ from: first, to: last }} />
          ) : (
            <DayView date={date ?? last} dates={dates} onChange={setDate} />
          )}
        </>
      )}
    </Screen>
  );
};

export default Sensor;
