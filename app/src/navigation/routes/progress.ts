import Progress from '../../screens/Progress';
import type { FeatureRoutes } from '../types';

export const progress: FeatureRoutes = {
  tab: { firstPage: 'Progress', label: 'progress.title', icon: 'chart-box-outline' },
  pages: { Progress },
};
