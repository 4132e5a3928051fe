import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { GRADES } from '../../../constants/grades';
import { colors, radii, space } from '../../../constants/theme';
import { formatPercent } from '../../../locales/format';
import { countsInWords, gradeOfShare, type Share } from './tally';

interface ShareRowProps {
  title: string;
  /** Undefined while it is being read. */
  share?: Share;
  detail?: string;
  onPress?: () => void;
}

/** A day, a week or a task, with its percentage, counts and grade. */
const ShareRow = ({ title, share, detail, onPress }: ShareRowProps): ReactElement => {
  const { t } = useTranslation();
  const grade = share && gradeOfShare(share);
  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {grade && (
            <Text variant="strong" color={grade}>
              {formatPercent(share.percent)}
            </Text>
          )}
        </View>
        {grade && (
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${share.percent ?? 0}%`, backgroundColor: colors[grade] }]} />
          </View>
        )}
        <View style={styles.line}>
          <Text variant="detail" color="secondary" style={styles.title}>
            {share ? countsInWords(t, share) : t('common.loading')}
          </Text>
          {grade && (
            <Text variant="detail" color="secondary">
              {t(GRADES[grade].labelKey)}
            </Text>
          )}
        </View>
        {!!detail && (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={colors.muted} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  body: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { height: 6, borderRadius: radii.pill },
});

export default ShareRow;
