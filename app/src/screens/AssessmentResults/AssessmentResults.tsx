import type { Assessment } from '@protocol/core/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAssessments } from '../../clinic/useClinicRecords';
import { Card, ListScreen, Loading, Text } from '../../components';
import { formatFullDate, formatNumber } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import { styles } from './styles';

const renderResult = ({ item: { takenAt, score, subscores } }: { item: Assessment }): ReactElement => (
  <Card aria-label={formatFullDate(takenAt)} style={styles.card}>
    <View accessible style={styles.line}>
      <Text variant="strong" style={styles.name}>
        {formatFullDate(takenAt)}
      </Text>
      <Text variant="title" color="cyan">
        {formatNumber(score)}
      </Text>
    </View>
    {Object.entries(subscores ?? {}).map(([name, value]) => (
      <View key={name} accessible style={[styles.line, styles.subscore]}>
        <Text color="secondary" style={styles.name}>
          {name}
        </Text>
        <Text variant="strong">{formatNumber(value)}</Text>
      </View>
    ))}
  </Card>
);

const AssessmentResults = ({ route }: RouteProps<'AssessmentResults'>): ReactElement => {
  const { t } = useTranslation();
  const { test } = route.params;
  const all = useAssessments();
  const results = useMemo(() => all?.filter((result) => result.test === test), [all, test]);
  return (
    <ListScreen
      title={t(`clinic.assessments.tests.${test}`)}
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={renderResult}
    >
      <Text color="secondary">{t(`clinic.assessments.scales.${test}`)}</Text>
      {!results && <Loading />}
    </ListScreen>
  );
};

export default AssessmentResults;
