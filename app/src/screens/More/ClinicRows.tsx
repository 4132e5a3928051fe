import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const ROWS = [
  { route: 'Reports', icon: 'file-document-outline', label: 'clinic.reports.title' },
  { route: 'Assessments', icon: 'brain', label: 'clinic.assessments.title' },
  { route: 'CareTeam', icon: 'account-group-outline', label: 'clinic.careTeam.title' },
  { route: 'Forums', icon: 'forum-outline', label: 'clinic.forums.title' },
] as const;

const ClinicRows = (): ReactElement[] => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return ROWS.map(({ route, icon, label }) => (
    <MenuRow key={route} icon={icon} label={t(label)} onPress={() => navigation.navigate(route)} />
  ));
};

export default ClinicRows;
