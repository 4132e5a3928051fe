import { isFastingGlucose } from '@protocol/core/readings';
import type { Reading, ReadingType } from '@protocol/core/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '../../components';
import Statistics from './Statistics';

interface TypeFiguresProps {
  type: ReadingType;
  readings: readonly Reading[];
  unfiltered: readonly Reading[];
}

const TypeFigures = ({ type, readings, unfiltered }: TypeFiguresProps): ReactElement => {
  const { t } = useTranslation();
  const fasting = useMemo(() => readings.filter(isFastingGlucose), [readings]);
  return (
    <>
      <Statistics type="glucose" group="fasting" readings={fasting} unfiltered={unfiltered} />
      {fasting.length < readings.length && (
        <Statistics type={type} group={type} readings={readings} unfiltered={unfiltered} />
      )}
      <Text variant="detail" color="secondary">
        {t('readings.history.medianHint')}
      </Text>
      <Section title={t('readings.history.list')} />
    </>
  );
};

export default TypeFigures;
