import Settings from '../../screens/Settings';
import type { FeatureRoutes } from '../types';

export const settings: FeatureRoutes = {
  pages: { Settings },
};
