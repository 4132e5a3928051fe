import type { FeatureRoutes } from '../types';

export const meals: FeatureRoutes = {};
