import type { Report } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NothingPublished from '../../clinic/NothingPublished';
import { useReports } from '../../clinic/useClinicRecords';
import { usePublishedDate } from '../../clinic/usePublishedDate';
import { Button, Loading, MenuRow, Screen, Section } from '../../components';
import { formatFullDate } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const PAST_AT_A_TIME = 12;

const Reports = (): ReactElement => {
  const { t } = useTranslation();
  const publishedOn = usePublishedDate();
  const navigation = useAppNavigation();
  const reports = useReports();
  const [shown, setShown] = useState(PAST_AT_A_TIME);
  const row = ({ id, title, type, publishedAt, isCurrent }: Report): ReactElement => (
    <MenuRow
      key={id}
      icon="file-document-outline"
      tone={isCurrent ? 'info' : undefined}
      label={title}
      detail={`${t(`clinic.reports.types.${type}`)}\n${formatFullDate(publishedOn({ publishedAt }))}`}
      onPress={() => navigation.navigate('ReportViewer', { id })}
    />
  );
  const current = reports?.filter(({ isCurrent }) => isCurrent) ?? [];
  const past = reports?.filter(({ isCurrent }) => !isCurrent) ?? [];
  return (
    <Screen title={t('clinic.reports.title')}>
      {!reports && <Loading />}
      {reports?.length === 0 && <NothingPublished icon="file-document-outline" message={t('clinic.reports.empty')} />}
      {current.length > 0 && <Section title={t('clinic.reports.current')}>{current.map(row)}</Section>}
      {past.length > 0 && <Section title={t('clinic.reports.past')}>{past.slice(0, shown).map(row)}</Section>}
      {past.length > shown && (
        <Button variant="secondary" label={t('clinic.reports.older')} onPress={() => setShown(2 * shown)} />
      )}
    </Screen>
  );
};

export default Reports;
