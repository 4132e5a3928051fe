import { dateOf } from '@protocol/core/calendar';
import type { Meal } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components';
import { useMealsUpTo } from '../../hooks/useMeals';
import MealResult from '../shared/MealResult';

const SavedResult = ({ meal }: { meal: Meal }): ReactElement | null => {
  const { t } = useTranslation();
  const checked = useMealsUpTo(dateOf(meal.eatenAt))?.find(({ id }) => id === meal.id);
  if (!checked) return null;
  return (
    <Field label={t('meals.check')}>
      <MealResult warnings={checked.warnings} />
    </Field>
  );
};

export default SavedResult;
