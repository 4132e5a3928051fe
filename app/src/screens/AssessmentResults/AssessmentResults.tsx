import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loading, Screen, Text } from '../../components';
import { useAssessments } from '../../hooks/useClinicRecords';
import { formatFullDate, formatNumber } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';

const AssessmentResults = ({ route }: RouteProps<'AssessmentResults'>): ReactElement => {
  const { t } = useTranslation();
  const { test } = route.params;
  const results = useAssessments()?.filter((result) => result.test === test);
  return (
    <Screen title={t(`clinic.assessments.tests.${test}`)}>
      <Text color="secondary">{t(`clinic.assessments.scales.${test}`)}</Text>
      {!results && <Loading />}
      {results?.map(({ id, takenAt, score, subscores }) => (
        <Card key={id} aria-label={formatFullDate(takenAt)}>
          <Text variant="strong">{formatFullDate(takenAt)}</Text>
          <Text variant="hero">{formatNumber(score)}</Text>
          {Object.entries(subscores ?? {}).map(([name, value]) => (
            <Text key={name} color="secondary">{`${name}: ${formatNumber(value)}`}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
};

export default AssessmentResults;
