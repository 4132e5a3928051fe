import type { CheckedMeal } from '@protocol/core/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../components';
import { colors, space } from '../../constants/theme';
import { formatLivedTime } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MEAL_ICONS } from './mealIcons';
import MealResult from './MealResult';

/** One meal with its guideline result. It opens the meal, where it can be edited or deleted. */
const LoggedMeal = ({ meal }: { meal: CheckedMeal }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('MealLog', { id: meal.id })} style={styles.row}>
      <Icon name={MEAL_ICONS[meal.type]} size={26} color={colors.mint} />
      <View style={styles.words}>
        <Text variant="strong">{`${t(`meals.types.${meal.type}`)} · ${formatLivedTime(meal.eatenAt)}`}</Text>
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {meal.description}
        </Text>
        <MealResult warnings={meal.warnings} />
      </View>
      <Icon name="chevron-right" color={colors.muted} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
});

export default LoggedMeal;
