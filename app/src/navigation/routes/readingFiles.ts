import ExportReadings from '../../screens/ExportReadings';
import ImportReadings from '../../screens/ImportReadings';
import VisitSummary from '../../screens/VisitSummary';
import type { FeatureRoutes } from '../types';

export const readingFiles: FeatureRoutes = {
  forms: { ImportReadings, ExportReadings, VisitSummary },
};
