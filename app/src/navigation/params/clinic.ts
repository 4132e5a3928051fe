export type ClinicParams = {
  Reports: undefined;
  Assessments: undefined;
  CareTeam: undefined;
  Forums: undefined;
};
