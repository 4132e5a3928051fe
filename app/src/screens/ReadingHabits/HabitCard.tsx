import { FEWEST_MORNINGS, shownUnit, type Habit, type MorningComparison } from '@protocol/core/readings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, StatTile, Text, TileRow } from '../../components';
import { space } from '../../constants/theme';
import { useUser } from '../../hooks/useUser';
import { formatLevel } from '../../locales/formatReading';

interface HabitCardProps {
  habit: Habit;
  /** One for each type of reading. */
  comparisons: readonly MorningComparison[];
  isReady: boolean;
}

const SIDES = ['kept', 'other'] as const;

const Comparison = (comparison: MorningComparison): ReactElement => {
  const { t } = useTranslation();
  const { habit, type, hasEnough } = comparison;
  const unit = shownUnit(type, useUser().glucoseUnit);
  const sides = SIDES.map((side) => ({
    label: t(`readings.habits.${habit}.${side}`),
    value: formatLevel(comparison[side].median, unit),
    detail: t('readings.habits.mornings', { count: comparison[side].mornings }),
  }));
  return (
    <View style={styles.comparison}>
      <Text variant="label">{t(`readings.habits.types.${type}`, { unit })}</Text>
      {hasEnough ? (
        <TileRow>
          {sides.map((side) => (
            <StatTile key={side.label} {...side} />
          ))}
        </TileRow>
      ) : (
        <Text variant="detail" color="secondary">
          {sides.map(({ label, detail }) => `${label}: ${detail}`).join('\n')}
        </Text>
      )}
    </View>
  );
};

const HabitCard = ({ habit, comparisons, isReady }: HabitCardProps): ReactElement => {
  const { t } = useTranslation();
  const title = t(`readings.habits.${habit}.title`);
  const begun = comparisons.filter(({ kept, other }) => kept.mornings + other.mornings > 0);
  return (
    <Card aria-label={title}>
      <Text variant="heading" heading={2}>
        {title}
      </Text>
      {begun.length === 0 && (
        <Text color="secondary">
          {t(habit === 'sleep' ? 'readings.habits.needsSleep' : 'readings.habits.needsMeals')}
        </Text>
      )}
      {begun.map((comparison) => (
        <Comparison key={comparison.type} {...comparison} />
      ))}
      {begun.some(({ hasEnough }) => !hasEnough) && (
        <Text variant={isReady ? 'detail' : 'body'} color="secondary">
          {t('readings.habits.tooFew', { fewest: FEWEST_MORNINGS })}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ comparison: { gap: space.sm } });

export default HabitCard;
