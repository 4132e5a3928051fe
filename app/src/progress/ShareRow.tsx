import type { RatedShare } from '@protocol/core/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, useHasLargeText } from '../components';
import { colors, radii, space } from '../constants/theme';
import { formatPercent } from '../locales/format';
import { countsInWords, lookOfShare } from './tally';

interface ShareLinesProps {
  title: string;
  /** Undefined while it is being read. */
  share?: RatedShare;
  detail?: string;
}

/** A day, a week or a task, with its percentage, counts and grade. */
export const ShareLines = ({ title, share, detail }: ShareLinesProps): ReactElement => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const look = share && lookOfShare(share);
  const percent = share?.percent ?? null;
  const [line, start] = hasLargeText ? [] : [styles.line, styles.start];
  return (
    <View style={styles.lines}>
      <View style={line}>
        <Text variant="strong" style={start}>
          {title}
        </Text>
        {look && percent !== null && (
          <Text variant="strong" color={look.color}>
            {formatPercent(percent)}
          </Text>
        )}
      </View>
      {look && percent !== null && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[look.color] }]} />
        </View>
      )}
      <View style={line}>
        <Text variant="detail" color="secondary" style={start}>
          {share ? countsInWords(t, share) : t('common.loading')}
        </Text>
        {look && (
          <Text variant="detail" color="secondary">
            {t(look.labelKey)}
          </Text>
        )}
      </View>
      {!!detail && (
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
};

const ShareRow = ({ onPress, ...lines }: ShareLinesProps & { onPress?: () => void }): ReactElement => {
  const hasLargeText = useHasLargeText();
  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.start}>
        <ShareLines {...lines} />
      </View>
      {onPress && !hasLargeText && <Icon name="chevron-right" color={colors.muted} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  lines: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  start: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { height: 6, borderRadius: radii.pill },
});

export default ShareRow;
