import ReadingEditor from '../../screens/ReadingEditor';
import ReadingEntry from '../../screens/ReadingEntry';
import ReadingHistory from '../../screens/ReadingHistory';
import type { FeatureRoutes } from '../types';

export const readings: FeatureRoutes = {
  // The history also opens from the entry form, so it must be able to lie above it.
  forms: { ReadingEntry, ReadingEditor, ReadingHistory },
};
