import type { AssessmentTest } from '@protocol/core/records';

export type ClinicParams = {
  Assessments: undefined;
  AssessmentResults: { test: AssessmentTest };
  Reports: undefined;
  ReportViewer: { id: string };
  Forums: undefined;
  CareTeam: undefined;
};
