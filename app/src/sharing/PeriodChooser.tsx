import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, SingleChoice, Text } from '../components';
import { useLatestDay } from '../hooks/useToday';
import { formatRange } from '../locales/formatRange';
import type { Period, PeriodChoice } from './usePeriod';

const PeriodChooser = ({ period, choices }: { period: Period; choices: readonly PeriodChoice[] }): ReactElement => {
  const { t } = useTranslation();
  const lastDay = useLatestDay();
  const { choice, range, problem, choose, setDates } = period;
  return (
    <>
      <SingleChoice
        label={t('readingFiles.period.label')}
        options={choices.map((value) => ({ value, label: t(`readingFiles.period.${value}`) }))}
        value={choice}
        onChange={choose}
      />
      {choice === 'custom' ? (
        <>
          <DateField
            label={t('readingFiles.period.from')}
            value={range.from}
            max={lastDay}
            error={problem && t(`readingFiles.period.${problem}`)}
            onChange={(from) => setDates({ ...range, from })}
          />
          <DateField
            label={t('readingFiles.period.to')}
            value={range.to}
            max={lastDay}
            onChange={(to) => setDates({ ...range, to })}
          />
        </>
      ) : (
        <Text variant="strong">{formatRange(range)}</Text>
      )}
    </>
  );
};

export default PeriodChooser;
