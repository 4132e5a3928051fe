import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SyncNotices from '../../account/SyncNotices';
import { MenuRow, Screen, Section } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const CLINIC_ROWS = [
  { route: 'Reports', icon: 'file-document-outline', label: 'clinic.reports.title' },
  { route: 'Assessments', icon: 'brain', label: 'clinic.assessments.title' },
  { route: 'CareTeam', icon: 'account-group-outline', label: 'clinic.careTeam.title' },
  { route: 'Forums', icon: 'forum-outline', label: 'clinic.forums.title' },
] as const;

const OWN_ROWS = [
  { route: 'Devices', icon: 'watch', label: 'devices.title', detail: 'devices.menuDetail' },
  { route: 'Settings', icon: 'cog-outline', label: 'settings.title', detail: 'more.settingsDetail' },
] as const;

const More = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toRow = (row: (typeof CLINIC_ROWS | typeof OWN_ROWS)[number]): ReactElement => (
    <MenuRow
      key={row.route}
      icon={row.icon}
      label={t(row.label)}
      detail={'detail' in row ? t(row.detail) : undefined}
      onPress={() => navigation.navigate(row.route)}
    />
  );
  return (
    <Screen title={t('more.title')}>
      <SyncNotices />
      <Section title={t('more.clinic')}>{CLINIC_ROWS.map(toRow)}</Section>
      <Section title={t('more.app')}>{OWN_ROWS.map(toRow)}</Section>
    </Screen>
  );
};

export default More;
