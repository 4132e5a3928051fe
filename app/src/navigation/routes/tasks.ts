import TaskEditor from '../../screens/TaskEditor';
import TaskList from '../../screens/TaskList';
import type { FeatureRoutes } from '../types';

export const tasks: FeatureRoutes = {
  pages: { TaskList },
  forms: { TaskEditor },
};
