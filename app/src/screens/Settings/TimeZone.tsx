import { supportedValuesOf } from '@formatjs/intl-supportedvaluesof';
import { compareText } from '@protocol/core/order';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseZone, cityOf } from '../../account/zone';
import { EmptyState, ListScreen, Loading, MenuRow, Pill, showBanner, TextField, trySaving } from '../../components';
import { deviceTimeZone } from '../../device/timeZone';
import { useUser } from '../../hooks/useUser';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { matchingZones } from './zoneNames';

/** Hermes cannot list its zones. FormatJS tries each in turn, so that is done once, after the screen is drawn. */
let knownZones: string[] | undefined;

const useKnownZones = (): string[] | undefined => {
  const [zones, setZones] = useState(knownZones);
  useEffect(() => {
    const timer = setTimeout(() => {
      knownZones ??= supportedValuesOf('timeZone')
        // The sign of an Etc/GMT zone is the opposite of what people expect.
        .filter((zone) => !zone.startsWith('Etc/'))
        .sort((a, b) => compareText(cityOf(a), cityOf(b)));
      setZones(knownZones);
    });
    return (): void => clearTimeout(timer);
  }, []);
  return zones;
};

const TimeZone = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timezone } = useUser();
  const [query, setQuery] = useState('');
  const [deviceZone] = useState(deviceTimeZone);
  const zones = useKnownZones();
  const matches = useMemo(
    () => (zones ? matchingZones([...new Set([timezone, deviceZone, ...zones])], query) : []),
    [zones, timezone, deviceZone, query],
  );

  const choose = async (zone: string): Promise<void> => {
    if (!(await trySaving(() => chooseZone(zone)))) return;
    showBanner({ tone: 'good', message: t('settings.zone.changed', { zone: cityOf(zone) }) });
    navigation.goBack();
  };

  return (
    <ListScreen
      title={t('settings.zone.title')}
      data={matches}
      keyExtractor={(zone) => zone}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: zone }) => (
        <MenuRow
          label={cityOf(zone)}
          detail={zone === deviceZone ? t('settings.zone.device') : zone.split('/')[0]}
          trailing={zone === timezone && <Pill tone="info" icon="check" label={t('settings.zone.current')} />}
          onPress={() => choose(zone)}
        />
      )}
      ListEmptyComponent={
        zones ? (
          <EmptyState icon="earth-off" message={t('settings.zone.noMatch')} hint={t('settings.zone.noMatchHint')} />
        ) : (
          <Loading />
        )
      }
    >
      <TextField
        icon="magnify"
        label={t('settings.zone.search')}
        hint={t('settings.zone.searchHint')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
    </ListScreen>
  );
};

export default TimeZone;
