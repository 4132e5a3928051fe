import { ASSESSMENT_TESTS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NothingPublished from '../../clinic/NothingPublished';
import { useAssessments } from '../../clinic/useClinicRecords';
import { Loading, Screen, Text } from '../../components';
import TestCard from './TestCard';

const Assessments = (): ReactElement => {
  const { t } = useTranslation();
  const results = useAssessments();
  return (
    <Screen title={t('clinic.assessments.title')}>
      {!results && <Loading />}
      {results?.length === 0 && <NothingPublished icon="brain" message={t('clinic.assessments.empty')} />}
      {!!results?.length && (
        <>
          <Text color="secondary">{t('clinic.assessments.noDiagnosis')}</Text>
          {ASSESSMENT_TESTS.map((test) => (
            <TestCard key={test} test={test} results={results.filter((result) => result.test === test)} />
          ))}
        </>
      )}
    </Screen>
  );
};

export default Assessments;
