import type { Meal } from '@protocol/core/records';
import type { IconName } from '../../components';

export const MEAL_ICONS: Record<Meal['type'], IconName> = {
  breakfast: 'egg-fried',
  lunch: 'bowl-mix-outline',
  dinner: 'silverware-fork-knife',
  snack: 'peanut-outline',
};
