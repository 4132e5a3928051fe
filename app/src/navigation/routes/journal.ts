import Journal from '../../screens/Journal';
import JournalEditor from '../../screens/JournalEditor';
import { NewVideoEntry } from '../../screens/JournalEditor/VideoEntryForm';
import type { FeatureRoutes } from '../types';

export const journal: FeatureRoutes = {
  tab: { firstPage: 'Journal', label: 'journal.title', icon: 'notebook-outline' },
  pages: { Journal },
  forms: { JournalEditor, NewVideoEntry },
};
