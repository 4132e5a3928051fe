import More from '../../screens/More';
import type { FeatureRoutes } from '../types';

export const more: FeatureRoutes = {
  tab: { firstPage: 'More', label: 'more.title', icon: 'dots-horizontal-circle-outline' },
  pages: { More },
};
