import ReadingEntry from '../../screens/ReadingEntry';
import type { FeatureRoutes } from '../types';

export const readings: FeatureRoutes = {
  forms: { ReadingEntry },
};
