import type { FeatureRoutes } from '../types';

export const history: FeatureRoutes = {};
