import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverFailure } from '../../account/serverFailure';
import { addPasskey, listPasskeys, type Passkey } from '../../api/passkeys';
import { Button, LoadFailure, Loading, Notice, Screen, Section, showBanner, Text } from '../../components';
import { passkeyDevice } from '../../device/passkey';
import { useFetched } from '../../hooks/useFetched';
import { useSession } from '../../hooks/useSession';
import { api } from '../../store';
import PasskeyCard from './PasskeyCard';

const fetchPasskeys = (): Promise<Passkey[]> => listPasskeys(api);

const Passkeys = (): ReactElement => {
  const { t } = useTranslation();
  const { status } = useSession();
  const { value: passkeys, retry: reload } = useFetched(fetchPasskeys, status);
  const [isAdding, setIsAdding] = useState(false);
  const address = passkeyDevice.betterAddress;
  const obstacle =
    (!passkeyDevice.isSupported() && t('passkeys.unsupported')) ||
    (address && t('passkeys.betterAddress', { address }));

  const add = async (): Promise<void> => {
    setIsAdding(true);
    try {
      const added = await addPasskey(api, passkeyDevice);
      if (typeof added === 'string') {
        const tone = added === 'cancelled' || added === 'alreadyHere' ? 'info' : 'danger';
        showBanner({ tone, message: t(`passkeys.notAdded.${added}`) });
      } else {
        showBanner({ tone: 'good', message: t('passkeys.added') });
      }
    } catch (error) {
      showBanner({ tone: 'danger', message: serverFailure(error, t('passkeys.expired')) });
    }
    setIsAdding(false);
    // After a failure too, since only the reply may have been lost.
    reload();
  };

  return (
    <Screen title={t('passkeys.title')}>
      <Text>{t('passkeys.what')}</Text>
      <Text color="secondary">{t('passkeys.optional')}</Text>
      {obstacle ? (
        <Notice message={obstacle} />
      ) : (
        <Button icon="fingerprint" label={t('passkeys.add')} busy={isAdding} onPress={add} />
      )}
      <Section title={t('passkeys.yours')}>
        {passkeys === undefined && <Loading />}
        {passkeys === null && (
          <LoadFailure
            message={t('passkeys.listFailed')}
            hint={t(status === 'expired' ? 'passkeys.expired' : 'passkeys.listFailedHint')}
            onRetry={reload}
          />
        )}
        {passkeys?.length === 0 && <Text color="secondary">{t('passkeys.none')}</Text>}
        {passkeys?.map((passkey) => (
          <PasskeyCard key={passkey.id} passkey={passkey} onRemoved={reload} />
        ))}
      </Section>
    </Screen>
  );
};

export default Passkeys;
