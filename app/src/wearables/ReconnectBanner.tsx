import type { Provider } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '../components';
import { useAllRecords } from '../hooks/useRecords';
import { useDeviceActions } from './useDeviceActions';

const ExpiredLink = ({ provider }: { provider: Provider }): ReactElement => {
  const { t } = useTranslation();
  const { isBusy, outcome, connect } = useDeviceActions();
  const name = t(`devices.name.${provider}`);
  return (
    <Notice tone="fair" icon="link-variant-off" message={t('devices.expired', { name })}>
      {outcome && <Text aria-live="polite">{outcome.message}</Text>}
      <Button variant="secondary" label={t('devices.reconnect')} busy={isBusy} onPress={() => connect(provider)} />
    </Notice>
  );
};

const ReconnectBanner = (): ReactElement => (
  <>
    {useAllRecords('devices')
      ?.filter(({ status }) => status === 'expired')
      .map(({ provider }) => (
        <ExpiredLink key={provider} provider={provider} />
      ))}
  </>
);

export default ReconnectBanner;
