import { isTimeZone } from '@protocol/core/calendar';
import type { Place } from '@protocol/core/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseZone, cityOf } from '../../account/zone';
import NotFetched from '../../clinic/NotFetched';
import { EmptyState, ListScreen, Loading, MenuRow, Pill, showBanner, TextField, trySaving } from '../../components';
import { deviceTimeZone } from '../../device/timeZone';
import { useFetched } from '../../hooks/useFetched';
import { useUser } from '../../hooks/useUser';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const MOST_SHOWN = 30;

const loadSearch = async (): Promise<{ searchPlaces: (query: string) => Place[] }> => import('./zoneSearch');

const TimeZone = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timezone } = useUser();
  const [query, setQuery] = useState('');
  const [deviceZone] = useState(deviceTimeZone);
  const { value: lists, retry } = useFetched(loadSearch, 'places');
  const places = useMemo(
    () =>
      query.trim()
        ? lists
            ?.searchPlaces(query)
            .slice(0, MOST_SHOWN)
            // The lists can be newer than the device's own.
            .filter(({ zone }) => isTimeZone(zone))
        : [...new Set([timezone, deviceZone])].map((zone) => ({
            name: cityOf(zone),
            region: zone === deviceZone ? t('settings.zone.device') : '',
            zone,
          })),
    [lists, timezone, deviceZone, query, t],
  );

  const choose = async (zone: string): Promise<void> => {
    if (!(await trySaving(() => chooseZone(zone)))) return;
    showBanner({ tone: 'good', message: t('settings.zone.changed', { zone: cityOf(zone) }) });
    navigation.goBack();
  };

  return (
    <ListScreen
      title={t('settings.zone.title')}
      data={places}
      renderItem={({ item: { name, region, zone } }) => (
        <MenuRow
          label={name}
          detail={[region, name !== cityOf(zone) && t('settings.zone.sameAs', { zone: cityOf(zone) })]
            .filter(Boolean)
            .join('\n')}
          trailing={zone === timezone && <Pill tone="info" icon="check" label={t('settings.zone.current')} />}
          onPress={() => choose(zone)}
        />
      )}
      ListEmptyComponent={
        lists ? (
          <EmptyState icon="earth-off" message={t('settings.zone.noMatch')} hint={t('settings.zone.noMatchHint')} />
        ) : lists === null ? (
          <NotFetched onRetry={retry} />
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
