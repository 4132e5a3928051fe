import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Notice, Screen } from '../components';
import { useHasDownloaded } from '../hooks/useSyncStatus';
import { syncLoop } from '../store';
import { useIsDownloading } from './useIsDownloading';

// Until the first download is whole, a day without records may only be one that has not arrived.

/** For a screen that must work meanwhile, and only lists what there is. */
export const PartlyDownloaded = (): ReactElement | null => {
  const { t } = useTranslation();
  return useHasDownloaded() ? null : <Notice icon="cloud-download-outline" message={t('sync.partlyDownloaded')} />;
};

/** Stands in for a screen of figures or a file. */
export const OnceDownloaded = ({ title, children }: { title: ParseKeys; children: ReactElement }): ReactElement => {
  const { t } = useTranslation();
  const isDownloading = useIsDownloading();
  if (useHasDownloaded()) return children;
  return (
    <Screen title={t(title)}>
      {isDownloading ? (
        <Loading message={t('sync.downloading')} />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          message={t('sync.notDownloaded')}
          hint={t('sync.notDownloadedHint')}
          action={{ label: t('common.tryAgain'), onPress: () => void syncLoop.syncNow() }}
        />
      )}
    </Screen>
  );
};
