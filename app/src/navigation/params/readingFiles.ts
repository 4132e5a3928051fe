export type ReadingFilesParams = {
  ImportReadings: undefined;
  ExportReadings: undefined;
  VisitSummary: undefined;
};
