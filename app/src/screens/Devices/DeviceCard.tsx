import type { Device, Provider } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, confirm, Icon, Notice, Pill, Text } from '../../components';
import { colors } from '../../constants/theme';
import { formatLivedMoment } from '../../locales/format';
import { useDeviceActions } from '../../wearables/useDeviceActions';
import { useDeviceSync } from '../../wearables/useWearableSync';
import LatestFigures from './LatestFigures';
import { styles } from './styles';

const ICONS = { fitbit: 'watch', oura: 'ring' } as const;
const STATUS_TONES = { connected: 'good', expired: 'fair', disconnected: 'neutral' } as const;

interface DeviceCardProps {
  provider: Provider;
  device: Device | undefined;
  isOffered: boolean;
}

const DeviceCard = ({ provider, device, isOffered }: DeviceCardProps): ReactElement => {
  const { t } = useTranslation();
  const { isBusy, outcome, connect, disconnect } = useDeviceActions();
  const problem = useDeviceSync(({ devices }) => devices.find(({ id }) => id === provider)?.problem);
  const name = t(`devices.name.${provider}`);
  const status = device?.status ?? 'disconnected';
  const isLinked = status !== 'disconnected';

  const agreesToRemove = (): Promise<boolean> =>
    confirm({
      title: t('devices.removal.title', { name }),
      message: t('devices.removal.message', { name }),
      confirmLabel: t('devices.removal.confirm'),
      cancelLabel: t('devices.removal.cancel'),
      destructive: true,
      isGrave: true,
    });

  const askToDisconnect = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('devices.disconnectTitle', { name }),
      message: t('devices.disconnectMessage'),
      confirmLabel: t('devices.disconnect'),
      destructive: true,
    });
    if (agreed) disconnect(provider, (await agreesToRemove()) ? 'remove' : 'keep');
  };

  return (
    <Card aria-label={name}>
      <View style={styles.heading}>
        <Icon name={ICONS[provider]} color={colors.action} />
        <Text variant="heading" heading={2} style={styles.name}>
          {name}
        </Text>
        <Pill label={t(`devices.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      {!isOffered && <Text color="secondary">{t('devices.notSetUp', { name })}</Text>}
      {isOffered && !isLinked && <Text color="secondary">{t(`devices.brings.${provider}`)}</Text>}
      {isLinked && (
        <Text color="secondary">
          {device?.lastSyncAt
            ? t('devices.lastSync', { time: formatLivedMoment(device.lastSyncAt) })
            : t('devices.neverSynced')}
        </Text>
      )}
      {isLinked && !!device?.lastSyncAt && <LatestFigures provider={provider} />}
      {isLinked && problem && <Notice tone="fair" message={t(`devices.problem.${problem}`, { name })} />}
      {outcome && outcome.tone !== 'good' && <Notice {...outcome} />}
      {isLinked && (
        <Button
          variant="dangerLink"
          label={t('devices.disconnectNamed', { name })}
          busy={isBusy}
          onPress={() => void askToDisconnect()}
        />
      )}
      {isOffered && !isLinked && (
        <Button
          variant="secondary"
          label={t('devices.connect', { name })}
          busy={isBusy}
          onPress={() => connect(provider)}
        />
      )}
      {!isLinked && !!device?.lastSyncAt && (
        <Button
          variant="dangerLink"
          label={t('devices.removal.action', { name })}
          disabled={isBusy}
          onPress={async () => (await agreesToRemove()) && disconnect(provider, 'remove')}
        />
      )}
    </Card>
  );
};

export default DeviceCard;
