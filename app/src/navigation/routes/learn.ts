import type { FeatureRoutes } from '../types';

export const learn: FeatureRoutes = {};
