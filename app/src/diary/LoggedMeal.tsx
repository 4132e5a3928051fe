import type { CheckedMeal } from '@protocol/core/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../components';
import { MEAL_ICONS } from '../constants/symbols';
import { colors } from '../constants/theme';
import { formatLivedTime } from '../locales/format';
import { useAppNavigation } from '../navigation/useAppNavigation';
import MealResult from './MealResult';

/** One meal with its guideline result. It opens the meal, where it can be edited or deleted. */
const LoggedMeal = ({ meal }: { meal: CheckedMeal }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon={MEAL_ICONS[meal.type]}
      iconColor={colors.mint}
      label={`${t(`meals.types.${meal.type}`)} · ${formatLivedTime(meal.eatenAt)}`}
      detail={meal.description}
      under={<MealResult warnings={meal.warnings} />}
      onPress={() => navigation.navigate('MealLog', { id: meal.id })}
    />
  );
};

export default LoggedMeal;
