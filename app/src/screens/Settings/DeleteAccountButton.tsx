import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, showBanner } from '../../components';
import { deleteAccount } from './deleteAccount';

const DeleteAccountButton = (): ReactElement => {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);

  const askAndDelete = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('settings.deletion.title'),
      message: t('settings.deletion.message'),
      confirmLabel: t('settings.deletion.confirm'),
      cancelLabel: t('settings.deletion.cancel'),
      destructive: true,
      isGrave: true,
    });
    if (!agreed) return;
    setIsDeleting(true);
    const outcome = await deleteAccount();
    setIsDeleting(false);
    showBanner({ tone: outcome === 'done' ? 'info' : 'danger', message: t(`settings.deletion.${outcome}`) });
  };

  return (
    <Button
      variant="dangerLink"
      icon="trash-can-outline"
      label={t('settings.deletion.action')}
      busy={isDeleting}
      onPress={askAndDelete}
    />
  );
};

export default DeleteAccountButton;
