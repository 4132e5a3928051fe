import { dateOf } from '@protocol/core/calendar';
import type { Meal } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../components';
import MealResult from '../../diary/MealResult';
import { useMealsAround } from '../../diary/useMeals';

const SavedResult = ({ meal }: { meal: Meal }): ReactElement | null => {
  const { t } = useTranslation();
  const checked = useMealsAround(dateOf(meal.eatenAt))?.find(({ id }) => id === meal.id);
  if (!checked) return null;
  return (
    <Card tone={checked.warnings.length > 0 ? 'fair' : 'good'}>
      <Text variant="label">{t('meals.check')}</Text>
      <MealResult warnings={checked.warnings} />
    </Card>
  );
};

export default SavedResult;
