import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, showBanner } from '../../components';
import { useUnsentCount } from '../../hooks/useSyncStatus';
import { connection, session } from '../../store';

const SignOutButton = (): ReactElement => {
  const { t } = useTranslation();
  const unsent = useUnsentCount();

  const agreesToLoseChanges = (): Promise<boolean> =>
    confirm({
      title: t('settings.unsent.title'),
      message: t('settings.unsent.message', { count: unsent }),
      confirmLabel: t('settings.unsent.confirm'),
      cancelLabel: t('settings.unsent.cancel'),
      destructive: true,
    });

  const agreesToBeLockedOut = (): Promise<boolean> =>
    confirm({
      title: t('settings.offline.title'),
      message: t('settings.offline.message'),
      confirmLabel: t('settings.offline.confirm'),
      cancelLabel: t('settings.unsent.cancel'),
      destructive: true,
    });

  const signOut = async (): Promise<void> => {
    if (unsent > 0 && !(await agreesToLoseChanges())) return;
    if (unsent === 0 && !connection.getState().isConnected && !(await agreesToBeLockedOut())) return;
    await session.signOut().catch(() => showBanner({ tone: 'danger', message: t('settings.signOutFailed') }));
  };

  return <Button variant="secondary" icon="logout" label={t('settings.signOut')} onPress={signOut} />;
};

export default SignOutButton;
