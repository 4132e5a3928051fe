import { dateOf, type LocalDate } from '@protocol/core/calendar';
import { overnightFastMinutes, stopEatingTime, type RunningFast } from '@protocol/core/meals';
import type { Meal } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, useHasLargeText } from '../../components';
import { colors, space } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { formatLivedTime, formatTime } from '../../locales/format';
import { describeMinutes, useRunningFast } from './fasting';

interface FastingCardProps {
  date: LocalDate;
  /** Of that day and those around it, in time order. */
  meals: readonly Meal[];
}

const FastingCard = ({ date, meals }: FastingCardProps): ReactElement => {
  const { t } = useTranslation();
  const { bedtime } = useUser();
  const hasLargeText = useHasLargeText();
  const isToday = date === useToday();
  const running = useRunningFast(isToday ? meals : undefined);
  const overnight = overnightFastMinutes(meals, date);
  const isUnknown = overnight === undefined && !meals.some(({ eatenAt }) => dateOf(eatenAt) < date);

  const goal = ({ isComplete, completeAt }: RunningFast): string => {
    if (dateOf(completeAt) < date) return t('today.fast.reachedYesterdayAt', { time: formatLivedTime(completeAt) });
    const ahead = dateOf(completeAt) > date ? 'reachesTomorrowAt' : 'reachesAt';
    return t(`meals.fast.${isComplete ? 'reachedAt' : ahead}`, { time: formatLivedTime(completeAt) });
  };
  const details = [
    running && goal(running),
    isToday && t('meals.fast.stopEating', { time: formatTime(stopEatingTime(bedtime)) }),
    overnight !== undefined && t('meals.fast.overnight', { duration: describeMinutes(overnight) }),
    isUnknown && t('meals.fast.unknown'),
    !isToday && !isUnknown && overnight === undefined && t('meals.fast.noMeals'),
  ].filter((line) => typeof line === 'string');

  return (
    <Card aria-label={t('meals.fast.title')} tone={running?.isComplete ? 'good' : undefined} style={styles.card}>
      {!hasLargeText && <Icon name="timer-sand" size={26} color={running?.isComplete ? colors.good : colors.mint} />}
      <View style={styles.words}>
        <Text variant={running ? 'label' : 'strong'} color={running ? 'secondary' : 'text'}>
          {t('meals.fast.title')}
        </Text>
        {running && (
          <Text variant="strong">{t('meals.fast.sinceLastMeal', { duration: describeMinutes(running.minutes) })}</Text>
        )}
        {details.map((line) => (
          <Text key={line} variant="detail" color="secondary">
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { flexDirection: 'row' }, words: { flex: 1, gap: space.xs } });

export default FastingCard;
