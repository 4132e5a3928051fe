import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components';
import { useIsOffline } from '../hooks/useSyncStatus';

const NotFetched = ({ onRetry }: { onRetry: () => void }): ReactElement => {
  const { t } = useTranslation();
  const message = t(useIsOffline() ? 'common.notAvailableOffline' : 'common.loadFailed');
  return (
    <EmptyState
      icon="cloud-off-outline"
      message={message}
      hint={t('common.checkConnection')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
};

export default NotFetched;
