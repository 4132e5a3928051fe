// Loaded at start even with inline requires, so that sign-out also wipes copies shared in an earlier run.
import '../../device/share';
import ExportReadings from '../../screens/ExportReadings';
import ImportReadings from '../../screens/ImportReadings';
import VisitSummary from '../../screens/VisitSummary';
import type { FeatureRoutes } from '../types';

export const readingFiles: FeatureRoutes = {
  forms: { ImportReadings, ExportReadings, VisitSummary },
};
