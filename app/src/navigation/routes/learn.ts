import Article from '../../screens/Article';
import Learn from '../../screens/Learn';
import type { FeatureRoutes } from '../types';

export const learn: FeatureRoutes = {
  tab: { firstPage: 'Learn', label: 'learn.title', icon: 'book-open-page-variant-outline' },
  pages: { Learn, Article },
};
