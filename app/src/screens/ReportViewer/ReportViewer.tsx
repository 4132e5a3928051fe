import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/types';
import ReportPages from './ReportPages';

const ReportViewer = ({ route }: RouteProps<'ReportViewer'>): ReactElement => {
  const { t } = useTranslation();
  const report = useRecord('reports', route.params.id);
  if (report) return <ReportPages report={report} />;
  return (
    <Screen title={t('clinic.reports.title')}>
      {report === null ? (
        <EmptyState icon="file-document-outline" message={t('clinic.removed')} hint={t('common.goneHint')} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default ReportViewer;
