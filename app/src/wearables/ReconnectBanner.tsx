import type { Provider } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '../components';
import { useAllRecords } from '../hooks/useRecords';
import { formatLivedTime } from '../locales/format';
import { useDeviceActions } from './useDeviceActions';
import { useDeviceSync } from './useWearableSync';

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

const UnreadLink = ({ provider }: { provider: Provider }): ReactElement | null => {
  const { t } = useTranslation();
  const { devices, nextSyncAt, isRunning } = useDeviceSync();
  if (isRunning || !nextSyncAt || !devices.some(({ id, isUnread }) => id === provider && isUnread)) return null;
  const message = t('devices.unread', { name: t(`devices.name.${provider}`), time: formatLivedTime(nextSyncAt) });
  return <Notice icon="clock-outline" message={message} />;
};

/** Asks to reconnect an expired link, and then says when its figures will come. */
const ReconnectBanner = (): ReactElement => (
  <>
    {useAllRecords('devices')?.map(({ provider, status }) =>
      status === 'expired' ? (
        <ExpiredLink key={provider} provider={provider} />
      ) : (
        status === 'connected' && <UnreadLink key={provider} provider={provider} />
      ),
    )}
  </>
);

export default ReconnectBanner;
