import { levelIn, shownUnit } from '@protocol/core/readings';
import type { Reading, Unit } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../components';
import { READING_SYMBOLS } from '../constants/symbols';
import { space } from '../constants/theme';
import { formatLevel, formatReading } from '../locales/formatReading';
import MarkPill from './MarkPill';
import { useTargets } from './useReadings';

interface ReadingFigureProps {
  label: string;
  reading: Reading;
  glucoseUnit: Unit;
}

/** One value, large, with its mark. */
const ReadingFigure = ({ label, reading, glucoseUnit }: ReadingFigureProps): ReactElement => {
  const unit = shownUnit(reading.type, glucoseUnit);
  const { icon, color } = READING_SYMBOLS[reading.type];
  return (
    <View>
      <View style={styles.name}>
        <Icon name={icon} size={20} color={color} />
        <Text variant="label" color="secondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.line}>
        <View accessible role="group" aria-label={formatReading(reading, unit)} style={styles.figure}>
          <Text variant="hero" maxScale={1.5}>
            {formatLevel(levelIn(reading, unit), unit)}
          </Text>
          {reading.value !== null && <Text color="secondary">{unit}</Text>}
        </View>
        <View style={styles.mark}>
          <MarkPill reading={reading} targets={useTargets()} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm, flexShrink: 1 },
  mark: { maxWidth: '100%' },
});

export default ReadingFigure;
