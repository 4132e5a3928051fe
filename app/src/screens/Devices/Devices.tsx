import { PROVIDERS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClinicConfig } from '../../clinic/useClinicConfig';
import { Button, Loading, Notice, Screen, Text } from '../../components';
import { useAllRecords } from '../../hooks/useRecords';
import ReconnectBanner from '../../wearables/ReconnectBanner';
import { useDeviceActions } from '../../wearables/useDeviceActions';
import { useDeviceSync } from '../../wearables/useWearableSync';
import DeviceCard from './DeviceCard';

const Devices = (): ReactElement => {
  const { t } = useTranslation();
  const config = useClinicConfig();
  const devices = useAllRecords('devices');
  const isRunning = useDeviceSync((sync) => sync.isRunning);
  const { outcome, sync } = useDeviceActions();

  if (!devices || config === undefined) {
    return (
      <Screen title={t('devices.title')}>
        <Loading />
      </Screen>
    );
  }
  const linked = devices.filter(({ status }) => status !== 'disconnected').map(({ provider }) => provider);
  const hasLink = linked.length > 0;
  const linkedFirst = [...PROVIDERS].sort((a, b) => Number(linked.includes(b)) - Number(linked.includes(a)));
  return (
    <Screen title={t('devices.title')}>
      <ReconnectBanner />
      {hasLink ? (
        <Button icon="sync" label={t('devices.syncNow')} busy={isRunning} onPress={sync} />
      ) : (
        <Text color="secondary">{t(config?.wearables.length === 0 ? 'devices.noneOffered' : 'devices.intro')}</Text>
      )}
      {isRunning && <Notice icon="sync" message={t('devices.syncing')} />}
      {hasLink && !isRunning && outcome && <Notice {...outcome} />}
      {linkedFirst.map((provider) => (
        <DeviceCard
          // A failure that a card shows is over once the link has changed.
          key={`${provider} ${linked.includes(provider)}`}
          provider={provider}
          device={devices.find(({ id }) => id === provider)}
          // With no copy of the clinic's offer, Connect itself says what is wrong.
          isOffered={config?.wearables.includes(provider) ?? true}
        />
      ))}
    </Screen>
  );
};

export default Devices;
