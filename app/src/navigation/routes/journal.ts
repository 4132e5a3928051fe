import type { FeatureRoutes } from '../types';

export const journal: FeatureRoutes = {};
