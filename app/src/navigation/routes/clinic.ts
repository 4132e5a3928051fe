import type { FeatureRoutes } from '../types';

export const clinic: FeatureRoutes = {};
