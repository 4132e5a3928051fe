import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

interface LoadFailureProps {
  message?: string;
  hint?: string;
  onRetry: () => void;
}

const LoadFailure = ({ message, hint, onRetry }: LoadFailureProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={message ?? t('common.loadFailed')}
      hint={hint ?? t('common.loadFailedHint')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
};

export default LoadFailure;
