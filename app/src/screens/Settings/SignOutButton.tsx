import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, showBanner } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { connection, session } from '../../store';
import { countUnsent, sendWhatWaits } from './unsent';

const KINDS = ['changes', 'videos', 'photos', 'drafts'] as const;

const SignOutButton = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSending, setIsSending] = useState(false);

  const askAndSignOut = async (): Promise<void> => {
    setIsSending(true);
    const isOnline = connection.getState().isConnected && (await sendWhatWaits());
    setIsSending(false);
    if (!navigation.isFocused()) return;
    const unsent = await countUnsent();
    const lost = KINDS.filter((kind) => unsent[kind] > 0).map(
      (kind) => `• ${t(`settings.unsent.${kind}`, { count: unsent[kind] })}`,
    );
    const question = lost.length > 0 ? 'unsent' : isOnline ? 'allSent' : 'offline';
    const agreed = await confirm({
      title: t(`settings.${question}.title`),
      message: t(`settings.${question}.message`, { lost: lost.join('\n') }),
      confirmLabel: t(`settings.${question}.confirm`),
      cancelLabel: t('settings.staySignedIn'),
      destructive: true,
    });
    if (agreed) await session.signOut();
  };

  return (
    <Button
      variant="secondary"
      icon="logout"
      label={t('settings.signOut')}
      busy={isSending}
      onPress={() => askAndSignOut().catch(() => showBanner({ tone: 'danger', message: t('settings.signOutFailed') }))}
    />
  );
};

export default SignOutButton;
