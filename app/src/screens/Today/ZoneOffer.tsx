import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseZone, cityOf, declineDeviceZone, useZoneOffer } from '../../account/zone';
import { Button, Notice, trySaving } from '../../components';

const ZoneOffer = (): ReactElement | null => {
  const { t } = useTranslation();
  const offer = useZoneOffer();
  if (!offer) return null;
  const places = { account: cityOf(offer.account), device: cityOf(offer.device) };
  return (
    <Notice
      icon="earth"
      title={t('today.zone.title')}
      message={t('today.zone.message', places)}
      action={{ label: t('today.zone.decline', places), onPress: () => trySaving(declineDeviceZone) }}
    >
      <Button
        variant="link"
        label={t('today.zone.accept', places)}
        onPress={() => trySaving(() => chooseZone(offer.device))}
      />
    </Notice>
  );
};

export default ZoneOffer;
