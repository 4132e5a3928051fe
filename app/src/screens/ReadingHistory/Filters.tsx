import type { DateRange } from '@protocol/core/calendar';
import { READING_CONTEXTS, UNITS } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, MenuRow, Sheet, SingleChoice, SwitchRow, Text, trySaving } from '../../components';
import { PERIOD_DAYS, type HistoryFilter, type Period } from '../../hooks/useReadingHistory';
import { useDayCounts } from '../../hooks/useRecords';
import { changeUser, useUser } from '../../hooks/useUser';
import { formatMediumDate } from '../../locales/format';
import { styles } from './styles';

const SOURCES = ['fingerStick', 'manual', 'import'] as const;
const PERIODS = Object.keys(PERIOD_DAYS) as Period[];
// A wearable gives 288 values a day, so its history is paged through in shorter periods.
const WEARABLE_PERIODS = PERIODS.filter((period) => PERIOD_DAYS[period] <= PERIOD_DAYS.quarter);

interface FiltersProps {
  filter: HistoryFilter;
  range: DateRange;
  onChange: (changes: Partial<HistoryFilter>) => void;
}

const Filters = ({
  filter: { type, context, source, period, periodsBack },
  range,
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
    type && t(`readings.history.sources.${source}`),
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
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t('readings.history.earlier')}
          disabled={period === 'all'}
          onPress={() => onChange({ periodsBack: periodsBack + 1 })}
        />
        <Text variant="label" centered aria-live="polite" style={styles.dates}>
          {[...new Set([range.from, range.to])].map(formatMediumDate).join(' – ')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('readings.history.later')}
          disabled={periodsBack === 0}
          onPress={() => onChange({ periodsBack: periodsBack - 1 })}
        />
      </View>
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
          onChange={(value) => trySaving(() => changeUser({ glucoseUnit: value }))}
        />
      </Sheet>
    </>
  );
};

export default Filters;
