import { isFastingGlucose } from '@protocol/core/readings';
import type { Reading, ReadingType } from '@protocol/core/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '../../components';
import ReadingChart from '../../readings/ReadingChart';
import Statistics from './Statistics';

const TypeOverview = ({ type, readings }: { type: ReadingType; readings: readonly Reading[] }): ReactElement => {
  const { t } = useTranslation();
  const fasting = useMemo(() => readings.filter(isFastingGlucose), [readings]);
  return (
    <>
      <ReadingChart type={type} readings={readings} />
      <Statistics type="glucose" group="fasting" readings={fasting} />
      {fasting.length < readings.length && <Statistics type={type} group={type} readings={readings} />}
      <Text variant="detail" color="secondary">
        {t('readings.history.medianHint')}
      </Text>
      <Section title={t('readings.history.list')} />
    </>
  );
};

export default TypeOverview;
