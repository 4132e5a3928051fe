import { dateAt } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serverFailure } from '../../account/serverFailure';
import { removePasskey, type Passkey } from '../../api/passkeys';
import { Button, Card, confirm, showBanner, Text } from '../../components';
import { useUser } from '../../hooks/useUser';
import { formatMediumDate } from '../../locales/format';
import { api } from '../../store';

const PasskeyCard = ({ passkey, onRemoved }: { passkey: Passkey; onRemoved: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { timezone } = useUser();
  const [isRemoving, setIsRemoving] = useState(false);
  const dateOf = (time: string): string => formatMediumDate(dateAt(Date.parse(time), timezone));
  const device = t(`passkeys.madeOn.${passkey.platform}`);
  const added = t('passkeys.addedOn', { date: dateOf(passkey.createdAt) });

  const askAndRemove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('passkeys.removal.title'),
      message: t('passkeys.removal.message'),
      confirmLabel: t('passkeys.removal.confirm'),
      cancelLabel: t('passkeys.removal.cancel'),
      destructive: true,
    });
    if (!agreed) return;
    setIsRemoving(true);
    try {
      await removePasskey(api, passkey.id);
      showBanner({ tone: 'good', message: t('passkeys.removal.done') });
      onRemoved();
    } catch (error) {
      showBanner({ tone: 'danger', message: serverFailure(error, t('passkeys.expired')) });
      setIsRemoving(false);
    }
  };

  return (
    <Card>
      <View>
        <Text variant="strong">{device}</Text>
        <Text variant="detail" color="secondary">
          {added}
        </Text>
        <Text variant="detail" color="secondary">
          {passkey.lastUsedAt ? t('passkeys.usedOn', { date: dateOf(passkey.lastUsedAt) }) : t('passkeys.neverUsed')}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon="trash-can-outline"
        label={t('passkeys.removal.action')}
        spokenLabel={t('passkeys.removal.spoken', { name: `${device}. ${added}` })}
        busy={isRemoving}
        onPress={askAndRemove}
      />
    </Card>
  );
};

export default PasskeyCard;
