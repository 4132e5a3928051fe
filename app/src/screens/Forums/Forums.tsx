import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '../../components';
import WebPage from '../../device/webPage';
import { useClinicConfig } from '../../hooks/useClinicConfig';
import { useIsOffline } from '../../hooks/useSyncStatus';

const Forums = (): ReactElement => {
  const { t } = useTranslation();
  const config = useClinicConfig();
  const isOffline = useIsOffline();
  const body = (): ReactElement => {
    if (config === undefined) return <Loading />;
    if (config && !config.forumUrl) return <EmptyState icon="forum-outline" message={t('clinic.forums.none')} />;
    if (isOffline || !config?.forumUrl)
      return <EmptyState icon="cloud-off-outline" message={t('clinic.notAvailableOffline')} />;
    return <WebPage url={config.forumUrl} openLabel={t('clinic.forums.open')} />;
  };
  return (
    <Screen title={t('clinic.forums.title')} scroll={false}>
      {body()}
    </Screen>
  );
};

export default Forums;
