import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Pill, Ring, Text } from '../../../components';
import { GRADES } from '../../../constants/grades';
import { space, tones } from '../../../constants/theme';
import { formatPercent } from '../../../locales/format';
import { countsInWords, gradeOfShare, type Share } from './tally';

interface AdherenceCardProps {
  title: string;
  share: Share;
  /** The screen's main figure: a larger ring, on a tinted card unless that would read as blame. */
  prominent?: boolean;
  children?: ReactNode;
}

const AdherenceCard = ({ title, share, prominent, children }: AdherenceCardProps): ReactElement => {
  const { t } = useTranslation();
  const grade = gradeOfShare(share);
  return (
    <Card tone={prominent && grade !== 'low' ? grade : undefined} aria-label={title}>
      <View style={styles.summary}>
        <View style={styles.words}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          <Text color="secondary">{countsInWords(t, share)}</Text>
          {grade && <Pill tone={grade} icon={GRADES[grade].icon} label={t(GRADES[grade].labelKey)} />}
        </View>
        <Ring
          percent={share.percent}
          size={prominent ? 120 : 88}
          color={grade && tones[grade].accent}
          label={grade ? formatPercent(share.percent) : t('progress.nothingDue')}
        />
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: space.sm },
});

export default AdherenceCard;
