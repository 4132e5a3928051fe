import { READING_CONTEXTS, UNITS } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeProfile } from '../../account/profile';
import { Button, MenuRow, Sheet, SingleChoice, trySaving } from '../../components';
import { useUser } from '../../hooks/useUser';
import { replica } from '../../store';
import { PERIOD_DAYS, type HistoryFilter, type Period } from './useReadingHistory';

const SOURCES = ['fingerStick', 'manual', 'import'] as const;
const PERIODS = Object.keys(PERIOD_DAYS) as Period[];

interface FiltersProps {
  filter: HistoryFilter;
  onChange: (changes: Partial<HistoryFilter>) => void;
}

const Filters = ({ filter: { type, context, source, period }, onChange }: FiltersProps): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const [isOpen, setIsOpen] = useState(false);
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
      <Sheet
        visible={isOpen}
        title={t('readings.history.filters')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <SingleChoice
          label={t('readings.history.period')}
          options={PERIODS.map((value) => ({
            value,
            label: t(`readings.history.periods.${value}`),
          }))}
          value={period}
          onChange={(value) => onChange({ period: value, periodsBack: 0 })}
        />
        {type && (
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
