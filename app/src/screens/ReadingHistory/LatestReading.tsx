import { dateOf, shiftDate } from '@protocol/core/calendar';
import { shownUnit, TREND_DAYS, trendOf } from '@protocol/core/readings';
import type { Reading } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../components';
import { space } from '../../constants/theme';
import { useRecordsBetween } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { formatLivedTime } from '../../locales/format';
import { formatNearDate } from '../../locales/formatRange';
import { formatLevel } from '../../locales/formatReading';
import AdviceLink from '../../readings/AdviceLink';
import ReadingFigure from '../../readings/ReadingFigure';

const ARROWS = { up: 'trending-up', down: 'trending-down', steady: 'trending-neutral' } as const;

/** The trend has no colour, since up is not better or worse for everyone. */
const LatestReading = ({ reading }: { reading: Reading }): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const today = useToday();
  const { type, context, measuredAt } = reading;
  const date = dateOf(measuredAt);
  const unit = shownUnit(type, glucoseUnit);
  const earlier = useRecordsBetween('readings', { from: shiftDate(date, -TREND_DAYS), to: date });
  const trend = earlier && trendOf(reading, earlier, unit);
  const when = t('readings.result.when', {
    day: date === today ? t('readings.result.today') : formatNearDate(date, today),
    time: formatLivedTime(measuredAt),
  });

  return (
    <>
      <Card aria-label={t(`readings.latest.${type}`)} style={styles.card}>
        <ReadingFigure label={t(`readings.latest.${type}`)} reading={reading} glucoseUnit={glucoseUnit} />
        <Text variant="detail" color="secondary">{`${when} · ${t(`readings.contexts.${context}`)}`}</Text>
        {trend && (
          <View style={styles.trend}>
            <Icon name={ARROWS[trend.direction]} />
            <View style={styles.words}>
              <Text variant="strong">{t(`readings.trend.${trend.direction}`)}</Text>
              <Text variant="detail" color="secondary">
                {t(`readings.trend.${trend.basis}.${type === 'ketone' ? 'any' : context}`, {
                  level: formatLevel(trend.level, unit),
                  before: formatLevel(trend.before, unit),
                })}
              </Text>
            </View>
          </View>
        )}
      </Card>
      <AdviceLink reading={reading} />
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs },
  trend: { flexDirection: 'row', gap: space.sm, paddingTop: space.sm },
  words: { flexShrink: 1 },
});

export default LatestReading;
