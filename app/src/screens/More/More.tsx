import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SyncNotices from '../../account/SyncNotices';
import { noteNewsSeen, useClinicNews } from '../../clinic/clinicNews';
import { MenuRow, Pill, Screen, Section, Text, trySaving } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const CLINIC_ROWS = [
  { route: 'Reports', icon: 'file-document-outline', label: 'clinic.reports.title', news: 'reports' },
  { route: 'Assessments', icon: 'brain', label: 'clinic.assessments.title', news: 'assessments' },
  { route: 'CareTeam', icon: 'account-group-outline', label: 'clinic.careTeam.title' },
  { route: 'Forums', icon: 'forum-outline', label: 'clinic.forums.title' },
] as const;

const RECORD_ROWS = [
  { route: 'CurrentPlan', icon: 'clipboard-list-outline', label: 'currentPlan.title', detail: 'currentPlan.hint' },
  { route: 'ReadingHistory', icon: 'water-outline', label: 'more.readings', detail: 'more.readingsDetail' },
  { route: 'VisitSummary', icon: 'file-chart-outline', label: 'more.visitSummary', detail: 'more.visitSummaryDetail' },
  { route: 'DaysAway', icon: 'bag-suitcase-outline', label: 'more.daysAway', detail: 'more.daysAwayDetail' },
] as const;

const OWN_ROWS = [
  { route: 'Devices', icon: 'watch', label: 'devices.title', detail: 'devices.menuDetail' },
  { route: 'Settings', icon: 'cog-outline', label: 'settings.title', detail: 'more.settingsDetail' },
] as const;

type Row = (typeof CLINIC_ROWS | typeof RECORD_ROWS | typeof OWN_ROWS)[number];

const More = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const news = useClinicNews();
  const toRow = (row: Row): ReactElement => {
    const kind = 'news' in row ? row.news : undefined;
    const newest = kind && news[kind];
    const open = (): void => {
      if (kind && newest) void trySaving(() => noteNewsSeen(kind, newest));
      navigation.navigate(row.route);
    };
    return (
      <MenuRow
        key={row.route}
        icon={row.icon}
        label={t(row.label)}
        detail={'detail' in row ? t(row.detail) : undefined}
        // The line above the rows says it to a screen reader, so the row keeps its name.
        trailing={
          !!newest && (
            <View aria-hidden>
              <Pill tone="fair" label={t('more.isNew')} />
            </View>
          )
        }
        onPress={open}
      />
    );
  };
  const told = (['reports', 'assessments'] as const).filter((kind) => news[kind]).map((kind) => t(`more.news.${kind}`));
  return (
    <Screen title={t('more.title')}>
      <SyncNotices />
      <Section title={t('more.clinic')}>
        {told.length > 0 && <Text color="fair">{told.join(' ')}</Text>}
        {CLINIC_ROWS.map(toRow)}
      </Section>
      <Section title={t('more.records')}>{RECORD_ROWS.map(toRow)}</Section>
      <Section title={t('more.app')}>{OWN_ROWS.map(toRow)}</Section>
    </Screen>
  );
};

export default More;
