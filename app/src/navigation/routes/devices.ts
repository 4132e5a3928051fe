import type { FeatureRoutes } from '../types';

export const devices: FeatureRoutes = {};
