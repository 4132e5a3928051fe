import { MONDAY_FIRST } from '@protocol/core/adherence';
import { EVERY_DAY } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoice, SingleChoice } from '../../components';
import { formatWeekdayNumber } from '../../locales/format';

const REPEATS = ['daily', 'chosen'] as const;

interface RepeatFieldProps {
  days: number[];
  error?: string;
  onChange: (days: number[]) => void;
}

const RepeatField = ({ days, error, onChange }: RepeatFieldProps): ReactElement => {
  const { t } = useTranslation();
  const [repeat, setRepeat] = useState<(typeof REPEATS)[number]>(days.length === EVERY_DAY.length ? 'daily' : 'chosen');
  return (
    <>
      <SingleChoice
        label={t('tasks.repeat')}
        options={REPEATS.map((value) => ({ value, label: t(`tasks.repeats.${value}`) }))}
        value={repeat}
        onChange={(chosen) => {
          if (chosen !== repeat) onChange(chosen === 'daily' ? [...EVERY_DAY] : []);
          setRepeat(chosen);
        }}
      />
      {repeat === 'chosen' && (
        <MultiChoice
          label={t('tasks.days')}
          error={error}
          options={MONDAY_FIRST.map((value) => ({
            value,
            label: formatWeekdayNumber(value, 'short'),
            spokenLabel: formatWeekdayNumber(value),
          }))}
          value={days}
          onChange={onChange}
        />
      )}
    </>
  );
};

export default RepeatField;
