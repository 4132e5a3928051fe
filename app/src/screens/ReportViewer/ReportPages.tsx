import type { Report } from '@protocol/core/records';
import { fromByteArray } from 'base64-js';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NotFetched from '../../clinic/NotFetched';
import { useReportFile } from '../../clinic/useClinicFiles';
import { usePublishedDate } from '../../clinic/usePublishedDate';
import { Button, Loading, Screen, showBanner, Text } from '../../components';
import { space } from '../../constants/theme';
import PdfView from '../../device/pdfView';
import { shareFile } from '../../device/share';
import { formatFullDate } from '../../locales/format';

const ReportPages = ({ report }: { report: Report }): ReactElement => {
  const { t } = useTranslation();
  const { value: bytes, retry } = useReportFile(report.filePath);
  const base64 = useMemo(() => bytes && fromByteArray(bytes), [bytes]);
  const date = usePublishedDate()(report);
  const title = t(`clinic.reports.types.${report.type}`);
  const heading = (
    <View>
      <Text testID="excerpt" variant="strong" heading={2} numberOfLines={2} maxScale={1.3}>
        {report.title}
      </Text>
      <Text variant="label" color={report.isCurrent ? 'secondary' : 'fair'} maxScale={1.3}>
        {t(report.isCurrent ? 'clinic.reports.isCurrent' : 'clinic.reports.isPast', { date: formatFullDate(date) })}
      </Text>
    </View>
  );
  if (!bytes || !base64) {
    return (
      <Screen title={title}>
        {heading}
        {bytes === null ? <NotFetched onRetry={retry} /> : <Loading />}
      </Screen>
    );
  }
  const share = (): void => {
    shareFile({ name: `${report.type}-report-${date}.pdf`, mimeType: 'application/pdf', data: bytes }).catch(() =>
      showBanner({ tone: 'danger', message: t('clinic.reports.shareFailed') }),
    );
  };
  return (
    <Screen
      title={title}
      scroll={false}
      footer={<Button icon="share-variant" label={t('clinic.reports.share')} onPress={share} />}
    >
      <View style={styles.heading}>{heading}</View>
      <PdfView title={report.title} base64={base64} failureText={t('clinic.reports.damaged')} />
    </Screen>
  );
};

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.gutter, paddingBottom: space.xs } });

export default ReportPages;
