import Guide from '../../screens/Guide';
import Learn from '../../screens/Learn';
import Recipe from '../../screens/Recipe';
import Resource from '../../screens/Resource';
import TownHall from '../../screens/TownHall';
import type { FeatureRoutes } from '../types';

export const learn: FeatureRoutes = {
  tab: { firstPage: 'Learn', label: 'learn.title', icon: 'book-open-page-variant-outline' },
  pages: { Learn, Guide, Recipe, Resource, TownHall },
};
