import type { FeatureRoutes } from '../types';

export const readingFiles: FeatureRoutes = {};
