import MealLog from '../../screens/MealLog';
import type { FeatureRoutes } from '../types';

export const meals: FeatureRoutes = {
  forms: { MealLog },
};
