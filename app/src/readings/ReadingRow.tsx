import type { Reading } from '@protocol/core/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../components';
import { READING_SYMBOLS } from '../constants/symbols';
import { colors, space } from '../constants/theme';
import { i18n } from '../locales';
import { formatLivedTime } from '../locales/format';
import { formatNearDate } from '../locales/formatRange';
import { formatReading } from '../locales/formatReading';
import MarkPill from './MarkPill';
import type { ReadingList } from './useReadingList';

interface ReadingRowProps {
  reading: Reading;
  list: ReadingList;
  /** For a list that already names the day. */
  timeOnly?: boolean;
}

/** One reading, which opens when pressed. */
const ReadingRow = ({ reading, list, timeOnly }: ReadingRowProps): ReactElement => {
  const { glucoseUnit, targets, today, hasLargeText, open } = list;
  const { id, type, context, measuredAt, note } = reading;
  const when = [!timeOnly && formatNearDate(measuredAt, today), formatLivedTime(measuredAt)].filter(Boolean).join(', ');
  const facts = [i18n.t(`readings.types.${type}`), i18n.t(`readings.contexts.${context}`), when].join(' · ');

  return (
    <Card onPress={() => open(id)} style={styles.row}>
      <View style={styles.line}>
        {!hasLargeText && <Icon name={READING_SYMBOLS[type].icon} size={22} color={READING_SYMBOLS[type].color} />}
        <Text variant="strong" style={styles.value}>
          {formatReading(reading, glucoseUnit)}
        </Text>
        <MarkPill reading={reading} targets={targets} />
      </View>
      <Text variant="detail" color="secondary">
        {note ? `${facts}\n${note}` : facts}
      </Text>
      {!hasLargeText && (
        <View style={styles.arrow}>
          <Icon name="chevron-right" color={colors.muted} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md, paddingRight: space.xxl + space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  value: { flexGrow: 1, flexShrink: 1 },
  arrow: { position: 'absolute', top: 0, bottom: 0, right: space.sm, justifyContent: 'center' },
});

export default memo(ReadingRow);
