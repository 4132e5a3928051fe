import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClinicConfig } from '../../clinic/useClinicConfig';
import { EmptyState, Loading, Screen } from '../../components';
import WebPage from '../../device/webPage';
import { useLocalValue } from '../../hooks/useRecords';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { replica } from '../../store';

/** It goes at sign-out, so the next person's first visit starts with nothing of the last one's. */
const HAS_VISITED = 'has-visited-forum';

const Forums = (): ReactElement => {
  const { t } = useTranslation();
  const config = useClinicConfig();
  const isOffline = useIsOffline();
  const title = t('clinic.forums.title');
  // A forum that is open stays open through a lost connection, so that a half-written post is not thrown away.
  const [url, setUrl] = useState<string>();
  if (!url && config?.forumUrl && !isOffline) setUrl(config.forumUrl);
  const hasVisited = useLocalValue<boolean>(HAS_VISITED);
  const [isErased, setIsErased] = useState(false);
  const noteErased = (): void => {
    setIsErased(true);
    replica.setLocal(HAS_VISITED, true).catch(() => undefined);
  };
  if (url)
    return (
      <Screen title={title} scroll={false}>
        {hasVisited !== undefined && (
          <WebPage url={url} title={title} mustErase={!hasVisited && !isErased} onErased={noteErased} />
        )}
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
