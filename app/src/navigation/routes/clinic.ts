import AssessmentResults from '../../screens/AssessmentResults';
import Assessments from '../../screens/Assessments';
import CareTeam from '../../screens/CareTeam';
import Forums from '../../screens/Forums';
import Reports from '../../screens/Reports';
import ReportViewer from '../../screens/ReportViewer';
import type { FeatureRoutes } from '../types';

export const clinic: FeatureRoutes = {
  pages: { Assessments, AssessmentResults, CareTeam, Reports },
  forms: { Forums, ReportViewer },
};
