import { livedTimeAt, type DateRange } from '@protocol/core/calendar';
import type { SensorDay } from '@protocol/core/records';
import { RELIABLE_COVERAGE, SENSOR_BANDS, sensorFigures, type SensorBand } from '@protocol/core/sensor';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, StatTile, Text, TileRow } from '../../components';
import { colors, radii, space } from '../../constants/theme';
import { useUser } from '../../hooks/useUser';
import { formatPercent, formatTime } from '../../locales/format';
import { clock } from '../../store';
import { useSensorUnit } from './useSensorUnit';

const BANDS: [SensorBand, color: string][] = [
  ['over180', colors.fair],
  ['from70To180', colors.good],
  ['from70To140', colors.good],
  ['under70', colors.low],
  ['under54', colors.danger],
];

interface FiguresProps {
  days: readonly SensorDay[];
  range: DateRange;
  /** The chart, which stands between the averages and the shares. */
  children: ReactNode;
}

const Figures = ({ days, range: { from, to }, children }: FiguresProps): ReactElement | null => {
  const { t } = useTranslation();
  const { timezone } = useUser();
  const { unit, format, formatWithUnit, formatBand } = useSensorUnit();
  const figures = useMemo(
    () => sensorFigures(days, { from, to }, livedTimeAt(clock.now(), timezone)),
    [days, from, to, timezone],
  );
  if (!figures) return null;
  const { mean, nightMean, variation, coverage, shares } = figures;
  // Rounded down, so that 69.6 is not called both 70 % and too little.
  const covered = { share: formatPercent(Math.floor(coverage)) };
  const isReliable = coverage >= RELIABLE_COVERAGE;

  const labelOf = (band: SensorBand): string => {
    const { min, max } = SENSOR_BANDS[band];
    if (min === 0) return t('sensor.under', { level: formatWithUnit(max + 1) });
    return max === Infinity ? t('sensor.over', { level: formatWithUnit(min - 1) }) : formatBand({ min, max });
  };
  // A short low must not read as none.
  const shareOf = (share: number): string =>
    share > 0 && share < 1 ? t('sensor.underOne') : formatPercent(Math.round(share));

  return (
    <>
      {!isReliable && <Notice tone="fair" message={t('sensor.tooLittle', covered)} />}
      <TileRow>
        <StatTile value={format(mean)} label={t('sensor.mean')} detail={unit} />
        <StatTile
          value={format(nightMean)}
          label={t('sensor.nightMean')}
          detail={t('sensor.night', { from: formatTime('00:00'), to: formatTime('06:00') })}
        />
        <StatTile
          value={formatPercent(Math.round(variation))}
          label={t('sensor.variation')}
          detail={t('sensor.variationHint')}
        />
      </TileRow>
      {children}
      <Card>
        <Text variant="strong" heading={2}>
          {t('sensor.timeIn')}
        </Text>
        {BANDS.map(([band, backgroundColor]) => (
          <View key={band} accessible style={styles.band}>
            <View style={styles.words}>
              <Text>{labelOf(band)}</Text>
              <Text variant="strong">{shareOf(shares[band])}</Text>
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, { backgroundColor, width: `${shares[band]}%` }]} />
            </View>
          </View>
        ))}
        {isReliable && <Text color="secondary">{t('sensor.coverage', covered)}</Text>}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  band: { gap: space.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  track: { height: space.sm, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  bar: { height: '100%' },
});

export default Figures;
