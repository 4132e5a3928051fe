import Today from '../../screens/Today';
import type { FeatureRoutes } from '../types';

export const today: FeatureRoutes = {
  tab: { firstPage: 'Today', label: 'today.title', icon: 'calendar-check-outline' },
  pages: { Today },
};
