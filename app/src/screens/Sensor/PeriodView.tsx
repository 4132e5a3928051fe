import { shiftDate, type DateRange } from '@protocol/core/calendar';
import { typicalDay, TYPICAL_SLOT_MINUTES } from '@protocol/core/sensor';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, SingleChoice } from '../../components';
import Pager from '../../components/Pager';
import { useRecordsBetween } from '../../hooks/useRecords';
import { formatRange } from '../../locales/formatRange';
import DayChart from './DayChart';
import Figures from './Figures';

const LENGTHS = [7, 14, 30, 90];

/** Periods end on the last day with values, since a file is often weeks old. */
const PeriodView = ({ worn }: { worn: DateRange }): ReactElement => {
  const { t } = useTranslation();
  const [{ length, back }, setPeriod] = useState({ length: 14, back: 0 });
  const range = { from: shiftDate(worn.to, 1 - length * (back + 1)), to: shiftDate(worn.to, -length * back) };
  const days = useRecordsBetween('sensor-days', range);
  const points = useMemo(
    () =>
      typicalDay(days ?? []).map(({ minute, median, lower, upper }) => ({
        minute: minute + TYPICAL_SLOT_MINUTES / 2,
        level: median,
        spread: { lower, upper },
      })),
    [days],
  );
  return (
    <>
      <Pager
        title={formatRange(range)}
        labels={[t('sensor.earlier'), t('sensor.later')]}
        hasEarlier={worn.from < range.from}
        hasLater={back > 0}
        onStep={(step) => setPeriod({ length, back: back - step })}
      />
      {!days && <Loading />}
      {days?.length === 0 && (
        <EmptyState icon="chart-bell-curve" message={t('sensor.emptyPeriod')} hint={t('sensor.emptyHint')} />
      )}
      {!!days?.length && (
        <Figures days={days} range={range}>
          <DayChart
            title={t('sensor.typical')}
            hint={t('sensor.typicalHint')}
            points={points}
            longestStep={TYPICAL_SLOT_MINUTES}
          />
        </Figures>
      )}
      <SingleChoice
        tiles
        label={t('sensor.length')}
        options={LENGTHS.map((count) => ({ value: count, label: t('sensor.days', { count }) }))}
        value={length}
        onChange={(chosen) => setPeriod({ length: chosen, back: 0 })}
      />
    </>
  );
};

export default PeriodView;
