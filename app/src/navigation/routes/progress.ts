import Progress from '../../screens/Progress';
import TaskProgress from '../../screens/TaskProgress';
import Week from '../../screens/Week';
import WhatSlips from '../../screens/WhatSlips';
import type { FeatureRoutes } from '../types';

export const progress: FeatureRoutes = {
  tab: { firstPage: 'Progress', label: 'progress.title', icon: 'chart-box-outline' },
  pages: { Progress, Week, WhatSlips, TaskProgress },
};
