import { dateOf } from '@protocol/core/calendar';
import type { Report } from '@protocol/core/records';
import { toByteArray } from 'base64-js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NotFetched from '../../clinic/NotFetched';
import { useReportFile } from '../../clinic/useClinicFiles';
import { Button, Loading, Screen, showBanner } from '../../components';
import PdfView from '../../device/pdfView';
import { shareFile } from '../../device/share';

const ReportPages = ({ report }: { report: Report }): ReactElement => {
  const { t } = useTranslation();
  const { value: base64, retry } = useReportFile(report.filePath);
  const title = t(`clinic.reports.types.${report.type}`);
  if (!base64) return <Screen title={title}>{base64 === null ? <NotFetched onRetry={retry} /> : <Loading />}</Screen>;
  const share = (): void => {
    const name = `${report.type}-report-${dateOf(report.publishedAt)}.pdf`;
    shareFile({ name, mimeType: 'application/pdf', data: toByteArray(base64) }).catch(() =>
      showBanner({ tone: 'danger', message: t('clinic.reports.shareFailed') }),
    );
  };
  return (
    <Screen
      title={title}
      scroll={false}
      footer={<Button icon="share-variant" label={t('clinic.reports.share')} onPress={share} />}
    >
      <PdfView title={report.title} base64={base64} failureText={t('clinic.reports.damaged')} />
    </Screen>
  );
};

export default ReportPages;
