import Day from '../../screens/Day';
import ExportTasks from '../../screens/ExportTasks';
import History from '../../screens/History';
import type { FeatureRoutes } from '../types';

export const history: FeatureRoutes = { pages: { History, Day }, forms: { ExportTasks } };
