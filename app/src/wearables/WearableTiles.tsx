import type { WearableDay } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatTile, Text, TileRow } from '../components';
import { colors, space } from '../constants/theme';
import { formatNumber } from '../locales/format';

const FIGURES = [
  { field: 'steps', label: 'devices.steps', icon: 'shoe-print', color: colors.mint },
  { field: 'sleepMinutes', label: 'devices.sleep', icon: 'sleep', color: colors.action },
  { field: 'restingHr', label: 'devices.restingHr', icon: 'heart-pulse', color: colors.magenta },
  { field: 'readinessScore', label: 'devices.readiness', icon: 'battery-heart-variant', color: colors.cyan },
] as const;

/** A figure that the device did not send is left out, so it never reads as zero. */
const WearableTiles = ({ day }: { day: WearableDay }): ReactElement => {
  const { t } = useTranslation();
  const tiles = FIGURES.flatMap(({ field, label, icon, color }) => {
    const figure = day[field];
    if (figure === null) return [];
    const value =
      field === 'sleepMinutes'
        ? t('devices.sleepLength', { hours: Math.floor(figure / 60), minutes: figure % 60 })
        : formatNumber(figure);
    return <StatTile key={field} value={value} label={t(label)} icon={icon} iconColor={color} />;
  });
  if (tiles.length === 0) return <Text color="secondary">{t('devices.noFiguresForDay')}</Text>;
  // Two to a row, so that a night's length fits on one line.
  return (
    <View style={styles.rows}>
      <TileRow>{tiles.slice(0, 2)}</TileRow>
      {tiles.length > 2 && <TileRow>{tiles.slice(2)}</TileRow>}
    </View>
  );
};

const styles = StyleSheet.create({ rows: { gap: space.sm } });

export default WearableTiles;
