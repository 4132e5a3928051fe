import type { Meal } from '@protocol/core/records';
import { confirm, trySaving } from '../../components';
import { removeMeal } from '../../hooks/useMeals';
import { i18n } from '../../locales';

/** Asks, then deletes. Resolves to whether the meal is gone. */
export const confirmMealDeletion = async ({ id, description }: Meal): Promise<boolean> =>
  (await confirm({
    title: i18n.t('meals.deleteTitle'),
    message: i18n.t('meals.deleteMessage', { description }),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  })) && trySaving(() => removeMeal(id));
