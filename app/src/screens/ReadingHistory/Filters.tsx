import type { DateRange } from '@protocol/core/calendar';
import { READING_CONTEXTS, UNITS } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeProfile } from '../../account/profile';
import { Button, MenuRow, Sheet, SingleChoice, SwitchRow, trySaving } from '../../components';
import Pager from '../../components/Pager';
import { useDayCounts } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import { formatRange } from '../../locales/formatRange';
import { replica } from '../../store';
import { PERIOD_DAYS, type HistoryFilter, type Period } from './useReadingHistory';

const SOURCES = ['fingerStick', 'manual', 'import'] as const;
const PERIODS = Object.keys(PERIOD_DAYS) as Period[];
// A wearable gives 288 values a day, so its history is paged through in shorter periods.
const WEARABLE_PERIODS = PERIODS.filter((period) => PERIOD_DAYS[period] <= PERIOD_DAYS.quarter);

interface FiltersProps {
  filter: HistoryFilter;
  range: DateRange;
  hasEarlier: boolean;
  onChange: (changes: Partial<HistoryFilter>) => void;
}

const Filters = ({
  filter: { type, context, source, period, periodsBack },
  range,
  hasEarlier,
  onChange,
}: FiltersProps): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const hasWearable = Boolean(useDayCounts('sensor-readings')?.size);
  const isWearable = source === 'wearable';
  const close = (): void => setIsOpen(false);
  const chosen = [
    t(`readings.history.periods.${period}`),
    type && source !== 'fingerStick' && t(`readings.history.sources.${source}`),
    context !== 'any' && t(`readings.contexts.${context}`),
  ];

  return (
    <>
      <MenuRow
        icon="tune"
        label={t('readings.history.filters')}
        detail={chosen.filter(Boolean).join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {type === 'glucose' && hasWearable && (
        <SwitchRow
          label={t('readings.history.showWearable')}
          value={isWearable}
          onChange={(on) =>
            onChange({
              source: on ? 'wearable' : 'fingerStick',
              period: on ? 'day' : 'month',
              context: 'any',
              periodsBack: 0,
            })
          }
        />
      )}
      <Pager
        title={formatRange(range)}
        labels={[t('readings.history.earlier'), t('readings.history.later')]}
        hasEarlier={period !== 'all' && hasEarlier}
        hasLater={periodsBack > 0}
        onStep={(step) => onChange({ periodsBack: periodsBack - step })}
      />
      <Sheet
        visible={isOpen}
        title={t('readings.history.filters')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <SingleChoice
          label={t('readings.history.period')}
          options={(isWearable ? WEARABLE_PERIODS : PERIODS).map((value) => ({
            value,
            label: t(`readings.history.periods.${value}`),
          }))}
          value={period}
          onChange={(value) => onChange({ period: value, periodsBack: 0 })}
        />
        {type && !isWearable && (
          <>
            <SingleChoice<HistoryFilter['context']>
              label={t('readings.context')}
              options={[
                { value: 'any', label: t('readings.history.anyContext') },
                ...READING_CONTEXTS.map((value) => ({ value, label: t(`readings.contexts.${value}`) })),
              ]}
              value={context}
              onChange={(value) => onChange({ context: value })}
            />
            <SingleChoice
              label={t('readings.history.source')}
              options={SOURCES.map((value) => ({ value, label: t(`readings.history.sources.${value}`) }))}
              value={source}
              onChange={(value) => onChange({ source: value })}
            />
          </>
        )}
        <SingleChoice
          label={t('readings.history.glucoseUnit')}
          options={UNITS.map((value) => ({ value, label: value }))}
          value={glucoseUnit}
          onChange={(value) => trySaving(() => changeProfile(replica, { glucoseUnit: value }))}
        />
      </Sheet>
    </>
  );
};

export default Filters;
