import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, trySaving } from '../../components';
import { useZoneOffer } from './useZoneOffer';

const placeOf = (zone: string): string => zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');

const ZoneOffer = (): ReactElement | null => {
  const { t } = useTranslation();
  const offer = useZoneOffer();
  if (!offer) return null;
  const places = { account: placeOf(offer.account), device: placeOf(offer.device) };
  return (
    <Notice
      icon="earth"
      title={t('today.zone.title')}
      message={t('today.zone.message', places)}
      action={{ label: t('today.zone.accept', places), onPress: () => trySaving(offer.accept) }}
    >
      <Button variant="link" label={t('today.zone.decline', places)} onPress={() => trySaving(offer.decline)} />
    </Notice>
  );
};

export default ZoneOffer;
