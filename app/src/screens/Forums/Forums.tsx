import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClinicConfig } from '../../clinic/useClinicConfig';
import { EmptyState, Loading, Screen } from '../../components';
import WebPage from '../../device/webPage';
import { useIsOffline } from '../../hooks/useSyncStatus';

const Forums = (): ReactElement => {
  const { t } = useTranslation();
  const config = useClinicConfig();
  const isOffline = useIsOffline();
  const title = t('clinic.forums.title');
  // A forum that is open stays open through a lost connection, so that a half-written post is not thrown away.
  const [url, setUrl] = useState<string>();
  if (!url && config?.forumUrl && !isOffline) setUrl(config.forumUrl);
  if (url)
    return (
      <Screen title={title} scroll={false}>
        <WebPage url={url} title={title} />
      </Screen>
    );
  return (
    <Screen title={title}>
      {config === undefined && <Loading />}
      {config && !config.forumUrl && (
        <EmptyState icon="forum-outline" message={t('clinic.forums.none')} hint={t('clinic.forums.noneHint')} />
      )}
      {(config === null || !!config?.forumUrl) && (
        <EmptyState
          icon="cloud-off-outline"
          message={t('common.notAvailableOffline')}
          hint={t('clinic.notAvailableHint')}
        />
      )}
    </Screen>
  );
};

export default Forums;
