import type { RatedShare } from '@protocol/core/progress';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Ring, Text, useHasLargeText } from '../components';
import { GRADES } from '../constants/grades';
import { colors, space } from '../constants/theme';
import { formatPercent } from '../locales/format';
import LookPill from './LookPill';
import { countsInWords, lookOfShare } from './tally';

interface AdherenceCardProps {
  title: string;
  share: RatedShare;
  detail?: string;
  /** The screen's main figure: a larger ring, on a tinted card unless that would read as blame. */
  prominent?: boolean;
  children?: ReactNode;
}

const AdherenceCard = ({ title, share, detail, prominent, children }: AdherenceCardProps): ReactElement => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const look = lookOfShare(share);
  return (
    <Card tone={prominent && look !== GRADES.low ? look?.tone : undefined} aria-label={title}>
      <View style={[styles.summary, hasLargeText && styles.stacked]}>
        <View style={[styles.words, !hasLargeText && styles.beside]}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          <Text color="secondary">{countsInWords(t, share)}</Text>
          {look && <LookPill look={look} />}
          {!!detail && (
            <Text variant="detail" color="secondary">
              {detail}
            </Text>
          )}
        </View>
        {look && share.percent !== null && (
          <Ring
            percent={share.percent}
            size={hasLargeText ? 120 : prominent ? 104 : 88}
            color={colors[look.color]}
            label={formatPercent(share.percent)}
          />
        )}
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flexDirection: 'column' },
  words: { alignSelf: 'stretch', justifyContent: 'center', gap: space.sm },
  beside: { flex: 1 },
});

export default AdherenceCard;
