import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, type IconName } from '../components';
import { useHasDownloaded, useIsOffline } from '../hooks/useSyncStatus';

/** Says that the clinic has published nothing, but only once this device can know that. */
const NothingPublished = ({ icon, message }: { icon: IconName; message: string }): ReactElement => {
  const { t } = useTranslation();
  const hasDownloaded = useHasDownloaded();
  const isOffline = useIsOffline();
  if (hasDownloaded) return <EmptyState icon={icon} message={message} hint={t('clinic.appearsHere')} />;
  if (!isOffline) return <Loading />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      message={t('common.notAvailableOffline')}
      hint={t('clinic.notAvailableHint')}
    />
  );
};

export default NothingPublished;
