import type { LocalDate } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { colors } from '../../constants/theme';
import { useMealsAround } from '../../diary/useMeals';
import { useHasDay } from '../../hooks/useSyncStatus';
import { describeMinutes, useRunningFast } from './fasting';
import { styles } from './styles';

/** The card among the meals has the details. */
const FastingLine = ({ today }: { today: LocalDate }): ReactElement | null => {
  const { t } = useTranslation();
  const meals = useMealsAround(today);
  const fast = useRunningFast(meals);
  if (!useHasDay(today) || !meals) return null;
  return (
    <View style={styles.fastingLine}>
      <Icon name="timer-sand" size={20} color={fast?.isComplete ? colors.good : colors.mint} />
      <Text variant="detail" color={fast?.isComplete ? 'good' : 'secondary'} style={styles.grow}>
        {fast
          ? t(fast.isComplete ? 'today.fast.complete' : 'today.fast.running', {
              duration: describeMinutes(fast.minutes),
            })
          : t('today.fast.unknown')}
      </Text>
    </View>
  );
};

export default FastingLine;
