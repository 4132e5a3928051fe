import TaskEditor from '../../screens/TaskEditor';
import type { FeatureRoutes } from '../types';

export const tasks: FeatureRoutes = {
  forms: { TaskEditor },
};
